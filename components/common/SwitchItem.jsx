import { Pressable, StyleSheet, Switch } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import { isWithinDoubleTapInterval } from './doubleTapGuard';
import Row from './Row';

/**
 * Displays a label and a switch. A tap on the label also toggles it.
 * @param {string} label
 * @param {boolean} value
 * @param {function} onChange - Receives the new value.
 */
const SwitchItem = ({ label, value, onChange }) => {
  const { colors } = useTheme();

  // A system switch does not report where it was touched.
  const toggleValue = () => !isWithinDoubleTapInterval() && onChange(!value);

  return (
    <Row gap="xs">
      <Pressable aria-hidden tabIndex={-1} onPress={toggleValue} style={styles.label}>
        <AppText variant="subheading">{label}</AppText>
      </Pressable>
      <Switch
        accessible
        aria-label={label}
        value={value}
        onValueChange={toggleValue}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        ios_backgroundColor={colors.inputBorder}
        thumbColor={colors.switchThumb}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  label: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.sm,
  },
});

export default SwitchItem;
