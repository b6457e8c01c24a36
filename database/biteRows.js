import { buildSetupRow, SETUP_COLUMNS } from './setupRows';

// The mapping between bite objects and the columns that `bites` and `bite_drafts` share.

export const STORED_BITE_COLUMNS = `
  id, session_id AS sessionId, rod_id AS rodId, caught_at AS caughtAt,
  utc_offset_min AS utcOffsetMin, has_time AS hasTime, species, weight_grams AS weightGrams, lost,
  photo_file_name AS photoFileName, comment, ${SETUP_COLUMNS}`;

export const BITE_COLUMNS = `
  ${STORED_BITE_COLUMNS}, (SELECT number FROM rods WHERE rods.id = rod_id) AS rodNumber`;

export const LOCATION_COLUMN = '(SELECT location FROM sessions WHERE id = session_id) AS location';

export const parseBiteRow = (row) => ({ ...row, lost: row.lost === 1, hasTime: row.hasTime === 1 });

export const buildBiteRow = (bite) => ({
  id: bite.id,
  session_id: bite.sessionId,
  rod_id: bite.rodId,
  caught_at: bite.caughtAt,
  utc_offset_min: bite.utcOffsetMin,
  has_time: Number(bite.hasTime),
  species: bite.species,
  weight_grams: bite.weightGrams,
  lost: Number(bite.lost),
  photo_file_name: bite.photoFileName,
  comment: bite.comment,
  ...buildSetupRow(bite),
});
