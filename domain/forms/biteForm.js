import { t } from '@lingui/core/macro';
import { boolean, mixed, number, object, string } from 'yup';
import { createDistanceSchema, formatDistanceInput } from '../distance';
import { MAX_COMMENT_LENGTH, MAX_WEIGHT_GRAMS, MIN_WEIGHT_GRAMS } from '../limits';
import {
  formatLogTime,
  getBiteLogTime,
  getLocalNoon,
  getSessionLogTimes,
  isEarlier,
  isInFuture,
  isInsideSession,
  isSameLogTime,
} from '../logTime';
import { getSetup } from '../setup';
import { formatSpecies } from '../species';
import { createWeightSchema, formatWeightInput, WeightUnit } from '../weight';
import { createLineSchema, createTextSchema, createTimeSchema } from './fieldSchemas';

const createOptionalWeightSchema = (weightUnit, storedWeightGrams) => {
  const rangeError =
    weightUnit === WeightUnit.KILOGRAMS ? t`Enter 0.01 to 60.00 kg` : t`Enter 1 oz to 132 lb 4 oz`;
  return createWeightSchema(weightUnit, storedWeightGrams)
    .min(MIN_WEIGHT_GRAMS, rangeError)
    .max(MAX_WEIGHT_GRAMS, rangeError);
};

const findCatchTimeError = (catchTime, session, clockFormat) => {
  const { start, end } = getSessionLogTimes(session);
  if (isInFuture(catchTime, Date.now())) {
    return t`Time can’t be in the future`;
  }
  if (isEarlier(catchTime, start)) {
    const startTime = formatLogTime(start, catchTime, clockFormat);
    return t`Time can’t be before the session’s start, ${startTime}`;
  }
  if (end !== null && isEarlier(end, catchTime)) {
    const endTime = formatLogTime(end, catchTime, clockFormat);
    return t`Time can’t be after the session’s end, ${endTime}`;
  }
  return null;
};

/**
 * Returns the text of each setup field of the bite form. A field is null until the user types in
 * it, and until then has the value of `inheritedSetup`, the setup of the bite's cast or rod.
 */
export const getSetupTexts = ({ inheritedSetup, ...values }, distanceUnit) => ({
  bait: values.bait ?? inheritedSetup.bait,
  hook: values.hook ?? inheritedSetup.hook,
  distance: values.distance ?? formatDistanceInput(inheritedSetup.distanceCm, distanceUnit),
  spot: values.spot ?? inheritedSetup.spot,
  swim: values.swim ?? inheritedSetup.swim,
});

/**
 * Returns the definition of the bite form for `bite`, which is new, a draft or saved:
 * - `defaultValues`, `schema`, and `buildResult`, which converts validated values to a bite.
 * - `draftSchema`, which accepts a landed fish without a weight.
 * - `buildPartialDraft(values)`, which keeps the valid fields of unvalidated values.
 * - `isTimeOptional`, whether the time of day may be unknown.
 * - `isOutsideSession`, which a wrong phone clock causes. An unedited time is valid even then.
 */
export const createBiteForm = ({ bite, session }, { weightUnit, distanceUnit, clockFormat }) => {
  const storedTime = getBiteLogTime(bite);

  const defaultValues = {
    rodId: bite.rodId,
    lost: bite.lost,
    weight: formatWeightInput(bite.weightGrams, weightUnit),
    catchTime: storedTime,
    species: formatSpecies(bite.species),
    photoFileName: bite.photoFileName,
    pickedPhotoUri: null,
    comment: bite.comment,
    inheritedSetup: getSetup(bite),
    bait: null,
    hook: null,
    distance: null,
    spot: null,
    swim: null,
  };

  const fillSetupTexts = (values) => ({ ...values, ...getSetupTexts(values, distanceUnit) });

  const optionalWeightSchema = createOptionalWeightSchema(weightUnit, bite.weightGrams);

  const draftSchema = object({
    rodId: string().required(),
    lost: boolean().required(),
    weight: optionalWeightSchema,
    catchTime: createTimeSchema(({ catchTime }) =>
      isSameLogTime(catchTime, storedTime)
        ? null
        : findCatchTimeError(catchTime, session, clockFormat),
    ),
    species: createLineSchema().required(t`Species required`),
    photoFileName: string().nullable(),
    pickedPhotoUri: string().nullable(),
    comment: createTextSchema(MAX_COMMENT_LENGTH),
    inheritedSetup: mixed(),
    bait: createLineSchema(),
    hook: createLineSchema(),
    distance: number().when('inheritedSetup', ([{ distanceCm }]) =>
      createDistanceSchema(distanceUnit, distanceCm).nullable(),
    ),
    spot: createLineSchema(),
    swim: createLineSchema(),
  }).transform(fillSetupTexts);

  const schema = draftSchema.shape({
    weight: optionalWeightSchema.when('lost', {
      is: false,
      then: (weightSchema) => weightSchema.required(t`Weight required`),
    }),
  });

  const buildResult = ({ weight, distance, catchTime, inheritedSetup, ...fields }) => {
    const { time, utcOffsetMin } = catchTime.isDateOnly ? getLocalNoon(catchTime) : catchTime;
    return {
      ...bite,
      ...fields,
      // An unedited field displays a translation of the stored species.
      species: fields.species === defaultValues.species ? bite.species : fields.species,
      caughtAt: time,
      utcOffsetMin,
      hasTime: !catchTime.isDateOnly,
      weightGrams: weight,
      distanceCm: distance,
    };
  };

  const castFieldOrDefault = (name, values) => {
    try {
      return draftSchema.validateSyncAt(name, fillSetupTexts(values));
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

  return {
    defaultValues,
    schema,
    draftSchema,
    buildResult,
    buildPartialDraft,
    isTimeOptional: session.isAddedAfterwards || !bite.hasTime,
    isOutsideSession: !isInsideSession(storedTime, session, Date.now()),
  };
};
