import { screen } from '@testing-library/react-native';
import {
  countTaps,
  getControl,
  getRodCard,
  pickTime,
  tapControl,
  tapControls,
  tapReminder,
  typeText,
} from '../helpers/interactions';
import { advanceTime, renderWithActiveSession, renderWithSessions } from '../helpers/renderApp';
import { getSheetTitle } from '../helpers/sheets';
import { DUE_ROD, PAUSED_ROD, RUNNING_ROD } from '../helpers/timerStates';

describe('the tap budget', () => {
  it('is 7 taps to three running rods when the angler returns to a location', async () => {
    await renderWithSessions([{ location: 'Willow Mere', rods: [{}, {}, {}] }]);

    const tapCount = await countTaps(async () => {
      await tapControls(['New session', 'Willow Mere', 'Use rods from last time here', 'Save']);
      await tapControls(['Start rod 1', 'Start rod 2', 'Start rod 3']);
    });

    expect(screen.getAllByText('Running')).toHaveLength(3);
    expect(tapCount).toBe(7);
  });

  it('is 2 taps and the digits when a fish is landed', async () => {
    await renderWithActiveSession();

    const tapCount = await countTaps(async () => {
      await tapControl('Log bite on rod 1');
      await typeText('Weight', '12.4');
      await tapControl('Save');
    });

    expect(getControl('Common carp, 12.40 kg, 06:00, rod 1')).toBeOnTheScreen();
    expect(tapCount).toBe(2);
  });

  it('is 2 taps from launch to the best fish of a species', async () => {
    const bestTench = { species: 'Tench', weightGrams: 4000, comment: 'Old Doctor' };
    await renderWithSessions([{ bites: [{}, { species: 'Tench', weightGrams: 2000 }, bestTench] }]);

    const tapCount = await countTaps(() => tapControls(['Stats', 'View best: Tench']));

    expect(screen.getByText('Old Doctor')).toBeOnTheScreen();
    expect(tapCount).toBe(2);
  });

  it('is 3 taps and a word from launch to a named fish', async () => {
    const namedFish = { weightGrams: 4000, comment: 'Old Doctor' };
    await renderWithSessions([{ bites: [...Array(30).fill({}), namedFish] }]);

    const tapCount = await countTaps(async () => {
      await tapControls(['History', 'Find a catch']);
      await typeText('Search catches', 'doctor');
      await tapControl(/^Common carp/);
    });

    expect(screen.getByText('Old Doctor')).toBeOnTheScreen();
    expect(tapCount).toBe(3);
  });

  it('is 9 taps and the typing when one old fish is added', async () => {
    // Choosing the day and confirming it happen inside the system picker.
    const pickerTapCount = 2;
    await renderWithSessions([]);

    const tapCount = await countTaps(async () => {
      await tapControls(['History', 'Add past session']);
      await typeText('Location', 'Oak Pit');
      await pickTime('Start date', '2019-04-03 12:00');
      await tapControls(['Save', 'Add bite']);
      await typeText('Weight', '12.4');
      await tapControl('Save');
    });

    expect(getControl(/^Common carp, 12.40 kg, rod 1/)).toBeOnTheScreen();
    expect(tapCount + pickerTapCount).toBe(9);
  });

  it('is 3 taps when a fish is lost', async () => {
    await renderWithActiveSession();

    const tapCount = await countTaps(() => tapControls(['Log bite on rod 1', 'Fish lost', 'Save']));

    expect(getControl('Common carp, lost, 06:00, rod 1')).toBeOnTheScreen();
    expect(tapCount).toBe(3);
  });

  it('is 2 taps when a take is recorded to weigh later', async () => {
    await renderWithActiveSession();

    const tapCount = await countTaps(() => tapControls(['Log bite on rod 1', 'Finish later']));

    expect(getControl('Finish bite from 06:00 on rod 1')).toBeOnTheScreen();
    expect(tapCount).toBe(2);
  });

  it('is 2 taps when all rods are left out until the morning', async () => {
    await renderWithActiveSession({ rods: [RUNNING_ROD, DUE_ROD, PAUSED_ROD] });

    const tapCount = await countTaps(() => tapControls(['Remind me later', 'Set']));

    expect(screen.getAllByText('07:00')).toHaveLength(3);
    expect(tapCount).toBe(2);
  });

  it('is 1 tap when the notes are opened during a session', async () => {
    await renderWithActiveSession();

    const tapCount = await countTaps(() => tapControl('Session notes'));

    expect(getSheetTitle()).toBe('Session notes');
    expect(tapCount).toBe(1);
  });

  it.each([
    ['card', () => tapControl('Recast rod 1')],
    ['reminder', (reminders) => tapReminder(reminders, reminders.listDelivered()[0], 'recast')],
  ])('is 1 tap when a rod is recast from its %s', async (_, recastRod) => {
    const { reminders } = await renderWithActiveSession({ rods: [{ intervalMin: 45 }] });
    await tapControl('Start rod 1');
    await advanceTime({ minutes: 45 });

    const tapCount = await countTaps(() => recastRod(reminders));

    expect(getRodCard(1).getByText('45:00')).toBeOnTheScreen();
    expect(tapCount).toBe(1);
  });
});
