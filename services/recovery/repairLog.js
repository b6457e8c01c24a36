import { IntegrityCheck, isDatabaseIntact } from '../../database/integrity';
import { rebuildDatabase } from '../../database/rebuildDatabase';
import { reportError } from '../../domain/errors';

/**
 * Rebuilds the indexes of a damaged log. Returns false, and changes nothing, when it is intact.
 * @param {object} connection - The log's database, which nothing else uses meanwhile.
 * @throws {DamagedLogError} When a rebuild would lose a row. The log is then unchanged.
 */
export const repairLog = async (connection, { backupFiles, createId }) => {
  if (await isDatabaseIntact(connection, IntegrityCheck.FULL)) {
    return false;
  }
  const workspace = await backupFiles.createWorkspace(createId());
  try {
    const rebuiltDatabase = await workspace.openDatabase('rebuilt.db');
    await rebuildDatabase(connection, rebuiltDatabase);
    // SQLite replaces the pages in one transaction.
    await backupFiles.copyDatabase(rebuiltDatabase, connection);
    return true;
  } finally {
    await workspace.deleteFiles().catch(reportError);
  }
};
