import { collapseWhitespace } from './text';
import { formatCalendarDate, formatDateRange } from './timeFormats';
import { getEndTime, getStartTime } from './zonedTime';

export const SessionStatus = Object.freeze({ ACTIVE: 'active', COMPLETED: 'completed' });

export const isSessionActive = (session) => session.status === SessionStatus.ACTIVE;

/** `start` is a zoned time. */
export const getDefaultSessionName = (location, start) =>
  collapseWhitespace(`${location} ${formatCalendarDate(start)}`);

/** Formats the days of a completed `session` as "9–11 Oct 2026". */
export const formatSessionDates = (session) =>
  formatDateRange(getStartTime(session), getEndTime(session));
