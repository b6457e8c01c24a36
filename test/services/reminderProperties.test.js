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

/** Expects one pending reminder for each running rod in the database, at its endsAt, and no other. */
const expectRemindersToMatchRods = async (adapters) => {
  const database = await adapters.openDatabase();
  const runningTimers = await database.getAllAsync(
    `SELECT id AS rodId, ends_at AS fireAt
     FROM rods WHERE timer_state = 'running' AND ends_at > ?`,
    [Date.now()],
  );
  const pendingReminders = adapters.reminders
    .listPending()
    .map(({ rodId, fireAt }) => ({ rodId, fireAt }));
  expect(new Set(pendingReminders)).toEqual(new Set(runningTimers));
};

beforeEach(installFakeClock);

describe('reminders after any sequence of overlapping commands', () => {
  it('match the running rods when no call fails and the app stays open', async () => {
    const adapters = await createSequenceAdapters();
    const property = fc.asyncProperty(createSequenceArbitrary(), async (steps) => {
      const { appProcess, unexpectedErrors } = await runCommandSequence(adapters, steps);

      await appProcess.completeCalls();

      expect(unexpectedErrors).toEqual([]);
      await expectRemindersToMatchRods(adapters);
    });

    await fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  it('match the running rods after a relaunch when calls fail and the process is killed', async () => {
    captureReportedErrors();
    const adapters = await createSequenceAdapters();
    const sequences = createSequenceArbitrary({ ...REMINDER_FAILURES, ...PROCESS_KILLS });
    const property = fc.asyncProperty(sequences, async (steps) => {
      const { appProcess, unexpectedErrors } = await runCommandSequence(adapters, steps);

      await appProcess.killProcess();
      const relaunchedProcess = await startAppProcess(adapters);
      await relaunchedProcess.completeCalls();

      expect(unexpectedErrors).toEqual([]);
      await expectRemindersToMatchRods(adapters);
    });

    await fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  it('match the running rods after the next foreground when calls fail', async () => {
    captureReportedErrors();
    const adapters = await createSequenceAdapters();
    const property = fc.asyncProperty(createSequenceArbitrary(REMINDER_FAILURES), async (steps) => {
      const { appProcess, unexpectedErrors } = await runCommandSequence(adapters, steps);

      appProcess.services.lifecycleService.enterForeground();
      await appProcess.completeCalls();

      expect(unexpectedErrors).toEqual([]);
      await expectRemindersToMatchRods(adapters);
    });

    await fc.assert(property, { seed: SEED, numRuns: 100 });
  });
});
