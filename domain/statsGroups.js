/** The dimension of a row of "Best by species". Any other row of Stats has a TacticDimension. */
export const SPECIES_DIMENSION = 'species';

const EMPTY_GROUP = {
  locationKey: null,
  rodMs: 0,
  timedBiteCount: 0,
  biteCount: 0,
  landedCount: 0,
  totalWeightGrams: 0,
  biggestWeightGrams: null,
};

const addGroups = (earlier, later) => ({
  ...later,
  rodMs: earlier.rodMs + later.rodMs,
  timedBiteCount: earlier.timedBiteCount + later.timedBiteCount,
  biteCount: earlier.biteCount + later.biteCount,
  landedCount: earlier.landedCount + later.landedCount,
  totalWeightGrams: earlier.totalWeightGrams + later.totalWeightGrams,
  biggestWeightGrams: Math.max(earlier.biggestWeightGrams, later.biggestWeightGrams) || null,
});

/**
 * Sums the `rows` that have the same `key` and `locationKey`. Each result has a unique `id`, every
 * total of EMPTY_GROUP, and the `name` of its row with the latest `lastUsedAt`.
 */
export const mergeGroups = (rows) => {
  const groupsById = new Map();
  for (const row of [...rows].sort((first, second) => first.lastUsedAt - second.lastUsedAt)) {
    const id = JSON.stringify([row.key, row.locationKey]);
    groupsById.set(
      id,
      addGroups(groupsById.get(id) ?? EMPTY_GROUP, { ...EMPTY_GROUP, ...row, id }),
    );
  }
  return [...groupsById.values()];
};

/** Breaks a tie, so that the order of groups never depends on that of the stored rows. */
export const compareGroupIds = (first, second) => (first.id < second.id ? -1 : 1);
