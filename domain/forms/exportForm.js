import { mixed, object, string } from 'yup';
import { CsvStyle } from '../csv/biteCsv';
import { ALL_TIME } from '../periods';
import { createToDateSchema } from './dateRangeSchema';

/** The `period` whose dates the user picks. The others are ALL_TIME and the years. */
export const CUSTOM_PERIOD = 'custom';

/** Returns the inclusive calendar dates that the form's values select. Null is no bound. */
export const getExportDates = ({ period, fromDate, toDate }) => {
  if (period === CUSTOM_PERIOD) {
    return { fromDate, toDate };
  }
  return period === ALL_TIME
    ? { fromDate: null, toDate: null }
    : { fromDate: `${period}-01-01`, toDate: `${period}-12-31` };
};

/** Returns the definition of the export form, for a region with this `decimalSeparator`. */
export const createExportForm = (decimalSeparator) => ({
  defaultValues: {
    period: ALL_TIME,
    fromDate: null,
    toDate: null,
    style: decimalSeparator === ',' ? CsvStyle.SEMICOLON : CsvStyle.COMMA,
  },
  schema: object({
    period: mixed(),
    fromDate: string().nullable(),
    toDate: string().nullable().when('period', { is: CUSTOM_PERIOD, then: createToDateSchema }),
    style: string(),
  }),
  buildResult: (values) => ({ ...getExportDates(values), style: values.style }),
});
