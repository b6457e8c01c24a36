import { t } from '@lingui/core/macro';
import { getActiveLanguage } from '../language';
import { formatNumber } from '../numbers';
import { formatPattern } from '../timeFormats';
import { formatWeight } from '../weight';
import { parseAmount } from './cells/amounts';
import { DateOrder, parseDate } from './cells/dates';
import { Unit } from './cells/units';
import { parseWeight, PoundNotation } from './cells/weights';
import { Question } from './questions';

const describeDateOrder = (cell) => {
  if (cell === null) {
    return {
      label: t`Some dates start with the day and some with the month. Which are right?`,
      options: [
        { value: DateOrder.DAY_FIRST, label: t`Day first` },
        { value: DateOrder.MONTH_FIRST, label: t`Month first` },
      ],
    };
  }
  const date = parseDate(cell);
  const buildOption = (order, pattern) => ({
    value: order,
    label: formatPattern({ time: date[order], utcOffsetMin: 0 }, pattern),
  });
  return {
    label: t`What date is ${cell}?`,
    options: [
      buildOption(DateOrder.DAY_FIRST, 'd MMMM'),
      buildOption(DateOrder.MONTH_FIRST, getActiveLanguage() === 'en' ? 'MMMM d' : 'd MMMM'),
    ],
  };
};

const describeWeightUnit = (cell) => ({
  label: t`What unit is the weight ${cell} in?`,
  options: [
    { value: Unit.KILOGRAMS, label: t`Kilograms` },
    { value: Unit.POUNDS, label: t`Pounds` },
    { value: Unit.GRAMS, label: t`Grams` },
  ],
});

const describePoundNotation = (cell) => {
  const grams = parseWeight(cell, { weightUnit: Unit.POUNDS, poundNotation: PoundNotation.OUNCES });
  const pounds = formatNumber(parseAmount(cell).value);
  return {
    label: t`What weight is ${cell}?`,
    options: [
      { value: PoundNotation.OUNCES, label: formatWeight(grams, Unit.POUNDS) },
      { value: PoundNotation.DECIMAL, label: t`${pounds} lb, decimal` },
    ],
  };
};

const describeDistanceUnit = (cell) => ({
  label: t`What unit is the distance ${cell} in?`,
  options: [
    { value: Unit.METERS, label: t`Meters` },
    { value: Unit.YARDS, label: t`Yards` },
    { value: Unit.WRAPS, label: t`Wraps` },
  ],
});

const DESCRIBERS = {
  [Question.DATE_ORDER]: describeDateOrder,
  [Question.WEIGHT_UNIT]: describeWeightUnit,
  [Question.POUND_NOTATION]: describePoundNotation,
  [Question.DISTANCE_UNIT]: describeDistanceUnit,
};

/** Returns the `label` and `options` of a question from `listQuestions`, other than the location. */
export const describeQuestion = ({ name, cell }) => DESCRIBERS[name](cell);
