import { TacticDimension } from '../domain/tactics';
import { TOTAL_COLUMNS } from './bites';
import { BITE_IN_CAST } from './casts';
import {
  buildBiteCondition,
  buildDistanceBand,
  buildSessionCondition,
  COUNTED_CAST_END,
  COUNTED_CAST_START,
  SESSION_CASTS,
} from './statsScope';

// Both queries return input for `mergeGroups`. A `request` is `{ scope, dimension, distanceUnit }`.

/** A bait or hook has the spelling of its latest bite in the whole log, when it has a bite. */
const buildTackleGrouping = (table, column) => ({
  columns: `${table}.${column}_key AS key, NULL AS locationKey, coalesce((
    SELECT ${column} FROM bites AS latest WHERE latest.${column}_key = ${table}.${column}_key
    ORDER BY latest.caught_at DESC LIMIT 1
  ), ${table}.${column}) AS name`,
  terms: `${table}.${column}`,
});

/** A swim or spot belongs to its location. The rows without one form a single group. */
const buildPositionGrouping = (table, column) => ({
  columns: `${table}.${column}_key AS key, ${table}.${column} AS name,
    iif(${table}.${column}_key = '', NULL, sessions.location_key) AS locationKey`,
  terms: `sessions.location_key, ${table}.${column}`,
});

const buildDistanceGrouping = (table, distanceUnit) => {
  const band = buildDistanceBand(table, distanceUnit);
  return { columns: `${band} AS key, NULL AS locationKey, '' AS name`, terms: band };
};

/** Returns the `key`, `locationKey` and `name` columns and the GROUP BY terms for `table`. */
const buildGrouping = (table, { dimension, distanceUnit }) => {
  switch (dimension) {
    case TacticDimension.BAIT:
    case TacticDimension.HOOK:
      return buildTackleGrouping(table, dimension);
    case TacticDimension.SWIM:
    case TacticDimension.SPOT:
      return buildPositionGrouping(table, dimension);
    case TacticDimension.DISTANCE:
      return buildDistanceGrouping(table, distanceUnit);
    default:
      return {
        columns: 'location_key AS key, location_key AS locationKey, location AS name',
        terms: 'location',
      };
  }
};

/** Returns the `rodMs` of each group: the summed length of its casts, an open one until `now`. */
export const listCastGroups = (database, request, now) => {
  const { columns, terms } = buildGrouping('casts', request);
  const { sql, parameters } = buildSessionCondition(request.scope, now);
  // The totals read only casts_by_rod, which lacks the keys. Any one cast of a group has those.
  return database.getAllAsync(
    `WITH totals AS (
       SELECT casts.rowid AS cast_rowid, max(casts.start_at) AS lastUsedAt,
              total(max(0, ${COUNTED_CAST_END} - ${COUNTED_CAST_START})) AS rodMs
       FROM ${SESSION_CASTS} WHERE ${sql} GROUP BY ${terms} HAVING rodMs > 0
     )
     SELECT ${columns}, lastUsedAt, rodMs FROM totals
     CROSS JOIN casts ON casts.rowid = cast_rowid
     CROSS JOIN sessions ON sessions.id = casts.session_id`,
    parameters,
  );
};

// In descending order, the first cast that SQLite tests is usually the one with the bite.
const IS_TIMED = `sessions.has_known_length
  AND (SELECT TRUE FROM casts WHERE ${BITE_IN_CAST} ORDER BY casts.start_at DESC LIMIT 1)`;

/** Returns the bite totals of each group. `timedBiteCount` counts the bites that a cast covers. */
export const listBiteGroups = (database, request) => {
  const { columns, terms } = buildGrouping('bites', request);
  const { sql, parameters } = buildBiteCondition(request.scope);
  return database.getAllAsync(
    `SELECT ${columns}, max(bites.caught_at) AS lastUsedAt, ${TOTAL_COLUMNS},
            count(*) FILTER (WHERE ${IS_TIMED}) AS timedBiteCount
     FROM bites CROSS JOIN sessions ON sessions.id = bites.session_id
     WHERE ${sql} GROUP BY ${terms}`,
    parameters,
  );
};
