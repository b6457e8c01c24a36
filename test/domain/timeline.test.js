import { getTimelinePosition, listMidnights } from '../../domain/timeline';
import { buildSession, parseTime, parseZonedTime } from '../helpers/factories';

describe('getTimelinePosition', () => {
  it.each([
    [0, 900],
    [0.25, 1250],
    [1, 2100],
  ])('returns %d when the time is %i in a session from 1000 to 2000', (expectedPosition, time) => {
    expect(getTimelinePosition(time, { startAt: 1000, endAt: 2000 })).toBe(expectedPosition);
  });

  it('returns the middle when the session has no duration', () => {
    expect(getTimelinePosition(1000, { startAt: 1000, endAt: 1000 })).toBe(0.5);
  });
});

describe('listMidnights', () => {
  it('returns none when the session is within one day', () => {
    const session = buildSession({
      startAt: parseTime('2026-06-01 08:00'),
      endAt: parseTime('2026-06-01 20:00'),
    });

    expect(listMidnights(session, 3)).toEqual([]);
  });

  it('returns every second local midnight when four span a DST change and two fit', () => {
    const session = buildSession({
      startAt: parseTime('2026-10-23 16:00'),
      endAt: parseTime('2026-10-27 09:00'),
    });

    expect(listMidnights(session, 2)).toEqual([
      parseZonedTime('2026-10-24 00:00'),
      parseZonedTime('2026-10-26 00:00'),
    ]);
  });
});
