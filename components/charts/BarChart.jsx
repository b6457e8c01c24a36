import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatInteger } from '../../domain/numbers';
import { formatBar, getPeakCount } from '../../domain/statsCharts';
import { useTheme } from '../../hooks/useTheme';
import ChartLabel, { CHART_LABEL_HEIGHT } from './ChartLabel';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;
// Beyond this many digits across the chart the counts would touch, so only one bar has a label.
const MAX_DIGIT_COUNT = 30;

/** The touch target is the whole column. It is narrower than a control, so it is no AppPressable. */
const BarColumn = ({
  index,
  name,
  axisLabel,
  count,
  height,
  isHighlighted,
  hasCountLabel,
  onPress,
}) => {
  const { colors } = useTheme();
  const labelHeight = CHART_LABEL_HEIGHT * useWindowDimensions().fontScale;
  const plainColor = count === 0 ? colors.border : colors.primarySoft;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={name}
      onPress={() => onPress(index)}
      style={[
        styles.column,
        { height: MAX_BAR_HEIGHT + 2 * labelHeight, paddingBottom: labelHeight },
      ]}
    >
      <View
        style={[
          styles.bar,
          { height, backgroundColor: isHighlighted ? colors.primary : plainColor },
        ]}
      />
      {hasCountLabel && (
        <ChartLabel x="50%" style={[styles.countLabel, { bottom: labelHeight + height }]}>
          {formatInteger(count)}
        </ChartLabel>
      )}
      {axisLabel && (
        <ChartLabel x="50%" style={styles.axisLabel}>
          {axisLabel}
        </ChartLabel>
      )}
    </Pressable>
  );
};

/**
 * Draws bite counts as bars, and highlights the selected bar, or else the peaks. Screen readers get
 * a text summary.
 * @param {{name: string, axisLabel: ?string, count: number}[]} bars - At least one count is above 0.
 * @param {?number} selectedIndex
 * @param {function} onPressBar - Receives the index of the bar.
 */
const BarChart = ({ bars, selectedIndex, onPressBar }) => {
  const { fontScale } = useWindowDimensions();
  const peakCount = getPeakCount(bars);
  const isEveryCountLabeled = bars.length * String(peakCount).length * fontScale <= MAX_DIGIT_COUNT;
  const labeledIndex = selectedIndex ?? bars.findIndex((bar) => bar.count === peakCount);
  const summary = bars
    .filter((bar) => bar.count > 0)
    .map(formatBar)
    .join(', ');

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map((bar, index) => (
        <BarColumn
          key={index}
          {...bar}
          index={index}
          height={Math.max(MIN_BAR_HEIGHT, Math.round((bar.count / peakCount) * MAX_BAR_HEIGHT))}
          isHighlighted={selectedIndex === null ? bar.count === peakCount : index === selectedIndex}
          hasCountLabel={index === labeledIndex || (isEveryCountLabeled && bar.count > 0)}
          onPress={onPressBar}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '68%', borderRadius: 3 },
  // A label is wider than its column, and must not take the taps on the neighboring columns.
  countLabel: { pointerEvents: 'none' },
  axisLabel: { bottom: 0, pointerEvents: 'none' },
});

export default BarChart;
