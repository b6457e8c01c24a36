import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Each rod's second changes at its own moment, so a once-a-second tick would skip digits.
const TICK_INTERVAL_MS = 250;

const listeners = new Set();
let intervalId = null;
let appStateSubscription = null;

const notifyListeners = () => listeners.forEach((listener) => listener());

const updateInterval = (appState) => {
  clearInterval(intervalId);
  if (appState !== 'background') {
    intervalId = setInterval(notifyListeners, TICK_INTERVAL_MS);
    notifyListeners();
  }
};

const subscribeToTicks = (listener) => {
  listeners.add(listener);
  if (listeners.size === 1) {
    appStateSubscription = AppState.addEventListener('change', updateInterval);
    updateInterval(AppState.currentState);
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      appStateSubscription.remove();
      clearInterval(intervalId);
    }
  };
};

/**
 * Returns `selectValue(now)` and renders again only when that value changes. It must be a primitive
 * that changes at most once a second. All callers share one interval, which stops in the background.
 */
export const useCurrentTime = (selectValue) =>
  useSyncExternalStore(subscribeToTicks, () => selectValue(Date.now()));
