import { forEachBatch } from '../batches';

/** Returns a Set of the ids of the staged sessions that `database` lacks. */
export const findNewSessionIds = async (stagingDatabase, database) => {
  const sessionIds = [];
  await forEachBatch(stagingDatabase, { table: 'sessions', columns: ['id'] }, async (batchJson) => {
    const row = await database.getFirstAsync(
      `SELECT json_group_array(value ->> 0) AS json FROM json_each(?)
       WHERE NOT EXISTS (SELECT 1 FROM sessions WHERE sessions.id = value ->> 0)`,
      [batchJson],
    );
    sessionIds.push(...JSON.parse(row.json));
  });
  return new Set(sessionIds);
};

const STAGED_BITES = {
  table: 'bites',
  columns: ['id', 'session_id', 'photo_file_name IS NOT NULL'],
};

/**
 * Awaits `handleBite({ id, sessionId, hasPhoto, storedBite })` for each staged bite. `storedBite`
 * is `{ sessionId, lost, photoFileName }` of the bite with that id in `database`, or null.
 */
export const compareBites = (stagingDatabase, database, handleBite) =>
  forEachBatch(stagingDatabase, STAGED_BITES, async (batchJson) => {
    const row = await database.getFirstAsync(
      `SELECT json_group_array(json_object(
         'id', value ->> 0, 'sessionId', value ->> 1, 'hasPhoto', value ->> 2,
         'storedBite', json(iif(bites.id IS NULL, NULL, json_object(
           'sessionId', session_id, 'lost', lost, 'photoFileName', photo_file_name
         )))
       )) AS json
       FROM json_each(?) LEFT JOIN bites ON bites.id = value ->> 0`,
      [batchJson],
    );
    for (const bite of JSON.parse(row.json)) {
      await handleBite(bite);
    }
  });
