import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from '../helpers/flushUpdates';
import { getControl, getRodCard, tapControl, tapControls, typeText } from '../helpers/interactions';
import { pressSystemBack, renderWithActiveSession } from '../helpers/renderApp';
import { getSheetTitle, swipeSheetDown, swipeSheetUp, tapBackdrop } from '../helpers/sheets';

describe.each([
  ['a swipe', swipeSheetDown],
  ['the backdrop', tapBackdrop],
  ['the system Back button', pressSystemBack],
  ['Close', () => tapControl('Close')],
])('closing the sheet with %s', (_, closeSheet) => {
  beforeEach(async () => {
    await renderWithActiveSession({ rods: [{ bait: 'Tiger nuts' }] });
    await tapControl('Edit rod 1');
  });

  it('closes without a question when nothing has changed', async () => {
    await closeSheet();

    expect(getSheetTitle()).toBeNull();
  });

  it('saves the input when the user keeps editing and taps Save', async () => {
    await typeText('Bait', 'Maize');

    await closeSheet();
    await tapControls(['Keep editing', 'Save']);

    expect(getRodCard(1).getByText('Maize')).toBeOnTheScreen();
  });

  it('leaves the rod unchanged when the user discards the changes', async () => {
    await typeText('Bait', 'Maize');

    await closeSheet();
    await tapControl('Discard changes');

    expect(getRodCard(1).getByText('Tiger nuts')).toBeOnTheScreen();
  });
});

describe('a changed sheet that was swiped off screen', () => {
  it('opens again, and so responds to another swipe, when the user keeps editing', async () => {
    await renderWithActiveSession();
    await tapControl('Edit rod 1');
    await typeText('Bait', 'Maize');
    await swipeSheetDown();
    await tapControl('Keep editing');

    await swipeSheetDown();

    expect(getControl('Discard changes')).toBeOnTheScreen();
  });
});

describe('a sheet that is still opening', () => {
  it.each([
    ['the second tap of a double tap reaches the backdrop', tapBackdrop],
    ['it is swiped down', swipeSheetDown],
  ])('can be closed afterwards when %s', async (_, performGesture) => {
    await renderWithActiveSession();
    fireEvent.press(getControl('Edit rod 1'));
    await flushUpdates({ animationMs: 100 });
    await performGesture();

    await tapBackdrop();

    expect(getSheetTitle()).toBeNull();
  });

  it('ignores the second tap of a double tap when it reaches one of its controls', async () => {
    await renderWithActiveSession();
    fireEvent.press(getControl('Log bite on rod 1'));
    await flushUpdates({ animationMs: 100 });

    await tapControl('Tench');

    expect(getControl('Tench')).not.toBeChecked();
  });

  it('closes when Back is pressed before its first layout', async () => {
    await renderWithActiveSession();
    fireEvent.press(getControl('Edit rod 1'));

    await pressSystemBack();

    expect(getSheetTitle()).toBeNull();
  });
});

describe('a sheet that is closing', () => {
  it('ignores a tap on Save after its bite was deleted', async () => {
    await renderWithActiveSession({ bites: [{ species: 'Tench' }] });
    await tapControls(['Tench', 'Delete']);
    fireEvent.press(getControl('Delete bite'));
    await flushUpdates({ animationMs: 40 });

    await tapControl('Save');

    expect(screen.queryByText('Tench')).toBeNull();
  });

  it('closes although a swipe interrupts its animation', async () => {
    await renderWithActiveSession();
    await tapControl('Edit rod 1');
    fireEvent.press(getControl('Save'));
    await flushUpdates({ animationMs: 40 });

    await swipeSheetUp();

    expect(getSheetTitle()).toBeNull();
  });
});
