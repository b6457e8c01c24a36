/** Rolls the transaction back, so that a waiting command can run. */
class PreemptionError extends Error {}

/** Commits transactions that can take many seconds, without delaying a command such as Recast. */
export const createPreemptibleWriter = ({ store, writer }) => {
  let rollbackCount = 0;

  const throwIfPreempted = () => {
    if (writer.hasWaitingTask()) {
      throw new PreemptionError('Cannot continue the transaction: hasWaitingTask() is true');
    }
  };

  const commitOnceInQueue = async (writeRows) => {
    try {
      return await writer.commitInQueue(() => writeRows(throwIfPreempted));
    } catch (error) {
      // Screens share the connection, so they may have read changes that are now rolled back.
      rollbackCount += 1;
      store.setState(({ revision }) => ({ revision: revision + 1 }));
      throw error;
    }
  };

  /**
   * Runs `writeRows(throwIfPreempted)` in one transaction, and returns its result. `writeRows` calls
   * its argument before each batch, and starts again after any command that is then waiting. Two
   * calls must not overlap, because each would preempt the other.
   */
  const commitRows = async (writeRows) => {
    try {
      return await writer.enqueue(() => commitOnceInQueue(writeRows));
    } catch (error) {
      if (error instanceof PreemptionError) {
        return commitRows(writeRows);
      }
      throw error;
    }
  };

  /** Returns a number that changes with the log. Unlike `revision`, it ignores these rollbacks. */
  const getLogVersion = () => store.getState().revision - rollbackCount;

  return { commitRows, getLogVersion };
};
