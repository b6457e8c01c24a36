import { deleteRod, findRod, insertRod, listRods, updateRod } from '../database/rods';
import { findSession } from '../database/sessions';
import { replaceSetupValues, splitOpenCast } from '../database/setupChanges';
import { BLANK_ROD_SETUP, getNextRodNumber, MAX_ROD_COUNT } from '../domain/rods';
import { isAmendment, listSetupChanges } from '../domain/setup';
import { IDLE_TIMER } from '../domain/timer';

const buildBlankRod = (id, sessionId) => ({
  ...BLANK_ROD_SETUP,
  ...IDLE_TIMER,
  id,
  sessionId,
  number: 1,
});

/** Commands for the rods of any session. A `setup` is the result of the rod form. */
export const createRodService = ({ database, writer, reminderService, createId }) => ({
  /** Adds an idle rod with the lowest unused number, and returns it. */
  addRod: (sessionId, setup) =>
    writer.enqueue(async () => {
      const number = getNextRodNumber(await listRods(database, sessionId));
      if (number === undefined) {
        throw new Error(`Cannot add a rod to session ${sessionId}: it has ${MAX_ROD_COUNT} rods`);
      }
      const rod = {
        ...BLANK_ROD_SETUP,
        ...setup,
        ...IDLE_TIMER,
        id: createId(),
        sessionId,
        number,
      };
      await writer.commitInQueue(() => insertRod(database, rod));
      return rod;
    }),

  /** Returns rod 1 with an unknown setup, for a completed session without rods. Nothing is stored. */
  buildUnsavedRod: (sessionId) => buildBlankRod(createId(), sessionId),

  /** Stores the rod from `buildUnsavedRod`, unless an earlier attempt has stored it. */
  addBlankRod: (sessionId, rodId) =>
    writer.enqueue(async () => {
      if ((await findRod(database, rodId)) === null) {
        await writer.commitInQueue(() => insertRod(database, buildBlankRod(rodId, sessionId)));
      }
    }),

  /**
   * Changes the setup. A running timer keeps its deadline, and its reminder gets the new text. A
   * filled or respelled field also changes on the rod's casts and bites. Any other change applies
   * from now on, or with `includesEarlierRecords` also to those that have the previous value.
   */
  editRod: (rodId, setup, { includesEarlierRecords = false } = {}) =>
    writer.enqueue(async () => {
      const previousRod = await findRod(database, rodId);
      if (previousRod === null) {
        return;
      }
      const rod = { ...previousRod, ...setup };
      const session = await findSession(database, rod.sessionId);
      const changes = listSetupChanges(previousRod, rod).filter(
        (change) => includesEarlierRecords || isAmendment(change),
      );
      await writer.commitInQueue(async () => {
        await updateRod(database, rod);
        await replaceSetupValues(database, rodId, changes);
        await splitOpenCast(database, { id: createId(), rod, session, now: Date.now() });
      });
      await reminderService.replaceRemindersInQueue([rodId]);
    }),

  /** Deletes a rod with its reminder. Rejects when the rod has a bite or a draft. */
  removeRod: (rodId) =>
    writer.enqueue(async () => {
      await writer.commitInQueue(() => deleteRod(database, rodId));
      await reminderService.replaceRemindersInQueue([rodId]);
    }),
});
