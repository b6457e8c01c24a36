import { collapseWhitespace } from './text';
import { formatCalendarDate } from './time';

export const SessionStatus = Object.freeze({ ACTIVE: 'active', COMPLETED: 'completed' });

export const isSessionActive = (session) => session.status === SessionStatus.ACTIVE;

export const getDefaultSessionName = (location, startAt) =>
  collapseWhitespace(`${location} ${formatCalendarDate(startAt)}`);
