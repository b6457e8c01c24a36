import { ALL_TIME } from '../../domain/periods';
import { MS_PER_HOUR } from '../../domain/time';
import { parseTime } from '../helpers/factories';
import { installFakeClock, launchWithSessions } from '../helpers/launchServices';

const getEffort = async (sessions, scope = { year: 2026 }) => {
  const { statsService } = await launchWithSessions(sessions);
  const { sessionMs, ...counts } = await statsService.getEffortTotals(scope);
  return { ...counts, hours: sessionMs / MS_PER_HOUR };
};

const listSpecies = async (sessions, scope = { year: 2026 }) => {
  const { statsService } = await launchWithSessions(sessions);
  return statsService.listSpecies(scope, 'kg');
};

const LOCK_CUT_SCOPE = { year: 2026, location: { key: 'lock cut' } };

beforeEach(installFakeClock);

describe('getEffortTotals', () => {
  it.each([
    [1, 'ended without a bite', {}],
    [0, 'has only a lost fish', { bites: [{ lost: true }] }],
    [0, 'is still active', { status: 'active', endAt: null }],
  ])('counts %i blanks when the session %s', async (blankCount, _, session) => {
    expect(await getEffort([session])).toMatchObject({ sessionCount: 1, blankCount });
  });

  it('counts the hours until now when the session is active', async () => {
    const session = { status: 'active', startAt: parseTime('2026-10-10 03:00'), endAt: null };

    expect(await getEffort([session])).toMatchObject({ hours: 3 });
  });

  it('counts a session and no hours when its length is unknown', async () => {
    expect(await getEffort([{ hasKnownLength: false }])).toMatchObject({
      sessionCount: 1,
      hours: 0,
    });
  });

  it.each([
    [4, 2025],
    [8, 2026],
    [12, ALL_TIME],
  ])('counts %i hours in %s when a session spans New Year', async (hours, year) => {
    const session = {
      startAt: parseTime('2025-12-31 20:00'),
      endAt: parseTime('2026-01-01 08:00'),
    };

    expect(await getEffort([session], { year })).toMatchObject({ sessionCount: 1, hours });
  });

  it('omits other locations when the scope has one', async () => {
    const sessions = [{ location: 'Lock Cut' }, { location: 'Mill Weir' }];

    expect(await getEffort(sessions, LOCK_CUT_SCOPE)).toMatchObject({ sessionCount: 1 });
  });
});

describe('listSpecies', () => {
  it('orders by the biggest fish when there are several species', async () => {
    const bites = [
      { species: 'Bream', weightGrams: 2000 },
      { species: 'Bream', weightGrams: 2500 },
      { species: 'Tench', weightGrams: 3000 },
    ];

    expect(await listSpecies([{ bites }])).toMatchObject([
      { name: 'Tench', biggestFish: { weightGrams: 3000 } },
      { name: 'Bream', biggestFish: { weightGrams: 2500 } },
    ]);
  });

  it('omits a fish when it was lost', async () => {
    const bites = [
      { species: 'Tench', weightGrams: 2000 },
      { species: 'Tench', weightGrams: 4000, lost: true },
      { species: 'Catfish', lost: true },
    ];

    expect(await listSpecies([{ bites }])).toMatchObject([
      { landedCount: 1, totalWeightGrams: 2000, biggestFish: { weightGrams: 2000 } },
    ]);
  });

  it('has one row when a species was logged in two languages', async () => {
    const bites = [{ species: 'Tench' }, { species: 'Schleie' }];

    expect(await listSpecies([{ bites }])).toMatchObject([{ key: 'tench', landedCount: 2 }]);
  });

  it('takes the biggest fish from the scope when heavier ones are outside it', async () => {
    const sessions = [
      {
        location: 'Lock Cut',
        startAt: parseTime('2025-06-01 08:00'),
        bites: [{ weightGrams: 9000 }],
      },
      { location: 'Mill Weir', bites: [{ weightGrams: 8000 }] },
      { location: 'Lock Cut', bites: [{ weightGrams: 7000 }] },
    ];

    expect(await listSpecies(sessions, LOCK_CUT_SCOPE)).toMatchObject([
      { biggestFish: { weightGrams: 7000 } },
    ]);
  });
});

describe('listLocations', () => {
  it('lists the location of the active session first when it is the latest', async () => {
    const { statsService } = await launchWithSessions([
      { location: 'Lock Cut', startAt: parseTime('2026-06-01 08:00') },
      { location: 'Mill Weir', status: 'active', endAt: null },
    ]);

    expect(await statsService.listLocations()).toEqual([
      { key: 'mill weir', name: 'Mill Weir' },
      { key: 'lock cut', name: 'Lock Cut' },
    ]);
  });
});
