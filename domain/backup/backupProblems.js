export const MAX_BACKUP_SESSION_COUNT = 100_000;
export const MAX_BACKUP_BITE_COUNT = 1_000_000;
export const MAX_BACKUP_PHOTO_MEGABYTES = 20;
export const MAX_BACKUP_PHOTO_BYTES = MAX_BACKUP_PHOTO_MEGABYTES * 1024 * 1024;

// Wider, in every time zone, than the times that the forms accept.
export const MIN_BACKUP_TIME = Date.UTC(1800, 0, 1);
export const MAX_BACKUP_TIME = Date.UTC(2200, 0, 1);

/** The reasons for which a file cannot be restored. TRUNCATED also covers damaged pages. */
export const BackupProblem = Object.freeze({
  EMPTY: 'empty',
  TRUNCATED: 'truncated',
  NOT_A_BACKUP: 'notABackup',
  NEWER_VERSION: 'newerVersion',
  INVALID_ROW: 'invalidRow',
  TOO_MANY_SESSIONS: 'tooManySessions',
  TOO_MANY_BITES: 'tooManyBites',
  PHOTO_TOO_LARGE: 'photoTooLarge',
});

/** The picked file cannot be restored. */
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
