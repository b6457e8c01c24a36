import {
  BackupProblem,
  checkMaximum,
  InvalidBackupError,
  MAX_BACKUP_BITE_COUNT,
  MAX_BACKUP_ROW_BYTES,
  MAX_BACKUP_SESSION_COUNT,
} from '../../domain/backup/backupProblems';
import { listColumns } from '../batches';
import { IntegrityCheck, isDatabaseIntact } from '../integrity';
import { countLogRows, getDatabaseSize, listLogTables, listTables } from '../log';
import { APPLICATION_ID, MIGRATIONS } from '../migrations';
import { getSchemaVersion } from '../prepareDatabase';
import { verifyBackupRows } from './backupRows';
import { CHECKSUM_TABLE, hasChecksums, listValueColumns, PHOTO_TABLE } from './backupSchema';

const COLUMN_NAME_PATTERN = /^[a-z][a-z\d_]*$/;

/** Checks that `database`, a file of `fileSize` bytes, is a whole backup in a known version. */
export const validateBackupFormat = async (database, fileSize) => {
  if (fileSize === 0) {
    throw new InvalidBackupError(BackupProblem.EMPTY, 'fileSize is 0');
  }

  const { application_id: applicationId } = await database.getFirstAsync('PRAGMA application_id');
  const version = await getSchemaVersion(database);
  if (applicationId !== APPLICATION_ID || version < 1) {
    const detail = `application_id is ${applicationId}, user_version is ${version}`;
    throw new InvalidBackupError(BackupProblem.NOT_A_BACKUP, detail);
  }
  checkMaximum(BackupProblem.NEWER_VERSION, 'user_version', version, MIGRATIONS.length);

  // SQLite detects a missing page, but pads an incomplete last page with zeros.
  checkMaximum(BackupProblem.DAMAGED, 'database size', await getDatabaseSize(database), fileSize);

  if (!(await listTables(database)).includes(PHOTO_TABLE)) {
    throw new InvalidBackupError(BackupProblem.NOT_A_BACKUP, `table ${PHOTO_TABLE} is missing`);
  }
};

/**
 * Returns the size in bytes of the largest row as JSON, in which a control character takes six. A
 * row that is already too large as stored is not loaded: `octet_length` reads only its header.
 */
const getMaxRowSize = async (database, table) => {
  const columns = await listColumns(database, table);
  // The names come from the file and become part of this statement and of later ones.
  if (!columns.every((column) => COLUMN_NAME_PATTERN.test(column))) {
    throw new InvalidBackupError(BackupProblem.DAMAGED, `${table} has an invalid column name`);
  }
  const storedSize = columns.map((column) => `coalesce(octet_length(${column}), 0)`).join(' + ');
  const jsonSize = `octet_length(json_array(${columns.join(', ')}))`;
  const size = `iif(${storedSize} > ${MAX_BACKUP_ROW_BYTES}, ${storedSize}, ${jsonSize})`;
  const row = await database.getFirstAsync(
    `SELECT coalesce(max(${size}), 0) AS byteCount FROM ${table}`,
  );
  return row.byteCount;
};

/** Checks the number and size of the rows, which bounds the memory of every later step. */
export const validateBackupLimits = async (database) => {
  const { TOO_MANY_SESSIONS, TOO_MANY_BITES, INVALID_ROW } = BackupProblem;

  const { sessionCount, biteCount } = await countLogRows(database);
  checkMaximum(TOO_MANY_SESSIONS, 'sessionCount', sessionCount, MAX_BACKUP_SESSION_COUNT);
  checkMaximum(TOO_MANY_BITES, 'biteCount', biteCount, MAX_BACKUP_BITE_COUNT);

  for (const table of await listLogTables(database)) {
    const rowSize = await getMaxRowSize(database, table);
    checkMaximum(INVALID_ROW, `row size in ${table}`, rowSize, MAX_BACKUP_ROW_BYTES);
  }
};

/** Throws DAMAGED when a row differs from what was written, as far as the format can tell. */
export const validateBackupIntegrity = async (database, onBatchRead) => {
  // Either mark suffices, so that one changed byte cannot turn the checksums off.
  if (
    hasChecksums(await getSchemaVersion(database)) ||
    (await listTables(database)).includes(CHECKSUM_TABLE)
  ) {
    await verifyBackupRows(database, onBatchRead);
  } else if (!(await isDatabaseIntact(database, IntegrityCheck.FULL))) {
    throw new InvalidBackupError(BackupProblem.DAMAGED, 'integrity_check fails');
  }
};

/** Checks that `database` has the log tables and value columns of `referenceDatabase`. */
export const validateBackupSchema = async (database, referenceDatabase) => {
  const tables = await listLogTables(database);
  for (const table of await listLogTables(referenceDatabase)) {
    if (!tables.includes(table)) {
      throw new InvalidBackupError(BackupProblem.NOT_A_BACKUP, `table ${table} is missing`);
    }
    const columns = (await listValueColumns(database, table)).join();
    const expectedColumns = (await listValueColumns(referenceDatabase, table)).join();
    if (columns !== expectedColumns) {
      const detail = `columns of ${table} are ${columns}, expected ${expectedColumns}`;
      throw new InvalidBackupError(BackupProblem.DAMAGED, detail);
    }
  }
};
