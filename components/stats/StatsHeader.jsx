import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { ALL_TIME, formatYear } from '../../domain/periods';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import HorizontalScroller from '../common/HorizontalScroller';
import Row from '../common/Row';
import SurfaceHeader from '../layout/SurfaceHeader';

/**
 * Displays the title of Stats, its location filter and its year picker.
 * @param {number[]} years
 * @param {{year: (number|string), location: ?object}} scope - The selection.
 * @param {boolean} hasLocations - Whether there is a location to filter by.
 * @param {function} onSelectYear - Receives one of `years`, or ALL_TIME.
 * @param {function} onOpenLocations
 */
const StatsHeader = ({ years, scope, hasLocations, onSelectYear, onOpenLocations }) => (
  <SurfaceHeader>
    <Row variant="spread" style={styles.titleRow}>
      <AppText variant="display" role="heading">{t`Stats`}</AppText>
      {hasLocations && (
        <Chip
          isTruncated
          icon="location-outline"
          trailingIcon="chevron-down"
          label={scope.location ? scope.location.name : t`All locations`}
          isSelected={scope.location !== null}
          onPress={onOpenLocations}
        />
      )}
    </Row>
    <HorizontalScroller role="radiogroup" aria-label={t`Year`}>
      {[ALL_TIME, ...years].map((year) => (
        <Chip
          key={year}
          role="radio"
          label={formatYear(year)}
          isSelected={year === scope.year}
          onPress={() => onSelectYear(year)}
        />
      ))}
    </HorizontalScroller>
  </SurfaceHeader>
);

const styles = StyleSheet.create({
  titleRow: { minHeight: sizes.touchTarget, alignContent: 'center', marginBottom: -spacing.xs },
});

export default StatsHeader;
