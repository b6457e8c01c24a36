import * as fc from 'fast-check';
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

/** Calls `expectProperty(adapters)` after each of many command sequences. */
const assertAfterSequences = async (expectProperty) => {
  // A Reminders call that is pending while the clock advances times out.
  captureReportedErrors();
  const adapters = await createSequenceAdapters();
  const property = fc.asyncProperty(createSequenceArbitrary(PROCESS_KILLS), async (steps) => {
    const { appProcess, unexpectedErrors } = await runCommandSequence(adapters, steps);
    await appProcess.completeCalls();

    expect(unexpectedErrors).toEqual([]);
    await expectProperty(adapters);
  });
  await fc.assert(property, { seed: SEED, numRuns: 150 });
};

const expectNoRows = (sql) => async (adapters) => {
  const database = await adapters.openDatabase();
  expect(await database.getAllAsync(sql)).toEqual([]);
};

beforeEach(installFakeClock);

describe('casts after any sequence of commands, setup changes, clock changes and kills', () => {
  it('never overlap on one rod', () => assertAfterSequences(expectNoRows(OVERLAPPING_CASTS)));

  it('include one open cast when a rod is out, and none when it is idle', () =>
    assertAfterSequences(expectNoRows(RODS_WITH_WRONG_OPEN_CAST_COUNT)));
});
