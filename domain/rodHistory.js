import { selectBitesOnRod } from './bites';
import {
  getCurrentSetup,
  getSetup,
  getSetupKey,
  isAmendment,
  isSameSetupValue,
  listSetupChanges,
} from './setup';

// In this module, `log` is `{ session, casts, bites }` of a completed session.

/** Returns the casts of `rod`, each cut to its part inside the session. */
export const listCountedCasts = (rod, { session, casts }) =>
  casts
    .filter((cast) => cast.rodId === rod.id)
    .map((cast) => ({
      ...cast,
      startAt: Math.max(cast.startAt, session.startAt),
      endAt: Math.min(cast.endAt ?? session.endAt, session.endAt),
    }))
    .filter((cast) => cast.startAt < cast.endAt);

/**
 * Returns `{ key, setup, durationMs, biteCount }` for each setup of the casts and bites of `rod`,
 * in order of first use. The rod's own setup follows when none of those includes it.
 */
export const listFishedSetups = (rod, log) => {
  const entriesByKey = new Map();
  const getOrAddEntry = (record) => {
    const key = getSetupKey(record);
    if (!entriesByKey.has(key)) {
      entriesByKey.set(key, { key, setup: getSetup(record), durationMs: 0, biteCount: 0 });
    }
    return entriesByKey.get(key);
  };

  for (const cast of listCountedCasts(rod, log)) {
    getOrAddEntry(cast).durationMs += cast.endAt - cast.startAt;
  }
  for (const bite of selectBitesOnRod(log.bites, rod)) {
    getOrAddEntry(bite).biteCount += 1;
  }
  const includesRodSetup = ({ setup }) => listSetupChanges(rod, setup).every(isAmendment);
  if (![...entriesByKey.values()].some(includesRodSetup)) {
    getOrAddEntry(getCurrentSetup(rod, log.session));
  }
  return [...entriesByKey.values()];
};

/**
 * Returns what editing `rod` to `setup` could also change, as `{ changes, castCount, biteCount }`,
 * or null when no cast or bite of the rod has a value that the edit replaces.
 */
export const findAffectedRecords = (rod, setup, { casts, bites }) => {
  const changes = listSetupChanges(rod, setup).filter((change) => !isAmendment(change));
  const isAffected = (record) =>
    record.rodId === rod.id &&
    changes.some(({ field, previousValue }) => isSameSetupValue(record[field], previousValue));
  const castCount = casts.filter(isAffected).length;
  const biteCount = bites.filter(isAffected).length;
  return castCount + biteCount === 0 ? null : { changes, castCount, biteCount };
};
