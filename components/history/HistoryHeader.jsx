import { plural, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { sizes } from '../../config/theme';
import { countActiveFilters, HistoryView } from '../../domain/history';
import { formatInteger } from '../../domain/numbers';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Row from '../common/Row';
import SegmentedControl from '../common/SegmentedControl';
import SurfaceHeader from '../layout/SurfaceHeader';
import { getSortOptions } from './sortOptions';

const listViewOptions = () => [
  { value: HistoryView.LIST, label: t({ message: 'List', context: 'History view' }) },
  { value: HistoryView.DETAILED, label: t({ message: 'Detailed', context: 'History view' }) },
];

const formatSessionCount = (sessionCount) =>
  plural(sessionCount, { one: '# session', other: '# sessions' });

const formatFilteredCount = (counts) => {
  const matchCount = formatInteger(counts.matchCount);
  const totalCount = formatInteger(counts.totalCount);
  return t`${matchCount} of ${totalCount}`;
};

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
  const hasLargeText = useHasLargeText();
  const hasSessions = counts?.totalCount > 0;
  const activeFilterCount = countActiveFilters(filters);

  return (
    <SurfaceHeader>
      <Row variant="spread" style={styles.titleRow}>
        <AppText variant="display" role="heading">
          {t`History`}
        </AppText>
        {hasSessions && (
          <SegmentedControl
            label={t({ message: 'View', context: 'choice of layout' })}
            options={listViewOptions()}
            value={view}
            onChange={onChangeView}
            style={[styles.views, hasLargeText && styles.wideViews]}
          />
        )}
      </Row>
      {hasSessions && (
        <Row variant="wrap">
          <Chip
            icon={isNarrow ? null : 'options-outline'}
            label={activeFilterCount === 0 ? t`Filters` : t`Filters · ${activeFilterCount}`}
            isSelected={activeFilterCount > 0}
            onPress={onOpenFilters}
          />
          <Chip
            icon={isNarrow ? null : 'swap-vertical'}
            label={getSortOptions()[sort.field].directions[sort.direction].summary}
            onPress={onOpenSort}
          />
          <AppText variant="detail" color="textMuted" aria-live="polite" style={styles.count}>
            {activeFilterCount === 0
              ? formatSessionCount(counts.totalCount)
              : formatFilteredCount(counts)}
          </AppText>
        </Row>
      )}
    </SurfaceHeader>
  );
};

const styles = StyleSheet.create({
  titleRow: { minHeight: sizes.touchTarget, alignContent: 'center' },
  views: { minWidth: 168 },
  wideViews: { width: '100%' },
  count: { marginLeft: 'auto' },
});

export default HistoryHeader;
