import { DateOrder, parseDate } from './cells/dates';

/**
 * Returns each DateOrder that the date column of a `profileRows` result can be in. An invalid day
 * never decides between day first and year first: one mistyped date would change every year.
 */
export const listDateOrders = (profile) => {
  const { hasDayFirstDate, hasMonthFirstDate, ambiguousDateCell, yearFirstDateCell } = profile;
  if (hasMonthFirstDate && !hasDayFirstDate) {
    return [DateOrder.MONTH_FIRST];
  }
  const canBeMonthFirst = hasMonthFirstDate || (!hasDayFirstDate && ambiguousDateCell !== null);
  return [
    DateOrder.DAY_FIRST,
    canBeMonthFirst && DateOrder.MONTH_FIRST,
    yearFirstDateCell !== null && DateOrder.YEAR_FIRST,
  ].filter(Boolean);
};

const differsInEachOrder = (cell, dateOrders) => {
  const date = parseDate(cell);
  const days = new Set(dateOrders.map((dateOrder) => date[dateOrder]));
  return !days.has(null) && days.size === dateOrders.length;
};

/** Returns a cell that is another day in each of `dateOrders`, or null. */
export const findExampleDateCell = ({ ambiguousDateCell, yearFirstDateCell }, dateOrders) =>
  [yearFirstDateCell, ambiguousDateCell].find(
    (cell) => cell !== null && differsInEachOrder(cell, dateOrders),
  ) ?? null;
