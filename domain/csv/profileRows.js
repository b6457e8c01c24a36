import { parseAmount } from './cells/amounts';
import { parseDate } from './cells/dates';
import { createRecordReader } from './fields';

// Three digits show whether a fraction can be ounces.
const FRACTION_KEY_LENGTH = 3;

const profileDate = (profile, { dayFirst, monthFirst, yearFirst, minuteOfDay }, cell) => {
  profile.hasDayFirstDate ||= dayFirst !== null && monthFirst === null;
  profile.hasMonthFirstDate ||= dayFirst === null && monthFirst !== null;
  if (dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst) {
    profile.ambiguousDateCell ??= cell;
  }
  if (yearFirst !== null && yearFirst !== dayFirst) {
    profile.yearFirstDateCell ??= cell;
  }
  profile.hasTimeInDate ||= minuteOfDay > 0;
};

const profileWeight = ({ weightSamples }, cell) => {
  const amount = parseAmount(cell);
  if (amount?.value > 0) {
    const key = `${amount.unit} ${amount.fraction.slice(0, FRACTION_KEY_LENGTH)}`;
    if (!weightSamples.has(key)) {
      weightSamples.set(key, { ...amount, cell });
    }
  }
};

const profileDistance = (profile, cell) => {
  const amount = parseAmount(cell);
  if (amount?.value > 0 && amount.unit === null) {
    profile.bareDistanceCell ??= cell;
  }
};

/**
 * Returns the facts about whole columns from which `listQuestions` and `resolveFormat` work. A row
 * without a date, such as a total, does not count.
 */
export const profileRows = async ({ columns, rows }, scheduler) => {
  const readRecord = createRecordReader(columns);
  const profile = {
    hasDayFirstDate: false,
    hasMonthFirstDate: false,
    ambiguousDateCell: null,
    yearFirstDateCell: null,
    // A spreadsheet appends 00:00 to dates that have no time, so midnight alone does not count.
    hasTimeInDate: false,
    // The first amount with each unit and fraction.
    weightSamples: new Map(),
    bareDistanceCell: null,
    hasRowWithLocation: false,
    hasRowWithoutLocation: false,
  };
  await scheduler.forEachItem(rows, (row) => {
    const record = readRecord(row);
    const date = parseDate(record.date);
    if (date !== null) {
      const hasLocation = record.location !== '' || record.swimAndLocation !== '';
      profile.hasRowWithLocation ||= hasLocation;
      profile.hasRowWithoutLocation ||= !hasLocation;
      profileDate(profile, date, record.date);
      profileWeight(profile, record.weight);
      profileDistance(profile, record.distance);
    }
  });
  return profile;
};
