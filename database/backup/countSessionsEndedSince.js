/**
 * Counts the completed sessions that ended, or were added afterwards, later than `time`. A null
 * `time` counts all of them.
 */
export const countSessionsEndedSince = async (database, time) => {
  // The maximum is null for the active session, which therefore never counts.
  const row = await database.getFirstAsync(
    'SELECT count(*) AS sessionCount FROM sessions WHERE max(end_at, created_at) > ?',
    [time ?? Number.MIN_SAFE_INTEGER],
  );
  return row.sessionCount;
};
