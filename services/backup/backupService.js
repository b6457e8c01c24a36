import { summarizeSessionsEndedSince } from '../../database/backup/endedSessions';
import { forEachPhoto } from '../../database/backup/photoFileNames';
import { getDatabaseSize } from '../../database/log';
import { reportError } from '../../domain/errors';
import { getBackupFileName } from '../../domain/fileNames';
import { startProgress } from '../progress';
import { writeBackup } from './writeBackup';

const TEMPORARY_FILE_NAME = 'backup.db';
const HINT_SESSION_COUNT = 5;

/** Writes the log and its photos to one SQLite file in a directory that the user picks. */
export const createBackupService = ({
  database,
  store,
  backupFiles,
  photoStorage,
  preferenceService,
  workspaceService,
}) => {
  /** Returns the peak disk use: the snapshot, the temporary backup and the saved backup. */
  const estimateRequiredBytes = async () => {
    const databaseSize = await getDatabaseSize(database);
    let backupSize = databaseSize;
    await forEachPhoto(database, async ({ fileName }) => {
      backupSize += (await photoStorage.getPhotoSize(fileName)) ?? 0;
    });
    return databaseSize + 2 * backupSize;
  };

  const saveBackup = async (workspace, directory, progress) => {
    // The snapshot is not the backup, because it holds drafts and, in free pages, deleted rows.
    const snapshot = await workspaceService.createSnapshot(workspace);
    const backupDatabase = await workspace.openDatabase(TEMPORARY_FILE_NAME);
    const counts = await writeBackup({ snapshot, backupDatabase, photoStorage }, progress);
    const preferredFileName = getBackupFileName(Date.now());
    const fileName = await workspace.saveFile(TEMPORARY_FILE_NAME, directory, preferredFileName);
    return { fileName, ...counts };
  };

  /** Never rejects: after a failed write, the preference still holds until the app closes. */
  const storeTime = (preferenceName, time) =>
    preferenceService.setPreference(preferenceName, time).catch(reportError);

  const summarizeSessionsWithoutBackup = ({ lastBackupAt, backedUpUntil }) =>
    summarizeSessionsEndedSince(
      database,
      Math.max(lastBackupAt ?? 0, backedUpUntil ?? 0),
      Date.now(),
    );

  return {
    /**
     * Returns `{ fileName, sessionCount, biteCount, photoCount, missingPhotoCount }`, or null when
     * the user cancels the picker.
     */
    async createBackup(onProgress) {
      const directory = await backupFiles.pickDirectory();
      if (directory === null) {
        return null;
      }
      const progress = startProgress(onProgress);
      await workspaceService.checkFreeSpace(await estimateRequiredBytes());
      const result = await workspaceService.runInWorkspace((workspace) =>
        saveBackup(workspace, directory, progress),
      );
      await storeTime('lastBackupAt', Date.now());
      return result;
    },

    /**
     * Returns `{ sessionCount }`, the sessions that no backup holds, once enough have ended since
     * both the last backup and the last dismissal. Returns null until then.
     */
    async getBackupHint(preferences) {
      const { sessionCount } = await summarizeSessionsWithoutBackup(preferences);
      if (sessionCount < HINT_SESSION_COUNT) {
        return null;
      }
      const dismissedAt = preferences.backupHintDismissedAt ?? 0;
      const sinceDismissal = await summarizeSessionsEndedSince(database, dismissedAt, Date.now());
      return sinceDismissal.sessionCount < HINT_SESSION_COUNT ? null : { sessionCount };
    },

    dismissBackupHint: () => storeTime('backupHintDismissedAt', Date.now()),

    /**
     * Stores the latest time up to which every ended session is in a backup. It runs before a
     * restore, so that the hint does not count the restored sessions.
     */
    async updateBackedUpUntil() {
      const { firstEndedAt } = await summarizeSessionsWithoutBackup(store.getState().preferences);
      await storeTime('backedUpUntil', firstEndedAt === null ? Date.now() : firstEndedAt - 1);
    },
  };
};
