import { screen } from '@testing-library/react-native';
import { getControl, getRodCard, tapControl, typeText } from '../helpers/interactions';
import {
  advanceTime,
  createAppAdapters,
  moveClock,
  quitApp,
  renderApp,
  renderWithActiveSession,
  setAppState,
} from '../helpers/renderApp';

describe('1. First launch', () => {
  it.each([
    ['Session', 'No session running'],
    ['History', 'No completed sessions yet.'],
    ['Stats', 'No bites logged in 2026.'],
  ])('shows the empty state of the %s tab when the install is new', async (tab, message) => {
    await renderApp(await createAppAdapters());

    await tapControl(tab);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('2. Rod limit', () => {
  it('disables "Add rod" when the session has 4 rods', async () => {
    await renderWithActiveSession({ rods: [{}, {}, {}, {}] });

    expect(getControl('Add rod')).toBeDisabled();
  });
});

describe('3. Independent timers', () => {
  it('counts each rod down on its own when both have run for 70 seconds', async () => {
    await renderWithActiveSession({ rods: [{ intervalMin: 1 }, { intervalMin: 2 }] });

    await tapControl('Start rod 1');
    await tapControl('Start rod 2');
    await advanceTime({ seconds: 70 });

    expect(getRodCard(1).getByText('Recast due')).toBeOnTheScreen();
    expect(getRodCard(2).getByText('00:50')).toBeOnTheScreen();
  });
});

describe('4. Pause and resume', () => {
  it('resumes at 05:00 when the rod was paused there for 60 seconds', async () => {
    await renderWithActiveSession({ rods: [{ intervalMin: 8 }] });
    await tapControl('Start rod 1');
    await advanceTime({ minutes: 3 });

    await tapControl('Pause rod 1');
    await advanceTime({ seconds: 60 });
    await tapControl('Resume rod 1');

    expect(getRodCard(1).getByText('Running')).toBeOnTheScreen();
    expect(getRodCard(1).getByText('05:00')).toBeOnTheScreen();
  });
});

describe('5. Pause all', () => {
  const pauseThreeRunningRods = async () => {
    const adapters = await renderWithActiveSession({ rods: [{}, {}, {}, {}] });
    await tapControl('Start rod 1');
    await tapControl('Start rod 2');
    await tapControl('Start rod 3');
    await tapControl('Pause all');
    return adapters;
  };

  it('pauses only the running rods when one rod is idle', async () => {
    await pauseThreeRunningRods();

    expect(screen.getAllByText('Paused')).toHaveLength(3);
    expect(getRodCard(4).getByText('Idle')).toBeOnTheScreen();
  });

  it('leaves no reminder pending when three were scheduled', async () => {
    const { reminders } = await pauseThreeRunningRods();

    expect(reminders.listPending()).toEqual([]);
  });
});

describe('6. Offline notification', () => {
  it('delivers "Recast rod 1" within the minute when the phone is locked', async () => {
    const { reminders } = await renderWithActiveSession({ rods: [{ intervalMin: 1 }] });
    await tapControl('Start rod 1');

    await setAppState('background');
    moveClock({ seconds: 60 });

    expect(reminders.listDelivered()).toMatchObject([
      { title: 'Recast rod 1', body: 'Tiger nuts · 85 m · interval 1 min' },
    ]);
  });
});

describe('7. Countdown after restart', () => {
  it('shows 02:00 when the app was closed for 60 seconds at 03:00', async () => {
    const adapters = await renderWithActiveSession({ rods: [{ intervalMin: 3 }] });
    await tapControl('Start rod 1');

    quitApp();
    moveClock({ seconds: 60 });
    await renderApp(adapters);

    expect(getRodCard(1).getByText('02:00')).toBeOnTheScreen();
  });
});

describe('8. Lost fish', () => {
  it('counts the lost fish as a bite and in no weight when another was landed', async () => {
    await renderWithActiveSession({ rods: [{}] });

    await tapControl('Log bite on rod 1');
    await typeText('Weight', '12.40');
    await tapControl('Save');
    await tapControl('Log bite on rod 1');
    await tapControl('Fish lost');
    await tapControl('Save');

    expect(screen.getByLabelText('1 landed · 1 lost: 2 bites')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total weight: 12.40 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Biggest fish: 12.40 kg')).toBeOnTheScreen();
  });
});

describe('9. Bite validation', () => {
  it('blocks the save with "Weight required" when a landed fish has no weight', async () => {
    await renderWithActiveSession({ rods: [{}] });
    await tapControl('Log bite on rod 1');

    await tapControl('Save');

    expect(screen.getByText('Weight required')).toBeOnTheScreen();
    expect(screen.getByText('No bites yet', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
