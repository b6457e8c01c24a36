/**
 * Makes each later write of one kind to `table` fail inside SQLite.
 * @param {'INSERT'|'UPDATE'|'DELETE'} operation
 */
export const failTableWrites = (database, operation, table) =>
  database.execAsync(
    `CREATE TEMP TRIGGER fail_${operation}_${table} BEFORE ${operation} ON ${table}
     BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`,
  );
