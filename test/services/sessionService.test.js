import { buildRod, NOW, parseTime } from '../helpers/factories';
import {
  installFakeClock,
  launchWithActiveSession,
  launchWithCompletedSession,
  launchWithSessions,
} from '../helpers/launchServices';
import { seedSession } from '../helpers/seedSession';

const DETAILS = {
  name: 'Dawn raid',
  hasCustomName: true,
  location: 'Birch Pool',
  startAt: NOW,
  startOffsetMin: 120,
  endAt: null,
  endOffsetMin: null,
};

beforeEach(installFakeClock);

describe('startSession', () => {
  it('creates an active session without rods when no template is given', async () => {
    const { sessionService, store } = await launchWithSessions([]);

    await sessionService.startSession(DETAILS);

    expect(store.getState()).toMatchObject({
      activeSession: { ...DETAILS, status: 'active' },
      rods: [],
    });
  });

  it('adds idle copies when template rods are given', async () => {
    const { sessionService, store } = await launchWithSessions([]);
    const templateRod = buildRod({ number: 3, bait: 'Maize', timerState: 'running', endsAt: NOW });

    await sessionService.startSession(DETAILS, [templateRod]);

    expect(store.getState().rods).toMatchObject([{ number: 3, bait: 'Maize', timerState: 'idle' }]);
  });

  it('rejects when a session is already active', async () => {
    const { sessionService } = await launchWithActiveSession();

    await expect(sessionService.startSession(DETAILS)).rejects.toThrow('UNIQUE');
  });
});

describe('editSession', () => {
  it('publishes the details when the session is active', async () => {
    const { sessionService, store, session } = await launchWithActiveSession();

    await sessionService.editSession(session.id, DETAILS);

    expect(store.getState().activeSession).toMatchObject(DETAILS);
  });

  it('increments the revision when a completed session changes', async () => {
    const { sessionService, store, session } = await launchWithCompletedSession();

    await sessionService.editSession(session.id, { name: 'Dawn raid' });

    expect(store.getState().revision).toBe(1);
  });
});

describe('removeSession', () => {
  it('removes the bites from Stats when the session had some', async () => {
    const { sessionService, statsService, session } = await launchWithCompletedSession({
      bites: [{}],
    });

    await sessionService.removeSession(session.id);

    expect(await statsService.getYearSummary({ year: 2026 }, 'kg')).toMatchObject({
      totals: { biteCount: 0 },
    });
  });

  it('deletes only its own photo files when another session has photos', async () => {
    const { sessionService, adapters } = await launchWithSessions([
      { id: 'first', bites: [{ photoFileName: 'first.jpg' }] },
      { id: 'second', bites: [{ photoFileName: 'second.jpg' }] },
    ]);

    await sessionService.removeSession('first');

    expect(await adapters.photoStorage.listPhotos()).toEqual(['second.jpg']);
  });

  it('keeps the reminders when another session is active', async () => {
    const { sessionService, timerService, adapters, rods } = await launchWithActiveSession();
    await timerService.startRod(rods[0].id);
    await seedSession(adapters, { id: 'completed' });

    await sessionService.removeSession('completed');

    expect(adapters.reminders.listPending()).toHaveLength(1);
  });
});

describe('getSessionLog', () => {
  it('counts a fish as a bite and in no weight when it was lost', async () => {
    const { sessionService, session } = await launchWithActiveSession({
      bites: [{ weightGrams: 12_400 }, { weightGrams: 20_000, lost: true }],
    });

    const { totals } = await sessionService.getSessionLog(session.id);

    expect(totals).toEqual({
      biteCount: 2,
      landedCount: 1,
      totalWeightGrams: 12_400,
      biggestWeightGrams: 12_400,
    });
  });

  it('lists bites chronologically when they were logged out of order', async () => {
    const { sessionService, session } = await launchWithActiveSession({
      bites: [
        { id: 'later', caughtAt: parseTime('2026-10-10 02:00') },
        { id: 'earlier', caughtAt: parseTime('2026-10-09 22:00') },
      ],
    });

    const { bites } = await sessionService.getSessionLog(session.id);

    expect(bites).toMatchObject([{ id: 'earlier' }, { id: 'later' }]);
  });

  it('returns null when the session does not exist', async () => {
    const { sessionService } = await launchWithSessions([]);

    expect(await sessionService.getSessionLog('deleted')).toBeNull();
  });
});

describe('getEditableSession', () => {
  it('lists both when the session has a bite and a draft', async () => {
    const { sessionService, biteService, session, rods } = await launchWithActiveSession({
      bites: [{ caughtAt: parseTime('2026-10-09 22:00') }],
    });
    await biteService.saveDraft(biteService.buildUnsavedBite(session, rods[0]));

    const { bites } = await sessionService.getEditableSession(session.id);

    expect(bites).toMatchObject([
      { caughtAt: parseTime('2026-10-09 22:00') },
      { caughtAt: parseTime('2026-10-10 06:00') },
    ]);
  });
});

describe('listPreviousRods', () => {
  it('returns the rods of the latest visit with rods when the spelling differs', async () => {
    const { sessionService } = await launchWithSessions([
      { location: 'Étang', startAt: parseTime('2026-05-01 08:00'), rods: [{ bait: 'Bread' }] },
      { location: 'Étang', startAt: parseTime('2026-06-01 08:00'), rods: [{ bait: 'Maize' }] },
      { location: 'Étang', startAt: parseTime('2026-07-01 08:00'), rods: [] },
    ]);

    expect(await sessionService.listPreviousRods(' etang')).toMatchObject([{ bait: 'Maize' }]);
  });

  it('skips a rod when it lacks a distance or an interval', async () => {
    const { sessionService } = await launchWithSessions([
      { startAt: parseTime('2026-05-01 08:00'), rods: [{ intervalMin: null }, { bait: 'Maize' }] },
      { startAt: parseTime('2026-06-01 08:00'), rods: [{ distanceCm: null }] },
    ]);

    expect(await sessionService.listPreviousRods('Willow Mere')).toMatchObject([{ bait: 'Maize' }]);
  });

  it('returns no rods when the location is unknown', async () => {
    const { sessionService } = await launchWithSessions([{ location: 'Willow Mere' }]);

    expect(await sessionService.listPreviousRods('Willow%')).toEqual([]);
  });
});
