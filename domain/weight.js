import { t } from '@lingui/core/macro';
import { number } from 'yup';
import {
  formatDecimal,
  formatInteger,
  formatNumber,
  parseDecimal,
  parseWholeNumber,
} from './numbers';
import { formatQuantity } from './text';

export const WeightUnit = Object.freeze({ KILOGRAMS: 'kg', POUNDS: 'lb' });

export const GRAMS_PER_KILOGRAM = 1000;
export const GRAMS_PER_OUNCE = 28.349523125;
export const OUNCES_PER_POUND = 16;

/** The smallest displayed difference between two weights. */
export const GRAMS_PER_STEP = { [WeightUnit.KILOGRAMS]: 10, [WeightUnit.POUNDS]: GRAMS_PER_OUNCE };

const getFormatError = (unit) =>
  unit === WeightUnit.KILOGRAMS
    ? t`Use a number with up to 2 decimals, like 12.40`
    : t`Use whole pounds and 0 to 15 ounces`;

/** Converts `grams` to kilograms, rounded to two decimals. */
export const convertToKilograms = (grams) => Math.round(grams / 10) / 100;

/** Converts `grams` to whole pounds and ounces. Rounding before the split rules out "16 oz". */
export const convertToPoundsAndOunces = (grams) => {
  const totalOunces = Math.round(grams / GRAMS_PER_OUNCE);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: totalOunces % OUNCES_PER_POUND,
  };
};

/** Returns the inclusive range of grams that is displayed as the same weight as `grams`. */
export const getRoundingRange = (grams, unit) => {
  const gramsPerStep = GRAMS_PER_STEP[unit];
  const stepCount = Math.round(grams / gramsPerStep);
  return {
    minGrams: Math.ceil((stepCount - 0.5) * gramsPerStep),
    maxGrams: Math.ceil((stepCount + 0.5) * gramsPerStep) - 1,
  };
};

/** Returns the displayed weight as `{ value, unit }` parts: one for kg, one or two for lb and oz. */
export const getWeightParts = (grams, unit) => {
  if (unit === WeightUnit.KILOGRAMS) {
    return [{ value: formatDecimal(convertToKilograms(grams)), unit: 'kg' }];
  }
  const { pounds, ounces } = convertToPoundsAndOunces(grams);
  const poundsPart = { value: formatInteger(pounds), unit: 'lb' };
  const ouncesPart = { value: String(ounces), unit: 'oz' };
  return pounds === 0 && ounces > 0 ? [ouncesPart] : [poundsPart, ouncesPart];
};

/** Formats as "12.40 kg", "27 lb 5 oz" or "12 oz". */
export const formatWeight = (grams, unit) => formatQuantity(getWeightParts(grams, unit));

/**
 * Returns the value of a weight field for `grams`, which may be null. `amount` is the text in
 * kilograms or pounds; `ounces` is blank for kilograms.
 */
export const formatWeightInput = (grams, unit) => {
  if (grams === null) {
    return { amount: '', ounces: '' };
  }
  if (unit === WeightUnit.KILOGRAMS) {
    const options = { minimumFractionDigits: 2, useGrouping: false };
    return { amount: formatNumber(convertToKilograms(grams), options), ounces: '' };
  }
  const { pounds, ounces } = convertToPoundsAndOunces(grams);
  return { amount: String(pounds), ounces: String(ounces) };
};

const parseKilograms = (input) => {
  const kilograms = parseDecimal(input.amount);
  return kilograms === null ? null : Math.round(kilograms * GRAMS_PER_KILOGRAM);
};

// Decimal pounds are rejected: anglers write "20.08" for 20 lb 8 oz, so the input is ambiguous.
const parsePoundsAndOunces = (input) => {
  const pounds = parseWholeNumber(input.amount);
  const ounces = parseWholeNumber(input.ounces);
  if (pounds === null && ounces === null) {
    return null;
  }
  if (ounces >= OUNCES_PER_POUND) {
    return NaN;
  }
  const totalOunces = (pounds ?? 0) * OUNCES_PER_POUND + (ounces ?? 0);
  return Math.round(totalOunces * GRAMS_PER_OUNCE);
};

/**
 * Returns the schema that casts a weight field to grams, or to null when it is blank. An unedited
 * field casts to `storedGrams`, so that rounding for display never changes a stored value.
 */
export const createWeightSchema = (unit, storedGrams) => {
  const storedInput = formatWeightInput(storedGrams, unit);
  const parseInput = unit === WeightUnit.KILOGRAMS ? parseKilograms : parsePoundsAndOunces;
  return number()
    .nullable()
    .transform((_, input) => {
      const isUnedited = input.amount === storedInput.amount && input.ounces === storedInput.ounces;
      return isUnedited ? storedGrams : parseInput(input);
    })
    .typeError(getFormatError(unit));
};
