import { getBiteLogTime, getSessionLogTimes, isEarlier } from '../logTime';
import { getNextRodNumber } from '../rods';
import { getMoveShifts, moveRecords } from '../sessionMove';
import { isSessionActive } from '../sessions';
import { getCatchTime, getLocalMs } from '../zonedTime';

// `backup` and `stored` are the same session in a backup and on the phone, each as
// `{ session, rods, casts, bites }` with its casts and bites in chronological order.

const findById = (records, id) => records.find((record) => record.id === id);

const listClockReadings = ({ casts, bites }) => [
  ...casts.map(({ id, startAt, utcOffsetMin }) => ({
    id,
    localMs: getLocalMs({ time: startAt, utcOffsetMin }),
  })),
  ...bites.map((bite) => ({ id: bite.id, localMs: getLocalMs(getCatchTime(bite)) })),
];

/** Accepts two sessions or two casts. */
const isOverlapping = (first, second) =>
  first.startAt < (second.endAt ?? Infinity) && second.startAt < (first.endAt ?? Infinity);

/** Returns how far each cast and bite that is in both `backup` and `stored` has moved. */
const listRecordShifts = (backup, stored) => {
  const storedReadings = listClockReadings(stored);
  return listClockReadings(backup)
    .filter(({ id }) => findById(storedReadings, id))
    .map(({ id, localMs }) => findById(storedReadings, id).localMs - localMs);
};

/** Returns how far the session was moved since the backup, or 0 when it was not. */
const getShiftMs = (backup, stored) => {
  const { dayShiftMs, startShiftMs } = getMoveShifts(backup.session, stored.session);
  const recordShifts = listRecordShifts(backup, stored);
  if (recordShifts.length > 0) {
    return recordShifts.find((shiftMs) => [dayShiftMs, startShiftMs].includes(shiftMs)) ?? 0;
  }
  const isMoved =
    !isSessionActive(stored.session) &&
    stored.session.endAt !== backup.session.endAt &&
    !isOverlapping(stored.session, backup.session);
  return isMoved ? dayShiftMs : 0;
};

/** Returns the absent rods that `bites` need, as far as the session has unused rod numbers. */
const selectNewRods = (backupRods, storedRods, bites) => {
  const newRods = [];
  for (const rod of backupRods) {
    const isNeeded = !findById(storedRods, rod.id) && bites.some((bite) => bite.rodId === rod.id);
    const rods = [...storedRods, ...newRods];
    const isNumberUsed = rods.some(({ number }) => number === rod.number);
    const number = isNumberUsed ? getNextRodNumber(rods) : rod.number;
    if (isNeeded && number !== undefined) {
      newRods.push({ ...rod, number });
    }
  }
  return newRods;
};

/** Returns `bite` on its own rod or, when `rods` lack it, on the rod that took over its number. */
const assignRod = (bite, backupRods, rods) => {
  const { number } = findById(backupRods, bite.rodId);
  const rod = findById(rods, bite.rodId) ?? rods.find((otherRod) => otherRod.number === number);
  return { ...bite, rodId: rod.id };
};

/** An absent cast that overlaps a stored one was undone, and the casts of a rod never overlap. */
const selectNewCasts = (casts, storedCasts, rods) =>
  casts.filter(
    (cast) =>
      findById(rods, cast.rodId) &&
      !findById(storedCasts, cast.id) &&
      !storedCasts.some((other) => other.rodId === cast.rodId && isOverlapping(other, cast)),
  );

const isBeforeStart = (bite, session) =>
  isEarlier(getBiteLogTime(bite), getSessionLogTimes(session).start);

const isAfterEnd = (bite, session) =>
  !isSessionActive(session) && isEarlier(getSessionLogTimes(session).end, getBiteLogTime(bite));

/** A bite that was logged with a wrong clock lies outside its session in the backup too. */
const wasInsideSession = ({ session, bites }, biteId) => {
  const bite = findById(bites, biteId);
  return !isBeforeStart(bite, session) && !isAfterEnd(bite, session);
};

/** Returns `session` lengthened to include `bites`, or null when it already includes them. */
const extendSession = (session, bites) => {
  const firstBite = bites.find((bite) => isBeforeStart(bite, session));
  const lastBite = bites.filter((bite) => isAfterEnd(bite, session)).at(-1);
  if (!firstBite && !lastBite) {
    return null;
  }
  return {
    ...session,
    ...(firstBite && { startAt: firstBite.caughtAt, startOffsetMin: firstBite.utcOffsetMin }),
    ...(lastBite && { endAt: lastBite.caughtAt, endOffsetMin: lastBite.utcOffsetMin }),
  };
};

/**
 * Returns the `rods`, `casts` and `bites` to add to a stored session that lacks at least one bite
 * of `backup`, and `extendedSession`, which is null unless a bite lies outside its times.
 */
export const planSessionMerge = (backup, stored) => {
  const shiftMs = getShiftMs(backup, stored);
  const { bites, casts } = shiftMs === 0 ? backup : moveRecords(backup, shiftMs);
  const newBites = bites.filter((bite) => !findById(stored.bites, bite.id));
  const newRods = selectNewRods(backup.rods, stored.rods, newBites);
  const rods = [...stored.rods, ...newRods];
  const includedBites = newBites.filter((bite) => wasInsideSession(backup, bite.id));
  return {
    extendedSession: extendSession(stored.session, includedBites),
    rods: newRods,
    casts: selectNewCasts(casts, stored.casts, rods),
    bites: newBites.map((bite) => assignRod(bite, backup.rods, rods)),
  };
};
