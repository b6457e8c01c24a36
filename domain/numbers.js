import { formats } from '@lingui/core';
import { getActiveLanguage, LANGUAGES } from './language';

const WHOLE_NUMBER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;

const parseNumber = (text, pattern) => {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  return pattern.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
};

/** Parses digits. Returns null when `text` is blank and NaN when it is malformed. */
export const parseWholeNumber = (text) => parseNumber(text, WHOLE_NUMBER_PATTERN);

/**
 * Parses a number with at most two decimals after a point or a comma. Returns null when `text` is
 * blank and NaN when it is malformed.
 */
export const parseDecimal = (text) => parseNumber(text, DECIMAL_PATTERN);

/** Formats `value` in the active language. `options` are those of `Intl.NumberFormat`. */
export const formatNumber = (value, options) =>
  formats.number(LANGUAGES[getActiveLanguage()].numberLocale, value, options);

/** Formats 1234 as "1,234". */
export const formatInteger = (value) => formatNumber(value);

/** Formats 1234.5 as "1,234.50". */
export const formatDecimal = (value) => formatNumber(value, { minimumFractionDigits: 2 });
