import { getRemainingSeconds } from '../../domain/timer';
import { parseTime } from '../helpers/factories';
import {
  advanceMinutes,
  installFakeClock,
  launchServices,
  launchWithActiveSession,
  launchWithCompletedSession,
  launchWithRunningRod,
} from '../helpers/launchServices';

const THREE_RODS = [
  { id: 'rod-1', intervalMin: 45 },
  { id: 'rod-2', intervalMin: 10 },
  { id: 'rod-3' },
];

const getFirstRod = (store) => store.getState().rods[0];
const listTimerStates = (store) => store.getState().rods.map((rod) => rod.timerState);

beforeEach(installFakeClock);

describe('startRod', () => {
  it('schedules one reminder at the deadline when the rod is idle', async () => {
    const { timerService, adapters } = await launchWithActiveSession({
      rods: [{ id: 'rod-1', bait: 'Tiger nuts', distanceCm: 8500, intervalMin: 45 }],
    });

    await timerService.startRod('rod-1');

    expect(adapters.reminders.listPending()).toEqual([
      {
        rodId: 'rod-1',
        fireAt: parseTime('2026-10-10 06:45'),
        title: 'Recast rod 1',
        body: 'Tiger nuts · 85 m · interval 45 min',
      },
    ]);
  });

  it('keeps the other deadlines when a second rod starts', async () => {
    const { timerService, store } = await launchWithRunningRod({ rods: THREE_RODS });
    advanceMinutes(5);

    await timerService.startRod('rod-2');

    expect(store.getState().rods).toMatchObject([
      { endsAt: parseTime('2026-10-10 06:45') },
      { endsAt: parseTime('2026-10-10 06:15') },
      { endsAt: null },
    ]);
  });

  it('leaves one reminder when Recast is tapped twice', async () => {
    const { timerService, adapters } = await launchWithRunningRod();
    advanceMinutes(5);

    await Promise.all([timerService.startRod('rod-1'), timerService.startRod('rod-1')]);

    expect(adapters.reminders.listPending()).toMatchObject([
      { fireAt: parseTime('2026-10-10 06:50') },
    ]);
  });

  it('dismisses the delivered reminder when a due rod is recast', async () => {
    const { timerService, adapters } = await launchWithRunningRod();
    advanceMinutes(46);
    const cancelSpy = jest.spyOn(adapters.reminders, 'cancel');

    await timerService.startRod('rod-1');

    expect(cancelSpy).toHaveBeenCalledWith('rod-rod-1');
  });

  it('keeps counting down when the app is relaunched', async () => {
    const { adapters } = await launchWithRunningRod();
    advanceMinutes(43);

    const { store } = await launchServices(adapters);

    expect(getRemainingSeconds(getFirstRod(store), Date.now())).toBe(120);
  });

  it('keeps the revision when a cast is recorded', async () => {
    const { store } = await launchWithRunningRod();

    expect(store.getState().revision).toBe(0);
  });

  it('starts no timer when the session is completed', async () => {
    const { timerService, sessionService, session, rods } = await launchWithCompletedSession();

    await timerService.startRod(rods[0].id);

    expect(await sessionService.getSessionLog(session.id)).toMatchObject({
      rods: [{ timerState: 'idle' }],
    });
  });
});

describe('pauseRod', () => {
  it('cancels the reminder when the rod is running', async () => {
    const { timerService, adapters } = await launchWithRunningRod();

    await timerService.pauseRod('rod-1');

    expect(adapters.reminders.listPending()).toEqual([]);
  });

  it('keeps the delivered reminder when the rod is due', async () => {
    const { timerService, adapters } = await launchWithRunningRod();
    advanceMinutes(45);

    await timerService.pauseRod('rod-1');

    expect(adapters.reminders.listDelivered()).toMatchObject([{ rodId: 'rod-1' }]);
  });
});

describe('resumeRod', () => {
  it('delays the reminder by the length of the pause when the rod is paused', async () => {
    const { timerService, adapters } = await launchWithRunningRod();
    advanceMinutes(40);
    await timerService.pauseRod('rod-1');
    advanceMinutes(10);

    await timerService.resumeRod('rod-1');

    expect(adapters.reminders.listPending()).toMatchObject([
      { fireAt: parseTime('2026-10-10 06:55') },
    ]);
  });
});

describe('pauseAllRods', () => {
  it('pauses only the running rods when another is idle', async () => {
    const { timerService, store } = await launchWithRunningRod({ rods: THREE_RODS });
    await timerService.startRod('rod-2');

    await timerService.pauseAllRods();

    expect(listTimerStates(store)).toEqual(['paused', 'paused', 'idle']);
  });

  it('skips a rod when it is due', async () => {
    const { timerService, store } = await launchWithRunningRod({ rods: THREE_RODS });
    await timerService.startRod('rod-2');
    advanceMinutes(10);

    await timerService.pauseAllRods();

    expect(store.getState().rods[1].endsAt).toBe(parseTime('2026-10-10 06:10'));
  });
});

describe('resumeAllRods', () => {
  it('resumes only the paused rods when another is idle', async () => {
    const { timerService, store } = await launchWithRunningRod({ rods: THREE_RODS });
    await timerService.startRod('rod-2');
    await timerService.pauseAllRods();

    await timerService.resumeAllRods();

    expect(listTimerStates(store)).toEqual(['running', 'running', 'idle']);
  });
});

describe('recastFromReminder', () => {
  const FIRE_AT = parseTime('2026-10-10 06:45');

  it('restarts the interval when the app was killed since the reminder', async () => {
    const { adapters } = await launchWithRunningRod();
    advanceMinutes(60);
    const { timerService, store } = await launchServices(adapters);

    await timerService.recastFromReminder('rod-1', FIRE_AT);

    expect(getFirstRod(store).endsAt).toBe(parseTime('2026-10-10 07:45'));
  });

  it.each([
    ['the action has already run', (app) => app.timerService.recastFromReminder('rod-1', FIRE_AT)],
    ['the rod was recast', (app) => app.timerService.startRod('rod-1')],
    ['the rod was paused', (app) => app.timerService.pauseRod('rod-1')],
    ['the rod was deleted', (app) => app.rodService.removeRod('rod-1')],
    ['the session has ended', (app) => app.sessionEndService.endSession()],
  ])('recasts nothing when %s', async (_, runEarlierCommand) => {
    const app = await launchWithRunningRod();
    advanceMinutes(44);
    await runEarlierCommand(app);

    expect(await app.timerService.recastFromReminder('rod-1', FIRE_AT)).toEqual([]);
  });
});

describe('a clock that is set back 3 hours while a 45-minute timer runs', () => {
  const launchAndSetClockBack = async () => {
    const app = await launchWithRunningRod();
    jest.setSystemTime(parseTime('2026-10-10 03:00'));
    return app;
  };

  it('leaves 45 minutes when the timer has not been aligned yet', async () => {
    const { store } = await launchAndSetClockBack();

    expect(getRemainingSeconds(getFirstRod(store), Date.now())).toBe(2700);
  });

  it('stores 45 minutes when the rod is paused', async () => {
    const { timerService, store } = await launchAndSetClockBack();

    await timerService.pauseRod('rod-1');

    expect(getFirstRod(store).remainingMs).toBe(2_700_000);
  });

  it('moves the reminder when the timers are aligned', async () => {
    const { timerService, adapters } = await launchAndSetClockBack();

    await timerService.alignTimersWithClock();

    expect(adapters.reminders.listPending()).toMatchObject([
      { fireAt: parseTime('2026-10-10 03:45') },
    ]);
  });
});
