import { getSchemaVersion, prepareDatabase } from '../../database/prepareDatabase';
import { DamagedLogError, isStorageFullError, NewerVersionError } from '../../domain/errors';
import { hasLogMarker, writeLogMarker } from './logMarker';
import { repairLog } from './repairLog';

/** SQLite opens a missing or emptied file as a new database, so this looks for traces of a log. */
const checkIsNewInstall = async (connection, { photoStorage, preferenceStorage }) => {
  const hasMarker = await hasLogMarker(preferenceStorage);
  const photoCount = (await photoStorage.listPhotos()).length;
  const { tableCount } = await connection.getFirstAsync(
    "SELECT count(*) AS tableCount FROM sqlite_schema WHERE type = 'table'",
  );
  if (hasMarker || photoCount > 0 || tableCount > 0) {
    throw new DamagedLogError(
      `user_version is 0, but hasMarker is ${hasMarker}, photoCount is ${photoCount} and tableCount is ${tableCount}`,
    );
  }
};

const prepareLog = async (connection, adapters) => {
  // The check precedes the first migration, so that the next launch reaches the same result.
  if ((await getSchemaVersion(connection)) === 0) {
    await checkIsNewInstall(connection, adapters);
  }
  await prepareDatabase(connection);
  await writeLogMarker(adapters.preferenceStorage);
};

const hasKnownCause = (error) =>
  error instanceof DamagedLogError ||
  error instanceof NewerVersionError ||
  isStorageFullError(error);

/**
 * Returns the log's database with the current schema. Only a failure starts an integrity check.
 * @throws {DamagedLogError | NewerVersionError}
 */
export const openLog = async (adapters) => {
  const connection = await adapters.openDatabase();
  try {
    await prepareLog(connection, adapters);
  } catch (error) {
    // In a migration, a damaged row can also appear as a failed constraint or a TypeError.
    if (hasKnownCause(error) || !(await repairLog(connection, adapters))) {
      throw error;
    }
    await prepareLog(connection, adapters);
  }
  return connection;
};
