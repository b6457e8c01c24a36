import { NavigationContext } from '@react-navigation/native';
import { useContext, useSyncExternalStore } from 'react';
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

/** Subscribes `listener` to the ticks that occur while the screen of `navigation` is visible. */
const subscribeOnScreen = (navigation, listener) => {
  const removeFocusListener = navigation.addListener('focus', listener);
  const removeTickListener = subscribeToTicks(() => navigation.isFocused() && listener());
  return () => {
    removeFocusListener();
    removeTickListener();
  };
};

/**
 * Returns `selectValue(now)` and renders again only when that value changes. It must be a primitive
 * that changes at most once a second. All callers share one interval, which stops in the background.
 * A hidden screen catches up when it is shown.
 */
export const useCurrentTime = (selectValue) => {
  // The content of a sheet is outside every screen.
  const navigation = useContext(NavigationContext);
  const subscribe = (listener) =>
    navigation ? subscribeOnScreen(navigation, listener) : subscribeToTicks(listener);
  return useSyncExternalStore(subscribe, () => selectValue(Date.now()));
};
