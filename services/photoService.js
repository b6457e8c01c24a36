import { listReferencedPhotos, listSessionPhotos } from '../database/photoReferences';

/** Keeps the files in photo storage equal to the files that bites and drafts reference. */
export const createPhotoService = ({ database, writer, photoPicker, photoStorage, createId }) => {
  const createFileName = () => `${createId()}.jpg`;

  /** Never rejects: a file that cannot be deleted now is deleted as an orphan at the next launch. */
  const deletePhotos = (fileNames) =>
    Promise.allSettled(fileNames.map((fileName) => photoStorage.deletePhoto(fileName)));

  const deleteUnreferencedPhotos = (fileNames, referencedFileNames) => {
    const references = new Set(referencedFileNames);
    return deletePhotos(fileNames.filter((fileName) => !references.has(fileName)));
  };

  /** Calls `writer.commitInQueue`, then deletes the files that the session no longer references. */
  const commitAndPrunePhotosInQueue = async (sessionId, writeRows) => {
    const previousFileNames = await listSessionPhotos(database, sessionId);
    const currentFileNames = await writer.commitInQueue(async () => {
      await writeRows();
      return listSessionPhotos(database, sessionId);
    });
    await deleteUnreferencedPhotos(previousFileNames, currentFileNames);
  };

  /**
   * Copies `pickedUri` to storage, then calls `commitReference(fileName)`. The copy is deleted when
   * either step fails; the picked file stays, so the caller can try again.
   */
  const storePickedPhoto = async (pickedUri, commitReference) => {
    const fileName = createFileName();
    try {
      await photoStorage.copyPhoto(pickedUri, fileName);
      await commitReference(fileName);
    } catch (error) {
      await deletePhotos([fileName]);
      throw error;
    }
  };

  /** Deletes the files that an interrupted command left without a reference. */
  const deleteOrphanedPhotos = () =>
    writer.enqueue(async () =>
      deleteUnreferencedPhotos(
        await photoStorage.listPhotos(),
        await listReferencedPhotos(database),
      ),
    );

  /** Deletes picked files from the cache. Never rejects: the system also purges that directory. */
  const discardPickedPhotos = (pickedUris) =>
    Promise.allSettled(pickedUris.map((uri) => photoPicker.discardPhoto(uri)));

  return {
    createFileName,
    deletePhotos,
    commitAndPrunePhotosInQueue,
    storePickedPhoto,
    deleteOrphanedPhotos,
    discardPickedPhotos,
    pickPhoto: (source) => photoPicker.pickPhoto(source),
    getPhotoUri: (fileName) => photoStorage.getPhotoUri(fileName),
  };
};
