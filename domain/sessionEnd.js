import { plural, t } from '@lingui/core/macro';
import { getCastEnd, getCastStart } from './casts';
import { MS_PER_DAY, MS_PER_HOUR } from './time';
import { formatCalendarDate, formatClockTime, formatPattern } from './timeFormats';
import { hasDeadline } from './timer';
import { getCalendarDate, getCatchTime, getLatestTime, getStartTime } from './zonedTime';

const MAX_IDLE_MS = 12 * MS_PER_HOUR;
// After this time, a weekday alone is ambiguous.
const MAX_WEEKDAY_AGE_MS = 6 * MS_PER_DAY;

/** Returns the zoned time of the last cast, Reel in or bite since the start of `session`, or null. */
export const findLastActivity = ({ session, casts, bites }) => {
  const zonedTimes = [
    ...casts.map((cast) => (cast.endAt === null ? getCastStart(cast) : getCastEnd(cast))),
    ...bites.map(getCatchTime),
  ].filter(({ time }) => time >= session.startAt);
  return zonedTimes.length === 0 ? null : getLatestTime(zonedTimes);
};

/**
 * Returns whether the angler has probably packed up without ending `session`.
 * @param {?object} lastActivity - The result of `findLastActivity`.
 */
export const isSessionForgotten = ({ session, rods, lastActivity }, now) => {
  const deadlines = rods.filter(hasDeadline).map((rod) => rod.endsAt);
  return now - Math.max(session.startAt, lastActivity?.time ?? 0, ...deadlines) > MAX_IDLE_MS;
};

const formatPackUpQuestion = ({ session, lastActivity }, now, clockFormat) => {
  const since = lastActivity ?? getStartTime(session);
  if (getCalendarDate(since) === getCalendarDate({ ...since, time: now })) {
    const clockTime = formatClockTime(since, clockFormat);
    return t`Nothing has happened since ${clockTime}. When did you pack up?`;
  }
  const day =
    now - since.time < MAX_WEEKDAY_AGE_MS
      ? formatPattern(since, 'EEEE')
      : formatCalendarDate(since);
  return t`Nothing has happened since ${day}. When did you pack up?`;
};

const formatDraftWarning = (drafts, clockFormat) => {
  const draftCount = drafts.length;
  const draftList = drafts
    .map((draft) => {
      const { rodNumber } = draft;
      const clockTime = formatClockTime(getCatchTime(draft), clockFormat);
      return t`rod ${rodNumber} at ${clockTime}`;
    })
    .join(', ');
  return plural(draftCount, {
    one: `# bite is unfinished: ${draftList}. Unfinished bites are discarded when the session ends.`,
    other: `# bites are unfinished: ${draftList}. Unfinished bites are discarded when the session ends.`,
  });
};

/** Returns the message of the End dialog. `summary` is the result of `getEndSummary`. */
export const formatEndMessage = (summary, now, clockFormat) => {
  const paragraphs = [
    summary.drafts.length > 0 && formatDraftWarning(summary.drafts, clockFormat),
    summary.isForgotten && formatPackUpQuestion(summary, now, clockFormat),
  ].filter(Boolean);
  return paragraphs.length > 0
    ? paragraphs.join('\n\n')
    : t`Timers and reminders stop. You can still edit bites.`;
};
