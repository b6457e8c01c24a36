import { insertBite } from '../../database/bites';
import { insertCast } from '../../database/casts';
import { insertDraft } from '../../database/drafts';
import { prepareDatabase } from '../../database/prepareDatabase';
import { insertRod } from '../../database/rods';
import { insertSession } from '../../database/sessions';
import { buildBite, buildCast, buildRod, buildSession } from './factories';

const DEFAULT_DURATION_MS = 12 * 60 * 60 * 1000;

/**
 * Stores a completed session, by default 12 hours long with one rod, and returns
 * `{ session, rods, bites }`. Each entry of `rods`, `bites` and `drafts` overrides factory values.
 * A bite or draft is on its `rodNumber` (1) at the session's start, and the `photoFileName` of a
 * bite also creates the file. An entry of `casts` is on its `rodNumber` (1) for the whole session.
 */
export const seedSession = async (
  adapters,
  { rods = [{}], casts = [], bites = [], drafts = [], ...overrides } = {},
) => {
  const database = await adapters.openDatabase();
  await prepareDatabase(database);

  const { startAt } = buildSession(overrides);
  const session = buildSession({ endAt: startAt + DEFAULT_DURATION_MS, ...overrides });
  await insertSession(database, session);

  const storedRods = rods.map((rod, index) =>
    buildRod({ sessionId: session.id, number: index + 1, ...rod }),
  );
  for (const rod of storedRods) {
    await insertRod(database, rod);
  }

  const findRodId = (rodNumber) => storedRods.find((rod) => rod.number === rodNumber).id;

  for (const { rodNumber = 1, ...cast } of casts) {
    const rodId = findRodId(rodNumber);
    await insertCast(
      database,
      buildCast({ sessionId: session.id, rodId, startAt, endAt: session.endAt, ...cast }),
    );
  }

  const buildSessionBite = ({ rodNumber = 1, ...bite }) =>
    buildBite({
      sessionId: session.id,
      rodId: findRodId(rodNumber),
      caughtAt: startAt,
      ...bite,
    });
  for (const draft of drafts) {
    await insertDraft(database, buildSessionBite({ weightGrams: null, ...draft }));
  }

  const storedBites = bites.map(buildSessionBite);
  for (const bite of storedBites) {
    await insertBite(database, bite);
    if (bite.photoFileName) {
      await adapters.photoStorage.writePhoto(
        bite.photoFileName,
        Uint8Array.from(Buffer.from(bite.photoFileName)),
      );
    }
  }
  return { session, rods: storedRods, bites: storedBites };
};

/** Stores the active session. The arguments are those of `seedSession`. */
export const seedActiveSession = (adapters, overrides) =>
  seedSession(adapters, { status: 'active', endAt: null, ...overrides });
