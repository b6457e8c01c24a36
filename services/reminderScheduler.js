import {
  buildReminderContent,
  getDeliveryTime,
  getNotificationId,
  ReminderPermission,
  REPEAT_MINUTES,
} from '../domain/reminders';
import { getTimerState, TimerState } from '../domain/timer';

/** Waits for all `calls`, so that none overlaps a later one. Returns the errors of the failed ones. */
const collectErrors = async (calls) => {
  const results = await Promise.allSettled(calls);
  return results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
};

/** Makes the Reminders calls that match the system to the store. It changes no app state. */
export const createReminderScheduler = ({ reminders, store }) => {
  // A failed or unfinished cancellation can leave a reminder whose rod is no longer in the store.
  let isCancellationIncomplete = false;

  const getRepeatMinutes = () =>
    store.getState().preferences.repeatsReminders ? REPEAT_MINUTES : [];

  const cancelRodReminders = (rodId) => [
    reminders.cancel(getNotificationId(rodId)),
    ...getRepeatMinutes().map((repeatMin) => reminders.cancel(getNotificationId(rodId, repeatMin))),
  ];

  /** Schedules the repeats of `rod` that are still ahead. */
  const scheduleRepeats = (rod, { title, body }) =>
    getRepeatMinutes()
      .filter((repeatMin) => getDeliveryTime(rod.endsAt, repeatMin) > Date.now())
      .map((repeatMin) => reminders.schedule(rod.id, rod.endsAt, title, body, repeatMin));

  /** Schedules the reminders of `rods`. Returns `{ notificationIdsByRodId, errors }`. */
  const scheduleReminders = async (rods, changedRodIds) => {
    const notificationIdsByRodId = {};
    const scheduleFirstReminder = async (rod, { title, body }) => {
      notificationIdsByRodId[rod.id] = await reminders.schedule(rod.id, rod.endsAt, title, body);
    };

    const calls = rods.flatMap((rod) => {
      const timerState = getTimerState(rod, Date.now());
      const content = buildReminderContent(rod, store.getState().preferences.distanceUnit);
      if (timerState === TimerState.RUNNING) {
        return [scheduleFirstReminder(rod, content), ...scheduleRepeats(rod, content)];
      }
      const areRepeatsCancelled = rod.notificationId === null || changedRodIds.includes(rod.id);
      return timerState === TimerState.DUE && !areRepeatsCancelled
        ? scheduleRepeats(rod, content)
        : [];
    });
    return { notificationIdsByRodId, errors: await collectErrors(calls) };
  };

  /**
   * Cancels obsolete reminders, then schedules the current ones. Resolves with
   * `{ permission, notificationIdsByRodId, errors }`, and rejects when the permission is unreadable.
   * @param {string[]} changedRodIds - The rods whose reminders are obsolete.
   * @param {boolean} coversAllRods - Whether the reminders of the other rods are sent again too.
   * @param {boolean} cancelsAll - Whether every reminder is obsolete. It requires `coversAllRods`.
   */
  const updateReminders = async ({ changedRodIds, coversAllRods, cancelsAll }) => {
    const rods = store
      .getState()
      .rods.filter(({ id }) => coversAllRods || changedRodIds.includes(id));
    const stoppedRodIds = rods.filter(({ endsAt }) => endsAt === null).map(({ id }) => id);
    const cancellations =
      cancelsAll || (coversAllRods && isCancellationIncomplete)
        ? [reminders.cancelAll()]
        : [...new Set([...changedRodIds, ...stoppedRodIds])].flatMap(cancelRodReminders);
    isCancellationIncomplete = true;
    const errors = await collectErrors(cancellations);
    isCancellationIncomplete = errors.length > 0;

    if (coversAllRods) {
      errors.push(...(await collectErrors([reminders.configureNotifications()])));
    }
    const permission = await reminders.getPermission();
    if (permission === ReminderPermission.DENIED) {
      return { permission, notificationIdsByRodId: {}, errors };
    }
    const scheduling = await scheduleReminders(rods, changedRodIds);
    return { ...scheduling, permission, errors: [...errors, ...scheduling.errors] };
  };

  return { updateReminders };
};
