import { isBackupPhotoIntact } from '../../database/backup/backupPhotos';
import { hasChecksums } from '../../database/backup/backupSchema';
import {
  validateBackupFormat,
  validateBackupIntegrity,
  validateBackupLimits,
  validateBackupSchema,
} from '../../database/backup/backupValidation';
import { filterPhotos } from '../../database/backup/photoFileNames';
import { prepareTemporaryDatabase } from '../../database/backup/prepareTemporaryDatabase';
import { endStagedSession, stageRows } from '../../database/backup/staging';
import { validateLogTimes } from '../../database/backup/validateLogTimes';
import { countLogBatches, countLogRows } from '../../database/log';
import { MIGRATIONS } from '../../database/migrations';
import { getSchemaVersion, prepareDatabase } from '../../database/prepareDatabase';

const IMPORTED_FILE_NAME = 'imported.db';

/** The rows are read to verify their checksums, if they have any, and again to stage them. */
const countSteps = async (backupDatabase, version) => {
  const passCount = hasChecksums(version) ? 2 : 1;
  const { photoCount } = await countLogRows(backupDatabase);
  return passCount * (await countLogBatches(backupDatabase)) + photoCount;
};

/**
 * Validates `pickedFile` and returns two databases in `workspace`: `backupDatabase`, a copy of the
 * file that supplies the photos, and `stagingDatabase`, its rows as a restore stores them. Also
 * returns `damagedPhotoCount` and `endedSessionId`, the session that was active, or null.
 */
export const stageBackup = async (workspace, pickedFile, progress) => {
  const fileSize = await workspace.importFile(pickedFile, IMPORTED_FILE_NAME);
  const backupDatabase = await workspace.openDatabase(IMPORTED_FILE_NAME);
  await validateBackupFormat(backupDatabase, fileSize);
  // Otherwise the read of each photo locks and unlocks the file.
  await backupDatabase.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  await validateBackupLimits(backupDatabase);
  const version = await getSchemaVersion(backupDatabase);
  progress.setStepCount(await countSteps(backupDatabase, version));
  await validateBackupIntegrity(backupDatabase, progress.completeStep);

  // The file can declare any schema. The copy subjects each row to the app's own constraints.
  const stagingDatabase = await workspace.openDatabase('staging.db');
  await prepareTemporaryDatabase(stagingDatabase, MIGRATIONS.slice(0, version));
  await validateBackupSchema(backupDatabase, stagingDatabase);
  await stageRows(backupDatabase, stagingDatabase, progress.completeStep);
  await prepareDatabase(stagingDatabase);
  await validateLogTimes(stagingDatabase);
  const endedSessionId = await endStagedSession(stagingDatabase);

  const damagedPhotoCount = await filterPhotos(stagingDatabase, async ({ biteId }) => {
    const isIntact = await isBackupPhotoIntact(backupDatabase, version, biteId);
    progress.completeStep();
    return isIntact;
  });
  return { backupDatabase, stagingDatabase, endedSessionId, damagedPhotoCount };
};
