import { createRodForm } from '../../domain/forms/rodForm';
import { getFormErrors, getFormResult } from '../helpers/validateForm';

const SETUP = { bait: 'Maize', hook: 'Curve 4', distanceCm: 8500, spot: '', intervalMin: 45 };
const SESSION = { status: 'active' };

const createForm = (distanceUnit) =>
  createRodForm({ setup: SETUP, session: SESSION }, { distanceUnit });

describe('createRodForm', () => {
  it.each([
    [
      { bait: '', hook: '' },
      { bait: ' ', hook: '' },
    ],
    [{ bait: 'Tiger nuts' }, { bait: ' Tiger   nuts ' }],
    [{ intervalMin: 1 }, { interval: '1' }],
    [{ intervalMin: 600 }, { interval: '600' }],
  ])('returns %j when the input is %j', (expectedSetup, edits) => {
    expect(getFormResult(createForm('m'), edits)).toMatchObject(expectedSetup);
  });

  it.each([
    ['Interval required', ''],
    ['Enter 1 to 600 min', '0'],
    ['Enter 1 to 600 min', '601'],
    ['Use whole minutes, like 45', '7.5'],
  ])('reports %p when the interval is %p', (message, interval) => {
    expect(getFormErrors(createForm('m'), { interval })).toEqual({ interval: message });
  });

  it.each([
    [100, '1', 'm'],
    [30_000, '300', 'm'],
    [183, '2', 'yd'],
    [29_992, '328', 'yd'],
    [183, '0,5', 'wraps'],
    [5852, '16', 'wraps'],
    [29_992, '82', 'wraps'],
  ])('returns %i cm when the distance is %s %s', (expectedCm, distance, unit) => {
    expect(getFormResult(createForm(unit), { distance }).distanceCm).toBe(expectedCm);
  });

  it.each([
    ['Distance required', '', 'm'],
    ['Enter 1 to 300 m', '0', 'm'],
    ['Enter 1 to 300 m', '301', 'm'],
    ['Use whole meters, like 85', '85.5', 'm'],
    ['Enter 2 to 328 yd', '1', 'yd'],
    ['Enter 2 to 328 yd', '329', 'yd'],
    ['Enter 0.5 to 82 wraps', '0.25', 'wraps'],
    ['Enter 0.5 to 82 wraps', '82.25', 'wraps'],
    ['Use quarter wraps, like 16 or 16.25', '16.1', 'wraps'],
  ])('reports %p when the distance is %p %s', (message, distance, unit) => {
    expect(getFormErrors(createForm(unit), { distance })).toEqual({ distance: message });
  });

  it('accepts a blank distance and interval when the session is completed', () => {
    const form = createRodForm(
      { setup: SETUP, session: { status: 'completed' } },
      { distanceUnit: 'm' },
    );

    expect(getFormResult(form, { distance: '', interval: '' })).toMatchObject({
      distanceCm: null,
      intervalMin: null,
    });
  });

  it('keeps 1 m when it is shown as 0.25 wraps and not edited', () => {
    const form = createRodForm(
      { setup: { ...SETUP, distanceCm: 100 }, session: SESSION },
      { distanceUnit: 'wraps' },
    );

    expect(getFormResult(form).distanceCm).toBe(100);
  });

  it.each(['bait', 'hook', 'spot'])('accepts the %s when it has 80 characters', (fieldName) => {
    expect(getFormErrors(createForm('m'), { [fieldName]: 'x'.repeat(80) })).toEqual({});
  });

  it.each(['bait', 'hook', 'spot'])('rejects the %s when it has 81 characters', (fieldName) => {
    expect(getFormErrors(createForm('m'), { [fieldName]: 'x'.repeat(81) })).toEqual({
      [fieldName]: 'Use 80 characters or fewer',
    });
  });
});
