import { SortDirection, SortField } from '../domain/history';
import { HEAVIEST_FIRST } from './bites';
import { SESSION_TIME_COLUMNS } from './sessions';
import { createPlaceholders, PAGE_CLAUSE } from './statements';

// Correlated subqueries read only the bites_by_session index, and only for the sessions that the
// query visits. JOIN with GROUP BY would aggregate every session for each page.
const SESSION_BITES = 'bites WHERE session_id = sessions.id';
const BITE_COUNT = `(SELECT count(*) FROM ${SESSION_BITES})`;
const TOTAL_WEIGHT = `(SELECT coalesce(sum(weight_grams), 0) FROM ${SESSION_BITES} AND lost = 0)`;
const BIGGEST_WEIGHT = `(SELECT max(weight_grams) FROM ${SESSION_BITES} AND lost = 0)`;
const COVER_PHOTO = `(
  SELECT photo_file_name FROM ${SESSION_BITES} AND photo_file_name IS NOT NULL
  ORDER BY ${HEAVIEST_FIRST} LIMIT 1)`;

const SORT_EXPRESSIONS = {
  [SortField.NAME]: 'name_sort_key',
  [SortField.TOTAL_WEIGHT]: TOTAL_WEIGHT,
  [SortField.BITE_COUNT]: BITE_COUNT,
  [SortField.BIGGEST_FISH]: BIGGEST_WEIGHT,
};

/** Returns the WHERE condition, as `{ sql, parameters }`, for `buildSessionCriteria` output. */
const buildCondition = (criteria) => {
  const conditions = ["status = 'completed'"];
  const parameters = [];
  const addBound = (condition, bound) => {
    if (bound !== null) {
      conditions.push(condition);
      parameters.push(bound);
    }
  };
  // BETWEEN evaluates the subquery of a total once for both bounds.
  const addTotalRange = (total, minimum, maximum) => {
    if (minimum !== null || maximum !== null) {
      conditions.push(`${total} BETWEEN ? AND ?`);
      parameters.push(minimum ?? 0, maximum ?? Number.MAX_SAFE_INTEGER);
    }
  };

  if (criteria.locationKeys.length > 0) {
    conditions.push(`location_key IN (${createPlaceholders(criteria.locationKeys)})`);
    parameters.push(...criteria.locationKeys);
  }
  if (criteria.hasBites) {
    conditions.push(`${BITE_COUNT} > 0`);
  }
  if (criteria.hasPhotos) {
    conditions.push(`${COVER_PHOTO} IS NOT NULL`);
  }
  addBound('local_end_at >= ?', criteria.rangeStartAt);
  addBound('local_start_at < ?', criteria.rangeEndAt);
  addTotalRange(TOTAL_WEIGHT, criteria.minWeightGrams, criteria.maxWeightGrams);
  addTotalRange(BITE_COUNT, criteria.minBiteCount, criteria.maxBiteCount);

  return { sql: conditions.join(' AND '), parameters };
};

export const countCompletedSessions = async (database, criteria) => {
  const condition = buildCondition(criteria);
  const row = await database.getFirstAsync(
    `SELECT count(*) AS sessionCount FROM sessions WHERE ${condition.sql}`,
    condition.parameters,
  );
  return row.sessionCount;
};

const buildOrder = (sort) => {
  const direction = sort.direction === SortDirection.ASCENDING ? 'ASC' : 'DESC';
  const dateOrder = `start_at ${direction}, id ${direction}`;
  if (sort.field === SortField.DATE) {
    return dateOrder;
  }
  const nullOrder = sort.field === SortField.BIGGEST_FISH ? 'NULLS LAST' : '';
  return `${SORT_EXPRESSIONS[sort.field]} ${direction} ${nullOrder}, ${dateOrder}`;
};

/** Returns one page of the completed sessions that match `criteria`, with their totals. */
export const listCompletedSessions = (database, { criteria, sort, limit, offset }) => {
  const condition = buildCondition(criteria);
  return database.getAllAsync(
    `SELECT id, name, location, ${SESSION_TIME_COLUMNS},
            ${BITE_COUNT} AS biteCount, ${TOTAL_WEIGHT} AS totalWeightGrams,
            ${BIGGEST_WEIGHT} AS biggestWeightGrams, ${COVER_PHOTO} AS coverPhotoFileName
     FROM sessions WHERE ${condition.sql} ORDER BY ${buildOrder(sort)}
     ${PAGE_CLAUSE}`,
    [...condition.parameters, limit, offset],
  );
};

/** Returns `{ key, name }` for each location of a completed session, in its latest spelling. */
export const listCompletedLocations = async (database) => {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await database.getAllAsync(
    `SELECT location_key AS key, location AS name, max(start_at) FROM sessions
     WHERE status = 'completed' GROUP BY location_key`,
  );
  return rows.map(({ key, name }) => ({ key, name }));
};
