import { createServices } from '../../services/createServices';
import { DATABASE_METHODS } from './databaseMethods';
import { flushPromises } from './launchServices';

const REMINDER_METHODS = [
  'configureNotifications',
  'schedule',
  'cancel',
  'cancelAll',
  'getPermission',
  'requestPermission',
];

/**
 * Launches the services as a process whose database and Reminders calls stay pending until the test
 * completes them. A test can therefore overlap commands, reorder or fail calls, and kill the process
 * between any two calls. The repairs at launch are still pending when this resolves.
 */
export const startAppProcess = async (adapters) => {
  const database = await adapters.openDatabase();
  const pendingCalls = [];

  const deferMethods = (target, methodNames) => {
    const deferredTarget = {};
    for (const methodName of methodNames) {
      deferredTarget[methodName] = async (...parameters) => {
        await new Promise((resolve, reject) => pendingCalls.push({ target, resolve, reject }));
        return target[methodName](...parameters);
      };
    }
    return deferredTarget;
  };

  /**
   * Completes pending calls, and the calls that follow from them.
   * @param {number} callCount - The most calls to complete.
   * @param {'oldestFirst'|'newestFirst'} callOrder - The order of calls that are pending together.
   * @param {number[]} failingCallIndexes - The calls that reject, if they are Reminders calls.
   */
  const completeCalls = async ({
    callCount = Infinity,
    callOrder = 'oldestFirst',
    failingCallIndexes = [],
  } = {}) => {
    await flushPromises();
    for (let index = 0; index < callCount && pendingCalls.length > 0; index += 1) {
      const call = callOrder === 'oldestFirst' ? pendingCalls.shift() : pendingCalls.pop();
      if (call.target === adapters.reminders && failingCallIndexes.includes(index)) {
        call.reject(new Error(`Injected failure of the Reminders call at index ${index}`));
      } else {
        call.resolve();
      }
      await flushPromises();
    }
  };

  /** Abandons the pending calls and, as SQLite does after a crash, the open transaction. */
  const killProcess = async () => {
    pendingCalls.length = 0;
    await database.execAsync('ROLLBACK').catch(() => {
      // No transaction was open.
    });
  };

  let isLaunching = true;
  const launch = createServices({
    ...adapters,
    openDatabase: async () => deferMethods(database, DATABASE_METHODS),
    reminders: deferMethods(adapters.reminders, REMINDER_METHODS),
  }).finally(() => {
    isLaunching = false;
  });
  while (isLaunching) {
    await completeCalls({ callCount: 1 });
  }

  return { services: await launch, completeCalls, killProcess };
};
