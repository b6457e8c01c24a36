import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';
import AppText from './AppText';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryMuted', content: 'primaryText' },
  neutral: { background: 'surfaceMuted', content: 'text' },
  surface: { background: 'surface', content: 'text' },
  warning: { background: 'warning', content: 'onWarning' },
  danger: { background: 'dangerMuted', content: 'dangerText' },
  header: { background: 'headerControl', content: 'onHeader' },
  text: { background: 'transparent', content: 'primaryText' },
};

/**
 * Displays a button. Other props go to `AppPressable`.
 * @param {string} [title] - The label. A button without one needs `aria-label`.
 * @param {string} [icon] - An Ionicons name.
 * @param {string} [variant] - A key of VARIANT_COLORS.
 * @param {'large'|'regular'|'compact'} [size] - Compact buttons have minimal side padding.
 * @param {boolean} [isBusy] - Displays a spinner in place of the icon.
 */
const AppButton = ({
  title,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  style,
  ...pressableProps
}) => {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-label={title}
      aria-busy={isBusy}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isBusy && <AppIcon name={icon} color={content} />}
      {title && (
        <AppText
          variant={size === 'large' ? 'subheading' : 'label'}
          color={content}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.largeButton, paddingHorizontal: spacing.lg, gap: spacing.sm },
  regular: { paddingHorizontal: spacing.md, gap: spacing.sm },
  compact: { paddingHorizontal: spacing.xs, gap: spacing.xs },
  title: { flexShrink: 1, textAlign: 'center' },
});

export default AppButton;
