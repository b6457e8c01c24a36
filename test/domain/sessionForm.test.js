import {
  buildNewSessionDetails,
  buildPastSessionDetails,
  createSessionForm,
} from '../../domain/forms/sessionForm';
import { buildBite, buildSession, NOW, parseTime, parseZonedTime } from '../helpers/factories';
import { getFormErrors, getFormResult } from '../helpers/validateForm';

const FORMATS = { clockFormat: '24h' };
const SESSION = buildSession({
  startAt: parseTime('2026-10-09 10:00:37'),
  endAt: parseTime('2026-10-09 20:00'),
});
const BITES = [
  buildBite({ caughtAt: parseTime('2026-10-09 12:00') }),
  buildBite({ caughtAt: parseTime('2026-10-09 18:00:45') }),
];

const NEW_FORM = createSessionForm(buildNewSessionDetails('Birch Pool', NOW), [], FORMATS);
const FORM_WITHOUT_BITES = createSessionForm(SESSION, [], FORMATS);
const FORM_WITH_BITES = createSessionForm(SESSION, BITES, FORMATS);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe('the name field', () => {
  it('defaults to the location and date when it is blank', () => {
    expect(getFormResult(NEW_FORM, { name: ' ' })).toMatchObject({
      name: 'Birch Pool 10 Oct 2026',
      hasCustomName: false,
    });
  });

  it.each([
    ['Oak Pit 8 Oct 2026', false],
    ['Earlier name', true],
  ])(
    'is %p after an edit of location and start when hasCustomName is %s',
    (name, hasCustomName) => {
      const form = createSessionForm(
        { ...SESSION, name: 'Earlier name', hasCustomName },
        [],
        FORMATS,
      );

      const details = getFormResult(form, {
        location: 'Oak Pit',
        start: parseZonedTime('2026-10-08 10:00'),
      });

      expect(details).toMatchObject({ name, hasCustomName });
    },
  );
});

describe('the location field', () => {
  it.each([
    [{ location: 'Location required' }, 'is blank', '  '],
    [{}, 'has 80 characters', 'x'.repeat(80)],
    [{ location: 'Use 80 characters or fewer' }, 'has 81 characters', 'x'.repeat(81)],
  ])('reports %j when it %s', (expectedErrors, _, location) => {
    expect(getFormErrors(NEW_FORM, { location })).toEqual(expectedErrors);
  });
});

describe('the time fields', () => {
  it.each([
    ['Start can’t be in the future', 'start', '2026-10-10 06:01', NEW_FORM],
    ['Start can’t be before 1900', 'start', '1899-12-31 23:59', NEW_FORM],
    ['End can’t be in the future', 'end', '2026-10-10 06:01', FORM_WITHOUT_BITES],
    ['End can’t be before the start', 'end', '2026-10-09 09:59', FORM_WITHOUT_BITES],
    ['Start can’t be after the bite on 9 Oct 12:00', 'start', '2026-10-09 12:01', FORM_WITH_BITES],
    ['End can’t be before the bite on 9 Oct 18:00', 'end', '2026-10-09 17:59', FORM_WITH_BITES],
  ])('report %p when %s is %s', (message, fieldName, time, form) => {
    expect(getFormErrors(form, { [fieldName]: parseZonedTime(time) })).toEqual({
      [fieldName]: message,
    });
  });

  it.each([
    ['start', 'now', '2026-10-10 06:00:59', NEW_FORM],
    ['start', 'the start of 1900', '1900-01-01 00:00', NEW_FORM],
    ['end', 'the start', '2026-10-09 10:00', FORM_WITHOUT_BITES],
    ['start', 'the first bite', '2026-10-09 12:00:30', FORM_WITH_BITES],
    ['end', 'the last bite', '2026-10-09 18:00', FORM_WITH_BITES],
  ])('are valid when %s is in the same minute as %s', (fieldName, _, time, form) => {
    expect(getFormErrors(form, { [fieldName]: parseZonedTime(time) })).toEqual({});
  });

  it('keep their seconds when they are not edited', () => {
    expect(getFormResult(FORM_WITHOUT_BITES).startAt).toBe(parseTime('2026-10-09 10:00:37'));
  });
});

describe('a session stored with the clock a year ahead', () => {
  const session = buildSession({
    startAt: parseTime('2027-10-09 10:00'),
    endAt: parseTime('2027-10-09 20:00'),
  });
  const form = createSessionForm(
    session,
    [buildBite({ caughtAt: parseTime('2027-10-09 12:00') })],
    FORMATS,
  );

  it('is valid when its times are not edited', () => {
    expect(getFormErrors(form, { name: 'Dawn raid' })).toEqual({});
  });

  it('names the year of the bite when corrected times exclude it', () => {
    const edits = {
      start: parseZonedTime('2026-10-09 10:00'),
      end: parseZonedTime('2026-10-09 20:00'),
    };

    expect(getFormErrors(form, edits)).toEqual({
      end: 'End can’t be before the bite on 9 Oct 2027 12:00',
    });
  });
});

describe('the end of a past session', () => {
  const form = createSessionForm(buildPastSessionDetails(NOW), [], FORMATS);
  const edits = { location: 'Oak Pit', start: parseZonedTime('2019-04-03 12:00') };

  it.each([
    ['it is not edited', null, '2019-04-03 12:00', false],
    [
      'only its date is edited',
      { ...parseZonedTime('2019-04-05 12:00'), isDateOnly: true },
      '2019-04-05 12:00',
      false,
    ],
    ['its time is edited', parseZonedTime('2019-04-03 20:00'), '2019-04-03 20:00', true],
  ])('decides whether the length is known when %s', (_, end, expectedEnd, hasKnownLength) => {
    expect(getFormResult(form, { ...edits, end })).toMatchObject({
      endAt: parseTime(expectedEnd),
      hasKnownLength,
    });
  });

  it('names the bite when it follows the start to an earlier day', () => {
    const bite = buildBite({ caughtAt: parseTime('2026-10-09 12:00'), hasTime: false });
    const formWithBite = createSessionForm(buildPastSessionDetails(NOW), [bite], FORMATS);

    expect(getFormErrors(formWithBite, edits)).toEqual({
      end: 'End can’t be before the bite on 9 Oct 2026',
    });
  });

  it('is valid when the date is today and noon is still to come', () => {
    expect(getFormErrors(form, { ...edits, start: parseZonedTime('2026-10-10 12:00') })).toEqual(
      {},
    );
  });
});
