import { getElapsedMinutes } from '../../domain/time';
import { parseTime } from '../helpers/factories';

describe('getElapsedMinutes', () => {
  it.each([
    [0, '59 seconds have passed', '2026-06-01 10:00:00', '2026-06-01 10:00:59'],
    [120, 'DST starts between 01:00 and 04:00', '2026-03-29 01:00', '2026-03-29 04:00'],
    [240, 'DST ends between 01:00 and 04:00', '2026-10-25 01:00', '2026-10-25 04:00'],
    [0, 'the clock was set back', '2026-06-01 10:00', '2026-06-01 09:00'],
  ])('returns %i when %s', (expectedMinutes, _, start, end) => {
    expect(getElapsedMinutes(parseTime(start), parseTime(end))).toBe(expectedMinutes);
  });
});
