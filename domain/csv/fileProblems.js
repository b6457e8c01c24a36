import { t } from '@lingui/core/macro';
import { formatInteger } from '../numbers';

const MAX_FILE_MEGABYTES = 20;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export const MAX_ROW_COUNT = 200_000;
export const MAX_COLUMN_COUNT = 200;

export const FileProblem = Object.freeze({
  TOO_LARGE: 'tooLarge',
  TOO_MANY_ROWS: 'tooManyRows',
  TOO_MANY_COLUMNS: 'tooManyColumns',
  NOT_UTF8_TEXT: 'notUtf8Text',
  NO_TABLE: 'noTable',
  NO_ROWS: 'noRows',
  UNCLOSED_QUOTE: 'unclosedQuote',
});

/** No row of a file can be imported. */
export class InvalidCsvError extends Error {
  /**
   * @param {string} problem - A FileProblem value.
   * @param {number} [rowNumber] - The row that causes the problem.
   */
  constructor(problem, rowNumber) {
    super(`Cannot import the file: problem is ${problem}`);
    this.problem = problem;
    this.rowNumber = rowNumber;
  }
}

/** @throws {InvalidCsvError} */
export const checkFileSize = (byteCount) => {
  if (byteCount > MAX_FILE_BYTES) {
    throw new InvalidCsvError(FileProblem.TOO_LARGE);
  }
};

/** Returns what the user reads for an InvalidCsvError: its cause, and how to fix the file. */
export const describeFileProblem = ({ problem, rowNumber }) => {
  const maxRowCount = formatInteger(MAX_ROW_COUNT);
  return {
    [FileProblem.TOO_LARGE]: t`That file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`,
    [FileProblem.TOO_MANY_ROWS]: t`That file has more than ${maxRowCount} rows. Split it into smaller files.`,
    [FileProblem.TOO_MANY_COLUMNS]: t`That file has more than ${MAX_COLUMN_COUNT} columns. Put each fish on a row of its own.`,
    [FileProblem.NOT_UTF8_TEXT]: t`That file is a workbook, or its text isn’t UTF-8. Open it in your spreadsheet, choose Save As or Export, and pick “CSV UTF-8”.`,
    [FileProblem.NO_TABLE]: t`That file has no columns separated by commas, semicolons or tabs. Save your spreadsheet as “CSV UTF-8”.`,
    [FileProblem.NO_ROWS]: t`That file has no rows to import.`,
    [FileProblem.UNCLOSED_QUOTE]: t`A cell in row ${rowNumber} starts with a quotation mark and doesn’t end with one. Remove the mark and try again.`,
  }[problem];
};
