import {
  CatchFilter,
  CatchOrder,
  hasStatsScope,
  resolveCatchFilter,
  splitSearchWords,
} from '../domain/catches';
import { findBuiltInSpeciesKeys } from '../domain/species';
import { BITE_COLUMNS, LOCATION_COLUMN, parseBiteRow } from './biteRows';
import { COVERING_CAST } from './casts';
import { buildBiteCondition } from './statsScope';

// A catch is a bite with the `location` of its session and `castAt`, the start of the cast that
// covers it, or null.
const CATCH_COLUMNS = `
  ${BITE_COLUMNS}, ${LOCATION_COLUMN}, (SELECT start_at FROM ${COVERING_CAST}) AS castAt`;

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

const buildSearchSource = (search) => {
  const { sql, parameters } = buildSearchCondition(search);
  return { sql: `bites INDEXED BY ${ORDERS[search.order].index} WHERE ${sql}`, parameters };
};

/** Returns the ordered rowids of the bites that match `search`, which includes the `distanceUnit`. */
export const listMatchingRowIds = async (database, search, { limit, offset }) => {
  const source = buildSearchSource(search);
  // One JSON value crosses to JavaScript much faster than thousands of rows.
  const { rowIdsJson } = await database.getFirstAsync(
    `SELECT json_group_array(row_id) AS rowIdsJson FROM (
       SELECT rowid AS row_id FROM ${source.sql}
       ORDER BY ${ORDERS[search.order].terms} LIMIT ? OFFSET ?
     )`,
    [...source.parameters, limit, offset],
  );
  return JSON.parse(rowIdsJson);
};

export const countMatchingCatches = async (database, search) => {
  const source = buildSearchSource(search);
  const { matchCount } = await database.getFirstAsync(
    `SELECT count(*) AS matchCount FROM ${source.sql}`,
    source.parameters,
  );
  return matchCount;
};

export const listCatchesByRowId = (database, rowIds, order) =>
  selectCatches(
    database,
    `WHERE rowid IN (SELECT value FROM json_each(?)) ORDER BY ${ORDERS[order].terms}`,
    [JSON.stringify(rowIds)],
  );

// The columns that `search_key` joins.
const BITE_KEY_COLUMNS = [
  'species_key',
  'bait_key',
  'hook_key',
  'spot_key',
  'swim_key',
  'comment_key',
];

const joinDistinctValues = (columns) =>
  `concat_ws(' ', ${columns.map((column) => `group_concat(DISTINCT ${column})`).join(', ')})`;

/** Returns every distinct searchable key of the log as one text. */
export const readSearchVocabulary = async (database) => {
  const rows = await database.getAllAsync(
    `SELECT ${joinDistinctValues(BITE_KEY_COLUMNS)} AS text FROM bites
     UNION ALL SELECT ${joinDistinctValues(['name_key', 'location_key'])} FROM sessions`,
  );
  return rows.map((row) => row.text).join(' ');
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
