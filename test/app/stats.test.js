import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import { getControl, listTexts, tapControl, tapControls, typeText } from '../helpers/interactions';
import { advanceTime, renderWithActiveSession, renderWithSessions } from '../helpers/renderApp';

const TWO_SEASONS = [
  { startAt: parseTime('2025-08-16 05:10'), bites: [{ weightGrams: 18_000 }] },
  { startAt: parseTime('2026-06-20 21:48'), bites: [{ weightGrams: 9500 }] },
];

const openStats = async (sessions) => {
  await renderWithSessions(sessions);
  await tapControl('Stats');
};

describe('the year picker', () => {
  it('totals every year when "All time" is selected', async () => {
    await openStats(TWO_SEASONS);

    await tapControl('All time');

    expect(screen.getByLabelText('Total weight: 27.50 kg')).toBeOnTheScreen();
  });

  it('selects the new year when it begins while the app is open', async () => {
    jest.setSystemTime(parseTime('2026-12-31 23:59'));
    await openStats([]);

    await advanceTime({ minutes: 1 });

    expect(getControl('2027')).toBeChecked();
  });
});

describe('the location filter', () => {
  const TWO_LOCATIONS = [
    { location: 'Lock Cut', bites: [{ weightGrams: 9500 }] },
    { location: 'Mill Weir', bites: [{ weightGrams: 4000 }] },
  ];

  it('limits the totals when a location is chosen', async () => {
    await openStats(TWO_LOCATIONS);

    await tapControls(['All locations', 'Mill Weir']);

    expect(screen.getByLabelText('Total weight: 4.00 kg')).toBeOnTheScreen();
  });

  it('limits the lower cards when a location is chosen', async () => {
    await openStats(TWO_LOCATIONS);

    await tapControls(['All locations', 'Mill Weir']);

    expect(screen.getByRole('img', { name: 'October: 1 bite' })).toBeOnTheScreen();
  });

  it('lists the matches when many locations are searched', async () => {
    await openStats(Array.from({ length: 25 }, (_, index) => ({ location: `Étang ${index}` })));
    await tapControl('All locations');

    await typeText('Search locations', 'etang 24');

    expect(listTexts(/^Étang \d+$/)).toEqual(['Étang 24']);
  });

  it('is named in the empty message when the location has no bite', async () => {
    await openStats([{ location: 'Lock Cut' }]);

    await tapControls(['All locations', 'Lock Cut']);

    expect(screen.getByText('No bites logged at Lock Cut in 2026.')).toBeOnTheScreen();
  });
});

describe('a year with only blanks', () => {
  beforeEach(() => openStats([{}, {}]));

  it('keeps the empty message when Stats opens', () => {
    expect(screen.getByText('No bites logged in 2026.')).toBeOnTheScreen();
  });

  it('counts the blanks when Stats opens', () => {
    expect(screen.getByLabelText('Blanks: 2')).toBeOnTheScreen();
  });
});

describe('Best by species', () => {
  const BITES = [
    { species: 'Catfish', weightGrams: 40_000 },
    { species: 'Tench', weightGrams: 3000, comment: 'Under the lilies' },
    { species: 'Tench', weightGrams: 2000 },
    { species: 'Tench', lost: true },
  ];

  it('shows the heaviest, the count and the average when a species was landed', async () => {
    await openStats([{ bites: BITES }]);

    expect(
      getControl('Tench · 3.00 kg · Personal best · 2 landed · average 2.50 kg'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['2 fish', /^Tench/],
    ['3 fish', 'All 3 catches'],
    ['Under the lilies', 'View best: Tench'],
  ])('opens a screen with "%s" when %s is tapped', async (expectedText, controlName) => {
    await openStats([{ bites: BITES }]);

    await tapControl(controlName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens a list of its scope when it has more species than rows', async () => {
    await openStats([
      { bites: Array.from({ length: 13 }, (_, index) => ({ species: `Species ${index}` })) },
    ]);

    await tapControl('Show all 13 species');

    expect(screen.getByText('2026 · All locations')).toBeOnTheScreen();
  });
});

describe('the biggest fish', () => {
  it('opens in the catch viewer when it has no photo', async () => {
    await openStats([{ bites: [{ comment: 'At first light' }] }]);

    await tapControl(/^Biggest fish of 2026/);

    expect(screen.getByText('At first light')).toBeOnTheScreen();
  });

  it('reads "No fish landed" when the year has only lost fish', async () => {
    await openStats([{ bites: [{ lost: true }] }]);

    expect(screen.getByText('No fish landed')).toBeOnTheScreen();
  });

  it.each([
    [['Personal best'], '2025'],
    [[], '2026'],
  ])('has the badges %j when the year is %s', async (expectedBadges, year) => {
    await openStats(TWO_SEASONS);

    await tapControl(year);

    expect(listTexts('Personal best')).toEqual(expectedBadges);
  });
});

describe('the charts', () => {
  const JUNE_TRIP = {
    startAt: parseTime('2026-06-30 20:00'),
    bites: [
      { caughtAt: parseTime('2026-06-30 21:10') },
      { caughtAt: parseTime('2026-07-01 05:10') },
      { caughtAt: parseTime('2026-07-01 05:50') },
    ],
  };

  beforeEach(() => openStats([JUNE_TRIP]));

  it.each([
    ['month', 'June: 1 bite, July: 2 bites'],
    ['hour', '05:00–06:00: 2 bites, 21:00–22:00: 1 bite'],
  ])('summarize each %s for screen readers when it has bites', (_, summary) => {
    expect(screen.getByRole('img', { name: summary })).toBeOnTheScreen();
  });

  it('name their peaks when the year has bites', () => {
    expect(listTexts(/^Most bites: /)).toEqual(['Most bites: July', 'Most bites: 05:00–06:00']);
  });
});

describe('a hidden tab', () => {
  it('keeps its previous totals when a bite is logged', async () => {
    await renderWithActiveSession({ bites: [{ lost: true }] });
    await tapControls(['Stats', 'Session']);

    await tapControls(['Log bite on rod 1', 'Fish lost', 'Save']);

    expect(
      screen.getByLabelText('Fish lost: 1', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('counts a bite of the active session when it is opened again', async () => {
    await renderWithActiveSession();
    await tapControls(['Stats', 'Session', 'Log bite on rod 1', 'Fish lost', 'Save']);

    await tapControl('Stats');

    expect(screen.getByLabelText('Fish lost: 1')).toBeOnTheScreen();
  });
});
