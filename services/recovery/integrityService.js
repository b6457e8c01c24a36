import { IntegrityCheck, isCorruptionError, isDatabaseIntact } from '../../database/integrity';
import { DamagedLogError, reportError } from '../../domain/errors';
import { readActiveSessionState } from '../store';
import { repairLog } from './repairLog';

/**
 * Responds to corruption while the app runs. Indexes are rebuilt in place, so an open form keeps
 * its input. Any other damage sets `isLogDamaged`, which displays the damaged-log screen.
 */
export const createIntegrityService = ({ adapters, databaseMonitor, store, writer }) => {
  const { database } = databaseMonitor;
  let queuedRepair = null;

  const repairLogInQueue = async () => {
    if (store.getState().isLogDamaged) {
      throw new DamagedLogError('Cannot repair the log: isLogDamaged is already true');
    }
    try {
      if (await databaseMonitor.runExclusively((connection) => repairLog(connection, adapters))) {
        const activeSessionState = await readActiveSessionState(database);
        store.setState(({ revision }) => ({ ...activeSessionState, revision: revision + 1 }));
      }
    } catch (error) {
      if (error instanceof DamagedLogError) {
        store.setState({ isLogDamaged: true });
      }
      throw error;
    }
  };

  /**
   * Reads the whole log, and resolves when it is intact or has been repaired.
   * @throws {DamagedLogError}
   */
  const verifyLogInQueue = async () => {
    if (!(await isDatabaseIntact(database, IntegrityCheck.QUICK))) {
      await repairLogInQueue();
    }
  };

  /** Queues a repair when `error` reports corruption. Statements that fail together share one. */
  const handleDatabaseError = (error) => {
    if (isCorruptionError(error)) {
      queuedRepair ??= writer
        .enqueue(repairLogInQueue)
        .catch(reportError)
        .finally(() => {
          queuedRepair = null;
        });
    }
  };
  databaseMonitor.setErrorListener(handleDatabaseError);

  const verifyLog = () => writer.enqueue(verifyLogInQueue);

  /** Runs `task`. When it fails, verifies the log and runs it once more. */
  const runWithRepair = async (task) => {
    try {
      await task();
    } catch (error) {
      reportError(error);
      await verifyLog();
      await task();
    }
  };

  return { verifyLog, verifyLogInQueue, handleDatabaseError, runWithRepair };
};
