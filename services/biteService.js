import { deleteBite, findBite, insertBite, updateBite } from '../database/bites';
import { deleteDraft, insertDraft } from '../database/drafts';
import { beatsPersonalBest, listPersonalBestIds } from '../database/personalBests';
import { findRod, updateRod } from '../database/rods';
import { buildNewBite } from '../domain/bites';
import { pauseTimer } from '../domain/timer';

/**
 * Commands for bites and drafts. A bite gets its id when its form opens and keeps it as a draft, so
 * saving it twice stores one record. An optional `pickedPhotoUri` on the bite replaces its photo.
 */
export const createBiteService = ({
  database,
  store,
  writer,
  photoService,
  reminderService,
  createId,
}) => {
  const commitWithPhotoInQueue = ({ pickedPhotoUri, ...bite }, writeRow) => {
    const commitRow = (photoFileName) =>
      photoService.commitAndPrunePhotosInQueue(bite.sessionId, () =>
        writeRow({ ...bite, photoFileName }),
      );
    return pickedPhotoUri
      ? photoService.storePickedPhoto(pickedPhotoUri, commitRow)
      : commitRow(bite.photoFileName);
  };

  const writeBiteRow = async (bite) => {
    await deleteDraft(database, bite.id);
    if ((await findBite(database, bite.id)) === null) {
      await insertBite(database, bite);
    } else {
      await updateBite(database, bite);
    }
  };

  const writeDraftRow = async (draft) => {
    await deleteDraft(database, draft.id);
    await insertDraft(database, draft);
  };

  const writeDraftRowAndPauseRod = async (draft) => {
    await writeDraftRow(draft);
    await updateRod(database, pauseTimer(await findRod(database, draft.rodId), Date.now()));
  };

  /** Commits a draft, unless its session has ended or it has already been saved as a bite. */
  const commitDraftInQueue = async (draft, writeRow) => {
    const isInActiveSession = store.getState().activeSession?.id === draft.sessionId;
    if (isInActiveSession && (await findBite(database, draft.id)) === null) {
      await commitWithPhotoInQueue(draft, writeRow);
    }
  };

  return {
    /** Returns a bite with default values for the form. Nothing is stored. */
    buildUnsavedBite: (session, rod) =>
      buildNewBite({ id: createId(), session, rod, now: Date.now() }),

    /** Stores a new, finished or edited bite. Returns `{ isNewPersonalBest }`. */
    saveBite: (bite) =>
      writer.enqueue(async () => {
        const { weightUnit } = store.getState().preferences;
        const wasPersonalBest = await beatsPersonalBest(database, bite.id, weightUnit);
        const biteWithoutPhoto = { ...bite, photoFileName: null, pickedPhotoUri: null };
        await commitWithPhotoInQueue(bite.lost ? biteWithoutPhoto : bite, writeBiteRow);
        const isPersonalBest = await beatsPersonalBest(database, bite.id, weightUnit);
        return { isNewPersonalBest: isPersonalBest && !wasPersonalBest };
      }),

    getBite: (biteId) => findBite(database, biteId),

    listPersonalBestIds: (weightUnit) => listPersonalBestIds(database, weightUnit),

    removeBite: (bite) =>
      writer.enqueue(() =>
        photoService.commitAndPrunePhotosInQueue(bite.sessionId, () =>
          deleteBite(database, bite.id),
        ),
      ),

    saveDraft: (draft) => writer.enqueue(() => commitDraftInQueue(draft, writeDraftRow)),

    /** Stores a draft and pauses its rod, which is out of the water. */
    postponeBite: (draft) =>
      writer.enqueue(async () => {
        await commitDraftInQueue(draft, writeDraftRowAndPauseRod);
        await reminderService.syncRemindersInQueue();
      }),

    discardDraft: (draft) =>
      writer.enqueue(() =>
        photoService.commitAndPrunePhotosInQueue(draft.sessionId, () =>
          deleteDraft(database, draft.id),
        ),
      ),
  };
};
