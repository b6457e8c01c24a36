import { startOfDay } from 'date-fns/startOfDay';
import { array, boolean, number, object, string } from 'yup';
import { parseWholeNumber } from './numbers';
import { createWeightSchema, formatWeightInput } from './weight';

const MAX_BOUND = 1e12;

const countSchema = number()
  .nullable()
  .transform((_, text) => parseWholeNumber(text))
  .typeError('Use a whole number, like 3');

const createMinimumSchema = (schema) => schema.max(MAX_BOUND, 'Enter a smaller number');

const createMaximumSchema = (schema, minimumName) =>
  createMinimumSchema(schema).test('range', 'Min can’t be above max', (maximum, { parent }) => {
    const isBelowMinimum = maximum !== null && maximum < parent[minimumName];
    return !isBelowMinimum;
  });

const toDateSchema = number()
  .nullable()
  .test(
    'range',
    'The first date can’t be after the last',
    (toDate, { parent: { fromDate } }) =>
      toDate === null || fromDate === null || startOfDay(fromDate) <= startOfDay(toDate),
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
    fromDate: number().nullable(),
    toDate: toDateSchema,
    minWeight: createMinimumSchema(createWeightSchema(weightUnit, filters.minWeightGrams)),
    maxWeight: createMaximumSchema(
      createWeightSchema(weightUnit, filters.maxWeightGrams),
      'minWeight',
    ),
    minBiteCount: createMinimumSchema(countSchema),
    maxBiteCount: createMaximumSchema(countSchema, 'minBiteCount'),
  }),
  buildResult: ({ minWeight, maxWeight, ...fields }) => ({
    ...fields,
    minWeightGrams: minWeight,
    maxWeightGrams: maxWeight,
  }),
});
