// Reading only recent rows keeps the cost of opening a form independent of the size of the log.
const RECENT_ROW_COUNT = 200;

/** Returns every location once, in its latest spelling, most recent first. */
export const listRecentLocations = async (database) => {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await database.getAllAsync(
    `SELECT location, max(start_at) AS lastStartAt FROM sessions
     GROUP BY location_key ORDER BY lastStartAt DESC`,
  );
  return rows.map((row) => row.location);
};

/** Returns the `bait` and `hook` of recent rods, most recent first, with repeats. */
export const listRecentTackle = (database) =>
  database.getAllAsync(
    `SELECT bait, hook FROM sessions CROSS JOIN rods ON rods.session_id = sessions.id
     ORDER BY sessions.start_at DESC, rods.rowid DESC LIMIT ${RECENT_ROW_COUNT}`,
  );

/** Returns the species of recent bites, most recent first, with repeats. */
export const listRecentSpecies = async (database) => {
  const rows = await database.getAllAsync(
    `SELECT species FROM bites ORDER BY caught_at DESC LIMIT ${RECENT_ROW_COUNT}`,
  );
  return rows.map((row) => row.species);
};
