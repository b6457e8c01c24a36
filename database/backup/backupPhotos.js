// The one table that a backup file has in addition to the app's schema.

export const BACKUP_PHOTO_TABLE = 'backup_photos';

export const createBackupPhotoTable = (database) =>
  database.execAsync(
    `CREATE TABLE backup_photos (
       bite_id TEXT PRIMARY KEY REFERENCES bites (id),
       content BLOB NOT NULL
     ) STRICT`,
  );

export const insertBackupPhoto = (database, biteId, bytes) =>
  database.runAsync('INSERT INTO backup_photos (bite_id, content) VALUES (?, ?)', [biteId, bytes]);

/** Returns the photo of a bite as a Uint8Array. */
export const readBackupPhoto = async (database, biteId) => {
  const row = await database.getFirstAsync('SELECT content FROM backup_photos WHERE bite_id = ?', [
    biteId,
  ]);
  return row.content;
};

/** Returns the total size in bytes of the photos of `biteIds`. `length` does not load a blob. */
export const sumBackupPhotoSizes = async (database, biteIds) => {
  const row = await database.getFirstAsync(
    `SELECT total(length(content)) AS byteCount FROM backup_photos
     WHERE bite_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(biteIds)],
  );
  return row.byteCount;
};
