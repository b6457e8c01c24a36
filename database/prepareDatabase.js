import { NewerVersionError } from '../domain/errors';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

// A scan needs a quarter of the reads that the default needs. It applies only to a new database.
const PAGE_SIZE_BYTES = 16_384;
// Holds the pages that the queries of Stats share in a log of 200,000 casts and 50,000 bites.
// SQLite allocates a page only when it reads one, so a smaller log uses less.
const PAGE_CACHE_KIB = 60_000;

export const getSchemaVersion = async (database) => {
  const row = await database.getFirstAsync('PRAGMA user_version');
  return row.user_version;
};

const checkForeignKeys = async (database) => {
  const violation = await database.getFirstAsync('PRAGMA foreign_key_check');
  if (violation !== null) {
    const { table, rowid, parent } = violation;
    throw new Error(`FOREIGN KEY constraint failed: row ${rowid} of ${table} has no ${parent} row`);
  }
};

const applyMigration = (database, migration, newVersion) =>
  runTransaction(database, async () => {
    await (typeof migration === 'string' ? database.execAsync(migration) : migration(database));
    await checkForeignKeys(database);
    await database.execAsync(`PRAGMA user_version = ${newVersion}`);
  });

/**
 * Configures the connection and applies those of `migrations` that `database` lacks.
 * @throws {NewerVersionError}
 */
export const prepareDatabase = async (database, migrations = MIGRATIONS) => {
  await database.execAsync(
    `PRAGMA page_size = ${PAGE_SIZE_BYTES}; PRAGMA cache_size = -${PAGE_CACHE_KIB}`,
  );
  const storedVersion = await getSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new NewerVersionError(
      `Cannot open database: user_version is ${storedVersion}, expected at most ${migrations.length}`,
    );
  }
  // With foreign keys on, dropping a table to rebuild it deletes every row that references it.
  await database.execAsync('PRAGMA foreign_keys = OFF');
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await applyMigration(database, migrations[version], version + 1);
  }
  await database.execAsync('PRAGMA foreign_keys = ON');
};
