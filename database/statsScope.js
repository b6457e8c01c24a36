import { getDistanceBandScale } from '../domain/distance';
import { ALL_TIME, getLocalYearRange } from '../domain/periods';

// A scope is `{ year, location }`: a year or ALL_TIME, and a location, `{ key }`, or null for all.

/** Returns the SQL for the index of the distance band of a row of `table`, null when unknown. */
export const buildDistanceBand = (table, distanceUnit) => {
  const { roundingCm, bandWidthCm } = getDistanceBandScale(distanceUnit);
  return `CAST((${table}.distance_cm + ${roundingCm}) / ${bandWidthCm} AS INTEGER)`;
};

const AT_LOCATION = 'bites.session_id IN (SELECT id FROM sessions WHERE location_key = ?)';

const GROUP_CONDITION_BUILDERS = {
  species: () => 'bites.species_key = ? AND bites.lost = 0',
  bait: () => 'bites.bait_key = ?',
  hook: () => 'bites.hook_key = ?',
  distance: (distanceUnit) => `${buildDistanceBand('bites', distanceUnit)} IS ?`,
  swim: () => 'bites.swim_key = ?',
  spot: () => 'bites.spot_key = ?',
  location: () => AT_LOCATION,
};

/**
 * Returns `{ sql, parameters }`, the condition on `bites` for the bites behind a figure of Stats.
 * A species group holds landed fish, and any other group every bite.
 * @param {?{dimension: string, key: ?(string|number)}} [scope.group] - A row of Stats.
 * @param {string} [distanceUnit] - The unit whose band the key of a distance group indexes.
 */
export const buildBiteCondition = ({ year, location, group }, distanceUnit) => {
  const conditions = ['TRUE'];
  const parameters = [];
  if (year !== ALL_TIME) {
    const { startMs, endMs } = getLocalYearRange(year);
    conditions.push('bites.local_caught_at >= ? AND bites.local_caught_at < ?');
    parameters.push(startMs, endMs);
  }
  if (location) {
    conditions.push(AT_LOCATION);
    parameters.push(location.key);
  }
  if (group) {
    conditions.push(GROUP_CONDITION_BUILDERS[group.dimension](distanceUnit));
    parameters.push(group.key);
  }
  return { sql: conditions.join(' AND '), parameters };
};

/**
 * Returns `{ sql, parameters }`, the condition on `sessions` for those that overlap the scope. The
 * parameters are numbered: ?1 is `now`, and ?2 and ?3 are the start and end of the local year.
 */
export const buildSessionCondition = ({ year, location }, now) => {
  const { startMs, endMs } = getLocalYearRange(year);
  const inYear = `sessions.local_start_at < ?3
    AND coalesce(sessions.local_end_at, ?1 + sessions.start_offset_min * 60000) >= ?2`;
  return location
    ? {
        sql: `${inYear} AND sessions.location_key = ?4`,
        parameters: [now, startMs, endMs, location.key],
      }
    : { sql: inYear, parameters: [now, startMs, endMs] };
};

// The fragments below use the parameters of `buildSessionCondition`.

/** Follows "FROM". CROSS JOIN fixes the join order, so only the matching sessions' casts are read. */
export const SESSION_CASTS = `sessions
  CROSS JOIN rods ON rods.session_id = sessions.id AND sessions.has_known_length
  CROSS JOIN casts ON casts.rod_id = rods.id`;

/** The start of the part of a cast that is inside both its session and the year. */
export const COUNTED_CAST_START =
  'max(casts.start_at, sessions.start_at, ?2 - casts.utc_offset_min * 60000)';

/** The end of that part. It precedes COUNTED_CAST_START when no part counts. */
export const COUNTED_CAST_END = `min(
  coalesce(casts.end_at, ?1), coalesce(sessions.end_at, ?1), ?3 - casts.utc_offset_min * 60000)`;

/** The length of the part of a session that is inside the year. */
export const COUNTED_SESSION_MS = `max(0,
  min(coalesce(sessions.end_at, ?1), ?3 - sessions.start_offset_min * 60000)
  - max(sessions.start_at, ?2 - sessions.start_offset_min * 60000))`;
