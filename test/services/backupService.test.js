import { backUpSessions, createBackupBytes, queryDatabaseBytes } from '../helpers/backups';
import { NOW, parseTime } from '../helpers/factories';
import {
  advanceMinutes,
  installFakeClock,
  launchWithActiveSession,
  launchWithCompletedSession,
  launchWithRunningRod,
} from '../helpers/launchServices';

beforeEach(installFakeClock);

describe('createBackup', () => {
  it('returns the dated file name and the counts', async () => {
    const { backupService } = await launchWithCompletedSession({
      bites: [{ photoFileName: 'a.jpg' }, {}],
    });

    expect(await backupService.createBackup(jest.fn())).toEqual({
      fileName: 'rodwatch-backup-2026-10-10.db',
      sessionCount: 1,
      biteCount: 2,
      photoCount: 1,
      missingPhotoCount: 0,
    });
  });

  it('returns null when the picker is cancelled', async () => {
    const { backupService, adapters } = await launchWithCompletedSession();
    adapters.backupFiles.cancelNextPick();

    expect(await backupService.createBackup(jest.fn())).toBeNull();
  });

  it('sets lastBackupAt', async () => {
    const { backupService, store } = await launchWithCompletedSession();

    await backupService.createBackup(jest.fn());

    expect(store.getState().preferences.lastBackupAt).toBe(NOW);
  });

  it('reports progress from 0 to 100', async () => {
    const { backupService } = await launchWithCompletedSession();
    const onProgress = jest.fn();

    await backupService.createBackup(onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0, 25, 50, 75, 100]);
  });

  it('reports each percentage once when there are more than 100 photos', async () => {
    const bites = Array(300).fill({ photoFileName: 'a.jpg' });
    const { backupService } = await launchWithCompletedSession({ bites });
    const onProgress = jest.fn();

    await backupService.createBackup(onProgress);

    expect(onProgress).toHaveBeenCalledTimes(101);
  });

  it('leaves no temporary file', async () => {
    const { backupService, adapters } = await launchWithCompletedSession();

    await backupService.createBackup(jest.fn());

    expect(adapters.backupFiles.countWorkspaces()).toBe(0);
  });

  it.each([
    ['missing', (photoStorage) => photoStorage.deletePhoto('a.jpg')],
    ['empty', (photoStorage) => photoStorage.writePhoto('a.jpg', new Uint8Array(0))],
  ])('backs up a bite without its photo when the file is %s', async (_, damagePhoto) => {
    const { backupService, adapters } = await launchWithCompletedSession({
      bites: [{ photoFileName: 'a.jpg' }],
    });
    await damagePhoto(adapters.photoStorage);

    const result = await backupService.createBackup(jest.fn());

    expect(result).toMatchObject({ biteCount: 1, photoCount: 0, missingPhotoCount: 1 });
  });
});

describe('the backup file', () => {
  it('has the application_id and user_version of the app', async () => {
    const bytes = await backUpSessions([]);

    const rows = await queryDatabaseBytes(
      bytes,
      'SELECT * FROM pragma_application_id, pragma_user_version',
    );

    expect(rows).toEqual([{ application_id: 0x52445754, user_version: 2 }]);
  });

  it('contains no text of a draft', async () => {
    const app = await launchWithActiveSession();
    const draft = app.biteService.buildUnsavedBite(app.session, app.rods[0]);
    await app.biteService.saveDraft({ ...draft, comment: 'Unfinished' });

    const bytes = await createBackupBytes(app);

    expect(Buffer.from(bytes).includes('Unfinished')).toBe(false);
  });
});

describe('a backup during a session', () => {
  const launchMidSession = async () => {
    const app = await launchWithRunningRod({ bites: [{ photoFileName: 'a.jpg' }] });
    advanceMinutes(10);
    return app;
  };

  /** The backup continues only after `command`, so it would never end if it held the write queue. */
  const runDuringPhotoCopy = ({ adapters }, command) =>
    jest.spyOn(adapters.photoStorage, 'readPhoto').mockImplementation(async () => {
      await command();
      return Uint8Array.of(1);
    });

  it('leaves the timers unchanged', async () => {
    const { backupService, store } = await launchMidSession();
    const { rods } = store.getState();

    await backupService.createBackup(jest.fn());

    expect(store.getState().rods).toEqual(rods);
  });

  it('leaves the reminder pending', async () => {
    const { backupService, adapters } = await launchMidSession();

    await backupService.createBackup(jest.fn());

    expect(adapters.reminders.listPending()).toMatchObject([
      { rodId: 'rod-1', fireAt: parseTime('2026-10-10 06:45') },
    ]);
  });

  it('lets a recast complete while photos are copied', async () => {
    const app = await launchMidSession();
    runDuringPhotoCopy(app, () => app.timerService.startRod('rod-1'));

    await app.backupService.createBackup(jest.fn());

    expect(app.store.getState().rods[0].endsAt).toBe(parseTime('2026-10-10 06:55'));
  });

  it('keeps a bite that is deleted after the backup started', async () => {
    const app = await launchMidSession();
    runDuringPhotoCopy(app, () => app.biteService.removeBite(app.bites[0]));

    const result = await app.backupService.createBackup(jest.fn());

    expect(result.biteCount).toBe(1);
  });
});
