import { BITE_COLUMNS, buildBiteRow, LOCATION_COLUMN, parseBiteRow } from './biteRows';
import { addKeys } from './keys';
import { insertRow, updateRow } from './statements';

/** Aggregates over a group of bites. A lost fish counts as a bite and in no weight. */
export const TOTAL_COLUMNS = `
  count(*) AS biteCount,
  count(*) FILTER (WHERE lost = 0) AS landedCount,
  coalesce(sum(weight_grams) FILTER (WHERE lost = 0), 0) AS totalWeightGrams,
  max(weight_grams) FILTER (WHERE lost = 0) AS biggestWeightGrams`;

/** Ranks landed fish for "biggest". A tie goes to the earliest. */
export const HEAVIEST_FIRST = 'weight_grams DESC, caught_at, rowid';

const buildKeyedBiteRow = (bite) => addKeys('bites', buildBiteRow(bite));

/** Returns the bite with the `location` of its session, or null. */
export const findBite = async (database, biteId) => {
  const row = await database.getFirstAsync(
    `SELECT ${BITE_COLUMNS}, ${LOCATION_COLUMN} FROM bites WHERE id = ?`,
    [biteId],
  );
  return row && parseBiteRow(row);
};

/** Returns the bites of a session in chronological order. */
export const listBites = async (database, sessionId) => {
  const rows = await database.getAllAsync(
    `SELECT ${BITE_COLUMNS}, original_species AS originalSpecies
     FROM bites WHERE session_id = ? ORDER BY caught_at, rowid`,
    [sessionId],
  );
  return rows.map(parseBiteRow);
};

/** Only a restored `bite` has an `originalSpecies`. */
export const insertBite = (database, bite) =>
  insertRow(database, 'bites', {
    ...buildKeyedBiteRow(bite),
    original_species: bite.originalSpecies ?? null,
  });

export const updateBite = (database, bite) => updateRow(database, 'bites', buildKeyedBiteRow(bite));

export const deleteBite = (database, biteId) =>
  database.runAsync('DELETE FROM bites WHERE id = ?', [biteId]);

export const getSessionTotals = (database, sessionId) =>
  database.getFirstAsync(`SELECT ${TOTAL_COLUMNS} FROM bites WHERE session_id = ?`, [sessionId]);

/**
 * Returns `{ first, last }`, the extreme zoned times among the bites and drafts of a session, or
 * null without any.
 */
export const findBiteTimeRange = async (database, sessionId) => {
  const times = await database.getAllAsync(
    `SELECT caught_at AS time, utc_offset_min AS utcOffsetMin FROM bites WHERE session_id = ?1
     UNION ALL
     SELECT caught_at, utc_offset_min FROM bite_drafts WHERE session_id = ?1
     ORDER BY time`,
    [sessionId],
  );
  return times.length === 0 ? null : { first: times[0], last: times.at(-1) };
};
