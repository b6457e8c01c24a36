import { findCaptureTimeOffer } from '../../domain/captureTime';
import { buildSession, NOW, parseTime, parseZonedTime } from '../helpers/factories';

const SESSION = buildSession({
  startAt: parseTime('2026-10-09 08:00'),
  endAt: parseTime('2026-10-09 23:00'),
});
const CATCH_TIME = parseZonedTime('2026-10-09 12:00');

const findOffer = (clockTime, { utcOffsetMin = null, catchTime = CATCH_TIME } = {}) =>
  findCaptureTimeOffer(
    { localMs: Date.parse(`2026-10-09T${clockTime}Z`), utcOffsetMin },
    { catchTime, session: SESSION, now: NOW },
  );

describe('findCaptureTimeOffer', () => {
  it.each(['11:44', '12:16'])('offers %s when the bite is at 12:00', (clockTime) => {
    expect(findOffer(clockTime)).toEqual(parseZonedTime(`2026-10-09 ${clockTime}`));
  });

  it.each([
    ['15 minutes from the bite', '12:15'],
    ['before the session', '07:59'],
    ['after the session', '23:01'],
  ])('returns null when the photo was taken %s', (_, clockTime) => {
    expect(findOffer(clockTime)).toBeNull();
  });

  it('offers a time near noon when the bite has no time', () => {
    const catchTime = { ...CATCH_TIME, isDateOnly: true };

    expect(findOffer('12:05', { catchTime })).toEqual(parseZonedTime('2026-10-09 12:05'));
  });

  it('converts to the clock at the lake when the camera states another offset', () => {
    expect(findOffer('20:00', { utcOffsetMin: 60 })).toEqual(parseZonedTime('2026-10-09 21:00'));
  });

  it('reads a time without an offset on the clock at the lake when the phone is elsewhere', () => {
    const catchTime = { ...CATCH_TIME, utcOffsetMin: 60 };

    expect(findOffer('20:00', { catchTime })).toEqual({
      time: parseTime('2026-10-09 20:00+01:00'),
      utcOffsetMin: 60,
    });
  });
});
