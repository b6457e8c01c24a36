import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

// A scan needs a quarter of the reads that the default needs. It applies only to a new database.
const PAGE_SIZE_BYTES = 16_384;
// The default of 2 MB is smaller than the index that sorting 50,000 bites reads.
const PAGE_CACHE_KIB = 16_000;

export const getSchemaVersion = async (database) => {
  const row = await database.getFirstAsync('PRAGMA user_version');
  return row.user_version;
};

/** Configures the connection and applies the migrations that `database` lacks. */
export const prepareDatabase = async (database) => {
  await database.execAsync(`PRAGMA foreign_keys = ON;
     PRAGMA page_size = ${PAGE_SIZE_BYTES};
     PRAGMA cache_size = -${PAGE_CACHE_KIB};`);
  const storedVersion = await getSchemaVersion(database);
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Cannot open database: user_version is ${storedVersion}, expected at most ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await runTransaction(database, async () => {
      await database.execAsync(MIGRATIONS[version]);
      await database.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
};
