import { plural, t } from '@lingui/core/macro';
import { number } from 'yup';
import { formatNumber, parseDecimal, parseWholeNumber } from './numbers';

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
  },
  [DistanceUnit.YARDS]: {
    cmPerUnit: 91.44,
    step: 1,
    bandWidth: 20,
  },
  [DistanceUnit.WRAPS]: {
    cmPerUnit: 365.76,
    step: 0.25,
    bandWidth: 5,
  },
};

export const getCmPerUnit = (unit) => UNIT_DEFINITIONS[unit].cmPerUnit;

/** Converts `distanceCm` to the nearest step of `unit`. */
export const convertDistance = (distanceCm, unit) => {
  const { cmPerUnit, step } = UNIT_DEFINITIONS[unit];
  return Math.round(distanceCm / cmPerUnit / step) * step;
};

const formatAmount = (amount, unit) =>
  unit === DistanceUnit.WRAPS
    ? plural(amount, { one: '# wrap', other: '# wraps' })
    : `${amount} ${unit}`;

/** Returns the text beside a distance input. */
export const formatDistanceUnit = (unit) => (unit === DistanceUnit.WRAPS ? t`wraps` : unit);

/** Formats as "85 m", "93 yd" or "23.25 wraps", and an unknown distance, null, as "". */
export const formatDistance = (distanceCm, unit) => {
  if (distanceCm === null) {
    return '';
  }
  return formatAmount(convertDistance(distanceCm, unit), unit);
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
  const distance = formatAmount(bandWidth, unit);
  return bandIndex === 0
    ? t`Under ${distance}`
    : `${formatNumber(minimum)}–${formatAmount(minimum + bandWidth - step, unit)}`;
};

/** Returns the text of a distance field for `distanceCm`, which may be null. */
export const formatDistanceInput = (distanceCm, unit) =>
  distanceCm === null ? '' : formatNumber(convertDistance(distanceCm, unit));

/** Returns centimeters, null when `text` is blank, or NaN when it is malformed. */
const parseDistanceInput = (text, unit) => {
  const { cmPerUnit, step } = UNIT_DEFINITIONS[unit];
  const amount = unit === DistanceUnit.WRAPS ? parseDecimal(text) : parseWholeNumber(text);
  if (amount === null) {
    return null;
  }
  return amount % step === 0 ? Math.round(amount * cmPerUnit) : NaN;
};

const getFormatError = (unit) =>
  ({
    [DistanceUnit.METERS]: t`Use whole meters, like 85`,
    [DistanceUnit.YARDS]: t`Use whole yards, like 90`,
    [DistanceUnit.WRAPS]: t`Use quarter wraps, like 16 or 16.25`,
  })[unit];

const formatRangeError = (unit) => {
  const { cmPerUnit, step } = UNIT_DEFINITIONS[unit];
  const minimum = formatNumber(Math.ceil(MIN_DISTANCE_CM / cmPerUnit / step) * step);
  const maximumDistance = formatAmount(Math.floor(MAX_DISTANCE_CM / cmPerUnit / step) * step, unit);
  return t`Enter ${minimum} to ${maximumDistance}`;
};

/**
 * Returns the schema that casts a distance field to centimeters. Unedited text casts to
 * `storedDistanceCm`, so that rounding for display never changes a stored value.
 */
export const createDistanceSchema = (unit, storedDistanceCm) => {
  const storedText = formatDistanceInput(storedDistanceCm, unit);
  return number()
    .transform((_, text) =>
      text === storedText ? storedDistanceCm : parseDistanceInput(text, unit),
    )
    .typeError(getFormatError(unit))
    .required(t`Distance required`)
    .min(MIN_DISTANCE_CM, formatRangeError(unit))
    .max(MAX_DISTANCE_CM, formatRangeError(unit));
};
