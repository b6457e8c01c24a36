import { useState } from 'react';
import { applyPickedTime, getPhoneTime, getPickerTime } from '../../domain/zonedTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import PickerDialog from '../overlays/PickerDialog';

/**
 * Shows the system picker for a zoned time while it is mounted.
 * @param {'date'|'time'|'datetime'} mode
 * @param {string} title
 * @param {?object} value - A zoned time. With null, the picker starts at the current time.
 * @param {function} onConfirm - Receives the picked zoned time.
 * @param {function} onCancel
 */
const ZonedTimePicker = ({ mode, title, value, onConfirm, onCancel }) => {
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const { clockFormat } = useDisplayFormats();
  const [initialTime] = useState(() => (value === null ? Date.now() : getPickerTime(value)));

  const handleConfirmTime = (pickedTime) =>
    onConfirm(value === null ? getPhoneTime(pickedTime) : applyPickedTime(value, pickedTime));

  return (
    <DateTimePicker
      mode={mode}
      title={title}
      value={initialTime}
      clockFormat={clockFormat}
      colorScheme={colorScheme}
      Dialog={PickerDialog}
      onConfirm={handleConfirmTime}
      onCancel={onCancel}
    />
  );
};

export default ZonedTimePicker;
