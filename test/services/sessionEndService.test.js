import { parseTime, parseZonedTime } from '../helpers/factories';
import {
  advanceMinutes,
  installFakeClock,
  launchWithActiveSession,
} from '../helpers/launchServices';
import { listCastPeriods } from '../helpers/listCastPeriods';

beforeEach(installFakeClock);

describe('endSession', () => {
  it('completes the session with idle rods when a timer is running', async () => {
    const { sessionService, sessionEndService, timerService, session, rods } =
      await launchWithActiveSession();
    await timerService.startRod(rods[0].id);

    await sessionEndService.endSession();

    expect(await sessionService.getSessionLog(session.id)).toMatchObject({
      session: { status: 'completed' },
      rods: [{ timerState: 'idle', endsAt: null, notificationId: null }],
    });
  });

  it('removes both reminders when one is pending and one is delivered', async () => {
    const { sessionEndService, timerService, adapters, rods } = await launchWithActiveSession({
      rods: [{ intervalMin: 1 }, { intervalMin: 45 }],
    });
    await timerService.startRod(rods[0].id);
    await timerService.startRod(rods[1].id);
    advanceMinutes(2);

    await sessionEndService.endSession();

    expect(adapters.reminders.listPending()).toEqual([]);
    expect(adapters.reminders.listDelivered()).toEqual([]);
  });

  it.each([
    ['now', '2026-10-10 06:00', { startAt: parseTime('2026-10-10 05:00') }],
    ['the start', '2026-10-10 07:00', { startAt: parseTime('2026-10-10 07:00') }],
    ['the last bite', '2026-10-10 08:00', { bites: [{ caughtAt: parseTime('2026-10-10 08:00') }] }],
  ])('ends at %s when that is the latest time', async (_, expectedEnd, overrides) => {
    const { sessionService, sessionEndService, session } = await launchWithActiveSession(overrides);

    await sessionEndService.endSession();

    const log = await sessionService.getSessionLog(session.id);
    expect(log.session.endAt).toBe(parseTime(expectedEnd));
  });

  it('ends the session and its open cast at the chosen time when one is given', async () => {
    const app = await launchWithActiveSession({ casts: [{ bait: 'Maize' }] });

    await app.sessionEndService.endSession(parseZonedTime('2026-10-09 17:30'));

    const log = await app.sessionService.getSessionLog(app.session.id);
    expect(log.session.endAt).toBe(parseTime('2026-10-09 17:30'));
    expect(await listCastPeriods(app)).toEqual(['16:20:00 to 17:30:00: Maize']);
  });

  it('keeps the end time when it is called again', async () => {
    const { sessionService, sessionEndService, session } = await launchWithActiveSession();
    await sessionEndService.endSession();
    advanceMinutes(5);

    await sessionEndService.endSession();

    const log = await sessionService.getSessionLog(session.id);
    expect(log.session.endAt).toBe(parseTime('2026-10-10 06:00'));
  });
});

describe('getEndSummary', () => {
  const TWELVE_HOURS_AGO = parseTime('2026-10-09 18:00');
  const EARLIER = parseTime('2026-10-09 17:59');
  const buildDueRod = (endsAt) => ({ timerState: 'running', endsAt, durationMs: 60_000 });

  it('reports a forgotten session when its last cast, bite and deadline are over 12 hours old', async () => {
    const { sessionEndService } = await launchWithActiveSession({
      rods: [buildDueRod(EARLIER)],
      casts: [{ startAt: parseTime('2026-10-09 17:00') }],
      bites: [{ caughtAt: parseTime('2026-10-09 17:30') }],
    });

    expect(await sessionEndService.getEndSummary()).toMatchObject({
      isForgotten: true,
      lastActivity: parseZonedTime('2026-10-09 17:30'),
    });
  });

  it('reports Reel in as the last activity when it follows the last bite', async () => {
    const { sessionEndService } = await launchWithActiveSession({
      casts: [{ endAt: parseTime('2026-10-09 17:45') }],
      bites: [{ caughtAt: parseTime('2026-10-09 17:30') }],
    });

    const { lastActivity } = await sessionEndService.getEndSummary();

    expect(lastActivity).toEqual(parseZonedTime('2026-10-09 17:45'));
  });

  it.each([
    ['start', { startAt: TWELVE_HOURS_AGO }],
    ['last cast', { casts: [{ startAt: TWELVE_HOURS_AGO }] }],
    ['last Reel in', { casts: [{ endAt: TWELVE_HOURS_AGO }] }],
    ['last bite', { bites: [{ caughtAt: TWELVE_HOURS_AGO }] }],
    ['unfinished bite', { drafts: [{ caughtAt: TWELVE_HOURS_AGO }] }],
    ['last deadline', { rods: [buildDueRod(TWELVE_HOURS_AGO)] }],
  ])('reports no forgotten session when its %s is 12 hours old', async (_, overrides) => {
    const { sessionEndService } = await launchWithActiveSession(overrides);

    expect(await sessionEndService.getEndSummary()).toMatchObject({ isForgotten: false });
  });
});
