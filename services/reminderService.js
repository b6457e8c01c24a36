import {
  buildReminderContent,
  getNotificationId,
  ReminderPermission,
  ReminderStatus,
  TEST_REMINDER_DELAY_SECONDS,
} from '../domain/reminders';
import { MS_PER_SECOND } from '../domain/time';
import { getTimerState, TimerState } from '../domain/timer';

/**
 * Derives the system's reminders from the rods in the store. A failed Reminders call never fails a
 * command: it sets `reminderStatus`, and the next synchronization repeats the call.
 */
export const createReminderService = ({ reminders, store, writer }) => {
  let hasRequestedPermission = false;
  // Until the first timer start, a missing permission is not a denial.
  let isPermissionExpected = false;
  // A failed cancellation can leave a reminder whose rod is no longer in the store.
  let hasFailedCancellation = false;

  /** Returns whether `call` succeeded. */
  const runReminderCall = async (call) => {
    try {
      await call();
      return true;
    } catch {
      store.setState({ reminderStatus: ReminderStatus.FAILED });
      return false;
    }
  };

  /** Cancels the pending reminder of a rod and dismisses its delivered one. */
  const cancelReminderInQueue = async (rodId) => {
    const isCancelled = await runReminderCall(() => reminders.cancel(getNotificationId(rodId)));
    if (!isCancelled) {
      hasFailedCancellation = true;
    }
  };

  const cancelAllRemindersInQueue = async (sessionId) => {
    const isCancelled = await runReminderCall(() => reminders.cancelAll(sessionId));
    hasFailedCancellation = !isCancelled;
  };

  const scheduleReminder = (rod) => {
    const { title, body } = buildReminderContent(rod, store.getState().preferences.distanceUnit);
    return reminders.schedule(rod.id, rod.endsAt, title, body);
  };

  /** Schedules or cancels the reminder of `rod`, and returns its notification id or null. */
  const syncRodReminder = async (rod, permission) => {
    const timerState = getTimerState(rod, Date.now());
    if (timerState === TimerState.DUE) {
      // Cancelling would race the delivery, and scheduling would deliver it again.
      return rod.notificationId;
    }
    if (timerState === TimerState.RUNNING && permission === ReminderPermission.GRANTED) {
      return scheduleReminder(rod);
    }
    await reminders.cancel(getNotificationId(rod.id));
    return null;
  };

  /** Makes the reminders of `rods` match their timers. */
  const syncRemindersInQueue = (rods = store.getState().rods) =>
    runReminderCall(async () => {
      const permission = await reminders.getPermission();
      if (hasFailedCancellation) {
        await cancelAllRemindersInQueue();
      }
      const results = await Promise.allSettled(rods.map((rod) => syncRodReminder(rod, permission)));

      const changedRods = rods
        .map((rod, index) => ({ ...rod, notificationId: results[index].value ?? null }))
        .filter((rod, index) => rod.notificationId !== rods[index].notificationId);
      if (changedRods.length > 0) {
        await writer.commitTimersInQueue(changedRods);
      }

      if (permission === ReminderPermission.DENIED && isPermissionExpected) {
        store.setState({ reminderStatus: ReminderStatus.DENIED });
      } else if (hasFailedCancellation || results.some((result) => result.status === 'rejected')) {
        store.setState({ reminderStatus: ReminderStatus.FAILED });
      } else {
        store.setState({ reminderStatus: ReminderStatus.OK });
      }
    });

  /** Replaces the pending and delivered reminders of rods whose timers changed or that are deleted. */
  const replaceRemindersInQueue = async (rodIds) => {
    await Promise.all(rodIds.map(cancelReminderInQueue));
    const { rods, reminderStatus } = store.getState();
    const areOthersCurrent = reminderStatus === ReminderStatus.OK;
    await syncRemindersInQueue(
      areOthersCurrent ? rods.filter(({ id }) => rodIds.includes(id)) : rods,
    );
  };

  const refreshReminders = () => writer.enqueue(() => syncRemindersInQueue());

  /** At launch, replaces whatever a crash, a force-stop or a reboot left of the reminders. */
  const rebuildReminders = () =>
    writer.enqueue(async () => {
      const { rods } = store.getState();
      isPermissionExpected = rods.some((rod) => rod.timerState !== TimerState.IDLE);
      await cancelAllRemindersInQueue();
      await syncRemindersInQueue();
    });

  /** On the first timer start, shows the system prompt. It waits outside the write queue. */
  const requestPermissionOnce = async () => {
    if (hasRequestedPermission) {
      return;
    }
    hasRequestedPermission = true;
    await runReminderCall(() => reminders.requestPermission());
    isPermissionExpected = true;
    await refreshReminders();
  };

  /** Schedules the test reminder. Returns false, and schedules nothing, when reminders are off. */
  const sendTestReminder = async () => {
    if ((await reminders.requestPermission()) !== ReminderPermission.GRANTED) {
      return false;
    }
    const fireAt = Date.now() + TEST_REMINDER_DELAY_SECONDS * MS_PER_SECOND;
    await reminders.schedule(
      null,
      fireAt,
      'Test reminder',
      'Recast reminders will arrive like this.',
    );
    return true;
  };

  return {
    replaceRemindersInQueue,
    cancelAllRemindersInQueue,
    syncRemindersInQueue,
    refreshReminders,
    rebuildReminders,
    requestPermissionOnce,
    sendTestReminder,
    subscribeToResponses: (listener) => reminders.subscribeToResponses(listener),
  };
};
