import { formatRelativeDayAndTime } from '../../domain/timeFormats';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useFormField } from '../../hooks/useFormField';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';

/**
 * Displays a date and time as one button, such as "Today 05:56".
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {string} label
 */
const DateTimeField = ({ form, name, label }) => {
  const { clockFormat } = useDisplayFormats();
  const isNarrow = useIsNarrowWindow();
  const { value, onChange, errorText, frameRef } = useFormField({ form, name });
  const text = useCurrentTime((now) => formatRelativeDayAndTime(value, now, clockFormat));

  return (
    <FieldFrame ref={frameRef} label={label} errorText={errorText}>
      <PickerButton
        mode="datetime"
        label={label}
        icon={isNarrow ? null : 'time-outline'}
        text={text}
        value={value}
        hasError={Boolean(errorText)}
        onChange={onChange}
      />
    </FieldFrame>
  );
};

export default DateTimeField;
