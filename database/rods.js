import { insertRow, updateRow } from './statements';

const ROD_COLUMNS = `
  id, session_id AS sessionId, number, bait, hook, distance_cm AS distanceCm, spot,
  interval_min AS intervalMin, timer_state AS timerState, ends_at AS endsAt,
  remaining_ms AS remainingMs, duration_ms AS durationMs, notification_id AS notificationId`;

export const buildRodRow = (rod) => ({
  id: rod.id,
  session_id: rod.sessionId,
  number: rod.number,
  bait: rod.bait,
  hook: rod.hook,
  distance_cm: rod.distanceCm,
  spot: rod.spot,
  interval_min: rod.intervalMin,
  timer_state: rod.timerState,
  ends_at: rod.endsAt,
  remaining_ms: rod.remainingMs,
  duration_ms: rod.durationMs,
  notification_id: rod.notificationId,
});

export const findRod = (database, rodId) =>
  database.getFirstAsync(`SELECT ${ROD_COLUMNS} FROM rods WHERE id = ?`, [rodId]);

export const listRods = (database, sessionId) =>
  database.getAllAsync(`SELECT ${ROD_COLUMNS} FROM rods WHERE session_id = ? ORDER BY number`, [
    sessionId,
  ]);

/** Returns the rods with `castAt`, the time of their last Start or Recast, or null without one. */
export const listRodsWithCastTime = (database, sessionId) =>
  database.getAllAsync(
    `SELECT ${ROD_COLUMNS}, (
       SELECT start_at FROM casts WHERE rod_id = rods.id AND NOT is_setup_change
       ORDER BY start_at DESC LIMIT 1
     ) AS castAt
     FROM rods WHERE session_id = ? ORDER BY number`,
    [sessionId],
  );

export const insertRod = (database, rod) => insertRow(database, 'rods', buildRodRow(rod));

export const updateRod = (database, rod) => updateRow(database, 'rods', buildRodRow(rod));

export const updateNotificationId = (database, rodId, notificationId) =>
  updateRow(database, 'rods', { id: rodId, notification_id: notificationId });

/** Deletes the rod. A foreign key rejects this while a bite or a draft references it. */
export const deleteRod = (database, rodId) =>
  database.runAsync('DELETE FROM rods WHERE id = ?', [rodId]);
