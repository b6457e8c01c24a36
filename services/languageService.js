import { activateLanguage, getActiveLanguage, resolveLanguage } from '../domain/language';
import { readPreferences } from './preferenceService';

const activatePreference = (preference, system) =>
  activateLanguage(resolveLanguage(preference, system.listLanguages()));

/** Runs before the log opens, so that a failure to open it is also reported in the user's language. */
export const activateStoredLanguage = async ({ preferenceStorage, system }) => {
  const preferences = await readPreferences(preferenceStorage);
  activatePreference(preferences.language, system);
};

/** Keeps the active language, and its mirror in the store, in step with Settings and the phone. */
export const createLanguageService = ({ store, system, preferenceService, reminderService }) => {
  const applyPreference = (preference) => {
    activatePreference(preference, system);
    store.setState({ language: getActiveLanguage() });
  };

  return {
    followPhoneLanguage: () => applyPreference(store.getState().preferences.language),

    /** Applies `preference` at once, also to pending reminders, and stores it. */
    async chooseLanguage(preference) {
      applyPreference(preference);
      await Promise.all([
        preferenceService.setPreference('language', preference),
        reminderService.refreshReminders(),
      ]);
    },
  };
};
