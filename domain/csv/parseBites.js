import { createRecordReader } from './fields';
import { parseBite } from './parseBite';
import { resolveFormat } from './questions';
import { InvalidRowError, RowProblem } from './rowProblems';

// An unquoted "12,4" between commas would otherwise be read as 12.
const checkCellCount = (cells, cellCount) => {
  const extraCell = cells.slice(cellCount).find(Boolean);
  if (extraCell !== undefined) {
    throw new InvalidRowError(RowProblem.EXTRA_CELL, extraCell);
  }
};

/**
 * Returns `{ bites, rejections }`, in which each row of `table` occurs once, with its `rowNumber`.
 * A rejection also has the `problem` and the `cell` of its InvalidRowError.
 */
export const parseBites = async ({ table, answers, now }, scheduler) => {
  const format = resolveFormat(table, answers);
  const readRecord = createRecordReader(table.columns);
  const bites = [];
  const rejections = [];
  await scheduler.forEachItem(table.rows, (row) => {
    const { rowNumber, cells } = row;
    try {
      checkCellCount(cells, table.cellCount);
      bites.push({ ...parseBite(readRecord(row), format, now), rowNumber });
    } catch (error) {
      if (!(error instanceof InvalidRowError)) {
        throw error;
      }
      rejections.push({ ...error.rejection, rowNumber });
    }
  });
  return { bites, rejections };
};
