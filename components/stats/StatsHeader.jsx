import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { ALL_TIME } from '../../domain/periods';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import HorizontalScroller from '../common/HorizontalScroller';
import SurfaceHeader from '../layout/SurfaceHeader';

/**
 * Displays the title of Stats and its year picker.
 * @param {number[]} years
 * @param {number|string} selectedYear - One of `years`, or ALL_TIME.
 * @param {function} onSelectYear
 */
const StatsHeader = ({ years, selectedYear, onSelectYear }) => (
  <SurfaceHeader>
    <AppText variant="display" role="heading" style={styles.title}>
      Stats
    </AppText>
    <HorizontalScroller role="radiogroup" aria-label="Year">
      {[...years, ALL_TIME].map((year) => (
        <Chip
          key={year}
          role="radio"
          label={year === ALL_TIME ? 'All time' : String(year)}
          isSelected={year === selectedYear}
          onPress={() => onSelectYear(year)}
        />
      ))}
    </HorizontalScroller>
  </SurfaceHeader>
);

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});

export default StatsHeader;
