import {
  validateBackupContent,
  validateBackupFormat,
  validateLogTimes,
} from '../../database/backup/backupValidation';
import { prepareTemporaryDatabase } from '../../database/backup/prepareTemporaryDatabase';
import { completeSession } from '../../database/completeSession';
import { copyLog, countLogBatches, countLogRows } from '../../database/log';
import { MIGRATIONS } from '../../database/migrations';
import { getSchemaVersion, prepareDatabase } from '../../database/prepareDatabase';
import { findActiveSession } from '../../database/sessions';
import { getStartTime } from '../../domain/zonedTime';

const IMPORTED_FILE_NAME = 'imported.db';

/**
 * Validates `pickedFile` and returns two databases in `workspace`: `backupDatabase`, a copy of the
 * file that supplies the photos, and `stagingDatabase`, its rows as a restore stores them.
 */
export const stageBackup = async (workspace, pickedFile, progress) => {
  const fileSize = await workspace.importFile(pickedFile, IMPORTED_FILE_NAME);
  const backupDatabase = await workspace.openDatabase(IMPORTED_FILE_NAME);
  await validateBackupFormat(backupDatabase, fileSize);
  await validateBackupContent(backupDatabase);
  progress.setStepCount(countLogBatches(await countLogRows(backupDatabase)));

  // The file can declare any schema. The copy subjects each row to the app's own constraints.
  const stagingDatabase = await workspace.openDatabase('staging.db');
  const backupVersion = await getSchemaVersion(backupDatabase);
  await prepareTemporaryDatabase(stagingDatabase, MIGRATIONS.slice(0, backupVersion));
  await copyLog(backupDatabase, stagingDatabase, progress.completeStep);
  await prepareDatabase(stagingDatabase);
  const activeSession = await findActiveSession(stagingDatabase);
  if (activeSession !== null) {
    await completeSession(stagingDatabase, activeSession, getStartTime(activeSession));
  }
  await validateLogTimes(stagingDatabase);

  return { backupDatabase, stagingDatabase };
};
