import { t } from '@lingui/core/macro';
import { updateNotificationId } from '../database/rods';
import { reportError } from '../domain/errors';
import {
  ReminderPermission,
  ReminderStatus,
  TEST_REMINDER_DELAY_SECONDS,
} from '../domain/reminders';
import { MS_PER_SECOND } from '../domain/time';
import { getTimerState, TimerState } from '../domain/timer';
import { createReminderScheduler } from './reminderScheduler';
import { withTimeout } from './withTimeout';

const TIMEOUT_MS = 3000;

const FAILED_OUTCOME = Object.freeze({ hasFailed: true, notificationIdsByRodId: {} });

const isDue = (rod) => getTimerState(rod, Date.now()) === TimerState.DUE;

/** Resolves as `pendingOutcome` does, or with null after TIMEOUT_MS. */
const waitForOutcome = (pendingOutcome) =>
  withTimeout(pendingOutcome, TIMEOUT_MS).catch((error) => {
    reportError(error);
    return null;
  });

/**
 * Derives the system's reminders from the rods in the store. A Reminders call that fails or times
 * out never fails a command: it sets `reminderStatus`, and the next synchronization repeats it.
 *
 * A due rod keeps its `notificationId` until a command on it cancels its repeats.
 */
export const createReminderService = ({ database, reminders, store, writer }) => {
  const scheduler = createReminderScheduler({ reminders, store });
  let permission = null;
  let hasRequestedPermission = false;
  // Until the first timer start, a missing permission is not a denial.
  let isPermissionExpected = false;
  let latestSync = { isRunning: false };
  // A synchronization that ends after a newer one started may have undone the newer one's work.
  let hasOverlappedSync = false;

  const getStatus = ({ hasFailed }) => {
    if (permission === ReminderPermission.DENIED && isPermissionExpected) {
      return ReminderStatus.DENIED;
    }
    if (hasFailed) {
      return ReminderStatus.FAILED;
    }
    return permission === ReminderPermission.MUTED ? ReminderStatus.MUTED : ReminderStatus.OK;
  };

  const setStatus = (reminderStatus) => {
    if (reminderStatus !== store.getState().reminderStatus) {
      store.setState({ reminderStatus });
    }
  };

  /** Stores the status, and each notification id that `outcome` of `sync` changed. */
  const storeOutcomeInQueue = async (sync, outcome) => {
    const isCovered = (rod) =>
      sync.changedRodIds.includes(rod.id) || (sync.coversAllRods && !isDue(rod));
    const getScheduledId = (rod) => outcome.notificationIdsByRodId[rod.id] ?? null;
    const { rods } = store.getState();
    const changedRods = rods.filter(
      (rod) => isCovered(rod) && rod.notificationId !== getScheduledId(rod),
    );
    try {
      if (changedRods.length > 0) {
        await writer.commitWithoutRevisionInQueue(async () => {
          for (const rod of changedRods) {
            await updateNotificationId(database, rod.id, getScheduledId(rod));
          }
        });
      }
      setStatus(getStatus(outcome));
    } catch (error) {
      reportError(error);
      setStatus(ReminderStatus.FAILED);
    }
  };

  /** Makes the Reminders calls of `sync`, however long they take, and returns their outcome. */
  const runSync = async (sync) => {
    try {
      const { errors, ...result } = await scheduler.updateReminders(sync);
      errors.forEach((error) => reportError(error));
      permission = result.permission;
      return { ...result, hasFailed: errors.length > 0 };
    } catch (error) {
      reportError(error);
      return FAILED_OUTCOME;
    } finally {
      sync.isRunning = false;
    }
  };

  /** Handles the `outcome` of a synchronization that its command did not wait for. */
  const finishLateSyncInQueue = async (sync, outcome) => {
    hasOverlappedSync ||= sync !== latestSync;
    if (!hasOverlappedSync) {
      await storeOutcomeInQueue(sync, outcome);
    } else if (!latestSync.isRunning) {
      hasOverlappedSync = false;
      await rebuildRemindersInQueue();
    }
  };

  /** Starts a synchronization of `scope` (see `updateReminders`), and waits up to TIMEOUT_MS. */
  const startSyncInQueue = async (scope) => {
    // After one timeout, commands do not wait until a synchronization finishes again.
    const isSystemResponding = !latestSync.isRunning;
    const sync = { changedRodIds: [], coversAllRods: true, ...scope, isRunning: true };
    latestSync = sync;
    const pendingOutcome = runSync(sync);
    const outcome = isSystemResponding ? await waitForOutcome(pendingOutcome) : null;
    if (outcome === null) {
      pendingOutcome.then((lateOutcome) =>
        writer.enqueue(() => finishLateSyncInQueue(sync, lateOutcome)),
      );
    }
    await storeOutcomeInQueue(sync, outcome ?? FAILED_OUTCOME);
  };

  /** Sends the reminders of all rods again, with the current texts, units and language. */
  const syncRemindersInQueue = () => startSyncInQueue({});

  /** Cancels every reminder, also those of unknown rods, and schedules the current ones. */
  const rebuildRemindersInQueue = () => startSyncInQueue({ cancelsAll: true });

  /** After a command on `rodIds`, replaces their reminders. A rod that is due stops repeating. */
  const replaceRemindersInQueue = (rodIds) => {
    const { reminderStatus } = store.getState();
    const areOthersCurrent = [ReminderStatus.OK, ReminderStatus.MUTED].includes(reminderStatus);
    return startSyncInQueue({ changedRodIds: rodIds, coversAllRods: !areOthersCurrent });
  };

  const refreshReminders = () => writer.enqueue(syncRemindersInQueue);

  /** Replaces whatever a crash, a force-stop, a reboot or another repeat setting left. */
  const rebuildReminders = () =>
    writer.enqueue(() => {
      const { rods } = store.getState();
      isPermissionExpected ||= rods.some((rod) => rod.timerState !== TimerState.IDLE);
      return rebuildRemindersInQueue();
    });

  /** On the first timer start, shows the system prompt. It waits outside the queue, with no timeout. */
  const requestPermissionOnce = async () => {
    if (hasRequestedPermission) {
      return;
    }
    if (permission !== ReminderPermission.DENIED) {
      isPermissionExpected = true;
      return;
    }
    hasRequestedPermission = true;
    await reminders.requestPermission().catch(reportError);
    isPermissionExpected = true;
    await refreshReminders();
  };

  /** Schedules the test reminder, unless the ReminderPermission that it returns is DENIED. */
  const sendTestReminder = async () => {
    let testPermission = await withTimeout(reminders.getPermission(), TIMEOUT_MS);
    if (testPermission === ReminderPermission.DENIED) {
      testPermission = await reminders.requestPermission();
    }
    if (testPermission !== ReminderPermission.DENIED) {
      const fireAt = Date.now() + TEST_REMINDER_DELAY_SECONDS * MS_PER_SECOND;
      const body = t`Recast reminders will arrive like this.`;
      await withTimeout(reminders.schedule(null, fireAt, t`Test reminder`, body), TIMEOUT_MS);
    }
    return testPermission;
  };

  return {
    replaceRemindersInQueue,
    rebuildRemindersInQueue,
    syncRemindersInQueue,
    refreshReminders,
    rebuildReminders,
    requestPermissionOnce,
    sendTestReminder,
    subscribeToResponses: (listener) => reminders.subscribeToResponses(listener),
  };
};
