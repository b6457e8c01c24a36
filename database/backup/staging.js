import { getStartTime } from '../../domain/zonedTime';
import { forEachBatch, forEachRowBatch, insertBatch, insertRows, listColumns } from '../batches';
import { completeSession } from '../completeSession';
import { addKeys } from '../keys';
import { listLogTables } from '../log';
import { findActiveSession } from '../sessions';
import { isKeyColumn } from './backupSchema';

// A restore prepares the rows of a backup in a staging database: a temporary one that the app's own
// migrations created. Its keys are blank until `copyStagedSessions` computes them.

/** SQLite's `length` stops at a NUL, which would hide the remaining text from a constraint. */
const replaceNulWithSpace = (json) =>
  json.replace(/\\\\|\\u0000/g, (escape) => (escape === '\\u0000' ? ' ' : escape));

/** Inserts the log of `backupDatabase` into `stagingDatabase`, which has the same version. */
export const stageRows = async (backupDatabase, stagingDatabase, onBatchCopied) => {
  for (const table of await listLogTables(stagingDatabase)) {
    const columns = await listColumns(stagingDatabase, table);
    const expressions = columns.map((column) => (isKeyColumn(column) ? "''" : column));
    await forEachBatch(backupDatabase, { table, columns: expressions }, async (batchJson) => {
      await insertBatch(stagingDatabase, { table, columns }, replaceNulWithSpace(batchJson));
      onBatchCopied();
    });
  }
};

/** Returns the zoned time at which a rod of the session was last cast or reeled in, or null. */
const findLastCastTime = (database, sessionId) =>
  database.getFirstAsync(
    `SELECT coalesce(end_at, start_at) AS time, utc_offset_min AS utcOffsetMin
     FROM casts WHERE rod_id IN (SELECT id FROM rods WHERE session_id = ?)
     ORDER BY time DESC LIMIT 1`,
    [sessionId],
  );

/** Ends the active session at its last cast or bite, and returns its id, or null without one. */
export const endStagedSession = async (stagingDatabase) => {
  const session = await findActiveSession(stagingDatabase);
  if (session === null) {
    return null;
  }
  const lastCastTime = await findLastCastTime(stagingDatabase, session.id);
  await completeSession(stagingDatabase, session, lastCastTime ?? getStartTime(session));
  return session.id;
};

/** Returns the zoned times `{ firstStart, lastEnd }`. Both are null without sessions. */
export const getStagedTimeRange = async (stagingDatabase) => ({
  firstStart: await stagingDatabase.getFirstAsync(
    'SELECT start_at AS time, start_offset_min AS utcOffsetMin FROM sessions ORDER BY time LIMIT 1',
  ),
  lastEnd: await stagingDatabase.getFirstAsync(
    'SELECT end_at AS time, end_offset_min AS utcOffsetMin FROM sessions ORDER BY time DESC LIMIT 1',
  ),
});

/** Inserts into `database` the staged sessions in the Set `sessionIds`, without photo references. */
export const copyStagedSessions = async (stagingDatabase, database, sessionIds, onBatchCopied) => {
  await stagingDatabase.execAsync(
    'UPDATE bites SET photo_file_name = NULL WHERE photo_file_name IS NOT NULL',
  );
  for (const table of await listLogTables(database)) {
    await forEachRowBatch(stagingDatabase, table, async (rows) => {
      const newRows = rows
        .filter((row) => sessionIds.has(table === 'sessions' ? row.id : row.session_id))
        .map((row) => addKeys(table, row));
      if (newRows.length > 0) {
        await insertRows(database, table, newRows);
      }
      onBatchCopied();
    });
  }
};
