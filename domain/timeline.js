import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { setClockReading } from './logTime';
import { listCountedCasts } from './rodHistory';
import { getEndTime, getLocalDate, getStartTime } from './zonedTime';

/** Returns whether a completed session has a time scale, and a cast or a bite to place on it. */
export const hasTimeline = (log) =>
  log.session.hasKnownLength &&
  (log.bites.some((bite) => bite.hasTime) ||
    log.rods.some((rod) => listCountedCasts(rod, log).length > 0));

/** Returns the position of `time` in a completed `session`, from 0 at its start to 1 at its end. */
export const getTimelinePosition = (time, { startAt, endAt }) => {
  if (endAt <= startAt) {
    return 0.5;
  }
  // Times are validated by the minute, so a bite can be seconds outside its session.
  return Math.min(1, Math.max(0, (time - startAt) / (endAt - startAt)));
};

/** Returns at most `maxCount` evenly spaced midnights of a completed `session`, as zoned times. */
export const listMidnights = (session, maxCount) => {
  const start = getLocalDate(getStartTime(session));
  const end = getLocalDate(getEndTime(session));
  const midnights = eachDayOfInterval({ start, end }).slice(1);
  const step = Math.ceil(midnights.length / maxCount);
  return midnights
    .filter((_, index) => index % step === 0)
    .map((date) => setClockReading(getStartTime(session), date.getTime()));
};
