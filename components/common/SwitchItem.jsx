import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppPressable from './AppPressable';
import AppText from './AppText';

/**
 * Displays a label and a switch. The whole row is the touch target.
 * @param {string} label
 * @param {boolean} value
 * @param {function} onChange - Receives the new value.
 */
const SwitchItem = ({ label, value, onChange }) => {
  const { colors } = useTheme();
  const trackStyle = value
    ? { backgroundColor: colors.primary, alignItems: 'flex-end' }
    : { backgroundColor: colors.inputBorder };

  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText variant="subheading" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, trackStyle]}>
        <View style={[styles.thumb, { backgroundColor: colors.switchThumb }]} />
      </View>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  track: { width: 52, padding: 2, borderRadius: radii.round },
  thumb: { width: 28, height: 28, borderRadius: radii.round },
});

export default SwitchItem;
