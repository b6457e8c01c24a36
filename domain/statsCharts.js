import { plural, t } from '@lingui/core/macro';
import { ClockFormat, MS_PER_HOUR } from './time';
import { formatClockPattern, formatPattern } from './timeFormats';

// A bar is `{ name, axisLabel, count }`.

// Any year serves for formatting the name of a month.
const LABEL_YEAR = 2001;
const LABELED_HOURS = [0, 6, 12, 18, 23];

const formatUtcTime = (time, pattern) => formatPattern({ time, utcOffsetMin: 0 }, pattern);

/** Returns a bar for each of the 12 `monthCounts`. */
export const buildMonthBars = (monthCounts) =>
  monthCounts.map((count, monthIndex) => {
    const time = Date.UTC(LABEL_YEAR, monthIndex);
    return { name: formatUtcTime(time, 'LLLL'), axisLabel: formatUtcTime(time, 'LLLLL'), count };
  });

/** Returns a bar for each of the 24 `hourCounts`. */
export const buildHourBars = (hourCounts, clockFormat) => {
  const [namePattern, axisPattern] =
    clockFormat === ClockFormat.HOURS_24 ? ['HH:mm', 'HH'] : ['h aaa', 'haaaaa'];
  const formatHour = (hour, pattern) =>
    formatClockPattern({ time: hour * MS_PER_HOUR, utcOffsetMin: 0 }, pattern);
  return hourCounts.map((count, hour) => ({
    name: `${formatHour(hour, namePattern)}–${formatHour(hour + 1, namePattern)}`,
    axisLabel: LABELED_HOURS.includes(hour) ? formatHour(hour, axisPattern) : null,
    count,
  }));
};

export const getPeakCount = (bars) => Math.max(...bars.map((bar) => bar.count));

/** Formats as "Most bites: June, July", naming every bar that ties for the peak. */
export const formatPeaks = (bars) => {
  const peakCount = getPeakCount(bars);
  const peakNames = bars
    .filter((bar) => bar.count === peakCount)
    .map((bar) => bar.name)
    .join(', ');
  return t`Most bites: ${peakNames}`;
};

/** Formats as "July: 2 bites". */
export const formatBar = ({ name: period, count: biteCount }) =>
  t`${period}: ${plural(biteCount, { one: '# bite', other: '# bites' })}`;
