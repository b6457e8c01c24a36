import { prepareDatabase } from '../../database/prepareDatabase';
import { reportError } from '../../domain/errors';
import { createRestoreService } from '../backup/restoreService';
import { createStorageServices } from '../createStorageServices';
import { readPreferences } from '../preferenceService';
import { createSetAsideService } from './setAsideService';

/** The commands of the damaged-log screen. None of them reads the damaged database. */
export const createRecoveryService = (adapters) => {
  const { backupFiles, photoStorage, preferenceStorage, createId } = adapters;
  const { setLogAside, saveAllPhotos } = createSetAsideService(adapters);
  // An empty log in a workspace. The open backup is compared with it and then restored into it.
  let newLog = null;

  const openNewLog = async () => {
    const workspace = await backupFiles.createWorkspace(createId());
    const database = await workspace.openDatabase('new-log.db');
    await prepareDatabase(database);
    const restoreService = createRestoreService(await createStorageServices(adapters, database));
    newLog = { workspace, database, restoreService };
  };

  const closeNewLog = async () => {
    await newLog?.workspace.deleteFiles().catch(reportError);
    newLog = null;
  };

  return {
    /** Returns `{ preferences, photoCount }`. Never rejects. */
    async readScreenState() {
      const fileNames = await photoStorage.listPhotos().catch(reportError);
      const preferences = await readPreferences(preferenceStorage);
      return { preferences, photoCount: fileNames?.length ?? 0 };
    },

    saveAllPhotos,
    setLogAside,

    /** As `restoreService.openBackup`. The damaged log stays in place. */
    async openBackup(onProgress) {
      await openNewLog();
      let backup = null;
      try {
        backup = await newLog.restoreService.openBackup(onProgress);
        return backup;
      } finally {
        if (backup === null) {
          await closeNewLog();
        }
      }
    },

    /** Sets the damaged log aside and makes `backup` the log. */
    async restoreBackup(backup, onProgress) {
      const { database, restoreService } = newLog;
      onProgress(0);
      try {
        await setLogAside();
        const result = await restoreService.restoreBackup(backup, onProgress);
        await backupFiles.copyDatabase(database, await adapters.openDatabase());
        return result;
      } finally {
        await restoreService.closeBackup(backup);
        await closeNewLog();
      }
    },

    async closeBackup(backup) {
      await newLog?.restoreService.closeBackup(backup);
      await closeNewLog();
    },
  };
};
