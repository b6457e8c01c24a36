import { failTableWrites } from '../helpers/failTableWrites';
import {
  installFakeClock,
  launchServices,
  launchWithActiveSession,
  launchWithRunningRod,
} from '../helpers/launchServices';

/** Launches an active session and adds `newBite`, an unsaved Common carp on rod 1. */
const launchWithNewBite = async (overrides) => {
  const app = await launchWithActiveSession(overrides);
  return { ...app, newBite: app.biteService.buildUnsavedBite(app.session, app.rods[0]) };
};

beforeEach(installFakeClock);

describe('saveBite', () => {
  it('stores one record when Save is tapped twice', async () => {
    const { biteService, sessionService, session, newBite } = await launchWithNewBite();
    const bite = { ...newBite, weightGrams: 12_400 };

    await Promise.all([biteService.saveBite(bite), biteService.saveBite(bite)]);

    expect(await sessionService.getSessionLog(session.id)).toMatchObject({ bites: [bite] });
  });

  it('updates the record when the bite moves to another rod', async () => {
    const { biteService, rods, bites } = await launchWithActiveSession({
      rods: [{}, {}],
      bites: [{ rodNumber: 1 }],
    });

    await biteService.saveBite({ ...bites[0], rodId: rods[1].id });

    expect(await biteService.getBite(bites[0].id)).toMatchObject({ rodNumber: 2 });
  });

  it('stores the estimated weight when the fish was lost', async () => {
    const { biteService, newBite } = await launchWithNewBite();

    await biteService.saveBite({ ...newBite, lost: true, weightGrams: 15_000 });

    expect(await biteService.getBite(newBite.id)).toMatchObject({
      lost: true,
      weightGrams: 15_000,
    });
  });

  it('deletes the draft when the bite was unfinished', async () => {
    const { biteService, store, newBite } = await launchWithNewBite();
    await biteService.saveDraft(newBite);

    await biteService.saveBite({ ...newBite, weightGrams: 12_400 });

    expect(store.getState().drafts).toEqual([]);
  });

  it.each([
    [true, 'outweighs its species', { weightGrams: 10_010 }],
    [
      true,
      'outweighs its species in another spelling',
      { weightGrams: 10_010, species: 'COMMON carp' },
    ],
    [false, 'equals the best', { weightGrams: 10_000 }],
    [false, 'is lighter than the best', { weightGrams: 9990 }],
    [false, 'was lost', { weightGrams: 10_010, lost: true }],
    [false, 'is the first of its species', { weightGrams: 40_000, species: 'Catfish' }],
  ])('returns isNewPersonalBest %s when the fish %s', async (expected, _, fields) => {
    const { biteService, newBite } = await launchWithNewBite({
      bites: [
        { species: 'Common carp', weightGrams: 10_000 },
        { species: 'Common carp', weightGrams: 30_000, lost: true },
        { species: 'Mirror carp', weightGrams: 20_000 },
      ],
    });

    const result = await biteService.saveBite({ ...newBite, ...fields });

    expect(result.isNewPersonalBest).toBe(expected);
  });

  it('reports no new personal best when the current one is edited', async () => {
    const { biteService, bites } = await launchWithActiveSession({
      bites: [{ weightGrams: 10_000 }, { weightGrams: 15_000 }],
    });

    const result = await biteService.saveBite({ ...bites[1], comment: 'Long fight' });

    expect(result.isNewPersonalBest).toBe(false);
  });
});

describe('removeBite', () => {
  it('deletes only that bite when the session has two', async () => {
    const { biteService, sessionService, session, bites } = await launchWithActiveSession({
      bites: [{ id: 'first' }, { id: 'second' }],
    });

    await biteService.removeBite(bites[0]);

    expect(await sessionService.getSessionLog(session.id)).toMatchObject({
      bites: [{ id: 'second' }],
    });
  });
});

describe('saveDraft', () => {
  it('keeps the draft when the app is relaunched', async () => {
    const { biteService, adapters, newBite } = await launchWithNewBite();
    await biteService.saveDraft(newBite);

    const { store } = await launchServices(adapters);

    expect(store.getState().drafts).toMatchObject([newBite]);
  });

  it('replaces the draft when it is saved again', async () => {
    const { biteService, store, newBite } = await launchWithNewBite();
    await biteService.saveDraft(newBite);

    await biteService.saveDraft({ ...newBite, comment: 'In the net' });

    expect(store.getState().drafts).toMatchObject([{ comment: 'In the net' }]);
  });

  it('does not pause the rod when its timer is running', async () => {
    const { biteService, timerService, store, newBite } = await launchWithNewBite();
    await timerService.startRod(newBite.rodId);

    await biteService.saveDraft(newBite);

    expect(store.getState().rods[0].timerState).toBe('running');
  });

  it('adds to no total when the draft has a weight', async () => {
    const { biteService, statsService, newBite } = await launchWithNewBite();

    await biteService.saveDraft({ ...newBite, weightGrams: 12_400 });

    expect(await statsService.getYearSummary({ year: 2026 }, 'kg')).toMatchObject({
      totals: { biteCount: 0, totalWeightGrams: 0 },
    });
  });

  it('stores no draft when the bite has already been saved', async () => {
    const { biteService, store, newBite } = await launchWithNewBite();
    await biteService.saveBite({ ...newBite, weightGrams: 12_400 });

    await biteService.saveDraft(newBite);

    expect(store.getState().drafts).toEqual([]);
  });

  it('stores no draft when the session has ended', async () => {
    const { biteService, sessionEndService, database, newBite } = await launchWithNewBite();
    await sessionEndService.endSession();

    await biteService.saveDraft(newBite);

    expect(await database.getAllAsync('SELECT id FROM bite_drafts')).toEqual([]);
  });
});

describe('postponeBite', () => {
  it('stores a draft when the bite is new', async () => {
    const { biteService, store, newBite } = await launchWithNewBite();

    await biteService.postponeBite(newBite);

    expect(store.getState().drafts).toMatchObject([{ rodNumber: 1 }]);
  });

  it('pauses only its rod when two rods are running', async () => {
    const { biteService, timerService, store, rods, newBite } = await launchWithNewBite({
      rods: [{}, {}],
    });
    await timerService.startRod(rods[0].id);
    await timerService.startRod(rods[1].id);

    await biteService.postponeBite(newBite);

    expect(store.getState().rods).toMatchObject([
      { timerState: 'paused' },
      { timerState: 'running' },
    ]);
  });

  it('stores no draft when its rod cannot be paused', async () => {
    const { biteService, database, session, rods } = await launchWithRunningRod();
    await failTableWrites(database, 'UPDATE', 'rods');
    const newBite = biteService.buildUnsavedBite(session, rods[0]);

    await expect(biteService.postponeBite(newBite)).rejects.toThrow('disk I/O error');

    expect(await database.getAllAsync('SELECT * FROM bite_drafts')).toEqual([]);
  });
});

describe('discardDraft', () => {
  it('deletes only that draft when the rod has two', async () => {
    const { biteService, store, newBite } = await launchWithNewBite();
    await biteService.saveDraft(newBite);
    await biteService.saveDraft({ ...newBite, id: 'second' });

    await biteService.discardDraft(newBite);

    expect(store.getState().drafts).toMatchObject([{ id: 'second' }]);
  });
});
