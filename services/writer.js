import { replaceEqualDeep } from '@tanstack/query-core';
import { runTransaction } from '../database/runTransaction';
import { createTaskQueue } from './createTaskQueue';
import { readActiveSessionState } from './store';

/**
 * Returns the write path. A command is a task passed to `enqueue`. Tasks never overlap, so within
 * one the store equals the database.
 *
 * A function whose name ends in `InQueue` runs only inside a task. Any other command enqueues its
 * own task, so a task that awaits one waits for itself forever.
 */
export const createWriter = ({ database, store }) => {
  const { enqueue, hasWaitingTask } = createTaskQueue();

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
