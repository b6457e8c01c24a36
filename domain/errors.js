import { t } from '@lingui/core/macro';

/** A file operation failed because the device has no free space. */
export class StorageFullError extends Error {}

/** A later version of the app wrote the database. */
export class NewerVersionError extends Error {}

/** The database is missing or corrupt, and rebuilding its indexes cannot repair it. */
export class DamagedLogError extends Error {}

/** The user denied access to a photo source. */
export class PhotoPermissionError extends Error {
  /** @param {string} source - A PhotoSource value. */
  constructor(source) {
    super(`Permission denied for photo source "${source}"`);
    this.source = source;
  }
}

/** Returns the message of any thrown value. Native modules also reject with values that have none. */
export const getErrorMessage = (error) => String(error?.message ?? error);

/** Writes the cause of an unexpected failure to the console. Nothing leaves the phone. */
export const reportError = (error) => console.error(error);

// expo-sqlite exposes no SQLite result code, so the message is the only signal.
const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** Returns whether `error` reports a full disk, from either SQLite or the file system. */
export const isStorageFullError = (error) =>
  error instanceof StorageFullError || getErrorMessage(error).includes(SQLITE_FULL_MESSAGE);

/** Returns what the user reads after a write fails on a full disk. */
export const describeStorageFull = () => ({
  title: t`Could not save – storage full`,
  message: t`Free up some space and try again.`,
});
