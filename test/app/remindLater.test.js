import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import {
  getControl,
  getRodCard,
  listTexts,
  pickTime,
  tapControl,
  tapControls,
  tapReminder,
} from '../helpers/interactions';
import { advanceTime, quitApp, renderApp, renderWithActiveSession } from '../helpers/renderApp';
import { DUE_ROD, RUNNING_ROD } from '../helpers/timerStates';

const listCountdowns = () => screen.getAllByRole('timer').map((timer) => timer.props.children);

describe('Remind me later, with rod 1 due and 10 minutes left on rod 2', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderWithActiveSession({
      rods: [DUE_ROD, RUNNING_ROD],
      casts: [{ startAt: parseTime('2026-10-10 05:12') }],
    });
  });

  it('takes the place of Pause when the rod is due', () => {
    expect(listTexts(/^(Later|Pause)$/)).toEqual(['Later', 'Pause']);
  });

  it('tells the time of the cast when it opens from a card', async () => {
    await tapControl('Later for rod 1');

    expect(screen.getByText('Rod 1 was cast at 05:12, 48 min ago.')).toBeOnTheScreen();
  });

  it('extends only that rod when it opens from a card', async () => {
    await tapControls(['Later for rod 1', '+15 min']);

    expect(listCountdowns()).toEqual(['15:00', '10:00']);
  });

  it('extends both rods when "All rods" is chosen', async () => {
    await tapControls(['Later for rod 1', 'All rods', '+15 min']);

    expect(listCountdowns()).toEqual(['15:00', '25:00']);
  });

  it('reels in one rod when that rod is chosen after the moon', async () => {
    await tapControls(['Remind me later', 'Rod 2', 'Reel in']);

    expect(listTexts(/^(Recast due|Idle)$/)).toEqual(['Recast due', 'Idle']);
  });

  it('remembers the clock time when the app restarts', async () => {
    await tapControl('Remind me later');
    await pickTime('Leave out until', '2026-10-10 05:30');
    await tapControl('Set');

    quitApp();
    await renderApp(adapters);
    await tapControl('Remind me later');

    expect(screen.getByText('Tomorrow 05:30')).toBeOnTheScreen();
  });
});

describe('Remind me later, without a rod out', () => {
  it('explains its disabled buttons when it opens', async () => {
    await renderWithActiveSession();

    await tapControl('Remind me later');

    expect(screen.getByText('No rods are out. Tap Start on a rod first.')).toBeOnTheScreen();
    expect(getControl('Set')).toBeDisabled();
  });
});

describe('"10 more minutes" on a reminder', () => {
  it('runs the rod for 10 minutes from the tap when the rod is overdue', async () => {
    const { reminders } = await renderWithActiveSession({ rods: [{ intervalMin: 45 }] });
    await tapControl('Start rod 1');
    await advanceTime({ minutes: 48 });

    await tapReminder(reminders, reminders.listDelivered()[0], 'later');

    expect(getRodCard(1).getByText('10:00')).toBeOnTheScreen();
  });
});
