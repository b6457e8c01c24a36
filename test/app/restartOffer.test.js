import { screen } from '@testing-library/react-native';
import {
  getRodCard,
  listTexts,
  queryControl,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import { advanceTime, renderWithActiveSession } from '../helpers/renderApp';

const RESTART_CONTROL = 'Restart timer for rod 1';

beforeEach(async () => {
  await renderWithActiveSession({
    rods: [{ intervalMin: 45 }, {}],
    bites: [{ weightGrams: 12_000 }],
  });
  await tapControl('Log bite on rod 1');
  await typeText('Weight', '14.5');
  await tapControl('Save');
});

describe('the restart offer', () => {
  it('counts the interval from acceptance when it is accepted 5 minutes later', async () => {
    await advanceTime({ minutes: 5 });

    await tapControl(RESTART_CONTROL);

    expect(getRodCard(1).getByText('06:50')).toBeOnTheScreen();
  });

  it.each(['Not now for rod 1', 'Start rod 1'])('ends when "%s" is tapped', async (controlName) => {
    await tapControl(controlName);

    expect(queryControl(RESTART_CONTROL)).toBeNull();
  });

  it('ends when ten minutes have passed', async () => {
    await advanceTime({ minutes: 10 });

    expect(queryControl(RESTART_CONTROL)).toBeNull();
  });

  it('congratulates the angler when the fish beats an earlier one', () => {
    expect(getRodCard(1).getByText('New personal best: 14.50 kg Common carp')).toBeOnTheScreen();
  });

  it('replaces the toast when the bite is saved', () => {
    expect(listTexts(/^Bite saved/)).toEqual(['Bite saved. Restart the timer?']);
  });

  it('stays when its bite is opened and closed unchanged', async () => {
    await tapControls([/^Common carp, 14.50 kg/, 'Close']);

    expect(queryControl(RESTART_CONTROL)).toBeOnTheScreen();
  });

  it('is not made again when the saved bite is edited', async () => {
    await tapControls(['Not now for rod 1', /^Common carp, 14.50 kg/, 'Save']);

    expect(screen.getByText('Bite saved')).toBeOnTheScreen();
    expect(queryControl(RESTART_CONTROL)).toBeNull();
  });

  it('is on both cards when a second rod has a bite', async () => {
    await tapControls(['Log bite on rod 2', 'Fish lost', 'Save']);

    expect(getRodCard(1).getByText('Restart timer')).toBeOnTheScreen();
    expect(getRodCard(2).getByText('Restart timer')).toBeOnTheScreen();
  });
});
