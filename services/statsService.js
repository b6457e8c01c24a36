import {
  countBitesByMonthAndHour,
  findBiggestFish,
  findLatestActivityBefore,
  getRangeTotals,
} from '../database/stats';
import {
  listTotalsByDistanceBand,
  listTotalsByLocation,
  listTotalsByTackle,
} from '../database/tactics';
import { getDistanceBandScale } from '../domain/distance';
import {
  ALL_TIME,
  getYearRange,
  HOURS_PER_DAY,
  MONTHS_PER_YEAR,
  splitYearIntoSegments,
} from '../domain/periods';
import { TacticDimension } from '../domain/stats';

/** Queries over the bites of every session, the active one included. `year` may be ALL_TIME. */
export const createStatsService = ({ database }) => {
  /** Returns the current year and each local year with a session or a bite, latest first. */
  const listYears = async () => {
    const years = new Set([new Date().getFullYear()]);
    let time = await findLatestActivityBefore(database, Number.MAX_SAFE_INTEGER);
    while (time !== null) {
      const year = new Date(time).getFullYear();
      years.add(year);
      time = await findLatestActivityBefore(database, getYearRange(year).startAt);
    }
    return [...years].sort((first, second) => second - first);
  };

  return {
    listYears,

    /** Returns `{ totals, biggestFish }`. `biggestFish` is null when no fish was landed. */
    async getYearSummary(year) {
      const range = getYearRange(year);
      const [totals, biggestFish] = await Promise.all([
        getRangeTotals(database, range),
        findBiggestFish(database, range),
      ]);
      return { totals, biggestFish };
    },

    /** Returns bite counts by local time: 12 `monthCounts` and 24 `hourCounts`. */
    async getBiteDistribution(year) {
      const years = year === ALL_TIME ? await listYears() : [year];
      const rows = await countBitesByMonthAndHour(database, years.flatMap(splitYearIntoSegments));
      const monthCounts = Array(MONTHS_PER_YEAR).fill(0);
      const hourCounts = Array(HOURS_PER_DAY).fill(0);
      for (const { monthIndex, hour, biteCount } of rows) {
        monthCounts[monthIndex] += biteCount;
        hourCounts[hour] += biteCount;
      }
      return { monthCounts, hourCounts };
    },

    /** Returns the totals for each value of a TacticDimension, most bites first. */
    listTactics(year, dimension, distanceUnit) {
      const range = getYearRange(year);
      switch (dimension) {
        case TacticDimension.BAIT:
          return listTotalsByTackle(database, range, 'bait');
        case TacticDimension.HOOK:
          return listTotalsByTackle(database, range, 'hook');
        case TacticDimension.DISTANCE:
          return listTotalsByDistanceBand(database, range, getDistanceBandScale(distanceUnit));
        default:
          return listTotalsByLocation(database, range);
      }
    },
  };
};
