import { readBackupPhoto, sumBackupPhotoSizes } from '../../database/backup/backupPhotos';
import { convertBackupError } from '../../database/backup/convertBackupError';
import { updatePhotoFileNames } from '../../database/backup/photoFileNames';
import { writeSessionMerge } from '../../database/backup/sessionRecords';
import { copyStagedSessions, getStagedTimeRange } from '../../database/backup/staging';
import { countLogBatches, countLogRows, getDatabaseSize } from '../../database/log';
import { startProgress } from '../progress';
import { planRestore } from './planRestore';
import { stageBackup } from './stageBackup';

/**
 * Adds the sessions, bites and photos of a backup that the phone lacks.
 * @param {function} [onBeforeRestore] - Awaited before a confirmed restore changes the log.
 */
export const createRestoreService = ({
  database,
  writer,
  preemptibleWriter,
  backupFiles,
  photoStorage,
  photoService,
  workspaceService,
  onBeforeRestore,
}) => {
  // The workspace and the result of `stageBackup` for each backup that awaits confirmation.
  const resourcesByBackup = new Map();

  /** Returns the resources of `backup` to the first caller, and undefined to later ones. */
  const claimResources = (backup) => {
    const resources = resourcesByBackup.get(backup);
    resourcesByBackup.delete(backup);
    return resources;
  };

  const createPlan = (stagingDatabase) =>
    writer.enqueue(() => planRestore({ database, photoStorage }, stagingDatabase));

  const buildSummary = async ({ stagingDatabase, endedSessionId, damagedPhotoCount }) => {
    const { additions, newSessionIds, sessionMerges } = await createPlan(stagingDatabase);
    return {
      ...(await getStagedTimeRange(stagingDatabase)),
      totals: await countLogRows(stagingDatabase),
      additions,
      damagedPhotoCount,
      extendedSessionCount: sessionMerges.filter((merge) => merge.extendedSession !== null).length,
      addsRunningSession: newSessionIds.has(endedSessionId),
    };
  };

  const commitPlan = ({ stagingDatabase, plan, photoReferences }, progress) =>
    preemptibleWriter.commitRows(async (throwIfPreempted) => {
      // A preempted transaction starts again, and its progress with it.
      progress.setCompletedStepCount(photoReferences.length);
      await copyStagedSessions(stagingDatabase, database, plan.newSessionIds, () => {
        progress.completeStep();
        throwIfPreempted();
      });
      for (const merge of plan.sessionMerges) {
        await writeSessionMerge(database, merge);
        throwIfPreempted();
      }
      await updatePhotoFileNames(database, photoReferences);
    });

  /** Writes the photo files, then commits the rows. The files are deleted when either step fails. */
  const applyPlan = async ({ backupDatabase, stagingDatabase }, plan, progress) => {
    const photoReferences = [];
    try {
      for (const biteId of plan.photoBiteIds) {
        const fileName = photoService.createFileName();
        photoReferences.push({ biteId, fileName });
        await photoStorage.writePhoto(fileName, await readBackupPhoto(backupDatabase, biteId));
        progress.completeStep();
      }
      await commitPlan({ stagingDatabase, plan, photoReferences }, progress);
    } catch (error) {
      await photoService.deletePhotos(photoReferences.map(({ fileName }) => fileName));
      throw error;
    }
  };

  const mergeBackup = async (resources, progress) => {
    const { backupDatabase, stagingDatabase, damagedPhotoCount } = resources;
    // The log may have changed since the summary.
    const plan = await createPlan(stagingDatabase);
    progress.setStepCount(plan.photoBiteIds.length + (await countLogBatches(stagingDatabase)));
    const photoBytes = await sumBackupPhotoSizes(backupDatabase, plan.photoBiteIds);
    await workspaceService.checkFreeSpace(photoBytes + (await getDatabaseSize(stagingDatabase)));
    await onBeforeRestore?.();
    await applyPlan(resources, plan, progress);
    return { additions: plan.additions, damagedPhotoCount };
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
        const stagedBackup = await stageBackup(workspace, pickedFile, progress).catch((error) => {
          throw convertBackupError(error);
        });
        const backup = { summary: await buildSummary(stagedBackup) };
        resourcesByBackup.set(backup, { workspace, ...stagedBackup });
        return backup;
      } catch (error) {
        await workspaceService.releaseWorkspace(workspace);
        throw error;
      }
    },

    /**
     * Adds all that the phone lacks of `backup`, or nothing, and closes it. Returns
     * `{ additions, damagedPhotoCount }`.
     */
    async restoreBackup(backup, onProgress) {
      const resources = claimResources(backup);
      if (resources === undefined) {
        throw new Error('Cannot restore: backup is already restored or closed');
      }
      try {
        return await mergeBackup(resources, startProgress(onProgress));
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
