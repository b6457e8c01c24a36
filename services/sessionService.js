import { findBiteTimeRange, getSessionTotals, listBites } from '../database/bites';
import { deleteSessionDrafts } from '../database/drafts';
import { insertRod, listRods, updateRod } from '../database/rods';
import {
  deleteSession,
  findLatestSessionWithRods,
  findSession,
  insertSession,
  updateSession,
} from '../database/sessions';
import { SessionStatus } from '../domain/sessions';
import { IDLE_TIMER } from '../domain/timer';

/** Commands and queries for one session. `details` are the result of the session form. */
export const createSessionService = ({
  database,
  store,
  writer,
  reminderService,
  photoService,
  preferenceService,
  createId,
}) => {
  const completeSession = async (session) => {
    await deleteSessionDrafts(database, session.id);
    for (const rod of await listRods(database, session.id)) {
      await updateRod(database, { ...rod, ...IDLE_TIMER });
    }
    // The device clock may have been set back since the start or the last bite.
    const biteTimeRange = await findBiteTimeRange(database, session.id);
    const endAt = Math.max(Date.now(), session.startAt, biteTimeRange?.lastCaughtAt ?? 0);
    await updateSession(database, { ...session, status: SessionStatus.COMPLETED, endAt });
  };

  return {
    /** Creates and returns the active session, with idle copies of `templateRods`. */
    startSession: (details, templateRods = []) =>
      writer.enqueue(async () => {
        const session = {
          ...details,
          id: createId(),
          endAt: null,
          status: SessionStatus.ACTIVE,
          createdAt: Date.now(),
        };
        await writer.commit(async () => {
          await insertSession(database, session);
          for (const rod of templateRods) {
            await insertRod(database, {
              ...rod,
              ...IDLE_TIMER,
              id: createId(),
              sessionId: session.id,
            });
          }
        });
        return session;
      }),

    editSession: (sessionId, details) =>
      writer.enqueue(async () => {
        const session = await findSession(database, sessionId);
        if (session !== null) {
          await writer.commit(() => updateSession(database, { ...session, ...details }));
          await preferenceService.pruneLocationFilter();
        }
      }),

    /** Completes the active session: stops its timers, cancels its reminders, discards its drafts. */
    endSession: () =>
      writer.enqueue(async () => {
        const session = store.getState().activeSession;
        if (session !== null) {
          await photoService.commitAndPrunePhotos(session.id, () => completeSession(session));
          await reminderService.cancelAllReminders(session.id);
          await reminderService.syncReminders();
        }
      }),

    /** Deletes a completed session with its rods, bites and photo files. */
    removeSession: (sessionId) =>
      writer.enqueue(async () => {
        await photoService.commitAndPrunePhotos(sessionId, () =>
          deleteSession(database, sessionId),
        );
        await preferenceService.pruneLocationFilter();
      }),

    /** Returns `{ session, rods, bites, totals }`, or null when the session does not exist. */
    async getSessionLog(sessionId) {
      const [session, rods, bites, totals] = await Promise.all([
        findSession(database, sessionId),
        listRods(database, sessionId),
        listBites(database, sessionId),
        getSessionTotals(database, sessionId),
      ]);
      return session && { session, rods, bites, totals };
    },

    /** Returns `{ session, biteTimeRange }`, the input of the form that edits a session. */
    getEditableSession: async (sessionId) => ({
      session: await findSession(database, sessionId),
      biteTimeRange: await findBiteTimeRange(database, sessionId),
    }),

    /** Returns the rods last used at `location`; none for an unknown location. */
    async listPreviousRods(location) {
      const session = await findLatestSessionWithRods(database, location);
      return session === null ? [] : listRods(database, session.id);
    },
  };
};
