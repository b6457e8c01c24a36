import { listBites } from '../database/bites';
import { listCasts } from '../database/casts';
import { completeSession } from '../database/completeSession';
import { findLastActivity, isSessionForgotten } from '../domain/sessionEnd';
import { getPhoneTime } from '../domain/zonedTime';

/** Ends the active session. */
export const createSessionEndService = ({
  database,
  store,
  writer,
  preemptibleWriter,
  reminderService,
  photoService,
}) => ({
  /** Returns `{ session, bites, drafts, lastActivity, isForgotten }`, the input of the End dialog. */
  async getEndSummary() {
    const { activeSession: session, rods, drafts } = store.getState();
    const [bites, casts] = await preemptibleWriter.readCommitted(() =>
      Promise.all([listBites(database, session.id), listCasts(database, session.id)]),
    );
    const lastActivity = findLastActivity({ session, casts, bites: [...bites, ...drafts] });
    const isForgotten = isSessionForgotten({ session, rods, lastActivity }, Date.now());
    return { session, bites, drafts, lastActivity, isForgotten };
  },

  /**
   * Completes the active session at the zoned time `end`: stops its timers, cancels its reminders
   * and discards its drafts.
   */
  endSession: (end = getPhoneTime(Date.now())) =>
    writer.enqueue(async () => {
      const session = store.getState().activeSession;
      if (session !== null) {
        await photoService.commitAndPrunePhotosInQueue(session.id, () =>
          completeSession(database, session, end),
        );
        await reminderService.rebuildRemindersInQueue();
      }
    }),
});
