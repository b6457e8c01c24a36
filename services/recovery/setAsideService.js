import { isStorageFullError, reportError } from '../../domain/errors';
import { getUnusedFileName } from '../../domain/fileNames';
import { getDamagedLogFileName, getRecoveryDirectoryName } from '../../domain/recovery';
import { startProgress } from '../progress';
import { clearLogMarker } from './logMarker';

const isPhotoFile = ({ name }) => name.endsWith('.jpg');

/** Sets the files of a damaged log aside, and saves or deletes them. It needs no database. */
export const createSetAsideService = ({
  backupFiles,
  logFiles,
  photoStorage,
  preferenceStorage,
  createId,
}) => {
  /** Returns whether `file` was copied. One unreadable file must not block the others. */
  const copyFile = async (file, outputDirectory) => {
    try {
      await logFiles.copyFile(file, outputDirectory);
      return true;
    } catch (error) {
      if (isStorageFullError(error)) {
        throw error;
      }
      reportError(error);
      return false;
    }
  };

  /**
   * Copies `files` into a new directory inside the one that the user picks. Returns
   * `{ directoryName, savedCount, failedCount }`, or null when the user cancels the picker.
   */
  const saveFiles = async (files, onProgress) => {
    const pickedDirectory = await backupFiles.pickDirectory();
    if (pickedDirectory === null) {
      return null;
    }
    const progress = startProgress(onProgress);
    progress.setStepCount(files.length);
    const directoryName = getRecoveryDirectoryName(Date.now());
    const outputDirectory = await logFiles.createDirectory(pickedDirectory, directoryName);
    let savedCount = 0;
    for (const file of files) {
      savedCount += (await copyFile(file, outputDirectory)) ? 1 : 0;
      progress.completeStep();
    }
    if (savedCount === 0) {
      throw new Error(`Cannot save files: savedCount is 0, expected ${files.length}`);
    }
    return { directoryName, savedCount, failedCount: files.length - savedCount };
  };

  return {
    /** Moves the database and the photos aside, so that the next launch starts an empty log. */
    async setLogAside() {
      const usedFileNames = (await logFiles.listSetAsideFiles()).map((file) => file.name);
      const fileName = getUnusedFileName(getDamagedLogFileName(Date.now()), usedFileNames);
      // An interruption between these steps leaves photos or the marker without a database, which
      // the next launch recognizes as damaged. Another order could leave a log without its photos.
      await logFiles.setDatabaseAside(fileName);
      await logFiles.setPhotosAside(`photos-${createId()}`);
      await clearLogMarker(preferenceStorage);
    },

    /** Returns `{ logCount, photoCount }`, or null when no file is set aside. */
    async countSetAsideFiles() {
      const files = await logFiles.listSetAsideFiles();
      const photoCount = files.filter(isPhotoFile).length;
      return files.length === 0 ? null : { logCount: files.length - photoCount, photoCount };
    },

    /** Saves the log's photos and the set-aside ones, where a failed restore has moved them. */
    async saveAllPhotos(onProgress) {
      const fileNames = await photoStorage.listPhotos();
      const photos = fileNames.map((name) => ({ name, uri: photoStorage.getPhotoUri(name) }));
      const setAsidePhotos = (await logFiles.listSetAsideFiles()).filter(isPhotoFile);
      return saveFiles([...photos, ...setAsidePhotos], onProgress);
    },

    saveSetAsideFiles: async (onProgress) =>
      saveFiles(await logFiles.listSetAsideFiles(), onProgress),

    deleteSetAsideFiles: () => logFiles.deleteSetAsideFiles(),
  };
};
