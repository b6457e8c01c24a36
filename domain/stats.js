import { format } from 'date-fns/format';
import { formatDistanceBand } from './distance';
import { ClockFormat } from './time';

// Any year serves for formatting the name of a month or an hour.
const LABEL_YEAR = 2001;
const LABELED_HOURS = [0, 6, 12, 18, 23];

/** The property by which "What worked" groups bites. */
export const TacticDimension = Object.freeze({
  BAIT: 'bait',
  HOOK: 'hook',
  DISTANCE: 'distance',
  LOCATION: 'location',
});

/** Returns the heading of one "What worked" group. The key of a distance group is a band index. */
export const formatTacticName = (tactic, dimension, distanceUnit) => {
  if (dimension === TacticDimension.DISTANCE) {
    return formatDistanceBand(tactic.key, distanceUnit);
  }
  return tactic.name || `No ${dimension} noted`;
};

/** Returns the index of the first highest value of `counts`. */
export const findPeakIndex = (counts) => counts.indexOf(Math.max(...counts));

/** Returns a chart bar, `{ name, axisLabel, count }`, for each of the 12 `monthCounts`. */
export const buildMonthBars = (monthCounts) =>
  monthCounts.map((count, monthIndex) => {
    const name = format(new Date(LABEL_YEAR, monthIndex), 'MMMM');
    return { name, axisLabel: name[0], count };
  });

/** Returns a chart bar, `{ name, axisLabel, count }`, for each of the 24 `hourCounts`. */
export const buildHourBars = (hourCounts, clockFormat) => {
  const [namePattern, axisPattern] =
    clockFormat === ClockFormat.HOURS_24 ? ['HH:mm', 'HH'] : ['h aaa', 'haaaaa'];
  const formatHour = (hour, pattern) => format(new Date(LABEL_YEAR, 0, 1, hour), pattern);
  return hourCounts.map((count, hour) => ({
    name: `${formatHour(hour, namePattern)}–${formatHour(hour + 1, namePattern)}`,
    axisLabel: LABELED_HOURS.includes(hour) ? formatHour(hour, axisPattern) : null,
    count,
  }));
};
