import { generateSessions } from '../../dev/fixtures/generateSessions';
import { writeSessions } from '../../dev/fixtures/writeSessions';
import { EMPTY_FILTERS, SortField } from '../../domain/history';
import { ALL_TIME } from '../../domain/periods';
import { TacticDimension } from '../../domain/tactics';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createBackupBytes, readLog, restoreBackupBytes } from '../helpers/backups';
import { NOW } from '../helpers/factories';
import { installFakeClock, launchServices, launchWithSessions } from '../helpers/launchServices';

const SEASONS = { seed: 1, now: NOW, yearCount: 3, sessionCount: 150, biteCount: 2500 };

let sourceApp;
let restoredApp;

beforeAll(async () => {
  installFakeClock();
  const adapters = await createFakeAdapters();
  await writeSessions(adapters, generateSessions(SEASONS), (bite) =>
    Uint8Array.of(0xff, 0xd8, 0, ...Buffer.from(bite.id)),
  );
  sourceApp = await launchServices(adapters);
  restoredApp = await launchWithSessions([]);
  await restoreBackupBytes(restoredApp, await createBackupBytes(sourceApp));
});

/** Returns `query(app)` with each photo file name, which a restore changes, replaced by its bytes. */
const queryWithPhotoBytes = async (app, query) => {
  const { photoStorage } = app.adapters;
  const hexByFileName = new Map();
  for (const fileName of await photoStorage.listPhotos()) {
    hexByFileName.set(
      fileName,
      Buffer.from(await photoStorage.readPhoto(fileName)).toString('hex'),
    );
  }
  return JSON.parse(
    JSON.stringify(await query(app)),
    (_, value) => hexByFileName.get(value) ?? value,
  );
};

const expectEqualResults = async (query) =>
  expect(await queryWithPhotoBytes(restoredApp, query)).toEqual(
    await queryWithPhotoBytes(sourceApp, query),
  );

describe('sample seasons restored into an empty app', () => {
  it('have every bite', async () => {
    const { totals } = await restoredApp.statsService.getYearSummary({ year: ALL_TIME }, 'kg');

    expect(totals.biteCount).toBe(2500);
  });

  it.each(['sessions', 'rods', 'casts', 'bites'])('have equal %s, photo bytes included', (table) =>
    expectEqualResults(async (app) => (await readLog(app))[table]),
  );

  it.each(Object.values(SortField))('have an equal History sorted by %s', (field) =>
    expectEqualResults(({ historyService }) =>
      historyService.listSessions(
        { filters: EMPTY_FILTERS, sort: { field, direction: 'descending' }, view: 'detailed' },
        { limit: 150, offset: 0 },
      ),
    ),
  );

  it.each([2024, 2025, 2026, ALL_TIME])('have an equal Stats summary for %s', (year) =>
    expectEqualResults(({ statsService }) => statsService.getYearSummary({ year }, 'kg')),
  );

  it('have an equal bite distribution', () =>
    expectEqualResults(({ statsService }) => statsService.getBiteDistribution({ year: ALL_TIME })));

  it.each(Object.values(TacticDimension))('have equal tactics by %s', (dimension) =>
    expectEqualResults(({ statsService }) =>
      statsService.listTactics({ year: ALL_TIME }, dimension, 'm'),
    ),
  );
});
