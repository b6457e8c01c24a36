import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import InputBox from './InputBox';
import ZonedTimePicker from './ZonedTimePicker';

/**
 * Displays a date or a time in an input outline, and opens the system picker when pressed.
 * @param {'date'|'time'|'datetime'} mode
 * @param {string} label - The accessible name and the picker's title.
 * @param {string} text - The formatted value, or a placeholder.
 * @param {string} [icon] - An Ionicons name.
 * @param {?object} value - A zoned time.
 * @param {boolean} [isBlank] - Marks `text` as a placeholder, as a null `value` does.
 * @param {string} [clearLabel] - Adds a button with this name, which calls `onClear`.
 * @param {boolean} hasError
 * @param {function} onChange - Receives the picked zoned time.
 * @param {function} [onClear]
 */
const PickerButton = ({
  mode,
  label,
  text,
  icon,
  value,
  isBlank,
  clearLabel,
  hasError,
  onChange,
  onClear,
}) => {
  const [isPicking, setIsPicking] = useState(false);
  const hasValue = value !== null && !isBlank;

  const handleOpenPicker = () => {
    Keyboard.dismiss();
    setIsPicking(true);
  };

  const handleConfirmTime = (pickedTime) => {
    setIsPicking(false);
    onChange(pickedTime);
  };

  return (
    <View>
      <AppPressable aria-label={label} accessibilityValue={{ text }} onPress={handleOpenPicker}>
        <InputBox icon={icon} isFocused={isPicking} hasError={hasError}>
          <AppText color={hasValue ? 'text' : 'textMuted'} style={styles.text}>
            {text}
          </AppText>
        </InputBox>
      </AppPressable>
      {clearLabel && hasValue && (
        <View style={styles.clearButton}>
          <IconButton icon="close-circle" size={20} label={clearLabel} onPress={onClear} />
        </View>
      )}
      {isPicking && (
        <ZonedTimePicker
          mode={mode}
          title={label}
          value={value}
          onConfirm={handleConfirmTime}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
  clearButton: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});

export default PickerButton;
