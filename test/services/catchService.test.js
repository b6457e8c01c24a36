import { DEFAULT_CATCH_SEARCH } from '../../domain/catches';
import { parseTime } from '../helpers/factories';
import { launchWithSessions } from '../helpers/launchServices';

const listCatches = async (sessions, list, offset = 0) => {
  const { catchService } = await launchWithSessions(sessions);
  return catchService.listCatches(list, offset);
};

const buildSearchList = (search) => ({
  type: 'search',
  search: { ...DEFAULT_CATCH_SEARCH, distanceUnit: 'm', ...search },
});

const getIds = ({ items }) => items.map((bite) => bite.id);

const searchIds = async (sessions, search) =>
  getIds(await listCatches(sessions, buildSearchList(search)));

describe('listCatches with a search text', () => {
  const OTHER_SESSION = { bites: [{ id: 'other' }] };

  it.each(['species', 'comment', 'bait', 'hook', 'spot', 'swim'])(
    'finds a fish when the word is in its %s',
    async (field) => {
      const sessions = [{ bites: [{ id: 'match', [field]: 'Old zebra' }] }, OTHER_SESSION];

      expect(await searchIds(sessions, { text: 'zebr' })).toEqual(['match']);
    },
  );

  it.each(['name', 'location'])(
    'finds a fish when the word is in the %s of its session',
    async (field) => {
      const sessions = [{ [field]: 'Old zebra', bites: [{ id: 'match' }] }, OTHER_SESSION];

      expect(await searchIds(sessions, { text: 'zebr' })).toEqual(['match']);
    },
  );

  it.each(['tench lock', '  lock   tench '])(
    'requires every word when the text is "%s"',
    async (text) => {
      const sessions = [
        { location: 'Lock Cut', bites: [{ id: 'match', species: 'Tench' }, { species: 'Bream' }] },
        { location: 'Mill Weir', bites: [{ species: 'Tench' }] },
      ];

      expect(await searchIds(sessions, { text })).toEqual(['match']);
    },
  );

  it.each([
    ['ETANG', 'Étang'],
    ['étang', 'Etang'],
    ['glebokie', 'Głębokie'],
    ['weisser', 'Weißer'],
  ])('ignores case and accents when "%s" is compared with "%s"', async (text, comment) => {
    const sessions = [{ bites: [{ id: 'match', comment }] }, OTHER_SESSION];

    expect(await searchIds(sessions, { text })).toEqual(['match']);
  });

  it.each(['%', '_', "'", '"', '*', '?', '[', '\\'])(
    'matches the character itself when the text is %s',
    async (text) => {
      const sessions = [{ bites: [{ id: 'match', comment: `a${text}b` }] }, OTHER_SESSION];

      expect(await searchIds(sessions, { text })).toEqual(['match']);
    },
  );

  it('finds nothing when a word spans two fields', async () => {
    const sessions = [{ bites: [{ species: 'Tench', bait: 'Worm' }] }];

    expect(await searchIds(sessions, { text: 'tenchworm' })).toEqual([]);
  });

  it.each([
    ['spiegel', 'Mirror carp'],
    ['carpe miroir', 'Mirror carp'],
    ['lustrzen', 'Mirror carp'],
    ['mirror', 'Spiegelkarpfen'],
    ['spiegel', 'Spiegelkarpfen'],
  ])('finds a built-in species by "%s" when it is stored as "%s"', async (text, species) => {
    const sessions = [{ bites: [{ id: 'match', species }] }, OTHER_SESSION];

    expect(await searchIds(sessions, { text })).toEqual(['match']);
  });

  it('does not translate a word when the species is only in a comment', async () => {
    const sessions = [{ bites: [{ comment: 'Thought it was a tench' }] }];

    expect(await searchIds(sessions, { text: 'schleie' })).toEqual([]);
  });
});

describe('listCatches with an order or a filter', () => {
  const SESSIONS = [
    {
      bites: [
        { id: 'heavy', weightGrams: 9000, caughtAt: parseTime('2026-10-09 18:00') },
        { id: 'lost', lost: true, weightGrams: 20_000, caughtAt: parseTime('2026-10-09 19:00') },
        {
          id: 'photo',
          weightGrams: 3000,
          caughtAt: parseTime('2026-10-09 21:00'),
          photoFileName: 'a.jpg',
        },
        { id: 'light', weightGrams: 3000, caughtAt: parseTime('2026-10-09 20:00') },
      ],
    },
  ];

  it.each([
    [['heavy', 'light', 'photo'], {}],
    [['photo', 'light', 'heavy'], { order: 'newest' }],
    [['photo'], { filter: 'withPhoto' }],
    [['lost'], { filter: 'lost' }],
    [['heavy', 'light', 'photo'], { group: { dimension: 'species', key: 'common carp' } }],
    [['heavy', 'light', 'photo', 'lost'], { group: { dimension: 'bait', key: 'tiger nuts' } }],
    [['lost'], { group: { dimension: 'distance', key: 4 }, filter: 'lost' }],
    [[], { year: 2025 }],
    [[], { location: { key: 'lock cut' } }],
  ])('returns %j when the search is %j', async (expectedIds, search) => {
    expect(await searchIds(SESSIONS, search)).toEqual(expectedIds);
  });
});

describe('listCatches with 30 equal fish', () => {
  const SESSIONS = [{ bites: Array.from({ length: 30 }, (_, index) => ({ id: `${index + 1}` })) }];

  it.each([
    {},
    { text: 'carp' },
    { text: 'carp', order: 'newest' },
    { year: 2026, group: { dimension: 'bait', key: 'tiger nuts' } },
  ])('counts the matches beyond the first page when the search is %j', async (search) => {
    const page = await listCatches(SESSIONS, buildSearchList(search));

    expect([page.items.length, page.matchCount]).toEqual([24, 30]);
  });

  it.each([
    [['25', '26', '27', '28', '29', '30'], 'heaviest'],
    [['6', '5', '4', '3', '2', '1'], 'newest'],
  ])('returns %j as the second page when the order is %s', async (expectedIds, order) => {
    expect(getIds(await listCatches(SESSIONS, buildSearchList({ order }), 24))).toEqual(
      expectedIds,
    );
  });

  it('returns a longer first page when firstPageSize is set', async () => {
    const page = await listCatches(SESSIONS, { ...buildSearchList(), firstPageSize: 28 });

    expect(page.items).toHaveLength(28);
  });
});

describe('listCatches for a bite', () => {
  const SESSIONS = [
    {
      casts: [{ startAt: parseTime('2026-10-09 18:30') }],
      bites: [
        { id: 'photo', caughtAt: parseTime('2026-10-09 20:00'), photoFileName: 'a.jpg' },
        { id: 'lost', caughtAt: parseTime('2026-10-09 18:00'), lost: true },
      ],
    },
    { bites: [{ id: 'other', photoFileName: 'b.jpg' }] },
  ];

  it.each([
    [['lost', 'photo'], 'biteLog', 'photo'],
    [['photo'], 'photoStrip', 'photo'],
    [['lost'], 'single', 'lost'],
    [[], 'single', 'deleted'],
  ])('returns %j when the list is the %s of "%s"', async (expectedIds, type, biteId) => {
    expect(getIds(await listCatches(SESSIONS, { type, biteId }))).toEqual(expectedIds);
  });

  it('gives a bite castAt only when a cast covers it', async () => {
    const { items } = await listCatches(SESSIONS, { type: 'biteLog', biteId: 'photo' });

    expect(items).toMatchObject([{ castAt: null }, { castAt: parseTime('2026-10-09 18:30') }]);
  });
});
