import { insertStagedBatch } from '../../database/csv/importedRows';
import { startProgress } from '../progress';

/** Rolls the transaction back, so that a waiting command can run. */
class PreemptionError extends Error {}

/**
 * Returns `writeBatches({ batches, revision }, scheduler, onProgress)`, which inserts staged batches
 * in one transaction. It resolves to false, and writes nothing, when the log is no longer at
 * `revision`. A large import takes many seconds, so it gives way to any other command, such as
 * Recast, and starts again after it.
 */
export const createBatchWriter = ({ database, store, writer }) => {
  const insertBatches = async (batches, scheduler, onProgress) => {
    const progress = startProgress(onProgress);
    progress.setStepCount(batches.length);
    for (const batch of batches) {
      if (writer.hasWaitingTask()) {
        throw new PreemptionError('Cannot insert the next batch: hasWaitingTask() is true');
      }
      await insertStagedBatch(database, batch);
      progress.completeStep();
      scheduler.throwIfAborted();
    }
  };

  const commitBatchesInQueue = async ({ batches, revision }, scheduler, onProgress) => {
    if (store.getState().revision !== revision) {
      return false;
    }
    try {
      await writer.commitInQueue(() => insertBatches(batches, scheduler, onProgress));
      return true;
    } catch (error) {
      // Screens share the connection, so they may have read rows that are now rolled back.
      store.setState({ revision: revision + 1 });
      throw error;
    }
  };

  const writeBatches = async ({ batches, revision }, scheduler, onProgress) => {
    try {
      return await writer.enqueue(() =>
        commitBatchesInQueue({ batches, revision }, scheduler, onProgress),
      );
    } catch (error) {
      if (!(error instanceof PreemptionError)) {
        throw error;
      }
      // The rollback has incremented the revision without changing the log.
      return writeBatches({ batches, revision: revision + 1 }, scheduler, onProgress);
    }
  };

  return writeBatches;
};
