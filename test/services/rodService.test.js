import { parseTime } from '../helpers/factories';
import {
  advanceMinutes,
  installFakeClock,
  launchWithActiveSession,
  launchWithCompletedSession,
} from '../helpers/launchServices';

const SETUP = { bait: 'Maize', hook: 'Curve 4', distanceCm: 6000, intervalMin: 30 };

beforeEach(installFakeClock);

describe('addRod', () => {
  it('adds idle rod 1 when the session has no rods', async () => {
    const { rodService, store, session } = await launchWithActiveSession({ rods: [] });

    await rodService.addRod(session.id, SETUP);

    expect(store.getState().rods).toMatchObject([{ ...SETUP, number: 1, timerState: 'idle' }]);
  });

  it('reuses a number when its rod was deleted', async () => {
    const { rodService, session, rods } = await launchWithActiveSession({ rods: [{}, {}, {}] });
    await rodService.removeRod(rods[1].id);

    const rod = await rodService.addRod(session.id, SETUP);

    expect(rod.number).toBe(2);
  });

  it('rejects when the session has four rods', async () => {
    const { rodService, session } = await launchWithActiveSession({ rods: [{}, {}, {}, {}] });

    await expect(rodService.addRod(session.id, SETUP)).rejects.toThrow('it has 4 rods');
  });

  it('adds the rod when the session is completed', async () => {
    const { rodService, sessionService, session } = await launchWithCompletedSession({ rods: [] });

    await rodService.addRod(session.id, SETUP);

    expect(await sessionService.getSessionLog(session.id)).toMatchObject({ rods: [SETUP] });
  });
});

describe('editRod', () => {
  it('updates the reminder text at the same deadline when the rod is running', async () => {
    const { rodService, timerService, adapters, rods } = await launchWithActiveSession({
      rods: [{ intervalMin: 45 }],
    });
    await timerService.startRod(rods[0].id);

    await rodService.editRod(rods[0].id, SETUP);

    expect(adapters.reminders.listPending()).toMatchObject([
      { fireAt: parseTime('2026-10-10 06:45'), body: 'Maize · 60 m · interval 30 min' },
    ]);
  });

  it('keeps the tackle of a bite when its rod changes', async () => {
    const tackle = { bait: 'Tiger nuts', hook: 'Wide gape 6', distanceCm: 8500 };
    const { rodService, biteService, rods, bites } = await launchWithActiveSession({
      bites: [tackle],
    });

    await rodService.editRod(rods[0].id, SETUP);

    expect(await biteService.getBite(bites[0].id)).toMatchObject(tackle);
  });

  it('stores the setup when the session is completed', async () => {
    const { rodService, sessionService, session, rods } = await launchWithCompletedSession();

    await rodService.editRod(rods[0].id, SETUP);

    expect(await sessionService.getSessionLog(session.id)).toMatchObject({ rods: [SETUP] });
  });

  it('changes nothing when the rod does not exist', async () => {
    const { rodService, store } = await launchWithActiveSession();

    await rodService.editRod('deleted', SETUP);

    expect(store.getState().revision).toBe(0);
  });
});

describe('removeRod', () => {
  it('keeps the other numbers when rod 1 is deleted', async () => {
    const { rodService, store, rods } = await launchWithActiveSession({ rods: [{}, {}, {}] });

    await rodService.removeRod(rods[0].id);

    expect(store.getState().rods).toMatchObject([{ number: 2 }, { number: 3 }]);
  });

  it('cancels the reminder when the rod is running', async () => {
    const { rodService, timerService, adapters, rods } = await launchWithActiveSession();
    await timerService.startRod(rods[0].id);

    await rodService.removeRod(rods[0].id);

    expect(adapters.reminders.listPending()).toEqual([]);
  });

  it('dismisses the delivered reminder when the rod is due', async () => {
    const { rodService, timerService, adapters, rods } = await launchWithActiveSession({
      rods: [{ intervalMin: 1 }],
    });
    await timerService.startRod(rods[0].id);
    advanceMinutes(2);

    await rodService.removeRod(rods[0].id);

    expect(adapters.reminders.listDelivered()).toEqual([]);
  });

  it('rejects when the rod has a bite', async () => {
    const { rodService, rods } = await launchWithActiveSession({ bites: [{ rodNumber: 1 }] });

    await expect(rodService.removeRod(rods[0].id)).rejects.toThrow('FOREIGN KEY');
  });

  it('rejects when the rod has a draft', async () => {
    const { rodService, biteService, session, rods } = await launchWithActiveSession();
    await biteService.saveDraft(biteService.buildUnsavedBite(session, rods[0]));

    await expect(rodService.removeRod(rods[0].id)).rejects.toThrow('FOREIGN KEY');
  });
});
