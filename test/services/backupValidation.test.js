import { BackupProblem } from '../../domain/backup/backupProblems';
import {
  backUpSessions,
  createBackupBytes,
  editBackupWithChecksums,
  editDatabaseBytes,
  openBackupBytes,
  restoreBackupBytes,
} from '../helpers/backups';
import { parseTime } from '../helpers/factories';
import { installFakeClock, launchWithSessions } from '../helpers/launchServices';
import { readVersion1Backup } from '../helpers/releaseFiles';

let validBytes;
let app;

beforeEach(async () => {
  installFakeClock();
  validBytes = await backUpSessions([
    { casts: [{}], bites: [{ id: 'bite-1', photoFileName: 'a.jpg' }] },
  ]);
  app = await launchWithSessions([]);
});

const addRows = (table, rowCount) =>
  `WITH RECURSIVE ids (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids LIMIT ${rowCount})
   INSERT INTO ${table} (id) SELECT id FROM ids`;

const openEditedBackup = async (sql) =>
  openBackupBytes(app, await editDatabaseBytes(validBytes, sql));

describe('the file format', () => {
  it('refuses an empty file', async () => {
    await expect(openBackupBytes(app, new Uint8Array(0))).rejects.toMatchObject({
      reason: BackupProblem.EMPTY,
    });
  });

  it.each([
    ['after the header', 100],
    ['after 5 pages', 20_480],
    ['1 byte before its end', -1],
  ])('refuses a file that is cut %s', async (_, endIndex) => {
    await expect(openBackupBytes(app, validBytes.slice(0, endIndex))).rejects.toMatchObject({
      reason: BackupProblem.DAMAGED,
    });
  });

  it('refuses a file with damaged pages', async () => {
    await expect(openBackupBytes(app, validBytes.fill(0, 8192))).rejects.toMatchObject({
      reason: BackupProblem.DAMAGED,
    });
  });

  it('refuses a text file', async () => {
    await expect(openBackupBytes(app, Buffer.from('Session,Location,Date'))).rejects.toMatchObject({
      reason: BackupProblem.NOT_A_BACKUP,
    });
  });

  it.each([
    ['another application_id', 'PRAGMA application_id = 1'],
    ['no user_version', 'PRAGMA user_version = 0'],
    ['no photo table', 'DROP TABLE backup_photos'],
    [
      'a view instead of a table',
      'ALTER TABLE rods RENAME TO t; CREATE VIEW rods AS SELECT * FROM t',
    ],
  ])('refuses a database with %s', async (_, sql) => {
    await expect(openEditedBackup(sql)).rejects.toMatchObject({
      reason: BackupProblem.NOT_A_BACKUP,
    });
  });

  it('refuses a backup from a newer version', async () => {
    await expect(openEditedBackup('PRAGMA user_version = 999')).rejects.toMatchObject({
      reason: BackupProblem.NEWER_VERSION,
    });
  });

  it('deletes the temporary copy of a refused file', async () => {
    await expect(openBackupBytes(app, new Uint8Array(0))).rejects.toThrow();

    expect(app.adapters.backupFiles.countWorkspaces()).toBe(0);
  });
});

describe('the limits', () => {
  it.each([
    ['100,001 sessions', addRows('sessions', 100_000), BackupProblem.TOO_MANY_SESSIONS],
    ['1,000,001 bites', addRows('bites', 1_000_000), BackupProblem.TOO_MANY_BITES],
    [
      'a photo of 20 MB and 1 byte',
      'UPDATE backup_photos SET content = zeroblob(20971521)',
      BackupProblem.PHOTO_TOO_LARGE,
    ],
    [
      'a row that is too large only as JSON',
      'UPDATE bites SET comment = CAST(zeroblob(3000) AS TEXT)',
      BackupProblem.INVALID_ROW,
    ],
    [
      'a 150 MB comment',
      'UPDATE bites SET comment = CAST(zeroblob(150e6) AS TEXT)',
      BackupProblem.INVALID_ROW,
    ],
  ])('refuses %s', async (_, sql, reason) => {
    await expect(openEditedBackup(sql)).rejects.toMatchObject({ reason });
  });

  it('refuses to write a backup with a row that a restore refuses', async () => {
    const sourceApp = await launchWithSessions([{}]);
    await sourceApp.database.execAsync('UPDATE sessions SET notes = CAST(zeroblob(4096) AS TEXT)');

    await expect(createBackupBytes(sourceApp)).rejects.toMatchObject({
      reason: BackupProblem.INVALID_ROW,
    });
  });

  it('accepts a photo of exactly 20 MB', async () => {
    const sourceApp = await launchWithSessions([{ bites: [{ photoFileName: 'a.jpg' }] }]);
    await sourceApp.adapters.photoStorage.writePhoto('a.jpg', new Uint8Array(20_971_520));

    const backup = await openBackupBytes(app, await createBackupBytes(sourceApp));

    expect(backup.summary.additions.photoCount).toBe(1);
  });
});

describe('rows with matching checksums', () => {
  it.each([
    ['a weight above 60 kg', 'UPDATE bites SET weight_grams = 60001'],
    ['a landed fish without a weight', 'UPDATE bites SET weight_grams = NULL'],
    ['text in a number column', "UPDATE bites SET caught_at = 'noon'"],
    ['a fraction in an integer column', 'UPDATE rods SET distance_cm = 150.5'],
    ['long text after a NUL', "UPDATE bites SET comment = 'ok' || char(0) || hex(zeroblob(200))"],
    ['a null id', 'UPDATE sessions SET id = NULL'],
    ['a duplicate id', 'INSERT INTO bites SELECT * FROM bites'],
    ['a bite without its rod', 'DELETE FROM casts; DELETE FROM rods'],
    ['an end that no Date can hold', 'UPDATE sessions SET end_at = 9000000000000000'],
    ['a start that no Date can hold', 'UPDATE sessions SET start_at = -9000000000000000'],
    ['a cast that no Date can hold', 'UPDATE casts SET end_at = 9000000000000000'],
    ['a bite that no Date can hold', 'UPDATE bites SET caught_at = -9000000000000000'],
  ])('refuses %s', async (_, sql) => {
    const bytes = await editBackupWithChecksums(validBytes, sql);

    await expect(openBackupBytes(app, bytes)).rejects.toMatchObject({
      reason: BackupProblem.INVALID_ROW,
    });
  });
});

describe('the keys in a file of format 1', () => {
  it('refuses a 20 MB key', async () => {
    const sql = 'UPDATE sessions SET name_sort_key = hex(zeroblob(10e6)) WHERE end_at IS NULL';
    const bytes = await editDatabaseBytes(readVersion1Backup(), sql);

    await expect(openBackupBytes(app, bytes)).rejects.toMatchObject({
      reason: BackupProblem.INVALID_ROW,
    });
  });

  it('recomputes a wrong key', async () => {
    const bytes = await editDatabaseBytes(readVersion1Backup(), "UPDATE bites SET bait_key = 'x'");

    await restoreBackupBytes(app, bytes);

    const row = await app.database.getFirstAsync("SELECT bait_key FROM bites WHERE bait = 'Maïs'");
    expect(row.bait_key).toBe('mais');
  });
});

describe('a wrong clock', () => {
  it('refuses to restore a session in 2127', async () => {
    const sql = `UPDATE sessions SET end_at = ${parseTime('2127-01-01 12:00')}`;
    const bytes = await editBackupWithChecksums(validBytes, sql);

    await expect(openBackupBytes(app, bytes)).rejects.toMatchObject({
      reason: BackupProblem.FUTURE_SESSION,
    });
  });

  it('refuses to write a backup that holds a session in 2127', async () => {
    const sessions = [{ startAt: parseTime('2127-01-01 12:00') }];

    await expect(backUpSessions(sessions)).rejects.toMatchObject({
      reason: BackupProblem.FUTURE_SESSION,
    });
  });

  it.each([
    ['a session ten years ahead', { startAt: parseTime('2036-10-10 06:00') }],
    ['a session whose date was corrected from 2127', { createdAt: parseTime('2127-01-01 12:00') }],
    [
      'a bite a year before its session',
      {
        startAt: parseTime('2026-10-09 16:00'),
        bites: [{ caughtAt: parseTime('2025-10-09 16:00') }],
      },
    ],
  ])('backs up and restores %s', async (_, session) => {
    const { additions } = await restoreBackupBytes(app, await backUpSessions([session]));

    expect(additions.sessionCount).toBe(1);
  });

  it('backs up and restores when the clock has been reset to 2000', async () => {
    jest.setSystemTime(parseTime('2000-01-01 00:00'));

    const { additions } = await restoreBackupBytes(app, await backUpSessions([{}]));

    expect(additions.sessionCount).toBe(1);
  });
});

describe('the ids', () => {
  it('refuses a new session with the id of a stored bite', async () => {
    const appWithBite = await launchWithSessions([{ bites: [{ id: 'bite-1' }] }]);

    await expect(restoreBackupBytes(appWithBite, validBytes)).rejects.toMatchObject({
      reason: BackupProblem.INVALID_ROW,
    });
  });
});
