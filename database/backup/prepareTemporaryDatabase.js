import { prepareDatabase } from '../prepareDatabase';

/**
 * Applies `migrations` to a temporary database. It has one connection and is discarded on
 * failure, so it needs no journal, no flush to disk and no lock for each statement.
 */
export const prepareTemporaryDatabase = async (database, migrations) => {
  await database.execAsync(
    'PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA locking_mode = EXCLUSIVE',
  );
  await prepareDatabase(database, migrations);
};
