/** What a column of an imported file can hold. */
export const Field = Object.freeze({
  DATE: 'date',
  TIME: 'time',
  LOCATION: 'location',
  SWIM: 'swim',
  SPECIES: 'species',
  WEIGHT: 'weight',
  OUNCES: 'ounces',
  LOST: 'lost',
  BAIT: 'bait',
  HOOK: 'hook',
  DISTANCE: 'distance',
  SPOT: 'spot',
  ROD: 'rod',
  COMMENT: 'comment',
  SESSION_NAME: 'sessionName',
  QUANTITY: 'quantity',
  SWIM_AND_LOCATION: 'swimAndLocation',
  UTC_OFFSET: 'utcOffset',
});

const REQUIRED_FIELDS = [Field.DATE, Field.WEIGHT];

// A column is `{ index, header, samples, field }`. `field` is null when the column is left out.

export const findColumn = (columns, field) => columns.find((column) => column.field === field);

/** Returns the first required field that no column holds, or undefined. */
export const findMissingField = (columns) =>
  REQUIRED_FIELDS.find((field) => findColumn(columns, field) === undefined);

/** Returns `columns` with `field` moved to the column with this `index`. */
export const assignField = (columns, index, field) =>
  columns.map((column) => {
    if (column.index === index) {
      return { ...column, field };
    }
    return column.field === field ? { ...column, field: null } : column;
  });

/** Returns a function from a row to its record: `rowNumber`, and the cell of each Field or ''. */
export const createRecordReader = (columns) => {
  const fieldColumns = Object.values(Field).map((field) => ({
    field,
    index: findColumn(columns, field)?.index,
  }));
  return ({ rowNumber, cells }) => {
    const record = { rowNumber };
    for (const { field, index } of fieldColumns) {
      record[field] = cells[index] ?? '';
    }
    return record;
  };
};
