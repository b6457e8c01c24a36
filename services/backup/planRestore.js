import { compareBites, findNewSessionIds } from '../../database/backup/logComparison';
import { readSessionRecords } from '../../database/backup/sessionRecords';
import { BackupProblem, InvalidBackupError } from '../../domain/backup/backupProblems';
import { planSessionMerge } from '../../domain/backup/planSessionMerge';

/** Returns whether a stored bite can take a photo, and has none or a missing or empty file. */
const lacksPhoto = async (photoStorage, { lost, photoFileName }) =>
  !lost && (photoFileName === null || !(await photoStorage.getPhotoSize(photoFileName)));

/**
 * Compares `stagingDatabase` with the log and returns what a restore adds: the Set `newSessionIds`,
 * the `sessionMerges` of stored sessions that lack bites, and the `photoBiteIds` that get a photo.
 * `additions` counts them as `{ sessionCount, biteCount, photoCount }`.
 */
export const planRestore = async ({ database, photoStorage }, stagingDatabase) => {
  const newSessionIds = await findNewSessionIds(stagingDatabase, database);
  const mergedSessionIds = new Set();
  const photoBiteIds = [];
  let biteCount = 0;

  await compareBites(stagingDatabase, database, async ({ id, sessionId, hasPhoto, storedBite }) => {
    if (storedBite === null) {
      biteCount += 1;
      if (!newSessionIds.has(sessionId)) {
        mergedSessionIds.add(sessionId);
      }
    } else if (storedBite.sessionId !== sessionId) {
      const detail = `bite ${id} is stored in session ${storedBite.sessionId}`;
      throw new InvalidBackupError(BackupProblem.INVALID_ROW, detail);
    }
    if (hasPhoto && (storedBite === null || (await lacksPhoto(photoStorage, storedBite)))) {
      photoBiteIds.push(id);
    }
  });

  const sessionMerges = [];
  for (const sessionId of mergedSessionIds) {
    const backupRecords = await readSessionRecords(stagingDatabase, sessionId);
    const storedRecords = await readSessionRecords(database, sessionId);
    sessionMerges.push(planSessionMerge(backupRecords, storedRecords));
  }

  const additions = {
    sessionCount: newSessionIds.size,
    biteCount,
    photoCount: photoBiteIds.length,
  };
  return { newSessionIds, sessionMerges, photoBiteIds, additions };
};
