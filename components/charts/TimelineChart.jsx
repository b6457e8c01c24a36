import Svg, { Circle, Line } from 'react-native-svg';
import { getTimelinePosition } from '../../domain/timeline';
import { useTheme } from '../../hooks/useTheme';

// The side margins keep a marker at the start or the end inside the drawing.
const MARGIN_PERCENT = 5;
const MIN_RADIUS = 4;
const MAX_RADIUS = 10;
// Above this many bites, markers sized by weight would merge into a band.
const MAX_SCALED_BITE_COUNT = 40;

/** Returns the horizontal coordinate of `time` in the drawing, as a percentage string. */
export const getTimelineX = (time, session) =>
  `${MARGIN_PERCENT + getTimelinePosition(time, session) * (100 - 2 * MARGIN_PERCENT)}%`;

/**
 * Draws one lane for each rod with a marker for each bite, filling its parent.
 * @param {{session, rods, bites, totals}} log - A completed session, from `getSessionLog`.
 * @param {object[]} midnights - The zoned times of the dashed lines.
 */
const TimelineChart = ({ log: { session, rods, bites, totals }, midnights }) => {
  const { colors } = useTheme();

  const getLaneY = (rodId) => {
    const laneIndex = rods.findIndex((rod) => rod.id === rodId);
    return `${((laneIndex + 0.5) / rods.length) * 100}%`;
  };

  const getMarkerProps = (bite) => {
    if (bite.lost) {
      return { r: MIN_RADIUS, fill: colors.surface, stroke: colors.dangerText, strokeWidth: 2 };
    }
    const scale =
      bites.length > MAX_SCALED_BITE_COUNT ? 0 : bite.weightGrams / totals.biggestWeightGrams;
    return {
      r: MIN_RADIUS + scale * (MAX_RADIUS - MIN_RADIUS),
      fill: colors.primary,
      stroke: colors.surface,
    };
  };

  return (
    <Svg width="100%" height="100%" aria-hidden>
      {rods.map((rod) => (
        <Line
          key={rod.id}
          x1="1%"
          x2="99%"
          y1={getLaneY(rod.id)}
          y2={getLaneY(rod.id)}
          stroke={colors.border}
          strokeWidth={4}
          strokeLinecap="round"
        />
      ))}
      {midnights.map((midnight) => (
        <Line
          key={midnight.time}
          x1={getTimelineX(midnight.time, session)}
          x2={getTimelineX(midnight.time, session)}
          y1={0}
          y2="100%"
          stroke={colors.inputBorder}
          strokeDasharray={[2, 3]}
        />
      ))}
      {bites.map((bite) => (
        <Circle
          key={bite.id}
          cx={getTimelineX(bite.caughtAt, session)}
          cy={getLaneY(bite.rodId)}
          {...getMarkerProps(bite)}
        />
      ))}
    </Svg>
  );
};

export default TimelineChart;
