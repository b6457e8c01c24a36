import { formatCalendarDate } from '../../domain/timeFormats';
import { convertPhoneLocalMs, getCalendarDate, getNoonLocalMs } from '../../domain/zonedTime';
import { useFormField } from '../../hooks/useFormField';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';

/**
 * Displays one end of a date range. Its value is a calendar date, or null when cleared.
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {string} label - The accessible name.
 * @param {string} clearLabel - The accessible name of the button that clears the date.
 * @param {string} placeholder
 * @param {string} [dependentName] - A field to validate again when this one changes.
 */
const DateBoundField = ({ form, name, label, clearLabel, placeholder, dependentName }) => {
  const { value, onChange, errorText, frameRef } = useFormField({ form, name, dependentName });
  const isBlank = value === null;
  const zonedTime = isBlank ? null : convertPhoneLocalMs(getNoonLocalMs(value));

  return (
    <FieldFrame ref={frameRef} errorText={errorText}>
      <PickerButton
        mode="date"
        label={label}
        icon={isBlank ? 'calendar-outline' : null}
        text={isBlank ? placeholder : formatCalendarDate(zonedTime)}
        value={zonedTime}
        clearLabel={clearLabel}
        hasError={Boolean(errorText)}
        onChange={(pickedTime) => onChange(getCalendarDate(pickedTime))}
        onClear={() => onChange(null)}
      />
    </FieldFrame>
  );
};

export default DateBoundField;
