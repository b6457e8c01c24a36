import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import { formatNameCounts } from './nameTexts';

/**
 * Displays a name and its counts. Consecutive items form one card.
 * @param {object} entry - From `nameService.listNames`.
 * @param {boolean} isFirst
 * @param {boolean} isLast
 * @param {function} onPress - Receives `entry`.
 */
const NameItem = ({ entry, isFirst, isLast, onPress }) => {
  const { colors } = useTheme();
  const counts = formatNameCounts(entry);

  return (
    <AppPressable
      aria-label={`${entry.name}, ${counts}`}
      onPress={() => onPress(entry)}
      style={[
        styles.row,
        isFirst ? styles.firstRow : styles.laterRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.texts}>
        <AppText variant="subheading">{entry.name}</AppText>
        <AppText variant="detail" color="textMuted">
          {counts}
        </AppText>
      </View>
      <AppIcon name="create-outline" color="primaryText" />
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  laterRow: { borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  texts: { flex: 1, gap: 2 },
});

export default NameItem;
