import { getEpochMinute, MS_PER_MINUTE } from '../time';
import { getLocalMs, getPhoneOffset } from '../zonedTime';
import { parseDate } from './cells/dates';
import { parseTimeOfDay, parseUtcOffset } from './cells/times';
import { isPlaceholder } from './cells/words';
import { getLocalDay } from './localDays';
import { InvalidRowError, RowProblem } from './rowProblems';

const NOON_MINUTE = 12 * 60;

// A count of days, which spreadsheets start in either 1900 or 1904.
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;

const readDate = (cell, dateOrder) => {
  if (SERIAL_DATE_PATTERN.test(cell)) {
    throw new InvalidRowError(RowProblem.SERIAL_DATE, cell);
  }
  const date = parseDate(cell);
  if (date === null) {
    throw new InvalidRowError(cell === '' ? RowProblem.NO_DATE : RowProblem.INVALID_DATE, cell);
  }
  if (date[dateOrder] === null) {
    throw new InvalidRowError(RowProblem.OTHER_DATE_ORDER, cell);
  }
  return date;
};

const readMinuteOfDay = (cell) => {
  if (isPlaceholder(cell)) {
    return null;
  }
  const minuteOfDay = parseTimeOfDay(cell);
  if (Number.isNaN(minuteOfDay)) {
    throw new InvalidRowError(RowProblem.INVALID_TIME, cell);
  }
  return minuteOfDay;
};

const readUtcOffset = (cell) => {
  if (isPlaceholder(cell)) {
    return null;
  }
  const utcOffsetMin = parseUtcOffset(cell);
  if (Number.isNaN(utcOffsetMin)) {
    throw new InvalidRowError(RowProblem.INVALID_OFFSET, cell);
  }
  return utcOffsetMin;
};

const readCatchTime = (record, { dateOrder, hasTimeInDate }) => {
  const date = readDate(record.date, dateOrder);
  const timeCellMinute = readMinuteOfDay(record.time);
  const offsetCellMin = readUtcOffset(record.utcOffset);
  const minuteOfDay = timeCellMinute ?? (hasTimeInDate ? date.minuteOfDay : null);
  const hasTime = minuteOfDay !== null;
  const writtenMs = date[dateOrder] + (minuteOfDay ?? NOON_MINUTE) * MS_PER_MINUTE;

  if (!date.isUtcTimestamp) {
    return { localMs: writtenMs, hasTime, utcOffsetMin: offsetCellMin ?? date.utcOffsetMin };
  }
  if (!hasTime || timeCellMinute !== null) {
    return { localMs: writtenMs, hasTime, utcOffsetMin: offsetCellMin };
  }
  // "2019-07-03T22:30Z" states an instant, and not what the clock at the lake read.
  const utcOffsetMin = offsetCellMin ?? getPhoneOffset(writtenMs);
  return { localMs: getLocalMs({ time: writtenMs, utcOffsetMin }), hasTime, utcOffsetMin };
};

/**
 * Returns `{ localMs, hasTime, utcOffsetMin }` for a record. `localMs` is the clock reading at the
 * lake, noon without a time. `utcOffsetMin` is null when the record does not determine it.
 * @throws {InvalidRowError}
 */
export const parseCatchTime = (record, format, now) => {
  const catchTime = readCatchTime(record, format);
  const { localMs, hasTime, utcOffsetMin } = catchTime;
  const localNow = getLocalMs({ time: now, utcOffsetMin: utcOffsetMin ?? getPhoneOffset(now) });
  const isInFuture = hasTime
    ? getEpochMinute(localMs) > getEpochMinute(localNow)
    : getLocalDay(localMs) > getLocalDay(localNow);
  if (isInFuture) {
    throw new InvalidRowError(RowProblem.FUTURE_DATE, `${record.date} ${record.time}`.trim());
  }
  return catchTime;
};
