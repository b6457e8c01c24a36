import { getSortKey, getTextKey } from '../domain/text';
import { insertRow, updateRow } from './statements';

const SESSION_COLUMNS = `
  id, name, has_custom_name AS hasCustomName, location, start_at AS startAt, end_at AS endAt,
  status, created_at AS createdAt`;

const buildSessionRow = (session) => ({
  id: session.id,
  name: session.name,
  name_sort_key: getSortKey(session.name),
  has_custom_name: Number(session.hasCustomName),
  location: session.location,
  location_key: getTextKey(session.location),
  start_at: session.startAt,
  end_at: session.endAt,
  status: session.status,
  created_at: session.createdAt,
});

const selectSession = async (database, clauses, parameters = []) => {
  const row = await database.getFirstAsync(
    `SELECT ${SESSION_COLUMNS} FROM sessions ${clauses} LIMIT 1`,
    parameters,
  );
  return row && { ...row, hasCustomName: row.hasCustomName === 1 };
};

export const findSession = (database, sessionId) =>
  selectSession(database, 'WHERE id = ?', [sessionId]);

export const findActiveSession = (database) => selectSession(database, "WHERE status = 'active'");

/** Returns the latest session at `location` that has rods, or null. */
export const findLatestSessionWithRods = (database, location) =>
  selectSession(
    database,
    `WHERE location_key = ? AND EXISTS (SELECT 1 FROM rods WHERE session_id = sessions.id)
     ORDER BY start_at DESC`,
    [getTextKey(location)],
  );

export const insertSession = (database, session) =>
  insertRow(database, 'sessions', buildSessionRow(session));

export const updateSession = (database, session) =>
  updateRow(database, 'sessions', buildSessionRow(session));

/** Deletes the session. Its rods, bites and drafts follow by cascade. */
export const deleteSession = (database, sessionId) =>
  database.runAsync('DELETE FROM sessions WHERE id = ?', [sessionId]);
