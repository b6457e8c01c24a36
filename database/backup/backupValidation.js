import {
  BackupProblem,
  InvalidBackupError,
  MAX_BACKUP_BITE_COUNT,
  MAX_BACKUP_PHOTO_BYTES,
  MAX_BACKUP_SESSION_COUNT,
  MAX_BACKUP_TIME,
  MIN_BACKUP_TIME,
} from '../../domain/backup/backupProblems';
import { MS_PER_MINUTE } from '../../domain/time';
import { countLogRows, getDatabaseSize, LOG_TABLES } from '../log';
import { APPLICATION_ID, MIGRATIONS } from '../migrations';
import { getSchemaVersion } from '../prepareDatabase';
import { BACKUP_PHOTO_TABLE } from './backupPhotos';

// expo-sqlite exposes no SQLite result code, so the message is the only signal.
const SQLITE_ERROR_PATTERNS = [
  { reason: BackupProblem.NOT_A_BACKUP, pattern: /not a database|unsupported file format/ },
  { reason: BackupProblem.TRUNCATED, pattern: /image is malformed|malformed database schema/ },
  {
    reason: BackupProblem.INVALID_ROW,
    pattern: /constraint failed|cannot store \w+ value|JSON cannot hold|no such column/,
  },
];

/** Returns an InvalidBackupError when the content of a backup caused `error`, else `error`. */
export const convertBackupError = (error) => {
  const match = SQLITE_ERROR_PATTERNS.find(({ pattern }) => pattern.test(error.message));
  return match ? new InvalidBackupError(match.reason, error.message) : error;
};

const checkMaximum = (reason, name, value, maximum) => {
  if (value > maximum) {
    throw new InvalidBackupError(reason, `${name} is ${value}, expected at most ${maximum}`);
  }
};

/** Throws INVALID_ROW when `sql`, which selects the `id` of invalid rows, finds one. */
const checkNoRowMatches = async (database, description, sql) => {
  const row = await database.getFirstAsync(`${sql} LIMIT 1`);
  if (row !== null) {
    throw new InvalidBackupError(BackupProblem.INVALID_ROW, `${description}, id is ${row.id}`);
  }
};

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
  checkMaximum(BackupProblem.TRUNCATED, 'database size', await getDatabaseSize(database), fileSize);

  const tables = await database.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'");
  for (const name of [...LOG_TABLES, BACKUP_PHOTO_TABLE]) {
    if (!tables.some((table) => table.name === name)) {
      throw new InvalidBackupError(BackupProblem.NOT_A_BACKUP, `table ${name} is missing`);
    }
  }
};

/** Checks the row counts of a backup, and that each referenced photo is present and not too big. */
export const validateBackupContent = async (database) => {
  const { TOO_MANY_SESSIONS, TOO_MANY_BITES, PHOTO_TOO_LARGE } = BackupProblem;

  const { sessionCount, biteCount } = await countLogRows(database);
  checkMaximum(TOO_MANY_SESSIONS, 'sessionCount', sessionCount, MAX_BACKUP_SESSION_COUNT);
  checkMaximum(TOO_MANY_BITES, 'biteCount', biteCount, MAX_BACKUP_BITE_COUNT);

  const { photoSize } = await database.getFirstAsync(
    'SELECT coalesce(max(length(content)), 0) AS photoSize FROM backup_photos',
  );
  checkMaximum(PHOTO_TOO_LARGE, 'photoSize', photoSize, MAX_BACKUP_PHOTO_BYTES);

  await checkNoRowMatches(
    database,
    'bite has no photo content',
    `SELECT id FROM bites WHERE photo_file_name IS NOT NULL
     EXCEPT
     SELECT bite_id FROM backup_photos WHERE typeof(content) = 'blob' AND length(content) > 0`,
  );
};

const buildRangeCondition = (column) =>
  `${column} BETWEEN ${MIN_BACKUP_TIME} AND ${MAX_BACKUP_TIME}`;

// The offset keeps the dividend positive, so the division rounds down as `getEpochMinute` does.
const buildMinuteExpression = (column) => `(${column} - (${MIN_BACKUP_TIME})) / ${MS_PER_MINUTE}`;

/** Checks the time rules that are not constraints of the schema. No session may be active. */
export const validateLogTimes = async (database) => {
  await checkNoRowMatches(
    database,
    'session time is out of range',
    `SELECT id FROM sessions
     WHERE NOT (${['start_at', 'end_at', 'created_at'].map(buildRangeCondition).join(' AND ')})`,
  );
  await checkNoRowMatches(
    database,
    'bite time is outside its session',
    `SELECT bites.id FROM bites JOIN sessions ON sessions.id = session_id
     WHERE ${buildMinuteExpression('caught_at')}
       NOT BETWEEN ${buildMinuteExpression('start_at')} AND ${buildMinuteExpression('end_at')}`,
  );
};
