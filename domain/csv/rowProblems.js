export const RowProblem = Object.freeze({
  OTHER_TABLE: 'otherTable',
  TOTAL: 'total',
  EXTRA_CELL: 'extraCell',
  SPLIT_WEIGHT: 'splitWeight',
  NO_DATE: 'noDate',
  INVALID_DATE: 'invalidDate',
  SERIAL_DATE: 'serialDate',
  OTHER_DATE_ORDER: 'otherDateOrder',
  FUTURE_DATE: 'futureDate',
  INVALID_TIME: 'invalidTime',
  INVALID_OFFSET: 'invalidOffset',
  NO_WEIGHT: 'noWeight',
  INVALID_WEIGHT: 'invalidWeight',
  WEIGHT_OUT_OF_RANGE: 'weightOutOfRange',
  INVALID_QUANTITY: 'invalidQuantity',
  INVALID_LOST: 'invalidLost',
  INVALID_DISTANCE: 'invalidDistance',
  INVALID_ROD: 'invalidRod',
  ROD_NOT_SET_UP: 'rodNotSetUp',
  TEXT_TOO_LONG: 'textTooLong',
});

/** One row cannot be imported. */
export class InvalidRowError extends Error {
  /**
   * @param {string} problem - A RowProblem value.
   * @param {string} [cell] - The text that causes it.
   * @param {number} [maxLength] - The limit that `cell` exceeds.
   */
  constructor(problem, cell = '', maxLength = undefined) {
    super(`Cannot import the row: problem is ${problem}`);
    this.rejection = { problem, cell, maxLength };
  }
}
