import { createScheduler } from '../../services/csv/createScheduler';
import { createBackupBytes, readLog, restoreBackupBytes } from '../helpers/backups';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { failTableWrites } from '../helpers/failTableWrites';
import {
  flushPromises,
  installFakeClock,
  launchServices,
  launchWithActiveSession,
  launchWithCompletedSession,
  launchWithSessions,
} from '../helpers/launchServices';
import { buildCsv, importCsv, openCsv, previewCsv, readBites } from '../helpers/spreadsheets';
import { suspendCalls } from '../helpers/suspendCalls';

// The second row joins the session of `launchWithCompletedSession`, on a new rod.
const FILE = buildCsv([
  'Date,Lake,Weight,Rod',
  '2019-04-03,Lock Cut,9kg,1',
  '2026-10-09,Willow Mere,8kg,2',
]);

beforeEach(installFakeClock);

/** Starts to import FILE, and stops inside the transaction. Returns the function that finishes it. */
const suspendImport = async (app) => {
  await previewCsv(app, FILE);
  const resumeWrites = suspendCalls(app.database, 'runAsync');
  const outcome = app.importService.importBites();
  await flushPromises();
  return () => {
    resumeWrites();
    return outcome;
  };
};

describe('openFile', () => {
  it('refuses a file over 20 MB without copying it', async () => {
    const app = await launchWithSessions([]);
    const createWorkspace = jest.spyOn(app.adapters.backupFiles, 'createWorkspace');

    const { error } = await openCsv(app, Buffer.alloc(21 * 1024 * 1024));

    expect(error.problem).toBe('tooLarge');
    expect(createWorkspace).not.toHaveBeenCalled();
  });

  it('refuses a file over 20 MB whose provider states no size', async () => {
    const app = await launchWithSessions([]);
    app.adapters.backupFiles.getFileInfo = () => ({ fileName: null, byteCount: 0 });

    const { error } = await openCsv(app, Buffer.alloc(21 * 1024 * 1024));

    expect(error.problem).toBe('tooLarge');
  });
});

describe('importBites', () => {
  it('stores SQL in a cell as text', async () => {
    const app = await launchWithSessions([]);

    await importCsv(app, buildCsv(['Date,Weight,Lake', "2019-04-03,9kg,x'); DROP TABLE bites --"]));

    expect(await readBites(app)).toMatchObject([{ location: "x'); DROP TABLE bites --" }]);
  });

  it('adds the rows once when it is called twice', async () => {
    const app = await launchWithSessions([]);
    await previewCsv(app, FILE);

    await Promise.all([app.importService.importBites(), app.importService.importBites()]);

    expect(await readBites(app)).toHaveLength(2);
  });

  it('plans again when a session was deleted after the preview', async () => {
    const app = await launchWithCompletedSession();
    await previewCsv(app, FILE);
    await app.sessionService.removeSession(app.session.id);

    await app.importService.importBites();

    expect(await readBites(app)).toHaveLength(2);
  });

  it('leaves the log unchanged when a write fails', async () => {
    captureReportedErrors();
    const app = await launchWithCompletedSession();
    const initialLog = await readLog(app);
    await failTableWrites(app.database, 'INSERT', 'bites');

    await importCsv(app, FILE);

    expect(await readLog(app)).toEqual(initialLog);
  });

  it('leaves the log unchanged when it is cancelled', async () => {
    const app = await launchWithCompletedSession();
    const initialLog = await readLog(app);
    const finishImport = await suspendImport(app);

    app.importService.cancelStep();
    await finishImport();

    expect(await readLog(app)).toEqual(initialLog);
  });

  it('leaves the log unchanged when the process is killed after the last insert', async () => {
    const app = await launchWithCompletedSession();
    const initialLog = await readLog(app);
    await previewCsv(app, FILE);
    // The transaction's first read follows its inserts.
    jest.spyOn(app.database, 'getFirstAsync').mockReturnValueOnce(new Promise(() => {}));
    app.importService.importBites();
    await flushPromises();

    // After a kill, SQLite rolls the open transaction back.
    await app.database.execAsync('ROLLBACK');

    expect(await readLog(await launchServices(app.adapters))).toEqual(initialLog);
  });

  it('runs a timer command before the import that it interrupts', async () => {
    const app = await launchWithActiveSession();
    const finishImport = await suspendImport(app);
    const timerStates = [];
    app.importService.importStore.subscribe(() =>
      timerStates.push(app.store.getState().rods[0].timerState),
    );

    await Promise.all([app.timerService.startRod(app.rods[0].id), finishImport()]);

    // The last update of the import is the one that shows its result.
    expect(timerStates.at(-1)).toBe('running');
  });

  it('adds each row once when a timer command interrupts it', async () => {
    const app = await launchWithActiveSession({ rods: [{}, {}] });
    const finishImport = await suspendImport(app);

    await Promise.all([app.timerService.startRod(app.rods[0].id), finishImport()]);

    expect(await readBites(app)).toHaveLength(2);
  });

  it('plans again when a command that interrupts it deletes a session', async () => {
    const app = await launchWithCompletedSession();
    const finishImport = await suspendImport(app);

    await Promise.all([app.sessionService.removeSession(app.session.id), finishImport()]);

    expect(await readBites(app)).toHaveLength(2);
  });

  it('keeps a timer command that was given during a cancelled import', async () => {
    const app = await launchWithActiveSession();
    const finishImport = await suspendImport(app);

    const timerCommand = app.timerService.startRod(app.rods[0].id);
    app.importService.cancelStep();
    await Promise.all([finishImport(), timerCommand]);

    expect((await readLog(app)).rods).toMatchObject([{ timer_state: 'running' }]);
  });

  it('adds rows that a backup restores, also one of today without a time', async () => {
    const source = await launchWithSessions([]);
    const destination = await launchWithSessions([]);
    await importCsv(source, buildCsv(['Date,Lake,Weight', '2026-10-10,Lock Cut,9kg']));

    await restoreBackupBytes(destination, await createBackupBytes(source));

    expect(await readBites(destination)).toMatchObject([{ time: '2026-10-10' }]);
  });
});

describe('createScheduler', () => {
  it('leaves the remaining items to a later task when a slice has taken its time', async () => {
    const scheduler = createScheduler(new AbortController().signal);
    const handleItem = jest.fn(() => jest.setSystemTime(Date.now() + 1));

    scheduler.forEachItem(Array(1000).fill(null), handleItem);
    await flushPromises();

    expect(handleItem).toHaveBeenCalledTimes(100);
  });
});
