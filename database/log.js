import { countBatches, forEachBatch, insertBatch, listColumns } from './batches';

// The log is every session, rod and bite; drafts are not part of it. These functions accept any
// database with the app's schema.

/** A table precedes the tables that reference it. */
export const LOG_TABLES = ['sessions', 'rods', 'bites'];

export const countLogRows = (database) =>
  database.getFirstAsync(
    `SELECT (SELECT count(*) FROM sessions) AS sessionCount,
            (SELECT count(*) FROM rods) AS rodCount,
            (SELECT count(*) FROM bites) AS biteCount,
            (SELECT count(*) FROM bites WHERE photo_file_name IS NOT NULL) AS photoCount`,
  );

/** Returns how many batches `copyLog` copies, from the result of `countLogRows`. */
export const countLogBatches = ({ sessionCount, rodCount, biteCount }) =>
  countBatches(sessionCount) + countBatches(rodCount) + countBatches(biteCount);

/** Returns `{ firstStartAt, lastEndAt }`. Both are null without sessions. */
export const getLogTimeRange = (database) =>
  database.getFirstAsync(
    'SELECT min(start_at) AS firstStartAt, max(end_at) AS lastEndAt FROM sessions',
  );

/** Returns the size of the database file in bytes, according to its header. */
export const getDatabaseSize = async (database) => {
  const row = await database.getFirstAsync(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return row.byteCount;
};

/** Inserts the log of `source` into `destination`, whose columns and constraints apply. */
export const copyLog = async (source, destination, onBatchCopied) => {
  for (const table of LOG_TABLES) {
    const selection = { table, columns: await listColumns(destination, table) };
    await forEachBatch(source, selection, async (batchJson) => {
      await insertBatch(destination, selection, batchJson);
      onBatchCopied();
    });
  }
};

/** Awaits `handleReferences` with batches of `{ biteId, fileName }`, one per bite with a photo. */
export const forEachPhotoBatch = (database, handleReferences) =>
  forEachBatch(
    database,
    {
      table: 'bites',
      columns: ['id', 'photo_file_name'],
      condition: 'photo_file_name IS NOT NULL',
    },
    (batchJson) =>
      handleReferences(JSON.parse(batchJson).map(([biteId, fileName]) => ({ biteId, fileName }))),
  );

/**
 * Awaits `getNewFileName({ biteId, fileName })` for each bite with a photo, one at a time, and
 * stores the result, which may be null, as the bite's photo file name.
 */
export const replacePhotoFileNames = (database, getNewFileName) =>
  forEachPhotoBatch(database, async (references) => {
    const changes = [];
    for (const reference of references) {
      changes.push({ biteId: reference.biteId, fileName: await getNewFileName(reference) });
    }
    await database.runAsync(
      `UPDATE bites SET photo_file_name = value ->> 'fileName'
       FROM json_each(?) WHERE bites.id = value ->> 'biteId'`,
      [JSON.stringify(changes)],
    );
  });
