import { LANGUAGES } from './language';
import { collapseWhitespace } from './text';
import { formatCalendarDate, formatDateRange } from './timeFormats';
import { getEndTime, getStartTime } from './zonedTime';

export const SessionStatus = Object.freeze({ ACTIVE: 'active', COMPLETED: 'completed' });

export const isSessionActive = (session) => session.status === SessionStatus.ACTIVE;

/** `start` is a zoned time. `language` defaults to the active one. */
export const getDefaultSessionName = (location, start, language) =>
  collapseWhitespace(`${location} ${formatCalendarDate(start, language)}`);

/** Returns whether `name` is the default name in any language. */
export const isDefaultSessionName = (name, location, start) =>
  name.startsWith(location) &&
  Object.keys(LANGUAGES).some(
    (language) => name === getDefaultSessionName(location, start, language),
  );

/** Formats the days of a completed `session` as "9–11 Oct 2026". */
export const formatSessionDates = (session) =>
  formatDateRange(getStartTime(session), getEndTime(session));
