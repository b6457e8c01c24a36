// The mapping between bite objects and the columns that `bites` and `bite_drafts` share.

export const BITE_COLUMNS = `
  id, session_id AS sessionId, rod_id AS rodId, caught_at AS caughtAt, species,
  weight_grams AS weightGrams, lost, photo_file_name AS photoFileName, comment, bait, hook,
  distance_cm AS distanceCm, (SELECT number FROM rods WHERE rods.id = rod_id) AS rodNumber`;

export const LOCATION_COLUMN = '(SELECT location FROM sessions WHERE id = session_id) AS location';

export const parseBiteRow = (row) => ({ ...row, lost: row.lost === 1 });

export const buildBiteRow = (bite) => ({
  id: bite.id,
  session_id: bite.sessionId,
  rod_id: bite.rodId,
  caught_at: bite.caughtAt,
  species: bite.species,
  weight_grams: bite.weightGrams,
  lost: Number(bite.lost),
  photo_file_name: bite.photoFileName,
  comment: bite.comment,
  bait: bite.bait,
  hook: bite.hook,
  distance_cm: bite.distanceCm,
});
