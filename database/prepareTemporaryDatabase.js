import { prepareDatabase } from './prepareDatabase';

/** Gives the app's schema to a database that is discarded on failure, and so needs no journal. */
export const prepareTemporaryDatabase = async (database) => {
  await database.execAsync('PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF');
  await prepareDatabase(database);
};
