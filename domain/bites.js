import { startOfDay } from 'date-fns/startOfDay';
import { joinDetails } from './text';
import { formatCalendarDate, formatClockTime } from './time';
import { formatWeight } from './weight';

const DEFAULT_SPECIES = 'Common carp';

/** Species that are suggested after the ones that the user has logged. */
export const COMMON_SPECIES = [DEFAULT_SPECIES, 'Mirror carp', 'Grass carp', 'Tench', 'Bream'];

/** Returns the bait, hook and distance of a rod or a bite. */
export const getTackle = ({ bait, hook, distanceCm }) => ({ bait, hook, distanceCm });

/** Returns an unsaved bite on `rod`, at `now` or at the end of a completed `session`. */
export const buildNewBite = ({ id, session, rod, now }) => ({
  id,
  sessionId: session.id,
  rodId: rod.id,
  caughtAt: session.endAt ?? now,
  species: DEFAULT_SPECIES,
  weightGrams: null,
  lost: false,
  photoFileName: null,
  comment: '',
  ...getTackle(rod),
});

/** Groups chronological `bites` by local day, as `{ dayStartAt, bites }`. */
export const groupBitesByDay = (bites) => {
  const days = [];
  for (const bite of bites) {
    const dayStartAt = startOfDay(bite.caughtAt).getTime();
    if (days.at(-1)?.dayStartAt !== dayStartAt) {
      days.push({ dayStartAt, bites: [] });
    }
    days.at(-1).bites.push(bite);
  }
  return days;
};

export const selectBitesOnRod = (bites, rod) => bites.filter((bite) => bite.rodId === rod.id);

/** Formats as "10 Oct 2026 · 05:56 · Willow Mere". */
export const formatCatchTimeAndLocation = ({ caughtAt, location }, clockFormat) =>
  joinDetails([formatCalendarDate(caughtAt), formatClockTime(caughtAt, clockFormat), location]);

export const formatPersonalBest = (weightGrams, weightUnit) =>
  `New personal best: ${formatWeight(weightGrams, weightUnit)}`;
