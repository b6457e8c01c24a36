import { BackupProblem } from '../../domain/backup/backupProblems';
import {
  backUpSessions,
  editDatabaseBytes,
  openBackupBytes,
  restoreBackupBytes,
} from '../helpers/backups';
import { launchWithSessions } from '../helpers/launchServices';

let validBytes;
let app;

beforeEach(async () => {
  validBytes = await backUpSessions([{ bites: [{ id: 'bite-1', photoFileName: 'a.jpg' }] }]);
  app = await launchWithSessions([]);
});

/** Returns SQL that replaces `table` with one that has the same rows and no constraints. */
const removeConstraints = (table) =>
  `CREATE TABLE copy AS SELECT * FROM ${table}; DROP TABLE ${table};
   ALTER TABLE copy RENAME TO ${table};`;

const addRows = (table, rowCount) =>
  `${removeConstraints(table)}
   WITH RECURSIVE ids (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids LIMIT ${rowCount})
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
      reason: BackupProblem.TRUNCATED,
    });
  });

  it('refuses a file with damaged pages', async () => {
    await expect(openBackupBytes(app, validBytes.fill(0, 8192))).rejects.toMatchObject({
      reason: BackupProblem.TRUNCATED,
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
  ])('refuses %s', async (_, sql, reason) => {
    await expect(openEditedBackup(sql)).rejects.toMatchObject({ reason });
  });

  it('accepts a photo of exactly 20 MB', async () => {
    const backup = await openEditedBackup('UPDATE backup_photos SET content = zeroblob(20971520)');

    expect(backup.summary.photoCount).toBe(1);
  });
});

describe('the rows of a file without constraints', () => {
  const NO_CONSTRAINTS = ['sessions', 'rods', 'bites', 'backup_photos']
    .map(removeConstraints)
    .join('');

  it.each([
    ['a weight above 60 kg', 'UPDATE bites SET weight_grams = 60001'],
    ['a landed fish without a weight', 'UPDATE bites SET weight_grams = NULL'],
    ['text in a number column', "UPDATE bites SET caught_at = 'noon'"],
    ['a fraction in an integer column', 'UPDATE rods SET distance_cm = 150.5'],
    ['a blob in a text column', "UPDATE bites SET comment = x'ffd8ff'"],
    ['a null id', 'UPDATE sessions SET id = NULL'],
    ['a duplicate id', 'INSERT INTO bites SELECT * FROM bites'],
    ['a bite without its rod', 'DELETE FROM rods'],
    ['a missing column', 'ALTER TABLE bites DROP COLUMN species'],
    ['an end that no Date can hold', 'UPDATE sessions SET end_at = 9000000000000000'],
    ['a start that no Date can hold', 'UPDATE sessions SET start_at = -9000000000000000'],
    ['a bite before its session', 'UPDATE bites SET caught_at = caught_at - 1'],
    [
      'a bite after its session',
      'UPDATE bites SET caught_at = (SELECT end_at + 60000 FROM sessions)',
    ],
    ['a photo reference without a photo', 'DELETE FROM backup_photos'],
    ['text as a photo', "UPDATE backup_photos SET content = 'text'"],
  ])('refuses %s', async (_, sql) => {
    await expect(openEditedBackup(NO_CONSTRAINTS + sql)).rejects.toMatchObject({
      reason: BackupProblem.INVALID_ROW,
    });
  });

  it('accepts a bite that precedes the start within the same minute', async () => {
    const backup = await openEditedBackup(
      `${NO_CONSTRAINTS} UPDATE sessions SET start_at = start_at + 37000`,
    );

    expect(backup.summary.biteCount).toBe(1);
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
