import { randomUUID } from 'node:crypto';
import { ClockFormat } from '../../domain/time';
import { createFakeBackupFiles } from './createFakeBackupFiles';
import { createFakeLogFiles } from './createFakeLogFiles';
import { createFakePhotos } from './createFakePhotos';
import { createFakePreferenceStorage } from './createFakePreferenceStorage';
import { createFakeReminders } from './createFakeReminders';
import { openSqlJsDatabase } from './openSqlJsDatabase';

/**
 * Returns the adapters of a phone with a fresh install. They keep their state, so passing them to
 * `createServices` again simulates a relaunch.
 */
export const createFakeAdapters = async (overrides) => {
  const database = await openSqlJsDatabase();
  const photoAdapters = createFakePhotos();
  return {
    openDatabase: async () => database,
    createId: randomUUID,
    reminders: createFakeReminders(),
    ...photoAdapters,
    logFiles: createFakeLogFiles(database, photoAdapters.photoStorage),
    preferenceStorage: createFakePreferenceStorage(),
    backupFiles: createFakeBackupFiles(),
    system: {
      getClockFormat: () => ClockFormat.HOURS_24,
      getDecimalSeparator: () => '.',
      listLanguages: () => ['en'],
      setAppearance: () => {},
      openSettings: async () => {},
    },
    ...overrides,
  };
};
