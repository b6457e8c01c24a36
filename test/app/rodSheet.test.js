import { screen } from '@testing-library/react-native';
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
  renderApp,
  renderWithActiveSession,
  renderWithSessions,
} from '../helpers/renderApp';
import { seedActiveSession } from '../helpers/seedSession';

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
    await renderApp(adapters, ['sessionService.getSessionLog']);

    await tapControl('Edit rod 1');

    expect(getControl('Delete rod')).toBeDisabled();
    expect(
      screen.getByText('This rod can’t be deleted until its bites have loaded.'),
    ).toBeOnTheScreen();
  });
});
