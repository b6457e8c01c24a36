import { listCompletedLocations } from '../database/history';
import { reportError } from '../domain/errors';
import { DEFAULT_PREFERENCES, parsePreference } from '../domain/preferences';
import { getTextKey } from '../domain/text';

const readPreference = async (preferenceStorage, name) => {
  try {
    return parsePreference(name, await preferenceStorage.getItem(name));
  } catch (error) {
    // An unreadable preference must not block the launch, and with it the timers and the log.
    reportError(error);
    return DEFAULT_PREFERENCES[name];
  }
};

/** Reads every preference. Each is stored as JSON under its own name. */
export const readPreferences = async (preferenceStorage) => {
  const entries = await Promise.all(
    Object.keys(DEFAULT_PREFERENCES).map(async (name) => [
      name,
      await readPreference(preferenceStorage, name),
    ]),
  );
  return Object.fromEntries(entries);
};

export const createPreferenceService = ({
  database,
  preferenceStorage,
  store,
  writer,
  reminderService,
}) => {
  /**
   * Applies a preference at once, then stores it. After a failed write it lasts until the app
   * closes, so History can be sorted and filtered on a full phone.
   */
  const storePreference = async (name, value) => {
    store.setState(({ preferences }) => ({ preferences: { ...preferences, [name]: value } }));
    await preferenceStorage.setItem(name, JSON.stringify(value));
  };

  /** Stores a preference, and enqueues an update of the reminders that depend on it. */
  const setPreference = async (name, value) => {
    const updateReminders = {
      // The body of a pending reminder contains a distance.
      distanceUnit: reminderService.refreshReminders,
      repeatsReminders: reminderService.rebuildReminders,
    }[name];
    await Promise.all([storePreference(name, value), updateReminders?.()]);
  };

  /**
   * Passes each location key of the saved History filters that no completed session has through
   * `replaceMissingKey`, and drops the keys that are still missing.
   */
  const updateLocationFilterInQueue = async (replaceMissingKey) => {
    const { lastFilters } = store.getState().preferences;
    if (lastFilters.locationKeys.length === 0) {
      return;
    }
    const locations = await listCompletedLocations(database);
    const hasSessions = (key) => locations.some((location) => location.key === key);
    if (lastFilters.locationKeys.every(hasSessions)) {
      return;
    }
    const keys = lastFilters.locationKeys.map((key) =>
      hasSessions(key) ? key : replaceMissingKey(key),
    );
    const locationKeys = [...new Set(keys.filter(hasSessions))];
    // After a failed write the store has the new filters, and the next launch prunes the saved ones.
    await storePreference('lastFilters', { ...lastFilters, locationKeys }).catch(reportError);
  };

  /** Drops from the saved History filters each location that no completed session has. */
  const pruneLocationFilterInQueue = () => updateLocationFilterInQueue((key) => key);

  /** Makes the saved History filters follow `previousLocation` once it has no completed session. */
  const renameFilteredLocationInQueue = (previousLocation, location) =>
    updateLocationFilterInQueue((key) =>
      key === getTextKey(previousLocation) ? getTextKey(location) : key,
    );

  /** Stores the filter dates of version 1 as calendar dates, so that travel cannot move them. */
  const upgradeStoredFilters = async () => {
    const json = await preferenceStorage.getItem('lastFilters');
    const upgradedJson = JSON.stringify(parsePreference('lastFilters', json));
    if (json !== null && json !== upgradedJson) {
      await preferenceStorage.setItem('lastFilters', upgradedJson);
    }
  };

  return {
    setPreference,
    upgradeStoredFilters,
    pruneLocationFilter: () => writer.enqueue(pruneLocationFilterInQueue),
    pruneLocationFilterInQueue,
    renameFilteredLocationInQueue,
  };
};
