import * as fc from 'fast-check';
import { ALL_TIME } from '../../domain/periods';
import { TacticDimension } from '../../domain/tactics';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import {
  createSequenceAdapters,
  createSequenceArbitrary,
  PROCESS_KILLS,
  runCommandSequence,
} from '../helpers/commandSequences';
import { installFakeClock } from '../helpers/launchServices';

const SEED = 20261010;

const OVERLAPPING_CASTS = `
  SELECT earlier.id FROM casts AS earlier JOIN casts AS later USING (rod_id)
  WHERE earlier.rowid < later.rowid AND (earlier.end_at IS NULL OR earlier.end_at > later.start_at)`;

const RODS_WITH_WRONG_OPEN_CAST_COUNT = `
  SELECT number FROM rods
  WHERE (SELECT count(*) FROM casts WHERE rod_id = rods.id AND end_at IS NULL)
    <> (timer_state <> 'idle')`;

/** Calls `expectProperty(adapters, appProcess)` after each of many command sequences. */
const assertAfterSequences = async (expectProperty) => {
  // A Reminders call that is pending while the clock advances times out.
  captureReportedErrors();
  const adapters = await createSequenceAdapters();
  const property = fc.asyncProperty(createSequenceArbitrary(PROCESS_KILLS), async (steps) => {
    const { appProcess, unexpectedErrors } = await runCommandSequence(adapters, steps);
    await appProcess.completeCalls();

    expect(unexpectedErrors).toEqual([]);
    await expectProperty(adapters, appProcess);
  });
  await fc.assert(property, { seed: SEED, numRuns: 150 });
};

const expectNoRows = (sql) => async (adapters) => {
  const database = await adapters.openDatabase();
  expect(await database.getAllAsync(sql)).toEqual([]);
};

const sumRodMs = async (statsService, dimension) => {
  const tactics = await statsService.listTactics({ year: ALL_TIME }, dimension, 'm');
  return tactics.reduce((sum, tactic) => sum + tactic.rodMs, 0);
};

beforeEach(installFakeClock);

describe('casts after any sequence of commands, setup changes, clock changes and kills', () => {
  it('never overlap on one rod', () => assertAfterSequences(expectNoRows(OVERLAPPING_CASTS)));

  it('include one open cast when a rod is out, and none when it is idle', () =>
    assertAfterSequences(expectNoRows(RODS_WITH_WRONG_OPEN_CAST_COUNT)));

  it('give the same sum of rod-hours in every dimension', () =>
    assertAfterSequences(async (_adapters, { services, completeCalls }) => {
      const pendingSums = Promise.all(
        Object.values(TacticDimension).map((dimension) =>
          sumRodMs(services.statsService, dimension),
        ),
      );
      await completeCalls();

      const sums = await pendingSums;
      expect(Math.max(...sums) - Math.min(...sums)).toBe(0);
    }));
});
