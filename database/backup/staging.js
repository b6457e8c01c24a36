import { forEachBatch } from '../batches';

// A restore prepares the rows of a backup in a staging database: a temporary one that the app's own
// migrations created.

/**
 * Returns `{ id, name, backupBiteCount, storedBiteCount }` for each staged session that `database`
 * already has. `name` is the one in `database`.
 */
export const listExistingSessions = async (stagingDatabase, database) => {
  const biteCount = '(SELECT count(*) FROM bites WHERE session_id = sessions.id)';
  const selection = { table: 'sessions', columns: ['id', biteCount] };
  const existingSessions = [];
  await forEachBatch(stagingDatabase, selection, async (batchJson) => {
    const row = await database.getFirstAsync(
      `SELECT json_group_array(json_object(
         'id', sessions.id, 'name', name,
         'backupBiteCount', value ->> 1, 'storedBiteCount', ${biteCount}
       )) AS json
       FROM json_each(?) CROSS JOIN sessions ON sessions.id = value ->> 0`,
      [batchJson],
    );
    existingSessions.push(...JSON.parse(row.json));
  });
  return existingSessions;
};

/** Deletes the sessions with `sessionIds`. Their rods and bites follow by cascade. */
export const deleteStagedSessions = (stagingDatabase, sessionIds) =>
  stagingDatabase.runAsync('DELETE FROM sessions WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(sessionIds),
  ]);
