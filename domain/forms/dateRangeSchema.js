import { t } from '@lingui/core/macro';
import { string } from 'yup';

/** Returns the schema of `toDate`, a calendar date that is not before the form's `fromDate`. */
export const createToDateSchema = () =>
  string()
    .nullable()
    .test(
      'range',
      t`The first date can’t be after the last`,
      (toDate, { parent: { fromDate } }) =>
        toDate === null || fromDate === null || fromDate <= toDate,
    );
