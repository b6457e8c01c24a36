import { listColumns } from '../batches';
import { LOG_TABLES } from '../log';
import { APPLICATION_ID } from '../migrations';
import { getSchemaVersion } from '../prepareDatabase';

export const PHOTO_TABLE = 'backup_photos';
export const CHECKSUM_TABLE = 'backup_checksums';

/** Returns whether a backup with this `user_version` has checksums. */
export const hasChecksums = (version) => version > 1;

export const isKeyColumn = (column) => column.endsWith('_key');

/** Returns the columns of `table` that a backup carries. A restore recomputes the keys. */
export const listValueColumns = async (database, table) =>
  (await listColumns(database, table)).filter((column) => !isKeyColumn(column));

/**
 * Gives the empty `backupDatabase` the version and the log tables of `source`. It gets no indexes
 * or constraints, because a restore reads it in order and applies the app's own.
 */
export const createBackupSchema = async (backupDatabase, source) => {
  await backupDatabase.execAsync(
    `PRAGMA application_id = ${APPLICATION_ID};
     PRAGMA user_version = ${await getSchemaVersion(source)};
     CREATE TABLE backup_checksums (table_name TEXT NOT NULL, checksum INTEGER NOT NULL) STRICT;
     CREATE TABLE backup_photos (
       bite_id TEXT PRIMARY KEY,
       checksum INTEGER NOT NULL,
       content BLOB NOT NULL
     ) STRICT`,
  );
  for (const table of LOG_TABLES) {
    const columns = await listValueColumns(source, table);
    await backupDatabase.execAsync(`CREATE TABLE ${table} (${columns.join(', ')})`);
  }
};
