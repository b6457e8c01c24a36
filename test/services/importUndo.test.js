import { EMPTY_FILTERS } from '../../domain/history';
import { readLog } from '../helpers/backups';
import { buildBite } from '../helpers/factories';
import { failTableWrites } from '../helpers/failTableWrites';
import {
  flushPromises,
  installFakeClock,
  launchWithActiveSession,
  launchWithCompletedSession,
  launchWithSessions,
} from '../helpers/launchServices';
import { buildCsv, importCsv, readBites } from '../helpers/spreadsheets';
import { suspendCalls } from '../helpers/suspendCalls';

const HEADER = 'Date,Lake,Weight,Rod';
const ROW = '2019-04-03,Lock Cut,9kg,1';

beforeEach(installFakeClock);

/** Imports two bites into an empty log. Also returns the first as `bite`. */
const launchWithImport = async () => {
  const app = await launchWithSessions([]);
  await importCsv(app, buildCsv([HEADER, ROW, ROW]));
  const { bites } = await readLog(app);
  return { ...app, bite: await app.biteService.getBite(bites[0].id) };
};

describe('undoImport', () => {
  it('restores the log when one row formed a session and one joined a stored session', async () => {
    const app = await launchWithCompletedSession({ bites: [{}] });
    const initialLog = await readLog(app);
    await importCsv(app, buildCsv([HEADER, ROW, '2026-10-09,Willow Mere,8kg,2']));

    await app.importService.undoImport();

    expect(await readLog(app)).toEqual(initialLog);
  });

  it('deletes every bite when they exceed one batch', async () => {
    const app = await launchWithSessions([]);
    await importCsv(app, buildCsv([HEADER, ...Array(1001).fill(ROW)]));

    await app.importService.undoImport();

    expect(await readBites(app)).toEqual([]);
  });

  it('finishes when it is called twice', async () => {
    const app = await launchWithImport();

    await Promise.all([app.importService.undoImport(), app.importService.undoImport()]);

    expect(await readBites(app)).toEqual([]);
  });

  it('keeps a bite that the user has added to an imported session', async () => {
    const app = await launchWithImport();
    const { sessionId, rodId } = app.bite;
    await app.biteService.saveBite(buildBite({ sessionId, rodId, comment: 'Added later' }));

    await app.importService.undoImport();

    expect(await readBites(app)).toMatchObject([{ comment: 'Added later' }]);
  });

  it('keeps an imported bite to which the user has added a photo', async () => {
    const app = await launchWithImport();
    const { uri } = await app.photoService.pickPhoto('library');
    await app.biteService.saveBite({ ...app.bite, pickedPhotoUri: uri });

    await app.importService.undoImport();

    expect((await readLog(app)).bites).toMatchObject([{ id: app.bite.id }]);
  });

  it('keeps an imported session to which the user has added notes', async () => {
    const app = await launchWithImport();
    await app.sessionService.editSession(app.bite.sessionId, { notes: 'First night out' });

    await app.importService.undoImport();

    expect((await readLog(app)).sessions).toMatchObject([{ notes: 'First night out' }]);
  });

  it('drops an imported location from the saved History filter', async () => {
    const app = await launchWithImport();
    const filters = { ...EMPTY_FILTERS, locationKeys: ['lock cut'] };
    await app.preferenceService.setPreference('lastFilters', filters);

    await app.importService.undoImport();

    expect(app.store.getState().preferences.lastFilters.locationKeys).toEqual([]);
  });

  it('keeps the whole import when a write fails', async () => {
    const app = await launchWithImport();
    await failTableWrites(app.database, 'DELETE', 'sessions');

    await expect(app.importService.undoImport()).rejects.toThrow();

    expect(await readBites(app)).toHaveLength(2);
  });

  it('finishes after a timer command that interrupts it', async () => {
    const app = await launchWithActiveSession();
    await importCsv(app, buildCsv([HEADER, ROW]));
    const resumeWrites = suspendCalls(app.database, 'runAsync');
    const undo = app.importService.undoImport();
    await flushPromises();
    app.timerService.startRod(app.rods[0].id);

    resumeWrites();
    await undo;

    expect(app.store.getState().rods[0].timerState).toBe('running');
  });
});
