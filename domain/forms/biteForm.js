import { boolean, number, object, string } from 'yup';
import { getTackle } from '../bites';
import { createDistanceSchema, formatDistanceInput } from '../distance';
import { getEpochMinute } from '../time';
import { formatDayAndTime } from '../timeFormats';
import { createWeightSchema, formatWeightInput, WeightUnit } from '../weight';
import { getCatchTime, getEndTime, getStartTime } from '../zonedTime';
import { createLineSchema, createPastTimeSchema, createTextSchema } from './fieldSchemas';

export const MAX_COMMENT_LENGTH = 280;

const MIN_WEIGHT_GRAMS = 10;
const MAX_WEIGHT_GRAMS = 60_000;
const WEIGHT_RANGE_ERRORS = {
  [WeightUnit.KILOGRAMS]: 'Enter 0.01 to 60.00 kg',
  [WeightUnit.POUNDS]: 'Enter 1 oz to 132 lb 4 oz',
};

const createCatchTimeSchema = (session, clockFormat) => {
  const { startAt, endAt } = session;
  const schema = createPastTimeSchema('Time').test(
    'not-before-start',
    `Time can’t be before the session’s start, ${formatDayAndTime(getStartTime(session), clockFormat)}`,
    ({ time }) => getEpochMinute(time) >= getEpochMinute(startAt),
  );
  if (endAt === null) {
    return schema;
  }
  return schema.test(
    'not-after-end',
    `Time can’t be after the session’s end, ${formatDayAndTime(getEndTime(session), clockFormat)}`,
    ({ time }) => getEpochMinute(time) <= getEpochMinute(endAt),
  );
};

/**
 * Returns the definition of the bite form for `bite`, which is new, a draft or saved:
 * - `defaultValues`, `schema`, and `buildResult`, which converts validated values to a bite.
 * - `draftSchema`, which accepts a landed fish without a weight.
 * - `buildPartialDraft(values)`, which keeps the valid fields of unvalidated values.
 * - `getTackleValues(rodId)`, the bait, hook and distance fields after a move to that rod.
 */
export const createBiteForm = (
  { bite, session, rods },
  { weightUnit, distanceUnit, clockFormat },
) => {
  // The rod may have been edited since the bite, so only a move takes the rod's current tackle.
  const getTackleOnRod = (rodId) =>
    getTackle(rodId === bite.rodId ? bite : rods.find((rod) => rod.id === rodId));

  const getTackleValues = (rodId) => {
    const { bait, hook, distanceCm } = getTackleOnRod(rodId);
    return { bait, hook, distance: formatDistanceInput(distanceCm, distanceUnit) };
  };

  const defaultValues = {
    rodId: bite.rodId,
    lost: bite.lost,
    weight: formatWeightInput(bite.weightGrams, weightUnit),
    catchTime: getCatchTime(bite),
    species: bite.species,
    photoFileName: bite.photoFileName,
    pickedPhotoUri: null,
    comment: bite.comment,
    ...getTackleValues(bite.rodId),
  };

  const optionalWeightSchema = createWeightSchema(weightUnit, bite.weightGrams)
    .min(MIN_WEIGHT_GRAMS, WEIGHT_RANGE_ERRORS[weightUnit])
    .max(MAX_WEIGHT_GRAMS, WEIGHT_RANGE_ERRORS[weightUnit]);

  const draftSchema = object({
    rodId: string().required(),
    lost: boolean().required(),
    weight: optionalWeightSchema,
    catchTime: createCatchTimeSchema(session, clockFormat),
    species: createLineSchema().required('Species required'),
    photoFileName: string().nullable(),
    pickedPhotoUri: string().nullable(),
    comment: createTextSchema(MAX_COMMENT_LENGTH),
    bait: createLineSchema(),
    hook: createLineSchema(),
    distance: number().when('rodId', ([rodId]) =>
      createDistanceSchema(distanceUnit, getTackleOnRod(rodId).distanceCm),
    ),
  });

  const schema = draftSchema.shape({
    weight: optionalWeightSchema.when('lost', {
      is: false,
      then: (weightSchema) => weightSchema.required('Weight required'),
    }),
  });

  const buildResult = ({ weight, distance, catchTime, ...fields }) => ({
    ...bite,
    ...fields,
    caughtAt: catchTime.time,
    utcOffsetMin: catchTime.utcOffsetMin,
    weightGrams: weight,
    distanceCm: distance,
  });

  const castFieldOrDefault = (name, values) => {
    try {
      return draftSchema.validateSyncAt(name, values);
    } catch {
      return draftSchema.cast(defaultValues)[name];
    }
  };

  const buildPartialDraft = (values) =>
    buildResult(
      Object.fromEntries(
        Object.keys(values).map((name) => [name, castFieldOrDefault(name, values)]),
      ),
    );

  return { defaultValues, schema, draftSchema, buildResult, buildPartialDraft, getTackleValues };
};
