import { MS_PER_DAY } from '../../domain/time';
import { forEachBatch } from '../batches';
import { parseBiteRow } from '../biteRows';

const IN_DATE_RANGE = 'local_caught_at >= ? AND local_caught_at < ?';

/** `fromDate` and `toDate` are inclusive calendar dates, or null for no bound. */
const getRangeParameters = ({ fromDate, toDate }) => [
  fromDate === null ? Number.MIN_SAFE_INTEGER : Date.parse(fromDate),
  toDate === null ? Number.MAX_SAFE_INTEGER : Date.parse(toDate) + MS_PER_DAY,
];

export const countExportedBites = async (database, dateRange) => {
  const row = await database.getFirstAsync(
    `SELECT count(*) AS biteCount FROM bites WHERE ${IN_DATE_RANGE}`,
    getRangeParameters(dateRange),
  );
  return row.biteCount;
};

/**
 * Awaits `handleBites` with chronological batches of the bites in `dateRange`, each with its
 * `sessionName`, `location` and `rodNumber`. It adds a table to `snapshot`, a disposable copy of
 * the database.
 */
export const forEachExportBatch = async (snapshot, dateRange, handleBites) => {
  // Batches follow insertion order, so the sorted rows go into a table first.
  await snapshot.runAsync(
    `CREATE TABLE exported_bites AS
     SELECT json_object(
       'sessionName', name, 'location', location, 'caughtAt', caught_at,
       'utcOffsetMin', utc_offset_min, 'hasTime', has_time, 'rodNumber', number,
       'bait', bites.bait, 'hook', bites.hook, 'distanceCm', bites.distance_cm,
       'species', species, 'weightGrams', weight_grams, 'lost', lost, 'comment', comment,
       'swim', bites.swim, 'spot', bites.spot
     ) AS bite
     FROM bites
     CROSS JOIN sessions ON sessions.id = bites.session_id
     CROSS JOIN rods ON rods.id = rod_id
     WHERE ${IN_DATE_RANGE}
     ORDER BY caught_at, bites.rowid`,
    getRangeParameters(dateRange),
  );
  await forEachBatch(snapshot, { table: 'exported_bites', columns: ['json(bite)'] }, (batchJson) =>
    handleBites(JSON.parse(batchJson).map(([row]) => parseBiteRow(row))),
  );
};
