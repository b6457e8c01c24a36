import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import { tapControl, tapControls, typeText } from '../helpers/interactions';
import { renderWithActiveSession } from '../helpers/renderApp';

const setClock = (clockTime) => jest.setSystemTime(parseTime(`2026-10-10 ${clockTime}`));

const tapAt = (clockTime, controlNames) => {
  setClock(clockTime);
  return tapControls(controlNames);
};

const logBiteAt = async (clockTime, rodNumber) => {
  await tapAt(clockTime, [`Log bite on rod ${rodNumber}`]);
  await typeText('Weight', '5');
  await tapControl('Save');
};

/** Fishes two rods from 06:00 to 18:00, with every command that affects casts and some that do not. */
const fishSession = async () => {
  await renderWithActiveSession({
    startAt: parseTime('2026-10-10 06:00'),
    rods: [{ bait: 'Maize' }, { bait: 'Maize' }],
  });
  await tapAt('06:00', ['Start rod 1']);
  await logBiteAt('06:40', 1);
  await tapControl('Not now for rod 1');
  await tapAt('07:00', ['Recast rod 1']);
  await logBiteAt('07:30', 2);
  await tapControl('Not now for rod 2');
  await tapAt('08:00', ['Start rod 2']);
  await tapAt('08:10', ['Pause rod 2']);
  await tapAt('09:00', ['Edit rod 1']);
  await typeText('Bait', 'Worm');
  await tapControl('Save');
  await logBiteAt('12:30', 1);
  await tapControl('Not now for rod 1');
  await logBiteAt('13:00', 1);
  await tapAt('15:00', ['Remind me later', 'Rod 1', 'Reel in']);
  await tapAt('18:00', ['End session', 'End session']);
};

const listRowLabels = () =>
  screen
    .getAllByLabelText(/rod-hours/)
    .map((row) => row.props.accessibilityLabel ?? row.props['aria-label']);

describe('Stats', () => {
  it('shows the rod-hours and bites of each bait and band when a session was fished with the timers', async () => {
    await fishSession();

    await tapControls(['Back', 'Stats']);

    expect(listRowLabels()).toEqual([
      'Maize · 2 bites · 1 bite in 13 rod-hours · best 5.00 kg',
      'Worm · 2 bites · 2 bites in 6 rod-hours · best 5.00 kg',
      'First 30 min · Too early to tell · 0 bites in 2 rod-hours',
      '30 to 60 min · Too early to tell · 1 bite in 1.7 rod-hours',
      '1 to 2 h · Too early to tell · 0 bites in 3 rod-hours',
      '2 to 4 h · Too early to tell · 1 bite in 3.5 rod-hours',
      'Over 4 h · Too early to tell · 0 bites in 6 rod-hours',
    ]);
  });
});
