// Every `time`, `now` and `...At` value in the app is epoch milliseconds.

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

export const ClockFormat = Object.freeze({ HOURS_12: '12h', HOURS_24: '24h' });

/**
 * Returns the whole minutes since the epoch, the precision at which times are compared. date-fns
 * `startOfMinute` is an hour off in the repeated DST hour.
 */
export const getEpochMinute = (time) => Math.floor(time / MS_PER_MINUTE);

/** Returns the whole minutes from `startAt` to `endAt`, or 0 when `endAt` is earlier. */
export const getElapsedMinutes = (startAt, endAt) =>
  Math.max(0, Math.floor((endAt - startAt) / MS_PER_MINUTE));
