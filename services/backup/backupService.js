import { createBackupPhotoTable, insertBackupPhoto } from '../../database/backup/backupPhotos';
import { prepareTemporaryDatabase } from '../../database/backup/prepareTemporaryDatabase';
import {
  copyLog,
  countLogBatches,
  countLogRows,
  forEachPhotoBatch,
  getDatabaseSize,
  replacePhotoFileNames,
} from '../../database/log';
import { getBackupFileName } from '../../domain/fileNames';
import { startProgress } from '../progress';

const TEMPORARY_FILE_NAME = 'backup.db';

/** Writes the log and its photos to one SQLite file in a directory that the user picks. */
export const createBackupService = ({
  database,
  backupFiles,
  photoStorage,
  preferenceService,
  workspaceService,
}) => {
  /** Returns the peak disk use: the snapshot, the temporary backup and the saved backup. */
  const estimateRequiredBytes = async () => {
    const databaseSize = await getDatabaseSize(database);
    let backupSize = databaseSize;
    await forEachPhotoBatch(database, async (references) => {
      for (const { fileName } of references) {
        backupSize += (await photoStorage.getPhotoSize(fileName)) ?? 0;
      }
    });
    return databaseSize + 2 * backupSize;
  };

  /** Copies the photo files into the backup. A bite loses its reference to a missing or empty one. */
  const embedPhotos = (backupDatabase, progress) =>
    replacePhotoFileNames(backupDatabase, async ({ biteId, fileName }) => {
      const bytes = await photoStorage.readPhoto(fileName);
      const hasContent = bytes !== null && bytes.length > 0;
      if (hasContent) {
        await insertBackupPhoto(backupDatabase, biteId, bytes);
      }
      progress.completeStep();
      return hasContent ? fileName : null;
    });

  const writeBackup = async (workspace, directory, progress) => {
    const snapshot = await workspaceService.createSnapshot(workspace);
    const snapshotCounts = await countLogRows(snapshot);
    progress.setStepCount(countLogBatches(snapshotCounts) + snapshotCounts.photoCount);

    // The snapshot is not the backup, because it holds drafts and, in free pages, deleted rows.
    const backupDatabase = await workspace.openDatabase(TEMPORARY_FILE_NAME);
    await prepareTemporaryDatabase(backupDatabase);
    await createBackupPhotoTable(backupDatabase);
    await copyLog(snapshot, backupDatabase, progress.completeStep);
    await embedPhotos(backupDatabase, progress);

    const { sessionCount, biteCount, photoCount } = await countLogRows(backupDatabase);
    const missingPhotoCount = snapshotCounts.photoCount - photoCount;
    const preferredFileName = getBackupFileName(Date.now());
    const fileName = await workspace.saveFile(TEMPORARY_FILE_NAME, directory, preferredFileName);
    return { fileName, sessionCount, biteCount, photoCount, missingPhotoCount };
  };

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
        writeBackup(workspace, directory, progress),
      );
      await preferenceService.setPreference('lastBackupAt', Date.now()).catch(() => {
        // The file is saved, so the backup succeeded even when its date cannot be stored.
      });
      return result;
    },
  };
};
