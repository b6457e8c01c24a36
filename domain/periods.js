import { MS_PER_MINUTE } from './time';

/** The value of the year picker that selects every year. */
export const ALL_TIME = 'allTime';

export const MONTHS_PER_YEAR = 12;
export const HOURS_PER_DAY = 24;

const getMonthStart = (year, monthIndex) => new Date(year, monthIndex, 1).getTime();

const getUtcOffsetMs = (time) => -new Date(time).getTimezoneOffset() * MS_PER_MINUTE;

/** Returns the half-open range `{ startAt, endAt }` of a local `year`, or of ALL_TIME. */
export const getYearRange = (year) =>
  year === ALL_TIME
    ? { startAt: Number.MIN_SAFE_INTEGER, endAt: Number.MAX_SAFE_INTEGER }
    : { startAt: getMonthStart(year, 0), endAt: getMonthStart(year + 1, 0) };

/** Returns, by binary search, the first time before `endAt` with a new UTC offset, else `endAt`. */
const findOffsetChange = (startAt, endAt) => {
  const startOffsetMs = getUtcOffsetMs(startAt);
  if (getUtcOffsetMs(endAt - 1) === startOffsetMs) {
    return endAt;
  }
  let low = startAt;
  let high = endAt;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getUtcOffsetMs(middle) === startOffsetMs) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return high;
};

/**
 * Splits a local `year` at each month and each DST change, into half-open ranges
 * `{ startAt, endAt, monthIndex, utcOffsetMs }`. Within one, the local hour is plain arithmetic,
 * which SQLite evaluates many times faster than `strftime`.
 */
export const splitYearIntoSegments = (year) => {
  const segments = [];
  for (let monthIndex = 0; monthIndex < MONTHS_PER_YEAR; monthIndex += 1) {
    const monthEndAt = getMonthStart(year, monthIndex + 1);
    let startAt = getMonthStart(year, monthIndex);
    while (startAt < monthEndAt) {
      const endAt = findOffsetChange(startAt, monthEndAt);
      segments.push({ startAt, endAt, monthIndex, utcOffsetMs: getUtcOffsetMs(startAt) });
      startAt = endAt;
    }
  }
  return segments;
};

/** Returns the half-open range of `year` as clock readings, the unit of the `local_*` columns. */
export const getLocalYearRange = (year) => ({
  startMs: Date.UTC(year, 0),
  endMs: Date.UTC(year + 1, 0),
});
