import { forEachBatch } from '../batches';
import { parseBiteRow } from '../biteRows';

/**
 * Awaits `handleBites` with chronological batches of every bite, each with its `sessionName`,
 * `location` and `rodNumber`. It adds a table to `snapshot`, a disposable copy of the database.
 */
export const forEachExportBatch = async (snapshot, handleBites) => {
  // Batches follow insertion order, so the sorted rows go into a table first.
  await snapshot.execAsync(
    `CREATE TABLE exported_bites AS
     SELECT json_object(
       'sessionName', name, 'location', location, 'caughtAt', caught_at, 'rodNumber', number,
       'bait', bites.bait, 'hook', bites.hook, 'distanceCm', bites.distance_cm,
       'species', species, 'weightGrams', weight_grams, 'lost', lost, 'comment', comment
     ) AS bite
     FROM bites
     CROSS JOIN sessions ON sessions.id = bites.session_id
     CROSS JOIN rods ON rods.id = rod_id
     ORDER BY caught_at, bites.rowid`,
  );
  await forEachBatch(snapshot, { table: 'exported_bites', columns: ['json(bite)'] }, (batchJson) =>
    handleBites(JSON.parse(batchJson).map(([row]) => parseBiteRow(row))),
  );
};
