import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { applyPickedTime, getPhoneTime, getPickerTime } from '../../domain/zonedTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import PickerDialog from '../overlays/PickerDialog';
import InputBox from './InputBox';

/**
 * Displays a date or a time in an input outline, and opens the system picker when pressed.
 * @param {'date'|'time'|'datetime'} mode
 * @param {string} label - The accessible name and the picker's title.
 * @param {string} text - The formatted value, or the placeholder when `value` is null.
 * @param {string} [icon] - An Ionicons name.
 * @param {?object} value - A zoned time.
 * @param {boolean} hasError
 * @param {function} onChange - Receives the picked zoned time.
 */
const PickerButton = ({ mode, label, text, icon, value, hasError, onChange }) => {
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const { clockFormat } = useDisplayFormats();
  const [initialPickerTime, setInitialPickerTime] = useState(null);
  const isPicking = initialPickerTime !== null;

  const handleOpenPicker = () => {
    Keyboard.dismiss();
    setInitialPickerTime(value === null ? Date.now() : getPickerTime(value));
  };

  const handleConfirmTime = (pickedTime) => {
    setInitialPickerTime(null);
    onChange(value === null ? getPhoneTime(pickedTime) : applyPickedTime(value, pickedTime));
  };

  return (
    <>
      <AppPressable aria-label={label} accessibilityValue={{ text }} onPress={handleOpenPicker}>
        <InputBox icon={icon} isFocused={isPicking} hasError={hasError}>
          <AppText color={value === null ? 'textMuted' : 'text'} style={styles.text}>
            {text}
          </AppText>
        </InputBox>
      </AppPressable>
      {isPicking && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={initialPickerTime}
          clockFormat={clockFormat}
          colorScheme={colorScheme}
          Dialog={PickerDialog}
          onConfirm={handleConfirmTime}
          onCancel={() => setInitialPickerTime(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});

export default PickerButton;
