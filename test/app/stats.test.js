import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import { getControl, listTexts, tapControl, tapControls } from '../helpers/interactions';
import { recordStatements } from '../helpers/recordStatements';
import {
  advanceTime,
  quitApp,
  renderWithActiveSession,
  renderWithSessions,
} from '../helpers/renderApp';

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
  const recordRodSave = async (visitedTabs) => {
    const adapters = await renderWithActiveSession();
    await tapControls([...visitedTabs, 'Session', 'Edit rod 1']);
    const statements = await recordStatements(adapters);
    await tapControl('Save');
    quitApp();
    return statements;
  };

  it('runs no query when the log changes', async () => {
    const baselineStatements = await recordRodSave([]);

    const statements = await recordRodSave(['History', 'Stats']);

    expect(statements).toContain('COMMIT');
    expect(statements).toEqual(baselineStatements);
  });

  it('counts a bite of the active session when it is opened again', async () => {
    await renderWithActiveSession();
    await tapControls(['Stats', 'Session', 'Log bite on rod 1', 'Fish lost', 'Save']);

    await tapControl('Stats');

    expect(screen.getByLabelText('Fish lost: 1')).toBeOnTheScreen();
  });
});
