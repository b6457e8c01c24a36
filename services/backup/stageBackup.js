import {
  validateBackupContent,
  validateBackupFormat,
  validateLogTimes,
} from '../../database/backup/backupValidation';
import { prepareTemporaryDatabase } from '../../database/backup/prepareTemporaryDatabase';
import { completeStagedSessions } from '../../database/backup/staging';
import { copyLog, countLogBatches, countLogRows } from '../../database/log';

const IMPORTED_FILE_NAME = 'imported.db';

/**
 * Validates `pickedFile` and returns two databases in `workspace`: `backupDatabase`, a copy of the
 * file that supplies the photos, and `stagingDatabase`, its rows as a restore stores them.
 */
export const stageBackup = async (workspace, pickedFile, progress) => {
  const fileSize = await workspace.importFile(pickedFile, IMPORTED_FILE_NAME);
  const backupDatabase = await workspace.openDatabase(IMPORTED_FILE_NAME);
  await validateBackupFormat(backupDatabase, fileSize);
  // This migrates a backup from an earlier version.
  await prepareTemporaryDatabase(backupDatabase);
  await validateBackupContent(backupDatabase);
  progress.setStepCount(countLogBatches(await countLogRows(backupDatabase)));

  // The file can declare any schema. The copy subjects each row to the app's own constraints.
  const stagingDatabase = await workspace.openDatabase('staging.db');
  await prepareTemporaryDatabase(stagingDatabase);
  await copyLog(backupDatabase, stagingDatabase, progress.completeStep);
  await completeStagedSessions(stagingDatabase);
  await validateLogTimes(stagingDatabase);

  return { backupDatabase, stagingDatabase };
};
