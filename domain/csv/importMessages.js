import { plural, t } from '@lingui/core/macro';
import { describeStorageFull, isStorageFullError } from '../errors';
import { joinDetails } from '../text';
import { formatDateRange } from '../timeFormats';
import { describeFileProblem, InvalidCsvError } from './fileProblems';
import { ImportStep } from './importSteps';

/** Returns the description of the import's row in Settings. */
export const describeImportStep = (step) => {
  switch (step) {
    case ImportStep.IDLE:
      return t`From a spreadsheet or another app, as CSV`;
    case ImportStep.WRITING:
      return t`Importing bites…`;
    case ImportStep.RESULT:
      return t`Finished. See the result or undo it`;
    default:
      return t`Continue where you left off`;
  }
};

export const describeTable = ({ fileName, rows }) => {
  const rowCount = rows.length;
  if (fileName === null) {
    return plural(rowCount, {
      one: 'The file has # row. Check what each column holds.',
      other: 'The file has # rows. Check what each column holds.',
    });
  }
  return plural(rowCount, {
    one: `${fileName} has # row. Check what each column holds.`,
    other: `${fileName} has # rows. Check what each column holds.`,
  });
};

/** Formats as "3 Apr 2019 – 18 Oct 2025 · 1 is already in your log". */
export const describeSummary = ({ dateRange, duplicateCount }) =>
  joinDetails([
    dateRange && formatDateRange(dateRange.start, dateRange.end),
    duplicateCount > 0 &&
      plural(duplicateCount, {
        one: '# is already in your log',
        other: '# are already in your log',
      }),
  ]);

export const describeEmptyPlan = ({ duplicateCount }) =>
  duplicateCount === 0
    ? t`Go back to check the columns, or correct the file.`
    : plural(duplicateCount, {
        one: '# bite in this file is already in your log.',
        other: '# bites in this file are already in your log.',
      });

export const describeImportResult = ({ biteCount }) =>
  plural(biteCount, { one: '# bite imported', other: '# bites imported' });

/** Returns `{ title, message }`. */
export const describeImportError = (error) => {
  if (error instanceof InvalidCsvError) {
    return { title: t`Could not open that file`, message: describeFileProblem(error) };
  }
  if (isStorageFullError(error)) {
    return describeStorageFull();
  }
  return { title: t`Could not import`, message: t`Your log hasn’t changed. Please try again.` };
};
