import { insertBackupPhoto, isBackupPhotoIntact } from '../../database/backup/backupPhotos';
import { verifyBackupRows, writeBackupRows } from '../../database/backup/backupRows';
import { createBackupSchema } from '../../database/backup/backupSchema';
import { validateBackupLimits } from '../../database/backup/backupValidation';
import { convertBackupError } from '../../database/backup/convertBackupError';
import { filterPhotos, forEachPhoto } from '../../database/backup/photoFileNames';
import { prepareTemporaryDatabase } from '../../database/backup/prepareTemporaryDatabase';
import { validateLogTimes } from '../../database/backup/validateLogTimes';
import { countLogBatches, countLogRows } from '../../database/log';
import { getSchemaVersion } from '../../database/prepareDatabase';
import { BackupProblem, InvalidBackupError } from '../../domain/backup/backupProblems';

// Each photo and each batch of rows is written, then verified.
const PASS_COUNT = 2;

/** Copies the photo files into the backup, and returns the number of missing or empty ones. */
const embedPhotos = ({ snapshot, backupDatabase, photoStorage }, progress) =>
  filterPhotos(snapshot, async ({ biteId, fileName }) => {
    const bytes = await photoStorage.readPhoto(fileName);
    const hasContent = bytes !== null && bytes.length > 0;
    if (hasContent) {
      await insertBackupPhoto(backupDatabase, biteId, bytes);
    }
    progress.completeStep();
    return hasContent;
  });

/** Reads every row and photo back, and checks it against its checksum and a restore's limits. */
const verifyBackup = async (backupDatabase, progress) => {
  // Empties SQLite's page cache, so that the pages come from the file.
  await backupDatabase.execAsync('PRAGMA shrink_memory');
  await validateBackupLimits(backupDatabase);
  await verifyBackupRows(backupDatabase, progress.completeStep);
  const version = await getSchemaVersion(backupDatabase);
  await forEachPhoto(backupDatabase, async ({ biteId }) => {
    if (!(await isBackupPhotoIntact(backupDatabase, version, biteId))) {
      throw new InvalidBackupError(BackupProblem.DAMAGED, `photo of bite ${biteId} has changed`);
    }
    progress.completeStep();
  });
};

/**
 * Writes the log of `snapshot` and its photos to the empty `backupDatabase`, and verifies them.
 * Returns `{ sessionCount, biteCount, photoCount, missingPhotoCount }`.
 * @throws {InvalidBackupError} When a restore would refuse the result.
 */
export const writeBackup = async ({ snapshot, backupDatabase, photoStorage }, progress) => {
  await validateLogTimes(snapshot);
  const { photoCount } = await countLogRows(snapshot);
  progress.setStepCount(PASS_COUNT * (photoCount + (await countLogBatches(snapshot))));

  await prepareTemporaryDatabase(backupDatabase, []);
  await createBackupSchema(backupDatabase, snapshot);
  // A bite loses its reference to a missing photo, so the rows follow the photos.
  const missingPhotoCount = await embedPhotos({ snapshot, backupDatabase, photoStorage }, progress);
  await writeBackupRows(snapshot, backupDatabase, progress.completeStep);
  await verifyBackup(backupDatabase, progress).catch((error) => {
    throw convertBackupError(error);
  });
  return { ...(await countLogRows(backupDatabase)), missingPhotoCount };
};
