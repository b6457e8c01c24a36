import Papa from 'papaparse';
import { FileProblem, InvalidCsvError, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './fileProblems';
import { unescapeFormula } from './formulaEscaping';
import { isUnitLabel, matchFields } from './headers';
import { findLayout } from './layout';

const CHUNK_LENGTH = 131_072;
const SAMPLE_COUNT = 2;

// papaparse takes a quotation mark for text when a space precedes it.
const PADDED_QUOTES_PATTERN = /^ +"([^"]*)" *$/;

// Excel hides this first line, so it has no row number.
const SEPARATOR_LINE_PATTERN = /^"?sep=."?\n/;

const decodeText = (bytes) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidCsvError(FileProblem.NOT_UTF8_TEXT);
  }
};

const cleanCell = (cell) => unescapeFormula(cell.replace(PADDED_QUOTES_PATTERN, '$1').trim());

/** Calls `handleChunk` with each partial result of papaparse. */
const forEachChunk = (text, delimiter, scheduler, handleChunk) =>
  new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      async chunk(result, parser) {
        parser.pause();
        try {
          handleChunk(result);
          await scheduler.yieldIfDue();
          parser.resume();
        } catch (error) {
          reject(error);
        }
      },
      complete: () => resolve(),
    });
  });

/** Returns the rows from `startIndex` on that are not empty. */
const parseRows = async (text, { delimiter, startIndex }, scheduler) => {
  const rows = [];
  let rowNumber = 0;
  await forEachChunk(text, delimiter, scheduler, ({ data, errors }) => {
    // An error beyond `data` belongs to a row that the next chunk completes.
    const quoteError = errors.find((error) => error.row < data.length);
    if (quoteError) {
      throw new InvalidCsvError(FileProblem.UNCLOSED_QUOTE, rowNumber + quoteError.row + 1);
    }
    for (const rawCells of data) {
      rowNumber += 1;
      const cells = rawCells.map(cleanCell);
      if (rowNumber > startIndex && cells.some(Boolean)) {
        rows.push({ rowNumber, cells });
      }
    }
    // One of the rows can be the header.
    if (rows.length > MAX_ROW_COUNT + 1) {
      throw new InvalidCsvError(FileProblem.TOO_MANY_ROWS);
    }
  });
  return rows;
};

/** Removes the header from `rows` and returns its cells. A row of units below it is part of it. */
const extractHeaders = (rows) => {
  const { cells: headers } = rows.shift();
  const hasUnitRow = rows[0]?.cells.filter(Boolean).every(isUnitLabel);
  if (hasUnitRow) {
    rows.shift().cells.forEach((unit, index) => {
      headers[index] = `${headers[index] ?? ''} ${unit}`.trim();
    });
  }
  return headers;
};

/** Returns the columns that have a header or a value, each with its first distinct values. */
const listColumns = async (headers, rows, scheduler) => {
  const fields = matchFields(headers);
  const samples = headers.map(() => new Set());
  await scheduler.forEachItem(rows, ({ cells }) =>
    cells.forEach((cell, index) => {
      if (cell !== '' && samples[index]?.size < SAMPLE_COUNT) {
        samples[index].add(cell);
      }
    }),
  );
  return headers
    .map((header, index) => ({ index, header, samples: [...samples[index]], field: fields[index] }))
    .filter((column) => column.header !== '' || column.samples.length > 0);
};

/**
 * Parses a file into `{ columns, rows, cellCount, delimiter }`. A row is `{ rowNumber, cells }`,
 * numbered as in a spreadsheet. `cellCount` is the width of the header.
 * @param {Uint8Array} bytes
 * @param {object} scheduler - From `createScheduler`.
 * @throws {InvalidCsvError}
 */
export const parseTable = async (bytes, scheduler) => {
  // papaparse accepts one kind of line ending in a file.
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE_PATTERN, '');
  if (text.includes('\0')) {
    throw new InvalidCsvError(FileProblem.NOT_UTF8_TEXT);
  }
  const layout = findLayout(text);
  if (layout === null) {
    throw new InvalidCsvError(text.trim() === '' ? FileProblem.NO_ROWS : FileProblem.NO_TABLE);
  }

  const rows = await parseRows(text, layout, scheduler);
  const headers = layout.hasHeader ? extractHeaders(rows) : rows[0].cells.map(() => '');
  if (rows.length === 0) {
    throw new InvalidCsvError(FileProblem.NO_ROWS);
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new InvalidCsvError(FileProblem.TOO_MANY_ROWS);
  }

  const columns = await listColumns(headers, rows, scheduler);
  if (columns.length > MAX_COLUMN_COUNT) {
    throw new InvalidCsvError(FileProblem.TOO_MANY_COLUMNS);
  }
  return { columns, rows, cellCount: headers.length, delimiter: layout.delimiter };
};
