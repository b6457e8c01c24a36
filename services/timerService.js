import { closeCast, mergeCastIntoPrevious, openCast } from '../database/castRecording';
import { clearDraftPauses } from '../database/drafts';
import { updateRod } from '../database/rods';
import { getLeaveOutDeadline } from '../domain/leaveOut';
import { LATER_ACTION_MINUTES } from '../domain/reminders';
import { isUndoAvailable } from '../domain/rodOffers';
import { canResumeWithOthers } from '../domain/takes';
import {
  extendTimer,
  getTimerState,
  hasDeadline,
  isRodOut,
  isTimerAheadOfClock,
  pauseTimer,
  resumeTimer,
  revertTimer,
  runTimerUntil,
  startTimer,
  stopTimer,
  TimerState,
} from '../domain/timer';

const isRunning = (rod) => getTimerState(rod, Date.now()) === TimerState.RUNNING;

const mapByRodId = (rods, getEntry) =>
  Object.fromEntries(rods.map((rod) => [rod.id, getEntry(rod)]));

const clearEntry = () => undefined;

// Every timer command changes `endsAt`, so an equal value shows that the reminder is current.
const matchReminder = (rodId, fireAt) => (rod) => rod.id === rodId && rod.endsAt === fireAt;

/**
 * Timer commands for the rods of the active session. Each resolves to the rods that it applied to,
 * as they were before. An inapplicable command changes nothing.
 */
export const createTimerService = ({ database, store, writer, reminderService, createId }) => {
  const getUndo = (rod) => store.getState().recastUndos[rod.id];

  /**
   * The one function that changes timers. It stores `transition(rod, now)` for each of `rods`, and
   * replaces their reminders.
   * @param {function} [writeRecords] - Writes casts or drafts in the same transaction. It receives
   *   `{ rod, session, now }`.
   * @param {function} commitInQueue - Runs its argument in a transaction and publishes the change.
   */
  const changeTimersInQueue = async (rods, { transition, writeRecords, commitInQueue }) => {
    const now = Date.now();
    const session = store.getState().activeSession;
    const changedRods = rods
      .map((rod) => transition(rod, now))
      .filter((rod) => !rods.includes(rod));
    await commitInQueue(async () => {
      for (const rod of changedRods) {
        await updateRod(database, rod);
        await writeRecords?.({ rod, session, now });
      }
    });
    if (rods.length > 0) {
      await reminderService.replaceRemindersInQueue(rods.map((rod) => rod.id));
    }
  };

  /**
   * Changes the timers of the rods that satisfy `predicate`, and ends their restart offers.
   * @param {function} [getNextUndo] - Receives the unchanged rod. By default its Undo stays.
   */
  const changeTimers = (predicate, { transition, writeRecords, getNextUndo = getUndo }) =>
    writer.enqueue(async () => {
      const rods = store.getState().rods.filter(predicate);
      const commitInQueue = (writeRows) =>
        writer.commitWithoutRevisionInQueue(writeRows, (state) => ({
          recastUndos: { ...state.recastUndos, ...mapByRodId(rods, getNextUndo) },
          restartOffers: { ...state.restartOffers, ...mapByRodId(rods, clearEntry) },
        }));
      await changeTimersInQueue(rods, { transition, writeRecords, commitInQueue });
      return rods;
    });

  /** Returns the Undo after a recast of `rod`. Repeated recasts keep the timer before the first. */
  const buildUndo = (rod, castId) => {
    const createdAt = Date.now();
    const undo = getUndo(rod);
    return isUndoAvailable(undo, createdAt)
      ? { ...undo, castIds: [...undo.castIds, castId], createdAt }
      : { previousRod: rod, castIds: [castId], createdAt };
  };

  const buildCastChange = (castId) => ({
    transition: startTimer,
    writeRecords: (context) => openCast(database, { ...context, id: castId, isSetupChange: false }),
    getNextUndo: (rod) => (isRodOut(rod) ? buildUndo(rod, castId) : undefined),
  });

  const buildExtension = (minutes) => ({
    transition: (rod, now) => extendTimer(rod, minutes, now),
  });

  return {
    changeTimersInQueue,

    /** Start, Recast and Restart timer. On a rod that was already out, it can be undone. */
    async startRod(rodId) {
      const startedRods = await changeTimers(
        (rod) => rod.id === rodId,
        buildCastChange(createId()),
      );
      await reminderService.requestPermissionOnce();
      return startedRods;
    },

    undoRecast: (rodId) =>
      changeTimers((rod) => rod.id === rodId && isUndoAvailable(getUndo(rod), Date.now()), {
        transition: (rod) => revertTimer(rod, getUndo(rod).previousRod),
        async writeRecords({ rod }) {
          for (const castId of getUndo(rod).castIds) {
            await mergeCastIntoPrevious(database, castId);
          }
        },
        getNextUndo: clearEntry,
      }),

    recastFromReminder: (rodId, fireAt) =>
      changeTimers(matchReminder(rodId, fireAt), buildCastChange(createId())),

    extendFromReminder: (rodId, fireAt) =>
      changeTimers(matchReminder(rodId, fireAt), buildExtension(LATER_ACTION_MINUTES)),

    extendRods: (rodIds, minutes) =>
      changeTimers((rod) => rodIds.includes(rod.id) && hasDeadline(rod), buildExtension(minutes)),

    leaveRodsOut: (rodIds, timeOfDay) =>
      changeTimers((rod) => rodIds.includes(rod.id) && isRodOut(rod), {
        transition: (rod, now) => runTimerUntil(rod, getLeaveOutDeadline(timeOfDay, now), now),
        writeRecords: ({ rod }) => clearDraftPauses(database, rod.id),
      }),

    reelInRods: (rodIds) =>
      changeTimers((rod) => rodIds.includes(rod.id) && isRodOut(rod), {
        transition: stopTimer,
        writeRecords: (context) => closeCast(database, context),
        getNextUndo: clearEntry,
      }),

    pauseRod: (rodId) =>
      changeTimers((rod) => rod.id === rodId && isRunning(rod), { transition: pauseTimer }),

    resumeRod: (rodId) =>
      changeTimers((rod) => rod.id === rodId && rod.timerState === TimerState.PAUSED, {
        transition: resumeTimer,
        writeRecords: ({ rod }) => clearDraftPauses(database, rod.id),
      }),

    pauseAllRods: () => changeTimers(isRunning, { transition: pauseTimer }),

    resumeAllRods: () =>
      changeTimers((rod) => canResumeWithOthers(rod, store.getState().drafts), {
        transition: resumeTimer,
      }),

    /** After the clock is set back, moves each deadline to within its timer's duration. */
    alignTimersWithClock: () =>
      changeTimers((rod) => isTimerAheadOfClock(rod, Date.now()), {
        transition: (rod, now) => runTimerUntil(rod, now + rod.durationMs, now),
      }),
  };
};
