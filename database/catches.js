import { CatchFilter, CatchOrder, resolveCatchFilter, splitSearchWords } from '../domain/catches';
import { findBuiltInSpeciesKeys } from '../domain/species';
import { BITE_COLUMNS, LOCATION_COLUMN, parseBiteRow } from './biteRows';
import { COVERING_CAST } from './casts';
import { buildBiteCondition } from './statsScope';

// A catch is a bite with the `location` of its session and `castAt`, the start of the cast that
// covers it, or null.
const CATCH_COLUMNS = `
  ${BITE_COLUMNS}, ${LOCATION_COLUMN}, (SELECT start_at FROM ${COVERING_CAST}) AS castAt`;

const FILTER_CONDITIONS = {
  [CatchFilter.LANDED]: 'lost = 0',
  // The subquery reads bites_with_photo, where a test of the column would read every table row.
  [CatchFilter.WITH_PHOTO]: 'rowid IN (SELECT rowid FROM bites WHERE photo_file_name IS NOT NULL)',
  [CatchFilter.LOST]: 'lost = 1',
  [CatchFilter.ALL_BITES]: 'TRUE',
};

const ORDERS = {
  [CatchOrder.HEAVIEST]: {
    index: 'bites_by_weight',
    terms: 'lost, weight_grams DESC, caught_at, rowid',
  },
  [CatchOrder.NEWEST]: { index: 'bites_by_time', terms: 'caught_at DESC, rowid DESC' },
};

const buildWordCondition = (word) => {
  // `search_key` starts with `species_key`, which the two indexes do not hold as a column.
  const speciesPatterns = findBuiltInSpeciesKeys(word)
    .filter((speciesKey) => !speciesKey.includes(word))
    .map((speciesKey) => `${speciesKey}*`);
  const alternatives = [
    'instr(search_key, ?)',
    'session_id IN (SELECT id FROM sessions WHERE instr(name_key, ?) OR instr(location_key, ?))',
    ...speciesPatterns.map(() => 'search_key GLOB ?'),
  ];
  return { sql: alternatives.join(' OR '), parameters: [word, word, word, ...speciesPatterns] };
};

const buildSearchCondition = (search) => {
  const conditions = [
    { sql: FILTER_CONDITIONS[resolveCatchFilter(search)], parameters: [] },
    ...splitSearchWords(search.text).map(buildWordCondition),
    buildBiteCondition(search, search.distanceUnit),
  ];
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
};

const selectCatches = async (database, clauses, parameters) => {
  const rows = await database.getAllAsync(
    `SELECT ${CATCH_COLUMNS} FROM bites ${clauses}`,
    parameters,
  );
  return rows.map(parseBiteRow);
};

/** Returns one page of the catches that match `search`, which includes the `distanceUnit`. */
export const listMatchingCatches = (database, search, { limit, offset }) => {
  const { sql, parameters } = buildSearchCondition(search);
  const { index, terms } = ORDERS[search.order];
  return selectCatches(
    database,
    `WHERE rowid IN (
       SELECT rowid FROM bites INDEXED BY ${index} WHERE ${sql}
       ORDER BY ${terms} LIMIT CAST(? AS INTEGER) OFFSET ?
     ) ORDER BY ${terms}`,
    [...parameters, limit, offset],
  );
};

export const countMatchingCatches = async (database, search) => {
  const { sql, parameters } = buildSearchCondition(search);
  const row = await database.getFirstAsync(
    `SELECT count(*) AS matchCount FROM bites WHERE ${sql}`,
    parameters,
  );
  return row.matchCount;
};

/** Returns the catches that pass `filter` in the session of `biteId`, in chronological order. */
export const listSessionCatches = (database, biteId, filter) =>
  selectCatches(
    database,
    `WHERE session_id = (SELECT session_id FROM bites WHERE id = ?) AND ${FILTER_CONDITIONS[filter]}
     ORDER BY caught_at, rowid`,
    [biteId],
  );

/** Returns an array with the catch of `biteId`, or an empty one when the bite is deleted. */
export const listSingleCatch = (database, biteId) =>
  selectCatches(database, 'WHERE id = ?', [biteId]);
