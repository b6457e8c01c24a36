import { getSessionTotals, listBites } from '../database/bites';
import { listCasts } from '../database/casts';
import { listDrafts } from '../database/drafts';
import { updateRecordTimes } from '../database/recordTimes';
import { insertRod, listRods } from '../database/rods';
import {
  deleteSession,
  findLatestSessionWithCompleteRod,
  findSession,
  insertSession,
  updateSession,
} from '../database/sessions';
import { replaceSetupValues, splitOpenCast } from '../database/setupChanges';
import { moveRecords } from '../domain/sessionMove';
import { isSessionActive, SessionStatus } from '../domain/sessions';
import { isAmendment } from '../domain/setup';
import { IDLE_TIMER } from '../domain/timer';

/** Commands and queries for one session. `details` are the result of the session form. */
export const createSessionService = ({
  database,
  writer,
  photoService,
  preferenceService,
  createId,
}) => {
  const buildSession = (details, status) => ({
    swim: '',
    notes: '',
    hasKnownLength: true,
    ...details,
    id: createId(),
    isAddedAfterwards: status === SessionStatus.COMPLETED,
    status,
    createdAt: Date.now(),
  });

  /** Returns the `bites`, drafts included, and the `casts` of a session in chronological order. */
  const listRecords = async (sessionId) => {
    const [bites, drafts, casts] = await Promise.all([
      listBites(database, sessionId),
      listDrafts(database, sessionId),
      listCasts(database, sessionId),
    ]);
    return {
      bites: [...bites, ...drafts].sort((first, second) => first.caughtAt - second.caughtAt),
      casts,
    };
  };

  /** Another swim applies from now on while `session` is active, and to all of it afterwards. */
  const writeSwimChangeInQueue = async (session, previousSwim) => {
    const change = { field: 'swim', previousValue: previousSwim, value: session.swim };
    const now = Date.now();
    for (const rod of await listRods(database, session.id)) {
      if (!isSessionActive(session) || isAmendment(change)) {
        await replaceSetupValues(database, rod.id, [change]);
      }
      await splitOpenCast(database, { id: createId(), rod, session, now });
    }
  };

  /** Stores changed `details`, and moves the session's bites and casts by `shiftMs`. */
  const changeSession = (sessionId, { details, shiftMs }) =>
    writer.enqueue(async () => {
      const previousSession = await findSession(database, sessionId);
      if (previousSession === null) {
        return;
      }
      const session = { ...previousSession, ...details };
      await writer.commitInQueue(async () => {
        await updateSession(database, session);
        if (shiftMs !== 0) {
          await updateRecordTimes(database, moveRecords(await listRecords(sessionId), shiftMs));
        }
        if (session.swim !== previousSession.swim) {
          await writeSwimChangeInQueue(session, previousSession.swim);
        }
      });
      await preferenceService.renameFilteredLocationInQueue(
        previousSession.location,
        session.location,
      );
    });

  return {
    /** Creates and returns the active session, with idle copies of `templateRods`. */
    startSession: (details, templateRods = []) =>
      writer.enqueue(async () => {
        const session = buildSession(
          { ...details, endAt: null, endOffsetMin: null },
          SessionStatus.ACTIVE,
        );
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

    /** Creates and returns a completed session. The active one, if any, is unaffected. */
    addPastSession: (details) =>
      writer.enqueue(async () => {
        const session = buildSession(details, SessionStatus.COMPLETED);
        await writer.commitInQueue(() => insertSession(database, session));
        return session;
      }),

    /** Stores some or all `details`. Bites and casts keep their times. */
    editSession: (sessionId, details) => changeSession(sessionId, { details, shiftMs: 0 }),

    /** Stores `move`, from `findSessionMove`. Timers keep their deadlines. */
    moveSession: (sessionId, move) => changeSession(sessionId, move),

    /** Deletes a completed session with its rods, bites and photo files. */
    removeSession: (sessionId) =>
      writer.enqueue(async () => {
        await photoService.commitAndPrunePhotosInQueue(sessionId, () =>
          deleteSession(database, sessionId),
        );
        await preferenceService.pruneLocationFilterInQueue();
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

    listCasts: (sessionId) => listCasts(database, sessionId),

    /** Returns `{ session, bites, casts }` for the form that edits it. `bites` include drafts. */
    getEditableSession: async (sessionId) => ({
      session: await findSession(database, sessionId),
      ...(await listRecords(sessionId)),
    }),

    /** Returns the rods last used at `location` that have the distance and interval of a live rod. */
    async listPreviousRods(location) {
      const session = await findLatestSessionWithCompleteRod(database, location);
      const rods = session === null ? [] : await listRods(database, session.id);
      return rods.filter((rod) => rod.distanceCm !== null && rod.intervalMin !== null);
    },
  };
};
