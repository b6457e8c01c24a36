import { t } from '@lingui/core/macro';
import { array, boolean, number, object, string } from 'yup';
import { parseWholeNumber } from '../numbers';
import { createWeightSchema, formatWeightInput, getRoundingRange } from '../weight';
import { createToDateSchema } from './dateRangeSchema';

const MAX_BOUND = 1e12;

const getRangeError = () => t`Min can’t be above max`;

const createCountSchema = () =>
  number()
    .nullable()
    .transform((_, text) => parseWholeNumber(text))
    .typeError(t`Use a whole number, like 3`);

const createBoundSchema = (schema) => schema.max(MAX_BOUND, t`Enter a smaller number`);

const createMaxCountSchema = () =>
  createBoundSchema(createCountSchema()).test(
    'range',
    getRangeError(),
    (maxCount, { parent: { minBiteCount } }) => {
      const isBelowMinimum = maxCount !== null && maxCount < minBiteCount;
      return !isBelowMinimum;
    },
  );

// Two weights that are displayed as equal can differ in grams when one was entered in another unit.
const createMaxWeightSchema = (weightUnit, storedGrams) =>
  createBoundSchema(createWeightSchema(weightUnit, storedGrams)).test(
    'range',
    getRangeError(),
    (maxWeight, { parent: { minWeight } }) => {
      const isBelowMinimum =
        maxWeight !== null && getRoundingRange(maxWeight, weightUnit).maxGrams < minWeight;
      return !isBelowMinimum;
    },
  );

/**
 * Returns the definition of the History filter form: its `defaultValues`, its `schema`, and
 * `buildResult`, which converts validated values to filters.
 */
export const createFilterForm = (filters, { weightUnit }) => ({
  defaultValues: {
    locationKeys: filters.locationKeys,
    hasBites: filters.hasBites,
    hasPhotos: filters.hasPhotos,
    fromDate: filters.fromDate,
    toDate: filters.toDate,
    minWeight: formatWeightInput(filters.minWeightGrams, weightUnit),
    maxWeight: formatWeightInput(filters.maxWeightGrams, weightUnit),
    minBiteCount: String(filters.minBiteCount ?? ''),
    maxBiteCount: String(filters.maxBiteCount ?? ''),
  },
  schema: object({
    locationKeys: array(string()),
    hasBites: boolean(),
    hasPhotos: boolean(),
    fromDate: string().nullable(),
    toDate: createToDateSchema(),
    minWeight: createBoundSchema(createWeightSchema(weightUnit, filters.minWeightGrams)),
    maxWeight: createMaxWeightSchema(weightUnit, filters.maxWeightGrams),
    minBiteCount: createBoundSchema(createCountSchema()),
    maxBiteCount: createMaxCountSchema(),
  }),
  buildResult: ({ minWeight, maxWeight, ...fields }) => ({
    ...fields,
    minWeightGrams: minWeight,
    maxWeightGrams: maxWeight,
  }),
});
