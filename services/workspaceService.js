import { reportError, StorageFullError } from '../domain/errors';

/** A workspace is the temporary directory of one backup, restore, import or export. */
export const createWorkspaceService = ({
  database,
  writer,
  integrityService,
  backupFiles,
  createId,
}) => {
  /**
   * Verifies the log first. SQLite can skip a damaged row without an error, so a backup would omit
   * it and a restore would not replace it.
   * @throws {DamagedLogError}
   */
  const createWorkspace = async () => {
    await integrityService.verifyLog();
    return backupFiles.createWorkspace(createId());
  };

  /** Closes and deletes the files of `workspace`. Never rejects: the next launch tries again. */
  const releaseWorkspace = (workspace) => workspace.deleteFiles().catch(reportError);

  return {
    createWorkspace,
    releaseWorkspace,

    /** Returns the result of `task(workspace)`, and releases the workspace in either outcome. */
    async runInWorkspace(task) {
      const workspace = await createWorkspace();
      try {
        return await task(workspace);
      } catch (error) {
        // A snapshot contains the log's damage, but reports it on its own connection.
        integrityService.handleDatabaseError(error);
        throw error;
      } finally {
        await releaseWorkspace(workspace);
      }
    },

    /** At launch, deletes the workspaces that a killed process left. Never rejects. */
    deleteStaleWorkspaces: () => backupFiles.deleteWorkspaces().catch(reportError),

    /** Returns a consistent copy of the database. Writes wait only for SQLite's page copy. */
    async createSnapshot(workspace) {
      const snapshot = await workspace.openDatabase('snapshot.db');
      await writer.enqueue(() => backupFiles.copyDatabase(database, snapshot));
      return snapshot;
    },

    /** Throws StorageFullError unless the phone has `requiredBytes` available. */
    async checkFreeSpace(requiredBytes) {
      const availableBytes = await backupFiles.getAvailableBytes();
      if (availableBytes < requiredBytes) {
        throw new StorageFullError(
          `availableBytes is ${availableBytes}, expected at least ${requiredBytes}`,
        );
      }
    },
  };
};
