import { isSameText } from './text';
import { MS_PER_DAY } from './time';
import { getRoundingRange } from './weight';

// About one and a half screens of the list view.
export const HISTORY_PAGE_SIZE = 10;

export const HistoryView = Object.freeze({ LIST: 'list', DETAILED: 'detailed' });

export const SortField = Object.freeze({
  DATE: 'date',
  NAME: 'name',
  TOTAL_WEIGHT: 'totalWeight',
  BITE_COUNT: 'biteCount',
  BIGGEST_FISH: 'biggestFish',
});

export const SortDirection = Object.freeze({ ASCENDING: 'ascending', DESCENDING: 'descending' });

export const DEFAULT_SORT = Object.freeze({
  field: SortField.DATE,
  direction: SortDirection.DESCENDING,
});

/** A null bound is unbounded. `fromDate` and `toDate` are the first and last calendar date. */
export const EMPTY_FILTERS = Object.freeze({
  locationKeys: [],
  hasBites: false,
  hasPhotos: false,
  fromDate: null,
  toDate: null,
  minWeightGrams: null,
  maxWeightGrams: null,
  minBiteCount: null,
  maxBiteCount: null,
});

/** Returns how many of the six filters are set. */
export const countActiveFilters = (filters) =>
  [
    filters.locationKeys.length > 0,
    filters.hasBites,
    filters.hasPhotos,
    filters.fromDate !== null || filters.toDate !== null,
    filters.minWeightGrams !== null || filters.maxWeightGrams !== null,
    filters.minBiteCount !== null || filters.maxBiteCount !== null,
  ].filter(Boolean).length;

/**
 * Converts `filters` to the exact bounds of a query. The days become a half-open range of local
 * time, and the weights include every total that is displayed as the bound in `weightUnit`.
 */
export const buildSessionCriteria = (filters, weightUnit) => {
  const { fromDate, toDate, minWeightGrams, maxWeightGrams, ...exactFilters } = filters;
  return {
    ...exactFilters,
    rangeStartAt: fromDate === null ? null : Date.parse(fromDate),
    rangeEndAt: toDate === null ? null : Date.parse(toDate) + MS_PER_DAY,
    minWeightGrams:
      minWeightGrams === null ? null : getRoundingRange(minWeightGrams, weightUnit).minGrams,
    maxWeightGrams:
      maxWeightGrams === null ? null : getRoundingRange(maxWeightGrams, weightUnit).maxGrams,
  };
};

/**
 * Returns the first of `rodBaits`, `{ number, bait }`, for each rod and bait. An empty bait is kept
 * only for a rod that has no other.
 */
export const selectDistinctBaits = (rodBaits) =>
  rodBaits.filter((entry) => {
    const sameRodEntries = rodBaits.filter(({ number }) => number === entry.number);
    const isFirst = sameRodEntries.find(({ bait }) => isSameText(bait, entry.bait)) === entry;
    return isFirst && (entry.bait !== '' || sameRodEntries.every(({ bait }) => bait === ''));
  });
