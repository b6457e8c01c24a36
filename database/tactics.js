import { TOTAL_COLUMNS } from './bites';

// Each function returns the totals of the bites in a half-open `range`, grouped by `key`, most
// bites first. `name` is the latest spelling of the key.

const IN_RANGE = 'caught_at >= ?1 AND caught_at < ?2';
const RANKING = 'biteCount DESC, totalWeightGrams DESC, key';

/** @param {'bait'|'hook'} column */
export const listTotalsByTackle = (database, range, column) =>
  database.getAllAsync(
    `SELECT *, (
       SELECT ${column} FROM bites WHERE ${column}_key = key ORDER BY caught_at DESC LIMIT 1
     ) AS name
     FROM (SELECT ${column}_key AS key, ${TOTAL_COLUMNS} FROM bites WHERE ${IN_RANGE} GROUP BY key)
     ORDER BY ${RANKING}`,
    [range.startAt, range.endAt],
  );

export const listTotalsByLocation = (database, range) =>
  database.getAllAsync(
    `SELECT *, (
       SELECT location FROM sessions WHERE location_key = key ORDER BY start_at DESC LIMIT 1
     ) AS name
     FROM (
       SELECT location_key AS key, ${TOTAL_COLUMNS}
       FROM bites CROSS JOIN sessions ON sessions.id = session_id WHERE ${IN_RANGE} GROUP BY key
     )
     ORDER BY ${RANKING}`,
    [range.startAt, range.endAt],
  );

/** The key is the band index on the scale from `getDistanceBandScale`. */
export const listTotalsByDistanceBand = (database, range, { roundingCm, bandWidthCm }) =>
  database.getAllAsync(
    `SELECT CAST((distance_cm + ?3) / ?4 AS INTEGER) AS key, ${TOTAL_COLUMNS}
     FROM bites WHERE ${IN_RANGE} GROUP BY key ORDER BY ${RANKING}`,
    [range.startAt, range.endAt, roundingCm, bandWidthCm],
  );
