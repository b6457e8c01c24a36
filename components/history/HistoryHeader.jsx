import { StyleSheet } from 'react-native';
import { sizes } from '../../config/theme';
import { countActiveFilters, HistoryView } from '../../domain/history';
import { formatInteger } from '../../domain/numbers';
import { formatCount } from '../../domain/text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Row from '../common/Row';
import SegmentedControl from '../common/SegmentedControl';
import SurfaceHeader from '../layout/SurfaceHeader';
import { SORT_OPTIONS } from './sortOptions';

const VIEW_OPTIONS = [
  { value: HistoryView.LIST, label: 'List' },
  { value: HistoryView.DETAILED, label: 'Detailed' },
];

/**
 * Displays the title of History and, once it has sessions, its view, filter and sort controls.
 * @param {{view, filters, sort}} request
 * @param {{matchCount: number, totalCount: number}} [counts] - Undefined while loading.
 * @param {function} onChangeView - Receives a HistoryView value.
 * @param {function} onOpenFilters
 * @param {function} onOpenSort
 */
const HistoryHeader = ({
  request: { view, filters, sort },
  counts,
  onChangeView,
  onOpenFilters,
  onOpenSort,
}) => {
  const isNarrow = useIsNarrowWindow();
  const hasSessions = counts?.totalCount > 0;
  const activeFilterCount = countActiveFilters(filters);

  return (
    <SurfaceHeader>
      <Row variant="spread" style={styles.titleRow}>
        <AppText variant="display" role="heading">
          History
        </AppText>
        {hasSessions && (
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={onChangeView}
            style={styles.views}
          />
        )}
      </Row>
      {hasSessions && (
        <Row variant="wrap">
          <Chip
            icon={isNarrow ? null : 'options-outline'}
            label={activeFilterCount === 0 ? 'Filters' : `Filters · ${activeFilterCount}`}
            isSelected={activeFilterCount > 0}
            onPress={onOpenFilters}
          />
          <Chip
            icon={isNarrow ? null : 'swap-vertical'}
            label={SORT_OPTIONS[sort.field].directions[sort.direction].summary}
            onPress={onOpenSort}
          />
          <AppText variant="detail" color="textMuted" aria-live="polite" style={styles.count}>
            {activeFilterCount === 0
              ? formatCount(counts.totalCount, 'session')
              : `${formatInteger(counts.matchCount)} of ${formatInteger(counts.totalCount)}`}
          </AppText>
        </Row>
      )}
    </SurfaceHeader>
  );
};

const styles = StyleSheet.create({
  titleRow: { minHeight: sizes.touchTarget, alignContent: 'center' },
  views: { minWidth: 168 },
  count: { marginLeft: 'auto' },
});

export default HistoryHeader;
