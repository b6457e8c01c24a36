import {
  advanceMinutes,
  installFakeClock,
  launchServices,
  launchWithRunningRod,
} from '../helpers/launchServices';

let app;

const listTimerStates = ({ store } = app) => store.getState().rods.map((rod) => rod.timerState);

const buildBiteOnRod = (rodNumber, fields) => ({
  ...app.biteService.buildUnsavedBite(app.session, app.rods[rodNumber - 1]),
  weightGrams: 5000,
  ...fields,
});

const saveBiteOnRod = async (rodNumber, fields) => {
  const bite = buildBiteOnRod(rodNumber, fields);
  await app.biteService.saveBite(bite);
  return bite;
};

const postponeBiteOnFirstRod = async () => {
  const draft = buildBiteOnRod(1);
  await app.biteService.postponeBite(draft);
  advanceMinutes(1);
  return draft;
};

const getOffers = () => app.store.getState().restartOffers;

beforeEach(async () => {
  installFakeClock();
  app = await launchWithRunningRod({
    rods: [{ id: 'rod-1' }, { id: 'rod-2' }],
    bites: [{ weightGrams: 6000 }],
  });
  await app.timerService.startRod('rod-2');
  advanceMinutes(10);
});

describe('a rod that "Finish later" has paused', () => {
  let draft;

  beforeEach(async () => {
    draft = await postponeBiteOnFirstRod();
  });

  it('resumes when the bite is discarded after a relaunch', async () => {
    const relaunchedApp = await launchServices(app.adapters);

    await relaunchedApp.biteService.discardDraft(draft);

    expect(listTimerStates(relaunchedApp)).toEqual(['running', 'running']);
  });

  it('resumes when the bite is saved on another rod', async () => {
    await app.biteService.saveBite({ ...draft, rodId: 'rod-2' });

    expect(listTimerStates()).toEqual(['running', 'running']);
  });

  it('passes its pause on when the unfinished bite moves to another rod', async () => {
    await app.biteService.saveDraft({ ...draft, rodId: 'rod-2' });

    expect(listTimerStates()).toEqual(['running', 'paused']);
  });

  it.each([
    ['the bite is saved on it', () => app.biteService.saveBite(draft)],
    ['the unfinished bite is edited', () => app.biteService.saveDraft(draft)],
    ['Resume all is tapped', () => app.timerService.resumeAllRods()],
  ])('stays paused when %s', async (_, runCommand) => {
    await runCommand();

    expect(listTimerStates()).toEqual(['paused', 'running']);
  });

  it('stays paused when one of its two unfinished bites is discarded', async () => {
    await postponeBiteOnFirstRod();

    await app.biteService.discardDraft(draft);

    expect(listTimerStates()).toEqual(['paused', 'running']);
  });

  it('follows Resume all when it has been recast since the take', async () => {
    await app.timerService.startRod('rod-1');
    await app.timerService.pauseAllRods();

    await app.timerService.resumeAllRods();

    expect(listTimerStates()).toEqual(['running', 'running']);
  });
});

describe.each([
  ['Recast', () => app.timerService.startRod('rod-1')],
  ['Resume', () => app.timerService.resumeRod('rod-1')],
  ['Leave out until', () => app.timerService.leaveRodsOut(['rod-1'], '09:00')],
])('an unfinished bite whose pause %s has ended', (_, runCommand) => {
  let draft;

  beforeEach(async () => {
    draft = await postponeBiteOnFirstRod();
    await runCommand();
    advanceMinutes(1);
  });

  it('lets the next "Finish later" pause the rod', async () => {
    await postponeBiteOnFirstRod();

    expect(listTimerStates()).toEqual(['paused', 'running']);
  });

  it('keeps a later pause by the angler when it is discarded', async () => {
    await app.timerService.pauseRod('rod-1');

    await app.biteService.discardDraft(draft);

    expect(listTimerStates()).toEqual(['paused', 'running']);
  });

  it('pauses no rod when it moves to another', async () => {
    await app.biteService.saveDraft({ ...draft, rodId: 'rod-2' });

    expect(listTimerStates()).toEqual(['running', 'running']);
  });

  it('pauses no rod when it is saved with a later time', async () => {
    await app.biteService.saveBite({ ...draft, caughtAt: Date.now() });

    expect(listTimerStates()).toEqual(['running', 'running']);
  });
});

describe('a rod that the angler paused before the take', () => {
  it('stays paused when its unfinished bite is discarded', async () => {
    await app.timerService.pauseRod('rod-1');
    const draft = await postponeBiteOnFirstRod();

    await app.biteService.discardDraft(draft);

    expect(listTimerStates()).toEqual(['paused', 'running']);
  });
});

describe('the restart offers', () => {
  it('gain none when the rod was recast between the take and the save', async () => {
    const draft = await postponeBiteOnFirstRod();
    await app.timerService.startRod('rod-1');

    const result = await app.biteService.saveBite(draft);

    expect(result.hasRestartOffer).toBe(false);
    expect(getOffers()).toEqual({});
  });

  it('announce only the heavier fish when two rods set a best in turn', async () => {
    await saveBiteOnRod(1, { weightGrams: 8000 });

    await saveBiteOnRod(2, { weightGrams: 12_000 });

    expect(getOffers()).toMatchObject({
      'rod-1': { isPersonalBest: false },
      'rod-2': { isPersonalBest: true },
    });
  });

  it('announce no best when 27 lb 5 oz follows 12.38 kg', async () => {
    await saveBiteOnRod(1, { weightGrams: 12_380 });
    await app.preferenceService.setPreference('weightUnit', 'lb');

    await saveBiteOnRod(2, { weightGrams: 12_389 });

    expect(getOffers()['rod-2'].isPersonalBest).toBe(false);
  });

  it('withdraw a best when its weight is corrected', async () => {
    const bite = await saveBiteOnRod(1, { weightGrams: 41_500 });

    await app.biteService.saveBite({ ...bite, weightGrams: 4150 });

    expect(getOffers()['rod-1'].isPersonalBest).toBe(false);
  });

  it('follow a bite when it moves to another rod', async () => {
    const bite = await saveBiteOnRod(1);

    await app.biteService.saveBite({ ...bite, rodId: 'rod-2' });

    expect(Object.keys(getOffers())).toEqual(['rod-2']);
  });

  it('lose one when its bite is deleted', async () => {
    const bite = await saveBiteOnRod(1);

    await app.biteService.removeBite(bite);

    expect(getOffers()).toEqual({});
  });
});
