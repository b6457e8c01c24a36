import { deleteBite, findBite, insertBite, updateBite } from '../database/bites';
import { deleteDraft, insertDraft } from '../database/drafts';
import { beatsPersonalBest, listPersonalBestIds } from '../database/personalBests';
import { buildNewBite } from '../domain/bites';
import { applyDraftChange, isPausedByDraft } from '../domain/takes';
import { getTimerState, TimerState } from '../domain/timer';

/**
 * Commands for bites and drafts. A bite gets its id when its form opens and keeps it as a draft, so
 * saving it twice stores one record. An optional `pickedPhotoUri` on the bite replaces its photo.
 */
export const createBiteService = ({
  database,
  store,
  writer,
  photoService,
  timerService,
  restartOfferService,
  createId,
}) => {
  const findDraft = (draftId) => store.getState().drafts.find(({ id }) => id === draftId);

  /** Returns whether the stored draft `draftId` keeps its rod paused. */
  const isDraftPausingRod = (draftId) => {
    const draft = findDraft(draftId);
    return (
      draft !== undefined && store.getState().rods.some((rod) => isPausedByDraft(rod, [draft]))
    );
  };

  const commitWithPhotoInQueue = ({ pickedPhotoUri, ...bite }, writeRow, writeTimers) => {
    const commitRow = (photoFileName) =>
      photoService.commitAndPrunePhotosInQueue(bite.sessionId, async () => {
        await writeRow({ ...bite, photoFileName });
        await writeTimers?.();
      });
    return pickedPhotoUri
      ? photoService.storePickedPhotoInQueue(pickedPhotoUri, commitRow)
      : commitRow(bite.photoFileName);
  };

  const writeNewBiteRowInQueue = async (bite) => {
    await deleteDraft(database, bite.id);
    await insertBite(database, bite);
  };

  const writeDraftRowInQueue = async (draft) => {
    await deleteDraft(database, draft.id);
    await insertDraft(database, draft);
  };

  /**
   * Replaces the draft `draftId`, if there is one, with `replacements`, and pauses or resumes the
   * rods that they are on. `commitInQueue(writeTimers)` writes the rows.
   */
  const replaceDraftInQueue = (draftId, replacements, commitInQueue) => {
    const { rods, drafts: previousDrafts } = store.getState();
    const drafts = [...previousDrafts.filter(({ id }) => id !== draftId), ...replacements];
    const rodIds = [findDraft(draftId), ...replacements].map((draft) => draft?.rodId);
    return timerService.changeTimersInQueue(
      rods.filter((rod) => rodIds.includes(rod.id)),
      {
        transition: (rod, now) => applyDraftChange(rod, { previousDrafts, drafts }, now),
        commitInQueue,
      },
    );
  };

  /** Commits a new bite. A rod that its draft paused stays paused, unless the bite has left it. */
  const commitNewBiteInQueue = (bite) => {
    const hasPausedRod = isDraftPausingRod(bite.id) && findDraft(bite.id).rodId === bite.rodId;
    return replaceDraftInQueue(bite.id, [{ ...bite, hasPausedRod }], (writeTimers) =>
      commitWithPhotoInQueue(bite, writeNewBiteRowInQueue, writeTimers),
    );
  };

  /** Commits a draft, unless its session has ended or it has already been saved as a bite. */
  const commitDraftInQueue = async (draft) => {
    const isInActiveSession = store.getState().activeSession?.id === draft.sessionId;
    if (isInActiveSession && (await findBite(database, draft.id)) === null) {
      await replaceDraftInQueue(draft.id, [draft], (writeTimers) =>
        commitWithPhotoInQueue(draft, writeDraftRowInQueue, writeTimers),
      );
    }
  };

  /** Returns whether a draft can hold the pause of a rod. One that the angler paused is not its own. */
  const canPauseRod = (rodId) => {
    const { rods, drafts } = store.getState();
    return rods.some(
      (rod) =>
        rod.id === rodId &&
        (getTimerState(rod, Date.now()) === TimerState.RUNNING || isPausedByDraft(rod, drafts)),
    );
  };

  return {
    /** Returns a bite with default values for the form. Nothing is stored. */
    buildUnsavedBite: (session, rod) =>
      buildNewBite({ id: createId(), session, rod, now: Date.now() }),

    /** Stores a new, finished or edited bite. Returns `{ isNewPersonalBest, hasRestartOffer }`. */
    saveBite: (editedBite) =>
      writer.enqueue(async () => {
        const bite = editedBite.lost
          ? { ...editedBite, photoFileName: null, pickedPhotoUri: null }
          : editedBite;
        const { weightUnit } = store.getState().preferences;
        const wasPersonalBest = await beatsPersonalBest(database, bite.id, weightUnit);
        const isNew = (await findBite(database, bite.id)) === null;
        if (isNew) {
          await commitNewBiteInQueue(bite);
        } else {
          await commitWithPhotoInQueue(bite, (row) => updateBite(database, row));
        }
        await restartOfferService.refreshOffersInQueue();
        const hasRestartOffer = isNew && (await restartOfferService.addOfferInQueue(bite.id));
        const isPersonalBest = await beatsPersonalBest(database, bite.id, weightUnit);
        return { isNewPersonalBest: isPersonalBest && !wasPersonalBest, hasRestartOffer };
      }),

    getBite: (biteId) => findBite(database, biteId),

    listPersonalBestIds: (weightUnit) => listPersonalBestIds(database, weightUnit),

    removeBite: (bite) =>
      writer.enqueue(async () => {
        await photoService.commitAndPrunePhotosInQueue(bite.sessionId, () =>
          deleteBite(database, bite.id),
        );
        await restartOfferService.refreshOffersInQueue();
      }),

    /** Stores a draft. One that has paused its rod takes that pause along to another rod. */
    saveDraft: (draft) =>
      writer.enqueue(() => {
        const hasPausedRod = isDraftPausingRod(draft.id) && canPauseRod(draft.rodId);
        return commitDraftInQueue({ ...draft, hasPausedRod });
      }),

    /** Stores a draft and pauses its rod, which is out of the water. */
    postponeBite: (draft) =>
      writer.enqueue(() =>
        commitDraftInQueue({ ...draft, hasPausedRod: canPauseRod(draft.rodId) }),
      ),

    /** Deletes a draft, and resumes the rod that it paused. */
    discardDraft: (draft) =>
      writer.enqueue(() =>
        replaceDraftInQueue(draft.id, [], (writeTimers) =>
          photoService.commitAndPrunePhotosInQueue(draft.sessionId, async () => {
            await deleteDraft(database, draft.id);
            await writeTimers();
          }),
        ),
      ),
  };
};
