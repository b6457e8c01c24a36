import { countActiveFilters, EMPTY_FILTERS } from '../../domain/history';

describe('countActiveFilters', () => {
  it.each([
    [0, {}],
    [1, { locationKeys: ['etang', 'birch pool'] }],
    [1, { fromDate: 1000, toDate: 2000 }],
    [2, { maxWeightGrams: 0, maxBiteCount: 0 }],
    [2, { hasBites: true, hasPhotos: true }],
  ])('returns %i when the filters are %j', (expectedCount, filters) => {
    expect(countActiveFilters({ ...EMPTY_FILTERS, ...filters })).toBe(expectedCount);
  });
});
