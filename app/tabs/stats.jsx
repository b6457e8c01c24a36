import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import BiggestFishCard from '../../components/stats/BiggestFishCard';
import ChartCard from '../../components/stats/ChartCard';
import StatsHeader from '../../components/stats/StatsHeader';
import TacticsCard from '../../components/stats/TacticsCard';
import YearTotalsCard from '../../components/stats/YearTotalsCard';
import { spacing } from '../../config/theme';
import { ALL_TIME } from '../../domain/periods';
import { buildHourBars, buildMonthBars, TacticDimension } from '../../domain/stats';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useLogQuery } from '../../hooks/useLogQuery';
import { useNavigationActions } from '../../hooks/useNavigationActions';

const queryYears = ({ statsService }) => statsService.listYears();

const useYearStats = (year) =>
  useLogQuery(['yearStats', year], async ({ statsService }) => {
    const [summary, distribution] = await Promise.all([
      statsService.getYearSummary(year),
      statsService.getBiteDistribution(year),
    ]);
    return { year, ...summary, ...distribution };
  });

const useTactics = (year, dimension, distanceUnit) =>
  useLogQuery(['tactics', year, dimension, distanceUnit], async ({ statsService }) => ({
    dimension,
    tactics: await statsService.listTactics(year, dimension, distanceUnit),
  }));

/** The Stats tab. */
const StatsScreen = () => {
  const { clockFormat, distanceUnit } = useDisplayFormats();
  const { viewPhoto } = useNavigationActions();
  const currentYear = useCurrentTime((now) => new Date(now).getFullYear());
  const yearsQuery = useLogQuery(['years'], queryYears);
  const [chosenYear, setChosenYear] = useState(null);
  const [dimension, setDimension] = useState(TacticDimension.BAIT);

  // A year that began after the query ran is not in its result.
  const queriedYears = yearsQuery.data ?? [];
  const years = queriedYears.includes(currentYear) ? queriedYears : [currentYear, ...queriedYears];
  // A chosen year leaves the picker when its last session is deleted.
  const selectedYear = [...years, ALL_TIME].includes(chosenYear) ? chosenYear : currentYear;
  const statsQuery = useYearStats(selectedYear);
  const tacticsQuery = useTactics(selectedYear, dimension, distanceUnit);

  const retryQueries = () => {
    yearsQuery.retry();
    statsQuery.retry();
    tacticsQuery.retry();
  };

  const renderYearStats = () => {
    const error = statsQuery.error ?? yearsQuery.error;
    if (error || !statsQuery.data) {
      return (
        <QueryPlaceholder
          query={{ error, retry: retryQueries }}
          errorTitle={t`Could not load your stats`}
          loadingLabel={t`Loading your stats`}
        />
      );
    }
    const { year, totals, biggestFish, monthCounts, hourCounts } = statsQuery.data;
    if (totals.biteCount === 0) {
      return (
        <EmptyState
          title={year === ALL_TIME ? 'No bites logged yet.' : `No bites logged in ${year}.`}
          message="Log a bite during a session to see your totals and what worked."
        />
      );
    }
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <YearTotalsCard totals={totals} />
        <BiggestFishCard fish={biggestFish} year={year} onViewPhoto={viewPhoto} />
        <ChartCard title="Bites by month" bars={buildMonthBars(monthCounts)} />
        <TacticsCard
          query={tacticsQuery}
          selectedDimension={dimension}
          onSelectDimension={setDimension}
        />
        <ChartCard title="Bites by hour" bars={buildHourBars(hourCounts, clockFormat)} />
      </ScrollView>
    );
  };

  return (
    <Screen>
      <StatsHeader years={years} selectedYear={selectedYear} onSelectYear={setChosenYear} />
      {renderYearStats()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md },
});

export default StatsScreen;
