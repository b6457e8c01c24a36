import { DEFAULT_SORT, EMPTY_FILTERS } from '../../domain/history';
import { parseTime } from '../helpers/factories';
import { launchWithSessions } from '../helpers/launchServices';

/** Returns the alphabetically sorted names of the `sessions` that match `filters`. */
const filterSessions = async (sessions, filters, weightUnit = 'kg') => {
  const { historyService } = await launchWithSessions(sessions);
  const matches = await historyService.listSessions(
    { filters: { ...EMPTY_FILTERS, ...filters }, weightUnit, sort: DEFAULT_SORT, view: 'list' },
    { limit: 20, offset: 0 },
  );
  return matches.map((session) => session.name).sort();
};

const SESSIONS = [
  { name: 'Blank', location: 'Willow Mere', bites: [] },
  { name: 'Lost', location: 'willow  mere', bites: [{ lost: true, weightGrams: 30_000 }] },
  { name: 'Photo', location: 'Étang', bites: [{ weightGrams: 8000, photoFileName: 'carp.jpg' }] },
  {
    name: 'Two',
    location: 'Birch Pool',
    bites: [{ weightGrams: 10_100 }, { weightGrams: 10_200 }],
  },
];

describe('listSessions with filters', () => {
  it.each([
    [['Blank', 'Lost', 'Photo', 'Two'], {}],
    [['Blank', 'Lost'], { locationKeys: ['willow mere'] }],
    [['Photo', 'Two'], { locationKeys: ['etang', 'birch pool'] }],
    [[], { locationKeys: ["') OR 1 = 1 --", '%'] }],
    [['Lost', 'Photo', 'Two'], { hasBites: true }],
    [['Photo'], { hasPhotos: true }],
    [['Two'], { minWeightGrams: 20_300 }],
    [[], { minWeightGrams: 20_310 }],
    [['Blank', 'Lost', 'Photo'], { maxWeightGrams: 8000 }],
    [['Blank', 'Lost'], { maxWeightGrams: 7990 }],
    [['Blank', 'Lost'], { maxWeightGrams: 0 }],
    [['Two'], { minBiteCount: 2 }],
    [['Blank'], { maxBiteCount: 0 }],
    [['Lost', 'Photo'], { minBiteCount: 1, maxBiteCount: 1 }],
    [['Lost'], { locationKeys: ['willow mere'], hasBites: true }],
  ])('returns %j when the filters are %j', async (expectedNames, filters) => {
    expect(await filterSessions(SESSIONS, filters)).toEqual(expectedNames);
  });

  it('matches four 40 lb fish when both bounds are 160 lb', async () => {
    const sessions = [{ name: 'Forties', bites: Array(4).fill({ weightGrams: 18_144 }) }];
    const filters = { minWeightGrams: 72_575, maxWeightGrams: 72_575 };

    expect(await filterSessions(sessions, filters, 'lb')).toEqual(['Forties']);
  });

  it('matches a 12.38 kg total when it is shown as the minimum, 27 lb 5 oz', async () => {
    const sessions = [{ name: 'Close', bites: [{ weightGrams: 12_380 }] }];

    expect(await filterSessions(sessions, { minWeightGrams: 12_389 }, 'lb')).toEqual(['Close']);
  });

  it('omits a session when it is active', async () => {
    const sessions = [{ name: 'Completed' }, { name: 'Active', status: 'active', endAt: null }];

    expect(await filterSessions(sessions, {})).toEqual(['Completed']);
  });
});

describe('listSessions with a date range', () => {
  const filterByDay = (day, start, end) => {
    const sessions = [{ name: 'Trip', startAt: parseTime(start), endAt: parseTime(end) }];
    return filterSessions(sessions, { fromDate: day, toDate: day });
  };

  // In Europe/Warsaw, 29 March 2026 has 23 hours and 25 October 2026 has 25.
  it.each([
    ['2026-06-10', '2026-06-09 18:00', '2026-06-10 00:00'],
    ['2026-06-10', '2026-06-10 23:59', '2026-06-11 08:00'],
    ['2026-06-10', '2026-06-08 08:00', '2026-06-12 08:00'],
    ['2026-03-29', '2026-03-29 23:59', '2026-03-30 08:00'],
    ['2026-10-25', '2026-10-25 23:59', '2026-10-26 08:00'],
    ['2025-12-31', '2025-12-31 20:00', '2026-01-01 08:00'],
    ['2026-01-01', '2025-12-31 20:00', '2026-01-01 08:00'],
  ])('matches when the range is %s and the session is %s to %s', async (day, start, end) => {
    expect(await filterByDay(day, start, end)).toEqual(['Trip']);
  });

  it.each([
    ['2026-06-10', '2026-06-09 18:00', '2026-06-09 23:59'],
    ['2026-06-10', '2026-06-11 00:00', '2026-06-11 08:00'],
    ['2026-03-29', '2026-03-30 00:00', '2026-03-30 08:00'],
    ['2026-10-25', '2026-10-26 00:00', '2026-10-26 08:00'],
  ])('does not match when the range is %s and the session is %s to %s', async (day, start, end) => {
    expect(await filterByDay(day, start, end)).toEqual([]);
  });

  // In the phone's zone, Europe/Warsaw, this session was on 31 December from 12:30 to 18:00.
  it.each([
    [['Trip'], '2026-01-01'],
    [[], '2025-12-31'],
  ])(
    'returns %j for %s when the session was on 1 January at the lake',
    async (expectedNames, day) => {
      const session = {
        name: 'Trip',
        startAt: Date.parse('2026-01-01T00:30+13:00'),
        startOffsetMin: 780,
        endAt: Date.parse('2026-01-01T06:00+13:00'),
        endOffsetMin: 780,
      };

      expect(await filterSessions([session], { fromDate: day, toDate: day })).toEqual(
        expectedNames,
      );
    },
  );

  it.each([
    [['July'], 'fromDate'],
    [['May'], 'toDate'],
  ])('returns %j when only %s is set, to June', async (expectedNames, boundName) => {
    const sessions = [
      { name: 'May', startAt: parseTime('2026-05-01 08:00') },
      { name: 'July', startAt: parseTime('2026-07-01 08:00') },
    ];
    const filters = { [boundName]: '2026-06-01' };

    expect(await filterSessions(sessions, filters)).toEqual(expectedNames);
  });
});

describe('countSessions', () => {
  it.each([
    [4, {}],
    [3, { hasBites: true }],
    [0, { hasPhotos: true, minBiteCount: 2 }],
  ])('returns %i when the filters are %j', async (expectedCount, filters) => {
    const { historyService } = await launchWithSessions(SESSIONS);

    const sessionCount = await historyService.countSessions({
      filters: { ...EMPTY_FILTERS, ...filters },
      weightUnit: 'kg',
    });

    expect(sessionCount).toBe(expectedCount);
  });
});

describe('listLocations', () => {
  it('returns the latest spelling when a location has two', async () => {
    const { historyService } = await launchWithSessions([
      { location: 'Étang', startAt: parseTime('2026-06-01 08:00') },
      { location: 'etang', startAt: parseTime('2026-05-01 08:00') },
    ]);

    expect(await historyService.listLocations()).toEqual([{ key: 'etang', name: 'Étang' }]);
  });

  it('uses natural order when the names contain numbers', async () => {
    const { historyService } = await launchWithSessions([
      { location: 'Lake 10' },
      { location: 'Lake 2' },
    ]);

    expect(await historyService.listLocations()).toMatchObject([
      { name: 'Lake 2' },
      { name: 'Lake 10' },
    ]);
  });
});
