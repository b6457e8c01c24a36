import { screen } from '@testing-library/react-native';
import { getControl, pickTime, tapControl, tapControls, typeText } from '../helpers/interactions';
import {
  advanceTime,
  failOperation,
  getServices,
  renderWithActiveSession,
  renderWithSessions,
} from '../helpers/renderApp';
import { getSheetTitle } from '../helpers/sheets';

const RODS = [{ bait: 'Tiger nuts' }, { bait: 'Maize', hook: 'Curve 4', spot: 'Reeds' }];

describe('the setup of a new bite', () => {
  beforeEach(() => renderWithActiveSession({ swim: 'The Point', rods: RODS }));

  it('is the earlier bait when the bite is dated before a change of bait', async () => {
    await tapControl('Start rod 1');
    await advanceTime({ minutes: 30 });
    await tapControl('Edit rod 1');
    await typeText('Bait', 'Krill');
    await tapControls(['Save', 'Log bite on rod 1', 'Fish lost']);

    await pickTime('Time', '2026-10-10 06:10');
    await tapControl('Save');

    expect(screen.getByText('06:10 · Rod 1 · Tiger nuts')).toBeOnTheScreen();
  });

  it('is shown on one line when another rod is chosen', async () => {
    await tapControls(['Log bite on rod 1', 'Rod 2']);

    expect(screen.getByText('Maize · Curve 4 · 85 m · Reeds · The Point')).toBeOnTheScreen();
  });

  it('keeps only the typed bait when another rod is chosen', async () => {
    await tapControls(['Log bite on rod 1', 'Change setup']);
    await typeText('Bait', 'Worm');

    await tapControl('Rod 2');

    expect(screen.getByLabelText('Bait')).toHaveDisplayValue('Worm');
    expect(screen.getByLabelText('Hook')).toHaveDisplayValue('Curve 4');
  });

  it.each([
    ['fail to load', () => failOperation('sessionService.listCasts')],
    [
      'never load',
      () =>
        jest
          .spyOn(getServices().sessionService, 'listCasts')
          .mockReturnValue(new Promise(() => {})),
    ],
  ])('is that of the rod when the casts %s', async (_, injectFault) => {
    injectFault();

    await tapControls(['Log bite on rod 2', 'Fish lost', 'Save']);

    expect(screen.getByText('06:00 · Rod 2 · Maize')).toBeOnTheScreen();
  });
});

describe('a completed session whose cast has another bait than its rod', () => {
  beforeEach(async () => {
    await renderWithSessions([{ name: 'May trip', rods: RODS, casts: [{ bait: 'Worm' }] }]);
    await tapControls(['May trip', 'Add bite']);
  });

  it('shows the setup of the cast when a bite is added', () => {
    expect(getControl('Change setup')).toHaveAccessibilityValue({
      text: 'Worm · Wide gape 6 · 85 m',
    });
  });

  it('closes the bite sheet without a question when the setup was only viewed', async () => {
    await tapControls(['Change setup', 'Close']);

    expect(getSheetTitle()).toBeNull();
  });
});

describe('changing the bait of a rod in a completed session', () => {
  it.each([
    ['Krill', 'Change them too'],
    ['Tiger nuts', 'Change only the rod'],
  ])('leaves its bite on %s when "%s" is chosen', async (expectedBait, controlName) => {
    await renderWithSessions([{ name: 'May trip', bites: [{}] }]);
    await tapControls(['May trip', 'Edit rod 1']);
    await typeText('Bait', 'Krill');

    await tapControls(['Save', controlName]);

    expect(screen.getByText(`16:20 · Rod 1 · ${expectedBait}`)).toBeOnTheScreen();
    expect(screen.getByText('Krill')).toBeOnTheScreen();
  });
});
