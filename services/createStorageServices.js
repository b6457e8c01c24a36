import { createPhotoService } from './photoService';
import { createPreemptibleWriter } from './preemptibleWriter';
import { readPreferences } from './preferenceService';
import { createDatabaseMonitor } from './recovery/createDatabaseMonitor';
import { createIntegrityService } from './recovery/integrityService';
import { createAppStore } from './store';
import { createWorkspaceService } from './workspaceService';
import { createWriter } from './writer';

/** Returns `adapters` together with the services that store the log in `connection`. */
export const createStorageServices = async (adapters, connection) => {
  const store = createAppStore({
    preferences: await readPreferences(adapters.preferenceStorage),
    clockFormat: adapters.system.getClockFormat(),
  });
  const databaseMonitor = createDatabaseMonitor(connection);
  const { database } = databaseMonitor;
  const writer = createWriter({ database, store });
  const integrityService = createIntegrityService({ adapters, databaseMonitor, store, writer });
  const dependencies = { ...adapters, database, store, writer, integrityService };

  return {
    ...dependencies,
    preemptibleWriter: createPreemptibleWriter(writer),
    photoService: createPhotoService(dependencies),
    workspaceService: createWorkspaceService(dependencies),
  };
};
