/** Returns the zoned time of the last cast, bite or draft since the start of `session`, or null. */
export const findLastActivity = (database, session) =>
  database.getFirstAsync(
    `SELECT time, utcOffsetMin FROM (
       SELECT start_at AS time, utc_offset_min AS utcOffsetMin FROM casts
       WHERE rod_id IN (SELECT id FROM rods WHERE session_id = ?1)
       UNION ALL
       SELECT caught_at, utc_offset_min FROM bites WHERE session_id = ?1
       UNION ALL
       SELECT caught_at, utc_offset_min FROM bite_drafts WHERE session_id = ?1
     ) WHERE time >= ?2 ORDER BY time DESC LIMIT 1`,
    [session.id, session.startAt],
  );
