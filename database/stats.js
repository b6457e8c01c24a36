import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { LOCATION_COLUMN } from './biteRows';
import { HEAVIEST_FIRST, TOTAL_COLUMNS } from './bites';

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

/** Returns the heaviest landed fish in `range`, or null. */
export const findBiggestFish = async (database, range) => {
  // The last subquery reads only an index, so the other columns are computed for one row.
  const row = await database.getFirstAsync(
    `SELECT id, species, weight_grams AS weightGrams, caught_at AS caughtAt,
            utc_offset_min AS utcOffsetMin, has_time AS hasTime,
            photo_file_name AS photoFileName, ${LOCATION_COLUMN},
            rowid = (
              SELECT rowid FROM bites WHERE species_key = fish.species_key AND lost = 0
              ORDER BY ${HEAVIEST_FIRST} LIMIT 1
            ) AS isPersonalBest
     FROM bites AS fish WHERE rowid = (
       SELECT rowid FROM bites WHERE caught_at >= ? AND caught_at < ? AND lost = 0
       ORDER BY ${HEAVIEST_FIRST} LIMIT 1
     )`,
    [range.startAt, range.endAt],
  );
  return row && { ...row, isPersonalBest: row.isPersonalBest === 1 };
};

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
            ((caught_at + utc_offset_ms) % ${millisecondsInDay} + ${millisecondsInDay})
              / ${millisecondsInHour} % 24 AS hour,
            count(*) AS biteCount
     FROM segments CROSS JOIN bites ON caught_at >= start_at AND caught_at < end_at
     GROUP BY monthIndex, hour`,
    [JSON.stringify(segments)],
  );
