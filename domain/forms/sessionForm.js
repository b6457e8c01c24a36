import { number, object } from 'yup';
import { getDefaultSessionName } from '../sessions';
import { formatDayAndTime, getEpochMinute } from '../time';
import { createLineSchema, createPastTimeSchema } from './fieldSchemas';

// A default name is an 80-character location followed by a date.
const MAX_NAME_LENGTH = 100;

const createStartSchema = (biteTimeRange, clockFormat) => {
  const schema = createPastTimeSchema('Start');
  if (biteTimeRange === null) {
    return schema;
  }
  const { firstCaughtAt } = biteTimeRange;
  return schema.test(
    'includes-bites',
    `Start can’t be after the bite on ${formatDayAndTime(firstCaughtAt, clockFormat)}`,
    (startAt) => getEpochMinute(startAt) <= getEpochMinute(firstCaughtAt),
  );
};

const createEndSchema = (biteTimeRange, clockFormat) => {
  const schema = createPastTimeSchema('End').test(
    'not-before-start',
    'End can’t be before the start',
    (endAt, { parent }) => getEpochMinute(endAt) >= getEpochMinute(parent.startAt),
  );
  if (biteTimeRange === null) {
    return schema;
  }
  const { lastCaughtAt } = biteTimeRange;
  return schema.test(
    'includes-bites',
    `End can’t be before the bite on ${formatDayAndTime(lastCaughtAt, clockFormat)}`,
    (endAt) => getEpochMinute(endAt) >= getEpochMinute(lastCaughtAt),
  );
};

/** Returns the details of a session that starts at `now` and has not been saved. */
export const buildNewSessionDetails = (location, now) => ({
  name: '',
  hasCustomName: false,
  location,
  startAt: now,
  endAt: null,
});

/**
 * Returns the definition of the session form: its `defaultValues`, its `schema`, and `buildResult`,
 * which converts validated values to session details.
 * @param {?{firstCaughtAt: number, lastCaughtAt: number}} biteTimeRange - Times that the session
 *   must include; null when it has no bites.
 */
export const createSessionForm = (details, biteTimeRange, { clockFormat }) => ({
  defaultValues: {
    location: details.location,
    name: details.hasCustomName ? details.name : '',
    startAt: details.startAt,
    endAt: details.endAt,
  },
  schema: object({
    location: createLineSchema().required('Location required'),
    name: createLineSchema(MAX_NAME_LENGTH),
    startAt: createStartSchema(biteTimeRange, clockFormat),
    endAt:
      details.endAt === null ? number().nullable() : createEndSchema(biteTimeRange, clockFormat),
  }),
  buildResult: ({ name, location, startAt, endAt }) => ({
    name: name || getDefaultSessionName(location, startAt),
    hasCustomName: name !== '',
    location,
    startAt,
    endAt,
  }),
});
