import * as fc from 'fast-check';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import {
  createSequenceAdapters,
  createSequenceArbitrary,
  PROCESS_KILLS,
  REMINDER_FAILURES,
  runCommandSequence,
} from '../helpers/commandSequences';
import { installFakeClock } from '../helpers/launchServices';
import { startAppProcess } from '../helpers/startAppProcess';

const SEED = 20261010;

const FIRST_REMINDER = [undefined];
const FIRST_REMINDER_AND_REPEATS = [undefined, 2, 5, 10, 20, 30];

/**
 * Expects for each running rod in the database a pending reminder at its endsAt, with its repeats
 * when that setting is on. The only others allowed are the remaining repeats of a due rod.
 */
const expectRemindersToMatchRods = async (adapters, { services }) => {
  const { repeatsReminders } = services.store.getState().preferences;
  const repeatMinutes = repeatsReminders ? FIRST_REMINDER_AND_REPEATS : FIRST_REMINDER;
  const database = await adapters.openDatabase();
  const timers = await database.getAllAsync(
    "SELECT id AS rodId, ends_at AS fireAt FROM rods WHERE timer_state = 'running'",
  );
  const runningTimers = timers.filter(({ fireAt }) => fireAt > Date.now());
  const dueTimers = timers.filter(({ fireAt }) => fireAt <= Date.now());
  const isRepeatOfDueRod = ({ rodId, fireAt }) =>
    repeatsReminders && dueTimers.some((timer) => timer.rodId === rodId && timer.fireAt === fireAt);

  const expectedReminders = runningTimers.flatMap((timer) =>
    repeatMinutes.map((repeatMin) => ({ ...timer, repeatMin })),
  );
  const pendingReminders = adapters.reminders
    .listPending()
    .filter((reminder) => !isRepeatOfDueRod(reminder))
    .map(({ rodId, fireAt, repeatMin }) => ({ rodId, fireAt, repeatMin }));
  expect(new Set(pendingReminders)).toEqual(new Set(expectedReminders));
};

beforeEach(() => {
  installFakeClock();
  // Besides the injected failures, a call that is pending while the clock advances times out.
  captureReportedErrors();
});

describe('reminders after any sequence of overlapping commands', () => {
  it('match the running rods when no call fails and the app stays open', async () => {
    const adapters = await createSequenceAdapters();
    const property = fc.asyncProperty(createSequenceArbitrary(), async (steps) => {
      const { appProcess, unexpectedErrors } = await runCommandSequence(adapters, steps);

      await appProcess.completeCalls();

      expect(unexpectedErrors).toEqual([]);
      await expectRemindersToMatchRods(adapters, appProcess);
    });

    await fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  it('match the running rods after a relaunch when calls fail and the process is killed', async () => {
    const adapters = await createSequenceAdapters();
    const sequences = createSequenceArbitrary({ ...REMINDER_FAILURES, ...PROCESS_KILLS });
    const property = fc.asyncProperty(sequences, async (steps) => {
      const { appProcess, unexpectedErrors } = await runCommandSequence(adapters, steps);

      await appProcess.killProcess();
      const relaunchedProcess = await startAppProcess(adapters);
      await relaunchedProcess.completeCalls();

      expect(unexpectedErrors).toEqual([]);
      await expectRemindersToMatchRods(adapters, relaunchedProcess);
    });

    await fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  it('match the running rods after the next foreground when calls fail', async () => {
    const adapters = await createSequenceAdapters();
    const property = fc.asyncProperty(createSequenceArbitrary(REMINDER_FAILURES), async (steps) => {
      const { appProcess, unexpectedErrors } = await runCommandSequence(adapters, steps);

      appProcess.services.lifecycleService.enterForeground();
      await appProcess.completeCalls();

      expect(unexpectedErrors).toEqual([]);
      await expectRemindersToMatchRods(adapters, appProcess);
    });

    await fc.assert(property, { seed: SEED, numRuns: 100 });
  });
});
