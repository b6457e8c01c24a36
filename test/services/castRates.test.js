import { ALL_TIME } from '../../domain/periods';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time';
import { parseTime } from '../helpers/factories';
import { installFakeClock, launchWithSessions } from '../helpers/launchServices';
import { recordStatements } from '../helpers/recordStatements';
import { suspendCalls } from '../helpers/suspendCalls';

const parseJuneTime = (clockTime) => parseTime(`2026-06-20 ${clockTime}`);

const buildDaySession = (overrides) => ({
  startAt: parseJuneTime('06:00'),
  endAt: parseJuneTime('18:00'),
  casts: [{}],
  ...overrides,
});

const TWO_ROD_SESSION = buildDaySession({
  rods: [{}, {}],
  casts: [
    { bait: 'Maize', endAt: parseJuneTime('07:00') },
    { bait: 'Maize', startAt: parseJuneTime('07:00'), endAt: parseJuneTime('09:00') },
    { bait: 'Worm', startAt: parseJuneTime('09:00'), endAt: parseJuneTime('15:00') },
    { bait: 'Maize', startAt: parseJuneTime('08:00'), rodNumber: 2 },
  ],
  bites: [
    { bait: 'Maize', caughtAt: parseJuneTime('06:40') },
    { bait: 'Maize', caughtAt: parseJuneTime('07:30'), rodNumber: 2 },
    { bait: 'Worm', caughtAt: parseJuneTime('12:30') },
    { bait: 'Worm', caughtAt: parseJuneTime('13:00') },
  ],
});

const buildNewYearSession = (biteTimes) => ({
  startAt: parseTime('2025-12-31 23:00'),
  endAt: parseTime('2026-01-01 04:00'),
  casts: [{}],
  bites: biteTimes.map((time) => ({ caughtAt: parseTime(time) })),
});

// The fake clock reads 06:00 on that day.
const ACTIVE_SESSION = {
  status: 'active',
  startAt: parseTime('2026-10-10 03:00'),
  endAt: null,
  casts: [{}],
};

/** Returns `{ rodHours, timedBiteCount, biteCount }` by bait name. */
const getBaitTotals = async (session, year = 2026) => {
  const { statsService } = await launchWithSessions([session]);
  const tactics = await statsService.listTactics({ year }, 'bait');
  return Object.fromEntries(
    tactics.map(({ name, rodMs, timedBiteCount, biteCount }) => [
      name,
      { rodHours: rodMs / MS_PER_HOUR, timedBiteCount, biteCount },
    ]),
  );
};

const getBandTotals = async (sessions, scope = { year: 2026 }) => {
  const { statsService } = await launchWithSessions(sessions);
  const bands = await statsService.listRecastBands(scope);
  return {
    rodMinutes: bands.map((band) => band.rodMs / MS_PER_MINUTE),
    biteCounts: bands.map((band) => band.timedBiteCount),
  };
};

beforeEach(installFakeClock);

describe('the rod-hours of listTactics', () => {
  it('follow the bait of each cast when a rod changes bait', async () => {
    expect(await getBaitTotals(TWO_ROD_SESSION)).toEqual({
      Maize: { rodHours: 13, timedBiteCount: 1, biteCount: 2 },
      Worm: { rodHours: 6, timedBiteCount: 2, biteCount: 2 },
    });
  });

  it.each([
    [12, 'the session is a blank', buildDaySession()],
    [3, 'the cast has been open for 3 hours', ACTIVE_SESSION],
    [
      12,
      'the cast exceeds both ends of the session',
      buildDaySession({
        casts: [{ startAt: parseJuneTime('04:00'), endAt: parseJuneTime('21:00') }],
      }),
    ],
    [
      12,
      'a second cast lies after the session',
      buildDaySession({
        casts: [{}, { startAt: parseJuneTime('19:00'), endAt: parseJuneTime('21:00') }],
      }),
    ],
  ])('are %i when %s', async (rodHours, _, session) => {
    expect(await getBaitTotals(session)).toMatchObject({ 'Tiger nuts': { rodHours } });
  });

  it.each([
    [1, 2025],
    [4, 2026],
    [5, ALL_TIME],
  ])('are %i in %s when a cast spans New Year', async (rodHours, year) => {
    expect(await getBaitTotals(buildNewYearSession([]), year)).toMatchObject({
      'Tiger nuts': { rodHours },
    });
  });

  it('are 0, with no timed bite, when the session has an unknown length', async () => {
    expect(await getBaitTotals(buildDaySession({ hasKnownLength: false, bites: [{}] }))).toEqual({
      'Tiger nuts': { rodHours: 0, timedBiteCount: 0, biteCount: 1 },
    });
  });
});

describe('the timed bites of listTactics', () => {
  it.each([
    [
      'its time of day is unknown',
      { bites: [{ caughtAt: parseJuneTime('12:00'), hasTime: false }] },
    ],
    ['only another rod has a cast', { rods: [{}, {}], bites: [{ rodNumber: 2 }] }],
    [
      'its rod was reeled in',
      { casts: [{ endAt: parseJuneTime('08:00') }], bites: [{ caughtAt: parseJuneTime('09:00') }] },
    ],
  ])('exclude a bite when %s', async (_, overrides) => {
    expect(await getBaitTotals(buildDaySession(overrides))).toMatchObject({
      'Tiger nuts': { timedBiteCount: 0, biteCount: 1 },
    });
  });

  it('include a bite once when it is at the instant of a recast', async () => {
    const recastAt = parseJuneTime('08:00');
    const session = buildDaySession({
      casts: [{ endAt: recastAt }, { startAt: recastAt }],
      bites: [{ caughtAt: recastAt }],
    });

    expect(await getBaitTotals(session)).toMatchObject({ 'Tiger nuts': { timedBiteCount: 1 } });
  });
});

describe('listRecastBands', () => {
  it('counts each cast up to its first bite when casts have several', async () => {
    expect(await getBandTotals([TWO_ROD_SESSION])).toEqual({
      rodMinutes: [120, 100, 180, 210, 360],
      biteCounts: [0, 1, 0, 1, 0],
    });
  });

  it.each([
    [[1, 0, 0, 0, 0], '06:00'],
    [[1, 0, 0, 0, 0], '06:30'],
    [[0, 1, 0, 0, 0], '06:31'],
    [[0, 0, 0, 0, 1], '10:01'],
  ])('counts %j when a cast from 06:00 has a bite at %s', async (biteCounts, clockTime) => {
    const session = buildDaySession({ bites: [{ caughtAt: parseJuneTime(clockTime) }] });

    expect(await getBandTotals([session])).toMatchObject({ biteCounts });
  });

  it('counts a bite in the cast that ends when it is at the instant of a recast', async () => {
    const recastAt = parseJuneTime('08:00');
    const session = buildDaySession({
      casts: [{ endAt: recastAt }, { startAt: recastAt }],
      bites: [{ caughtAt: recastAt }],
    });

    expect(await getBandTotals([session])).toMatchObject({ biteCounts: [0, 0, 1, 0, 0] });
  });

  it('counts a cast until now when it is open', async () => {
    expect(await getBandTotals([ACTIVE_SESSION])).toMatchObject({
      rodMinutes: [30, 30, 60, 60, 0],
    });
  });

  it('omits the first hour of a cast when that precedes the session', async () => {
    const session = buildDaySession({
      casts: [{ startAt: parseJuneTime('05:00'), endAt: parseJuneTime('08:00') }],
    });

    expect(await getBandTotals([session])).toMatchObject({ rodMinutes: [0, 0, 60, 60, 0] });
  });

  it.each([
    [2025, { rodMinutes: [30, 30, 0, 0, 0], biteCounts: [0, 0, 0, 0, 0] }],
    [2026, { rodMinutes: [0, 0, 30, 0, 0], biteCounts: [0, 0, 1, 0, 0] }],
  ])('counts the part in %i when a cast spans New Year', async (year, expectedTotals) => {
    const session = buildNewYearSession(['2026-01-01 00:30']);

    expect(await getBandTotals([session], { year })).toEqual(expectedTotals);
  });

  it('counts nothing when the first bite of the cast was last year', async () => {
    const session = buildNewYearSession(['2025-12-31 23:30', '2026-01-01 00:30']);

    expect(await getBandTotals([session])).toEqual({
      rodMinutes: [0, 0, 0, 0, 0],
      biteCounts: [0, 0, 0, 0, 0],
    });
  });

  it('omits other locations when the scope has one', async () => {
    const sessions = [TWO_ROD_SESSION, buildDaySession({ location: 'Lock Cut' })];

    expect(await getBandTotals(sessions, { year: 2026, location: { key: 'lock cut' } })).toEqual({
      rodMinutes: [30, 30, 60, 120, 480],
      biteCounts: [0, 0, 0, 0, 0],
    });
  });

  it('runs no statement while the tactics are loading', async () => {
    const { adapters, statsService } = await launchWithSessions([TWO_ROD_SESSION]);
    suspendCalls(await adapters.openDatabase(), 'getAllAsync');
    statsService.listTactics({ year: 2026 }, 'bait');
    await jest.advanceTimersByTimeAsync(0);
    const statements = await recordStatements(adapters);

    statsService.listRecastBands({ year: 2026 });
    await jest.advanceTimersByTimeAsync(0);

    expect(statements).toEqual([]);
  });
});
