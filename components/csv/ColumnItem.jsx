import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { formatSamples, getColumnTitle, getFieldLabel } from '../../domain/csv/columnLabels';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Row from '../common/Row';
import SplitRow from '../common/SplitRow';

/**
 * Displays one column of a file: its header, its first values and the field that it holds.
 * @param {object} column
 * @param {boolean} isDisabled
 * @param {function} onPress - Receives the column.
 */
const ColumnItem = ({ column, isDisabled, onPress }) => {
  const { colors } = useTheme();
  const title = getColumnTitle(column);
  const fieldLabel = getFieldLabel(column.field);
  const samples = formatSamples(column);
  const isLeftOut = column.field === null;
  const backgroundColor = isLeftOut ? colors.surfaceMuted : colors.primaryMuted;
  const contentColor = isLeftOut ? 'textMuted' : 'primaryText';

  return (
    <AppPressable
      aria-label={`${title}: ${fieldLabel}`}
      accessibilityHint={samples}
      disabled={isDisabled}
      onPress={() => onPress(column)}
      style={styles.item}
    >
      <SplitRow
        trailing={
          <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
            <AppText
              variant={isLeftOut ? 'chip' : 'label'}
              color={contentColor}
              style={styles.label}
            >
              {fieldLabel}
            </AppText>
            <AppIcon name="chevron-down" size={16} color={contentColor} />
          </Row>
        }
      >
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {samples}
        </AppText>
      </SplitRow>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.sm + 1 },
  pill: {
    maxWidth: '100%',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});

export default ColumnItem;
