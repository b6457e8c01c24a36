import { reportError } from '../domain/errors';
import { readActiveSessionState } from './store';

/** Brings the store, the reminders and the photo files up to date at launch and on foreground. */
export const createLifecycleService = ({
  database,
  store,
  system,
  reminderService,
  languageService,
  photoService,
  preferenceService,
}) => ({
  /** Resolves when the store is ready. The repairs continue in the write queue. */
  async launchApp() {
    store.setState(await readActiveSessionState(database));
    await preferenceService.upgradeStoredFilters().catch(reportError);
    await preferenceService.pruneLocationFilter();
    reminderService.rebuildReminders();
    photoService.deleteOrphanedPhotos().catch(reportError);
  },

  /** Reads again the system settings that can change while the app is in the background. */
  enterForeground() {
    store.setState({ clockFormat: system.getClockFormat() });
    languageService.followPhoneLanguage();
    return reminderService.refreshReminders();
  },
});
