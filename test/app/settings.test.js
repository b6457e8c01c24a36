import { screen } from '@testing-library/react-native';
import { darkColors } from '../../config/colors';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { parseTime } from '../helpers/factories';
import { getControl, getRodCard, tapControl, tapControls, typeText } from '../helpers/interactions';
import {
  renderWithActiveSession,
  renderWithSessions,
  seedPreferences,
  setAppState,
} from '../helpers/renderApp';

describe('the weight unit', () => {
  it('converts the totals when "lb and oz" is chosen', async () => {
    await renderWithActiveSession({ bites: [{ weightGrams: 12_400 }] });

    await tapControls(['Settings', 'lb and oz', 'Back']);

    expect(screen.getByLabelText('Total weight: 27 lb 5 oz')).toBeOnTheScreen();
  });

  it('takes a weight in two inputs when the unit is pounds', async () => {
    await renderWithActiveSession({}, await seedPreferences({ weightUnit: 'lb' }));
    await tapControl('Log bite on rod 1');

    await typeText('Weight, pounds', '20');
    await typeText('Weight, ounces', '8');
    await tapControl('Save');

    expect(getControl('Common carp, 20 lb 8 oz, 06:00, rod 1')).toBeOnTheScreen();
  });

  it('matches a 10 kg session when the minimum in the filter is 22 pounds', async () => {
    await renderWithSessions(
      [{ bites: [{ weightGrams: 10_000 }] }, { bites: [{ weightGrams: 9000 }] }],
      await seedPreferences({ weightUnit: 'lb' }),
    );
    await tapControls(['History', 'Filters']);

    await typeText('Min total weight, pounds', '22');

    expect(getControl('Show 1 session')).toBeOnTheScreen();
  });
});

describe('the distance unit', () => {
  it('converts the body of a pending reminder when "Yards" is chosen', async () => {
    const { reminders } = await renderWithActiveSession({ rods: [{ distanceCm: 8500 }] });

    await tapControls(['Start rod 1', 'Settings', 'Yards']);

    expect(reminders.listPending()).toMatchObject([
      { body: 'Tiger nuts · 93 yd · interval 45 min' },
    ]);
  });

  it('takes a distance in quarters when the unit is wraps', async () => {
    await renderWithActiveSession({}, await seedPreferences({ distanceUnit: 'wraps' }));
    await tapControl('Edit rod 1');

    await typeText('Distance', '16,25');
    await tapControl('Save');

    expect(getRodCard(1).getByText('16.25 wraps · every 45 min')).toBeOnTheScreen();
  });
});

describe('the clock format', () => {
  it('shows 12-hour times on foreground when the system setting has changed', async () => {
    const { system } = await renderWithActiveSession({
      bites: [{ caughtAt: parseTime('2026-10-09 21:48') }],
    });

    jest.spyOn(system, 'getClockFormat').mockReturnValue('12h');
    await setAppState('active');

    expect(screen.getByText('9:48 pm · Rod 1 · Tiger nuts')).toBeOnTheScreen();
  });
});

describe('the Settings screen', () => {
  const openSettings = async () => {
    const adapters = await renderWithSessions([]);
    await tapControl('Settings');
    return adapters;
  };

  it('uses the dark theme when "Dark" is chosen', async () => {
    await openSettings();

    await tapControl('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: darkColors.text,
    });
  });

  it('sets the appearance of the system controls when "Dark" is chosen', async () => {
    const { system } = await openSettings();
    jest.spyOn(system, 'setAppearance');

    await tapControl('Dark');

    expect(system.setAppearance).toHaveBeenCalledWith('dark');
  });

  it('schedules the test reminder when its row is tapped', async () => {
    const { reminders } = await openSettings();

    await tapControl('Send a test reminder');

    expect(reminders.listPending()).toMatchObject([{ title: 'Test reminder' }]);
  });

  it('confirms the test reminder when it is scheduled', async () => {
    await openSettings();

    await tapControl('Send a test reminder');

    expect(screen.getByText('Lock your phone. It arrives in 10 seconds.')).toBeOnTheScreen();
  });

  it('says that reminders are off when the test reminder has no permission', async () => {
    const { reminders } = await openSettings();
    reminders.setPermission('denied');

    await tapControl('Send a test reminder');

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });

  it('reports the failure when the system settings cannot be opened', async () => {
    captureReportedErrors();
    const { reminders, system } = await openSettings();
    reminders.setPermission('denied');
    jest.spyOn(system, 'openSettings').mockRejectedValue(new Error('No activity found'));

    await tapControls(['Send a test reminder', 'Open settings']);

    expect(screen.getByText('Could not open settings')).toBeOnTheScreen();
  });

  it('shows the version when it opens', async () => {
    await openSettings();

    expect(screen.getByText(/^Rodwatch \d+\.\d+\.\d+/)).toBeOnTheScreen();
  });
});
