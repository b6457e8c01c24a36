import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { convertDistance } from '../distance';
import {
  convertToKilograms,
  convertToPoundsAndOunces,
  GRAMS_PER_OUNCE,
  WeightUnit,
} from '../weight';
import { getCalendarDate, getCatchTime, getLocalDate } from '../zonedTime';
import { formatUtcOffset } from './cells/times';
import { escapeFormula } from './formulaEscaping';

export const CsvStyle = Object.freeze({ COMMA: 'comma', SEMICOLON: 'semicolon' });

const SEPARATORS = {
  [CsvStyle.COMMA]: { delimiter: ',', decimalSeparator: '.' },
  [CsvStyle.SEMICOLON]: { delimiter: ';', decimalSeparator: ',' },
};

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

const createTextColumn = (title, propertyName) => ({
  title,
  isText: true,
  formatCell: (bite) => escapeFormula(bite[propertyName]),
});

const createNumberColumn = (title, propertyName, convertValue) => ({
  title,
  formatCell: (bite, decimalSeparator) =>
    bite[propertyName] === null
      ? ''
      : String(convertValue(bite[propertyName])).replace('.', decimalSeparator),
});

const createWeightColumn = (unitLabel, convertGrams) =>
  createNumberColumn(`Weight (${unitLabel})`, 'weightGrams', convertGrams);

/** A fish under half an ounce gets decimals, because 0 lb 0 oz reads as no weight. */
const formatOunces = (grams) =>
  grams < GRAMS_PER_OUNCE / 2
    ? (grams / GRAMS_PER_OUNCE).toFixed(2)
    : convertToPoundsAndOunces(grams).ounces;

// Anglers read "20.08" as 20 lb 8 oz, so pounds and ounces get a column each.
const WEIGHT_COLUMNS = {
  [WeightUnit.KILOGRAMS]: [
    createWeightColumn('kg', (grams) => convertToKilograms(grams).toFixed(2)),
  ],
  [WeightUnit.POUNDS]: [
    createWeightColumn('lb', (grams) => convertToPoundsAndOunces(grams).pounds),
    createWeightColumn('oz', formatOunces),
  ],
};

const formatTimeCell = (bite) =>
  bite.hasTime ? lightFormat(getLocalDate(getCatchTime(bite)), 'HH:mm') : '';

// Users' formulas refer to these columns by position, so a new one goes last.
const listColumns = ({ weightUnit, distanceUnit }) => [
  createTextColumn('Session', 'sessionName'),
  createTextColumn('Location', 'location'),
  { title: 'Date', formatCell: (bite) => getCalendarDate(getCatchTime(bite)) },
  { title: 'Time', formatCell: formatTimeCell },
  { title: 'Rod', formatCell: (bite) => String(bite.rodNumber) },
  createTextColumn('Bait', 'bait'),
  createTextColumn('Hook', 'hook'),
  createNumberColumn(`Distance (${distanceUnit})`, 'distanceCm', (distanceCm) =>
    convertDistance(distanceCm, distanceUnit),
  ),
  createTextColumn('Species', 'species'),
  ...WEIGHT_COLUMNS[weightUnit],
  { title: 'Lost', formatCell: (bite) => (bite.lost ? 'Yes' : 'No') },
  createTextColumn('Comment', 'comment'),
  createTextColumn('Swim', 'swim'),
  createTextColumn('Spot', 'spot'),
  { title: 'UTC offset', formatCell: (bite) => formatUtcOffset(bite.utcOffsetMin) },
];

const formatRecords = (records, style, quotes) =>
  Papa.unparse(records, { delimiter: SEPARATORS[style].delimiter, newline: LINE_BREAK, quotes }) +
  LINE_BREAK;

/** Returns the start of the file. `format` is `{ weightUnit, distanceUnit, style }`. */
export const formatCsvHeader = (format) =>
  BYTE_ORDER_MARK + formatRecords([listColumns(format).map(({ title }) => title)], format.style);

/** Returns one record for each of `bites`, ready to append to the file. */
export const formatCsvBites = (bites, format) => {
  const columns = listColumns(format);
  const { decimalSeparator } = SEPARATORS[format.style];
  // LibreOffice splits unquoted cells at commas and semicolons alike, whichever the file uses.
  const needsQuotes = (cell, index) => columns[index].isText || cell.includes(',');
  return formatRecords(
    bites.map((bite) => columns.map((column) => column.formatCell(bite, decimalSeparator))),
    format.style,
    needsQuotes,
  );
};
