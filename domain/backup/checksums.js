import CRC32 from 'crc-32';

// These CRC-32 values are part of the backup format. A change to any of them refuses every backup.

/** Returns the checksum of a table without rows. */
export const startTableChecksum = (version, table, columns) =>
  CRC32.str(JSON.stringify([version, table, columns]));

/**
 * Returns `checksum` extended by the rows of a batch. Each row is serialized again, so the result
 * depends on neither the batch size nor the way a SQLite version escapes JSON.
 */
export const extendTableChecksum = (checksum, rows) =>
  rows.reduce((seed, values) => CRC32.str(JSON.stringify(values), seed), checksum);

/** Covers `biteId` too, so a photo cannot pass as that of another bite. */
export const computePhotoChecksum = (biteId, bytes) => CRC32.buf(bytes, CRC32.str(biteId));
