import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { mergePickedTime } from './mergePickedTime';

/**
 * Shows the system wheels in the app's dialog while mounted. They follow the phone's clock format.
 * @param {'date' | 'time' | 'datetime'} mode - The part of `value` to edit.
 * @param {string} title - Title of the dialog.
 * @param {number} value - Initial time.
 * @param {'light' | 'dark'} colorScheme - Color scheme of the dialog.
 * @param {Function} Dialog - The app's dialog component, with Done and Cancel buttons.
 * @param {Function} onConfirm - Receives the selected time.
 * @param {Function} onCancel - Called when the user closes the dialog.
 */
const IosDateTimePicker = ({ mode, title, value, colorScheme, Dialog, onConfirm, onCancel }) => {
  const [pickedTime, setPickedTime] = useState(value);

  return (
    <Dialog
      title={title}
      onConfirm={() => onConfirm(mergePickedTime(mode, value, pickedTime))}
      onCancel={onCancel}
    >
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={new Date(pickedTime)}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setPickedTime(date.getTime())}
        style={styles.picker}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default IosDateTimePicker;
