import { t } from '@lingui/core/macro';
import { mixed, object } from 'yup';
import { MAX_NAME_LENGTH } from '../limits';
import { getLocalNoon, getSessionLogTimes } from '../logTime';
import { getDefaultSessionName } from '../sessions';
import { MS_PER_DAY } from '../time';
import { getCalendarDate, getPhoneTime } from '../zonedTime';
import { createLineSchema, createTimeSchema } from './fieldSchemas';
import { createSessionTimeRules } from './sessionTimeRules';

const BLANK_DETAILS = { name: '', hasCustomName: false, location: '', swim: '' };

const buildTimeDetails = ({ start, end }) => ({
  startAt: start.time,
  startOffsetMin: start.utcOffsetMin,
  endAt: end?.time ?? null,
  endOffsetMin: end?.utcOffsetMin ?? null,
  hasKnownLength: !end?.isDateOnly,
});

/** Returns the details of a session that starts at `now` and has not been saved. */
export const buildNewSessionDetails = (location, now) => ({
  ...BLANK_DETAILS,
  location,
  isAddedAfterwards: false,
  ...buildTimeDetails({ start: getPhoneTime(now), end: null }),
});

/** Returns the details of an unsaved session of unknown length on the day before `now`. */
export const buildPastSessionDetails = (now) => {
  const start = getLocalNoon(getPhoneTime(now - MS_PER_DAY));
  return {
    ...BLANK_DETAILS,
    isAddedAfterwards: true,
    ...buildTimeDetails({ start, end: { ...start, isDateOnly: true } }),
  };
};

const isStartDateOnly = (end, start) =>
  end.isDateOnly && getCalendarDate(end) === getCalendarDate(start);

/** Returns the end of a completed session from the form's values. A null `end` follows the start. */
export const getEnteredEnd = ({ start, end }) =>
  end === null || isStartDateOnly(end, start) ? { ...start, isDateOnly: true } : end;

/**
 * Returns the definition of the session form:
 * - `defaultValues`, `schema`, and `buildResult`, which converts validated values to details.
 * - `moveSchema`, which also accepts times that are right only if the whole session moves.
 * - `getDefaultName(location, start)`, the name that a blank name field saves.
 * - `hasEnd`, which is false for a session that is active or about to start.
 * - `isEndTimeOptional`, which is true for a session that is added afterwards.
 * @param {object[]} bites - The bites and drafts that the session must include, in order.
 */
export const createSessionForm = (details, bites, { clockFormat }) => {
  const storedTimes = getSessionLogTimes(details);
  const hasEnd = storedTimes.end !== null;
  const rules = createSessionTimeRules(storedTimes, bites, clockFormat);

  const getEnteredTimes = (values) => {
    const end = hasEnd ? getEnteredEnd(values) : null;
    return { start: { ...values.start, isDateOnly: end?.isDateOnly }, end };
  };

  // A stored default name keeps the language of its date until its location or day changes.
  const getDefaultName = (location, start) => {
    const hasDefaultName = details.name !== '' && !details.hasCustomName;
    const isSameDay = getCalendarDate(start) === getCalendarDate(storedTimes.start);
    return hasDefaultName && location === details.location && isSameDay
      ? details.name
      : getDefaultSessionName(location, start);
  };

  const createTimeFields = (findStartError, findEndError) => ({
    start: createTimeSchema((values) => findStartError(getEnteredTimes(values))),
    end: hasEnd
      ? createTimeSchema((values) => findEndError(getEnteredTimes(values))).nullable()
      : mixed().nullable(),
  });

  const textSchema = object({
    location: createLineSchema().required(t`Location required`),
    swim: createLineSchema(),
    name: createLineSchema(MAX_NAME_LENGTH),
  });

  return {
    hasEnd,
    isEndTimeOptional: details.isAddedAfterwards,
    getDefaultName,
    defaultValues: {
      location: details.location,
      swim: details.swim,
      name: details.hasCustomName ? details.name : '',
      start: { ...storedTimes.start, isDateOnly: false },
      end: hasEnd && !isStartDateOnly(storedTimes.end, storedTimes.start) ? storedTimes.end : null,
    },
    schema: textSchema.shape(createTimeFields(rules.findStartError, rules.findEndError)),
    moveSchema: textSchema.shape(createTimeFields(rules.findStartRangeError, () => null)),
    buildResult: ({ name, location, swim, start, end }) => ({
      name: name || getDefaultName(location, start),
      hasCustomName: name !== '',
      location,
      swim,
      ...buildTimeDetails(getEnteredTimes({ start, end })),
    }),
  };
};
