import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import {
  doubleTapControl,
  getFocusedLabel,
  getRodCard,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import { renderWithActiveSession } from '../helpers/renderApp';
import { swipeSheetDown } from '../helpers/sheets';

const logLandedFish = async (weightText) => {
  await tapControl('Log bite on rod 1');
  await typeText('Weight', weightText);
  await tapControl('Save');
};

describe('logging a bite', () => {
  beforeEach(() => renderWithActiveSession());

  it('stores 12.40 kg when the weight is typed with a decimal comma', async () => {
    await logLandedFish('12,4');

    expect(screen.getByLabelText('Total weight: 12.40 kg')).toBeOnTheScreen();
  });

  it('keeps the input beside its error when the weight is malformed', async () => {
    await logLandedFish('7,5,1');

    expect(screen.getByText('Use a number with up to 2 decimals, like 12.40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('7,5,1');
  });

  it('clears "Weight required" when "Fish lost" is switched on', async () => {
    await logLandedFish('');

    await tapControl('Fish lost');

    expect(screen.queryByText('Weight required')).toBeNull();
  });

  it('counts a letter and its accent as one character when they are decomposed', async () => {
    await tapControl('Log bite on rod 1');

    await typeText('Comment', 'E\u0301tang');

    expect(screen.getByText('5/280')).toBeOnTheScreen();
  });

  it('focuses the first invalid field when two are invalid', async () => {
    await tapControl('Log bite on rod 1');
    await typeText('Weight', '12');
    await typeText('Species', '');
    await typeText('Comment', 'x'.repeat(281));

    await tapControl('Save');

    expect(getFocusedLabel()).toBe('Species');
  });

  it('does not move the focus to the weight when editing continues after a swipe', async () => {
    await tapControl('Log bite on rod 1');
    await typeText('Comment', 'By the reeds');

    await swipeSheetDown();
    await tapControl('Keep editing');

    expect(getFocusedLabel()).toBe('Comment');
  });

  it('stores one bite when Save is tapped twice', async () => {
    await tapControls(['Log bite on rod 1', 'Fish lost']);

    await doubleTapControl('Save');

    expect(screen.getByLabelText('0 landed · 1 lost: 1 bite')).toBeOnTheScreen();
  });
});

describe('editing a bite', () => {
  beforeEach(async () => {
    await renderWithActiveSession({
      rods: [{ bait: 'Tiger nuts' }, { bait: 'Maize' }],
      bites: [{ species: 'Tench', rodNumber: 1, caughtAt: parseTime('2026-10-09 21:48') }],
    });
    await tapControl('Tench');
  });

  it('takes the tackle of the other rod when the bite is moved', async () => {
    await tapControls(['Rod 2', 'Save']);

    expect(screen.getByText('21:48 · Rod 2 · Maize')).toBeOnTheScreen();
  });

  it('changes the bite and not its rod when the bait is corrected', async () => {
    await tapControl('Change setup');
    await typeText('Bait', 'Worm');
    await tapControl('Save');

    expect(screen.getByText('21:48 · Rod 1 · Worm')).toBeOnTheScreen();
    expect(getRodCard(1).getByText('Tiger nuts')).toBeOnTheScreen();
  });

  it('removes the bite when its deletion is confirmed', async () => {
    await tapControls(['Delete', 'Delete bite']);

    expect(screen.getByText('No bites yet')).toBeOnTheScreen();
  });

  it('keeps the bite when its deletion is declined', async () => {
    await tapControls(['Delete', 'Keep bite', 'Close']);

    expect(screen.getByLabelText('1 landed · 0 lost: 1 bite')).toBeOnTheScreen();
  });
});

describe('the choice of rods', () => {
  it('is left out when the session has one rod', async () => {
    await renderWithActiveSession({ rods: [{}] });

    await tapControl('Log bite on rod 1');

    expect(screen.queryByRole('radio', { name: 'Rod 1' })).toBeNull();
  });
});
