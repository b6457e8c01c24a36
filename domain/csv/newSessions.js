import { getDefaultSessionName, isDefaultSessionName, SessionStatus } from '../sessions';
import { getTextKey } from '../text';
import { getCatchTime } from '../zonedTime';
import { getLocalDay } from './localDays';

const getDayKey = ({ locationKey, sessionName }, day) =>
  `${day} ${locationKey}\n${getTextKey(sessionName)}`;

/** Returns the session, without an id, that holds the chronological `bites`. */
export const buildImportedSession = (bites, now) => {
  const [firstBite] = bites;
  const lastBite = bites.at(-1);
  const { sessionName, location } = firstBite;
  const start = getCatchTime(firstBite);
  return {
    name: sessionName || getDefaultSessionName(location, start),
    hasCustomName: sessionName !== '' && !isDefaultSessionName(sessionName, location, start),
    location,
    swim: bites.findLast((bite) => bite.swim !== '')?.swim ?? '',
    notes: '',
    // A bite of today without a time is stored at noon, which can be later than `now`.
    startAt: Math.min(firstBite.caughtAt, now),
    startOffsetMin: firstBite.utcOffsetMin,
    endAt: Math.min(lastBite.caughtAt, now),
    endOffsetMin: lastBite.utcOffsetMin,
    hasKnownLength: false,
    isAddedAfterwards: true,
    status: SessionStatus.COMPLETED,
    createdAt: now,
  };
};

/**
 * Splits `bites` into one array for each new session. Bites belong together while they share their
 * location and session name, and lie on the same or consecutive days.
 */
export const groupIntoSessions = async (bites, scheduler) => {
  const bitesByDayKey = await scheduler.groupItems(bites, (bite) =>
    getDayKey(bite, getLocalDay(bite.localMs)),
  );
  const groups = [];
  await scheduler.forEachItem([...bitesByDayKey.values()], ([bite]) => {
    const getDayBites = (day) => bitesByDayKey.get(getDayKey(bite, day));
    const firstDay = getLocalDay(bite.localMs);
    if (getDayBites(firstDay - 1) === undefined) {
      const days = [];
      for (let day = firstDay; getDayBites(day) !== undefined; day += 1) {
        days.push(day);
      }
      groups.push(days.flatMap(getDayBites));
    }
  });
  return groups;
};
