import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import { getControl, listTexts, tapControl, tapControls } from '../helpers/interactions';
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

describe('the biggest fish', () => {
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
    expect(listTexts(/^Best: /)).toEqual(['Best: July', 'Best: 05:00–06:00']);
  });
});

describe('What worked', () => {
  beforeEach(() => {
    const baits = ['Bait A', 'Bait B', 'Bait C', 'Bait D', 'Bait E', 'Bait F'];
    return openStats([{ bites: baits.map((bait) => ({ bait, distanceCm: 8500 })) }]);
  });

  it('lists the top five when six baits had bites', () => {
    expect(listTexts(/^Bait \w$/)).toHaveLength(5);
  });

  it('lists every bait when it is expanded', async () => {
    await tapControl('Show all 6');

    expect(listTexts(/^Bait \w$/)).toHaveLength(6);
  });

  it('lists distance bands when it is grouped by distance', async () => {
    await tapControl('Distance');

    expect(screen.getByText('80–99 m')).toBeOnTheScreen();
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
