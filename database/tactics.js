import { TacticDimension } from '../domain/tactics';
import { TOTAL_COLUMNS } from './bites';
import { COVERING_CAST } from './casts';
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
  terms: `locationKey, ${table}.${column}`,
});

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
      return {
        columns: `${buildDistanceBand(table, distanceUnit)} AS key, NULL AS locationKey, '' AS name`,
        terms: 'key',
      };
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
  return database.getAllAsync(
    `SELECT ${columns}, max(casts.start_at) AS lastUsedAt,
            total(max(0, ${COUNTED_CAST_END} - ${COUNTED_CAST_START})) AS rodMs
     FROM ${SESSION_CASTS} WHERE ${sql} GROUP BY ${terms} HAVING rodMs > 0`,
    parameters,
  );
};

/** Returns the bite totals of each group. `timedBiteCount` counts the bites that a cast covers. */
export const listBiteGroups = (database, request) => {
  const { columns, terms } = buildGrouping('bites', request);
  const { sql, parameters } = buildBiteCondition(request.scope);
  return database.getAllAsync(
    `SELECT ${columns}, max(bites.caught_at) AS lastUsedAt, ${TOTAL_COLUMNS},
            count(*) FILTER (
              WHERE sessions.has_known_length AND EXISTS (SELECT 1 FROM ${COVERING_CAST})
            ) AS timedBiteCount
     FROM bites CROSS JOIN sessions ON sessions.id = bites.session_id
     WHERE ${sql} GROUP BY ${terms}`,
    parameters,
  );
};
