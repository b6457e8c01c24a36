import { deleteDatabaseAsync } from 'expo-sqlite';
import { downloadFile } from './downloadFile';

/**
 * Returns a `logFiles` adapter that saves by download.
 * @param {object} setAsideStorage - A second photo storage, which holds the set-aside files.
 */
export const createBrowserLogFiles = ({ databaseOpener, photoStorage, setAsideStorage }) => ({
  async setDatabaseAside(fileName) {
    const database = await databaseOpener.openDatabase();
    const { page_count: pageCount } = await database.getFirstAsync('PRAGMA page_count');
    if (pageCount > 0) {
      await setAsideStorage.writePhoto(fileName, await database.serializeAsync());
    }
    await databaseOpener.closeDatabase();
    await deleteDatabaseAsync(databaseOpener.fileName);
  },

  async setPhotosAside() {
    const movePhoto = async (fileName) => {
      await setAsideStorage.writePhoto(fileName, await photoStorage.readPhoto(fileName));
      await photoStorage.deletePhoto(fileName);
    };
    await Promise.all((await photoStorage.listPhotos()).map(movePhoto));
  },

  async listSetAsideFiles() {
    const fileNames = await setAsideStorage.listPhotos();
    return fileNames.map((name) => ({ name, uri: setAsideStorage.getPhotoUri(name) }));
  },

  async deleteSetAsideFiles() {
    await Promise.all((await setAsideStorage.listPhotos()).map(setAsideStorage.deletePhoto));
  },

  createDirectory: async (pickedDirectory) => pickedDirectory,

  copyFile: async ({ name, uri }) => downloadFile(uri, name),
});
