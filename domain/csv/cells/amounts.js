import { getTextKey } from '../../text';
import { findUnit } from './units';

const AMOUNT_PATTERN = /^(\d{1,3} \d{3}|\d*)(?:[.,](\d*))? ?(?:([a-z]+)\.?)?$/;

/**
 * Parses one number with an optional unit, such as "12,4 kg". Returns null for any other text, else
 * `{ value, fraction, unit }`. `fraction` is the digits after the separator; `unit` may be null.
 */
export const parseAmount = (cell) => {
  const match = AMOUNT_PATTERN.exec(getTextKey(cell));
  if (match === null) {
    return null;
  }
  const [, whole, fraction = '', unitWord] = match;
  const value = Number(`${whole.replace(' ', '')}.${fraction}`);
  const unit = findUnit(unitWord);
  const hasUnknownUnit = unitWord !== undefined && unit === null;
  return Number.isNaN(value) || hasUnknownUnit ? null : { value, fraction, unit };
};
