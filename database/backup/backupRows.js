import {
  BackupProblem,
  checkMaximum,
  InvalidBackupError,
} from '../../domain/backup/backupProblems';
import { extendTableChecksum, startTableChecksum } from '../../domain/backup/checksums';
import { forEachBatch, insertBatch } from '../batches';
import { countRows, listLogTables } from '../log';
import { getSchemaVersion } from '../prepareDatabase';
import { insertRow } from '../statements';
import { CHECKSUM_TABLE, listValueColumns } from './backupSchema';

/** Returns the checksum of `table`, and awaits `handleBatch(selection, batchJson)` as it reads. */
export const computeTableChecksum = async (database, table, handleBatch) => {
  const selection = { table, columns: await listValueColumns(database, table) };
  const expectedRowCount = await countRows(database, table);
  let checksum = startTableChecksum(await getSchemaVersion(database), table, selection.columns);
  let rowCount = 0;
  await forEachBatch(database, selection, (batchJson) => {
    const rows = JSON.parse(batchJson);
    rowCount += rows.length;
    // A damaged rowid can make the same batch repeat without end.
    checkMaximum(BackupProblem.DAMAGED, `rowCount of ${table}`, rowCount, expectedRowCount);
    checksum = extendTableChecksum(checksum, rows);
    return handleBatch(selection, batchJson);
  });
  return checksum;
};

/** Copies the log of `source` into `backupDatabase`, with a checksum for each table. */
export const writeBackupRows = async (source, backupDatabase, onBatchCopied) => {
  for (const table of await listLogTables(source)) {
    const checksum = await computeTableChecksum(source, table, async (selection, batchJson) => {
      await insertBatch(backupDatabase, selection, batchJson);
      onBatchCopied();
    });
    await insertRow(backupDatabase, CHECKSUM_TABLE, { table_name: table, checksum });
  }
};

/** Throws DAMAGED unless each log table of `backupDatabase` has its stored checksum. */
export const verifyBackupRows = async (backupDatabase, onBatchRead) => {
  for (const table of await listLogTables(backupDatabase)) {
    const checksum = await computeTableChecksum(backupDatabase, table, onBatchRead);
    const match = await backupDatabase.getFirstAsync(
      'SELECT 1 FROM backup_checksums WHERE table_name = ? AND checksum = ?',
      [table, checksum],
    );
    if (match === null) {
      const detail = `checksum of ${table} is ${checksum}, which differs from the stored one`;
      throw new InvalidBackupError(BackupProblem.DAMAGED, detail);
    }
  }
};
