import { RECAST_BANDS } from '../domain/recastBands';
import { COVERING_CAST } from './casts';
import {
  buildSessionCondition,
  COUNTED_CAST_END,
  COUNTED_CAST_START,
  SESSION_CASTS,
} from './statsScope';

// A bite on a boundary is in the earlier band, the last one in which its cast has time.
const buildBandQuery = ({ startMs, endMs }, index) => `
  SELECT total(max(0, min(end_ms, ${endMs}) - max(start_ms, ${startMs}))) AS rodMs,
         count(*) FILTER (
           WHERE bite_ms ${index === 0 ? '>=' : '>'} ${startMs} AND bite_ms <= ${endMs}
         ) AS timedBiteCount
  FROM spans`;

/**
 * Returns `{ rodMs, timedBiteCount }` for each of RECAST_BANDS. A cast counts only up to its first
 * bite, because an unrecorded recast may follow that.
 */
export const listRecastBandTotals = (database, scope, now) => {
  const { sql, parameters } = buildSessionCondition(scope, now);
  // A span is the counted part of a cast. Its columns are times since the start of the cast.
  return database.getAllAsync(
    `WITH first_bites AS MATERIALIZED (
       SELECT (SELECT casts.rowid FROM ${COVERING_CAST}) AS cast_rowid,
              min(caught_at) AS caught_at, min(local_caught_at) AS local_caught_at
       FROM sessions CROSS JOIN bites ON bites.session_id = sessions.id
       WHERE ${sql} GROUP BY cast_rowid
     ), spans AS MATERIALIZED (
       SELECT ${COUNTED_CAST_START} - casts.start_at AS start_ms,
              min(${COUNTED_CAST_END}, coalesce(caught_at, casts.end_at, ?1)) - casts.start_at AS end_ms,
              iif(local_caught_at >= ?2 AND local_caught_at < ?3, caught_at - casts.start_at, NULL)
                AS bite_ms
       FROM ${SESSION_CASTS} LEFT JOIN first_bites ON cast_rowid = casts.rowid WHERE ${sql}
     )
     ${RECAST_BANDS.map(buildBandQuery).join(' UNION ALL ')}`,
    parameters,
  );
};
