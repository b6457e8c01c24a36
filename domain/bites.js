import { getCurrentSetup } from './setup';
import { getDefaultSpecies } from './species';
import { joinDetails } from './text';
import { formatCalendarDate, formatClockTime } from './timeFormats';
import { formatWeight } from './weight';
import { getCalendarDate, getCatchTime, getPhoneOffset } from './zonedTime';

/** Returns the bait, hook and distance of a rod or a bite. */
export const getTackle = ({ bait, hook, distanceCm }) => ({ bait, hook, distanceCm });

/** Returns an unsaved bite on `rod`, at `now` or at the end of a completed `session`. */
export const buildNewBite = ({ id, session, rod, now }) => ({
  id,
  sessionId: session.id,
  rodId: rod.id,
  caughtAt: session.endAt ?? now,
  utcOffsetMin: session.endOffsetMin ?? getPhoneOffset(now),
  hasTime: true,
  species: getDefaultSpecies(),
  weightGrams: null,
  lost: false,
  photoFileName: null,
  comment: '',
  ...getCurrentSetup(rod, session),
});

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

export const formatPersonalBest = (weightGrams, weightUnit) =>
  `New personal best: ${formatWeight(weightGrams, weightUnit)}`;
