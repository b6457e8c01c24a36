import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatQuantity } from '../../domain/text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppText from './AppText';
import Quantity from './Quantity';
import Row from './Row';

const MIN_THREE_COLUMN_WIDTH = 280;

const VARIANT_COLORS = {
  card: { value: 'text', caption: 'textMuted' },
  header: { value: 'onHeader', caption: 'onHeaderMuted' },
};

/**
 * Displays totals side by side, each above its label.
 * @param {{label: string, caption: ?string, parts: object[]}[]} items - `parts` are those of
 *   `Quantity`. A count has a `caption` in its plural form, which is displayed instead of `label`.
 * @param {'card'|'header'} [variant] - The background that the row is on.
 * @param {boolean} [hasColumns] - Aligns the items with those of another row, while they fit.
 */
const SummaryRow = ({ items, variant = 'card', hasColumns = false }) => {
  const colors = VARIANT_COLORS[variant];
  const numberVariant = useIsNarrowWindow() ? 'numberSmall' : 'number';
  const columnStyle = useIsNarrowWindow(MIN_THREE_COLUMN_WIDTH) ? styles.wideColumn : styles.column;

  return (
    <Row variant={hasColumns ? 'wrap' : 'spread'} gap="md" style={styles.row}>
      {items.map(({ label, caption = label, parts }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatQuantity(parts)}`}
          style={hasColumns && columnStyle}
        >
          <Quantity
            parts={parts}
            variant={numberVariant}
            color={colors.value}
            unitColor={colors.caption}
          />
          <AppText variant="caption" color={colors.caption}>
            {caption}
          </AppText>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', rowGap: spacing.sm },
  column: { minWidth: '27%' },
  wideColumn: { minWidth: '45%' },
});

export default SummaryRow;
