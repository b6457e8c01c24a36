import { getEpochMinute } from '../time';
import { GRAMS_PER_STEP, WeightUnit } from '../weight';
import { getLocalDay } from './localDays';

const getCatchKey = ({ lost, weightGrams, localMs }, nameKeys, weightUnit) => {
  const weight = weightGrams && Math.round(weightGrams / GRAMS_PER_STEP[weightUnit]);
  return `${nameKeys.join('\n')}\n${lost} ${weight} ${getLocalDay(localMs)}`;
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

const listNameKeys = (bite) => [bite.locationKey, bite.speciesKey];

// A file can have the location, the species or both as they were before a rename.
const STORED_NAME_VARIANTS = [
  (bite) => [bite.originalLocationKey, bite.originalSpeciesKey],
  (bite) => [bite.originalLocationKey, bite.speciesKey],
  (bite) => [bite.locationKey, bite.originalSpeciesKey],
  listNameKeys,
];

const isRenamed = (bite) =>
  bite.originalLocationKey !== bite.locationKey || bite.originalSpeciesKey !== bite.speciesKey;

/** Returns the `bites` and `storedBites` that remain after pairing them by one rule. */
const removeMatches = async ({ bites, storedBites }, { rule, listStoredNameKeys }, scheduler) => {
  const storedBitesByKey = await scheduler.groupItems(
    storedBites,
    (bite) =>
      `${getCatchKey(bite, listStoredNameKeys(bite), rule.weightUnit)} ${rule.getStoredKey(bite)}`,
  );
  const unmatchedBites = [];
  await scheduler.forEachItem(bites, (bite) => {
    const key = `${getCatchKey(bite, listNameKeys(bite), rule.weightUnit)} ${rule.getRowKey(bite)}`;
    if (storedBitesByKey.get(key)?.pop() === undefined) {
      unmatchedBites.push(bite);
    }
  });
  return { bites: unmatchedBites, storedBites: [...storedBitesByKey.values()].flat() };
};

/** Returns the `bites` that are not in the log. Each of `storedBites` matches at most one. */
export const removeDuplicates = async (bites, storedBites, scheduler) => {
  const nameVariants = storedBites.some(isRenamed) ? STORED_NAME_VARIANTS : [listNameKeys];
  let unmatched = { bites, storedBites };
  for (const rule of MATCH_RULES) {
    for (const listStoredNameKeys of nameVariants) {
      if (unmatched.storedBites.length > 0) {
        unmatched = await removeMatches(unmatched, { rule, listStoredNameKeys }, scheduler);
      }
    }
  }
  return unmatched.bites;
};
