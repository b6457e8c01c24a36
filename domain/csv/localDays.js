import { MS_PER_DAY } from '../time';

/** Returns the number of the calendar day of the clock reading `localMs`. */
export const getLocalDay = (localMs) => Math.floor(localMs / MS_PER_DAY);

/** Returns the half-open range `{ startMs, endMs }` of the whole days that hold `bites`. */
export const getDayRange = (bites) => {
  const days = bites.map((bite) => getLocalDay(bite.localMs));
  return {
    startMs: days.reduce((first, day) => Math.min(first, day)) * MS_PER_DAY,
    endMs: (days.reduce((last, day) => Math.max(last, day)) + 1) * MS_PER_DAY,
  };
};
