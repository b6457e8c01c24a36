import { insertBite } from '../../database/bites';
import { insertDraft } from '../../database/drafts';
import { prepareDatabase } from '../../database/prepareDatabase';
import { insertRod } from '../../database/rods';
import { deleteSession, findSession, insertSession } from '../../database/sessions';
import { openSqlJsDatabase } from '../fakes/openSqlJsDatabase';
import { buildBite, buildRod, buildSession } from '../helpers/factories';

let database;

beforeEach(async () => {
  database = await openSqlJsDatabase();
  await prepareDatabase(database);
  await insertSession(database, buildSession({ id: 'session-1' }));
  await insertRod(database, buildRod({ id: 'rod-1', sessionId: 'session-1', number: 1 }));
});

describe('insertSession', () => {
  it.each([
    ['its text has SQL metacharacters', { name: "O'Neill's; --", location: '%_?1"' }],
    ['it ends seconds before its start in the same minute', { startAt: 97_000, endAt: 60_000 }],
    ['its location has 80 emoji', { location: '🎣'.repeat(80) }],
    ['it has the default name', { hasCustomName: false }],
  ])('stores the session unchanged when %s', async (_, overrides) => {
    const session = buildSession(overrides);

    await insertSession(database, session);

    expect(await findSession(database, session.id)).toEqual(session);
  });

  it.each([
    ['the location is empty', { location: '' }],
    ['the location has 81 characters', { location: 'x'.repeat(81) }],
    ['the end is a minute before the start', { startAt: 120_000, endAt: 60_000 }],
    ['a completed session has no end', { status: 'completed', endAt: null }],
    ['an active session has an end', { status: 'active' }],
  ])('rejects when %s', async (_, overrides) => {
    await expect(insertSession(database, buildSession(overrides))).rejects.toThrow('CHECK');
  });
});

describe('insertRod', () => {
  it.each([
    { number: 4 },
    { distanceCm: 100, intervalMin: 1 },
    { distanceCm: 30_000, intervalMin: 600 },
  ])('inserts a row when the rod has %j', async (overrides) => {
    const rod = buildRod({ number: 2, ...overrides });

    expect(await insertRod(database, rod)).toMatchObject({ changes: 1 });
  });

  it.each([
    ['UNIQUE', { number: 1 }],
    ['CHECK', { number: 0 }],
    ['CHECK', { number: 5 }],
    ['CHECK', { distanceCm: 99 }],
    ['CHECK', { distanceCm: 30_001 }],
    ['CHECK', { intervalMin: 0 }],
    ['CHECK', { intervalMin: 601 }],
    ['CHECK', { timerState: 'due', durationMs: 60_000 }],
    ['CHECK', { timerState: 'running', durationMs: 60_000, endsAt: null }],
    ['CHECK', { timerState: 'paused', durationMs: 60_000, remainingMs: null }],
    ['cannot store REAL', { intervalMin: 1.5 }],
    ['FOREIGN KEY', { sessionId: 'deleted' }],
  ])('rejects with "%s" when the rod has %j', async (expectedMessage, overrides) => {
    const rod = buildRod({ number: 2, ...overrides });

    await expect(insertRod(database, rod)).rejects.toThrow(expectedMessage);
  });
});

describe('insertBite', () => {
  it.each([
    ['the weight is 10 g', { weightGrams: 10 }],
    ['the weight is 60 kg', { weightGrams: 60_000 }],
    ['a lost fish has no weight', { lost: true, weightGrams: null }],
    ['the comment has 280 emoji', { comment: '🎣'.repeat(280) }],
  ])('inserts a row when %s', async (_, overrides) => {
    expect(await insertBite(database, buildBite(overrides))).toMatchObject({ changes: 1 });
  });

  it.each([
    ['the weight is 9 g', { weightGrams: 9 }],
    ['the weight is above 60 kg', { weightGrams: 60_001 }],
    ['a landed fish has no weight', { lost: false, weightGrams: null }],
    ['a lost fish has a photo', { lost: true, photoFileName: 'carp.jpg' }],
    ['the species is empty', { species: '' }],
    ['the comment has 281 characters', { comment: 'x'.repeat(281) }],
  ])('rejects when %s', async (_, overrides) => {
    await expect(insertBite(database, buildBite(overrides))).rejects.toThrow('CHECK');
  });

  it('rejects when the rod belongs to another session', async () => {
    await insertSession(database, buildSession({ id: 'session-2' }));
    const bite = buildBite({ sessionId: 'session-2', rodId: 'rod-1' });

    await expect(insertBite(database, bite)).rejects.toThrow('FOREIGN KEY');
  });
});

describe('deleteSession', () => {
  it.each(['rods', 'bites', 'bite_drafts'])('cascades when the session has %s', async (table) => {
    await insertBite(database, buildBite());
    await insertDraft(database, buildBite());

    await deleteSession(database, 'session-1');

    expect(await database.getAllAsync(`SELECT id FROM ${table}`)).toEqual([]);
  });
});
