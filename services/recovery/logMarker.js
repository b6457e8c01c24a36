import { reportError } from '../../domain/errors';

// The marker records, outside the database, that this install has a log. Without it, a deleted
// database cannot be told from a new install.
const MARKER_KEY = 'hasLog';

/** Never rejects: an unreadable marker must not block the launch. */
export const hasLogMarker = async (preferenceStorage) =>
  (await preferenceStorage.getItem(MARKER_KEY).catch(reportError)) === 'true';

/** Never rejects: after a failed write, the next launch tries again. */
export const writeLogMarker = async (preferenceStorage) => {
  if (!(await hasLogMarker(preferenceStorage))) {
    await preferenceStorage.setItem(MARKER_KEY, 'true').catch(reportError);
  }
};

export const clearLogMarker = (preferenceStorage) => preferenceStorage.setItem(MARKER_KEY, 'false');
