import {
  BackupProblem,
  InvalidBackupError,
  MAX_BACKUP_TIME,
  MAX_SESSION_TIME,
  MIN_BACKUP_TIME,
} from '../../domain/backup/backupProblems';

const TIME_COLUMNS = {
  sessions: ['start_at', 'end_at', 'created_at'],
  casts: ['start_at', 'end_at'],
  bites: ['caught_at'],
};

// Only these count as future: one that the user cannot correct would block every later backup.
const EDITABLE_TIME_COLUMNS = { sessions: ['start_at', 'end_at'], bites: ['caught_at'] };

const checkTimeRange = async (database, columnsByTable, maxTime, reason) => {
  const range = `BETWEEN ${MIN_BACKUP_TIME} AND ${maxTime}`;
  for (const [table, columns] of Object.entries(columnsByTable)) {
    const condition = columns.map((column) => `${column} NOT ${range}`).join(' OR ');
    const row = await database.getFirstAsync(`SELECT id FROM ${table} WHERE ${condition} LIMIT 1`);
    if (row !== null) {
      throw new InvalidBackupError(reason, `a time of ${table} row ${row.id} is not ${range}`);
    }
  }
};

/**
 * Checks that each time of the log is plausible. A bite may lie outside its session, because the
 * app stores one there when the phone's clock is wrong.
 * @throws {InvalidBackupError}
 */
export const validateLogTimes = async (database) => {
  const { INVALID_ROW, FUTURE_SESSION } = BackupProblem;
  await checkTimeRange(database, TIME_COLUMNS, MAX_BACKUP_TIME, INVALID_ROW);
  await checkTimeRange(database, EDITABLE_TIME_COLUMNS, MAX_SESSION_TIME, FUTURE_SESSION);
};
