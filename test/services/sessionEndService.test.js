import { parseTime } from '../helpers/factories';
import {
  advanceMinutes,
  installFakeClock,
  launchWithActiveSession,
} from '../helpers/launchServices';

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

  it('keeps the end time when it is called again', async () => {
    const { sessionService, sessionEndService, session } = await launchWithActiveSession();
    await sessionEndService.endSession();
    advanceMinutes(5);

    await sessionEndService.endSession();

    const log = await sessionService.getSessionLog(session.id);
    expect(log.session.endAt).toBe(parseTime('2026-10-10 06:00'));
  });
});
