import { isSameText } from '../text';
import { createRecordReader, Field, findColumn } from './fields';
import { isKnownHeader } from './layout';
import { parseBite } from './parseBite';
import { resolveFormat } from './questions';
import { InvalidRowError, RowProblem } from './rowProblems';

/** Rejects a row that is longer than the header because an unquoted delimiter has split a cell. */
const checkCellCount = (cells, { columns, cellCount, delimiter }) => {
  if (cells.length <= cellCount) {
    return;
  }
  const { index } = findColumn(columns, Field.OUNCES) ?? findColumn(columns, Field.WEIGHT);
  const joinedCells = cells.slice(index, index + 2).join(delimiter);
  if (/^\d+,\d/.test(joinedCells)) {
    throw new InvalidRowError(RowProblem.SPLIT_WEIGHT, joinedCells);
  }
  const extraCell = cells.slice(cellCount).find(Boolean);
  if (extraCell !== undefined) {
    throw new InvalidRowError(RowProblem.EXTRA_CELL, extraCell);
  }
};

/** Returns whether `cells` has the header of each imported column, as the top of a printed page does. */
const repeatsHeader = (cells, columns) =>
  columns.every(
    ({ field, header, index }) => field === null || isSameText(header, cells[index] ?? ''),
  );

/**
 * Returns `{ bites, rejections }`, in which each row of `table` occurs once, with its `rowNumber`.
 * A rejection also has the `problem` and the `cell` of its InvalidRowError.
 */
export const parseBites = async ({ table, answers, now }, scheduler) => {
  const format = resolveFormat(table, answers);
  const readRecord = createRecordReader(table.columns);
  const bites = [];
  const rejections = [];
  let isInOtherTable = false;
  await scheduler.forEachItem(table.rows, (row) => {
    const { rowNumber, cells } = row;
    try {
      if (isInOtherTable) {
        throw new InvalidRowError(RowProblem.OTHER_TABLE);
      }
      checkCellCount(cells, table);
      bites.push(parseBite(readRecord(row), format, now));
    } catch (error) {
      if (!(error instanceof InvalidRowError)) {
        throw error;
      }
      rejections.push({ ...error.rejection, rowNumber });
      if (isKnownHeader(cells)) {
        isInOtherTable = !repeatsHeader(cells, table.columns);
      }
    }
  });
  return { bites, rejections };
};
