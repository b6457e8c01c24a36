import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Row from './Row';

const VARIANT_COLORS = {
  neutral: { background: 'surfaceMuted', content: 'textMuted' },
  primary: { background: 'primaryMuted', content: 'primaryText' },
  action: { background: 'primary', content: 'onPrimary' },
  accent: { background: 'accent', content: 'onAccent' },
  success: { background: 'successMuted', content: 'successText' },
  warning: { background: 'warning', content: 'onWarning' },
  danger: { background: 'dangerMuted', content: 'dangerText' },
};

/**
 * Displays a status in a small pill.
 * @param {string} label
 * @param {string} [variant] - A key of VARIANT_COLORS.
 * @param {string} [icon] - An Ionicons name, before the label.
 * @param {string} [detail] - Text after the label.
 * @param {string} [detailIcon] - An Ionicons name, before the detail.
 */
const Badge = ({ label, variant = 'neutral', icon, detail, detailIcon }) => {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];

  return (
    <Row gap="xs" variant="wrap" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <AppIcon name={icon} size={12} color={content} />}
      <AppText variant="badge" color={content}>
        {label}
      </AppText>
      {detailIcon && <AppIcon name={detailIcon} size={12} color={content} />}
      {detail && (
        <AppText variant="badge" color={content}>
          {detail}
        </AppText>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.card },
});

export default Badge;
