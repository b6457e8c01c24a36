import {
  backUpSessions,
  createBackupBytes,
  editBackupWithChecksums,
  openBackupBytes,
  readLog,
  restoreBackupBytes,
} from '../helpers/backups';
import { parseTime } from '../helpers/factories';
import {
  installFakeClock,
  launchWithActiveSession,
  launchWithSessions,
} from '../helpers/launchServices';
import { seedSession } from '../helpers/seedSession';

beforeEach(installFakeClock);

describe('openBackup', () => {
  it('summarizes the content of the backup', async () => {
    const spring = { id: 'spring', startAt: parseTime('2025-04-05 08:00') };
    const bytes = await backUpSessions([
      { ...spring, bites: [{ id: 'stored' }, {}] },
      { id: 'autumn', endAt: parseTime('2026-10-10 04:30'), bites: [{ photoFileName: 'a.jpg' }] },
    ]);
    const app = await launchWithSessions([{ ...spring, bites: [{ id: 'stored' }] }]);

    const backup = await openBackupBytes(app, bytes);

    expect(backup.summary).toEqual({
      firstStart: { time: parseTime('2025-04-05 08:00'), utcOffsetMin: 120 },
      lastEnd: { time: parseTime('2026-10-10 04:30'), utcOffsetMin: 120 },
      totals: { sessionCount: 2, biteCount: 3, photoCount: 1 },
      additions: { sessionCount: 1, biteCount: 2, photoCount: 1 },
      damagedPhotoCount: 0,
      extendedSessionCount: 0,
      addsRunningSession: false,
    });
  });

  it('returns null times when the backup has no sessions', async () => {
    const app = await launchWithSessions([]);

    const backup = await openBackupBytes(app, await backUpSessions([]));

    expect(backup.summary).toMatchObject({ firstStart: null, lastEnd: null });
  });

  it('returns null when the picker is cancelled', async () => {
    const app = await launchWithSessions([]);
    app.adapters.backupFiles.cancelNextPick();

    expect(await openBackupBytes(app, await backUpSessions([]))).toBeNull();
  });

  it('adds nothing before the confirmation', async () => {
    const app = await launchWithSessions([]);

    await openBackupBytes(app, await backUpSessions([{ bites: [{ photoFileName: 'a.jpg' }] }]));

    expect(await readLog(app)).toEqual({
      sessions: [],
      rods: [],
      casts: [],
      bites: [],
      photoFileNames: [],
    });
  });
});

describe('closeBackup', () => {
  it('deletes the temporary copy', async () => {
    const app = await launchWithSessions([]);
    const backup = await openBackupBytes(app, await backUpSessions([{}]));

    await app.restoreService.closeBackup(backup);

    expect(app.adapters.backupFiles.countWorkspaces()).toBe(0);
  });

  it('does not interrupt a restore in progress', async () => {
    const app = await launchWithSessions([]);
    const backup = await openBackupBytes(app, await backUpSessions([{}]));
    const restore = app.restoreService.restoreBackup(backup, jest.fn());

    await app.restoreService.closeBackup(backup);

    await expect(restore).resolves.toMatchObject({ additions: { sessionCount: 1 } });
  });
});

describe('restoreBackup', () => {
  it('counts only the added sessions', async () => {
    const bytes = await backUpSessions([{ id: 'first' }, { id: 'second' }, { id: 'third' }]);
    const app = await launchWithSessions([{ id: 'second' }]);

    const result = await restoreBackupBytes(app, bytes);

    expect(result.additions.sessionCount).toBe(2);
  });

  it('keeps a session that was added after the backup', async () => {
    const app = await launchWithSessions([{ id: 'first' }, { id: 'second' }]);
    const bytes = await createBackupBytes(app);
    await seedSession(app.adapters, { id: 'third' });

    await restoreBackupBytes(app, bytes);

    const { sessions } = await readLog(app);
    expect(sessions).toMatchObject([{ id: 'first' }, { id: 'second' }, { id: 'third' }]);
  });

  it('does not change a stored session that differs in the backup', async () => {
    const bytes = await backUpSessions([{ id: 'shared', name: 'Old name' }]);
    const app = await launchWithSessions([{ id: 'shared', name: 'New name' }]);
    const initialLog = await readLog(app);

    await restoreBackupBytes(app, bytes);

    expect(await readLog(app)).toEqual(initialLog);
  });

  it('adds nothing the second time', async () => {
    const bytes = await backUpSessions([{ bites: [{ photoFileName: 'a.jpg' }] }]);
    const app = await launchWithSessions([]);
    await restoreBackupBytes(app, bytes);
    const restoredLog = await readLog(app);

    await restoreBackupBytes(app, bytes);

    expect(await readLog(app)).toEqual(restoredLog);
  });

  it('rejects a second call for the same open backup', async () => {
    const app = await launchWithSessions([]);
    const backup = await openBackupBytes(app, await backUpSessions([{}]));
    await app.restoreService.restoreBackup(backup, jest.fn());

    await expect(app.restoreService.restoreBackup(backup, jest.fn())).rejects.toThrow(
      'already restored or closed',
    );
  });

  it('stores a photo under a new name when the backup contains a path', async () => {
    const bytes = await editBackupWithChecksums(
      await backUpSessions([{ bites: [{ photoFileName: 'a.jpg' }] }]),
      "UPDATE bites SET photo_file_name = '../SQLite/rodwatch.db'",
    );
    const app = await launchWithSessions([]);

    await restoreBackupBytes(app, bytes);

    expect(await app.adapters.photoStorage.listPhotos()).toEqual([
      expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/),
    ]);
  });

  it.each(['Łowisko "Étang" 🐟', 'first\nsecond\\', '{"a": 1}', '007', 'null', '\\u0000'])(
    'preserves the comment %j',
    async (comment) => {
      const app = await launchWithSessions([]);

      await restoreBackupBytes(app, await backUpSessions([{ bites: [{ id: 'bite', comment }] }]));

      expect(await app.biteService.getBite('bite')).toMatchObject({ comment });
    },
  );

  it('deletes the temporary copy', async () => {
    const app = await launchWithSessions([]);

    await restoreBackupBytes(app, await backUpSessions([{}]));

    expect(app.adapters.backupFiles.countWorkspaces()).toBe(0);
  });
});

describe('a session that was active in the backup', () => {
  const ACTIVE_SESSION = { status: 'active', startAt: parseTime('2026-10-09 16:00'), endAt: null };

  it('arrives completed at its last bite', async () => {
    const bites = [
      { caughtAt: parseTime('2026-10-10 03:00') },
      { caughtAt: parseTime('2026-10-09 21:00') },
    ];
    const app = await launchWithSessions([]);

    await restoreBackupBytes(app, await backUpSessions([{ ...ACTIVE_SESSION, bites }]));

    const { sessions } = await readLog(app);
    expect(sessions).toMatchObject([
      { status: 'completed', end_at: parseTime('2026-10-10 03:00') },
    ]);
  });

  it('ends at its last cast when that follows its last bite', async () => {
    const casts = [{ startAt: parseTime('2026-10-10 04:00'), utcOffsetMin: 60 }];
    const bites = [{ caughtAt: parseTime('2026-10-10 03:00') }];
    const app = await launchWithSessions([]);

    await restoreBackupBytes(app, await backUpSessions([{ ...ACTIVE_SESSION, casts, bites }]));

    const { sessions } = await readLog(app);
    expect(sessions).toMatchObject([{ end_at: parseTime('2026-10-10 04:00'), end_offset_min: 60 }]);
  });

  it('arrives with its open cast ended', async () => {
    const bites = [{ caughtAt: parseTime('2026-10-10 03:00') }];
    const app = await launchWithSessions([]);

    await restoreBackupBytes(
      app,
      await backUpSessions([{ ...ACTIVE_SESSION, casts: [{}], bites }]),
    );

    const { casts } = await readLog(app);
    expect(casts).toMatchObject([{ end_at: parseTime('2026-10-10 03:00') }]);
  });

  it('ends at its start when it has no bites', async () => {
    const app = await launchWithSessions([]);

    await restoreBackupBytes(app, await backUpSessions([ACTIVE_SESSION]));

    const { sessions } = await readLog(app);
    expect(sessions).toMatchObject([{ end_at: parseTime('2026-10-09 16:00') }]);
  });

  it('arrives with idle rods', async () => {
    const sourceApp = await launchWithActiveSession({ rods: [{ id: 'rod-1' }] });
    await sourceApp.timerService.startRod('rod-1');
    const app = await launchWithSessions([]);

    await restoreBackupBytes(app, await createBackupBytes(sourceApp));

    const { rods } = await readLog(app);
    expect(rods).toMatchObject([{ timer_state: 'idle', ends_at: null, notification_id: null }]);
  });

  it('does not replace the active session of this phone', async () => {
    const app = await launchWithActiveSession({ id: 'current' });

    await restoreBackupBytes(app, await backUpSessions([ACTIVE_SESSION]));

    expect(app.store.getState().activeSession.id).toBe('current');
  });
});
