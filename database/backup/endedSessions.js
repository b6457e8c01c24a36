// A past or imported session counts as ended when it was added. The active session gives null.
const ENDED_AT = 'max(end_at, created_at)';

/**
 * Returns `{ sessionCount, firstEndedAt }` for the sessions that ended after `time`. A session
 * that a wrong clock dated after `now` does not count.
 */
export const summarizeSessionsEndedSince = (database, time, now) =>
  database.getFirstAsync(
    `SELECT count(*) AS sessionCount, min(${ENDED_AT}) AS firstEndedAt
     FROM sessions WHERE ${ENDED_AT} > ? AND ${ENDED_AT} <= ?`,
    [time, now],
  );
