import { describeBackupContents, describeBackupProblem } from '../../domain/backup/backupMessages';
import { BackupProblem, InvalidBackupError } from '../../domain/backup/backupProblems';
import { parseZonedTime } from '../helpers/factories';

describe('describeBackupProblem', () => {
  it.each([
    ['That file is empty.', BackupProblem.EMPTY],
    ['That file isn’t a Rodwatch backup.', BackupProblem.NOT_A_BACKUP],
    ['That backup is incomplete or damaged.', BackupProblem.DAMAGED],
    ['That backup is from a newer version of Rodwatch.', BackupProblem.NEWER_VERSION],
    ['That backup holds a session, rod or bite that isn’t valid.', BackupProblem.INVALID_ROW],
    ['That backup holds a session dated years from now.', BackupProblem.FUTURE_SESSION],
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

describe('describeBackupContents', () => {
  const SUMMARY = {
    firstStart: parseZonedTime('2026-10-09 16:20'),
    lastEnd: parseZonedTime('2026-10-11 10:00'),
    totals: { sessionCount: 70, biteCount: 1200, photoCount: 134 },
    additions: { sessionCount: 0, biteCount: 2, photoCount: 134 },
    damagedPhotoCount: 0,
    extendedSessionCount: 0,
    addsRunningSession: false,
  };

  it('counts each kind of addition against the total in the backup', () => {
    expect(describeBackupContents(SUMMARY).summaryRows).toEqual([
      { label: 'Dates', value: '9–11 Oct 2026' },
      { label: 'Sessions to add', value: '0 of 70' },
      { label: 'Bites to add', value: '2 of 1,200' },
      { label: 'Photos to add', value: '134' },
    ]);
  });

  it.each([
    ['1 session on this phone gets longer', { extendedSessionCount: 1 }],
    ['2 photos in the backup are damaged and are left out.', { damagedPhotoCount: 2 }],
  ])('says %p when the summary has %j', (expectedText, overrides) => {
    expect(describeBackupContents({ ...SUMMARY, ...overrides }).message).toContain(expectedText);
  });
});
