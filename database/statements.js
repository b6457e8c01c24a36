// `table` and the keys of `row` are literals in this directory. Values are always bound parameters.

/** Returns one "?" for each of `values`, separated by commas. */
export const createPlaceholders = (values) => values.map(() => '?').join(', ');

/**
 * Takes a limit and an offset. Without the CAST, SQLite compiles the statement a second time once the
 * limit is bound.
 */
export const PAGE_CLAUSE = 'LIMIT CAST(? AS INTEGER) OFFSET ?';

/** Inserts `row`, an object keyed by column name. */
export const insertRow = (database, table, row) => {
  const columns = Object.keys(row);
  return database.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${createPlaceholders(columns)})`,
    Object.values(row),
  );
};

/** Sets the given columns of the row with this `id`. */
export const updateRow = (database, table, { id, ...row }) => {
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  return database.runAsync(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(row),
    id,
  ]);
};
