import {
  BackupProblem,
  checkMaximum,
  MAX_BACKUP_PHOTO_BYTES,
} from '../../domain/backup/backupProblems';
import { computePhotoChecksum } from '../../domain/backup/checksums';
import { findRowUnlessCorrupt } from '../integrity';
import { insertRow } from '../statements';
import { hasChecksums, PHOTO_TABLE } from './backupSchema';

export const insertBackupPhoto = (database, biteId, bytes) =>
  insertRow(database, PHOTO_TABLE, {
    bite_id: biteId,
    checksum: computePhotoChecksum(biteId, bytes),
    content: bytes,
  });

/** Returns the `byteCount` and `columns` of a photo, or null when it is absent or unreadable. */
const findPhotoRow = (database, biteId, columns) =>
  findRowUnlessCorrupt(
    database,
    // `length` and `typeof` do not load a blob.
    `SELECT ${['length(content) AS byteCount', ...columns].join(', ')}
     FROM backup_photos WHERE bite_id = ? AND typeof(content) = 'blob'`,
    [biteId],
  );

const CHECKSUM_COLUMNS = [
  'checksum',
  `iif(length(content) <= ${MAX_BACKUP_PHOTO_BYTES}, content, NULL) AS content`,
];

/**
 * Returns whether a backup with this `version` holds the unchanged photo of a bite.
 * @throws {InvalidBackupError} When the photo is too large to load.
 */
export const isBackupPhotoIntact = async (database, version, biteId) => {
  const row = await findPhotoRow(database, biteId, hasChecksums(version) ? CHECKSUM_COLUMNS : []);
  if (row === null || row.byteCount === 0) {
    return false;
  }
  checkMaximum(BackupProblem.PHOTO_TOO_LARGE, 'byteCount', row.byteCount, MAX_BACKUP_PHOTO_BYTES);
  return !hasChecksums(version) || row.checksum === computePhotoChecksum(biteId, row.content);
};

/** Returns the photo of a bite as a Uint8Array. */
export const readBackupPhoto = async (database, biteId) => {
  const row = await findPhotoRow(database, biteId, ['content']);
  return row.content;
};

/** Returns the total size in bytes of the photos of `biteIds`. */
export const sumBackupPhotoSizes = async (database, biteIds) => {
  const row = await database.getFirstAsync(
    `SELECT total(length(content)) AS byteCount FROM backup_photos
     WHERE bite_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(biteIds)],
  );
  return row.byteCount;
};
