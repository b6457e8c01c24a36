import { compareGroupIds } from './statsGroups';
import { MS_PER_HOUR } from './time';

// A group has `rodMs`, the summed length of its casts, and `timedBiteCount`, the bites in them.

/** A group with fewer rod-hours has no rate. */
export const MIN_ROD_HOURS = 24;

const MIN_CLEAR_LEAD_BITE_COUNT = 5;
const MIN_CLEAR_LEAD_Z_SCORE = 2;

export const hasRate = ({ rodMs }) => rodMs >= MIN_ROD_HOURS * MS_PER_HOUR;

/** Returns the timed bites per rod-hour. */
export const getRate = ({ timedBiteCount, rodMs }) => (timedBiteCount * MS_PER_HOUR) / rodMs;

/** Of two equal rates the one with more bites leads, and without a bite the one with less time. */
const compareByRate = (first, second) =>
  getRate(second) - getRate(first) ||
  second.timedBiteCount - first.timedBiteCount ||
  first.rodMs - second.rodMs ||
  compareGroupIds(first, second);

const compareByBiteCount = (first, second) =>
  second.biteCount - first.biteCount ||
  second.totalWeightGrams - first.totalWeightGrams ||
  compareGroupIds(first, second);

/** At equal rates, the bites of two groups are binomial in proportion to their rod-hours. */
const isClearLead = (first, second) => {
  const biteCount = first.timedBiteCount + second.timedBiteCount;
  const timeFraction = first.rodMs / (first.rodMs + second.rodMs);
  const standardDeviation = Math.sqrt(biteCount * timeFraction * (1 - timeFraction));
  const zScore = (first.timedBiteCount - biteCount * timeFraction) / standardDeviation;
  return first.timedBiteCount >= MIN_CLEAR_LEAD_BITE_COUNT && zScore >= MIN_CLEAR_LEAD_Z_SCORE;
};

/**
 * Returns `rankedTactics`, those with a rate, best first, and `unrankedTactics`, most bites first.
 * `hasClearLead` is whether the first ranked one beats the second by more than chance.
 */
export const rankTactics = (tactics) => {
  const rankedTactics = tactics.filter(hasRate).sort(compareByRate);
  return {
    rankedTactics,
    unrankedTactics: tactics.filter((tactic) => !hasRate(tactic)).sort(compareByBiteCount),
    hasClearLead: rankedTactics.length > 1 && isClearLead(rankedTactics[0], rankedTactics[1]),
  };
};
