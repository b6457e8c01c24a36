import { listRecastBandTotals } from '../database/recastBands';
import {
  countBitesByMonthAndHour,
  findFirstFishOfWeight,
  getBiteTotals,
  getEffortTotals,
  listLocations,
  listLoggedYears,
  listSpeciesGroups,
} from '../database/stats';
import { listBiteGroups, listCastGroups } from '../database/tactics';
import { HOURS_PER_DAY, MONTHS_PER_YEAR } from '../domain/periods';
import { compareGroupIds, mergeGroups } from '../domain/statsGroups';
import { getRoundingRange } from '../domain/weight';
import { createTaskQueue } from './createTaskQueue';

const compareByBiggestFish = (first, second) =>
  second.biggestWeightGrams - first.biggestWeightGrams || compareGroupIds(first, second);

/**
 * Queries over every session, the active one included. A `scope` is `{ year, location }`: a year or
 * ALL_TIME, and an entry of `listLocations` or null for all.
 */
export const createStatsService = ({ database }) => {
  // expo-sqlite interleaves the calls of concurrent queries, so each resolves only when all have run.
  // The queries that read casts are the slow ones, and in a queue the first resolves on its own.
  const castQueryQueue = createTaskQueue();

  /** Weights compare as displayed and a tie goes to the earliest, as for a personal best. */
  const findBiggestFish = (scope, { biggestWeightGrams }, weightUnit) =>
    biggestWeightGrams === null
      ? null
      : findFirstFishOfWeight(
          database,
          scope,
          getRoundingRange(biggestWeightGrams, weightUnit).minGrams,
        );

  return {
    /** Returns the current year and each local year with a session or a bite, latest first. */
    async listYears() {
      const years = new Set([new Date().getFullYear(), ...(await listLoggedYears(database))]);
      return [...years].sort((first, second) => second - first);
    },

    listLocations: () => listLocations(database),

    /** Returns `{ totals, biggestFish }`. `biggestFish` is null when no fish was landed. */
    async getYearSummary(scope, weightUnit) {
      const totals = await getBiteTotals(database, scope);
      return { totals, biggestFish: await findBiggestFish(scope, totals, weightUnit) };
    },

    /** Returns `{ sessionCount, blankCount, sessionMs }`. A blank ended without a bite. */
    getEffortTotals: (scope) => getEffortTotals(database, scope, Date.now()),

    /** Returns the totals and the `biggestFish` of each landed species, heaviest first. */
    async listSpecies(scope, weightUnit) {
      const landedSpecies = mergeGroups(await listSpeciesGroups(database, scope))
        .filter((species) => species.landedCount > 0)
        .sort(compareByBiggestFish);
      const addBiggestFish = async (species) => {
        const speciesScope = { ...scope, group: { dimension: 'species', key: species.key } };
        return {
          ...species,
          biggestFish: await findBiggestFish(speciesScope, species, weightUnit),
        };
      };
      return Promise.all(landedSpecies.map(addBiggestFish));
    },

    /**
     * Returns the totals of each value of a TacticDimension, as input for `rankTactics`. A swim, a
     * spot and a location have their `location`, and any other tactic has null.
     */
    async listTactics(scope, dimension, distanceUnit) {
      const request = { scope, dimension, distanceUnit };
      const [castGroups, biteGroups, locations] = await castQueryQueue.enqueue(() =>
        Promise.all([
          listCastGroups(database, request, Date.now()),
          listBiteGroups(database, request),
          listLocations(database),
        ]),
      );
      const locationsByKey = new Map(locations.map((location) => [location.key, location]));
      return mergeGroups([...castGroups, ...biteGroups]).map(({ locationKey, ...tactic }) => ({
        ...tactic,
        location: locationsByKey.get(locationKey) ?? null,
      }));
    },

    listRecastBands: (scope) =>
      castQueryQueue.enqueue(() => listRecastBandTotals(database, scope, Date.now())),

    /**
     * Returns bite counts by local time: 12 `monthCounts`, 24 `hourCounts`, and `unknownHourCount`
     * for the bites without a time of day.
     */
    async getBiteDistribution(scope) {
      const rows = await countBitesByMonthAndHour(database, scope);
      const monthCounts = Array(MONTHS_PER_YEAR).fill(0);
      const hourCounts = Array(HOURS_PER_DAY).fill(0);
      let unknownHourCount = 0;
      for (const { monthIndex, hour, biteCount } of rows) {
        monthCounts[monthIndex] += biteCount;
        if (hour === null) {
          unknownHourCount += biteCount;
        } else {
          hourCounts[hour] += biteCount;
        }
      }
      return { monthCounts, hourCounts, unknownHourCount };
    },
  };
};
