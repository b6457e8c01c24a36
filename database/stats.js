import { BITE_COLUMNS, LOCATION_COLUMN, parseBiteRow } from './biteRows';
import { TOTAL_COLUMNS } from './bites';
import { buildBiteCondition, buildSessionCondition, COUNTED_SESSION_MS } from './statsScope';

/** Returns the SQL for one numeric `strftime` field, such as "%Y", of a `local_*` column. */
const buildDateField = (field, column) =>
  `CAST(strftime('${field}', ${column} / 1000.0, 'unixepoch') AS INTEGER)`;

/** Returns each local year in which a session starts or ends, or a bite was logged. */
export const listLoggedYears = async (database) => {
  const rows = await database.getAllAsync(
    `SELECT DISTINCT ${buildDateField('%Y', 'local_ms')} AS year FROM (
       SELECT local_start_at AS local_ms FROM sessions
       UNION ALL SELECT local_end_at FROM sessions WHERE end_at IS NOT NULL
       UNION ALL SELECT local_caught_at FROM bites INDEXED BY bites_by_local_time
     )`,
  );
  return rows.map((row) => row.year);
};

/** Returns `{ key, name }` for each location, in its latest spelling, most recent first. */
export const listLocations = async (database) => {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await database.getAllAsync(
    `SELECT location_key AS key, location AS name, max(start_at) AS lastStartAt FROM sessions
     GROUP BY location_key ORDER BY lastStartAt DESC`,
  );
  return rows.map(({ key, name }) => ({ key, name }));
};

export const getBiteTotals = (database, scope) => {
  const { sql, parameters } = buildBiteCondition(scope);
  return database.getFirstAsync(`SELECT ${TOTAL_COLUMNS} FROM bites WHERE ${sql}`, parameters);
};

export const getEffortTotals = (database, scope, now) => {
  const { sql, parameters } = buildSessionCondition(scope, now);
  return database.getFirstAsync(
    `SELECT count(*) AS sessionCount,
            count(*) FILTER (
              WHERE status = 'completed'
                AND NOT EXISTS (SELECT 1 FROM bites WHERE session_id = sessions.id)
            ) AS blankCount,
            total(${COUNTED_SESSION_MS}) FILTER (WHERE has_known_length) AS sessionMs
     FROM sessions WHERE ${sql}`,
    parameters,
  );
};

/** Returns the earliest landed fish of at least `minGrams`, with its `location`, or null. */
export const findFirstFishOfWeight = async (database, scope, minGrams) => {
  const { sql, parameters } = buildBiteCondition(scope);
  const row = await database.getFirstAsync(
    `SELECT ${BITE_COLUMNS}, ${LOCATION_COLUMN} FROM bites
     WHERE ${sql} AND lost = 0 AND weight_grams >= ? ORDER BY caught_at, rowid LIMIT 1`,
    [...parameters, minGrams],
  );
  return row && parseBiteRow(row);
};

/** Returns the totals of each spelling of each species, as input for `mergeGroups`. */
export const listSpeciesGroups = (database, scope) => {
  const { sql, parameters } = buildBiteCondition(scope);
  return database.getAllAsync(
    `SELECT species_key AS key, species AS name, max(caught_at) AS lastUsedAt, ${TOTAL_COLUMNS}
     FROM bites WHERE ${sql} GROUP BY species`,
    parameters,
  );
};

/** Returns `{ monthIndex, hour, biteCount }` rows. `hour` is null when the time of day is unknown. */
export const countBitesByMonthAndHour = (database, scope) => {
  const { sql, parameters } = buildBiteCondition(scope);
  return database.getAllAsync(
    `SELECT ${buildDateField('%m', 'local_caught_at')} - 1 AS monthIndex,
            iif(has_time, ${buildDateField('%H', 'local_caught_at')}, NULL) AS hour,
            count(*) AS biteCount
     FROM bites WHERE ${sql} GROUP BY monthIndex, hour`,
    parameters,
  );
};
