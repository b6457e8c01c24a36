import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { findTouchedBarIndex } from '../../domain/barSelection';
import { formatInteger } from '../../domain/numbers';
import { formatBar, getPeakCount } from '../../domain/statsCharts';
import { useTheme } from '../../hooks/useTheme';
import ChartLabel, { CHART_LABEL_HEIGHT } from './ChartLabel';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;
// Beyond this many digits across the chart the counts would touch, so only one bar has a label.
const MAX_DIGIT_COUNT = 30;
// A touch that moves this far is a slide when horizontal, and scrolls the screen when vertical.
const DRAG_THRESHOLD = 10;

const BarColumn = ({ axisLabel, count, height, isHighlighted, hasCountLabel }) => {
  const { colors } = useTheme();
  const labelHeight = CHART_LABEL_HEIGHT * useWindowDimensions().fontScale;
  const plainColor = count === 0 ? colors.border : colors.primarySoft;

  return (
    <View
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
        <ChartLabel x="50%" style={{ bottom: labelHeight + height }}>
          {formatInteger(count)}
        </ChartLabel>
      )}
      {axisLabel && (
        <ChartLabel x="50%" style={styles.axisLabel}>
          {axisLabel}
        </ChartLabel>
      )}
    </View>
  );
};

/**
 * Draws bite counts as bars, and highlights the selected bar, or else the peaks. A bar is narrower
 * than a thumb, so the whole chart takes taps and slides. Screen readers get every count as text.
 * @param {{name: string, axisLabel: ?string, count: number}[]} bars - At least one count is above 0.
 * @param {?number} selectedIndex
 * @param {function} onSelect - Receives the index of a bar, or null when the selected one is tapped.
 */
const BarChart = ({ bars, selectedIndex, onSelect }) => {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const peakCount = getPeakCount(bars);
  const isEveryCountLabeled = bars.length * String(peakCount).length * fontScale <= MAX_DIGIT_COUNT;
  const labeledIndex = selectedIndex ?? bars.findIndex((bar) => bar.count === peakCount);
  const summary = bars
    .filter((bar) => bar.count > 0)
    .map(formatBar)
    .join(', ');

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const index = findTouchedBarIndex(bars, x, width);
      onSelect(index === selectedIndex ? null : index);
    });
  const slideGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onSelect(findTouchedBarIndex(bars, x, width)));

  return (
    <GestureDetector gesture={Gesture.Race(slideGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {bars.map((bar, index) => (
          <BarColumn
            key={index}
            axisLabel={bar.axisLabel}
            count={bar.count}
            height={Math.max(MIN_BAR_HEIGHT, Math.round((bar.count / peakCount) * MAX_BAR_HEIGHT))}
            isHighlighted={
              selectedIndex === null ? bar.count === peakCount : index === selectedIndex
            }
            hasCountLabel={index === labeledIndex || (isEveryCountLabeled && bar.count > 0)}
          />
        ))}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '68%', borderRadius: 3 },
  axisLabel: { bottom: 0 },
});

export default BarChart;
