import { DEFAULT_SORT, EMPTY_FILTERS } from '../../domain/history';
import { parseTime } from '../helpers/factories';
import { launchWithSessions } from '../helpers/launchServices';

const MAY = parseTime('2026-05-01 08:00');
const JUNE = parseTime('2026-06-01 08:00');
const JULY = parseTime('2026-07-01 08:00');
const AUGUST = parseTime('2026-08-01 08:00');

const LOST_FISH = { lost: true, weightGrams: 30_000 };

const SESSIONS = [
  {
    id: 'may',
    startAt: MAY,
    name: 'Lake 10',
    bites: [{ weightGrams: 9000 }, { weightGrams: 8000 }],
  },
  { id: 'june', startAt: JUNE, name: 'Łąka', bites: [LOST_FISH, LOST_FISH, LOST_FISH] },
  { id: 'july', startAt: JULY, name: 'Zander Pit', bites: [{ weightGrams: 12_000 }] },
  { id: 'august', startAt: AUGUST, name: 'lake 2', bites: Array(4).fill({ weightGrams: 1000 }) },
];

const listPage = async (
  sessions,
  { sort = DEFAULT_SORT, view = 'list', limit = 20, offset = 0 },
) => {
  const { historyService } = await launchWithSessions(sessions);
  return historyService.listSessions(
    { filters: EMPTY_FILTERS, weightUnit: 'kg', sort, view },
    { limit, offset },
  );
};

const getIds = (sessions) => sessions.map((session) => session.id);

describe('listSessions with a sort', () => {
  it.each([
    [['may', 'june', 'july', 'august'], 'date', 'ascending'],
    [['august', 'july', 'june', 'may'], 'date', 'descending'],
    [['june', 'august', 'may', 'july'], 'name', 'ascending'],
    [['july', 'may', 'august', 'june'], 'name', 'descending'],
    [['june', 'august', 'july', 'may'], 'totalWeight', 'ascending'],
    [['may', 'july', 'august', 'june'], 'totalWeight', 'descending'],
    [['july', 'may', 'june', 'august'], 'biteCount', 'ascending'],
    [['august', 'june', 'may', 'july'], 'biteCount', 'descending'],
    [['august', 'may', 'july', 'june'], 'biggestFish', 'ascending'],
    [['july', 'may', 'august', 'june'], 'biggestFish', 'descending'],
  ])('returns %j when the sort is %s %s', async (expectedIds, field, direction) => {
    const page = await listPage(SESSIONS, { sort: { field, direction } });

    expect(getIds(page)).toEqual(expectedIds);
  });

  it('orders the default names of one location by date when the sort is by name', async () => {
    const sessions = [
      { id: '2022', name: 'Willow Mere 2 Apr 2022', startAt: parseTime('2022-04-02 08:00') },
      { id: '2024', name: 'Willow Mere 2 Mar 2024', startAt: parseTime('2024-03-02 08:00') },
      { id: '2023', name: 'Willow Mere 2 Oct 2023', startAt: parseTime('2023-10-02 08:00') },
    ].map((session) => ({ ...session, hasCustomName: false }));

    const page = await listPage(sessions, { sort: { field: 'name', direction: 'ascending' } });

    expect(getIds(page)).toEqual(['2022', '2023', '2024']);
  });

  describe.each(['name', 'totalWeight', 'biteCount', 'biggestFish'])('by %s', (field) => {
    it.each([
      ['ascending', ['c', 'a', 'b']],
      ['descending', ['b', 'a', 'c']],
    ])(
      'orders ties by start time, then id, when the direction is %s',
      async (direction, expectedIds) => {
        const equalSessions = [
          { id: 'b', startAt: JUNE, bites: [{}] },
          { id: 'c', startAt: MAY, bites: [{}] },
          { id: 'a', startAt: JUNE, bites: [{}] },
        ];

        const page = await listPage(equalSessions, { sort: { field, direction } });

        expect(getIds(page)).toEqual(expectedIds);
      },
    );
  });
});

describe('listSessions in pages of three', () => {
  it.each([
    [['august', 'july', 'june'], 0],
    [['may'], 3],
    [[], 6],
  ])('returns %j when the offset is %i', async (expectedIds, offset) => {
    const page = await listPage(SESSIONS, { view: 'detailed', limit: 3, offset });

    expect(getIds(page)).toEqual(expectedIds);
  });
});

describe('listSessions in the list view', () => {
  it('counts a fish as a bite and in no weight when it was lost', async () => {
    const page = await listPage([{ bites: [{ weightGrams: 12_400 }, LOST_FISH] }], {
      view: 'list',
    });

    expect(page).toMatchObject([{ biteCount: 2, totalWeightGrams: 12_400 }]);
  });

  it('uses the heaviest fish as the cover when several have photos', async () => {
    const bites = [
      { weightGrams: 5000, photoFileName: 'light.jpg' },
      { weightGrams: 9000, photoFileName: 'heavy.jpg' },
    ];

    const [session] = await listPage([{ bites }], { view: 'list' });

    expect(session.coverPhotoFileName).toBe('heavy.jpg');
  });
});

describe('listSessions in the detailed view', () => {
  it('gives each session its own baits and photos when the page has two', async () => {
    const sessions = [
      { startAt: JUNE, rods: [{ bait: 'Maize' }, { bait: 'Bread' }] },
      {
        startAt: MAY,
        rods: [{ bait: 'Worm' }],
        bites: [{ bait: 'Worm', photoFileName: 'tench.jpg' }],
      },
    ];

    expect(await listPage(sessions, { view: 'detailed' })).toMatchObject([
      { baits: [{ bait: 'Maize' }, { bait: 'Bread' }], photos: [] },
      { baits: [{ bait: 'Worm' }], photos: [{ fileName: 'tench.jpg' }] },
    ]);
  });

  it('takes the earlier as the biggest fish when two weigh the same', async () => {
    const bites = [
      { species: 'Mirror carp', weightGrams: 9000, caughtAt: parseTime('2026-10-09 23:00') },
      { species: 'Grass carp', weightGrams: 9000, caughtAt: parseTime('2026-10-09 22:00') },
      { species: 'Tench', weightGrams: 2000, caughtAt: parseTime('2026-10-09 21:00') },
    ];

    const [session] = await listPage([{ bites }], { view: 'detailed' });

    expect(session.biggestFish).toMatchObject({ species: 'Grass carp', weightGrams: 9000 });
  });

  it('has no biggest fish when every fish was lost', async () => {
    const [session] = await listPage([{ bites: [LOST_FISH] }], { view: 'detailed' });

    expect(session.biggestFish).toBeNull();
  });
});

describe('getLastSession', () => {
  it('returns the latest session when several are completed', async () => {
    const { historyService } = await launchWithSessions(SESSIONS);

    expect(await historyService.getLastSession()).toMatchObject({ id: 'august' });
  });

  it('returns null when no session is completed', async () => {
    const { historyService } = await launchWithSessions([]);

    expect(await historyService.getLastSession()).toBeNull();
  });
});
