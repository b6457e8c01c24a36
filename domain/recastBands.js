import { t } from '@lingui/core/macro';
import { formatBitesInRodHours, getBarFraction, getRateFigure } from './rateFormats';
import { getRate, hasRate } from './rates';
import { MS_PER_HOUR, MS_PER_MINUTE } from './time';

/** The ranges of time since the cast that "When to recast" compares. */
export const RECAST_BANDS = [
  { startMs: 0, endMs: 30 * MS_PER_MINUTE, getName: () => t`First 30 min` },
  { startMs: 30 * MS_PER_MINUTE, endMs: MS_PER_HOUR, getName: () => t`30 to 60 min` },
  { startMs: MS_PER_HOUR, endMs: 2 * MS_PER_HOUR, getName: () => t`1 to 2 h` },
  { startMs: 2 * MS_PER_HOUR, endMs: 4 * MS_PER_HOUR, getName: () => t`2 to 4 h` },
  { startMs: 4 * MS_PER_HOUR, endMs: Number.MAX_SAFE_INTEGER, getName: () => t`Over 4 h` },
];

/** Returns the texts and the bar `fraction` of each of `bands`, the totals of RECAST_BANDS. */
export const buildRecastRows = (bands) => {
  const rates = bands.map((band) => (hasRate(band) ? getRate(band) : 0));
  return bands.map((band, index) => ({
    name: RECAST_BANDS[index].getName(),
    ...(hasRate(band) ? getRateFigure(band) : { figure: t`Too early to tell` }),
    fraction: getBarFraction(rates[index], Math.max(...rates)),
    detail: formatBitesInRodHours(band),
  }));
};
