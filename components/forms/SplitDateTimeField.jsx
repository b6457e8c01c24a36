import { t } from '@lingui/core/macro';
import { formatCalendarDate, formatClockTime } from '../../domain/timeFormats';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useFormField } from '../../hooks/useFormField';
import FieldColumns from './FieldColumns';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';

/**
 * Displays a log time as a date button and a time button.
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {string} label
 * @param {string} dateLabel - The accessible name of the date button.
 * @param {string} timeLabel - The accessible name of the time button.
 * @param {string} [clearLabel] - Adds a button with this name that makes the time of day unknown.
 * @param {object} [fallbackValue] - Displayed while the field's value is null.
 * @param {string} [hint]
 * @param {string} [dependentName] - A field to validate again when this one changes.
 */
const SplitDateTimeField = ({
  form,
  name,
  label,
  dateLabel,
  timeLabel,
  clearLabel,
  fallbackValue,
  hint,
  dependentName,
}) => {
  const { clockFormat } = useDisplayFormats();
  const { value, onChange, errorText, frameRef } = useFormField({ form, name, dependentName });
  const logTime = value ?? fallbackValue;
  const { isDateOnly } = logTime;
  const hasError = Boolean(errorText);

  return (
    <FieldFrame ref={frameRef} label={label} errorText={errorText} hint={hint}>
      <FieldColumns minColumnWidth={144}>
        <PickerButton
          mode="date"
          label={dateLabel}
          icon="calendar-outline"
          text={formatCalendarDate(logTime)}
          value={logTime}
          hasError={hasError}
          onChange={(zonedTime) => onChange({ ...zonedTime, isDateOnly })}
        />
        <PickerButton
          mode="time"
          label={timeLabel}
          icon="time-outline"
          text={isDateOnly ? t`Add time` : formatClockTime(logTime, clockFormat)}
          value={logTime}
          isBlank={isDateOnly}
          clearLabel={clearLabel}
          hasError={hasError}
          onChange={(zonedTime) => onChange({ ...zonedTime, isDateOnly: false })}
          onClear={() => onChange({ ...logTime, isDateOnly: true })}
        />
      </FieldColumns>
    </FieldFrame>
  );
};

export default SplitDateTimeField;
