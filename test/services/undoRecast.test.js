import { parseTime } from '../helpers/factories';
import { advanceMinutes, installFakeClock, launchWithRunningRod } from '../helpers/launchServices';
import { listCastPeriods } from '../helpers/listCastPeriods';

const FIRST_DEADLINE = parseTime('2026-10-10 06:45');

let app;

const getFirstRod = () => app.store.getState().rods[0];
const advanceSeconds = (seconds) => jest.advanceTimersByTime(seconds * 1000);
const recastRod = () => app.timerService.startRod('rod-1');
const undoRecast = () => app.timerService.undoRecast('rod-1');
const changeBait = () => app.rodService.editRod('rod-1', { bait: 'Worm' });

beforeEach(async () => {
  installFakeClock();
  app = await launchWithRunningRod({
    rods: [{ id: 'rod-1', bait: 'Maize', intervalMin: 45 }, { id: 'rod-2' }],
  });
  advanceMinutes(20);
});

describe('the timer after undoRecast', () => {
  it('has its earlier reminder when the rod was running', async () => {
    await recastRod();

    await undoRecast();

    expect(app.adapters.reminders.listPending()).toMatchObject([{ fireAt: FIRST_DEADLINE }]);
  });

  it('has its remaining time when the rod was paused', async () => {
    await app.timerService.pauseRod('rod-1');
    await recastRod();

    await undoRecast();

    expect(getFirstRod()).toMatchObject({ timerState: 'paused', remainingMs: 1_500_000 });
  });

  it('is due without a new reminder when the rod was due', async () => {
    advanceMinutes(30);
    await recastRod();

    await undoRecast();

    expect(getFirstRod().endsAt).toBe(FIRST_DEADLINE);
    expect(app.adapters.reminders.listPending()).toEqual([]);
  });

  it('has its earlier deadline when the recast came from the reminder', async () => {
    advanceMinutes(30);
    await app.timerService.recastFromReminder('rod-1', FIRST_DEADLINE);

    await undoRecast();

    expect(getFirstRod().endsAt).toBe(FIRST_DEADLINE);
  });

  it.each([
    ['another Recast', recastRod],
    ['Pause', () => app.timerService.pauseRod('rod-1')],
    ['a Start of another rod', () => app.timerService.startRod('rod-2')],
    ['a change of bait', changeBait],
  ])('is the one before the first tap when %s followed it', async (_, runCommand) => {
    await recastRod();
    advanceSeconds(10);
    await runCommand();
    advanceSeconds(9);

    await undoRecast();

    expect(getFirstRod().endsAt).toBe(FIRST_DEADLINE);
  });

  it('stays when 20 seconds have passed', async () => {
    await recastRod();
    advanceSeconds(20);

    await undoRecast();

    expect(getFirstRod().endsAt).toBe(parseTime('2026-10-10 07:05'));
  });

  it('is that of the previous recast when that one can no longer be undone', async () => {
    await recastRod();
    advanceMinutes(1);
    await recastRod();

    await undoRecast();

    expect(getFirstRod().endsAt).toBe(parseTime('2026-10-10 07:05'));
  });

  it('stays idle when the rod was reeled in after the recast', async () => {
    await recastRod();
    await app.timerService.reelInRods(['rod-1']);

    await undoRecast();

    expect(getFirstRod().timerState).toBe('idle');
  });
});

describe('the setup after undoRecast', () => {
  it('keeps the new bait when the rod was edited after the recast', async () => {
    await recastRod();
    await changeBait();

    await undoRecast();

    expect(getFirstRod().bait).toBe('Worm');
  });
});

describe('the casts after undoRecast', () => {
  it('are the earlier open cast when Recast was tapped twice', async () => {
    await recastRod();
    await recastRod();

    await undoRecast();

    expect(await listCastPeriods(app)).toEqual(['06:00:00 to open: Maize']);
  });

  it('keep the earlier cast when Undo is tapped twice', async () => {
    await recastRod();

    await Promise.all([undoRecast(), undoRecast()]);

    expect(await listCastPeriods(app)).toEqual(['06:00:00 to open: Maize']);
  });

  it('keep a change of bait when it lies between the undone taps', async () => {
    await recastRod();
    advanceSeconds(5);
    await changeBait();
    advanceSeconds(5);
    await recastRod();

    await undoRecast();

    expect(await listCastPeriods(app)).toEqual([
      '06:00:00 to 06:20:05: Maize',
      '06:20:05 to open: Worm',
    ]);
  });
});
