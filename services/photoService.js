import {
  listReferencedPhotos,
  listSessionPhotos,
  scanReferencedPhotos,
} from '../database/photoReferences';
import { PhotoPermissionError, reportError } from '../domain/errors';
import { LibraryStatus, PhotoSource } from '../domain/photos';

const excludeFileNames = (fileNames, excludedFileNames) => {
  const exclusions = new Set(excludedFileNames);
  return fileNames.filter((fileName) => !exclusions.has(fileName));
};

/** Keeps the files in photo storage equal to the files that bites and drafts reference. */
export const createPhotoService = ({
  database,
  store,
  writer,
  integrityService,
  photoLibrary,
  photoPicker,
  photoStorage,
  createId,
}) => {
  const createFileName = () => `${createId()}.jpg`;

  /** Never rejects: a file that cannot be deleted now is deleted as an orphan at the next launch. */
  const deletePhotos = (fileNames) =>
    Promise.all(fileNames.map((fileName) => photoStorage.deletePhoto(fileName).catch(reportError)));

  /** Calls `writer.commitInQueue`, then deletes the files that the session no longer references. */
  const commitAndPrunePhotosInQueue = async (sessionId, writeRows) => {
    const previousFileNames = await listSessionPhotos(database, sessionId);
    const currentFileNames = await writer.commitInQueue(async () => {
      await writeRows();
      return listSessionPhotos(database, sessionId);
    });
    await deletePhotos(excludeFileNames(previousFileNames, currentFileNames));
  };

  /**
   * Copies `pickedUri` to storage, then calls `commitReference(fileName)`. The copy is deleted when
   * either step fails; the picked file stays, so the caller can try again.
   */
  const storePickedPhotoInQueue = async (pickedUri, commitReference) => {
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
    writer.enqueue(async () => {
      const fileNames = await photoStorage.listPhotos();
      if (excludeFileNames(fileNames, await listReferencedPhotos(database)).length === 0) {
        return;
      }
      // Damage can also hide a reference, so this rare case pays for reading the whole log.
      await integrityService.verifyLogInQueue();
      const references = await scanReferencedPhotos(database);
      // No check detects a changed file name, except that it names a missing file.
      if (excludeFileNames(references, fileNames).length === 0) {
        await deletePhotos(excludeFileNames(fileNames, references));
      }
    });

  /** Deletes picked files from the cache. Never rejects: the system also purges that directory. */
  const discardPickedPhotos = (pickedUris) =>
    Promise.all(pickedUris.map((uri) => photoPicker.discardPhoto(uri).catch(reportError)));

  /** Returns a LibraryStatus. Never rejects, so that the bite gets its photo in every outcome. */
  const saveOriginalToLibrary = async (uri, source) => {
    if (source !== PhotoSource.CAMERA || !store.getState().preferences.savesToLibrary) {
      return LibraryStatus.SKIPPED;
    }
    try {
      await photoLibrary.addPhoto(uri);
      return LibraryStatus.SAVED;
    } catch (error) {
      if (error instanceof PhotoPermissionError) {
        return LibraryStatus.DENIED;
      }
      reportError(error);
      return LibraryStatus.FAILED;
    }
  };

  /**
   * Replaces an original from the picker with a resized copy in the cache. Returns
   * `{ uri, captureTime, libraryStatus }`.
   */
  const importOriginal = async (original, source) => {
    // The library comes first, so that a failure to resize does not lose the photo.
    const libraryStatus = await saveOriginalToLibrary(original.uri, source);
    try {
      return { ...original, uri: await photoPicker.resizePhoto(original.uri), libraryStatus };
    } finally {
      await discardPickedPhotos([original.uri]);
    }
  };

  /** Returns the result of `importOriginal` for the user's photo, or null on cancel. */
  const pickPhoto = async (source) => {
    const original = await photoPicker.pickPhoto(source);
    return original && importOriginal(original, source);
  };

  return {
    createFileName,
    deletePhotos,
    commitAndPrunePhotosInQueue,
    storePickedPhotoInQueue,
    deleteOrphanedPhotos,
    discardPickedPhotos,
    importOriginal,
    pickPhoto,
    /** Adds a stored photo to the photo library. A denial rejects with PhotoPermissionError. */
    saveToLibrary: (fileName) => photoLibrary.addPhoto(photoStorage.getPhotoUri(fileName)),
    hasPhotoFile: async (fileName) => (await photoStorage.getPhotoSize(fileName)) !== null,
    getPhotoUri: (fileName) => photoStorage.getPhotoUri(fileName),
  };
};
