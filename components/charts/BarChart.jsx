import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatInteger } from '../../domain/numbers';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import ChartLabel, { CHART_LABEL_HEIGHT } from './ChartLabel';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.68;
// The side margins leave room for a label that is wider than the first or the last bar.
const MARGIN_PERCENT = 2;
// Beyond this many digits across the chart the counts would touch, so only the peak has a label.
const MAX_DIGIT_COUNT = 30;

const describeBars = (bars) =>
  bars
    .filter((bar) => bar.count > 0)
    .map((bar) => `${bar.name}: ${formatCount(bar.count, 'bite')}`)
    .join(', ');

/**
 * Draws bite counts as bars, with the peak highlighted. Screen readers get a text summary.
 * @param {{name: string, axisLabel: ?string, count: number}[]} bars
 * @param {number} peakIndex - The highest bar. Its count must be above 0.
 */
const BarChart = ({ bars, peakIndex }) => {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const peakCount = bars[peakIndex].count;
  const isEveryCountLabeled = bars.length * String(peakCount).length * fontScale <= MAX_DIGIT_COUNT;
  const slotPercent = (100 - 2 * MARGIN_PERCENT) / bars.length;
  const barPercent = slotPercent * BAR_WIDTH_RATIO;
  const labelHeight = CHART_LABEL_HEIGHT * fontScale;

  const columns = bars.map((bar, index) => ({
    ...bar,
    centerPercent: MARGIN_PERCENT + (index + 0.5) * slotPercent,
    height: Math.max(MIN_BAR_HEIGHT, (bar.count / peakCount) * MAX_BAR_HEIGHT),
    hasCountLabel: index === peakIndex || (isEveryCountLabeled && bar.count > 0),
  }));

  const getBarColor = (count) => {
    if (count === 0) {
      return colors.border;
    }
    return count === peakCount ? colors.primary : colors.primarySoft;
  };

  return (
    <View
      accessible
      role="img"
      aria-label={describeBars(bars)}
      style={{ paddingVertical: labelHeight }}
    >
      <Svg width="100%" height={MAX_BAR_HEIGHT} aria-hidden>
        {columns.map(({ name, count, centerPercent, height }) => (
          <Rect
            key={name}
            x={`${centerPercent - barPercent / 2}%`}
            y={MAX_BAR_HEIGHT - height}
            width={`${barPercent}%`}
            height={height}
            rx={3}
            fill={getBarColor(count)}
          />
        ))}
      </Svg>
      {columns
        .filter((column) => column.hasCountLabel)
        .map(({ name, count, centerPercent, height }) => (
          <ChartLabel key={name} x={`${centerPercent}%`} style={{ bottom: labelHeight + height }}>
            {formatInteger(count)}
          </ChartLabel>
        ))}
      {columns
        .filter((column) => column.axisLabel)
        .map(({ name, axisLabel, centerPercent }) => (
          <ChartLabel key={name} x={`${centerPercent}%`} style={styles.axisLabel}>
            {axisLabel}
          </ChartLabel>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  axisLabel: { bottom: 0 },
});

export default BarChart;
