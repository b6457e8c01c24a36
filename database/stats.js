import { TOTAL_COLUMNS } from './bites';

// A `range` is half-open: `{ startAt, endAt }`.

/** Returns the latest session start or bite time before `time`, or null. */
export const findLatestActivityBefore = async (database, time) => {
  const row = await database.getFirstAsync(
    `SELECT max(time) AS time FROM (
       SELECT max(start_at) AS time FROM sessions WHERE start_at < ?1
       UNION ALL
       SELECT max(caught_at) FROM bites WHERE caught_at < ?1
     )`,
    [time],
  );
  return row.time;
};

export const getRangeTotals = (database, range) =>
  database.getFirstAsync(
    `SELECT ${TOTAL_COLUMNS} FROM bites WHERE caught_at >= ? AND caught_at < ?`,
    [range.startAt, range.endAt],
  );

/** Returns the id of the heaviest landed fish that meets `condition`. A tie goes to the earliest. */
const findHeaviestBiteId = async (database, condition, parameters) => {
  const row = await database.getFirstAsync(
    `SELECT id FROM bites WHERE lost = 0 AND ${condition}
     ORDER BY weight_grams DESC, caught_at, rowid LIMIT 1`,
    parameters,
  );
  return row?.id ?? null;
};

export const findBiggestFishId = (database, range) =>
  findHeaviestBiteId(database, 'caught_at >= ? AND caught_at < ?', [range.startAt, range.endAt]);

export const findPersonalBestId = (database, speciesKey) =>
  findHeaviestBiteId(database, 'species_key = ?', [speciesKey]);

/**
 * Returns `{ monthIndex, hour, biteCount }` for each local month and hour of day that has bites.
 * `segments` come from `splitYearIntoSegments`.
 */
export const countBitesByMonthAndHour = (database, segments) =>
  database.getAllAsync(
    `WITH segments AS MATERIALIZED (
       SELECT value ->> 'startAt' AS start_at, value ->> 'endAt' AS end_at,
              value ->> 'monthIndex' AS monthIndex, value ->> 'utcOffsetMs' AS utc_offset_ms
       FROM json_each(?)
     )
     SELECT monthIndex,
            ((caught_at + utc_offset_ms) % 86400000 + 86400000) / 3600000 % 24 AS hour,
            count(*) AS biteCount
     FROM segments CROSS JOIN bites ON caught_at >= start_at AND caught_at < end_at
     GROUP BY monthIndex, hour`,
    [JSON.stringify(segments)],
  );
