import { GRAMS_PER_STEP } from '../domain/weight';

// Weights compare as displayed: the personal best of a species is the earliest of the landed fish
// whose weight rounds to the same step, ?1 grams, as that of the heaviest.
const buildPersonalBestQuery = (condition) => `
  SELECT landedCount, (
    SELECT id FROM bites
    WHERE species_key = heaviest.species_key AND lost = 0
      AND weight_grams >= (round(heaviest.grams / CAST(?1 AS REAL)) - 0.5) * ?1
    ORDER BY caught_at, rowid LIMIT 1
  ) AS biteId
  FROM (
    SELECT species_key, max(weight_grams) AS grams, count(*) AS landedCount
    FROM bites WHERE lost = 0 AND ${condition} GROUP BY species_key
  ) AS heaviest`;

/** Returns the id of the personal best of each species. */
export const listPersonalBestIds = async (database, weightUnit) => {
  const rows = await database.getAllAsync(buildPersonalBestQuery('TRUE'), [
    GRAMS_PER_STEP[weightUnit],
  ]);
  return rows.map((row) => row.biteId);
};

/** Returns whether the bite is the personal best of a species that has other landed fish. */
export const beatsPersonalBest = async (database, biteId, weightUnit) => {
  const row = await database.getFirstAsync(
    buildPersonalBestQuery('species_key = (SELECT species_key FROM bites WHERE id = ?2)'),
    [GRAMS_PER_STEP[weightUnit], biteId],
  );
  return row?.biteId === biteId && row.landedCount > 1;
};
