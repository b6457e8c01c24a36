import { rankTactics } from '../../domain/rates';
import { formatTacticName, TacticDimension } from '../../domain/tactics';
import { parseTime } from '../helpers/factories';
import { launchWithSessions } from '../helpers/launchServices';

const listTacticsOf2026 = async (sessions, dimension, distanceUnit = 'm') => {
  const { statsService } = await launchWithSessions(sessions);
  return statsService.listTactics({ year: 2026 }, dimension, distanceUnit);
};

describe.each(Object.values(TacticDimension))('listTactics by %s', (dimension) => {
  it('counts a fish as a bite and in no weight when it was lost', async () => {
    const bites = [{ weightGrams: 5000 }, { weightGrams: 7000 }, { weightGrams: 9000, lost: true }];

    expect(await listTacticsOf2026([{ bites }], dimension)).toMatchObject([
      { biteCount: 3, landedCount: 2, totalWeightGrams: 12_000, biggestWeightGrams: 7000 },
    ]);
  });

  it('counts only the bites of the year when sessions span New Year', async () => {
    const sessions = [
      {
        startAt: parseTime('2025-12-31 20:00'),
        bites: [
          { caughtAt: parseTime('2025-12-31 23:59'), weightGrams: 1000 },
          { caughtAt: parseTime('2026-01-01 00:00'), weightGrams: 2000 },
        ],
      },
      {
        startAt: parseTime('2026-12-31 20:00'),
        bites: [
          { caughtAt: parseTime('2026-12-31 23:59'), weightGrams: 4000 },
          { caughtAt: parseTime('2027-01-01 00:00'), weightGrams: 8000 },
        ],
      },
    ];

    expect(await listTacticsOf2026(sessions, dimension)).toMatchObject([
      { totalWeightGrams: 6000 },
    ]);
  });
});

describe('listTactics', () => {
  it.each([
    ['Maïs', 'bait'],
    ['Curve 4', 'hook'],
    ['Dam Wall', 'swim'],
    ['Étang', 'location'],
  ])('names one group "%s" when an earlier %s was spelled differently', async (name, dimension) => {
    const sessions = [
      {
        startAt: parseTime('2026-06-01 08:00'),
        location: 'Étang',
        bites: [{ bait: 'Maïs', hook: 'Curve 4', swim: 'Dam Wall' }],
      },
      {
        startAt: parseTime('2026-05-01 08:00'),
        location: 'etang',
        bites: [{ bait: 'mais', hook: 'CURVE  4', swim: 'dam wall' }],
      },
    ];

    expect(await listTacticsOf2026(sessions, dimension)).toMatchObject([{ name, biteCount: 2 }]);
  });

  it('ranks by bite count, then weight, when no group has casts', async () => {
    const bites = [
      { bait: 'Bread', weightGrams: 8000 },
      { bait: 'Maize', weightGrams: 9000 },
      { bait: 'Worm', weightGrams: 1000 },
      { bait: 'Worm', weightGrams: 1000 },
    ];

    const { unrankedTactics } = rankTactics(await listTacticsOf2026([{ bites }], 'bait'));

    expect(unrankedTactics).toMatchObject([{ name: 'Worm' }, { name: 'Maize' }, { name: 'Bread' }]);
  });

  it.each([
    ['Under 20 m', 1949, 'm'],
    ['20–39 m', 1950, 'm'],
    ['80–99 m', 9900, 'm'],
    ['100–119 m', 10_000, 'm'],
    ['60–79 yd', 7224, 'yd'],
    ['80–99 yd', 7315, 'yd'],
    ['10–14.75 wraps', 5395, 'wraps'],
    ['15–19.75 wraps', 5486, 'wraps'],
  ])('uses the band "%s" when the distance is %i cm', async (expectedName, distanceCm, unit) => {
    const [tactic] = await listTacticsOf2026([{ bites: [{ distanceCm }] }], 'distance', unit);

    expect(formatTacticName(tactic, 'distance', unit)).toBe(expectedName);
  });

  it.each([
    ['No bait noted', 'bait'],
    ['No hook noted', 'hook'],
    ['No distance noted', 'distance'],
    ['No swim noted', 'swim'],
    ['No spot noted', 'spot'],
  ])('has a "%s" group when a bite has no %s', async (expectedName, dimension) => {
    const bite = { bait: '', hook: '', distanceCm: null, swim: '', spot: '' };

    const [tactic] = await listTacticsOf2026([{ bites: [bite] }], dimension);

    expect(formatTacticName(tactic, dimension, 'm')).toBe(expectedName);
  });
});

describe.each(['swim', 'spot'])('listTactics by %s at two locations', (dimension) => {
  const buildSessions = (name) =>
    ['Lock Cut', 'Mill Weir'].map((location) => ({
      location,
      casts: [{ [dimension]: name }],
      bites: [{ [dimension]: name }],
    }));

  it('has a group for each location when both use one name', async () => {
    expect(await listTacticsOf2026(buildSessions('The Point'), dimension)).toMatchObject([
      { location: { name: 'Lock Cut' }, timedBiteCount: 1 },
      { location: { name: 'Mill Weir' }, timedBiteCount: 1 },
    ]);
  });

  it('has one group when neither has a name', async () => {
    expect(await listTacticsOf2026(buildSessions(''), dimension)).toMatchObject([
      { location: null, timedBiteCount: 2 },
    ]);
  });
});
