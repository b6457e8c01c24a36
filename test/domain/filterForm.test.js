import { createFilterForm } from '../../domain/forms/filterForm';
import { EMPTY_FILTERS } from '../../domain/history';
import { getFormErrors, getFormResult } from '../helpers/validateForm';

const EMPTY_FORM = createFilterForm(EMPTY_FILTERS, { weightUnit: 'kg' });

describe('createFilterForm', () => {
  it('returns unbounded filters when every field is blank', () => {
    expect(getFormResult(EMPTY_FORM)).toEqual(EMPTY_FILTERS);
  });

  it.each([
    [{ minWeightGrams: 12_400 }, { minWeight: { amount: '12,4', ounces: '' } }],
    [{ maxWeightGrams: 1_500_000 }, { maxWeight: { amount: '1500', ounces: '' } }],
    [{ maxBiteCount: 0 }, { maxBiteCount: '0' }],
    [
      { minBiteCount: 3, maxBiteCount: 3 },
      { minBiteCount: '3', maxBiteCount: '3' },
    ],
  ])('returns %j when the input is %j', (expectedFilters, edits) => {
    expect(getFormResult(EMPTY_FORM, edits)).toMatchObject(expectedFilters);
  });

  it.each([
    [{ minBiteCount: 'Use a whole number, like 3' }, { minBiteCount: '1.5' }],
    [{ minBiteCount: 'Enter a smaller number' }, { minBiteCount: '99999999999999999999' }],
    [{ maxBiteCount: 'Min can’t be above max' }, { minBiteCount: '10', maxBiteCount: '9' }],
    [
      { maxWeight: 'Min can’t be above max' },
      { minWeight: { amount: '10', ounces: '' }, maxWeight: { amount: '9,99', ounces: '' } },
    ],
  ])('reports %j when the input is %j', (expectedErrors, edits) => {
    expect(getFormErrors(EMPTY_FORM, edits)).toEqual(expectedErrors);
  });

  it('accepts equal bounds in pounds when the minimum was set in kilograms', () => {
    const form = createFilterForm(
      { ...EMPTY_FILTERS, minWeightGrams: 12_400 },
      { weightUnit: 'lb' },
    );
    const weight = { amount: '27', ounces: '5' };

    expect(getFormErrors(form, { minWeight: weight, maxWeight: weight })).toEqual({});
  });

  it('reports an error when the first date is after the last', () => {
    const edits = {
      fromDate: '2026-06-02',
      toDate: '2026-06-01',
    };

    expect(getFormErrors(EMPTY_FORM, edits)).toEqual({
      toDate: 'The first date can’t be after the last',
    });
  });

  it('is valid when both dates are the same day', () => {
    const edits = {
      fromDate: '2026-06-01',
      toDate: '2026-06-01',
    };

    expect(getFormErrors(EMPTY_FORM, edits)).toEqual({});
  });
});
