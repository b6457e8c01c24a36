import { insertBite, listBites } from '../bites';
import { insertCast, listCasts } from '../casts';
import { insertRod, listRods } from '../rods';
import { findSession, updateSession } from '../sessions';

/** Returns `{ session, rods, casts, bites }`, an input of `planSessionMerge`. */
export const readSessionRecords = async (database, sessionId) => ({
  session: await findSession(database, sessionId),
  rods: await listRods(database, sessionId),
  casts: await listCasts(database, sessionId),
  bites: await listBites(database, sessionId),
});

/** Stores a result of `planSessionMerge`, without photo references. */
export const writeSessionMerge = async (database, { extendedSession, rods, casts, bites }) => {
  if (extendedSession !== null) {
    await updateSession(database, extendedSession);
  }
  for (const rod of rods) {
    await insertRod(database, rod);
  }
  for (const cast of casts) {
    await insertCast(database, cast);
  }
  for (const bite of bites) {
    await insertBite(database, { ...bite, photoFileName: null });
  }
};
