import { BackupProblem, InvalidBackupError } from '../../domain/backup/backupProblems';
import { getErrorMessage } from '../../domain/errors';

// expo-sqlite exposes no SQLite result code, so the message is the only signal.
const SQLITE_ERROR_PATTERNS = [
  { reason: BackupProblem.NOT_A_BACKUP, pattern: /not a database|unsupported file format/ },
  { reason: BackupProblem.DAMAGED, pattern: /malformed|JSON cannot hold|no such (column|table)/ },
  { reason: BackupProblem.INVALID_ROW, pattern: /constraint failed|cannot store \w+ value/ },
];

/** Returns an InvalidBackupError when the content of a backup caused `error`, else `error`. */
export const convertBackupError = (error) => {
  if (error instanceof InvalidBackupError) {
    return error;
  }
  const message = getErrorMessage(error);
  // Text that is not valid UTF-8 can break the JSON of its batch.
  if (error instanceof SyntaxError) {
    return new InvalidBackupError(BackupProblem.DAMAGED, message);
  }
  const match = SQLITE_ERROR_PATTERNS.find(({ pattern }) => pattern.test(message));
  return match ? new InvalidBackupError(match.reason, message) : error;
};
