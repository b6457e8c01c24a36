import { StyleSheet, View } from 'react-native';
import { formatCalendarDate } from '../../domain/time';
import { useFormField } from '../../hooks/useFormField';
import IconButton from '../common/IconButton';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';

/**
 * Displays one end of a date range, which can be cleared to null.
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {string} label - The accessible name.
 * @param {string} placeholder
 * @param {string} [dependentName] - A field to validate again when this one changes.
 */
const DateBoundField = ({ form, name, label, placeholder, dependentName }) => {
  const { value, onChange, errorText, frameRef } = useFormField({ form, name, dependentName });
  const isBlank = value === null;

  return (
    <FieldFrame ref={frameRef} errorText={errorText}>
      <View>
        <PickerButton
          mode="date"
          label={label}
          icon={isBlank ? 'calendar-outline' : null}
          text={isBlank ? placeholder : formatCalendarDate(value)}
          value={value}
          hasError={Boolean(errorText)}
          onChange={onChange}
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
