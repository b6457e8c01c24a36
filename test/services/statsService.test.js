import { ALL_TIME } from '../../domain/periods';
import { parseTime } from '../helpers/factories';
import {
  installFakeClock,
  launchWithActiveSession,
  launchWithSessions,
} from '../helpers/launchServices';

const NEW_YEAR_SESSION = {
  location: 'Birch Pool',
  startAt: parseTime('2025-12-31 20:00'),
  bites: [
    { caughtAt: parseTime('2025-12-31 23:59:59.999'), weightGrams: 9000 },
    { caughtAt: parseTime('2026-01-01 00:00'), weightGrams: 12_000 },
  ],
};

const getSummary = async (sessions, year) => {
  const { statsService } = await launchWithSessions(sessions);
  return statsService.getYearSummary(year);
};

const getDistributionOfBite = async (caughtAt) => {
  const { statsService } = await launchWithSessions([{ startAt: caughtAt, bites: [{ caughtAt }] }]);
  return statsService.getBiteDistribution(2026);
};

beforeEach(installFakeClock);

describe('listYears', () => {
  it.each([
    [[2026], 'the log is empty', []],
    [
      [2026, 2024, 2021],
      'sessions have no bites',
      [{ startAt: parseTime('2021-06-01 08:00') }, { startAt: parseTime('2024-01-01 00:00') }],
    ],
    [
      [2026, 2024, 2023],
      'a bite follows New Year',
      [
        {
          startAt: parseTime('2023-12-31 20:00'),
          bites: [{ caughtAt: parseTime('2024-01-01 00:30') }],
        },
      ],
    ],
  ])('returns %j when %s', async (expectedYears, _, sessions) => {
    const { statsService } = await launchWithSessions(sessions);

    expect(await statsService.listYears()).toEqual(expectedYears);
  });
});

describe('getYearSummary', () => {
  it('counts a fish as a bite and in no weight when it was lost', async () => {
    const bites = [
      { weightGrams: 10_100 },
      { weightGrams: 10_200 },
      { weightGrams: 30_000, lost: true },
    ];

    expect(await getSummary([{ bites }], 2026)).toMatchObject({
      totals: { biteCount: 3, landedCount: 2, totalWeightGrams: 20_300 },
      biggestFish: { weightGrams: 10_200 },
    });
  });

  it('has no weight and no biggest fish when every fish was lost', async () => {
    expect(await getSummary([{ bites: [{ lost: true }] }], 2026)).toMatchObject({
      totals: { biteCount: 1, landedCount: 0, totalWeightGrams: 0 },
      biggestFish: null,
    });
  });

  it('counts a bite when its session is still active', async () => {
    const { statsService } = await launchWithActiveSession({ bites: [{}] });

    expect(await statsService.getYearSummary(2026)).toMatchObject({ totals: { biteCount: 1 } });
  });

  it('takes the earlier as the biggest fish when two weigh the same', async () => {
    const bites = [
      { id: 'a-later', weightGrams: 9000, caughtAt: parseTime('2026-10-09 23:00') },
      { id: 'b-earlier', weightGrams: 9000, caughtAt: parseTime('2026-10-09 22:00') },
    ];

    const { biggestFish } = await getSummary([{ bites }], 2026);

    expect(biggestFish.id).toBe('b-earlier');
  });

  it.each([
    [2025, 9000, 9000],
    [2026, 12_000, 12_000],
    [ALL_TIME, 21_000, 12_000],
  ])(
    'uses the bites of %s when a session spans New Year',
    async (year, totalWeightGrams, weightGrams) => {
      expect(await getSummary([NEW_YEAR_SESSION], year)).toMatchObject({
        totals: { totalWeightGrams },
        biggestFish: { weightGrams, location: 'Birch Pool' },
      });
    },
  );

  it.each([
    [true, 'lighter', { weightGrams: 9000 }],
    [false, 'as heavy', { weightGrams: 10_000 }],
    [false, 'heavier and spelled differently', { weightGrams: 11_000, species: 'COMMON CARP' }],
    [true, 'heavier but lost', { weightGrams: 11_000, lost: true }],
    [true, 'heavier but another species', { weightGrams: 11_000, species: 'Catfish' }],
  ])(
    'sets isPersonalBest to %s when a fish of last year was %s',
    async (expected, _, earlierBite) => {
      const sessions = [
        { startAt: parseTime('2025-06-01 08:00'), bites: [earlierBite] },
        { bites: [{ species: 'Common carp', weightGrams: 10_000 }] },
      ];

      const { biggestFish } = await getSummary(sessions, 2026);

      expect(biggestFish.isPersonalBest).toBe(expected);
    },
  );
});

describe('getBiteDistribution', () => {
  it.each([
    [0, '2026-01-01 00:00'],
    [0, '2026-01-31 23:59'],
    [1, '2026-02-01 00:00'],
    [2, '2026-03-31 23:59'],
    [3, '2026-04-01 00:00'],
    [9, '2026-10-31 23:59'],
    [10, '2026-11-01 00:00'],
    [11, '2026-12-31 23:59'],
  ])('counts in month index %i when the bite is at %s', async (monthIndex, time) => {
    const { monthCounts } = await getDistributionOfBite(parseTime(time));

    expect(monthCounts[monthIndex]).toBe(1);
  });

  it.each([
    [0, '2026-01-15 00:00+01:00'],
    [23, '2026-07-15 23:59+02:00'],
    [1, '2026-03-29 01:59+01:00'],
    [3, '2026-03-29 03:00+02:00'],
    [2, '2026-10-25 02:59+02:00'],
    [2, '2026-10-25 02:00+01:00'],
    [3, '2026-10-25 03:00+01:00'],
  ])('counts in hour %i when the bite is at %s', async (hour, time) => {
    const { hourCounts } = await getDistributionOfBite(parseTime(time));

    expect(hourCounts[hour]).toBe(1);
  });

  it.each([
    [2025, [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]],
    [2026, [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]],
    [ALL_TIME, [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]],
  ])('counts each bite of %s once when a session spans New Year', async (year, expectedCounts) => {
    const { statsService } = await launchWithSessions([NEW_YEAR_SESSION]);

    const { monthCounts } = await statsService.getBiteDistribution(year);

    expect(monthCounts).toEqual(expectedCounts);
  });
});
