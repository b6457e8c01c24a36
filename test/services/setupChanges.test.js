import { MS_PER_DAY } from '../../domain/time';
import { NOW, parseTime } from '../helpers/factories';
import { failTableWrites } from '../helpers/failTableWrites';
import {
  installFakeClock,
  launchWithActiveSession,
  launchWithCompletedSession,
} from '../helpers/launchServices';

const EVENING = parseTime('2026-10-09 20:00');

/** Returns the value of a setup `field` on each cast and each bite of the app's session. */
const listFieldValues = async ({ sessionService, session }, field) => {
  const { casts, bites } = await sessionService.getEditableSession(session.id);
  return { casts: casts.map((cast) => cast[field]), bites: bites.map((bite) => bite[field]) };
};

beforeEach(installFakeClock);

describe('editRod in the active session', () => {
  it('ends the open cast and opens a setup change when the bait changes', async () => {
    const { rodService, sessionService, session, rods } = await launchWithActiveSession({
      casts: [{ bait: 'Tiger nuts' }],
    });

    await rodService.editRod(rods[0].id, { bait: 'Krill' });

    expect(await sessionService.listCasts(session.id)).toMatchObject([
      { bait: 'Tiger nuts', endAt: NOW },
      { bait: 'Krill', startAt: NOW, endAt: null, isSetupChange: true },
    ]);
  });

  it.each([
    [[], 'no cast is open', [], { bait: 'Krill' }],
    [['Tiger nuts'], 'only the interval changes', [{}], { intervalMin: 5 }],
    [['TIGER NUTS'], 'only the spelling changes', [{}], { bait: 'TIGER NUTS' }],
  ])('leaves casts on %j when %s', async (expectedBaits, _, casts, setup) => {
    const app = await launchWithActiveSession({ casts });

    await app.rodService.editRod(app.rods[0].id, setup);

    expect((await listFieldValues(app, 'bait')).casts).toEqual(expectedBaits);
  });

  it('fills the empty spots of that rod when its spot was empty', async () => {
    const app = await launchWithActiveSession({
      rods: [{}, {}],
      casts: [{}],
      bites: [{}, { spot: 'Reeds' }, { rodNumber: 2 }],
      drafts: [{}],
    });

    await app.rodService.editRod(app.rods[0].id, { spot: 'Bar' });

    expect(await listFieldValues(app, 'spot')).toEqual({
      casts: ['Bar'],
      bites: ['Bar', 'Reeds', '', 'Bar'],
    });
  });

  it('keeps the rod unchanged when its new cast cannot be written', async () => {
    const { rodService, store, database, rods } = await launchWithActiveSession({ casts: [{}] });
    await failTableWrites(database, 'INSERT', 'casts');

    await expect(rodService.editRod(rods[0].id, { bait: 'Krill' })).rejects.toThrow('disk I/O');

    expect(store.getState().rods).toMatchObject([{ bait: 'Tiger nuts' }]);
  });
});

describe('editRod in a completed session', () => {
  it.each([
    ['Krill', true],
    ['Tiger nuts', false],
  ])(
    'leaves %s on matching records when includesEarlierRecords is %s',
    async (expectedBait, includesEarlierRecords) => {
      const app = await launchWithCompletedSession({ casts: [{}], bites: [{}, { bait: 'Worm' }] });

      await app.rodService.editRod(app.rods[0].id, { bait: 'Krill' }, { includesEarlierRecords });

      expect(await listFieldValues(app, 'bait')).toEqual({
        casts: [expectedBait],
        bites: [expectedBait, 'Worm'],
      });
    },
  );

  it('fills the unknown distances of its bites when the rod had none', async () => {
    const app = await launchWithCompletedSession({
      rods: [{ distanceCm: null }],
      bites: [{ distanceCm: null }, { distanceCm: 2000 }],
    });

    await app.rodService.editRod(app.rods[0].id, { distanceCm: 6000 });

    expect((await listFieldValues(app, 'distanceCm')).bites).toEqual([6000, 2000]);
  });
});

describe('a changed swim', () => {
  it('applies to each open cast from now on when the session is active', async () => {
    const app = await launchWithActiveSession({
      swim: 'Dam',
      rods: [{}, {}],
      casts: [{ swim: 'Dam' }, { swim: 'Dam', rodNumber: 2 }],
      bites: [{ swim: 'Dam' }],
    });

    await app.sessionService.editSession(app.session.id, { swim: 'Point' });

    expect(await listFieldValues(app, 'swim')).toEqual({
      casts: ['Dam', 'Dam', 'Point', 'Point'],
      bites: ['Dam'],
    });
  });

  it('fills the earlier records when the active session had none', async () => {
    const app = await launchWithActiveSession({ casts: [{}], bites: [{}] });

    await app.sessionService.editSession(app.session.id, { swim: 'Point' });

    expect(await listFieldValues(app, 'swim')).toEqual({ casts: ['Point'], bites: ['Point'] });
  });

  it('replaces only the previous swim when the session is completed', async () => {
    const app = await launchWithCompletedSession({
      swim: 'Dam',
      casts: [
        { swim: 'Bay', endAt: EVENING },
        { swim: 'Dam', startAt: EVENING },
      ],
      bites: [{ swim: 'Dam' }],
    });

    await app.sessionService.editSession(app.session.id, { swim: 'Point' });

    expect(await listFieldValues(app, 'swim')).toEqual({
      casts: ['Bay', 'Point'],
      bites: ['Point'],
    });
  });
});

describe('moveSession', () => {
  const RECORDS = {
    casts: [{ startAt: EVENING }],
    bites: [{ caughtAt: EVENING }],
    drafts: [{ caughtAt: EVENING }],
  };
  const MOVE = { details: { startAt: parseTime('2026-10-08 16:20') }, shiftMs: -MS_PER_DAY };

  it('moves the bite, the draft and the open cast when the session is active', async () => {
    const { sessionService, session } = await launchWithActiveSession(RECORDS);
    const expectedTime = parseTime('2026-10-08 20:00');

    await sessionService.moveSession(session.id, MOVE);

    expect(await sessionService.getEditableSession(session.id)).toMatchObject({
      session: MOVE.details,
      bites: [{ caughtAt: expectedTime }, { caughtAt: expectedTime }],
      casts: [{ startAt: expectedTime, endAt: null }],
    });
  });

  it('moves nothing when the casts cannot be written', async () => {
    const { sessionService, database, session } = await launchWithActiveSession(RECORDS);
    const expectedLog = await sessionService.getEditableSession(session.id);
    await failTableWrites(database, 'UPDATE', 'casts');

    await expect(sessionService.moveSession(session.id, MOVE)).rejects.toThrow('disk I/O');

    expect(await sessionService.getEditableSession(session.id)).toEqual(expectedLog);
  });
});
