import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

/** Returns the position of `time` in a completed `session`, from 0 at its start to 1 at its end. */
export const getTimelinePosition = (time, { startAt, endAt }) => {
  if (endAt <= startAt) {
    return 0.5;
  }
  // Times are validated by the minute, so a bite can be seconds outside its session.
  return Math.min(1, Math.max(0, (time - startAt) / (endAt - startAt)));
};

/** Returns at most `maxCount` evenly spaced local midnights within a completed `session`. */
export const listMidnights = ({ startAt, endAt }, maxCount) => {
  const midnights = eachDayOfInterval({ start: startAt, end: endAt }).slice(1);
  const step = Math.ceil(midnights.length / maxCount);
  return midnights.filter((_, index) => index % step === 0).map((date) => date.getTime());
};
