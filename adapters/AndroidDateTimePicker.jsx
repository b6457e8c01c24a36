import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { ClockFormat } from '../domain/time';

/**
 * Shows the system dialogs while mounted, and renders nothing. Android has no combined dialog, so
 * "datetime" shows the date dialog, then the time dialog. Each keeps the part that it does not edit.
 * @param {'date' | 'time' | 'datetime'} mode - The part of `value` to edit.
 * @param {number} value - Initial time.
 * @param {string} clockFormat - A ClockFormat value.
 * @param {Function} onConfirm - Receives the selected time.
 * @param {Function} onCancel - Called when the user closes a dialog, or it cannot open.
 */
const AndroidDateTimePicker = ({ mode, value, clockFormat, onConfirm, onCancel }) => {
  const [dialog, setDialog] = useState({ mode: mode === 'time' ? 'time' : 'date', value });

  const handleDismissal = useEffectEvent(() => onCancel());

  const handleSelection = useEffectEvent((time) => {
    if (mode === 'datetime' && dialog.mode === 'date') {
      setDialog({ mode: 'time', value: time });
    } else {
      onConfirm(time);
    }
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: dialog.mode,
      value: new Date(dialog.value),
      is24Hour: clockFormat === ClockFormat.HOURS_24,
      onValueChange: (_event, date) => handleSelection(date.getTime()),
      onDismiss: () => handleDismissal(),
      onError: () => handleDismissal(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(dialog.mode);
    };
  }, [dialog, clockFormat]);

  return null;
};

export default AndroidDateTimePicker;
