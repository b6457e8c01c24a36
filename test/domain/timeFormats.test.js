import {
  formatClockTime,
  formatDateRange,
  formatMinutes,
  formatRelativeDayAndTime,
} from '../../domain/timeFormats';
import { parseTime, parseZonedTime } from '../helpers/factories';

describe('formatClockTime', () => {
  it.each([
    ['16:20', '24h'],
    ['4:20 pm', '12h'],
  ])('returns the local time %s when the clock format is %s', (expectedText, clockFormat) => {
    expect(formatClockTime(parseZonedTime('2026-10-09 14:20Z'), clockFormat)).toBe(expectedText);
  });
});

describe('formatRelativeDayAndTime', () => {
  it.each([
    ['Today 00:00', '2026-10-10 00:00'],
    ['9 Oct 23:59', '2026-10-09 23:59'],
  ])('returns %p when today is 10 October', (expectedText, time) => {
    const now = parseTime('2026-10-10 06:00');

    expect(formatRelativeDayAndTime(parseZonedTime(time), now, '24h')).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['9 Oct 2026', '2026-10-09 00:00', '2026-10-09 23:59'],
    ['9–11 Oct 2026', '2026-10-09 16:00', '2026-10-11 09:00'],
    ['30 Sep – 1 Oct 2026', '2026-09-30 16:00', '2026-10-01 09:00'],
    ['31 Dec 2025 – 1 Jan 2026', '2025-12-31 16:00', '2026-01-01 00:30'],
  ])('returns %p when the range is %s to %s', (expectedText, start, end) => {
    expect(formatDateRange(parseZonedTime(start), parseZonedTime(end))).toBe(expectedText);
  });
});

describe('formatMinutes', () => {
  it.each([
    ['0 min', 0],
    ['59 min', 59],
    ['2 h', 120],
    ['168 h 5 min', 10_085],
  ])('returns %p when the duration is %i minutes', (expectedText, minutes) => {
    expect(formatMinutes(minutes)).toBe(expectedText);
  });
});
