import { parseTime } from '../helpers/factories';
import { advanceMinutes, installFakeClock, launchWithRunningRod } from '../helpers/launchServices';

const ROD_IDS = ['running', 'due', 'paused', 'idle'];
const DUE_AT = parseTime('2026-10-10 06:10');

let app;

const listRodValues = (field) => app.store.getState().rods.map((rod) => rod[field]);

const getReminderTimes = () =>
  Object.fromEntries(
    app.adapters.reminders.listPending().map(({ rodId, fireAt }) => [rodId, fireAt]),
  );

// At 06:20 there is a rod in each timer state. The running one is due at 06:45.
beforeEach(async () => {
  installFakeClock();
  app = await launchWithRunningRod({
    rods: [{ id: 'running' }, { id: 'due', intervalMin: 10 }, { id: 'paused' }, { id: 'idle' }],
  });
  await app.timerService.startRod('due');
  await app.timerService.startRod('paused');
  await app.timerService.pauseRod('paused');
  advanceMinutes(20);
});

describe('extendRods', () => {
  it('adds to the deadline when the rod is running', async () => {
    await app.timerService.extendRods(['running'], 15);

    expect(getReminderTimes()).toEqual({ running: parseTime('2026-10-10 07:00') });
  });

  it('counts from now when the rod is due', async () => {
    await app.timerService.extendRods(['due'], 15);

    expect(getReminderTimes().due).toBe(parseTime('2026-10-10 06:35'));
  });

  it('skips a rod when it is paused or idle', async () => {
    await app.timerService.extendRods(['paused', 'idle'], 15);

    expect(getReminderTimes()).toEqual({ running: parseTime('2026-10-10 06:45') });
  });

  it('is not taken for a clock change when the time left exceeds the interval', async () => {
    await app.timerService.extendRods(['running'], 60);

    await app.timerService.alignTimersWithClock();

    expect(getReminderTimes()).toEqual({ running: parseTime('2026-10-10 07:45') });
  });
});

describe('extendFromReminder', () => {
  it('adds 10 minutes once when the response arrives twice', async () => {
    await app.timerService.extendFromReminder('due', DUE_AT);
    await app.timerService.extendFromReminder('due', DUE_AT);

    expect(getReminderTimes().due).toBe(parseTime('2026-10-10 06:30'));
  });
});

describe('leaveRodsOut', () => {
  it('runs every rod until the clock time when it is not idle', async () => {
    await app.timerService.leaveRodsOut(ROD_IDS, '05:00');

    const deadline = parseTime('2026-10-11 05:00');
    expect(getReminderTimes()).toEqual({ running: deadline, due: deadline, paused: deadline });
  });
});

describe('reelInRods', () => {
  it('makes only the chosen rods idle when others are out', async () => {
    await app.timerService.reelInRods(['due', 'paused']);

    expect(listRodValues('timerState')).toEqual(['running', 'idle', 'idle', 'idle']);
  });

  it('cancels the reminder when the rod is running', async () => {
    await app.timerService.reelInRods(['running']);

    expect(getReminderTimes()).toEqual({});
  });
});

describe('the intervals', () => {
  it.each([
    ['extended', () => app.timerService.extendRods(ROD_IDS, 60)],
    ['left out', () => app.timerService.leaveRodsOut(ROD_IDS, '05:00')],
    ['reeled in', () => app.timerService.reelInRods(ROD_IDS)],
  ])('stay when the rods are %s', async (_, runCommand) => {
    await runCommand();

    expect(listRodValues('intervalMin')).toEqual([45, 10, 45, 45]);
  });
});
