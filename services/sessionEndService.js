import { completeSession } from '../database/completeSession';
import { getPhoneTime } from '../domain/zonedTime';

/** Ends the active session. */
export const createSessionEndService = ({
  database,
  store,
  writer,
  reminderService,
  photoService,
}) => ({
  /** Completes the active session: stops its timers, cancels its reminders, discards its drafts. */
  endSession: () =>
    writer.enqueue(async () => {
      const session = store.getState().activeSession;
      if (session !== null) {
        await photoService.commitAndPrunePhotosInQueue(session.id, () =>
          completeSession(database, session, getPhoneTime(Date.now())),
        );
        await reminderService.cancelAllRemindersInQueue(session.id);
        await reminderService.syncRemindersInQueue();
      }
    }),
});
