import { getCurrentSetup } from '../domain/setup';
import { getPhoneOffset } from '../domain/zonedTime';
import { insertCast } from './casts';

// These functions keep the casts of a rod from overlapping, also after the clock is set back.

/** Returns `now`. A clock that precedes the session is wrong, so the rod's last cast time replaces it. */
const getRecordingTime = async (database, { rod, session, now }) => {
  if (now >= session.startAt) {
    return now;
  }
  const { latestTime } = await database.getFirstAsync(
    'SELECT max(coalesce(end_at, start_at)) AS latestTime FROM casts WHERE rod_id = ?',
    [rod.id],
  );
  return Math.max(now, latestTime ?? now);
};

/** Ends the open cast of `rod`, cuts off whatever lies in the future, and returns the end time. */
export const closeCast = async (database, { rod, session, now }) => {
  const endAt = await getRecordingTime(database, { rod, session, now });
  await database.runAsync(
    `UPDATE casts SET start_at = min(start_at, ?1), end_at = ?1
     WHERE rod_id = ?2 AND (end_at IS NULL OR end_at > ?1)`,
    [endAt, rod.id],
  );
  return endAt;
};

/** Ends the open cast of `rod`, if any, and opens cast `id` with the rod's current setup. */
export const openCast = async (database, { id, rod, session, now, isSetupChange }) => {
  const startAt = await closeCast(database, { rod, session, now });
  await insertCast(database, {
    id,
    sessionId: session.id,
    rodId: rod.id,
    startAt,
    endAt: null,
    utcOffsetMin: getPhoneOffset(startAt),
    isSetupChange,
    ...getCurrentSetup(rod, session),
  });
};

/** Deletes a cast and gives its time to the cast before it on the same rod. */
export const mergeCastIntoPrevious = async (database, castId) => {
  const { rowid, rodId, startAt, endAt } = await database.getFirstAsync(
    'SELECT rowid, rod_id AS rodId, start_at AS startAt, end_at AS endAt FROM casts WHERE id = ?',
    [castId],
  );
  await database.runAsync('DELETE FROM casts WHERE id = ?', [castId]);
  await database.runAsync(
    `UPDATE casts SET end_at = ? WHERE id = (
       SELECT id FROM casts WHERE rod_id = ? AND (start_at, rowid) < (?, ?)
       ORDER BY start_at DESC, rowid DESC LIMIT 1
     )`,
    [endAt, rodId, startAt, rowid],
  );
};
