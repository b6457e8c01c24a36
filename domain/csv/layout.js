import Papa from 'papaparse';
import { parseDate } from './cells/dates';
import { Field } from './fields';
import { matchFields } from './headers';

const DELIMITERS = [',', ';', '\t'];
const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROW_COUNT = 100;

const countFilledCells = (cells) => cells.filter((cell) => cell.trim() !== '').length;

const hasSeveralCells = (cells) => countFilledCells(cells) > 1;

const isDataRow = (cells) =>
  hasSeveralCells(cells) && cells.some((cell) => parseDate(cell) !== null);

const listKnownFields = (cells) => matchFields(cells).filter(Boolean);

export const isKnownHeader = (cells) => {
  const fields = listKnownFields(cells);
  return fields.length > 1 && fields.includes(Field.DATE) && !isDataRow(cells);
};

/**
 * Returns the index of the header with the most known names above the data, or -1. A title such as
 * "Venue:, Date:" also has some.
 */
const findKnownHeaderIndex = (rows) => {
  const firstHeaderIndex = rows.findIndex(isKnownHeader);
  const dataIndex = rows.findIndex((cells, index) => index > firstHeaderIndex && isDataRow(cells));
  const [header] = (dataIndex < 0 ? rows : rows.slice(0, dataIndex))
    .filter(isKnownHeader)
    .sort((first, second) => listKnownFields(second).length - listKnownFields(first).length);
  return rows.indexOf(header);
};

/**
 * Returns `{ startIndex, hasHeader }`, or null. Without known names, the table starts at the first
 * of its full rows, unlike a title. A row with a date is never taken for a title or a header.
 */
const findTableStart = (rows) => {
  const knownHeaderIndex = findKnownHeaderIndex(rows);
  if (knownHeaderIndex >= 0) {
    return { startIndex: knownHeaderIndex, hasHeader: true };
  }
  const maxCellCount = Math.max(...rows.map(countFilledCells));
  const isFullRow = (cells) => hasSeveralCells(cells) && countFilledCells(cells) > maxCellCount / 2;
  const startIndex = rows.findIndex((cells) => isFullRow(cells) || isDataRow(cells));
  return startIndex < 0 ? null : { startIndex, hasHeader: !isDataRow(rows[startIndex]) };
};

const buildCandidate = (sample, delimiter) => {
  const rows = Papa.parse(sample, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT }).data;
  const start = findTableStart(rows);
  return (
    start && {
      layout: { delimiter, ...start },
      knownFieldCount: listKnownFields(rows[start.startIndex]).length,
      dataRowCount: rows.filter(isDataRow).length,
      cellCount: countFilledCells(rows[start.startIndex]),
    }
  );
};

const compareCandidates = (first, second) =>
  second.knownFieldCount - first.knownFieldCount ||
  second.dataRowCount - first.dataRowCount ||
  second.cellCount - first.cellCount;

/**
 * Returns `{ delimiter, startIndex, hasHeader }` for the table in `text`, or null without one.
 * Title rows and decimal commas mislead the delimiter detection of papaparse.
 */
export const findLayout = (text) => {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => buildCandidate(sample, delimiter));
  return candidates.filter(Boolean).sort(compareCandidates)[0]?.layout ?? null;
};
