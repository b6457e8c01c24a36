import * as fc from 'fast-check';
import { prepareDatabase } from '../../database/prepareDatabase';
import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { buildRod, buildSession, NOW } from './factories';
import { seedActiveSession } from './seedSession';
import { startAppProcess } from './startAppProcess';

const INITIAL_RODS = [1, 2, 3].map((number) => ({ number, intervalMin: number }));
const ROD_EDITS = [
  { bait: 'Maize', intervalMin: 1 },
  { bait: '', spot: 'Reeds', intervalMin: 2 },
  { hook: 'Chod 5', distanceCm: 2000, spot: '' },
];

// A fifth rod, a second active session, and deleting a rod that has a draft are rightly refused.
const EXPECTED_REJECTION = /it has 4 rods|UNIQUE constraint failed: sessions|FOREIGN KEY/;

// Each command receives the services, the `rod` that the user sees, and a generated `variant`, 0 to 2.
const ROD_COMMANDS = {
  startRod: ({ timerService, rod }) => timerService.startRod(rod.id),
  undoRecast: ({ timerService, rod }) => timerService.undoRecast(rod.id),
  extendRod: ({ timerService, rod, variant }) => timerService.extendRods([rod.id], variant + 1),
  leaveRodOut: ({ timerService, rod }) => timerService.leaveRodsOut([rod.id], '06:02'),
  reelInRod: ({ timerService, rod }) => timerService.reelInRods([rod.id]),
  pauseRod: ({ timerService, rod }) => timerService.pauseRod(rod.id),
  resumeRod: ({ timerService, rod }) => timerService.resumeRod(rod.id),
  addRod: ({ rodService, rod }) => rodService.addRod(rod.sessionId, buildRod({ intervalMin: 1 })),
  editRod: ({ rodService, rod, variant }) => rodService.editRod(rod.id, ROD_EDITS[variant]),
  changeSwim: ({ sessionService, rod, variant }) =>
    sessionService.editSession(rod.sessionId, { swim: `Swim ${variant}` }),
  removeRod: ({ rodService, rod }) => rodService.removeRod(rod.id),
  postponeBite: ({ biteService, store, rod }) =>
    biteService.postponeBite(biteService.buildUnsavedBite(store.getState().activeSession, rod)),
};

// These act on a deadline that a rod has or once had, so some of them are out of date.
const REMINDER_COMMANDS = {
  recastFromReminder: ({ timerService, reminder }) =>
    timerService.recastFromReminder(reminder.rodId, reminder.fireAt),
  extendFromReminder: ({ timerService, reminder }) =>
    timerService.extendFromReminder(reminder.rodId, reminder.fireAt),
};

const DRAFT_COMMANDS = {
  discardDraft: ({ biteService, draft }) => biteService.discardDraft(draft),
  moveDraft: ({ biteService, draft, rod }) => biteService.saveDraft({ ...draft, rodId: rod.id }),
};

const APP_COMMANDS = {
  pauseAllRods: ({ timerService }) => timerService.pauseAllRods(),
  resumeAllRods: ({ timerService }) => timerService.resumeAllRods(),
  setDistanceUnit: ({ preferenceService, variant }) =>
    preferenceService.setPreference('distanceUnit', ['m', 'yd', 'wraps'][variant]),
  setRepeats: ({ preferenceService, variant }) =>
    preferenceService.setPreference('repeatsReminders', variant > 0),
  endSession: ({ sessionEndService }) => sessionEndService.endSession(),
  startSession: ({ sessionService }) =>
    sessionService.startSession(buildSession(), INITIAL_RODS.map(buildRod)),
  enterForeground: ({ lifecycleService }) => lifecycleService.enterForeground(),
  advanceClock: ({ variant }) => jest.advanceTimersByTime([1, 20_000, 60_000][variant]),
  // The largest step leads to a time before the session's start.
  setClockBack: ({ lifecycleService, timerService, variant }) => {
    jest.setSystemTime(Date.now() - [30_000, 3 * MS_PER_HOUR, MS_PER_DAY][variant]);
    return Promise.all([lifecycleService.enterForeground(), timerService.alignTimersWithClock()]);
  },
  setClockForward: ({ lifecycleService, variant }) => {
    jest.setSystemTime(Date.now() + [240_000, 3 * MS_PER_HOUR, MS_PER_DAY][variant]);
    return lifecycleService.enterForeground();
  },
};

const COMMANDS = { ...ROD_COMMANDS, ...REMINDER_COMMANDS, ...DRAFT_COMMANDS, ...APP_COMMANDS };

const isCommandAvailable = (name, { rod, reminder, draft }) =>
  name in APP_COMMANDS ||
  (name in ROD_COMMANDS && rod !== undefined) ||
  (name in REMINDER_COMMANDS && reminder !== undefined) ||
  (name in DRAFT_COMMANDS && draft !== undefined);

const STEP_ARBITRARIES = {
  commandName: fc.oneof(
    { weight: 3, arbitrary: fc.constant('startRod') },
    { weight: 2, arbitrary: fc.constantFrom('undoRecast', 'advanceClock') },
    { weight: 7, arbitrary: fc.constantFrom(...Object.keys(COMMANDS)) },
  ),
  rodIndex: fc.nat(3),
  variant: fc.nat(2),
  // A finite count leaves the command waiting for a slow call while the next step begins.
  callCount: fc.oneof(fc.constant(Infinity), fc.nat(12)),
  callOrder: fc.constantFrom('oldestFirst', 'newestFirst'),
};

/** Optional step fields for `createSequenceArbitrary`. */
export const REMINDER_FAILURES = { failingCallIndexes: fc.array(fc.nat(12), { maxLength: 4 }) };
export const PROCESS_KILLS = { isKilled: fc.nat(5).map((value) => value === 5) };

export const createSequenceArbitrary = (faultArbitraries) =>
  fc.array(fc.record({ ...STEP_ARBITRARIES, ...faultArbitraries }), {
    minLength: 1,
    maxLength: 16,
    size: 'max',
  });

/** Returns adapters for many sequences: a migration and a journal file would dominate each run. */
export const createSequenceAdapters = async () => {
  const adapters = await createFakeAdapters();
  const database = await adapters.openDatabase();
  await database.execAsync('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  await prepareDatabase(database);
  adapters.reminders.setPermission('granted');
  return adapters;
};

const resetAdapters = async (adapters) => {
  const database = await adapters.openDatabase();
  await database.execAsync('DELETE FROM sessions');
  await adapters.reminders.cancelAll();
  await adapters.preferenceStorage.setItem('distanceUnit', '"m"');
  await adapters.preferenceStorage.setItem('repeatsReminders', 'true');
  await seedActiveSession(adapters, { rods: INITIAL_RODS });
};

/**
 * Resets `adapters` to a session with three idle rods and repeats on, and runs `steps`. Returns
 * the `appProcess`, which may have pending calls, and the `unexpectedErrors` of the commands.
 */
export const runCommandSequence = async (adapters, steps) => {
  jest.setSystemTime(NOW);
  await resetAdapters(adapters);
  let appProcess = await startAppProcess(adapters);
  const reminders = [];
  const unexpectedErrors = [];

  const runCommand = async ({ commandName, rodIndex, variant }) => {
    const { rods, drafts } = appProcess.services.store.getState();
    const rod = rods[rodIndex % rods.length];
    if (rod?.endsAt) {
      reminders.push({ rodId: rod.id, fireAt: rod.endsAt });
    }
    const targets = { rod, reminder: reminders.at(-1 - variant), draft: drafts[0] };
    if (isCommandAvailable(commandName, targets)) {
      await COMMANDS[commandName]({ ...appProcess.services, ...targets, variant });
    }
  };

  for (const step of steps) {
    runCommand(step).catch((error) => {
      if (!EXPECTED_REJECTION.test(error.message)) {
        unexpectedErrors.push(error);
      }
    });
    await appProcess.completeCalls(step);
    if (step.isKilled) {
      await appProcess.killProcess();
      appProcess = await startAppProcess(adapters);
    }
  }
  return { appProcess, unexpectedErrors };
};
