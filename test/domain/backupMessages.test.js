import { describeBackupProblem } from '../../domain/backup/backupMessages';
import { BackupProblem, InvalidBackupError } from '../../domain/backup/backupProblems';

describe('describeBackupProblem', () => {
  it.each([
    ['That file is empty.', BackupProblem.EMPTY],
    ['That file isn’t a Rodwatch backup.', BackupProblem.NOT_A_BACKUP],
    ['That backup is incomplete or damaged.', BackupProblem.TRUNCATED],
    ['That backup is from a newer version of Rodwatch.', BackupProblem.NEWER_VERSION],
    ['That backup holds a session, rod or bite that isn’t valid.', BackupProblem.INVALID_ROW],
    ['That backup holds more than 100,000 sessions.', BackupProblem.TOO_MANY_SESSIONS],
    ['That backup holds more than 1,000,000 bites.', BackupProblem.TOO_MANY_BITES],
    ['That backup holds a photo larger than 20 MB.', BackupProblem.PHOTO_TOO_LARGE],
  ])('says %p when the reason is %s', (expectedText, reason) => {
    const error = new InvalidBackupError(reason, 'Injected failure');

    expect(describeBackupProblem(error)).toContain(expectedText);
  });

  it('returns null when the error is not a refusal', () => {
    expect(describeBackupProblem(new Error('disk I/O error'))).toBeNull();
  });
});
