import { computeTableChecksum } from '../../database/backup/backupRows';
import { LOG_TABLES } from '../../database/log';
import { openSqlJsDatabase } from '../fakes/openSqlJsDatabase';
import { launchWithSessions } from './launchServices';

/** Backs up `app`, a result of `launchServices`, and returns the content of the file. */
export const createBackupBytes = async ({ backupService, adapters }) => {
  const { fileName } = await backupService.createBackup(jest.fn());
  return adapters.backupFiles.readSavedFile(fileName);
};

/** Returns the backup of another phone that holds `sessions`, described as for `seedSession`. */
export const backUpSessions = async (sessions) =>
  createBackupBytes(await launchWithSessions(sessions));

export const openBackupBytes = ({ restoreService, adapters }, bytes) => {
  adapters.backupFiles.setPickedFile(bytes);
  return restoreService.openBackup(jest.fn());
};

export const restoreBackupBytes = async (app, bytes) =>
  app.restoreService.restoreBackup(await openBackupBytes(app, bytes), jest.fn());

/** Returns the content of the SQLite file `bytes` after `sql` has run on it. */
export const editDatabaseBytes = async (bytes, sql) => {
  const database = await openSqlJsDatabase(bytes.slice());
  await database.execAsync(sql);
  return database.serializeAsync();
};

/** As `editDatabaseBytes`, but the backup gets the checksums of its edited rows. */
export const editBackupWithChecksums = async (bytes, sql) => {
  const database = await openSqlJsDatabase(await editDatabaseBytes(bytes, sql));
  for (const table of LOG_TABLES) {
    await database.runAsync('UPDATE backup_checksums SET checksum = ? WHERE table_name = ?', [
      await computeTableChecksum(database, table, () => {}),
      table,
    ]);
  }
  return database.serializeAsync();
};

export const queryDatabaseBytes = async (bytes, sql) =>
  (await openSqlJsDatabase(bytes)).getAllAsync(sql);

/** Returns every stored row and photo file name of `app`. */
export const readLog = async ({ database, adapters }) => ({
  sessions: await database.getAllAsync('SELECT * FROM sessions'),
  rods: await database.getAllAsync('SELECT * FROM rods'),
  casts: await database.getAllAsync('SELECT * FROM casts'),
  bites: await database.getAllAsync('SELECT * FROM bites'),
  photoFileNames: await adapters.photoStorage.listPhotos(),
});
