import { createSessionForm } from '../../domain/forms/sessionForm';
import { findSessionMove, moveRecords } from '../../domain/sessionMove';
import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time';
import { buildBite, buildCast, buildSession, NOW, parseTime } from '../helpers/factories';

const buildTimes = (startText, endText) =>
  buildSession({ startAt: parseTime(startText), endAt: parseTime(endText) });

const buildActiveSession = (startText) =>
  buildSession({ status: 'active', startAt: parseTime(startText), endAt: null });

describe('findSessionMove', () => {
  const log = {
    session: buildTimes('2026-05-01 08:00:37', '2026-05-01 20:00'),
    bites: [buildBite({ caughtAt: parseTime('2026-05-01 18:00') })],
    casts: [],
  };

  it.each([
    ['both dates are a day earlier', '2026-04-30 08:00', '2026-04-30 20:00', -MS_PER_DAY],
    ['the start is also an hour earlier', '2026-04-30 07:00', '2026-04-30 20:00', -MS_PER_DAY],
    ['both times are 3 hours earlier', '2026-05-01 05:00', '2026-05-01 17:00', -3 * MS_PER_HOUR],
  ])('returns the shift of the bites when %s', (_, startText, endText, expectedShiftMs) => {
    expect(findSessionMove(log, buildTimes(startText, endText), NOW).shiftMs).toBe(expectedShiftMs);
  });

  it('moves the end too when only the start date was edited', () => {
    const move = findSessionMove(log, buildTimes('2026-05-08 08:00', '2026-05-01 20:00'), NOW);

    expect(move.details.endAt).toBe(parseTime('2026-05-08 20:00'));
  });

  it('moves the end too when the length is unknown and the start was set to the last day', () => {
    const session = {
      ...buildTimes('2026-05-01 22:00', '2026-05-02 05:00'),
      hasKnownLength: false,
    };
    const bites = [
      buildBite({ caughtAt: session.startAt }),
      buildBite({ caughtAt: session.endAt }),
    ];
    const { defaultValues, buildResult } = createSessionForm(session, bites, {});
    const start = { time: parseTime('2026-05-02 22:00'), utcOffsetMin: 120 };
    const details = buildResult({ ...defaultValues, start });

    const move = findSessionMove({ session, bites, casts: [] }, details, NOW);

    expect(move.details.endAt).toBe(parseTime('2026-05-03 05:00'));
  });

  it.each([
    ['the times still include the bite', '2026-05-01 09:00', '2026-05-01 19:00'],
    ['the moved bite would be after the new end', '2026-04-30 08:00', '2026-04-30 09:00'],
    ['the moved session would end in the future', '2026-10-10 05:00', '2026-05-01 20:00'],
  ])('returns null when %s', (_, startText, endText) => {
    expect(findSessionMove(log, buildTimes(startText, endText), NOW)).toBeNull();
  });

  it('returns a move when a blank has casts', () => {
    const cast = buildCast({ startAt: log.session.startAt, endAt: log.session.endAt });
    const details = buildTimes('2026-04-30 08:00', '2026-04-30 20:00');

    expect(findSessionMove({ ...log, bites: [], casts: [cast] }, details, NOW)).not.toBeNull();
  });

  it('returns null when the active session is extended to the day before', () => {
    const activeLog = {
      session: buildActiveSession('2026-10-09 16:20'),
      bites: [buildBite()],
      casts: [],
    };

    expect(findSessionMove(activeLog, buildActiveSession('2026-10-08 16:20'), NOW)).toBeNull();
  });

  it('returns a move when the active session was started with the clock a year ahead', () => {
    const session = buildActiveSession('2027-10-09 16:20');
    const activeLog = { session, bites: [], casts: [buildCast({ startAt: session.startAt })] };

    const move = findSessionMove(activeLog, buildActiveSession('2026-10-09 16:20'), NOW);

    expect(move.shiftMs).toBe(-365 * MS_PER_DAY);
  });
});

describe('moveRecords', () => {
  const moveBite = (bite, shiftMs) => moveRecords({ bites: [bite], casts: [] }, shiftMs).bites[0];

  it('keeps the clock reading when a bite moves into winter time', () => {
    const bite = buildBite({ caughtAt: parseTime('2025-10-19 05:40') });

    expect(moveBite(bite, 7 * MS_PER_DAY)).toMatchObject({
      caughtAt: parseTime('2025-10-26 05:40'),
      utcOffsetMin: 60,
    });
  });

  it('keeps the offset when the bite is from another zone', () => {
    const bite = buildBite({ caughtAt: parseTime('2025-10-19 05:40+09:00'), utcOffsetMin: 540 });

    expect(moveBite(bite, 7 * MS_PER_DAY)).toMatchObject({
      caughtAt: parseTime('2025-10-26 05:40+09:00'),
      utcOffsetMin: 540,
    });
  });

  it('leaves a bite at noon when it has no time and the shift is 27 hours', () => {
    const bite = buildBite({ caughtAt: parseTime('2025-10-25 12:00'), hasTime: false });

    expect(moveBite(bite, 27 * MS_PER_HOUR).caughtAt).toBe(parseTime('2025-10-26 12:00'));
  });

  it('never ends a cast before its start when it spans the repeated DST hour', () => {
    const cast = buildCast({
      startAt: parseTime('2025-10-26 02:45+02:00'),
      endAt: parseTime('2025-10-26 02:15+01:00'),
    });

    const { casts } = moveRecords({ bites: [], casts: [cast] }, MS_PER_DAY);

    expect(casts).toMatchObject([
      { startAt: parseTime('2025-10-27 02:45'), endAt: parseTime('2025-10-27 02:45') },
    ]);
  });
});
