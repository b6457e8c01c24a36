import { BackupProblem } from '../../domain/backup/backupProblems';
import {
  createBackupBytes,
  editDatabaseBytes,
  openBackupBytes,
  restoreBackupBytes,
} from '../helpers/backups';
import { launchWithSessions } from '../helpers/launchServices';
import { readVersion1Backup } from '../helpers/releaseFiles';

const DAMAGED = { reason: BackupProblem.DAMAGED };
const USER_VERSION_INDEX = 63;
const PAGE_SIZE = 16_384;
const LARGE_PHOTO = new Uint8Array(100_000).fill(0xab);

const launchWithPhotos = async () => {
  const bites = [
    { id: 'large', weightGrams: 12_400, photoFileName: 'large.jpg' },
    { id: 'small', photoFileName: 'small.jpg' },
  ];
  const sourceApp = await launchWithSessions([{ casts: [{}], bites }]);
  await sourceApp.adapters.photoStorage.writePhoto('large.jpg', LARGE_PHOTO);
  return sourceApp;
};

let app;
let bytes;

beforeEach(async () => {
  bytes = await createBackupBytes(await launchWithPhotos());
  app = await launchWithSessions([]);
});

describe('a changed row', () => {
  it.each([
    ['one bit of a weight', 'UPDATE bites SET weight_grams = 28784'],
    ['a weight that is no longer valid', 'UPDATE bites SET weight_grams = 77936'],
    ['a blob in a text column', "UPDATE bites SET comment = x'ffd8ff'"],
    ['a missing column', 'ALTER TABLE bites DROP COLUMN species'],
    ['a missing cast', 'DELETE FROM casts'],
    ['missing checksums', 'DROP TABLE backup_checksums'],
    ['missing checksums and version 1', 'DROP TABLE backup_checksums; PRAGMA user_version = 1'],
  ])('refuses the file as damaged after %s', async (_, sql) => {
    const editedBytes = await editDatabaseBytes(bytes, sql);

    await expect(openBackupBytes(app, editedBytes)).rejects.toMatchObject(DAMAGED);
  });

  it('refuses the file as damaged when its version byte reads 1', async () => {
    bytes[USER_VERSION_INDEX] = 1;

    await expect(openBackupBytes(app, bytes)).rejects.toMatchObject(DAMAGED);
  });

  it('refuses a file of format 1 whose weight differs from that in its index', async () => {
    const version1Bytes = readVersion1Backup();
    // In the row, the two bytes of 12,400 g follow the species key.
    const weightIndex = Buffer.from(version1Bytes).indexOf('pelnoluski') + 'pelnoluski'.length;
    version1Bytes[weightIndex] ^= 0x40;

    await expect(openBackupBytes(app, version1Bytes)).rejects.toMatchObject(DAMAGED);
  });
});

describe.each([
  ['4 KB of its content are zeroed', 4096],
  ['the 4 KB with the link to its next page are zeroed', 0],
])('a photo in which %s', (_, offsetInPage) => {
  beforeEach(() => {
    const contentIndex = Buffer.from(bytes).indexOf(LARGE_PHOTO.slice(0, PAGE_SIZE - 4));
    const startIndex = contentIndex - (contentIndex % PAGE_SIZE) + offsetInPage;
    bytes.fill(0, startIndex, startIndex + 4096);
  });

  it('is counted before the confirmation', async () => {
    const { summary } = await openBackupBytes(app, bytes);

    expect(summary).toMatchObject({ damagedPhotoCount: 1, additions: { photoCount: 1 } });
  });

  it('is left out, while its bite and the other photo restore', async () => {
    await restoreBackupBytes(app, bytes);

    expect(await app.database.getAllAsync('SELECT * FROM bites')).toMatchObject([
      { id: 'large', photo_file_name: null },
      { id: 'small', photo_file_name: expect.any(String) },
    ]);
  });
});

describe('an unusable photo row', () => {
  const REMOVE_CONSTRAINTS = `CREATE TABLE copy AS SELECT * FROM backup_photos;
    DROP TABLE backup_photos; ALTER TABLE copy RENAME TO backup_photos;`;

  it.each([
    ['is absent', "DELETE FROM backup_photos WHERE bite_id = 'small'"],
    ['holds text', "UPDATE backup_photos SET content = 'text' WHERE bite_id = 'small'"],
    [
      'belongs to another bite',
      `UPDATE backup_photos SET (checksum, content) = (
         SELECT checksum, content FROM backup_photos WHERE bite_id = 'small'
       )`,
    ],
  ])('counts as a damaged photo when it %s', async (_, sql) => {
    const editedBytes = await editDatabaseBytes(bytes, REMOVE_CONSTRAINTS + sql);

    expect(await restoreBackupBytes(app, editedBytes)).toMatchObject({ damagedPhotoCount: 1 });
  });
});

describe('the check of a written backup', () => {
  /** Runs `sql` on the backup file as soon as its last checksum is written. */
  const corruptWrittenBackup = (backupFiles, sql) => {
    const { createWorkspace } = backupFiles;
    backupFiles.createWorkspace = async (workspaceId) => {
      const workspace = await createWorkspace(workspaceId);
      const openDatabase = async (fileName) => {
        const database = await workspace.openDatabase(fileName);
        const runAsync = async (statement, parameters) => {
          await database.runAsync(statement, parameters);
          if (parameters[0] === 'bites') {
            await database.execAsync(sql);
          }
        };
        return { ...database, runAsync };
      };
      return { ...workspace, openDatabase };
    };
  };

  it.each([
    ['row', 'UPDATE bites SET weight_grams = 28784'],
    ['photo', "UPDATE backup_photos SET content = x'00'"],
  ])('saves no file when a %s reads back changed', async (_, sql) => {
    const { backupService, adapters } = await launchWithPhotos();
    corruptWrittenBackup(adapters.backupFiles, sql);

    await expect(backupService.createBackup(jest.fn())).rejects.toMatchObject(DAMAGED);

    expect(adapters.backupFiles.listSavedFiles()).toEqual([]);
  });
});
