import { getTextKey } from '../text';
import { getEpochMinute } from '../time';
import { convertLocalMs, convertPhoneLocalMs, getLocalMs } from '../zonedTime';
import { getLocalDay } from './localDays';

// A stored session has the zoned times `start` and `end`. The active session ends now.

const isBetweenMinutes = (time, startTime, endTime) =>
  getEpochMinute(startTime) <= getEpochMinute(time) &&
  getEpochMinute(time) <= getEpochMinute(endTime);

/** Returns whether `bite`, which is on one of the days of `session`, is also inside its hours. */
const isInsideHours = ({ localMs, hasTime, utcOffsetMin }, { start, end, hasKnownLength }) => {
  if (!hasTime || !hasKnownLength) {
    return true;
  }
  return utcOffsetMin === null
    ? isBetweenMinutes(localMs, getLocalMs(start), getLocalMs(end))
    : isBetweenMinutes(convertLocalMs(localMs, utcOffsetMin).time, start.time, end.time);
};

/** Returns a function from a parsed bite to the one of `sessions` that it joins, or undefined. */
export const createSessionFinder = async (sessions, scheduler) => {
  const sessionsByKey = new Map();
  await scheduler.forEachItem(sessions, (session) => {
    const lastDay = getLocalDay(getLocalMs(session.end));
    for (let day = getLocalDay(getLocalMs(session.start)); day <= lastDay; day += 1) {
      for (const locationKey of new Set([session.locationKey, session.originalLocationKey])) {
        const key = `${day} ${locationKey}`;
        sessionsByKey.set(key, [...(sessionsByKey.get(key) ?? []), session]);
      }
    }
  });

  return (bite) => {
    const daySessions = sessionsByKey.get(`${getLocalDay(bite.localMs)} ${bite.locationKey}`) ?? [];
    const matches = daySessions.filter((session) => isInsideHours(bite, session));
    return (
      matches.find(({ nameKey }) => nameKey === getTextKey(bite.sessionName)) ??
      matches.find(({ locationKey }) => locationKey === bite.locationKey) ??
      matches[0]
    );
  };
};

/** Returns the UTC offset that `session` had at the clock reading `localMs`. */
export const getSessionOffset = ({ start, end }, localMs) => {
  const phoneOffset = convertPhoneLocalMs(localMs).utcOffsetMin;
  if (phoneOffset === start.utcOffsetMin || phoneOffset === end.utcOffsetMin) {
    return phoneOffset;
  }
  // In another zone, the time at which the clocks changed is unknown.
  const isNearerToStart = localMs - getLocalMs(start) <= getLocalMs(end) - localMs;
  return isNearerToStart ? start.utcOffsetMin : end.utcOffsetMin;
};
