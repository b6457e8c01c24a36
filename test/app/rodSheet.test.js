import { fireEvent, screen } from '@testing-library/react-native';
import { failStatements } from '../helpers/failStatements';
import { flushUpdates } from '../helpers/flushUpdates';
import {
  doubleTapControl,
  getControl,
  getRodCard,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import {
  createAppAdapters,
  pressSystemBack,
  renderApp,
  renderWithActiveSession,
  renderWithSessions,
} from '../helpers/renderApp';
import { seedActiveSession } from '../helpers/seedSession';
import { getSheetTitle, swipeSheetDown, tapBackdrop } from '../helpers/sheets';

describe('adding a rod', () => {
  it('starts with the values of the previous rod when the session has one', async () => {
    await renderWithActiveSession({
      rods: [{ bait: 'Maize', hook: 'Chod 4', distanceCm: 6000, intervalMin: 90 }],
    });

    await tapControl('Add rod');

    expect(screen.getByLabelText('Bait')).toHaveDisplayValue('Maize');
    expect(screen.getByLabelText('Hook')).toHaveDisplayValue('Chod 4');
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('60');
    expect(screen.getByLabelText('Recast interval')).toHaveDisplayValue('90');
  });

  it('saves the bait, hook and interval when their chips are tapped', async () => {
    await renderWithSessions([
      { rods: [{ bait: 'Maize', hook: 'Chod 4' }] },
      { status: 'active', endAt: null, rods: [] },
    ]);
    await tapControl('Add your first rod');
    await typeText('Distance', '70');

    await tapControls(['Maize', 'Chod 4', '2 h', 'Save']);

    expect(getRodCard(1).getByText('Maize')).toBeOnTheScreen();
    expect(getRodCard(1).getByText('Chod 4')).toBeOnTheScreen();
    expect(getRodCard(1).getByText('70 m · every 2 h')).toBeOnTheScreen();
  });

  it('adds one rod when Save is tapped twice', async () => {
    await renderWithActiveSession({ rods: [{}] });
    await tapControl('Add rod');

    await doubleTapControl('Save');

    expect(screen.getAllByLabelText(/^Rod \d card$/)).toHaveLength(2);
  });
});

describe('the note on a new interval', () => {
  const NOTE = 'A new interval starts with the next recast.';

  beforeEach(() => renderWithActiveSession());

  it('appears when the timer has started', async () => {
    await tapControls(['Start rod 1', 'Edit rod 1']);

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  it('is absent when the rod is idle', async () => {
    await tapControl('Edit rod 1');

    expect(screen.queryByText(NOTE)).toBeNull();
  });
});

describe('deleting a rod', () => {
  it('removes its card when the deletion is confirmed', async () => {
    await renderWithActiveSession({ rods: [{}] });

    await tapControls(['Edit rod 1', 'Delete rod', 'Delete']);

    expect(screen.getByText('No rods out yet')).toBeOnTheScreen();
  });

  it.each([
    ['1 bite logged', { bites: [{}] }],
    ['an unfinished bite', { drafts: [{}] }],
  ])('is disabled with an explanation when the rod has %s', async (reason, session) => {
    await renderWithActiveSession(session);

    await tapControl('Edit rod 1');

    expect(getControl('Delete rod')).toBeDisabled();
    expect(screen.getByText(`This rod has ${reason}, so it can’t be deleted.`)).toBeOnTheScreen();
  });

  it('is disabled with an explanation when the bites have not loaded', async () => {
    const adapters = await createAppAdapters();
    await seedActiveSession(adapters);
    await failStatements(adapters, 'FROM bites WHERE session_id');
    await renderApp(adapters);

    await tapControl('Edit rod 1');

    expect(getControl('Delete rod')).toBeDisabled();
    expect(
      screen.getByText('This rod can’t be deleted until its bites have loaded.'),
    ).toBeOnTheScreen();
  });
});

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
});
