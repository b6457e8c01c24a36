import { t } from '@lingui/core/macro';
import { MIN_YEAR } from '../limits';
import { formatLogTime, getBiteLogTime, isEarlier, isInFuture, isSameLogTime } from '../logTime';
import { getLocalDate } from '../zonedTime';

/**
 * Returns the checks of the session form's times. Each takes the entered `{ start, end }` log times
 * and returns a message or null. A time equal to its `storedTimes` entry passes, so that a wrong
 * phone clock never blocks another correction.
 */
export const createSessionTimeRules = (storedTimes, bites, clockFormat) => {
  const biteTimes = bites.map(getBiteLogTime);

  const findStartRangeError = ({ start }) => {
    if (isSameLogTime(start, storedTimes.start)) {
      return null;
    }
    if (getLocalDate(start).getFullYear() < MIN_YEAR) {
      return t`Start can’t be before ${MIN_YEAR}`;
    }
    return isInFuture(start, Date.now()) ? t`Start can’t be in the future` : null;
  };

  const findEarlierBiteError = ({ start }) => {
    const earlierTime = biteTimes.find((logTime) => isEarlier(logTime, start));
    if (earlierTime === undefined || isSameLogTime(start, storedTimes.start)) {
      return null;
    }
    const biteTime = formatLogTime(earlierTime, start, clockFormat);
    return t`Start can’t be after the bite on ${biteTime}`;
  };

  const findEndError = ({ start, end }) => {
    if (isEarlier(end, start)) {
      return t`End can’t be before the start`;
    }
    if (storedTimes.end !== null && isSameLogTime(end, storedTimes.end)) {
      return null;
    }
    if (isInFuture(end, Date.now())) {
      return t`End can’t be in the future`;
    }
    const laterTime = biteTimes.filter((logTime) => isEarlier(end, logTime)).at(-1);
    if (laterTime === undefined) {
      return null;
    }
    const biteTime = formatLogTime(laterTime, end, clockFormat);
    return t`End can’t be before the bite on ${biteTime}`;
  };

  return {
    findStartRangeError,
    findStartError: (times) => findStartRangeError(times) ?? findEarlierBiteError(times),
    findEndError,
  };
};
