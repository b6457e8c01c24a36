import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { formatLeaveOutDeadline, getLeaveOutDeadline, getTimeOfDay } from '../../domain/leaveOut';
import { getPhoneTime } from '../../domain/zonedTime';
import { useAppStore } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppButton from '../common/AppButton';
import FieldFrame from '../forms/FieldFrame';
import PickerButton from '../forms/PickerButton';

const MIN_PICKER_WIDTH = 200;

/**
 * Displays the clock time until which rods stay out, at first the one that was set last.
 * @param {boolean} disabled
 * @param {function} onSet - Receives the time of day.
 */
const LeaveOutField = ({ disabled, onSet }) => {
  const { clockFormat } = useDisplayFormats();
  const { fontScale } = useWindowDimensions();
  const lastTimeOfDay = useAppStore((state) => state.preferences.leaveOutTime);
  const [timeOfDay, setTimeOfDay] = useState(lastTimeOfDay);
  const deadline = useCurrentTime((now) => getLeaveOutDeadline(timeOfDay, now));
  const text = useCurrentTime((now) => formatLeaveOutDeadline(deadline, now, clockFormat));
  const label = t`Leave out until`;

  return (
    <FieldFrame label={label}>
      <View style={styles.row}>
        <View style={[styles.picker, { flexBasis: MIN_PICKER_WIDTH * fontScale }]}>
          <PickerButton
            mode="time"
            label={label}
            icon="moon-outline"
            text={text}
            value={getPhoneTime(deadline)}
            onChange={({ time }) => setTimeOfDay(getTimeOfDay(time))}
          />
        </View>
        <AppButton
          title={t({ message: 'Set', context: 'button that applies a clock time' })}
          disabled={disabled}
          style={styles.button}
          onPress={() => onSet(timeOfDay)}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  picker: { flexGrow: 2, maxWidth: '100%' },
  button: { flexGrow: 1, minHeight: sizes.touchTarget },
});

export default LeaveOutField;
