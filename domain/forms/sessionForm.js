import { mixed, object } from 'yup';
import { getDefaultSessionName } from '../sessions';
import { getEpochMinute } from '../time';
import { formatDayAndTime } from '../timeFormats';
import { getEndTime, getPhoneOffset, getStartTime } from '../zonedTime';
import { createLineSchema, createPastTimeSchema } from './fieldSchemas';

// A default name is an 80-character location followed by a date.
const MAX_NAME_LENGTH = 100;

const createStartSchema = (biteTimeRange, clockFormat) => {
  const schema = createPastTimeSchema('Start');
  if (biteTimeRange === null) {
    return schema;
  }
  const { first } = biteTimeRange;
  return schema.test(
    'includes-bites',
    `Start can’t be after the bite on ${formatDayAndTime(first, clockFormat)}`,
    (start) => getEpochMinute(start.time) <= getEpochMinute(first.time),
  );
};

const createEndSchema = (biteTimeRange, clockFormat) => {
  const schema = createPastTimeSchema('End').test(
    'not-before-start',
    'End can’t be before the start',
    (end, { parent }) => getEpochMinute(end.time) >= getEpochMinute(parent.start.time),
  );
  if (biteTimeRange === null) {
    return schema;
  }
  const { last } = biteTimeRange;
  return schema.test(
    'includes-bites',
    `End can’t be before the bite on ${formatDayAndTime(last, clockFormat)}`,
    (end) => getEpochMinute(end.time) >= getEpochMinute(last.time),
  );
};

/** Returns the details of a session that starts at `now` and has not been saved. */
export const buildNewSessionDetails = (location, now) => ({
  name: '',
  hasCustomName: false,
  location,
  startAt: now,
  startOffsetMin: getPhoneOffset(now),
  endAt: null,
  endOffsetMin: null,
});

/**
 * Returns the definition of the session form: its `defaultValues`, its `schema`, and `buildResult`,
 * which converts validated values to session details.
 * @param {?{first: object, last: object}} biteTimeRange - Zoned times that the session
 *   must include; null when it has no bites.
 */
export const createSessionForm = (details, biteTimeRange, { clockFormat }) => ({
  defaultValues: {
    location: details.location,
    name: details.hasCustomName ? details.name : '',
    start: getStartTime(details),
    end: getEndTime(details),
  },
  schema: object({
    location: createLineSchema().required('Location required'),
    name: createLineSchema(MAX_NAME_LENGTH),
    start: createStartSchema(biteTimeRange, clockFormat),
    end: details.endAt === null ? mixed().nullable() : createEndSchema(biteTimeRange, clockFormat),
  }),
  buildResult: ({ name, location, start, end }) => ({
    name: name || getDefaultSessionName(location, start),
    hasCustomName: name !== '',
    location,
    startAt: start.time,
    startOffsetMin: start.utcOffsetMin,
    endAt: end?.time ?? null,
    endOffsetMin: end?.utcOffsetMin ?? null,
  }),
});
