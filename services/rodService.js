import { deleteRod, findRod, insertRod, listRods, updateRod } from '../database/rods';
import { getNextRodNumber, MAX_ROD_COUNT } from '../domain/rods';
import { IDLE_TIMER } from '../domain/timer';

/** Commands for the rods of any session. A `setup` is the result of the rod form. */
export const createRodService = ({ database, writer, reminderService, createId }) => ({
  /** Adds an idle rod with the lowest unused number, and returns it. */
  addRod: (sessionId, setup) =>
    writer.enqueue(async () => {
      const number = getNextRodNumber(await listRods(database, sessionId));
      if (number === undefined) {
        throw new Error(`Cannot add a rod to session ${sessionId}: it has ${MAX_ROD_COUNT} rods`);
      }
      const rod = { spot: '', ...setup, ...IDLE_TIMER, id: createId(), sessionId, number };
      await writer.commitInQueue(() => insertRod(database, rod));
      return rod;
    }),

  /** Changes the setup. A running timer keeps its deadline, and its reminder gets the new text. */
  editRod: (rodId, setup) =>
    writer.enqueue(async () => {
      const rod = await findRod(database, rodId);
      if (rod === null) {
        return;
      }
      await writer.commitInQueue(() => updateRod(database, { ...rod, ...setup }));
      await reminderService.syncRemindersInQueue();
    }),

  /** Deletes a rod with its reminder. Rejects when the rod has a bite or a draft. */
  removeRod: (rodId) =>
    writer.enqueue(async () => {
      await writer.commitInQueue(() => deleteRod(database, rodId));
      await reminderService.replaceRemindersInQueue([rodId]);
    }),
});
