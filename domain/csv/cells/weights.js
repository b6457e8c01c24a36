import { getTextKey } from '../../text';
import { GRAMS_PER_KILOGRAM, GRAMS_PER_OUNCE, OUNCES_PER_POUND } from '../../weight';
import { parseAmount } from './amounts';
import { Unit } from './units';

/** What the digits after the separator mean in "22.04" pounds. */
export const PoundNotation = Object.freeze({ DECIMAL: 'decimal', OUNCES: 'ounces' });

const POUNDS_AND_OUNCES_PATTERN =
  /^(\d+) ?(?:lbs?|pounds?)\.?,? ?(\d{1,2}(?:[.,]\d+)?) ?(?:ozs?|ounces?)?\.?$/;
// As written in France: "12kg400".
const KILOGRAMS_AND_GRAMS_PATTERN = /^(\d+) ?kg ?(\d{3}) ?g?$/;
const THOUSANDS_GROUP_LENGTH = 3;

const convertPounds = (pounds, ounces) =>
  ounces < OUNCES_PER_POUND ? (pounds * OUNCES_PER_POUND + ounces) * GRAMS_PER_OUNCE : NaN;

/** Returns whether the digits of `fraction` can be a number of ounces. */
export const canBeOunces = (fraction) =>
  fraction.length <= 2 && Number(fraction) < OUNCES_PER_POUND;

const convertPoundAmount = ({ value, fraction }, { poundNotation, hasPaddedOunces }) => {
  if (poundNotation !== PoundNotation.OUNCES) {
    return convertPounds(value, 0);
  }
  // Beside "22.04", "22.1" is "22.10" whose last zero a spreadsheet has dropped.
  const ounces = hasPaddedOunces && fraction === '1' ? 10 : Number(fraction);
  return convertPounds(Math.trunc(value), ounces);
};

const convertAmount = (amount, format) => {
  switch (amount.unit ?? format.weightUnit) {
    case Unit.KILOGRAMS:
      return amount.value * GRAMS_PER_KILOGRAM;
    case Unit.GRAMS:
      // No scale shows milligrams, so the separator in "12,400 g" groups thousands.
      return amount.fraction.length === THOUSANDS_GROUP_LENGTH
        ? amount.value * GRAMS_PER_KILOGRAM
        : amount.value;
    case Unit.POUNDS:
      return convertPoundAmount(amount, format);
    case Unit.OUNCES:
      return amount.value * GRAMS_PER_OUNCE;
    default:
      return NaN;
  }
};

const parseTwoUnits = (cell) => {
  const text = getTextKey(cell);
  const imperialMatch = POUNDS_AND_OUNCES_PATTERN.exec(text);
  if (imperialMatch !== null) {
    return convertPounds(Number(imperialMatch[1]), parseAmount(imperialMatch[2]).value);
  }
  const metricMatch = KILOGRAMS_AND_GRAMS_PATTERN.exec(text);
  if (metricMatch !== null) {
    return Number(metricMatch[1]) * GRAMS_PER_KILOGRAM + Number(metricMatch[2]);
  }
  return NaN;
};

/**
 * Returns the whole grams in `cell`, or NaN when it is not one weight.
 * @param {object} format - From `resolveFormat`.
 */
export const parseWeight = (cell, format) => {
  const amount = parseAmount(cell);
  return Math.round(amount === null ? parseTwoUnits(cell) : convertAmount(amount, format));
};

const parseValueInUnit = (cell, unit) => {
  const amount = parseAmount(cell || '0');
  return amount !== null && (amount.unit ?? unit) === unit ? amount.value : NaN;
};

/** Returns the whole grams in a cell of whole pounds and a cell of ounces, or NaN. */
export const parsePoundsAndOunces = (poundsCell, ouncesCell) => {
  const pounds = parseValueInUnit(poundsCell, Unit.POUNDS);
  const ounces = parseValueInUnit(ouncesCell, Unit.OUNCES);
  return Number.isInteger(pounds) ? Math.round(convertPounds(pounds, ounces)) : NaN;
};
