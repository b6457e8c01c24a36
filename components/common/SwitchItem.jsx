import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import { acceptTap, isWithinDoubleTapInterval } from './doubleTapGuard';
import IconTile from './IconTile';
import Row from './Row';

/**
 * Displays a label and a switch. A tap on the label also toggles it.
 * @param {string} label
 * @param {string} [description] - A caption below the label.
 * @param {string} [icon] - An Ionicons name.
 * @param {boolean} value
 * @param {function} onChange - Receives the new value.
 */
const SwitchItem = ({ label, description, icon, value, onChange }) => {
  const { colors } = useTheme();

  // A system switch does not report where it was touched.
  const toggleValue = () => !isWithinDoubleTapInterval() && onChange(!value);

  return (
    <Row gap="xs">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => acceptTap(event, label) && onChange(!value)}
        style={styles.label}
      >
        {icon && <IconTile icon={icon} size="small" />}
        <View style={styles.texts}>
          <AppText variant="subheading">{label}</AppText>
          {description && (
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
          )}
        </View>
      </Pressable>
      <Switch
        accessible
        testID="switch"
        aria-label={label}
        accessibilityHint={description}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
});

export default SwitchItem;
