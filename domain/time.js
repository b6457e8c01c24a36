import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

// Every `time`, `now` and `...At` value in the app is epoch milliseconds.

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

export const ClockFormat = Object.freeze({ HOURS_12: '12h', HOURS_24: '24h' });

/**
 * Returns the whole minutes since the epoch, the precision at which times are compared. date-fns
 * `startOfMinute` is an hour off in the repeated DST hour.
 */
export const getEpochMinute = (time) => Math.floor(time / MS_PER_MINUTE);

/** Formats as "16:20" or "4:20 pm". */
export const formatClockTime = (time, clockFormat) =>
  format(time, clockFormat === ClockFormat.HOURS_24 ? 'HH:mm' : 'h:mm aaa');

/** Formats as "9 Oct 2026". */
export const formatCalendarDate = (time) => format(time, 'd MMM yyyy');

/** Formats as "Fri". */
export const formatWeekday = (time) => format(time, 'EEE');

/** Formats as "Fri 9 Oct". */
export const formatWeekdayDate = (time) => format(time, 'EEE d MMM');

/** Formats as "9 Oct 16:20". */
export const formatDayAndTime = (time, clockFormat) =>
  `${format(time, 'd MMM')} ${formatClockTime(time, clockFormat)}`;

/** Formats as "Today 16:20" on the day of `now`, otherwise as "9 Oct 16:20". */
export const formatRelativeDayAndTime = (time, now, clockFormat) =>
  isSameDay(time, now)
    ? `Today ${formatClockTime(time, clockFormat)}`
    : formatDayAndTime(time, clockFormat);

/** Formats as "9–11 Oct 2026", stating a shared month or year once. */
export const formatDateRange = (startAt, endAt) => {
  const endDate = formatCalendarDate(endAt);
  if (isSameDay(startAt, endAt)) {
    return endDate;
  }
  if (isSameMonth(startAt, endAt)) {
    return `${format(startAt, 'd')}–${endDate}`;
  }
  if (isSameYear(startAt, endAt)) {
    return `${format(startAt, 'd MMM')} – ${endDate}`;
  }
  return `${formatCalendarDate(startAt)} – ${endDate}`;
};

/** Formats as "45 min", "2 h" or "14 h 32 min". */
export const formatMinutes = (totalMinutes) => {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};

/** Returns the whole minutes from `startAt` to `endAt`, or 0 when `endAt` is earlier. */
export const getElapsedMinutes = (startAt, endAt) =>
  Math.max(0, Math.floor((endAt - startAt) / MS_PER_MINUTE));

/**
 * Returns the value of a time field after the picker reports `pickedTime`. An unchanged selection
 * keeps `currentTime`, with its seconds and its side of a repeated DST hour.
 */
export const applyPickedTime = (currentTime, pickedTime) => {
  const pattern = 'yyyy-MM-dd HH:mm';
  const isUnchanged =
    currentTime !== null && format(currentTime, pattern) === format(pickedTime, pattern);
  return isUnchanged ? currentTime : getEpochMinute(pickedTime) * MS_PER_MINUTE;
};
