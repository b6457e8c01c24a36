import { BATCH_ROW_COUNT } from '../batches';
import { buildBiteRow } from '../biteRows';
import { addKeys } from '../keys';
import { buildRodRow } from '../rods';
import { buildSessionRow } from '../sessions';

const ID_DIGIT_COUNT = 6;

/**
 * Returns a function that creates the ids of one import. They share a prefix, by which
 * `deleteImportedRows` finds them, and they ascend, which keeps index writes sequential.
 */
export const createIdSequence = (importId) => {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `${importId}-${String(idCount).padStart(ID_DIGIT_COUNT, '0')}`;
  };
};

const createTableStage = (table, buildRow) => {
  const batches = [];
  let rows = [];

  const closeBatch = () => {
    if (rows.length > 0) {
      const json = JSON.stringify(rows.map(Object.values));
      batches.push({ selection: { table, columns: Object.keys(rows[0]) }, json });
      rows = [];
    }
  };

  return {
    addRecord(record) {
      rows.push(buildRow(record));
      if (rows.length === BATCH_ROW_COUNT) {
        closeBatch();
      }
    },
    listBatches() {
      closeBatch();
      return batches;
    },
  };
};

/** Returns a buffer that serializes records ahead of the transaction that inserts them. */
export const createImportStage = () => {
  const sessions = createTableStage('sessions', buildSessionRow);
  const rods = createTableStage('rods', buildRodRow);
  const bites = createTableStage('bites', (bite) => addKeys('bites', buildBiteRow(bite)));

  return {
    addSession: sessions.addRecord,
    addRod: rods.addRecord,
    addBite: bites.addRecord,
    /** Returns each `{ selection, json }` for `insertBatch`, in the order that foreign keys need. */
    listBatches: () => [sessions, rods, bites].flatMap((stage) => stage.listBatches()),
  };
};

// In the order that foreign keys need. An import adds no photos or notes, so those are the user's.
const DELETIONS = [
  { table: 'bites', condition: 'photo_file_name IS NULL' },
  { table: 'rods', condition: 'NOT EXISTS (SELECT 1 FROM bites WHERE rod_id = rods.id)' },
  {
    table: 'sessions',
    condition: "notes = '' AND NOT EXISTS (SELECT 1 FROM bites WHERE session_id = sessions.id)",
  },
];

/** Returns the number of deleted rows. */
const deleteBatch = async (database, { table, condition }, importId) => {
  const { changes } = await database.runAsync(
    `DELETE FROM ${table} WHERE rowid IN (
       SELECT rowid FROM ${table} WHERE id BETWEEN ? AND ? AND ${condition} LIMIT ${BATCH_ROW_COUNT}
     )`,
    // "." follows "-" in ASCII.
    [`${importId}-`, `${importId}.`],
  );
  return changes;
};

/**
 * Deletes what an import added, except the rows that hold a bite, a photo or notes added since.
 * Calls `onBeforeBatch` before each statement.
 */
export const deleteImportedRows = async (database, importId, onBeforeBatch) => {
  for (const deletion of DELETIONS) {
    let deletedRowCount;
    do {
      onBeforeBatch();
      deletedRowCount = await deleteBatch(database, deletion, importId);
    } while (deletedRowCount > 0);
  }
};
