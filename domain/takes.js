import { pauseTimer, resumeTimer, TimerState } from './timer';

// A take brings its rod out of the water, where it stays until the next cast.

export const isRecastSinceTake = (rod, bite) => rod.castAt !== null && rod.castAt > bite.caughtAt;

/** Returns those of `drafts` for which `rod` is still out of the water. */
const selectHoldingDrafts = (rod, drafts) =>
  drafts.filter((draft) => draft.rodId === rod.id && !isRecastSinceTake(rod, draft));

/** Returns whether Resume all applies to `rod`. */
export const canResumeWithOthers = (rod, drafts) =>
  rod.timerState === TimerState.PAUSED && selectHoldingDrafts(rod, drafts).length === 0;

/** Returns whether one of `drafts` has paused `rod`, which has not been recast since. */
export const isPausedByDraft = (rod, drafts) =>
  selectHoldingDrafts(rod, drafts).some((draft) => draft.hasPausedRod);

/** Returns `rod` paused when its first pausing draft arrives, and resumed when its last one leaves. */
export const applyDraftChange = (rod, { previousDrafts, drafts }, now) => {
  const isPaused = isPausedByDraft(rod, drafts);
  if (isPaused === isPausedByDraft(rod, previousDrafts)) {
    return rod;
  }
  return isPaused ? pauseTimer(rod, now) : resumeTimer(rod, now);
};
