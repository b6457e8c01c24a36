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

const getSummary = async (sessions, year, weightUnit = 'kg') => {
  const { statsService } = await launchWithSessions(sessions);
  return statsService.getYearSummary({ year }, weightUnit);
};

const getDistributionOfBite = async (caughtAt) => {
  const { statsService } = await launchWithSessions([{ startAt: caughtAt, bites: [{ caughtAt }] }]);
  return statsService.getBiteDistribution({ year: 2026 });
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

    expect(await statsService.getYearSummary({ year: 2026 }, 'kg')).toMatchObject({
      totals: { biteCount: 1 },
    });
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
    'returns a personal best (%s) when a fish of last year was %s',
    async (expected, _, earlierBite) => {
      const { biteService, statsService } = await launchWithSessions([
        { startAt: parseTime('2025-06-01 08:00'), bites: [earlierBite] },
        { bites: [{ species: 'Common carp', weightGrams: 10_000 }] },
      ]);

      const { biggestFish } = await statsService.getYearSummary({ year: 2026 }, 'kg');

      const personalBestIds = await biteService.listPersonalBestIds('kg');
      expect(personalBestIds.includes(biggestFish.id)).toBe(expected);
    },
  );

  it.each([
    ['later', 'kg'],
    ['earlier', 'lb'],
  ])('takes the %s of two fish 10 g apart when weights are in %s', async (expectedId, unit) => {
    const bites = [
      { id: 'earlier', weightGrams: 9070, caughtAt: parseTime('2026-10-09 22:00') },
      { id: 'later', weightGrams: 9080, caughtAt: parseTime('2026-10-09 23:00') },
    ];

    const { biggestFish } = await getSummary([{ bites }], 2026, unit);

    expect(biggestFish.id).toBe(expectedId);
  });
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

    const { monthCounts } = await statsService.getBiteDistribution({ year });

    expect(monthCounts).toEqual(expectedCounts);
  });

  it('counts a bite in its month and in no hour when its time of day is unknown', async () => {
    const { statsService } = await launchWithSessions([{ bites: [{ hasTime: false }] }]);

    expect(await statsService.getBiteDistribution({ year: 2026 })).toEqual({
      monthCounts: [0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 0],
      hourCounts: Array(24).fill(0),
      unknownHourCount: 1,
    });
  });

  it('uses the stored offset when the phone is in another zone', async () => {
    const caughtAt = parseTime('2026-01-01 00:30+03:00');
    const { statsService } = await launchWithSessions([
      { startAt: caughtAt, bites: [{ caughtAt, utcOffsetMin: 180 }] },
    ]);

    const { monthCounts, hourCounts } = await statsService.getBiteDistribution({ year: 2026 });

    expect([monthCounts[0], hourCounts[0]]).toEqual([1, 1]);
  });
});
