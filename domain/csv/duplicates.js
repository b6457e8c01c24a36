import { getEpochMinute } from '../time';
import { GRAMS_PER_STEP, WeightUnit } from '../weight';
import { getLocalDay } from './localDays';

const getCatchKey = ({ locationKey, speciesKey, lost, weightGrams, localMs }, weightUnit) => {
  const weight = weightGrams && Math.round(weightGrams / GRAMS_PER_STEP[weightUnit]);
  return `${locationKey}\n${speciesKey}\n${lost} ${weight} ${getLocalDay(localMs)}`;
};

const getMinuteKey = ({ hasTime, localMs }) => (hasTime ? getEpochMinute(localMs) : 'no time');

// The closest matches are made first, so that a vague row never takes the bite of an exact one.
const MATCH_RULES = [
  // Rounding to 10 g, as an export in kilograms does, can move a weight into the next ounce.
  { weightUnit: WeightUnit.KILOGRAMS, getRowKey: getMinuteKey, getStoredKey: getMinuteKey },
  { weightUnit: WeightUnit.POUNDS, getRowKey: getMinuteKey, getStoredKey: getMinuteKey },
  // Only one of the two has a time, so the day decides.
  {
    weightUnit: WeightUnit.POUNDS,
    getRowKey: (bite) => bite.hasTime,
    getStoredKey: (bite) => !bite.hasTime,
  },
];

/** Returns the `bites` and `storedBites` that remain after pairing them by one rule. */
const removeMatches = async ({ bites, storedBites }, rule, scheduler) => {
  const storedBitesByKey = await scheduler.groupItems(
    storedBites,
    (bite) => `${getCatchKey(bite, rule.weightUnit)} ${rule.getStoredKey(bite)}`,
  );
  const unmatchedBites = [];
  await scheduler.forEachItem(bites, (bite) => {
    const key = `${getCatchKey(bite, rule.weightUnit)} ${rule.getRowKey(bite)}`;
    if (storedBitesByKey.get(key)?.pop() === undefined) {
      unmatchedBites.push(bite);
    }
  });
  return { bites: unmatchedBites, storedBites: [...storedBitesByKey.values()].flat() };
};

/** Returns the `bites` that are not in the log. Each of `storedBites` matches at most one. */
export const removeDuplicates = async (bites, storedBites, scheduler) => {
  let unmatched = { bites, storedBites };
  for (const rule of MATCH_RULES) {
    if (unmatched.storedBites.length > 0) {
      unmatched = await removeMatches(unmatched, rule, scheduler);
    }
  }
  return unmatched.bites;
};
