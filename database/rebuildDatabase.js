import { DamagedLogError, getErrorMessage } from '../domain/errors';
import { prepareTemporaryDatabase } from './backup/prepareTemporaryDatabase';
import { forEachBatch, insertBatch, listColumns } from './batches';
import { findRowUnlessCorrupt, isCorruptionError } from './integrity';
import { countRows, listTables } from './log';
import { MIGRATIONS } from './migrations';
import { getSchemaVersion } from './prepareDatabase';
import { runTransaction } from './runTransaction';

// SQLite reads a zeroed row as NULLs without an error. Only the copy's constraints reject it.
const INVALID_CONTENT_PATTERN = /constraint failed|cannot store|cannot hold|no such (table|column)/;

/** A damaged table can omit rows without an error. An index or a full scan still counts them. */
const checkRowCount = async (source, target, table) => {
  const rowCount = await countRows(target, table);
  const countSql = `SELECT count(*) AS rowCount FROM ${table}`;
  const scanResult = await source.getFirstAsync(`${countSql} NOT INDEXED`);
  const indexResult = await findRowUnlessCorrupt(source, countSql);
  const expectedRowCount = Math.max(scanResult.rowCount, indexResult?.rowCount ?? 0);
  if (rowCount !== expectedRowCount) {
    throw new DamagedLogError(
      `Cannot copy ${table}: rowCount is ${rowCount}, expected ${expectedRowCount}`,
    );
  }
};

const copyTables = (source, target) =>
  runTransaction(target, async () => {
    await target.execAsync('PRAGMA defer_foreign_keys = ON');
    for (const table of await listTables(target)) {
      const selection = { table, columns: ['rowid', ...(await listColumns(target, table))] };
      await forEachBatch(source, selection, (batchJson) =>
        insertBatch(target, selection, batchJson),
      );
      await checkRowCount(source, target, table);
    }
  });

/**
 * Copies every row of `source` into the empty database `target`, which builds new indexes. REINDEX,
 * DROP INDEX and VACUUM cannot do this, because each reads the damaged index.
 * @throws {DamagedLogError} When a table of `source` is damaged.
 */
export const rebuildDatabase = async (source, target) => {
  try {
    const schemaVersion = await getSchemaVersion(source);
    if (schemaVersion < 1 || schemaVersion > MIGRATIONS.length) {
      throw new DamagedLogError(
        `Cannot rebuild: user_version is ${schemaVersion}, expected 1 to ${MIGRATIONS.length}`,
      );
    }
    await prepareTemporaryDatabase(target, MIGRATIONS.slice(0, schemaVersion));
    await copyTables(source, target);
  } catch (error) {
    const message = getErrorMessage(error);
    if (isCorruptionError(error) || INVALID_CONTENT_PATTERN.test(message)) {
      throw new DamagedLogError(`Cannot rebuild: ${message}`, { cause: error });
    }
    throw error;
  }
};
