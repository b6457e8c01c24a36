import { getTextKey } from '../domain/text';
import { addKeys } from './keys';
import { insertRow, updateRow } from './statements';

/** The columns that `getStartTime` and `getEndTime` read. */
export const SESSION_TIME_COLUMNS = `
  start_at AS startAt, start_offset_min AS startOffsetMin,
  end_at AS endAt, end_offset_min AS endOffsetMin`;

const SESSION_COLUMNS = `
  id, name, has_custom_name AS hasCustomName, location, swim, notes, ${SESSION_TIME_COLUMNS},
  has_known_length AS hasKnownLength, is_added_afterwards AS isAddedAfterwards, status,
  created_at AS createdAt`;

export const buildSessionRow = (session) =>
  addKeys('sessions', {
    id: session.id,
    name: session.name,
    has_custom_name: Number(session.hasCustomName),
    location: session.location,
    swim: session.swim,
    notes: session.notes,
    start_at: session.startAt,
    start_offset_min: session.startOffsetMin,
    end_at: session.endAt,
    end_offset_min: session.endOffsetMin,
    has_known_length: Number(session.hasKnownLength),
    is_added_afterwards: Number(session.isAddedAfterwards),
    status: session.status,
    created_at: session.createdAt,
  });

const parseSessionRow = (row) => ({
  ...row,
  hasCustomName: row.hasCustomName === 1,
  hasKnownLength: row.hasKnownLength === 1,
  isAddedAfterwards: row.isAddedAfterwards === 1,
});

const selectSession = async (database, clauses, parameters = []) => {
  const row = await database.getFirstAsync(
    `SELECT ${SESSION_COLUMNS} FROM sessions ${clauses} LIMIT 1`,
    parameters,
  );
  return row && parseSessionRow(row);
};

export const findSession = (database, sessionId) =>
  selectSession(database, 'WHERE id = ?', [sessionId]);

export const findActiveSession = (database) => selectSession(database, "WHERE status = 'active'");

/** Returns the latest session at `location` that has a rod with a distance and an interval, or null. */
export const findLatestSessionWithCompleteRod = (database, location) =>
  selectSession(
    database,
    `WHERE location_key = ? AND EXISTS (
       SELECT 1 FROM rods
       WHERE session_id = sessions.id AND distance_cm IS NOT NULL AND interval_min IS NOT NULL
     )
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
