import { getErrorMessage } from '../domain/errors';

// The messages of SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code.
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

export const IntegrityCheck = Object.freeze({
  /** Reads every page and checks every row's constraints. */
  QUICK: 'quick_check',
  /** Also looks up every row in each of its indexes. */
  FULL: 'integrity_check',
});

export const isCorruptionError = (error) => CORRUPTION_PATTERN.test(getErrorMessage(error));

/** Returns the first row of `sql`, or null when SQLite reports corruption. */
export const findRowUnlessCorrupt = async (database, sql, parameters = []) => {
  try {
    return await database.getFirstAsync(sql, parameters);
  } catch (error) {
    if (isCorruptionError(error)) {
      return null;
    }
    throw error;
  }
};

/** Returns whether `database` passes `check`, an IntegrityCheck value. */
export const isDatabaseIntact = async (database, check) => {
  const row = await findRowUnlessCorrupt(database, `PRAGMA ${check}(1)`);
  return row?.[check] === 'ok';
};
