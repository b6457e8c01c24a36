import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import { getControl, queryControl, tapControl, tapControls } from '../helpers/interactions';
import { renderWithSessions } from '../helpers/renderApp';

const TENCH = {
  species: 'Tench',
  weightGrams: 3000,
  bait: 'Worm',
  hook: 'Chod 5',
  distanceCm: 3000,
  swim: 'The Point',
  spot: 'Margin',
};

// In 2026, TENCH has 3 bites at Willow Mere, of which 1 was lost, and 1 at Lock Cut.
const SESSIONS = [
  { bites: [TENCH, TENCH, { ...TENCH, lost: true }, { bait: '', distanceCm: null }] },
  { location: 'Lock Cut', bites: [TENCH] },
  { startAt: parseTime('2025-06-01 08:00'), bites: [TENCH] },
];

beforeEach(async () => {
  await renderWithSessions(SESSIONS);
  await tapControl('Stats');
});

describe('Catches opened from Stats', () => {
  it.each([
    ['4 bites', 'Bait', 'Worm'],
    ['1 bite', 'Bait', 'No bait noted'],
    ['4 bites', 'Hook', 'Chod 5'],
    ['4 bites', 'Distance', '20–39 m'],
    ['1 bite', 'Distance', 'No distance noted'],
    ['3 bites', 'Swim', 'The Point · Willow Mere'],
    ['1 bite', 'Spot', 'Margin · Lock Cut'],
    ['4 bites', 'Location', 'Willow Mere'],
  ])('counts %s like its row when the %s is "%s"', async (expectedCount, dimension, name) => {
    await tapControl(new RegExp(`^${dimension}$`));

    await tapControl(new RegExp(`^${name} · .*${expectedCount}`));

    expect(screen.getByText(expectedCount)).toBeOnTheScreen();
    expect(screen.getByLabelText('Catches')).toBeOnTheScreen();
  });

  it('counts the landed fish when a species row is tapped', async () => {
    await tapControl(/^Tench · .*3 landed/);

    expect(screen.getByText('3 fish')).toBeOnTheScreen();
  });

  it.each([
    ['5 bites', '2026'],
    ['4 fish', 'Worm'],
  ])('counts %s when the chip "%s" is removed', async (expectedCount, chipName) => {
    await tapControls([/^Worm · /, `Remove filter ${chipName}`]);

    expect(screen.getByText(expectedCount)).toBeOnTheScreen();
  });

  it('lists every location when the one chip of a location row is removed', async () => {
    await tapControls([/^Location$/, /^Lock Cut · /, 'Remove filter Lock Cut']);

    expect(screen.getByText('4 fish')).toBeOnTheScreen();
  });
});

describe('the catch viewer opened from Stats', () => {
  it('has no arrows when it shows the biggest fish', async () => {
    await tapControl(/^Biggest fish of 2026/);

    expect(getControl('Open session')).toBeOnTheScreen();
    expect(queryControl('Next catch')).toBeNull();
  });
});
