import { findBiteTimeRange, getSessionTotals, listBites } from '../database/bites';
import { insertRod, listRods } from '../database/rods';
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
  writer,
  photoService,
  preferenceService,
  createId,
}) => ({
  /** Creates and returns the active session, with idle copies of `templateRods`. */
  startSession: (details, templateRods = []) =>
    writer.enqueue(async () => {
      const session = {
        swim: '',
        notes: '',
        ...details,
        id: createId(),
        endAt: null,
        endOffsetMin: null,
        hasKnownLength: true,
        isAddedAfterwards: false,
        status: SessionStatus.ACTIVE,
        createdAt: Date.now(),
      };
      await writer.commitInQueue(async () => {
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
        await writer.commitInQueue(() => updateSession(database, { ...session, ...details }));
        await preferenceService.pruneLocationFilter();
      }
    }),

  /** Deletes a completed session with its rods, bites and photo files. */
  removeSession: (sessionId) =>
    writer.enqueue(async () => {
      await photoService.commitAndPrunePhotosInQueue(sessionId, () =>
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
});
