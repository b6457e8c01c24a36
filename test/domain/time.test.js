import {
  applyPickedTime,
  formatClockTime,
  formatDateRange,
  formatMinutes,
  formatRelativeDayAndTime,
  getElapsedMinutes,
} from '../../domain/time';
import { parseTime } from '../helpers/factories';

describe('formatClockTime', () => {
  it.each([
    ['16:20', '24h'],
    ['4:20 pm', '12h'],
  ])('returns the local time %s when the clock format is %s', (expectedText, clockFormat) => {
    expect(formatClockTime(parseTime('2026-10-09 14:20Z'), clockFormat)).toBe(expectedText);
  });
});

describe('formatRelativeDayAndTime', () => {
  it.each([
    ['Today 00:00', '2026-10-10 00:00'],
    ['9 Oct 23:59', '2026-10-09 23:59'],
  ])('returns %p when today is 10 October', (expectedText, time) => {
    const now = parseTime('2026-10-10 06:00');

    expect(formatRelativeDayAndTime(parseTime(time), now, '24h')).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['9 Oct 2026', '2026-10-09 00:00', '2026-10-09 23:59'],
    ['9–11 Oct 2026', '2026-10-09 16:00', '2026-10-11 09:00'],
    ['30 Sep – 1 Oct 2026', '2026-09-30 16:00', '2026-10-01 09:00'],
    ['31 Dec 2025 – 1 Jan 2026', '2025-12-31 16:00', '2026-01-01 00:30'],
  ])('returns %p when the range is %s to %s', (expectedText, start, end) => {
    expect(formatDateRange(parseTime(start), parseTime(end))).toBe(expectedText);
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

describe('applyPickedTime', () => {
  it.each([
    ['2026-06-01 10:00:37', '2026-06-01 10:00'],
    ['2026-10-25 02:30+01:00', '2026-10-25 02:30+02:00'],
  ])('keeps %s when the picker reports %s', (currentTime, pickedTime) => {
    expect(applyPickedTime(parseTime(currentTime), parseTime(pickedTime))).toBe(
      parseTime(currentTime),
    );
  });

  it('drops the seconds when the minute has changed', () => {
    const time = applyPickedTime(
      parseTime('2026-06-01 10:00:37'),
      parseTime('2026-06-01 10:05:37'),
    );

    expect(time).toBe(parseTime('2026-06-01 10:05:00'));
  });
});
