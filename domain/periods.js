import { t } from '@lingui/core/macro';

/** The value of the year picker that selects every year. */
export const ALL_TIME = 'allTime';

export const MONTHS_PER_YEAR = 12;
export const HOURS_PER_DAY = 24;

export const formatYear = (year) => (year === ALL_TIME ? t`All time` : String(year));

/** Returns the half-open range of `year`, or of ALL_TIME, in the unit of the `local_*` columns. */
export const getLocalYearRange = (year) =>
  year === ALL_TIME
    ? { startMs: Number.MIN_SAFE_INTEGER, endMs: Number.MAX_SAFE_INTEGER }
    : { startMs: Date.UTC(year, 0), endMs: Date.UTC(year + 1, 0) };
