import { createBiteForm } from '../../domain/forms/biteForm';
import { buildBite, buildSession, NOW, parseTime, parseZonedTime } from '../helpers/factories';
import { getFormErrors, getFormResult } from '../helpers/validateForm';

const SESSION = buildSession({
  startAt: parseTime('2026-10-09 10:00:37'),
  endAt: parseTime('2026-10-09 23:00'),
});
const BITE = buildBite({
  rodId: 'rod-1',
  species: 'Common carp',
  weightGrams: null,
  bait: 'Bread',
  hook: 'Chod 6',
  distanceCm: 8500,
});

const createForm = ({ session = SESSION, weightUnit = 'kg' } = {}) =>
  createBiteForm({ bite: BITE, session }, { weightUnit, distanceUnit: 'm', clockFormat: '24h' });

const buildWeightEdit = (amount, ounces = '') => ({ weight: { amount, ounces } });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe('the weight field in kilograms', () => {
  it.each([
    [12_400, '12,4'],
    [12_400, '12.4'],
    [12_400, ' 12.40 '],
    [8060, '8.06'],
    [10, '0.01'],
    [60_000, '60'],
  ])('returns %i g when the input is %p', (expectedGrams, amount) => {
    expect(getFormResult(createForm(), buildWeightEdit(amount)).weightGrams).toBe(expectedGrams);
  });

  it.each(['7,5,1', '1e1', '0x10', '12.345', '8 0'])(
    'says what is accepted when the input is %p',
    (amount) => {
      expect(getFormErrors(createForm(), buildWeightEdit(amount))).toEqual({
        weight: 'Use a number with up to 2 decimals, like 12.40',
      });
    },
  );

  it.each([
    ['Weight required', '', false],
    ['Enter 0.01 to 60.00 kg', '0', false],
    ['Enter 0.01 to 60.00 kg', '60.01', false],
    ['Enter 0.01 to 60.00 kg', '60.01', true],
  ])('reports %p when the input is %p and lost is %s', (message, amount, lost) => {
    expect(getFormErrors(createForm(), { ...buildWeightEdit(amount), lost })).toEqual({
      weight: message,
    });
  });

  it.each([
    [null, ''],
    [15_000, '15'],
  ])('returns %p when the fish was lost and the input is %p', (expectedGrams, amount) => {
    const bite = getFormResult(createForm(), { ...buildWeightEdit(amount), lost: true });

    expect(bite.weightGrams).toBe(expectedGrams);
  });
});

describe('the weight field in pounds and ounces', () => {
  const form = createForm({ weightUnit: 'lb' });

  it.each([
    [28, '', '1'],
    [9072, '20', ''],
    [9497, '20', '15'],
    [18_144, '40', '0'],
    [59_988, '132', '4'],
  ])('returns %i g when the input is %p lb %p oz', (expectedGrams, pounds, ounces) => {
    expect(getFormResult(form, buildWeightEdit(pounds, ounces)).weightGrams).toBe(expectedGrams);
  });

  it.each([
    ['Weight required', ' ', ''],
    ['Enter 1 oz to 132 lb 4 oz', '0', '0'],
    ['Enter 1 oz to 132 lb 4 oz', '132', '5'],
    ['Use whole pounds and 0 to 15 ounces', '20', '16'],
    ['Use whole pounds and 0 to 15 ounces', '20.08', ''],
    ['Use whole pounds and 0 to 15 ounces', '20', '1.5'],
  ])('reports %p when the input is %p lb %p oz', (message, pounds, ounces) => {
    expect(getFormErrors(form, buildWeightEdit(pounds, ounces))).toEqual({ weight: message });
  });
});

describe('the time field', () => {
  const getTimeErrors = (session, time) =>
    getFormErrors(createForm({ session }), { lost: true, catchTime: parseZonedTime(time) });

  it.each(['2026-10-09 10:00', '2026-10-09 23:00:59'])(
    'accepts %s when the session is 10:00:37 to 23:00',
    (time) => {
      expect(getTimeErrors(SESSION, time)).toEqual({});
    },
  );

  it.each([
    ['Time can’t be before the session’s start, 9 Oct 10:00', '2026-10-09 09:59'],
    ['Time can’t be after the session’s end, 9 Oct 23:00', '2026-10-09 23:01'],
  ])('reports %p when the time is %s', (message, time) => {
    expect(getTimeErrors(SESSION, time)).toEqual({ catchTime: message });
  });

  it('rejects the next minute when the session is active', () => {
    const session = { ...SESSION, status: 'active', endAt: null };

    expect(getTimeErrors(session, '2026-10-10 06:01')).toEqual({
      catchTime: 'Time can’t be in the future',
    });
  });

  it('accepts an earlier clock time when it is in the repeated DST hour', () => {
    const session = { ...SESSION, startAt: parseTime('2025-10-26 02:45+02:00') };

    expect(getTimeErrors(session, '2025-10-26 02:15+01:00')).toEqual({});
  });
});

describe('the text fields', () => {
  it('keep the line breaks of a comment when they trim it', () => {
    const bite = getFormResult(createForm(), { lost: true, comment: ' Snagged\nin the reeds\n' });

    expect(bite.comment).toBe('Snagged\nin the reeds');
  });

  it.each([
    [{}, 'the comment has 280 emoji', { comment: '🎣'.repeat(280) }],
    [
      { comment: 'Use 280 characters or fewer' },
      'the comment has 281 characters',
      { comment: 'x'.repeat(281) },
    ],
    [{ species: 'Species required' }, 'the species is blank', { species: ' ' }],
  ])('report %j when %s', (expectedErrors, _, edits) => {
    expect(getFormErrors(createForm(), { lost: true, ...edits })).toEqual(expectedErrors);
  });
});

describe('the setup fields', () => {
  const inheritedSetup = {
    bait: 'Maize',
    hook: 'Curve 4',
    distanceCm: 5852,
    spot: 'Gravel bar',
    swim: 'The Point',
  };

  it('return the inherited setup with its unrounded distance when none was typed in', () => {
    expect(getFormResult(createForm(), { lost: true, inheritedSetup })).toMatchObject(
      inheritedSetup,
    );
  });

  it.each([
    [{ bait: 'Worm', hook: 'Curve 4' }, { bait: 'Worm' }],
    [{ spot: '' }, { spot: '' }],
    [{ distanceCm: null }, { distance: '' }],
  ])('return %j when %j was typed', (expectedFields, edits) => {
    expect(getFormResult(createForm(), { lost: true, inheritedSetup, ...edits })).toMatchObject(
      expectedFields,
    );
  });
});

describe('draftSchema', () => {
  it('accepts a landed fish when its weight is blank', () => {
    const { draftSchema, defaultValues } = createForm();

    expect(draftSchema.isValidSync({ ...defaultValues, ...buildWeightEdit('') })).toBe(true);
  });
});

describe('buildPartialDraft', () => {
  it('keeps the valid fields when another is invalid', () => {
    const { buildPartialDraft, defaultValues } = createForm();

    const draft = buildPartialDraft({
      ...defaultValues,
      ...buildWeightEdit('12,4'),
      distance: '70',
      species: '',
    });

    expect(draft).toMatchObject({ weightGrams: 12_400, distanceCm: 7000 });
  });

  it('uses the initial values when fields are invalid', () => {
    const { buildPartialDraft, defaultValues } = createForm();

    const draft = buildPartialDraft({
      ...defaultValues,
      ...buildWeightEdit('7,5,1'),
      distance: '999',
      species: '',
    });

    expect(draft).toMatchObject({ weightGrams: null, distanceCm: 8500, species: 'Common carp' });
  });
});
