import { t } from '@lingui/core/macro';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { getActiveLanguage, LANGUAGES } from './language';
import { ClockFormat } from './time';
import { getLocalDate } from './zonedTime';

const MINUTES_PER_HOUR = 60;

/** Formats `zonedTime` with a date-fns `pattern`, by default in the active language. */
export const formatPattern = (zonedTime, pattern, language = getActiveLanguage()) => {
  const { dateLocale, dayPattern } = LANGUAGES[language];
  return format(getLocalDate(zonedTime), pattern.replace(/\bd\b/, dayPattern), {
    locale: dateLocale,
  });
};

/** Formats a time of day. "am" and "pm" stay English, because "przed poł." overflows a label. */
export const formatClockPattern = (zonedTime, pattern) => format(getLocalDate(zonedTime), pattern);

/** Formats as "16:20" or "4:20 pm". */
export const formatClockTime = (zonedTime, clockFormat) =>
  formatClockPattern(zonedTime, clockFormat === ClockFormat.HOURS_24 ? 'HH:mm' : 'h:mm aaa');

/** Formats as "9 Oct 2026". */
export const formatCalendarDate = (zonedTime, language) =>
  formatPattern(zonedTime, 'd MMM yyyy', language);

/** Formats as "Fri". */
export const formatWeekday = (zonedTime) => formatPattern(zonedTime, 'EEE');

/** Formats as "Fri 9 Oct". */
export const formatWeekdayDate = (zonedTime) => formatPattern(zonedTime, 'EEE d MMM');

/** Formats as "9 Oct 16:20". */
export const formatDayAndTime = (zonedTime, clockFormat) =>
  `${formatPattern(zonedTime, 'd MMM')} ${formatClockTime(zonedTime, clockFormat)}`;

/** Formats as "Today 16:20" on the day of the instant `now`, otherwise as "9 Oct 16:20". */
export const formatRelativeDayAndTime = (zonedTime, now, clockFormat) => {
  const clockTime = formatClockTime(zonedTime, clockFormat);
  return isSameDay(getLocalDate(zonedTime), getLocalDate({ ...zonedTime, time: now }))
    ? t`Today ${clockTime}`
    : formatDayAndTime(zonedTime, clockFormat);
};

/** Formats two zoned times as "9–11 Oct 2026", stating a shared month or year once. */
export const formatDateRange = (start, end) => {
  const startDate = getLocalDate(start);
  const endDate = getLocalDate(end);
  const endText = formatCalendarDate(end);
  if (isSameDay(startDate, endDate)) {
    return endText;
  }
  if (isSameMonth(startDate, endDate)) {
    return `${formatPattern(start, 'd')}–${endText}`;
  }
  if (isSameYear(startDate, endDate)) {
    return `${formatPattern(start, 'd MMM')} – ${endText}`;
  }
  return `${formatCalendarDate(start)} – ${endText}`;
};

/** Formats as "45 min", "2 h" or "14 h 32 min". These unit symbols suit every language. */
export const formatMinutes = (totalMinutes) => {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};
