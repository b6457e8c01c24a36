import { openDatabaseAsync } from 'expo-sqlite';

/**
 * Returns an `openDatabase` function that resolves to one shared handle of `fileName`, because on
 * Android a second handle can close the first. After a failed open, the next call tries again.
 */
export const createDatabaseOpener = (fileName) => {
  let databasePromise = null;

  return () => {
    databasePromise ??= openDatabaseAsync(fileName).catch((error) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  };
};
