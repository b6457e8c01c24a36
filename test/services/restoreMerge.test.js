import { backUpSessions, createBackupBytes, readLog, restoreBackupBytes } from '../helpers/backups';
import { parseTime } from '../helpers/factories';
import {
  installFakeClock,
  launchWithCompletedSession,
  launchWithActiveSession,
  launchWithSessions,
} from '../helpers/launchServices';

beforeEach(installFakeClock);

describe('a restore into the log that was backed up', () => {
  let app;
  let bytes;
  let bite;

  const readPhotoText = async () => {
    const { photoFileName } = await app.biteService.getBite(bite.id);
    return Buffer.from(await app.adapters.photoStorage.readPhoto(photoFileName)).toString();
  };

  beforeEach(async () => {
    app = await launchWithCompletedSession({ casts: [{}], bites: [{ photoFileName: 'carp.jpg' }] });
    [bite] = app.bites;
    bytes = await createBackupBytes(app);
  });

  it.each([
    ['its file is missing', () => app.adapters.photoStorage.deletePhoto('carp.jpg')],
    ['its file is empty', () => app.adapters.photoStorage.writePhoto('carp.jpg', new Uint8Array())],
    ['its bite has none', () => app.biteService.saveBite({ ...bite, photoFileName: null })],
    ['its bite was deleted', () => app.biteService.removeBite(bite)],
  ])('adds a photo when %s', async (_, removePhoto) => {
    await removePhoto();

    await restoreBackupBytes(app, bytes);

    expect(await readPhotoText()).toBe('carp.jpg');
  });

  it('counts only the photo when only its file is missing', async () => {
    await app.adapters.photoStorage.deletePhoto('carp.jpg');

    const { additions } = await restoreBackupBytes(app, bytes);

    expect(additions).toEqual({ sessionCount: 0, biteCount: 0, photoCount: 1 });
  });

  it('keeps a photo that differs on the phone', async () => {
    await app.adapters.photoStorage.writePhoto('carp.jpg', Buffer.from('newer'));

    await restoreBackupBytes(app, bytes);

    expect(await readPhotoText()).toBe('newer');
  });

  it.each([
    ['weighed again', { weightGrams: 13_000 }],
    ['marked as lost', { lost: true }],
  ])('changes nothing when the bite was since %s', async (_, changes) => {
    await app.biteService.saveBite({ ...bite, ...changes });
    const editedLog = await readLog(app);

    await restoreBackupBytes(app, bytes);

    expect(await readLog(app)).toEqual(editedLog);
  });

  it('adds a deleted rod and its casts with the bite that needs them', async () => {
    const { rods, casts } = await readLog(app);
    await app.biteService.removeBite(bite);
    await app.rodService.removeRod(bite.rodId);

    await restoreBackupBytes(app, bytes);

    expect(await readLog(app)).toMatchObject({ rods, casts, bites: [{ id: bite.id }] });
  });
});

describe('a restore into the active session', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithActiveSession({
      rods: [
        { timerState: 'running', endsAt: parseTime('2026-10-10 06:45'), durationMs: 2_700_000 },
      ],
      casts: [{}],
      bites: [{ id: 'deleted' }],
    });
    const bytes = await createBackupBytes(app);
    await app.biteService.removeBite(app.bites[0]);
    await restoreBackupBytes(app, bytes);
  });

  it('adds the deleted bite', async () => {
    expect((await readLog(app)).bites).toMatchObject([{ id: 'deleted' }]);
  });

  it('leaves the session, its timer and its cast running', async () => {
    expect(await readLog(app)).toMatchObject({
      sessions: [{ status: 'active' }],
      rods: [{ timer_state: 'running' }],
      casts: [{ end_at: null }],
    });
  });
});

describe('a later backup of a session that arrived ended', () => {
  it('extends the session to its later bite', async () => {
    const session = { id: 'weekend', rods: [{ id: 'rod-1' }] };
    const bites = [{ caughtAt: parseTime('2026-10-10 03:00') }];
    const app = await launchWithSessions([{ ...session, endAt: parseTime('2026-10-09 21:00') }]);

    await restoreBackupBytes(app, await backUpSessions([{ ...session, bites }]));

    const { sessions } = await readLog(app);
    expect(sessions).toMatchObject([{ end_at: parseTime('2026-10-10 03:00') }]);
  });
});
