// Unicode defines no decomposition for these characters.
const ASCII_EQUIVALENTS = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '‘': "'",
  '’': "'",
};
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTERS = /[^ -~]/g;
const NUMBER_WITH_UNIT = /\d (lb \d+ oz|kg|lb|oz|mm|m|yd|min|h|MB)\b/g;
const SORT_KEY_DIGIT_COUNT = 12;

/** Trims `text` and replaces each run of whitespace with one space. */
export const collapseWhitespace = (text) => text.trim().replace(/\s+/g, ' ');

/** Returns `text` as it is stored: trimmed, with each accent composed into its letter. */
export const normalizeText = (text) => text.trim().normalize('NFC');

export const countCodePoints = (text) => [...text].length;

/** Returns a key that is equal for texts that differ only in case, accents or spacing. */
export const getTextKey = (text) =>
  collapseWhitespace(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => ASCII_EQUIVALENTS[character] ?? character);

/** Returns a key whose binary order is the natural order: "Lake 2" precedes "Lake 10". */
export const getSortKey = (text) =>
  getTextKey(text).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));

export const isSameText = (firstText, secondText) =>
  getTextKey(firstText) === getTextKey(secondText);

/** Returns whether `text` contains `searchText`, ignoring case, accents and spacing. */
export const containsText = (text, searchText) => getTextKey(text).includes(getTextKey(searchText));

/** Joins `{ value, unit }` parts, such as "27 lb 5 oz". `unit` is optional. */
export const formatQuantity = (parts) =>
  parts.map(({ value, unit }) => (unit ? `${value} ${unit}` : value)).join(' ');

/** Puts no-break spaces into each quantity in `text`, such as "12.40 kg" or "27 lb 5 oz". */
export const preventUnitBreaks = (text) =>
  text.replace(NUMBER_WITH_UNIT, (quantity) => quantity.replace(/ /g, '\u00a0'));

/** Joins the non-empty `details` with a middle dot. */
export const joinDetails = (details) => details.filter(Boolean).join(' · ');
