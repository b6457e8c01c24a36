import {
  CatchFilter,
  CatchOrder,
  hasStatsScope,
  resolveCatchFilter,
  splitSearchWords,
} from '../domain/catches';
import { findBuiltInSpeciesKeys } from '../domain/species';
import { LOCATION_COLUMN, parseBiteRow, STORED_BITE_COLUMNS } from './biteRows';
import { COVERING_CAST } from './casts';
import { PAGE_CLAUSE } from './statements';
import { buildBiteCondition } from './statsScope';

// A catch is a bite with the `location` of its session and `castAt`, the start of the cast that
// covers it, or null. It has no `rodNumber`, which would cost two page reads for each row.
const CATCH_COLUMNS = `
  ${STORED_BITE_COLUMNS}, ${LOCATION_COLUMN}, (SELECT start_at FROM ${COVERING_CAST}) AS castAt`;

// A search scans one index. Testing any other column would read the table for each entry, whereas a
// subquery runs once and can use another index.
const buildSubqueryCondition = (sql) => `rowid IN (SELECT rowid FROM bites WHERE ${sql})`;

const FILTER_CONDITIONS = {
  [CatchFilter.LANDED]: 'lost = 0',
  [CatchFilter.WITH_PHOTO]: buildSubqueryCondition('photo_file_name IS NOT NULL'),
  [CatchFilter.LOST]: 'lost = 1',
  [CatchFilter.ALL_BITES]: 'TRUE',
};

// The terms are the columns of the index, so that SQLite sorts nothing.
const ORDERS = {
  [CatchOrder.HEAVIEST]: {
    index: 'bites_by_weight',
    terms: 'lost, weight_grams DESC, caught_at, session_id, search_key, rowid',
  },
  [CatchOrder.NEWEST]: {
    index: 'bites_by_time',
    terms: 'caught_at DESC, lost DESC, session_id DESC, search_key DESC, rowid DESC',
  },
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
  ];
  if (hasStatsScope(search)) {
    const { sql, parameters } = buildBiteCondition(search, search.distanceUnit);
    conditions.push({ sql: buildSubqueryCondition(sql), parameters });
  }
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
  const clauses = `INDEXED BY ${index} WHERE ${sql} ORDER BY ${terms} ${PAGE_CLAUSE}`;
  return selectCatches(database, clauses, [...parameters, limit, offset]);
};

export const countMatchingCatches = async (database, search) => {
  const { sql, parameters } = buildSearchCondition(search);
  const hasWords = splitSearchWords(search.text).length > 0;
  // bites_by_species lacks `search_key`, so it is a fraction of the size.
  const index = hasWords ? ORDERS[search.order].index : 'bites_by_species';
  const row = await database.getFirstAsync(
    `SELECT count(*) AS matchCount FROM bites INDEXED BY ${index} WHERE ${sql}`,
    parameters,
  );
  return row.matchCount;
};

/** Reads every page that a search in `order` scans, which leaves them in SQLite's cache. */
export const scanSearchKeys = (database, order) =>
  database.getAllAsync(
    `SELECT count(search_key) FROM bites INDEXED BY ${ORDERS[order].index}
     UNION ALL SELECT count(name_key) FROM sessions`,
  );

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
