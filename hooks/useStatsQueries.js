import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from './useAppStore';
import { useDisplayFormats } from './useDisplayFormats';
import { useLogQuery, useScreenQueryOptions } from './useLogQuery';
import { useServices } from './useServices';

const selectHasActiveSession = (state) => state.activeSession !== null;

/**
 * Makes the query of `key` reload each time that it is shown during a session, and returns its
 * `staleTime`. Its figures then change without a new `revision`: open casts grow with the clock, and
 * timer commands record casts.
 */
const useReloadDuringSession = (key) => {
  const { queryClient } = useServices();
  const { queryKey } = useScreenQueryOptions(key);
  const hasActiveSession = useAppStore(selectHasActiveSession);

  const handleAppStateChange = useEffectEvent((appState) => {
    if (appState === 'active' && hasActiveSession) {
      queryClient.invalidateQueries({ queryKey });
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppStateChange(appState),
    );
    return () => subscription.remove();
  }, []);

  return hasActiveSession ? 0 : Infinity;
};

/**
 * A `useLogQuery` whose `data` also holds the `request` that produced it. `isOutdated` is true while
 * that is an earlier request.
 */
const useStatsQuery = (name, request, runQuery) => {
  const staleTime = useReloadDuringSession([name, request]);
  const query = useLogQuery(
    [name, request],
    async ({ statsService }) => ({ request, ...(await runQuery(statsService)) }),
    { staleTime },
  );
  const isOutdated = hashKey([query.data?.request ?? request]) !== hashKey([request]);
  return { ...query, isOutdated };
};

/** Loads the `years` and `locations` that a scope can have. */
export const useScopeOptions = () =>
  useLogQuery(['scopeOptions'], async ({ statsService }) => {
    const [years, locations] = await Promise.all([
      statsService.listYears(),
      statsService.listLocations(),
    ]);
    return { years, locations };
  });

/** Loads the `totals`, `biggestFish`, `effort` and `speciesList` of `scope`. None reads the casts. */
export const useOverview = (scope) => {
  const { weightUnit } = useDisplayFormats();
  return useStatsQuery('overview', { scope, weightUnit }, async (statsService) => {
    const [summary, effort, speciesList] = await Promise.all([
      statsService.getYearSummary(scope, weightUnit),
      statsService.getEffortTotals(scope),
      statsService.listSpecies(scope, weightUnit),
    ]);
    return { ...summary, effort, speciesList };
  });
};

export const useTactics = (scope, dimension) => {
  const { distanceUnit } = useDisplayFormats();
  return useStatsQuery('tactics', { scope, dimension, distanceUnit }, async (statsService) => ({
    tactics: await statsService.listTactics(scope, dimension, distanceUnit),
  }));
};

export const useRecastBands = (scope) =>
  useStatsQuery('recastBands', { scope }, async (statsService) => ({
    bands: await statsService.listRecastBands(scope),
  }));

export const useBiteDistribution = (scope) =>
  useStatsQuery('distribution', { scope }, (statsService) =>
    statsService.getBiteDistribution(scope),
  );
