/** Rolls the transaction back, so that a waiting task can run. */
class PreemptionError extends Error {}

/**
 * Commits the transactions that can take many seconds: those of an import, its undo and a restore.
 * They delay neither a command, such as Recast, nor a screen's query.
 */
export const createPreemptibleWriter = (writer) => {
  let lastCommit = Promise.resolve();
  let pendingCommitCount = 0;

  const throwIfPreempted = () => {
    if (writer.hasWaitingTask()) {
      throw new PreemptionError('Cannot continue the transaction: hasWaitingTask() is true');
    }
  };

  const commitWithRetries = async (writeRows) => {
    try {
      return await writer.enqueue(() => writer.commitInQueue(() => writeRows(throwIfPreempted)));
    } catch (error) {
      if (error instanceof PreemptionError) {
        return commitWithRetries(writeRows);
      }
      throw error;
    }
  };

  /**
   * Runs `writeRows(throwIfPreempted)` in one transaction, and returns its result. `writeRows` calls
   * its argument between batches, and starts again after any task that is then waiting.
   */
  const commitRows = (writeRows) => {
    pendingCommitCount += 1;
    // Two commits in the write queue would preempt each other forever.
    const result = lastCommit
      .then(() => commitWithRetries(writeRows))
      .finally(() => {
        pendingCommitCount -= 1;
      });
    lastCommit = Promise.allSettled([result]);
    return result;
  };

  /**
   * Returns the result of a run of `readRows` that no `commitRows` overlaps. Both use the one
   * connection, so an overlapping run can read uncommitted rows. `readRows` must not enqueue a task.
   */
  const readCommitted = async (readRows) => {
    if (pendingCommitCount > 0) {
      return writer.enqueue(readRows);
    }
    const previousCommit = lastCommit;
    const result = readRows();
    await Promise.allSettled([result]);
    return lastCommit === previousCommit ? result : readCommitted(readRows);
  };

  return { commitRows, readCommitted };
};
