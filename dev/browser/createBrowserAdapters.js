import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDatabaseOpener } from '../../adapters/createDatabaseOpener';
import { createId } from '../../adapters/createId';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { browserPhotoLibrary } from './browserPhotoLibrary';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserSystem } from './browserSystem';
import { createBrowserBackupFiles } from './createBrowserBackupFiles';
import { createBrowserLogFiles } from './createBrowserLogFiles';
import { createBrowserPhotoStorage } from './createBrowserPhotoStorage';
import { createBrowserReminders } from './createBrowserReminders';
import { preserveStatementErrors } from './preserveStatementErrors';

/**
 * Returns the adapters for a browser: the real SQLite, and stand-ins for what a browser lacks.
 * @param {string} [namespace] - Selects a separate database, photo store and set of preferences.
 */
export const createBrowserAdapters = async (namespace = 'default') => {
  const databaseOpener = createDatabaseOpener(`rodwatch-${namespace}.db`);
  const photoStorage = await createBrowserPhotoStorage(`rodwatch-${namespace}-photos`);
  const setAsideStorage = await createBrowserPhotoStorage(`rodwatch-${namespace}-set-aside`);
  return {
    openDatabase: async () => preserveStatementErrors(await databaseOpener.openDatabase()),
    logFiles: createBrowserLogFiles({ databaseOpener, photoStorage, setAsideStorage }),
    createId,
    reminders: createBrowserReminders(),
    photoLibrary: browserPhotoLibrary,
    photoPicker: browserPhotoPicker,
    photoStorage,
    preferenceStorage: {
      getItem: (key) => AsyncStorage.getItem(`${namespace}:${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`${namespace}:${key}`, value),
    },
    backupFiles: createBrowserBackupFiles(),
    system: browserSystem,
    DateTimePicker: BrowserDateTimePicker,
  };
};
