import { prepareDatabase } from '../database/prepareDatabase';
import { createBackupService } from './backup/backupService';
import { createRestoreService } from './backup/restoreService';
import { createBiteService } from './biteService';
import { createCatchService } from './catchService';
import { createQueryClient } from './createQueryClient';
import { createExportService } from './csv/exportService';
import { createHistoryService } from './historyService';
import { createLifecycleService } from './lifecycleService';
import { createPhotoService } from './photoService';
import { createPreferenceService, readPreferences } from './preferenceService';
import { createReminderService } from './reminderService';
import { createRodService } from './rodService';
import { createSessionEndService } from './sessionEndService';
import { createSessionService } from './sessionService';
import { createStatsService } from './statsService';
import { createAppStore } from './store';
import { createSuggestionService } from './suggestionService';
import { createTimerService } from './timerService';
import { createWorkspaceService } from './workspaceService';
import { createWriter } from './writer';

/**
 * Opens the database and wires the services to `adapters`. The phone, the browser preview and the
 * tests all start here.
 */
export const createServices = async (adapters) => {
  const { system, DateTimePicker } = adapters;
  const database = await adapters.openDatabase();
  await prepareDatabase(database);

  const store = createAppStore({
    preferences: await readPreferences(adapters.preferenceStorage),
    clockFormat: system.getClockFormat(),
  });
  const writer = createWriter({ database, store });
  const baseDependencies = { ...adapters, database, store, writer };

  // These services are also dependencies of the others.
  const reminderService = createReminderService(baseDependencies);
  const sharedServices = {
    reminderService,
    photoService: createPhotoService(baseDependencies),
    workspaceService: createWorkspaceService(baseDependencies),
    timerService: createTimerService({ ...baseDependencies, reminderService }),
    preferenceService: createPreferenceService({ ...baseDependencies, reminderService }),
  };
  const dependencies = { ...baseDependencies, ...sharedServices };

  const lifecycleService = createLifecycleService(dependencies);
  await lifecycleService.launchApp();
  await sharedServices.workspaceService.deleteStaleWorkspaces();

  return {
    store,
    queryClient: createQueryClient(store),
    system,
    DateTimePicker,
    ...sharedServices,
    lifecycleService,
    sessionService: createSessionService(dependencies),
    sessionEndService: createSessionEndService(dependencies),
    rodService: createRodService(dependencies),
    biteService: createBiteService(dependencies),
    suggestionService: createSuggestionService(dependencies),
    historyService: createHistoryService(dependencies),
    catchService: createCatchService(dependencies),
    statsService: createStatsService(dependencies),
    backupService: createBackupService(dependencies),
    restoreService: createRestoreService(dependencies),
    exportService: createExportService(dependencies),
  };
};
