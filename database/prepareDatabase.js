import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

export const getSchemaVersion = async (database) => {
  const row = await database.getFirstAsync('PRAGMA user_version');
  return row.user_version;
};

/** Enables foreign keys on the connection and applies the migrations that `database` lacks. */
export const prepareDatabase = async (database) => {
  await database.execAsync('PRAGMA foreign_keys = ON');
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
