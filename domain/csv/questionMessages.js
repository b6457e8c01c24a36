import { t } from '@lingui/core/macro';
import { getActiveLanguage } from '../language';
import { formatNumber } from '../numbers';
import { formatCalendarDate, formatPattern } from '../timeFormats';
import { formatWeight } from '../weight';
import { parseAmount } from './cells/amounts';
import { DateOrder, parseDate } from './cells/dates';
import { Unit } from './cells/units';
import { parseWeight, PoundNotation } from './cells/weights';
import { Question } from './questions';

const DATE_ORDER_LABELS = {
  [DateOrder.DAY_FIRST]: () => t`Day first`,
  [DateOrder.MONTH_FIRST]: () => t`Month first`,
  [DateOrder.YEAR_FIRST]: () => t`Year first`,
};

/** Formats `date` as `dateOrder` reads it, with the year only if that differs among `dateOrders`. */
const formatReading = (date, dateOrder, dateOrders) => {
  const zonedTime = { time: date[dateOrder], utcOffsetMin: 0 };
  if (dateOrders.includes(DateOrder.YEAR_FIRST)) {
    return formatCalendarDate(zonedTime);
  }
  const startsWithMonth = dateOrder === DateOrder.MONTH_FIRST && getActiveLanguage() === 'en';
  return formatPattern(zonedTime, startsWithMonth ? 'MMMM d' : 'd MMMM');
};

const describeDateOrder = ({ cell, dateOrders }) => {
  if (cell === null) {
    return {
      label: t`The dates can be read in more than one order. Which is right?`,
      options: dateOrders.map((value) => ({ value, label: DATE_ORDER_LABELS[value]() })),
    };
  }
  const date = parseDate(cell);
  return {
    label: t`What date is ${cell}?`,
    options: dateOrders.map((value) => ({
      value,
      label: formatReading(date, value, dateOrders),
    })),
  };
};

const describeWeightUnit = ({ cell }) => ({
  label: t`What unit is the weight ${cell} in?`,
  options: [
    { value: Unit.KILOGRAMS, label: t`Kilograms` },
    { value: Unit.POUNDS, label: t`Pounds` },
    { value: Unit.GRAMS, label: t`Grams` },
  ],
});

const describePoundNotation = ({ cell }) => {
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

const describeDistanceUnit = ({ cell }) => ({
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
export const describeQuestion = (question) => DESCRIBERS[question.name](question);
