import { insertRow, updateRow } from './statements';

const ROD_COLUMNS = `
  id, session_id AS sessionId, number, bait, hook, distance_cm AS distanceCm, spot,
  interval_min AS intervalMin, timer_state AS timerState, ends_at AS endsAt,
  remaining_ms AS remainingMs, duration_ms AS durationMs, notification_id AS notificationId`;

const buildRodRow = (rod) => ({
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

export const insertRod = (database, rod) => insertRow(database, 'rods', buildRodRow(rod));

export const updateRod = (database, rod) => updateRow(database, 'rods', buildRodRow(rod));

/** Deletes the rod. A foreign key rejects this while a bite or a draft references it. */
export const deleteRod = (database, rodId) =>
  database.runAsync('DELETE FROM rods WHERE id = ?', [rodId]);
