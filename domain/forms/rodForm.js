import { t } from '@lingui/core/macro';
import { number, object } from 'yup';
import { createDistanceSchema, formatDistanceInput } from '../distance';
import { parseWholeNumber } from '../numbers';
import { isSessionActive } from '../sessions';
import { createLineSchema } from './fieldSchemas';

const INTERVAL_RANGE = { minMinutes: 1, maxMinutes: 600 };

export const SUGGESTED_INTERVAL_MINUTES = [15, 30, 45, 60, 120, 240];

const createIntervalSchema = () => {
  const { minMinutes, maxMinutes } = INTERVAL_RANGE;
  const rangeError = t`Enter ${minMinutes} to ${maxMinutes} min`;
  return number()
    .transform((_, text) => parseWholeNumber(text))
    .typeError(t`Use whole minutes, like 45`)
    .required(t`Interval required`)
    .min(minMinutes, rangeError)
    .max(maxMinutes, rangeError);
};

/**
 * Returns the definition of the rod form: its `defaultValues`, its `schema`, and `buildResult`,
 * which converts validated values to a rod setup. Distance and interval are required only while
 * `session` is active.
 */
export const createRodForm = ({ setup, session }, { distanceUnit }) => {
  const distanceSchema = createDistanceSchema(distanceUnit, setup.distanceCm);
  const intervalSchema = createIntervalSchema();
  const isActive = isSessionActive(session);

  return {
    defaultValues: {
      bait: setup.bait,
      hook: setup.hook,
      distance: formatDistanceInput(setup.distanceCm, distanceUnit),
      interval: String(setup.intervalMin ?? ''),
      spot: setup.spot,
    },
    schema: object({
      bait: createLineSchema(),
      hook: createLineSchema(),
      distance: isActive ? distanceSchema : distanceSchema.nullable(),
      interval: isActive ? intervalSchema : intervalSchema.nullable(),
      spot: createLineSchema(),
    }),
    buildResult: ({ distance, interval, ...texts }) => ({
      ...texts,
      distanceCm: distance,
      intervalMin: interval,
    }),
  };
};
