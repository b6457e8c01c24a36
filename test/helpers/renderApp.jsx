import { act, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { createServices } from '../../services/createServices';
import { createRecoveryService } from '../../services/recovery/recoveryService';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createFakePreferenceStorage } from '../fakes/createFakePreferenceStorage';
import FakeDateTimePicker from '../fakes/FakeDateTimePicker';
import { captureReportedErrors } from './captureReportedErrors';
import { NOW } from './factories';
import { flushUpdates } from './flushUpdates';
import { seedActiveSession, seedSession } from './seedSession';

const appStateListeners = new Set();
const backButtonListeners = new Set();

let launchedServices = null;

const addListener = (listeners, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  AppState.currentState = 'active';
  AppState.addEventListener = (_eventName, listener) => addListener(appStateListeners, listener);
  BackHandler.addEventListener = (_eventName, listener) =>
    addListener(backButtonListeners, listener);
});

/** Returns the adapters of a fresh install, for `renderApp`. */
export const createAppAdapters = (overrides) =>
  createFakeAdapters({ DateTimePicker: FakeDateTimePicker, ...overrides });

/** Returns the adapter overrides of a phone on which `preferences` are stored. */
export const seedPreferences = async (preferences) => {
  const preferenceStorage = createFakePreferenceStorage();
  for (const [name, value] of Object.entries(preferences)) {
    await preferenceStorage.setItem(name, JSON.stringify(value));
  }
  return { preferenceStorage };
};

/** Returns the services of the running app. */
export const getServices = () => launchedServices;

/** Makes an operation of the running app, such as "historyService.listSessions", reject. Returns its spy. */
export const failOperation = (operationName) => {
  captureReportedErrors();
  const [serviceName, methodName] = operationName.split('.');
  return jest
    .spyOn(launchedServices[serviceName], methodName)
    .mockRejectedValue(new Error('disk I/O error'));
};

/**
 * Launches the whole app, with real navigation, sheets and SQLite.
 * @param {string[]} [failingOperations] - Arguments for `failOperation`, applied before any screen.
 */
export const renderApp = async (adapters, failingOperations = []) => {
  const startServices = async () => {
    launchedServices = await createServices(adapters);
    failingOperations.forEach(failOperation);
    return launchedServices;
  };
  render(
    <SafeAreaProvider>
      <App startServices={startServices} recoveryService={createRecoveryService(adapters)} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
};

/** Launches the app with an active session, described as for `seedSession`. Returns the adapters. */
export const renderWithActiveSession = async (session, adapterOverrides) => {
  const adapters = await createAppAdapters(adapterOverrides);
  await seedActiveSession(adapters, session);
  await renderApp(adapters);
  return adapters;
};

/** Launches the app with `sessions`, each described as for `seedSession`. Returns the adapters. */
export const renderWithSessions = async (sessions, adapterOverrides) => {
  const adapters = await createAppAdapters(adapterOverrides);
  for (const session of sessions) {
    await seedSession(adapters, session);
  }
  await renderApp(adapters);
  return adapters;
};

/** Simulates a force-quit: only the state in the adapters remains. */
export const quitApp = () => screen.unmount();

/** Moves the app to the "background", or back to "active". */
export const setAppState = async (appState) => {
  AppState.currentState = appState;
  act(() => appStateListeners.forEach((listener) => listener(appState)));
  await flushUpdates();
};

/** Presses Android's Back button, which calls listeners, newest first, until one returns true. */
export const pressSystemBack = async () => {
  act(() => {
    [...backButtonListeners].reverse().some((listener) => listener());
  });
  await flushUpdates();
};

/** Moves the clock without running the app, as while it is closed or suspended. */
export const moveClock = ({ minutes = 0, seconds = 0 }) =>
  jest.setSystemTime(Date.now() + (minutes * 60 + seconds) * 1000);

/** Moves the clock and lets the running app tick. */
export const advanceTime = async (duration) => {
  moveClock(duration);
  await flushUpdates();
};
