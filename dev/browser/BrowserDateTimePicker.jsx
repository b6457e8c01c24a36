import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useRef } from 'react';
import { mergePickedTime } from '../../adapters/mergePickedTime';
import { radii, sizes, spacing, themes, typography } from '../../config/theme';

const INPUTS_BY_MODE = {
  date: { type: 'date', label: 'Date', pattern: 'yyyy-MM-dd', max: '9999-12-31' },
  time: { type: 'time', label: 'Time', pattern: 'HH:mm' },
  datetime: {
    type: 'datetime-local',
    label: 'Date and time',
    pattern: "yyyy-MM-dd'T'HH:mm",
    max: '9999-12-31T23:59',
  },
};

const getInputStyle = ({ colorScheme, colors }) => ({
  minHeight: sizes.touchTarget,
  paddingInline: spacing.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.control,
  background: colors.surface,
  color: colors.text,
  colorScheme,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
});

/** Shows an HTML input in the app's dialog. It takes the props of adapters/IosDateTimePicker. */
const BrowserDateTimePicker = ({
  mode,
  title,
  value,
  colorScheme,
  Dialog,
  onConfirm,
  onCancel,
}) => {
  const inputRef = useRef(null);
  const { type, label, pattern, max } = INPUTS_BY_MODE[mode];

  const handleConfirmTime = () => {
    if (inputRef.current.reportValidity()) {
      const pickedTime = parse(inputRef.current.value, pattern, value).getTime();
      onConfirm(mergePickedTime(mode, value, pickedTime));
    }
  };

  return (
    <Dialog title={title} onConfirm={handleConfirmTime} onCancel={onCancel}>
      <input
        ref={inputRef}
        type={type}
        aria-label={label}
        defaultValue={format(value, pattern)}
        max={max}
        required
        style={getInputStyle(themes[colorScheme])}
      />
    </Dialog>
  );
};

export default BrowserDateTimePicker;
