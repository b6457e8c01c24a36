import { forEachBatch } from '../batches';

const PHOTO_REFERENCES = {
  table: 'bites',
  columns: ['id', 'photo_file_name'],
  condition: 'photo_file_name IS NOT NULL',
};

/** Awaits `handleReference({ biteId, fileName })` for each bite with a photo, one at a time. */
export const forEachPhoto = (database, handleReference) =>
  forEachBatch(database, PHOTO_REFERENCES, async (batchJson) => {
    for (const [biteId, fileName] of JSON.parse(batchJson)) {
      await handleReference({ biteId, fileName });
    }
  });

/** Stores the `fileName`, which may be null, of each `{ biteId, fileName }` in `references`. */
export const updatePhotoFileNames = (database, references) =>
  database.runAsync(
    `UPDATE bites SET photo_file_name = value ->> 'fileName'
     FROM json_each(?) WHERE bites.id = value ->> 'biteId'`,
    [JSON.stringify(references)],
  );

/**
 * Removes the photo reference of each bite for which `isKept({ biteId, fileName })` resolves to
 * false. Returns the number of removed references.
 */
export const filterPhotos = async (database, isKept) => {
  const removedReferences = [];
  await forEachPhoto(database, async (reference) => {
    if (!(await isKept(reference))) {
      removedReferences.push({ ...reference, fileName: null });
    }
  });
  await updatePhotoFileNames(database, removedReferences);
  return removedReferences.length;
};
