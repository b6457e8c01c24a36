import { readBackupPhoto, sumBackupPhotoSizes } from '../../database/backup/backupPhotos';
import { convertBackupError } from '../../database/backup/backupValidation';
import { deleteStagedSessions, listExistingSessions } from '../../database/backup/staging';
import {
  copyLog,
  countLogBatches,
  countLogRows,
  forEachPhotoBatch,
  getDatabaseSize,
  getLogTimeRange,
  replacePhotoFileNames,
} from '../../database/log';
import { startProgress } from '../progress';
import { stageBackup } from './stageBackup';

/** Adds the sessions of a backup that the log lacks. It never changes a stored session. */
export const createRestoreService = ({
  database,
  store,
  writer,
  backupFiles,
  photoStorage,
  photoService,
  workspaceService,
}) => {
  // The workspace and databases of each backup that awaits the user's confirmation.
  const resourcesByBackup = new Map();

  /** Returns the resources of `backup` to the first caller, and undefined to later ones. */
  const claimResources = (backup) => {
    const resources = resourcesByBackup.get(backup);
    resourcesByBackup.delete(backup);
    return resources;
  };

  const listSkippedSessions = (stagingDatabase) =>
    writer.enqueue(() => listExistingSessions(stagingDatabase, database));

  const buildSummary = async (stagingDatabase) => {
    const { sessionCount, biteCount, photoCount } = await countLogRows(stagingDatabase);
    const { firstStartAt, lastEndAt } = await getLogTimeRange(stagingDatabase);
    const skippedSessions = await listSkippedSessions(stagingDatabase);
    const newSessionCount = sessionCount - skippedSessions.length;
    return { sessionCount, biteCount, photoCount, newSessionCount, firstStartAt, lastEndAt };
  };

  const estimateRequiredBytes = async ({ backupDatabase, stagingDatabase }) => {
    let byteCount = await getDatabaseSize(stagingDatabase);
    await forEachPhotoBatch(stagingDatabase, async (references) => {
      const biteIds = references.map((reference) => reference.biteId);
      byteCount += await sumBackupPhotoSizes(backupDatabase, biteIds);
    });
    return byteCount;
  };

  const commitStagedRows = (stagingDatabase, progress) =>
    writer.enqueue(async () => {
      try {
        await writer.commitInQueue(() => copyLog(stagingDatabase, database, progress.completeStep));
      } catch (error) {
        // Queries share the connection, so a screen may have read rows that are now rolled back.
        store.setState(({ revision }) => ({ revision: revision + 1 }));
        throw error;
      }
    });

  /** Writes the photo files, then commits the rows. The files are deleted when either step fails. */
  const addStagedSessions = async ({ backupDatabase, stagingDatabase }, progress) => {
    const writtenFileNames = [];
    try {
      await replacePhotoFileNames(stagingDatabase, async ({ biteId }) => {
        const fileName = photoService.createFileName();
        writtenFileNames.push(fileName);
        await photoStorage.writePhoto(fileName, await readBackupPhoto(backupDatabase, biteId));
        progress.completeStep();
        return fileName;
      });
      await commitStagedRows(stagingDatabase, progress);
    } catch (error) {
      await photoService.deletePhotos(writtenFileNames);
      throw error;
    }
  };

  const mergeBackup = async (resources, progress) => {
    const { stagingDatabase } = resources;
    const skippedSessions = await listSkippedSessions(stagingDatabase);
    const skippedSessionIds = skippedSessions.map((session) => session.id);
    await deleteStagedSessions(stagingDatabase, skippedSessionIds);

    const counts = await countLogRows(stagingDatabase);
    progress.setStepCount(counts.photoCount + countLogBatches(counts));
    await workspaceService.checkFreeSpace(await estimateRequiredBytes(resources));
    await addStagedSessions(resources, progress);

    return {
      addedCount: counts.sessionCount,
      skippedCount: skippedSessions.length,
      sessionsWithMoreBites: skippedSessions
        .filter((session) => session.backupBiteCount > session.storedBiteCount)
        .map(({ id, ...session }) => session),
    };
  };

  return {
    /**
     * Validates a file that the user picks and returns it as `{ summary }`, or null when the user
     * cancels the picker. The caller passes the result to `restoreBackup` or `closeBackup`.
     * @throws {InvalidBackupError}
     */
    async openBackup(onProgress) {
      const pickedFile = await backupFiles.pickFile();
      if (pickedFile === null) {
        return null;
      }
      const progress = startProgress(onProgress);
      const workspace = await workspaceService.createWorkspace();
      try {
        const databases = await stageBackup(workspace, pickedFile, progress).catch((error) => {
          throw convertBackupError(error);
        });
        const backup = { summary: await buildSummary(databases.stagingDatabase) };
        resourcesByBackup.set(backup, { workspace, ...databases });
        return backup;
      } catch (error) {
        await workspaceService.releaseWorkspace(workspace);
        throw error;
      }
    },

    /**
     * Adds every new session of `backup`, or none, and closes it. Returns
     * `{ addedCount, skippedCount, sessionsWithMoreBites }`.
     */
    async restoreBackup(backup, onProgress) {
      const resources = claimResources(backup);
      if (resources === undefined) {
        throw new Error('Cannot restore: backup is already restored or closed');
      }
      try {
        return await mergeBackup(resources, startProgress(onProgress));
      } catch (error) {
        throw convertBackupError(error);
      } finally {
        await workspaceService.releaseWorkspace(resources.workspace);
      }
    },

    /** Deletes the temporary copy of `backup`. Does nothing once it is closed or being restored. */
    async closeBackup(backup) {
      const resources = claimResources(backup);
      if (resources !== undefined) {
        await workspaceService.releaseWorkspace(resources.workspace);
      }
    },
  };
};
