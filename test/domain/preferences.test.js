import { EMPTY_FILTERS } from '../../domain/history';
import { parsePreference } from '../../domain/preferences';

describe('parsePreference', () => {
  it.each([
    ['wraps', 'distanceUnit', '"wraps"'],
    ['m', 'distanceUnit', null],
    ['kg', 'weightUnit', '"stone"'],
    ['automatic', 'appearance', '{"da'],
    ['list', 'historyView', '7'],
    [1000, 'lastBackupAt', '1000'],
    [null, 'lastBackupAt', '1e99'],
    [{ field: 'date', direction: 'descending' }, 'lastSort', '{"field":"name"}'],
    [{ field: 'date', direction: 'descending' }, 'lastSort', null],
  ])('returns %j when %s is stored as %s', (expected, name, json) => {
    expect(parsePreference(name, json)).toEqual(expected);
  });

  it.each([
    { locationKeys: 'etang' },
    { locationKeys: [null] },
    { hasBites: 'true' },
    { fromDate: '1 June' },
    { minBiteCount: -1 },
    { maxWeightGrams: undefined },
  ])('returns empty filters when lastFilters has %p', (fields) => {
    const json = JSON.stringify({ ...EMPTY_FILTERS, hasPhotos: true, ...fields });

    expect(parsePreference('lastFilters', json)).toEqual(EMPTY_FILTERS);
  });
});
