import { plural, t } from '@lingui/core/macro';
import { buildHourBars, buildMonthBars } from '../../domain/statsCharts';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useBiteDistribution } from '../../hooks/useStatsQueries';
import QueryPlaceholder from '../states/QueryPlaceholder';
import ChartCard from './ChartCard';

const formatHourFootnote = (biteCount) =>
  biteCount === 0
    ? null
    : plural(biteCount, {
        one: '# bite without a time of day is not shown.',
        other: '# bites without a time of day are not shown.',
      });

/**
 * Displays the bites by month, and by hour when any has a time of day.
 * @param {object} scope
 */
const DistributionCards = ({ scope }) => {
  const { clockFormat } = useDisplayFormats();
  const query = useBiteDistribution(scope);

  if (!query.data) {
    return (
      <QueryPlaceholder
        variant="section"
        query={query}
        errorTitle={t`Could not load the charts`}
        loadingLabel={t`Loading the charts`}
      />
    );
  }
  const { monthCounts, hourCounts, unknownHourCount } = query.data;
  return (
    <>
      <ChartCard
        title={t`Bites by month`}
        bars={buildMonthBars(monthCounts)}
        isOutdated={query.isOutdated}
      />
      <ChartCard
        title={t`Bites by hour`}
        bars={buildHourBars(hourCounts, clockFormat)}
        footnote={formatHourFootnote(unknownHourCount)}
        isOutdated={query.isOutdated}
      />
    </>
  );
};

export default DistributionCards;
