import { StyleSheet, View } from 'react-native';
import { formatCalendarDate } from '../../domain/timeFormats';
import { convertPhoneLocalMs, getCalendarDate, getNoonLocalMs } from '../../domain/zonedTime';
import { useFormField } from '../../hooks/useFormField';
import IconButton from '../common/IconButton';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';

/**
 * Displays one end of a date range. Its value is a calendar date, or null when cleared.
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {string} label - The accessible name.
 * @param {string} placeholder
 * @param {string} [dependentName] - A field to validate again when this one changes.
 */
const DateBoundField = ({ form, name, label, placeholder, dependentName }) => {
  const { value, onChange, errorText, frameRef } = useFormField({ form, name, dependentName });
  const isBlank = value === null;
  const zonedTime = isBlank ? null : convertPhoneLocalMs(getNoonLocalMs(value));

  return (
    <FieldFrame ref={frameRef} errorText={errorText}>
      <View>
        <PickerButton
          mode="date"
          label={label}
          icon={isBlank ? 'calendar-outline' : null}
          text={isBlank ? placeholder : formatCalendarDate(zonedTime)}
          value={zonedTime}
          hasError={Boolean(errorText)}
          onChange={(pickedTime) => onChange(getCalendarDate(pickedTime))}
        />
        {!isBlank && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              size={20}
              label={`Clear ${label.toLowerCase()}`}
              onPress={() => onChange(null)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  clearButton: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});

export default DateBoundField;
