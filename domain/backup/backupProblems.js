export const MAX_BACKUP_SESSION_COUNT = 100_000;
export const MAX_BACKUP_BITE_COUNT = 1_000_000;
export const MAX_BACKUP_PHOTO_MEGABYTES = 20;
export const MAX_BACKUP_PHOTO_BYTES = MAX_BACKUP_PHOTO_MEGABYTES * 1024 * 1024;

// The largest valid row, a session whose texts are all control characters, has 14 KB of JSON.
export const MAX_BACKUP_ROW_BYTES = 16 * 1024;

// Wider, in every time zone, than the times that the forms accept.
export const MIN_BACKUP_TIME = Date.UTC(1800, 0, 1);
export const MAX_BACKUP_TIME = Date.UTC(2200, 0, 1);

/** It is fixed, because a limit relative to a wrong clock would block a backup or its restore. */
export const MAX_SESSION_TIME = Date.UTC(2101, 0, 1);

/** The reasons for which a file cannot be restored. */
export const BackupProblem = Object.freeze({
  EMPTY: 'empty',
  DAMAGED: 'damaged',
  NOT_A_BACKUP: 'notABackup',
  NEWER_VERSION: 'newerVersion',
  INVALID_ROW: 'invalidRow',
  FUTURE_SESSION: 'futureSession',
  TOO_MANY_SESSIONS: 'tooManySessions',
  TOO_MANY_BITES: 'tooManyBites',
  PHOTO_TOO_LARGE: 'photoTooLarge',
});

/** A file cannot be restored. */
export class InvalidBackupError extends Error {
  /**
   * @param {string} reason - A BackupProblem value.
   * @param {string} detail - The check that failed, with its values.
   */
  constructor(reason, detail) {
    super(`Cannot restore backup (${reason}): ${detail}`);
    this.reason = reason;
  }
}

/** Throws an InvalidBackupError with `reason` when `value` exceeds `maximum`. */
export const checkMaximum = (reason, name, value, maximum) => {
  if (value > maximum) {
    throw new InvalidBackupError(reason, `${name} is ${value}, expected at most ${maximum}`);
  }
};
