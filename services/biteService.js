import { beatsPersonalBest, deleteBite, findBite, insertBite, updateBite } from '../database/bites';
import { deleteDraft, insertDraft } from '../database/drafts';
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
  const commitWithPhoto = ({ pickedPhotoUri, ...bite }, writeRow) => {
    const commitRow = (photoFileName) =>
      photoService.commitAndPrunePhotos(bite.sessionId, () => writeRow({ ...bite, photoFileName }));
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
  const commitDraft = async (draft, writeRow) => {
    const isInActiveSession = store.getState().activeSession?.id === draft.sessionId;
    if (isInActiveSession && (await findBite(database, draft.id)) === null) {
      await commitWithPhoto(draft, writeRow);
    }
  };

  return {
    /** Returns a bite with default values for the form. Nothing is stored. */
    buildUnsavedBite: (session, rod) =>
      buildNewBite({ id: createId(), session, rod, now: Date.now() }),

    /** Stores a new, finished or edited bite. Returns `{ isNewPersonalBest }`. */
    saveBite: (bite) =>
      writer.enqueue(async () => {
        const wasPersonalBest = await beatsPersonalBest(database, bite.id);
        const biteWithoutPhoto = { ...bite, photoFileName: null, pickedPhotoUri: null };
        await commitWithPhoto(bite.lost ? biteWithoutPhoto : bite, writeBiteRow);
        const isPersonalBest = await beatsPersonalBest(database, bite.id);
        return { isNewPersonalBest: isPersonalBest && !wasPersonalBest };
      }),

    getBite: (biteId) => findBite(database, biteId),

    removeBite: (bite) =>
      writer.enqueue(() =>
        photoService.commitAndPrunePhotos(bite.sessionId, () => deleteBite(database, bite.id)),
      ),

    saveDraft: (draft) => writer.enqueue(() => commitDraft(draft, writeDraftRow)),

    /** Stores a draft and pauses its rod, which is out of the water. */
    postponeBite: (draft) =>
      writer.enqueue(async () => {
        await commitDraft(draft, writeDraftRowAndPauseRod);
        await reminderService.syncReminders();
      }),

    discardDraft: (draft) =>
      writer.enqueue(() =>
        photoService.commitAndPrunePhotos(draft.sessionId, () => deleteDraft(database, draft.id)),
      ),
  };
};
