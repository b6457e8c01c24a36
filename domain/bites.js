import { t } from '@lingui/core/macro';
import { getLocalNoon } from './logTime';
import { getCurrentSetup } from './setup';
import { formatSpecies, getDefaultSpecies } from './species';
import { joinDetails } from './text';
import { formatCalendarDate, formatClockTime } from './timeFormats';
import { formatWeight } from './weight';
import { getCalendarDate, getCatchTime, getEndTime, getPhoneTime } from './zonedTime';

/**
 * Returns an unsaved bite on `rod`, at `now` or at the end of a completed `session`. In a session
 * that was added afterwards, its time of day is unknown.
 */
export const buildNewBite = ({ id, session, rod, now }) => {
  const latestTime = getEndTime(session) ?? getPhoneTime(now);
  const hasTime = !session.isAddedAfterwards;
  const catchTime = hasTime ? latestTime : getLocalNoon(latestTime);
  return {
    id,
    sessionId: session.id,
    rodId: rod.id,
    caughtAt: catchTime.time,
    utcOffsetMin: catchTime.utcOffsetMin,
    hasTime,
    species: getDefaultSpecies(),
    weightGrams: null,
    lost: false,
    photoFileName: null,
    comment: '',
    ...getCurrentSetup(rod, session),
  };
};

/** Groups chronological `bites` by local day, as `{ calendarDate, bites }`. */
export const groupBitesByDay = (bites) => {
  const days = [];
  for (const bite of bites) {
    const calendarDate = getCalendarDate(getCatchTime(bite));
    if (days.at(-1)?.calendarDate !== calendarDate) {
      days.push({ calendarDate, bites: [] });
    }
    days.at(-1).bites.push(bite);
  }
  return days;
};

export const selectBitesOnRod = (bites, rod) => bites.filter((bite) => bite.rodId === rod.id);

/** Formats as "10 Oct 2026 · 05:56 · Willow Mere". */
export const formatCatchTimeAndLocation = (bite, clockFormat) =>
  joinDetails([
    formatCalendarDate(getCatchTime(bite)),
    bite.hasTime && formatClockTime(getCatchTime(bite), clockFormat),
    bite.location,
  ]);

/** Formats as "New personal best: 18.65 kg Mirror carp". */
export const formatPersonalBest = (bite, weightUnit) => {
  const weight = formatWeight(bite.weightGrams, weightUnit);
  const species = formatSpecies(bite.species);
  return t`New personal best: ${weight} ${species}`;
};
