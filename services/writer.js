import { updateRod } from '../database/rods';
import { runTransaction } from '../database/runTransaction';
import { readActiveSessionState } from './store';

/**
 * Returns the write path. A command is a task passed to `enqueue`; inside it, `commit` and
 * `commitTimers` write the database and then update the store. Tasks never overlap, so within one
 * the store equals the database.
 */
export const createWriter = ({ database, store }) => {
  let queueTail = Promise.resolve();

  /** Runs `task` after all earlier tasks. A task must not wait for another `enqueue` call. */
  const enqueue = (task) => {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {
      // The caller receives the rejection through `result`; later tasks still run.
    });
    return result;
  };

  /** Runs `writeRows` in a transaction, publishes the change and returns its result. */
  const commit = async (writeRows) => {
    const { result, activeSessionState } = await runTransaction(database, async () => ({
      result: await writeRows(),
      activeSessionState: await readActiveSessionState(database),
    }));
    store.setState(({ revision }) => ({ ...activeSessionState, revision: revision + 1 }));
    return result;
  };

  /**
   * Stores rods of the active session whose timer fields changed. Screens read timers from the
   * store and never from a query, so `revision` stays the same.
   */
  const commitTimers = async (changedRods) => {
    await runTransaction(database, async () => {
      for (const rod of changedRods) {
        await updateRod(database, rod);
      }
    });
    store.setState(({ rods }) => ({
      rods: rods.map((rod) => changedRods.find(({ id }) => id === rod.id) ?? rod),
    }));
  };

  return { enqueue, commit, commitTimers };
};
