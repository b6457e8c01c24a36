import { t } from '@lingui/core/macro';
import DateBoundField from './DateBoundField';
import FieldColumns from './FieldColumns';

/**
 * Displays the `fromDate` and `toDate` fields of a form.
 * @param {object} form - From `useValidatedForm`.
 */
const DateRangeFields = ({ form }) => (
  <FieldColumns minColumnWidth={156}>
    <DateBoundField
      form={form}
      name="fromDate"
      label={t`First date`}
      clearLabel={t`Clear first date`}
      placeholder={t({ message: 'From', context: 'date range' })}
      dependentName="toDate"
    />
    <DateBoundField
      form={form}
      name="toDate"
      label={t`Last date`}
      clearLabel={t`Clear last date`}
      placeholder={t({ message: 'To', context: 'date range' })}
    />
  </FieldColumns>
);

export default DateRangeFields;
