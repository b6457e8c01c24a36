import { pauseTimer, revertTimer, resumeTimer, startTimer } from '../domain/timer';

/** Timer commands for the rods of the active session. An inapplicable command changes nothing. */
export const createTimerService = ({ store, writer, reminderService }) => {
  /**
   * Applies `transition(rod, now)` to each rod that satisfies `predicate`. Returns a
   * `{ previousRod, rod }` pair for each rod that changed.
   */
  const updateTimers = (predicate, transition) =>
    writer.enqueue(async () => {
      const now = Date.now();
      const changes = store
        .getState()
        .rods.filter(predicate)
        .map((previousRod) => ({ previousRod, rod: transition(previousRod, now) }))
        .filter(({ previousRod, rod }) => rod !== previousRod);
      if (changes.length === 0) {
        return changes;
      }
      await writer.commitTimersInQueue(changes.map(({ rod }) => rod));
      await reminderService.replaceRemindersInQueue(changes.map(({ rod }) => rod.id));
      return changes;
    });

  const matchRod = (rodId) => (rod) => rod.id === rodId;

  const matchEveryRod = () => true;

  // Every timer command changes `endsAt`, so an equal value shows that none has run in between.
  const matchDeadline = (rodId, endsAt) => (rod) => rod.id === rodId && rod.endsAt === endsAt;

  return {
    /** Starts or recasts a rod. Returns the change for `undoRecast`; undefined for a missing rod. */
    async startRod(rodId) {
      const [change] = await updateTimers(matchRod(rodId), startTimer);
      await reminderService.requestPermissionOnce();
      return change;
    },

    /** Reverts a change from `startRod`, unless the timer has changed again. */
    undoRecast: ({ previousRod, rod }) =>
      updateTimers(matchDeadline(rod.id, rod.endsAt), (currentRod) =>
        revertTimer(currentRod, previousRod),
      ),

    /** Recasts a rod if the reminder for `fireAt` is still current. Returns the rod, or null. */
    async recastFromReminder(rodId, fireAt) {
      const [change] = await updateTimers(matchDeadline(rodId, fireAt), startTimer);
      return change?.rod ?? null;
    },

    pauseRod: (rodId) => updateTimers(matchRod(rodId), pauseTimer),

    resumeRod: (rodId) => updateTimers(matchRod(rodId), resumeTimer),

    pauseAllRods: () => updateTimers(matchEveryRod, pauseTimer),

    resumeAllRods: () => updateTimers(matchEveryRod, resumeTimer),
  };
};
