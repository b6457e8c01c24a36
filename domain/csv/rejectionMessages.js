import { t } from '@lingui/core/macro';
import { formatDistance, MAX_DISTANCE_CM, MIN_DISTANCE_CM } from '../distance';
import { MAX_WEIGHT_GRAMS } from '../limits';
import { MAX_ROD_COUNT } from '../rods';
import { formatWeight, GRAMS_PER_STEP } from '../weight';
import { RowProblem } from './rowProblems';
import { shortenCell } from './shortenCell';

const describeWeightRange = ({ cell, weightUnit }) => {
  const minWeight = formatWeight(GRAMS_PER_STEP[weightUnit], weightUnit);
  const maxWeight = formatWeight(MAX_WEIGHT_GRAMS, weightUnit);
  return t`Weight “${cell}” isn’t between ${minWeight} and ${maxWeight}`;
};

const describeDistanceRange = ({ cell, distanceUnit }) => {
  const minDistance = formatDistance(MIN_DISTANCE_CM, distanceUnit);
  const maxDistance = formatDistance(MAX_DISTANCE_CM, distanceUnit);
  return t`“${cell}” isn’t one distance between ${minDistance} and ${maxDistance}`;
};

const DESCRIBERS = {
  [RowProblem.OTHER_TABLE]: () => t`This table has other columns. Import it as a separate file`,
  [RowProblem.TOTAL]: ({ cell }) => t`“${cell}” marks a total, not one fish`,
  [RowProblem.EXTRA_CELL]: ({ cell }) =>
    t`“${cell}” is beyond the last column. A comma may have split a cell`,
  [RowProblem.SPLIT_WEIGHT]: ({ cell }) =>
    t`“${cell}” could be one weight or two cells. Use a decimal point`,
  [RowProblem.NO_DATE]: () => t`The date is missing`,
  [RowProblem.INVALID_DATE]: ({ cell }) => t`“${cell}” isn’t a date`,
  [RowProblem.SERIAL_DATE]: ({ cell }) =>
    t`“${cell}” is a number. Format it as a date in your spreadsheet`,
  [RowProblem.OTHER_DATE_ORDER]: ({ cell }) =>
    t`“${cell}” doesn’t fit the date order that you chose`,
  [RowProblem.FUTURE_DATE]: ({ cell }) => t`“${cell}” is in the future`,
  [RowProblem.INVALID_TIME]: ({ cell }) => t`“${cell}” isn’t a time of day`,
  [RowProblem.INVALID_OFFSET]: ({ cell }) => t`“${cell}” isn’t a UTC offset, like +02:00`,
  [RowProblem.NO_WEIGHT]: () => t`The weight is missing`,
  [RowProblem.INVALID_WEIGHT]: ({ cell }) => t`Weight “${cell}” isn’t one weight`,
  [RowProblem.WEIGHT_OUT_OF_RANGE]: describeWeightRange,
  [RowProblem.INVALID_QUANTITY]: ({ cell }) => t`Quantity “${cell}” isn’t one fish`,
  [RowProblem.INVALID_LOST]: ({ cell }) => t`Lost “${cell}” isn’t yes or no`,
  [RowProblem.INVALID_DISTANCE]: describeDistanceRange,
  [RowProblem.INVALID_ROD]: ({ cell }) =>
    t`Rod “${cell}” isn’t a number from 1 to ${MAX_ROD_COUNT}`,
  [RowProblem.ROD_NOT_SET_UP]: ({ cell }) => t`Rod ${cell} isn’t set up in your running session`,
  [RowProblem.TEXT_TOO_LONG]: ({ cell, maxLength }) =>
    t`“${cell}” is longer than ${maxLength} characters`,
};

/** Returns why a row cannot be imported. `units` is `{ weightUnit, distanceUnit }`. */
export const describeRejection = ({ problem, cell, maxLength }, units) =>
  DESCRIBERS[problem]({ ...units, cell: shortenCell(cell), maxLength });
