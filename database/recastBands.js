import { RECAST_BANDS } from '../domain/recastBands';
import { BITE_IN_CAST, COVERING_CAST } from './casts';
import {
  buildSessionCondition,
  COUNTED_CAST_END,
  COUNTED_CAST_START,
  SESSION_CASTS,
} from './statsScope';

// Casts never overlap, so only a bite at the start of a cast can belong to an earlier one.
const FIRST_BITE_ROWID = `(
  SELECT rowid FROM bites WHERE ${BITE_IN_CAST}
    AND (caught_at > casts.start_at OR casts.rowid = (SELECT rowid FROM ${COVERING_CAST}))
  ORDER BY caught_at LIMIT 1)`;

// A bite on a boundary is in the earlier band, the last one in which its cast has time.
const buildBandColumns = ({ startMs, endMs }, index) => `
  total(max(0, min(end_ms, ${endMs}) - max(start_ms, ${startMs})))
    FILTER (WHERE end_ms > ${startMs}) AS rodMs${index},
  count(*) FILTER (
    WHERE bite_ms ${index === 0 ? '>=' : '>'} ${startMs} AND bite_ms <= ${endMs}
  ) AS timedBiteCount${index}`;

/**
 * Returns `{ rodMs, timedBiteCount }` for each of RECAST_BANDS. A cast counts only up to its first
 * bite, because an unrecorded recast may follow that.
 */
export const listRecastBandTotals = async (database, scope, now) => {
  const { sql, parameters } = buildSessionCondition(scope, now);
  // A span is the counted part of a cast. Its columns are times since the start of the cast.
  const row = await database.getFirstAsync(
    `WITH spans AS MATERIALIZED (
       SELECT ${COUNTED_CAST_START} - casts.start_at AS start_ms,
              min(${COUNTED_CAST_END}, coalesce(caught_at, casts.end_at, ?1)) - casts.start_at AS end_ms,
              iif(local_caught_at >= ?2 AND local_caught_at < ?3, caught_at - casts.start_at, NULL)
                AS bite_ms
       FROM ${SESSION_CASTS} LEFT JOIN bites ON bites.rowid = ${FIRST_BITE_ROWID} WHERE ${sql}
     )
     SELECT ${RECAST_BANDS.map(buildBandColumns).join(', ')} FROM spans`,
    parameters,
  );
  return RECAST_BANDS.map((_, index) => ({
    rodMs: row[`rodMs${index}`],
    timedBiteCount: row[`timedBiteCount${index}`],
  }));
};
