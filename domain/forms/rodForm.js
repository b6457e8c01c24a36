import { number, object } from 'yup';
import { createDistanceSchema, formatDistanceInput } from '../distance';
import { parseWholeNumber } from '../numbers';
import { createLineSchema } from './fieldSchemas';

const MIN_INTERVAL_MINUTES = 1;
const MAX_INTERVAL_MINUTES = 600;
const INTERVAL_RANGE_ERROR = `Enter ${MIN_INTERVAL_MINUTES} to ${MAX_INTERVAL_MINUTES} min`;

export const SUGGESTED_INTERVAL_MINUTES = [15, 30, 45, 60, 120, 240];

const intervalSchema = number()
  .transform((_, text) => parseWholeNumber(text))
  .typeError('Use whole minutes, like 45')
  .required('Interval required')
  .min(MIN_INTERVAL_MINUTES, INTERVAL_RANGE_ERROR)
  .max(MAX_INTERVAL_MINUTES, INTERVAL_RANGE_ERROR);

/**
 * Returns the definition of the rod form: its `defaultValues`, its `schema`, and `buildResult`,
 * which converts validated values to a rod setup.
 */
export const createRodForm = (setup, { distanceUnit }) => ({
  defaultValues: {
    bait: setup.bait,
    hook: setup.hook,
    distance: formatDistanceInput(setup.distanceCm, distanceUnit),
    interval: String(setup.intervalMin),
  },
  schema: object({
    bait: createLineSchema(),
    hook: createLineSchema(),
    distance: createDistanceSchema(distanceUnit, setup.distanceCm),
    interval: intervalSchema,
  }),
  buildResult: ({ bait, hook, distance, interval }) => ({
    bait,
    hook,
    distanceCm: distance,
    intervalMin: interval,
  }),
});
