import { getTextKey } from '../domain/text';

// Reading only recent rows keeps the cost of opening a form independent of the size of the log.
const RECENT_ROW_COUNT = 200;
const RECENT_SESSION_COUNT = 50;

/** Returns every location once, in its latest spelling, most recent first. */
export const listRecentLocations = async (database) => {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await database.getAllAsync(
    `SELECT location, max(start_at) AS lastStartAt FROM sessions
     GROUP BY location_key ORDER BY lastStartAt DESC`,
  );
  return rows.map((row) => row.location);
};

/** Returns the `bait` and `hook` of recent rods and then of recent bites, with repeats. */
export const listRecentTackle = async (database) => [
  ...(await database.getAllAsync(
    `SELECT bait, hook FROM sessions CROSS JOIN rods ON rods.session_id = sessions.id
     ORDER BY sessions.start_at DESC, rods.rowid DESC LIMIT ${RECENT_ROW_COUNT}`,
  )),
  ...(await database.getAllAsync(
    `SELECT bait, hook FROM bites ORDER BY caught_at DESC LIMIT ${RECENT_ROW_COUNT}`,
  )),
];

/** Returns each `spot` and `swim` of recent sessions at `location`, most recent first, with repeats. */
export const listRecentSpotsAndSwims = (database, location) =>
  database.getAllAsync(
    `WITH recent_sessions AS (
       SELECT id, swim, start_at FROM sessions WHERE location_key = ?
       ORDER BY start_at DESC LIMIT ${RECENT_SESSION_COUNT}
     ), recent AS (
       SELECT rods.id AS rod_id, coalesce(spot, '') AS spot, swim, start_at AS sessionStartAt
       FROM recent_sessions LEFT JOIN rods ON rods.session_id = recent_sessions.id
     )
     SELECT spot, swim, sessionStartAt FROM recent
     UNION SELECT casts.spot, casts.swim, sessionStartAt FROM recent CROSS JOIN casts USING (rod_id)
     UNION SELECT bites.spot, bites.swim, sessionStartAt FROM recent CROSS JOIN bites USING (rod_id)
     ORDER BY sessionStartAt DESC`,
    [getTextKey(location)],
  );

/** Returns the species of recent bites, most recent first, with repeats. */
export const listRecentSpecies = async (database) => {
  const rows = await database.getAllAsync(
    `SELECT species FROM bites ORDER BY caught_at DESC LIMIT ${RECENT_ROW_COUNT}`,
  );
  return rows.map((row) => row.species);
};
