import { createStore } from 'zustand/vanilla';
import { listDrafts } from '../database/drafts';
import { listRodsWithCastTime } from '../database/rods';
import { findActiveSession } from '../database/sessions';
import { getActiveLanguage } from '../domain/language';
import { PendingPhotoStatus } from '../domain/photos';
import { ReminderStatus } from '../domain/reminders';

/**
 * Returns the in-memory state that screens subscribe to. Only services write to it.
 * `activeSession`, `rods` and `drafts` mirror the database. `revision` increments when the log
 * changes, which makes screens run their queries again.
 */
export const createAppStore = ({ preferences, clockFormat }) =>
  createStore(() => ({
    activeSession: null,
    rods: [],
    drafts: [],
    recastUndos: {},
    restartOffers: {},
    reminderStatus: ReminderStatus.OK,
    preferences,
    clockFormat,
    language: getActiveLanguage(),
    revision: 0,
    isLogDamaged: false,
    pendingPhotoStatus: PendingPhotoStatus.NONE,
  }));

/** Reads the part of the state that mirrors the database. */
export const readActiveSessionState = async (database) => {
  const activeSession = await findActiveSession(database);
  if (activeSession === null) {
    return { activeSession, rods: [], drafts: [] };
  }
  const [rods, drafts] = await Promise.all([
    listRodsWithCastTime(database, activeSession.id),
    listDrafts(database, activeSession.id),
  ]);
  return { activeSession, rods, drafts };
};
