import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Screen from '../../components/layout/Screen';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import NoBitesState from '../../components/stats/NoBitesState';
import StatsCards from '../../components/stats/StatsCards';
import StatsHeader from '../../components/stats/StatsHeader';
import { ALL_TIME } from '../../domain/periods';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePersonalBestIds } from '../../hooks/usePersonalBestIds';
import { useOverview, useScopeOptions } from '../../hooks/useStatsQueries';
import StatsLocationSheet from '../sheets/stats-location';

const NO_OPTIONS = { years: [], locations: [] };

/** The Stats tab. */
const StatsScreen = () => {
  const currentYear = useCurrentTime((now) => new Date(now).getFullYear());
  const optionsQuery = useScopeOptions();
  const [chosenYear, setChosenYear] = useState(null);
  const [chosenLocationKey, setChosenLocationKey] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { years: queriedYears, locations } = optionsQuery.data ?? NO_OPTIONS;
  // A year that began after the query ran is not in its result.
  const years = queriedYears.includes(currentYear) ? queriedYears : [currentYear, ...queriedYears];
  // A chosen year or location stops being an option when its last session is deleted.
  const scope = {
    year: chosenYear === ALL_TIME || years.includes(chosenYear) ? chosenYear : currentYear,
    location: locations.find((location) => location.key === chosenLocationKey) ?? null,
  };
  const overviewQuery = useOverview(scope);
  const personalBestIds = usePersonalBestIds();
  const error = overviewQuery.error ?? optionsQuery.error;
  const overview = error ? undefined : overviewQuery.data;

  const retryQueries = () => {
    optionsQuery.retry();
    overviewQuery.retry();
  };

  return (
    <Screen>
      <StatsHeader
        years={years}
        scope={scope}
        onSelectYear={setChosenYear}
        onOpenLocations={() => setIsSheetOpen(true)}
        hasLocations={locations.length > 0}
      />
      {!overview && (
        <QueryPlaceholder
          query={{ error, retry: retryQueries }}
          errorTitle={t`Could not load your stats`}
          loadingLabel={t`Loading your stats`}
        />
      )}
      {overview?.totals.biteCount === 0 && (
        <NoBitesState scope={overview.request.scope} effort={overview.effort} />
      )}
      {overview?.totals.biteCount > 0 && (
        <StatsCards overview={overview} personalBestIds={personalBestIds} />
      )}
      {isSheetOpen && (
        <StatsLocationSheet
          locations={locations}
          selectedKey={scope.location?.key ?? null}
          onSelect={setChosenLocationKey}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

export default StatsScreen;
