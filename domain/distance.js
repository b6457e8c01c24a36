import { number } from 'yup';
import { parseDecimal, parseWholeNumber } from './numbers';
import { formatCount } from './text';

export const DistanceUnit = Object.freeze({ METERS: 'm', YARDS: 'yd', WRAPS: 'wraps' });

export const MIN_DISTANCE_CM = 100;
export const MAX_DISTANCE_CM = 30_000;

/**
 * `step` is the smallest amount that is entered or displayed, and `bandWidth` is the amount that
 * one distance band in Stats spans. A wrap is 12 ft.
 */
const UNIT_DEFINITIONS = {
  [DistanceUnit.METERS]: {
    cmPerUnit: 100,
    step: 1,
    bandWidth: 20,
    formatError: 'Use whole meters, like 85',
  },
  [DistanceUnit.YARDS]: {
    cmPerUnit: 91.44,
    step: 1,
    bandWidth: 20,
    formatError: 'Use whole yards, like 90',
  },
  [DistanceUnit.WRAPS]: {
    cmPerUnit: 365.76,
    step: 0.25,
    bandWidth: 5,
    formatError: 'Use quarter wraps, like 16 or 16.25',
  },
};

export const getCmPerUnit = (unit) => UNIT_DEFINITIONS[unit].cmPerUnit;

/** Converts `distanceCm` to the nearest step of `unit`. */
export const convertDistance = (distanceCm, unit) => {
  const { cmPerUnit, step } = UNIT_DEFINITIONS[unit];
  return Math.round(distanceCm / cmPerUnit / step) * step;
};

/** Formats as "85 m", "93 yd" or "23.25 wraps", and an unknown distance, null, as "". */
export const formatDistance = (distanceCm, unit) => {
  if (distanceCm === null) {
    return '';
  }
  const amount = convertDistance(distanceCm, unit);
  return unit === DistanceUnit.WRAPS ? formatCount(amount, 'wrap') : `${amount} ${unit}`;
};

/**
 * Returns the constants of `bandIndex = floor((distanceCm + roundingCm) / bandWidthCm)`. The
 * rounding term puts a distance in the band of its displayed value.
 */
export const getDistanceBandScale = (unit) => {
  const { cmPerUnit, step, bandWidth } = UNIT_DEFINITIONS[unit];
  return { roundingCm: (step * cmPerUnit) / 2, bandWidthCm: bandWidth * cmPerUnit };
};

/** Formats as "Under 20 m" or "80–99 m". */
export const formatDistanceBand = (bandIndex, unit) => {
  const { step, bandWidth } = UNIT_DEFINITIONS[unit];
  const minimum = bandIndex * bandWidth;
  return bandIndex === 0
    ? `Under ${bandWidth} ${unit}`
    : `${minimum}–${minimum + bandWidth - step} ${unit}`;
};

/** Returns the text of a distance field for `distanceCm`, which may be null. */
export const formatDistanceInput = (distanceCm, unit) =>
  distanceCm === null ? '' : String(convertDistance(distanceCm, unit));

/** Returns centimeters, null when `text` is blank, or NaN when it is malformed. */
const parseDistanceInput = (text, unit) => {
  const { cmPerUnit, step } = UNIT_DEFINITIONS[unit];
  const amount = unit === DistanceUnit.WRAPS ? parseDecimal(text) : parseWholeNumber(text);
  if (amount === null) {
    return null;
  }
  return amount % step === 0 ? Math.round(amount * cmPerUnit) : NaN;
};

const formatRangeError = (unit) => {
  const { cmPerUnit, step } = UNIT_DEFINITIONS[unit];
  const minimum = Math.ceil(MIN_DISTANCE_CM / cmPerUnit / step) * step;
  const maximum = Math.floor(MAX_DISTANCE_CM / cmPerUnit / step) * step;
  return `Enter ${minimum} to ${maximum} ${unit}`;
};

/**
 * Returns the schema that casts a distance field to centimeters. Unedited text casts to
 * `storedDistanceCm`, so that rounding for display never changes a stored value.
 */
export const createDistanceSchema = (unit, storedDistanceCm) =>
  number()
    .transform((_, text) =>
      text === formatDistanceInput(storedDistanceCm, unit)
        ? storedDistanceCm
        : parseDistanceInput(text, unit),
    )
    .typeError(UNIT_DEFINITIONS[unit].formatError)
    .required('Distance required')
    .min(MIN_DISTANCE_CM, formatRangeError(unit))
    .max(MAX_DISTANCE_CM, formatRangeError(unit));
