import { DistanceUnit, getCmPerUnit } from '../../distance';
import { parseAmount } from './amounts';
import { Unit } from './units';

const CM_PER_UNIT = {
  ...Object.fromEntries(Object.values(DistanceUnit).map((unit) => [unit, getCmPerUnit(unit)])),
  [Unit.FEET]: 30.48,
};

/** Returns the whole centimeters in `cell`, or NaN. A bare number is in `defaultUnit`. */
export const parseDistance = (cell, defaultUnit) => {
  const amount = parseAmount(cell);
  return amount === null ? NaN : Math.round(amount.value * CM_PER_UNIT[amount.unit ?? defaultUnit]);
};
