import { getTextKey } from '../../text';

const MINUTES_PER_HOUR = 60;
const MAX_OFFSET_MINUTES = 14 * MINUTES_PER_HOUR;

// Each captures the hour, then the minute and "a" or "p" where it has them.
const TIME_PATTERNS = [
  /^(\d{1,2}) ?[:h] ?(\d\d)(?::\d\d(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?|uhr|hrs|h)?$/,
  // "0.25" is excluded: a spreadsheet writes 06:00 that way.
  /^([1-9]|\d\d)\.(\d\d) ?(?:([ap])\.? ?m\.?|uhr|hrs|h)?$/,
  /^(\d{1,2})() ?(?:([ap])\.? ?m\.?|uhr|h)$/,
  /^(\d\d)(\d\d)$/,
];

const OFFSET_PATTERN = /^(?:z|utc|gmt)? ?(?:([+\-−]?)(\d{1,2})(?::?([0-5]\d)(?::00)?)?)?$/;

/** Returns the minutes since midnight in `cell`, or NaN when it is not a time of day. */
export const parseTimeOfDay = (cell) => {
  const text = getTextKey(cell);
  const match = TIME_PATTERNS.find((pattern) => pattern.test(text))?.exec(text);
  if (match === undefined) {
    return NaN;
  }
  const hour = Number(match[1]);
  const minute = Number(match[2]);
  const dayPeriod = match[3];
  if (minute >= MINUTES_PER_HOUR || hour > (dayPeriod ? 12 : 23)) {
    return NaN;
  }
  const periodStartHour = dayPeriod === 'p' ? 12 : 0;
  const hourOfDay = dayPeriod ? periodStartHour + (hour % 12) : hour;
  return hourOfDay * MINUTES_PER_HOUR + minute;
};

/** Returns the minutes east of Greenwich in "UTC+02:00", "+0200", "2" or "Z", otherwise NaN. */
export const parseUtcOffset = (cell) => {
  const text = getTextKey(cell);
  const match = OFFSET_PATTERN.exec(text);
  // "120" can be minutes as well as 1:20.
  if (match === null || /^\D*\d{3}$/.test(text)) {
    return NaN;
  }
  const [, sign, hours = 0, minutes = 0] = match;
  const offsetMin = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  if (offsetMin > MAX_OFFSET_MINUTES) {
    return NaN;
  }
  return sign === '-' || sign === '−' ? 0 - offsetMin : offsetMin;
};

/** Formats as "UTC+02:00". Without the prefix, a spreadsheet evaluates it. */
export const formatUtcOffset = (utcOffsetMin) => {
  const hours = Math.floor(Math.abs(utcOffsetMin) / MINUTES_PER_HOUR);
  const minutes = Math.abs(utcOffsetMin) % MINUTES_PER_HOUR;
  const digits = [hours, minutes].map((value) => String(value).padStart(2, '0')).join(':');
  return `UTC${utcOffsetMin < 0 ? '-' : '+'}${digits}`;
};
