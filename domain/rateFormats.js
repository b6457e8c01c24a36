import { plural, t } from '@lingui/core/macro';
import { formatNumber } from './numbers';
import { MIN_ROD_HOURS } from './rates';
import { MS_PER_HOUR, MS_PER_MINUTE } from './time';

const MINUTES_PER_HOUR = 60;
const MIN_WHOLE_HOURS = 10;

const roundToTenths = (value) => Math.round(value * 10) / 10;

/** Converts to hours as displayed: in tenths below 10, and whole from there. */
export const roundHours = (durationMs) => {
  const hours = durationMs / MS_PER_HOUR;
  return hours < MIN_WHOLE_HOURS ? roundToTenths(hours) : Math.round(hours);
};

/** Never rounds up to MIN_ROD_HOURS, which would promise a rate that the row does not have. */
const roundRodHours = (rodMs) => {
  const hours = rodMs / MS_PER_HOUR;
  return hours < MIN_ROD_HOURS
    ? Math.min(roundToTenths(hours), MIN_ROD_HOURS - 0.1)
    : Math.round(hours);
};

/** Formats the mean time per timed bite as "40 min", "7.5 h" or "20 h". */
const formatTimePerBite = ({ rodMs, timedBiteCount }) => {
  const durationMs = rodMs / timedBiteCount;
  const minutes = Math.max(1, Math.round(durationMs / MS_PER_MINUTE));
  return minutes < MINUTES_PER_HOUR
    ? `${minutes} min`
    : `${formatNumber(roundHours(durationMs))} h`;
};

/** Returns the rate of `group` as `{ figure, emphasis }`, such as "1 bite in 8 h" and "8 h". */
export const getRateFigure = (group) => {
  if (group.timedBiteCount === 0) {
    return { figure: group.biteCount > 0 ? t`No timed bites` : t`No bites` };
  }
  const duration = formatTimePerBite(group);
  return { figure: t`1 bite in ${duration}`, emphasis: duration };
};

export const formatBiteCount = (biteCount) =>
  plural(biteCount, { one: '# bite', other: '# bites' });

export const formatLandedCount = (landedCount) =>
  plural(landedCount, { one: '# landed', other: '# landed' });

/** Formats as "19 bites in 152 rod-hours". */
export const formatBitesInRodHours = ({ rodMs, timedBiteCount }) => {
  const rodHours = roundRodHours(rodMs);
  return t`${plural(timedBiteCount, { one: '# bite', other: '# bites' })} in ${plural(rodHours, { one: '# rod-hour', other: '# rod-hours' })}`;
};

/**
 * Returns the filled part of a bar. It is in whole percent, so that the seconds which an open cast
 * adds do not render the bar again.
 */
export const getBarFraction = (value, maxValue) =>
  value === 0 ? 0 : Math.ceil((value / maxValue) * 100) / 100;
