import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { formatBar, formatPeaks, getPeakCount } from '../../domain/statsCharts';
import BarChart from '../charts/BarChart';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CardHeading from './CardHeading';

/**
 * Displays a bar chart, or nothing when every count is 0. The subtitle names the peaks, or the
 * count of the selected bar.
 * @param {string} title
 * @param {object[]} bars - The bars of `BarChart`.
 * @param {?string} [footnote]
 * @param {boolean} isOutdated - As for `CardHeading`.
 */
const ChartCard = ({ title, bars, footnote, isOutdated }) => {
  const [selectedIndex, setSelectedIndex] = useState(null);

  if (getPeakCount(bars) === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <CardHeading
        title={title}
        subtitle={selectedIndex === null ? formatPeaks(bars) : formatBar(bars[selectedIndex])}
        isOutdated={isOutdated}
      />
      <BarChart bars={bars} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      {footnote && (
        <AppText variant="caption" color="textMuted">
          {footnote}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
});

export default ChartCard;
