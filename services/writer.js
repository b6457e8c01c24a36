import { replaceEqualDeep } from '@tanstack/query-core';
import { runTransaction } from '../database/runTransaction';
import { readActiveSessionState } from './store';

/**
 * Returns the write path. A command is a task passed to `enqueue`. Tasks never overlap, so within
 * one the store equals the database.
 *
 * A function whose name ends in `InQueue` runs only inside a task. Any other command enqueues its
 * own task, so a task that awaits one waits for itself forever.
 */
export const createWriter = ({ database, store }) => {
  let queueTail = Promise.resolve();
  let waitingTaskCount = 0;

  /** Runs `task` after all earlier tasks. */
  const enqueue = (task) => {
    waitingTaskCount += 1;
    const result = queueTail.then(() => {
      waitingTaskCount -= 1;
      return task();
    });
    queueTail = result.catch(() => {
      // The caller receives the rejection through `result`; later tasks still run.
    });
    return result;
  };

  /** Returns whether a task waits for the running one, which may then yield to it. */
  const hasWaitingTask = () => waitingTaskCount > 0;

  const commitWithRevisionInQueue = async (writeRows, revision, getStateChanges) => {
    const { result, activeSessionState } = await runTransaction(database, async () => ({
      result: await writeRows(),
      activeSessionState: await readActiveSessionState(database),
    }));
    // An unchanged session, rod or draft keeps its identity, so its components do not render again.
    store.setState((state) =>
      replaceEqualDeep(state, {
        ...state,
        ...activeSessionState,
        ...getStateChanges?.(state),
        revision,
      }),
    );
    return result;
  };

  /** Runs `writeRows` in a transaction, publishes the change and returns its result. */
  const commitInQueue = (writeRows) =>
    commitWithRevisionInQueue(writeRows, store.getState().revision + 1);

  /**
   * A `commitInQueue` for timers. Screens read those from the store, so no query runs again.
   * @param {function} [getStateChanges] - Receives the state. Its result joins the same update.
   */
  const commitWithoutRevisionInQueue = (writeRows, getStateChanges) =>
    commitWithRevisionInQueue(writeRows, store.getState().revision, getStateChanges);

  return { enqueue, hasWaitingTask, commitInQueue, commitWithoutRevisionInQueue };
};
