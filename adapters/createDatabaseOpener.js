import { openDatabaseAsync } from 'expo-sqlite';

/**
 * Returns `openDatabase`, which resolves to one shared handle of `fileName`, because on Android a
 * second handle can close the first. After a failure or `closeDatabase`, it opens the file again.
 */
export const createDatabaseOpener = (fileName) => {
  let databasePromise = null;

  return {
    fileName,

    openDatabase() {
      databasePromise ??= openDatabaseAsync(fileName).catch((error) => {
        databasePromise = null;
        throw error;
      });
      return databasePromise;
    },

    async closeDatabase() {
      const database = await databasePromise;
      databasePromise = null;
      await database?.closeAsync();
    },
  };
};
