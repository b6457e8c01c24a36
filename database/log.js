import { countBatches } from './batches';

// The log is every session, rod, cast and bite; drafts are not part of it. These functions accept a
// database or a backup of any version.

/** A table precedes the tables that reference it. */
export const LOG_TABLES = ['sessions', 'rods', 'casts', 'bites'];

/** Returns the names of the tables that store rows, which excludes views and virtual tables. */
export const listTables = async (database) => {
  const rows = await database.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND rootpage > 0",
  );
  return rows.map((row) => row.name);
};

/** Returns those of LOG_TABLES that the version of `database` has. */
export const listLogTables = async (database) => {
  const tables = await listTables(database);
  return LOG_TABLES.filter((table) => tables.includes(table));
};

export const countRows = async (database, table) => {
  const row = await database.getFirstAsync(`SELECT count(*) AS rowCount FROM ${table}`);
  return row.rowCount;
};

export const countLogRows = (database) =>
  database.getFirstAsync(
    `SELECT (SELECT count(*) FROM sessions) AS sessionCount,
            (SELECT count(*) FROM bites) AS biteCount,
            (SELECT count(*) FROM bites WHERE photo_file_name IS NOT NULL) AS photoCount`,
  );

/** Returns the number of batches in one pass over the log. */
export const countLogBatches = async (database) => {
  let batchCount = 0;
  for (const table of await listLogTables(database)) {
    batchCount += countBatches(await countRows(database, table));
  }
  return batchCount;
};

/** Returns the size of the database file in bytes, according to its header. */
export const getDatabaseSize = async (database) => {
  const row = await database.getFirstAsync(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return row.byteCount;
};
