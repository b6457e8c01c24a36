import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { findPeakIndex } from '../../domain/stats';
import BarChart from '../charts/BarChart';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionHeading from '../common/SectionHeading';

/**
 * Displays a bar chart under a title that names its peak.
 * @param {string} title
 * @param {object[]} bars - The bars of `BarChart`.
 */
const ChartCard = ({ title, bars }) => {
  const peakIndex = findPeakIndex(bars.map((bar) => bar.count));

  return (
    <Card style={styles.card}>
      <SectionHeading title={title} variant="subheading">
        <AppText variant="detail" color="textMuted">{`Best: ${bars[peakIndex].name}`}</AppText>
      </SectionHeading>
      <BarChart bars={bars} peakIndex={peakIndex} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
});

export default ChartCard;
