import { DistanceUnit } from '../../distance';
import { WeightUnit } from '../../weight';

/** The units that a file can use: those of the app, and three more. */
export const Unit = Object.freeze({
  ...WeightUnit,
  ...DistanceUnit,
  GRAMS: 'g',
  OUNCES: 'oz',
  FEET: 'ft',
});

// "Pfund" and "livre" are absent: anglers use each for 500 g as well as for the English pound.
const UNIT_WORDS = {
  [Unit.KILOGRAMS]: 'kg kgs kilo kilos kilogram kilograms kilogramm kilogrammes kilogramy',
  [Unit.GRAMS]: 'g gr gram grams gramm grammes gramy',
  [Unit.POUNDS]: 'lb lbs pound pounds',
  [Unit.OUNCES]: 'oz ozs ounce ounces',
  [Unit.METERS]: 'm meter meters metre metres metry metrow',
  [Unit.YARDS]: 'yd yds yard yards',
  [Unit.WRAPS]: 'wrap wraps',
  [Unit.FEET]: 'ft feet',
};

const UNITS_BY_WORD = new Map(
  Object.entries(UNIT_WORDS).flatMap(([unit, words]) =>
    words.split(' ').map((word) => [word, unit]),
  ),
);

/** Returns the Unit that the lowercase `word` names, or null. */
export const findUnit = (word) => UNITS_BY_WORD.get(word) ?? null;
