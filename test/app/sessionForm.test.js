import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import {
  doubleTapControl,
  getControl,
  pickTime,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import { getServices, renderWithActiveSession, renderWithSessions } from '../helpers/renderApp';

const fillNewSession = async (location) => {
  const adapters = await renderWithSessions([{ location: 'Willow Mere' }]);
  await tapControl('New session');
  await typeText('Location', location);
  return adapters;
};

describe('a new session', () => {
  it('previews the default name when the location and start change', async () => {
    await fillNewSession('Lock Cut');

    await pickTime('Start date', '2026-10-08 06:00');

    expect(screen.getByPlaceholderText('Lock Cut 8 Oct 2026')).toBeOnTheScreen();
  });

  it('keeps a typed name when the location changes', async () => {
    await fillNewSession('Lock Cut');
    await typeText('Name', 'Birthday trip');

    await typeText('Location', 'Mill Pool');
    await tapControl('Save');

    expect(screen.getByRole('heading', { name: 'Birthday trip' })).toBeOnTheScreen();
  });

  it('shows "Location required" when it is saved without a location', async () => {
    await renderWithSessions([]);

    await tapControls(['New session', 'Save']);

    expect(screen.getByText('Location required')).toBeOnTheScreen();
  });

  it('clears "Location required" when a suggestion is tapped', async () => {
    await renderWithSessions([{ location: 'Willow Mere' }]);
    await tapControls(['New session', 'Save']);

    await tapControl('Willow Mere');

    expect(screen.queryByText('Location required')).toBeNull();
  });

  it('invites the first rod when the rods from last time were not chosen', async () => {
    await fillNewSession('Willow Mere');

    await tapControl('Save');

    expect(getControl('Add your first rod')).toBeOnTheScreen();
  });

  it('is written once when Save is tapped twice', async () => {
    await fillNewSession('Lock Cut');
    const startSpy = jest.spyOn(getServices().sessionService, 'startSession');

    await doubleTapControl('Save');

    expect(startSpy).toHaveBeenCalledTimes(1);
  });
});

describe('the switch that reuses rods', () => {
  const SWITCH_NAME = 'Use rods from last time here';

  beforeEach(async () => {
    await renderWithSessions([{ location: 'Willow Mere' }, { location: 'Lock Cut' }]);
    await tapControls(['New session', 'Willow Mere', SWITCH_NAME]);
  });

  it('turns off when another location is entered', async () => {
    await typeText('Location', 'Lock Cut');

    expect(getControl(SWITCH_NAME)).not.toBeChecked();
  });

  it('stays on when only the spelling of the location changes', async () => {
    await typeText('Location', 'willow mere');

    expect(getControl(SWITCH_NAME)).toBeChecked();
  });
});

describe('editing a session', () => {
  it('updates the default name when the location of the active session changes', async () => {
    await renderWithActiveSession({ name: 'Willow Mere 9 Oct 2026', hasCustomName: false });
    await tapControl('Edit session');

    await typeText('Location', 'Lock Cut');
    await tapControl('Save');

    expect(screen.getByRole('heading', { name: 'Lock Cut 9 Oct 2026' })).toBeOnTheScreen();
  });

  it.each([
    ['Start can’t be after the bite on 1 May 12:00', 'Start time', '2026-05-01 13:00'],
    ['End can’t be before the bite on 1 May 12:00', 'End time', '2026-05-01 11:00'],
    ['End can’t be in the future', 'End date', '2026-10-11 20:00'],
  ])('shows "%s" when the %s is %s', async (message, label, time) => {
    await renderWithSessions([
      {
        name: 'May trip',
        startAt: parseTime('2026-05-01 08:00'),
        bites: [{ caughtAt: parseTime('2026-05-01 12:00') }],
      },
    ]);
    await tapControls(['May trip', 'Edit session']);

    await pickTime(label, time);
    await tapControl('Save');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  });
});
