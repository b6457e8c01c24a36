import { getEpochMinute } from './time';
import { formatCalendarDate, formatClockTime, formatDayAndTime } from './timeFormats';
import {
  convertLocalMs,
  convertPhoneLocalMs,
  getCalendarDate,
  getCatchTime,
  getEndTime,
  getLocalDate,
  getNoonLocalMs,
  getStartTime,
  isInPhoneZone,
} from './zonedTime';

// A log time is a zoned time whose optional `isDateOnly` flag marks its time of day as unknown.

export const getBiteLogTime = (bite) => ({ ...getCatchTime(bite), isDateOnly: !bite.hasTime });

/** Returns the `start` and `end` of `session` as log times. `end` is null while it is active. */
export const getSessionLogTimes = (session) => {
  const isDateOnly = !session.hasKnownLength;
  const end = getEndTime(session);
  return { start: { ...getStartTime(session), isDateOnly }, end: end && { ...end, isDateOnly } };
};

/** Compares two log times by the minute, or by the date when either has no time of day. */
export const isEarlier = (first, second) =>
  first.isDateOnly || second.isDateOnly
    ? getCalendarDate(first) < getCalendarDate(second)
    : getEpochMinute(first.time) < getEpochMinute(second.time);

export const isInFuture = (logTime, now) =>
  isEarlier({ time: now, utcOffsetMin: logTime.utcOffsetMin }, logTime);

export const isSameLogTime = (first, second) =>
  first.time === second.time && Boolean(first.isDateOnly) === Boolean(second.isDateOnly);

/** Returns whether `logTime` lies between the start and the end of `session`, and not after `now`. */
export const isInsideSession = (logTime, session, now) => {
  const { start, end } = getSessionLogTimes(session);
  const isAfterEnd = end !== null && isEarlier(end, logTime);
  return !isEarlier(logTime, start) && !isAfterEnd && !isInFuture(logTime, now);
};

/**
 * Returns the zoned time at which the clock of `zonedTime` reads `localMs`. Only the phone's zone
 * can tell on which side of a DST change a reading lies, so any other clock keeps its offset.
 */
export const setClockReading = (zonedTime, localMs) =>
  isInPhoneZone(zonedTime)
    ? convertPhoneLocalMs(localMs)
    : convertLocalMs(localMs, zonedTime.utcOffsetMin);

/** Returns noon on the day of `zonedTime`, at which a bite without a time of day is stored. */
export const getLocalNoon = (zonedTime) =>
  setClockReading(zonedTime, getNoonLocalMs(getCalendarDate(zonedTime)));

/**
 * Formats as "9 Oct 16:20", with the year when it differs from that of the zoned `referenceTime`,
 * and as "9 Oct 2026" without a time of day.
 */
export const formatLogTime = (logTime, referenceTime, clockFormat) => {
  if (logTime.isDateOnly) {
    return formatCalendarDate(logTime);
  }
  return getLocalDate(logTime).getFullYear() === getLocalDate(referenceTime).getFullYear()
    ? formatDayAndTime(logTime, clockFormat)
    : `${formatCalendarDate(logTime)} ${formatClockTime(logTime, clockFormat)}`;
};
