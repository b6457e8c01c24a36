import { createHash } from 'node:crypto';
import { restoreBackupBytes } from '../helpers/backups';
import { parseTime } from '../helpers/factories';
import { installFakeClock, launchServices, launchWithSessions } from '../helpers/launchServices';
import { createVersion1Adapters, readVersion1Backup } from '../helpers/releaseFiles';
import { DRAFT, DST_END_LOG, DST_START_LOG, RUNNING_LOG } from '../releases/version1Records';

let app;

const launchAfterUpdate = async () => {
  const adapters = await createVersion1Adapters();
  adapters.reminders.setPermission('granted');
  app = await launchServices(adapters);
};

const launchAndRestore = async () => {
  app = await launchWithSessions([]);
  await restoreBackupBytes(app, readVersion1Backup());
};

const hashPhoto = async ({ photoFileName }) =>
  createHash('md5')
    .update(await app.adapters.photoStorage.readPhoto(photoFileName))
    .digest('hex');

beforeAll(installFakeClock);

describe.each([
  ['database', launchAfterUpdate],
  ['backup', launchAndRestore],
])('the %s of release 1.0.0', (_, launchApp) => {
  beforeAll(launchApp);

  it.each([
    ['in which DST ends', DST_END_LOG],
    ['in which DST starts', DST_START_LOG],
    ['that was running', RUNNING_LOG],
  ])('keeps every value of the session %s', async (_description, expectedLog) => {
    const log = await app.sessionService.getSessionLog(expectedLog.session.id);

    expect(log).toMatchObject(expectedLog);
  });

  it.each([
    [DST_END_LOG.bites[0].id, '1ee5b7c1d17091bc44487bf2bea71693'],
    [RUNNING_LOG.bites[0].id, 'd1f03d8ece4c2ca32dc9e3568cca8684'],
  ])('keeps the photo of bite %s', async (biteId, expectedHash) => {
    expect(await hashPhoto(await app.biteService.getBite(biteId))).toBe(expectedHash);
  });

  it('groups "Karp pełnołuski" with "Common carp"', async () => {
    const rows = await app.database.getAllAsync(
      'SELECT DISTINCT species_key FROM bites ORDER BY 1',
    );

    expect(rows).toEqual([{ species_key: 'common carp' }, { species_key: 'mirror carp' }]);
  });
});

describe('an update from release 1.0.0 during a session', () => {
  beforeAll(launchAfterUpdate);

  it('keeps the session active', () => {
    expect(app.store.getState().activeSession).toMatchObject({
      name: 'Autumn weekender',
      endAt: null,
    });
  });

  it('keeps the running and the paused timer', () => {
    expect(app.store.getState().rods).toMatchObject([
      { timerState: 'running', endsAt: parseTime('2026-10-10 06:30'), durationMs: 3_600_000 },
      { timerState: 'paused', remainingMs: 4_200_000, durationMs: 5_400_000 },
    ]);
  });

  it('schedules the reminder of the running rod', () => {
    expect(app.adapters.reminders.listPending()[0].fireAt).toBe(parseTime('2026-10-10 06:30'));
  });

  it('keeps the unfinished bite', () => {
    expect(app.store.getState().drafts).toMatchObject([DRAFT]);
  });

  it('keeps the photo of the unfinished bite', async () => {
    expect(await hashPhoto(app.store.getState().drafts[0])).toBe(
      'd3976ea3694fee9362b28a2862ff579d',
    );
  });

  it('keeps every preference', () => {
    expect(app.store.getState().preferences).toMatchObject({
      weightUnit: 'lb',
      distanceUnit: 'wraps',
      appearance: 'dark',
      historyView: 'detailed',
      lastFilters: {
        locationKeys: ['lowisko goslawice', 'etang du moulin'],
        hasBites: true,
        hasPhotos: false,
        fromDate: '2025-10-01',
        toDate: '2026-03-28',
        minWeightGrams: 4536,
        maxWeightGrams: null,
        minBiteCount: null,
        maxBiteCount: 5,
      },
      lastSort: { field: 'biggestFish', direction: 'ascending' },
      lastBackupAt: parseTime('2026-10-10 05:55'),
    });
  });

  it('stores the dates of the History filter as calendar dates', async () => {
    const json = await app.adapters.preferenceStorage.getItem('lastFilters');

    expect(JSON.parse(json)).toMatchObject({ fromDate: '2025-10-01', toDate: '2026-03-28' });
  });
});

describe('a restore from release 1.0.0', () => {
  beforeAll(launchAndRestore);

  it('ends the running session at its last bite, with idle rods', async () => {
    expect(await app.sessionService.getSessionLog(RUNNING_LOG.session.id)).toMatchObject({
      session: { status: 'completed', endAt: parseTime('2026-10-09 21:48'), endOffsetMin: 120 },
      rods: [{ timerState: 'idle' }, { timerState: 'idle' }],
    });
  });
});
