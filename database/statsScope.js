import { getDistanceBandScale } from '../domain/distance';
import { ALL_TIME, getLocalYearRange } from '../domain/periods';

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
 * @param {number|string} scope.year - A year, or ALL_TIME.
 * @param {?{key: string}} scope.location - Null for all locations.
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
