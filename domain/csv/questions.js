import { Unit } from './cells/units';
import { canBeOunces, PoundNotation } from './cells/weights';
import { findExampleDateCell, listDateOrders } from './dateOrders';
import { Field, findColumn } from './fields';
import { findHeaderUnit, listHeaderUnits } from './headers';

/** What a file can leave open. Each value is also a key of `answers` and of a format. */
export const Question = Object.freeze({
  DATE_ORDER: 'dateOrder',
  WEIGHT_UNIT: 'weightUnit',
  POUND_NOTATION: 'poundNotation',
  DISTANCE_UNIT: 'distanceUnit',
  LOCATION: 'location',
});

export const EMPTY_ANSWERS = Object.freeze({
  dateOrder: null,
  weightUnit: null,
  poundNotation: null,
  distanceUnit: null,
  location: '',
});

const QUESTIONS_BY_FIELD = {
  [Field.DATE]: [Question.DATE_ORDER],
  [Field.WEIGHT]: [Question.WEIGHT_UNIT, Question.POUND_NOTATION],
  [Field.DISTANCE]: [Question.DISTANCE_UNIT],
};

/** Returns an empty answer to each question about `field`, for when it moves to another column. */
export const getEmptyAnswers = (field) =>
  Object.fromEntries((QUESTIONS_BY_FIELD[field] ?? []).map((name) => [name, null]));

const getHeader = (columns, field) => findColumn(columns, field)?.header ?? '';

const findColumnUnit = (columns, field) => findHeaderUnit(getHeader(columns, field));

const findStatedWeightUnit = (columns) =>
  findColumnUnit(columns, Field.WEIGHT) ?? (findColumn(columns, Field.OUNCES) ? Unit.POUNDS : null);

/**
 * Returns a cell such as "22.04" when every fraction of a pound can also be a number of ounces, or
 * when `header` names ounces.
 */
const findAmbiguousPoundCell = (weights, defaultUnit, header) => {
  const pounds = weights.filter(({ unit }) => (unit ?? defaultUnit) === Unit.POUNDS);
  const ambiguousPounds = pounds.filter(({ fraction }) => canBeOunces(fraction));
  return ambiguousPounds.length === pounds.length || listHeaderUnits(header).includes(Unit.OUNCES)
    ? ambiguousPounds.find(({ fraction }) => Number(fraction) > 0)?.cell
    : undefined;
};

/**
 * Returns what the user has to decide, as `{ name, cell }`: a Question, and an example of it. That of
 * the date order also has its `dateOrders`. An answered question stays in the list, and an answer
 * can add another question.
 */
export const listQuestions = ({ columns, profile }, answers) => {
  const dateOrders = listDateOrders(profile);
  const dateCell = findExampleDateCell(profile, dateOrders);
  const weights = [...profile.weightSamples.values()];
  const statedWeightUnit = findStatedWeightUnit(columns);
  const bareWeightCell = !statedWeightUnit && weights.find(({ unit }) => unit === null)?.cell;
  const weightUnit = statedWeightUnit ?? answers.weightUnit;
  const poundCell = findAmbiguousPoundCell(weights, weightUnit, getHeader(columns, Field.WEIGHT));
  const bareDistanceCell = !findColumnUnit(columns, Field.DISTANCE) && profile.bareDistanceCell;

  return [
    dateOrders.length > 1 && { name: Question.DATE_ORDER, cell: dateCell, dateOrders },
    bareWeightCell && { name: Question.WEIGHT_UNIT, cell: bareWeightCell },
    poundCell && { name: Question.POUND_NOTATION, cell: poundCell },
    bareDistanceCell && { name: Question.DISTANCE_UNIT, cell: bareDistanceCell },
    profile.hasRowWithoutLocation && { name: Question.LOCATION, cell: null },
  ].filter(Boolean);
};

/** Returns how to read the rows of `table`: what the file shows, and the answers to the rest. */
export const resolveFormat = (table, answers) => {
  const { columns, profile } = table;
  const weights = [...profile.weightSamples.values()];
  return {
    hasTimeInDate: profile.hasTimeInDate,
    hasPaddedOunces: weights.some(({ fraction }) => /^0[1-9]$/.test(fraction)),
    dateOrder: listDateOrders(profile)[0],
    weightUnit: findStatedWeightUnit(columns),
    poundNotation: PoundNotation.DECIMAL,
    distanceUnit: findColumnUnit(columns, Field.DISTANCE),
    ...Object.fromEntries(listQuestions(table, answers).map(({ name }) => [name, answers[name]])),
  };
};
