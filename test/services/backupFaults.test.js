import { isStorageFullError, StorageFullError } from '../../domain/errors';
import { backUpSessions, openBackupBytes, readLog, restoreBackupBytes } from '../helpers/backups';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { failEachCall } from '../helpers/failEachCall';
import { launchServices, launchWithSessions } from '../helpers/launchServices';
import { exportText } from '../helpers/spreadsheets';

let app;
let backupBytes;

const launchWithBackup = async () => {
  app = await launchWithSessions([{ bites: [{ photoFileName: 'a.jpg' }] }]);
  backupBytes = await backUpSessions([
    { bites: [{ photoFileName: 'a.jpg' }, { photoFileName: 'b.jpg' }] },
  ]);
};

describe.each([
  ['backup', () => app.backupService.createBackup(jest.fn())],
  ['restore', () => restoreBackupBytes(app, backupBytes)],
  ['export', () => exportText(app)],
])('a failed %s', (_, operation) => {
  describe.each(['disk I/O error', 'database or disk is full'])(
    'after %p at any step',
    (message) => {
      const injectedError = new Error(message);
      let initialLog;
      let outcomes;

      beforeAll(async () => {
        await launchWithBackup();
        initialLog = await readLog(app);
        outcomes = await failEachCall(app, injectedError, operation);
      });

      it('leaves the log unchanged', () => {
        const distinctLogs = new Set(outcomes.map(({ log }) => JSON.stringify(log)));

        expect([...distinctLogs]).toEqual([JSON.stringify(initialLog)]);
      });

      it('rejects with the original error', () => {
        expect(new Set(outcomes.map(({ error }) => error))).toEqual(new Set([injectedError]));
      });

      it('leaves no temporary file', () => {
        expect(new Set(outcomes.map(({ workspaceCount }) => workspaceCount))).toEqual(new Set([0]));
      });

      it('saves no file', () => {
        expect(outcomes.at(-1).savedFiles).toEqual([]);
      });
    },
  );

  it('throws StorageFullError when the free space is too small', async () => {
    await launchWithBackup();
    app.adapters.backupFiles.setAvailableBytes(1000);

    await expect(operation()).rejects.toThrow(StorageFullError);
  });
});

describe('createBackup', () => {
  beforeEach(launchWithBackup);

  it('requires space for a temporary and a saved copy of the photos', async () => {
    await app.adapters.photoStorage.writePhoto('a.jpg', new Uint8Array(3_000_000));
    app.adapters.backupFiles.setAvailableBytes(5_000_000);

    await expect(app.backupService.createBackup(jest.fn())).rejects.toThrow(StorageFullError);
  });

  it('does not set lastBackupAt when it fails', async () => {
    jest.spyOn(app.adapters.photoStorage, 'readPhoto').mockRejectedValue(new Error('I/O error'));

    await expect(app.backupService.createBackup(jest.fn())).rejects.toThrow();

    expect(app.store.getState().preferences.lastBackupAt).toBeNull();
  });

  it('succeeds when only lastBackupAt cannot be stored', async () => {
    captureReportedErrors();
    jest.spyOn(app.adapters.preferenceStorage, 'setItem').mockRejectedValue(new StorageFullError());

    expect(await app.backupService.createBackup(jest.fn())).toMatchObject({ sessionCount: 1 });
  });
});

describe('a restore that fills the database', () => {
  beforeEach(launchWithBackup);

  /** Returns the error of a restore whose sessions fit and whose bites raise a real SQLITE_FULL. */
  const restoreIntoFullDatabase = async () => {
    const bytes = await backUpSessions([{ bites: Array(100).fill({ photoFileName: 'a.jpg' }) }]);
    await app.database.execAsync('VACUUM; PRAGMA max_page_count = 1');
    return restoreBackupBytes(app, bytes).catch((error) => error);
  };

  it('reports full storage', async () => {
    expect(isStorageFullError(await restoreIntoFullDatabase())).toBe(true);
  });

  it('leaves the log unchanged', async () => {
    const initialLog = await readLog(app);

    await restoreIntoFullDatabase();

    expect(await readLog(app)).toEqual(initialLog);
  });
});

describe('launch', () => {
  beforeEach(launchWithBackup);

  it('deletes the temporary files of a killed process', async () => {
    await openBackupBytes(app, backupBytes);

    await launchServices(app.adapters);

    expect(app.adapters.backupFiles.countWorkspaces()).toBe(0);
  });

  it('succeeds when the temporary files cannot be deleted', async () => {
    captureReportedErrors();
    jest
      .spyOn(app.adapters.backupFiles, 'deleteWorkspaces')
      .mockRejectedValue(new Error('I/O error'));

    await expect(launchServices(app.adapters)).resolves.toHaveProperty('backupService');
  });
});
