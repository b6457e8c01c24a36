import { MIN_YEAR } from '../../limits';
import { getTextKey } from '../../text';
import { isWeekdayWord, parseMonthWord } from './calendarWords';
import { parseTimeOfDay, parseUtcOffset } from './times';

export const DateOrder = Object.freeze({
  DAY_FIRST: 'dayFirst',
  MONTH_FIRST: 'monthFirst',
  YEAR_FIRST: 'yearFirst',
});

// A two-digit year from here on is in the 1900s.
const CENTURY_PIVOT = 50;

const DAY = '(\\d{1,2})(?:st|nd|rd|th|er)?';
const YEAR = "'?(\\d{4}|\\d\\d)";
// What follows a date: the Polish "r.", then a time after a separator or a preposition.
const SUFFIX = '(?: ?r\\.?)?(?:(?:t|,? (?:(?:at|um|a|o|-) )?|,)(\\d.*))?';

/**
 * `parts` names the three groups of `source`. `overrides` names them for each DateOrder in which
 * they differ, with null for an order that cannot read the layout.
 */
const defineLayout = (source, parts, overrides) => ({
  pattern: new RegExp(`^${source}${SUFFIX}$`),
  partsByOrder: { dayFirst: parts, monthFirst: parts, yearFirst: parts, ...overrides },
});

const LAYOUTS = [
  defineLayout('(\\d{4})[-/.](\\d{1,2}|[a-z]+)[-/.](\\d{1,2})', 'ymd'),
  defineLayout(`(\\d{1,2})\\. ?(\\d{1,2})\\. ?${YEAR}`, 'dmy'),
  defineLayout('(\\d\\d)-(\\d{1,2})-(\\d\\d)', 'dmy', { monthFirst: 'mdy', yearFirst: 'ymd' }),
  defineLayout(`(\\d{1,2})[-/ ](\\d{1,2})[-/ ]${YEAR}`, 'dmy', {
    monthFirst: 'mdy',
    yearFirst: null,
  }),
  defineLayout(`${DAY}(?: of)?[-/. ]{0,2}([a-z]+)[-/., ]{0,3}${YEAR}`, 'dmy'),
  // These two exclude "Apr 13-14", which is a range of days.
  defineLayout(`([a-z]+)[. ]{1,2}${DAY}[, ]{1,2}${YEAR}`, 'mdy'),
  defineLayout(`([a-z]+)\\.?[-/]${DAY}[-/]${YEAR}`, 'mdy'),
  defineLayout('(\\d{4})(\\d\\d)(\\d\\d)', 'ymd'),
];

const FIRST_WORD_PATTERN = /^([a-z]+)\.?,? (.*)$/;
const OFFSET_SUFFIX_PATTERN = / ?(z|utc|gmt|(?:utc|gmt)?[+-]\d\d:?\d\d)$/;

const parseYear = (digits) => {
  const year = Number(digits);
  if (digits.length === 4) {
    return year;
  }
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
};

/** Returns the start of the day in `match` as a clock reading, or null when no such day exists. */
const getDayStart = (match, parts) => {
  if (parts === null) {
    return null;
  }
  const getPart = (name) => match[parts.indexOf(name) + 1];
  const year = parseYear(getPart('y'));
  const month = Number(getPart('m')) || parseMonthWord(getPart('m'));
  const date = new Date(Date.UTC(year, month - 1, Number(getPart('d'))));
  return year >= MIN_YEAR && date.getUTCMonth() === month - 1 ? date.getTime() : null;
};

const parseTimeSuffix = (text) => {
  if (text === undefined) {
    return { minuteOfDay: null, utcOffsetMin: null, isUtcTimestamp: false };
  }
  const [timeText, offsetText] = text.split(OFFSET_SUFFIX_PATTERN);
  return {
    minuteOfDay: parseTimeOfDay(timeText),
    utcOffsetMin: offsetText === undefined ? null : parseUtcOffset(offsetText),
    isUtcTimestamp: offsetText === 'z' || offsetText === 'utc',
  };
};

const parseDateText = (text) => {
  const layout = LAYOUTS.find(({ pattern }) => pattern.test(text));
  if (layout === undefined) {
    return null;
  }
  const match = layout.pattern.exec(text);
  const dayFirst = getDayStart(match, layout.partsByOrder.dayFirst);
  const monthFirst = getDayStart(match, layout.partsByOrder.monthFirst);
  const yearFirst = getDayStart(match, layout.partsByOrder.yearFirst);
  const time = parseTimeSuffix(match[4]);
  const hasValidDay = (dayFirst ?? monthFirst ?? yearFirst) !== null;
  const hasValidTime = !Number.isNaN(time.minuteOfDay) && !Number.isNaN(time.utcOffsetMin);
  return hasValidDay && hasValidTime ? { dayFirst, monthFirst, yearFirst, ...time } : null;
};

/**
 * Parses a date, with an optional weekday before it and time after it. Returns null for any other
 * text, else `{ dayFirst, monthFirst, yearFirst, minuteOfDay, utcOffsetMin, isUtcTimestamp }`. The
 * first three are the start of the day in each DateOrder, as a clock reading. Each number is null
 * when `cell` does not give it.
 */
export const parseDate = (cell) => {
  const text = getTextKey(cell);
  const [, firstWord, remainingText] = FIRST_WORD_PATTERN.exec(text) ?? [];
  return parseDateText(text) ?? (isWeekdayWord(firstWord) ? parseDateText(remainingText) : null);
};
