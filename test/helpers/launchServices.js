import { createServices } from '../../services/createServices';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { NOW } from './factories';
import { seedActiveSession, seedSession } from './seedSession';

/** Stops the clock at NOW. `setImmediate` stays real, because `flushPromises` needs it. */
export const installFakeClock = () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'setImmediate'] });
};

export const advanceMinutes = (minutes) => jest.advanceTimersByTime(minutes * 60_000);

/** Resolves after every promise callback that is ready has run. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/**
 * Launches, or relaunches, the services on `adapters` and waits for the repairs at launch. Returns
 * the services together with `adapters` and `database`.
 */
export const launchServices = async (adapters) => {
  const services = await createServices(adapters);
  await flushPromises();
  return { ...services, adapters, database: await adapters.openDatabase() };
};

/** Launches a phone that holds `sessions`, each described as for `seedSession`. */
export const launchWithSessions = async (sessions) => {
  const adapters = await createFakeAdapters();
  for (const session of sessions) {
    await seedSession(adapters, session);
  }
  return launchServices(adapters);
};

const seedAndLaunch = async (seed, overrides) => {
  const adapters = await createFakeAdapters();
  const records = await seed(adapters, overrides);
  return { ...(await launchServices(adapters)), ...records };
};

/** Launches a phone with an active session. Also returns its `session`, `rods` and `bites`. */
export const launchWithActiveSession = (overrides) => seedAndLaunch(seedActiveSession, overrides);

/** Launches a phone with a completed session. Also returns its `session`, `rods` and `bites`. */
export const launchWithCompletedSession = (overrides) => seedAndLaunch(seedSession, overrides);

/**
 * Launches a phone with an active session and starts its first rod, by default "rod-1" with an
 * interval of 45 minutes. Options other than the notification `permission` describe the session.
 */
export const launchWithRunningRod = async ({ permission = 'granted', ...overrides } = {}) => {
  const app = await launchWithActiveSession({
    rods: [{ id: 'rod-1', intervalMin: 45 }],
    ...overrides,
  });
  app.adapters.reminders.setPermission(permission);
  await app.timerService.startRod(app.rods[0].id);
  return app;
};
