import { listCasts } from '../../database/casts';
import { NOW, parseTime } from '../helpers/factories';
import { advanceMinutes, installFakeClock, launchWithRunningRod } from '../helpers/launchServices';
import { listCastPeriods } from '../helpers/listCastPeriods';

let app;

const buildLostBite = () => ({
  ...app.biteService.buildUnsavedBite(app.session, app.rods[0]),
  lost: true,
});

beforeEach(async () => {
  installFakeClock();
  app = await launchWithRunningRod({
    swim: 'Dam wall',
    rods: [{ id: 'rod-1', bait: 'Maize', spot: 'Reeds' }],
  });
  advanceMinutes(20);
});

describe('the casts of a rod that was started at 06:00, at 06:20', () => {
  it('hold the setup and the UTC offset when the rod has only been started', async () => {
    expect(await listCasts(app.database, app.session.id)).toMatchObject([
      {
        startAt: NOW,
        endAt: null,
        utcOffsetMin: 120,
        isSetupChange: false,
        bait: 'Maize',
        hook: 'Wide gape 6',
        distanceCm: 8500,
        spot: 'Reeds',
        swim: 'Dam wall',
      },
    ]);
  });

  it.each([
    ['its card', () => app.timerService.startRod('rod-1')],
    [
      'its reminder',
      () => app.timerService.recastFromReminder('rod-1', parseTime('2026-10-10 06:45')),
    ],
  ])('gain one when the rod is recast from %s', async (_, recastRod) => {
    await recastRod();

    expect(await listCastPeriods(app)).toEqual([
      '06:00:00 to 06:20:00: Maize',
      '06:20:00 to open: Maize',
    ]);
  });

  it.each([
    ['the rod is reeled in', () => app.timerService.reelInRods(['rod-1'])],
    ['the session ends', () => app.sessionEndService.endSession()],
  ])('end when %s', async (_, runCommand) => {
    await runCommand();

    expect(await listCastPeriods(app)).toEqual(['06:00:00 to 06:20:00: Maize']);
  });

  it.each([
    ['the rod is paused', () => app.timerService.pauseRod('rod-1')],
    ['the timer is extended', () => app.timerService.extendRods(['rod-1'], 5)],
    ['the rod is left out', () => app.timerService.leaveRodsOut(['rod-1'], '09:00')],
    ['a bite is saved', () => app.biteService.saveBite(buildLostBite())],
    ['a bite is postponed', () => app.biteService.postponeBite(buildLostBite())],
  ])('stay the same when %s', async (_, runCommand) => {
    await runCommand();

    expect(await listCastPeriods(app)).toEqual(['06:00:00 to open: Maize']);
  });

  it('omit the time out of the water when the rod is reeled in and started again', async () => {
    await app.timerService.reelInRods(['rod-1']);
    advanceMinutes(10);

    await app.timerService.startRod('rod-1');

    expect(await listCastPeriods(app)).toEqual([
      '06:00:00 to 06:20:00: Maize',
      '06:30:00 to open: Maize',
    ]);
  });

  it('lose their future part when a clock that was a year ahead has been corrected', async () => {
    jest.setSystemTime(parseTime('2027-10-10 06:20'));
    await app.timerService.startRod('rod-1');
    jest.setSystemTime(parseTime('2026-10-10 06:30'));

    await app.timerService.startRod('rod-1');

    expect(await listCastPeriods(app)).toEqual([
      '06:00:00 to 06:30:00: Maize',
      '06:30:00 to 06:30:00: Maize',
      '06:30:00 to open: Maize',
    ]);
  });

  it('keep their times when the rod is recast with the clock before the session', async () => {
    await app.timerService.reelInRods(['rod-1']);
    jest.setSystemTime(parseTime('2001-01-01 00:00'));

    await app.timerService.startRod('rod-1');

    expect(await listCastPeriods(app)).toEqual([
      '06:00:00 to 06:20:00: Maize',
      '06:20:00 to open: Maize',
    ]);
  });
});
