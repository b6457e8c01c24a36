// Each expo-sqlite call is several native round trips, so bulk operations move rows in batches. A
// batch is one JSON text, an array of arrays of column values, that SQLite writes and parses.

export const BATCH_ROW_COUNT = 1000;

export const countBatches = (rowCount) => Math.ceil(rowCount / BATCH_ROW_COUNT);

/** Awaits `handleBatch(batchJson)` for the rows that meet `condition`, in insertion order. */
export const forEachBatch = async (
  database,
  { table, columns, condition = 'TRUE' },
  handleBatch,
) => {
  const readBatchAfter = (rowid) =>
    database.getFirstAsync(
      `SELECT json_group_array(json_array(${columns.join(', ')})) AS json, max(rowid) AS lastRowid
       FROM (
         SELECT rowid AS rowid, * FROM ${table} WHERE rowid > ? AND ${condition}
         ORDER BY rowid LIMIT ${BATCH_ROW_COUNT}
       ) AS ${table}`,
      [rowid],
    );

  let batch = await readBatchAfter(Number.MIN_SAFE_INTEGER);
  while (batch.lastRowid !== null) {
    await handleBatch(batch.json);
    batch = await readBatchAfter(batch.lastRowid);
  }
};

/** Inserts a batch that `forEachBatch` read with the same `columns`. */
export const insertBatch = (database, { table, columns }, batchJson) => {
  const values = columns.map((_, index) => `fields ->> ${index}`);
  // Materialized JSONB is parsed once for each row instead of once for each column.
  return database.runAsync(
    `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
     INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM batch`,
    [batchJson],
  );
};

/** Returns the names of the columns of `table`, without the generated ones. */
export const listColumns = async (database, table) => {
  const rows = await database.getAllAsync('SELECT name FROM pragma_table_info(?)', [table]);
  return rows.map((row) => row.name);
};

/** Awaits `handleRows` with batches of the rows of `table`, as objects keyed by column name. */
export const forEachRowBatch = async (database, table, handleRows) => {
  const columns = await listColumns(database, table);
  const buildRow = (values) =>
    Object.fromEntries(columns.map((column, index) => [column, values[index]]));
  await forEachBatch(database, { table, columns }, (batchJson) =>
    handleRows(JSON.parse(batchJson).map(buildRow)),
  );
};

/** Inserts one or more `rows`, objects with the same column names in the same order. */
export const insertRows = (database, table, rows) =>
  insertBatch(
    database,
    { table, columns: Object.keys(rows[0]) },
    JSON.stringify(rows.map(Object.values)),
  );
