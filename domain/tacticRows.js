import { plural, t } from '@lingui/core/macro';
import {
  formatBiteCount,
  formatBitesInRodHours,
  formatLandedCount,
  getBarFraction,
  getRateFigure,
} from './rateFormats';
import { getRate, rankTactics } from './rates';
import { joinDetails } from './text';
import { formatWeight } from './weight';

/** RATE rows are followed by TOO_EARLY rows. When no tactic has a rate, every row is COUNT. */
export const TacticRowKind = Object.freeze({ RATE: 'rate', TOO_EARLY: 'tooEarly', COUNT: 'count' });

/**
 * Returns the rows of "What worked" in order, as `{ tactic, kind, isFirstOfKind }`. A row with a bar
 * has its `fraction`, and a RATE row has `hasClearLead`.
 */
export const buildTacticRows = (tactics) => {
  const { rankedTactics, unrankedTactics, hasClearLead } = rankTactics(tactics);
  if (rankedTactics.length === 0) {
    return unrankedTactics.map((tactic, index) => ({
      tactic,
      kind: TacticRowKind.COUNT,
      isFirstOfKind: index === 0,
      fraction: getBarFraction(tactic.biteCount, unrankedTactics[0].biteCount),
    }));
  }
  return [
    ...rankedTactics.map((tactic, index) => ({
      tactic,
      kind: TacticRowKind.RATE,
      isFirstOfKind: index === 0,
      fraction: getBarFraction(getRate(tactic), getRate(rankedTactics[0])),
      hasClearLead: hasClearLead && index === 0,
    })),
    ...unrankedTactics.map((tactic, index) => ({
      tactic,
      kind: TacticRowKind.TOO_EARLY,
      isFirstOfKind: index === 0,
    })),
  ];
};

/** Returns `{ figure, emphasis }`: the text beside the name of a row of `kind`, and its bold part. */
export const getTacticFigure = (tactic, kind) => {
  switch (kind) {
    case TacticRowKind.RATE:
      return getRateFigure(tactic);
    case TacticRowKind.COUNT: {
      const figure = formatBiteCount(tactic.biteCount);
      return { figure, emphasis: figure };
    }
    default:
      return {};
  }
};

/** Formats as "1 bite in 13 rod-hours · 2 bites in all", or as "2 bites" without any cast. */
const formatCounts = (tactic) => {
  const { rodMs, biteCount, timedBiteCount } = tactic;
  if (rodMs === 0) {
    return formatBiteCount(biteCount);
  }
  return joinDetails([
    formatBitesInRodHours(tactic),
    biteCount > timedBiteCount &&
      plural(biteCount, { one: '# bite in all', other: '# bites in all' }),
  ]);
};

const formatBestFish = ({ biteCount, biggestWeightGrams }, weightUnit) => {
  if (biggestWeightGrams === null) {
    return biteCount === 0 ? '' : t`none landed`;
  }
  const weight = formatWeight(biggestWeightGrams, weightUnit);
  return t`best ${weight}`;
};

/** Returns the small text of a row of `kind`. A COUNT row has its full count beside its name. */
export const formatTacticDetail = (tactic, kind, weightUnit) => {
  switch (kind) {
    case TacticRowKind.RATE:
      return joinDetails([formatCounts(tactic), formatBestFish(tactic, weightUnit)]);
    case TacticRowKind.TOO_EARLY:
      return formatCounts(tactic);
    default:
      return joinDetails([
        tactic.rodMs > 0 ? formatBitesInRodHours(tactic) : formatLandedCount(tactic.landedCount),
        tactic.landedCount > 0 && formatBestFish(tactic, weightUnit),
      ]);
  }
};
