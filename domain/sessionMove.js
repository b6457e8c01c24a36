import { getCastEnd, getCastStart } from './casts';
import {
  getBiteLogTime,
  getLocalNoon,
  getSessionLogTimes,
  isInsideSession,
  setClockReading,
} from './logTime';
import { isSessionActive } from './sessions';
import { getEpochMinute, MS_PER_MINUTE } from './time';
import {
  getCalendarDate,
  getCatchTime,
  getEndTime,
  getLatestTime,
  getLocalMs,
  getStartTime,
} from './zonedTime';

// A move adds `shiftMs` to clock readings, not to instants, so a fish caught at 05:40 is still
// caught at 05:40 on the other side of a DST change.

const shiftClockReading = (zonedTime, shiftMs) =>
  setClockReading(zonedTime, getLocalMs(zonedTime) + shiftMs);

/**
 * Returns a map from the instant of each of `zonedTimes` to its shifted zoned time. Readings in a
 * repeated or skipped DST hour could swap, so no time is moved to before its predecessor.
 */
const shiftTimesInOrder = (zonedTimes, shiftMs) => {
  const shiftedTimes = new Map();
  let previousTime = null;
  for (const zonedTime of [...zonedTimes].sort((first, second) => first.time - second.time)) {
    const shiftedTime = shiftClockReading(zonedTime, shiftMs);
    previousTime = getLatestTime([shiftedTime, previousTime ?? shiftedTime]);
    shiftedTimes.set(zonedTime.time, previousTime);
  }
  return shiftedTimes;
};

/** Returns `{ bites, casts }` moved by `shiftMs`. A bite without a time of day moves by whole days. */
export const moveRecords = ({ bites, casts }, shiftMs) => {
  const shiftedTimes = shiftTimesInOrder(
    [
      ...casts.filter((cast) => cast.endAt !== null).map(getCastEnd),
      ...casts.map(getCastStart),
      ...bites.map(getCatchTime),
    ],
    shiftMs,
  );

  const moveBite = (bite) => {
    const shiftedTime = shiftedTimes.get(bite.caughtAt);
    const { time, utcOffsetMin } = bite.hasTime ? shiftedTime : getLocalNoon(shiftedTime);
    return { ...bite, caughtAt: time, utcOffsetMin };
  };

  const moveCast = (cast) => {
    const { time, utcOffsetMin } = shiftedTimes.get(cast.startAt);
    const endAt = cast.endAt === null ? null : shiftedTimes.get(cast.endAt).time;
    return { ...cast, startAt: time, utcOffsetMin, endAt };
  };

  return { bites: bites.map(moveBite), casts: casts.map(moveCast) };
};

const containsRecords = (details, { bites, casts }, now) => {
  const { end } = getSessionLogTimes(details);
  return (
    (end === null || isInsideSession(end, details, now)) &&
    bites.every((bite) => isInsideSession(getBiteLogTime(bite), details, now)) &&
    casts.every((cast) => (cast.endAt ?? cast.startAt) <= now)
  );
};

// Without a known length, the form gives an end on the start's date the start's time of day.
const hasEditedEnd = (session, details) =>
  session.hasKnownLength || details.hasKnownLength
    ? details.endAt !== session.endAt
    : getCalendarDate(getEndTime(details)) !== getCalendarDate(getEndTime(session));

const moveUneditedEnd = (session, details, shiftMs) => {
  if (isSessionActive(session) || hasEditedEnd(session, details)) {
    return details;
  }
  const end = shiftClockReading(getEndTime(session), shiftMs);
  return { ...details, endAt: end.time, endOffsetMin: end.utcOffsetMin };
};

const getStartDateMs = (session) => Date.parse(getCalendarDate(getStartTime(session)));

const getStartMinute = (session) => getEpochMinute(getLocalMs(getStartTime(session)));

/** Returns the two shifts that can move `session` to `details`: by whole days, or with its start. */
export const getMoveShifts = (session, details) => ({
  dayShiftMs: getStartDateMs(details) - getStartDateMs(session),
  startShiftMs: (getStartMinute(details) - getStartMinute(session)) * MS_PER_MINUTE,
});

/** Returns whether the edit to `details` looks like a correction of when the session took place. */
const suggestsMove = (log, details, now) => {
  const { session } = log;
  const hasNewStartDate = getStartDateMs(details) !== getStartDateMs(session);
  if (isSessionActive(session)) {
    return hasNewStartDate && !containsRecords(details, log, now);
  }
  const hasNewTimes = details.startAt !== session.startAt && details.endAt !== session.endAt;
  return hasNewStartDate || (hasNewTimes && !containsRecords(details, log, now));
};

/**
 * Returns the move to offer when a session is edited to `details`, as `{ details, shiftMs }`, or
 * null. It is by whole days when the bites then fit, and otherwise as far as the start has moved.
 * @param {{session, bites, casts}} log - From `getEditableSession`.
 */
export const findSessionMove = (log, details, now) => {
  const { session, bites, casts } = log;
  if (bites.length + casts.length === 0 || !suggestsMove(log, details, now)) {
    return null;
  }
  const { dayShiftMs, startShiftMs } = getMoveShifts(session, details);
  const moves = [dayShiftMs, startShiftMs].map((shiftMs) => ({
    details: moveUneditedEnd(session, details, shiftMs),
    shiftMs,
  }));
  return (
    moves.find((move) => containsRecords(move.details, moveRecords(log, move.shiftMs), now)) ?? null
  );
};
