import { addKeys } from './keys';
import { buildSetupRow, SETUP_COLUMNS } from './setupRows';
import { insertRow } from './statements';

/** The condition on `bites` and `casts` that a bite is in a cast. At a recast, it is in two. */
export const BITE_IN_CAST = `bites.rod_id = casts.rod_id AND bites.has_time = 1
  AND bites.caught_at >= casts.start_at
  AND bites.caught_at <= coalesce(casts.end_at, ${Number.MAX_SAFE_INTEGER})`;

/**
 * Follows "FROM" in a subquery over `bites`, and yields the cast that covers the bite, if any. It
 * is the SQL form of `findCoveringCast`.
 */
export const COVERING_CAST = `casts WHERE ${BITE_IN_CAST} ORDER BY casts.start_at LIMIT 1`;

const buildCastRow = (cast) =>
  addKeys('casts', {
    id: cast.id,
    session_id: cast.sessionId,
    rod_id: cast.rodId,
    start_at: cast.startAt,
    end_at: cast.endAt,
    utc_offset_min: cast.utcOffsetMin,
    is_setup_change: Number(cast.isSetupChange),
    ...buildSetupRow(cast),
  });

/** Returns the casts of a session in chronological order. */
export const listCasts = async (database, sessionId) => {
  const rows = await database.getAllAsync(
    `SELECT id, session_id AS sessionId, rod_id AS rodId, start_at AS startAt, end_at AS endAt,
            utc_offset_min AS utcOffsetMin, is_setup_change AS isSetupChange, ${SETUP_COLUMNS}
     FROM casts WHERE rod_id IN (SELECT id FROM rods WHERE session_id = ?)
     ORDER BY start_at, rowid`,
    [sessionId],
  );
  return rows.map((row) => ({ ...row, isSetupChange: row.isSetupChange === 1 }));
};

export const insertCast = (database, cast) => insertRow(database, 'casts', buildCastRow(cast));

/** Ends the open cast of a rod at `endAt`, or at its start when that is later. */
export const endOpenCast = (database, rodId, endAt) =>
  database.runAsync(
    'UPDATE casts SET end_at = max(start_at, ?) WHERE rod_id = ? AND end_at IS NULL',
    [endAt, rodId],
  );
