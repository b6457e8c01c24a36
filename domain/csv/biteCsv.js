import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { convertDistance } from '../distance';
import { convertToKilograms, convertToPoundsAndOunces, WeightUnit } from '../weight';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

// The default pattern of papaparse misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const createWeightColumn = (unitLabel, convertGrams) => ({
  title: `Weight (${unitLabel})`,
  getValue: ({ weightGrams }) => (weightGrams === null ? null : convertGrams(weightGrams)),
});

// Anglers read "20.08" as 20 lb 8 oz, so pounds and ounces get a column each.
const WEIGHT_COLUMNS = {
  [WeightUnit.KILOGRAMS]: [
    createWeightColumn('kg', (grams) => convertToKilograms(grams).toFixed(2)),
  ],
  [WeightUnit.POUNDS]: [
    createWeightColumn('lb', (grams) => convertToPoundsAndOunces(grams).pounds),
    createWeightColumn('oz', (grams) => convertToPoundsAndOunces(grams).ounces),
  ],
};

const listColumns = ({ weightUnit, distanceUnit }) => [
  { title: 'Session', getValue: (bite) => bite.sessionName },
  { title: 'Location', getValue: (bite) => bite.location },
  { title: 'Date', getValue: (bite) => lightFormat(bite.caughtAt, 'yyyy-MM-dd') },
  { title: 'Time', getValue: (bite) => lightFormat(bite.caughtAt, 'HH:mm') },
  { title: 'Rod', getValue: (bite) => bite.rodNumber },
  { title: 'Bait', getValue: (bite) => bite.bait },
  { title: 'Hook', getValue: (bite) => bite.hook },
  {
    title: `Distance (${distanceUnit})`,
    getValue: (bite) => convertDistance(bite.distanceCm, distanceUnit),
  },
  { title: 'Species', getValue: (bite) => bite.species },
  ...WEIGHT_COLUMNS[weightUnit],
  { title: 'Lost', getValue: (bite) => (bite.lost ? 'Yes' : 'No') },
  { title: 'Comment', getValue: (bite) => bite.comment },
];

const formatRecords = (records) =>
  Papa.unparse(records, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;

/** Returns the start of the file. `units` is `{ weightUnit, distanceUnit }`. */
export const formatCsvHeader = (units) =>
  BYTE_ORDER_MARK + formatRecords([listColumns(units).map((column) => column.title)]);

/** Returns one record for each of `bites`, ready to append to the file. */
export const formatCsvBites = (bites, units) => {
  const columns = listColumns(units);
  return formatRecords(bites.map((bite) => columns.map((column) => column.getValue(bite))));
};
