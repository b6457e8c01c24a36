import { getLeaveOutDeadline } from '../../domain/leaveOut';
import { parseTime } from '../helpers/factories';

describe('getLeaveOutDeadline for 07:00', () => {
  it.each([
    ['2026-10-10 07:00', 'that time is still ahead today', '2026-10-10 01:30'],
    ['2026-10-11 07:00', 'that time has passed today', '2026-10-10 22:00'],
    ['2026-10-11 07:00', 'it is that time now', '2026-10-10 07:00'],
    ['2026-10-25 07:00', 'DST ends during the night', '2026-10-24 22:00'],
    ['2026-10-25 06:10', 'that time is over 24 hours ahead', '2026-10-24 07:10'],
  ])('returns %s when %s', (expectedDeadline, _, now) => {
    expect(getLeaveOutDeadline('07:00', parseTime(now))).toBe(parseTime(expectedDeadline));
  });
});
