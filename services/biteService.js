import { beatsPersonalBest, deleteBite, findBite, insertBite, updateBite } from '../database/bites';
import { deleteDraft, insertDraft } from '../database/drafts';
import { buildNewBite } from '../domain/bites';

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

  /** Stores a draft, unless its session has ended or it has already been saved as a bite. */
  const saveDraft = (draft) =>
    writer.enqueue(async () => {
      const isInActiveSession = store.getState().activeSession?.id === draft.sessionId;
      if (isInActiveSession && (await findBite(database, draft.id)) === null) {
        await commitWithPhoto(draft, writeDraftRow);
      }
    });

  return {
    /** Returns a bite with default values for the form. Nothing is stored. */
    createBite: (session, rod) => buildNewBite({ id: createId(), session, rod, now: Date.now() }),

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

    saveDraft,

    /** Stores a draft and pauses its rod, which is out of the water. */
    async postponeBite(draft) {
      await saveDraft(draft);
      await timerService.pauseRod(draft.rodId);
    },

    discardDraft: (draft) =>
      writer.enqueue(() =>
        photoService.commitAndPrunePhotos(draft.sessionId, () => deleteDraft(database, draft.id)),
      ),
  };
};
