import { formatCalendarDate, formatClockTime } from '../../domain/timeFormats';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useFormField } from '../../hooks/useFormField';
import FieldColumns from './FieldColumns';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';

/**
 * Displays one time value as a date button and a time button.
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {string} label
 * @param {string} [dependentName] - A field to validate again when this one changes.
 */
const SplitDateTimeField = ({ form, name, label, dependentName }) => {
  const { clockFormat } = useDisplayFormats();
  const { value, onChange, errorText, frameRef } = useFormField({ form, name, dependentName });
  const sharedProps = { value, onChange, hasError: Boolean(errorText) };

  return (
    <FieldFrame ref={frameRef} label={label} errorText={errorText}>
      <FieldColumns minColumnWidth={144}>
        <PickerButton
          mode="date"
          label={`${label} date`}
          icon="calendar-outline"
          text={formatCalendarDate(value)}
          {...sharedProps}
        />
        <PickerButton
          mode="time"
          label={`${label} time`}
          icon="time-outline"
          text={formatClockTime(value, clockFormat)}
          {...sharedProps}
        />
      </FieldColumns>
    </FieldFrame>
  );
};

export default SplitDateTimeField;
