import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Row from './Row';

/**
 * Displays a pressable pill. Other props go to `AppPressable`.
 * @param {string} label
 * @param {string} [icon] - An Ionicons name.
 * @param {string} [trailingIcon] - An Ionicons name, after the label.
 * @param {boolean} [isSelected] - Also the checked state when `role` is "radio" or "checkbox".
 * @param {boolean} [isTruncated] - Shortens a long label instead of wrapping it.
 */
const Chip = ({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  isTruncated = false,
  role = 'button',
  ...pressableProps
}) => {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surfaceMuted;
  const contentColor = isSelected ? 'onPrimary' : 'text';

  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...pressableProps}
    >
      <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
        {icon && <AppIcon name={icon} size={16} color={contentColor} />}
        <AppText
          variant="chip"
          color={contentColor}
          numberOfLines={isTruncated ? 1 : undefined}
          style={[styles.label, isTruncated && styles.truncatedLabel]}
        >
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size={16} color={contentColor} />}
      </Row>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    justifyContent: 'center',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
  truncatedLabel: { maxWidth: 250 },
});

export default Chip;
