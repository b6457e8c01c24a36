import { backUpSessions, openBackupBytes, readLog } from '../helpers/backups';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { failTableWrites } from '../helpers/failTableWrites';
import {
  flushPromises,
  installFakeClock,
  launchWithActiveSession,
} from '../helpers/launchServices';
import { buildCsv, previewCsv } from '../helpers/spreadsheets';
import { suspendAfterWrite } from '../helpers/suspendAfterWrite';
import { suspendCalls } from '../helpers/suspendCalls';

let app;

beforeEach(async () => {
  installFakeClock();
  app = await launchWithActiveSession({ location: 'Willow Mere', rods: [{ id: 'rod-1' }] });
});

/** Returns the function that imports a session at Lock Cut. */
const prepareImport = async () => {
  await previewCsv(app, buildCsv(['Date,Lake,Weight', '2019-04-03,Lock Cut,9kg']));
  return app.importService.importBites;
};

/** Returns the function that restores a session at Lock Cut. */
const prepareRestore = async (onProgress = jest.fn()) => {
  const bytes = await backUpSessions([{ location: 'Lock Cut', bites: [{}] }]);
  const backup = await openBackupBytes(app, bytes);
  return () => app.restoreService.restoreBackup(backup, onProgress);
};

/** Stops `commitRows` after it has inserted its session. Returns the function that finishes it. */
const suspendCommit = async (commitRows) => {
  const resumeWrite = suspendAfterWrite(app.database);
  const outcome = Promise.allSettled([commitRows()]);
  await flushPromises();
  return () => {
    resumeWrite();
    return outcome;
  };
};

const queryLocations = () => app.readCommitted(() => app.suggestionService.listLocations());

describe.each([
  ['an import', prepareImport],
  ['a restore', prepareRestore],
])('the open transaction of %s', (_, prepareCommit) => {
  it('hides its rows from a query, before it fails', async () => {
    captureReportedErrors();
    await failTableWrites(app.database, 'INSERT', 'bites');
    const finishCommit = await suspendCommit(await prepareCommit());

    const locations = queryLocations();
    await flushPromises();
    await finishCommit();

    expect(await locations).toEqual(['Willow Mere']);
  });

  it('hides its rows from a query that began earlier', async () => {
    const commitRows = await prepareCommit();
    const resumeQuery = suspendCalls(app.suggestionService, 'listLocations');
    const locations = queryLocations();
    const finishCommit = await suspendCommit(commitRows);

    resumeQuery();
    await flushPromises();
    await finishCommit();

    expect(await locations).toEqual(['Willow Mere']);
  });

  it('commits after a query that preempts it', async () => {
    const finishCommit = await suspendCommit(await prepareCommit());

    await Promise.all([queryLocations(), finishCommit()]);

    expect(await queryLocations()).toContain('Lock Cut');
  });

  it('lets a timer command commit first', async () => {
    const finishCommit = await suspendCommit(await prepareCommit());
    const states = [];
    app.store.subscribe((state) => states.push(state));

    await Promise.all([app.timerService.startRod('rod-1'), finishCommit()]);

    expect(states[0]).toMatchObject({ revision: 0, rods: [{ timerState: 'running' }] });
  });
});

describe('a restore', () => {
  it('ends at 100 percent when it was preempted', async () => {
    const onProgress = jest.fn();
    const finishCommit = await suspendCommit(await prepareRestore(onProgress));

    await Promise.all([queryLocations(), finishCommit()]);

    expect(onProgress).toHaveBeenLastCalledWith(100);
  });

  it('commits together with an import that starts during its transaction', async () => {
    const importBites = await prepareImport();
    const finishCommit = await suspendCommit(await prepareRestore());
    const importResult = importBites();
    await flushPromises();

    await Promise.all([importResult, finishCommit()]);

    expect((await readLog(app)).bites).toHaveLength(2);
  });
});
