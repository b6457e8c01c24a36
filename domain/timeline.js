import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import {
  convertLocalMs,
  convertPhoneLocalMs,
  getEndTime,
  getLocalDate,
  getStartTime,
  isInPhoneZone,
} from './zonedTime';

/** Returns the position of `time` in a completed `session`, from 0 at its start to 1 at its end. */
export const getTimelinePosition = (time, { startAt, endAt }) => {
  if (endAt <= startAt) {
    return 0.5;
  }
  // Times are validated by the minute, so a bite can be seconds outside its session.
  return Math.min(1, Math.max(0, (time - startAt) / (endAt - startAt)));
};

// Only the phone's zone can tell on which side of a DST change a clock reading lies.
const convertSessionLocalMs = (localMs, session) =>
  isInPhoneZone(getStartTime(session))
    ? convertPhoneLocalMs(localMs)
    : convertLocalMs(localMs, session.startOffsetMin);

/** Returns at most `maxCount` evenly spaced midnights of a completed `session`, as zoned times. */
export const listMidnights = (session, maxCount) => {
  const start = getLocalDate(getStartTime(session));
  const end = getLocalDate(getEndTime(session));
  const midnights = eachDayOfInterval({ start, end }).slice(1);
  const step = Math.ceil(midnights.length / maxCount);
  return midnights
    .filter((_, index) => index % step === 0)
    .map((date) => convertSessionLocalMs(date.getTime(), session));
};
