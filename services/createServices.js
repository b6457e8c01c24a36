import { createBackupService } from './backup/backupService';
import { createRestoreService } from './backup/restoreService';
import { createBiteService } from './biteService';
import { createCameraService } from './cameraService';
import { createCatchService } from './catchService';
import { createQueryClient } from './createQueryClient';
import { createStorageServices } from './createStorageServices';
import { createExportService } from './csv/exportService';
import { createImportService } from './csv/importService';
import { createHistoryService } from './historyService';
import { activateStoredLanguage, createLanguageService } from './languageService';
import { createLifecycleService } from './lifecycleService';
import { createNameService } from './nameService';
import { createPreferenceService } from './preferenceService';
import { openLog } from './recovery/openLog';
import { createSetAsideService } from './recovery/setAsideService';
import { createReminderService } from './reminderService';
import { createRestartOfferService } from './restartOfferService';
import { createRodService } from './rodService';
import { createSessionEndService } from './sessionEndService';
import { createSessionService } from './sessionService';
import { createStatsService } from './statsService';
import { createSuggestionService } from './suggestionService';
import { createTimerService } from './timerService';

/**
 * Opens the database and wires the services to `adapters`. The phone, the browser preview and the
 * tests all start here.
 */
export const createServices = async (adapters) => {
  const { system, DateTimePicker } = adapters;
  await activateStoredLanguage(adapters);
  const baseDependencies = await createStorageServices(adapters, await openLog(adapters));
  const { store, integrityService, photoService, workspaceService } = baseDependencies;

  // These services are also dependencies of the others.
  const reminderService = createReminderService(baseDependencies);
  const sharedServices = {
    reminderService,
    restartOfferService: createRestartOfferService(baseDependencies),
    photoService,
    workspaceService,
    timerService: createTimerService({ ...baseDependencies, reminderService }),
    preferenceService: createPreferenceService({ ...baseDependencies, reminderService }),
  };
  const dependencies = { ...baseDependencies, ...sharedServices };

  const languageService = createLanguageService(dependencies);
  const lifecycleService = createLifecycleService({ ...dependencies, languageService });
  const biteService = createBiteService(dependencies);
  const cameraService = createCameraService({ ...dependencies, biteService });
  const backupService = createBackupService(dependencies);

  // A repair at launch creates a workspace of its own, so the stale ones go first.
  await workspaceService.deleteStaleWorkspaces();
  await integrityService.runWithRepair(lifecycleService.launchApp);
  await cameraService.recoverPendingPhoto();

  return {
    store,
    queryClient: createQueryClient(store),
    readCommitted: baseDependencies.preemptibleWriter.readCommitted,
    system,
    DateTimePicker,
    ...sharedServices,
    languageService,
    lifecycleService,
    sessionService: createSessionService(dependencies),
    sessionEndService: createSessionEndService(dependencies),
    rodService: createRodService(dependencies),
    biteService,
    cameraService,
    integrityService,
    setAsideService: createSetAsideService(dependencies),
    suggestionService: createSuggestionService(dependencies),
    historyService: createHistoryService(dependencies),
    catchService: createCatchService(dependencies),
    nameService: createNameService(dependencies),
    statsService: createStatsService(dependencies),
    backupService,
    restoreService: createRestoreService({
      ...dependencies,
      onBeforeRestore: backupService.updateBackedUpUntil,
    }),
    exportService: createExportService(dependencies),
    importService: createImportService(dependencies),
  };
};
