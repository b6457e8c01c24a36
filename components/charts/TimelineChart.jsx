import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { getTimelinePosition } from '../../domain/timeline';
import { useTheme } from '../../hooks/useTheme';

// The side margins keep a marker at the start or the end inside the drawing.
const MARGIN_PERCENT = 5;
const MIN_RADIUS = 4;
const MAX_RADIUS = 10;
// Above this many bites, markers sized by weight would merge into a band.
const MAX_SCALED_BITE_COUNT = 40;

// The lanes are drawn in a box that is 100 units wide, and one unit high for each rod.
const TRACK_HEIGHT = 0.08;
const CAST_HEIGHT = 0.3;
const MAX_CAST_GAP = 0.5;

const getTimelinePercent = (time, session) =>
  MARGIN_PERCENT + getTimelinePosition(time, session) * (100 - 2 * MARGIN_PERCENT);

/** Returns the horizontal coordinate of `time` in the drawing, as a percentage string. */
export const getTimelineX = (time, session) => `${getTimelinePercent(time, session)}%`;

/** Returns the outline of a bar for a cast or a session. A gap after it marks each recast. */
const buildBarPath = ({ startAt, endAt }, { session, laneIndex, height }) => {
  const left = getTimelinePercent(startAt, session);
  const fullWidth = getTimelinePercent(endAt, session) - left;
  const width = fullWidth - Math.min(MAX_CAST_GAP, fullWidth / 3);
  return `M${left} ${laneIndex + (1 - height) / 2}h${width}v${height}h${-width}z`;
};

// A week has about a thousand casts, so they share one path.
const CastBars = ({ session, lanes }) => {
  const { colors } = useTheme();
  const trackPaths = lanes.map((_, laneIndex) =>
    buildBarPath(session, { session, laneIndex, height: TRACK_HEIGHT }),
  );
  const castPaths = lanes.flatMap(({ casts }, laneIndex) =>
    casts.map((cast) => buildBarPath(cast, { session, laneIndex, height: CAST_HEIGHT })),
  );

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 100 ${lanes.length}`}
      preserveAspectRatio="none"
      aria-hidden
    >
      <Path d={trackPaths.join('')} fill={colors.border} />
      {castPaths.length > 0 && <Path d={castPaths.join('')} fill={colors.primarySoft} />}
    </Svg>
  );
};

/**
 * Draws one lane for each rod, with a bar for each cast and a marker for each bite that has a time.
 * It fills its parent.
 * @param {{session, bites, totals}} log - A completed session.
 * @param {{rod: object, casts: object[]}[]} lanes
 * @param {object[]} midnights - The zoned times of the dashed lines.
 */
const TimelineChart = ({ log: { session, bites, totals }, lanes, midnights }) => {
  const { colors } = useTheme();

  const getLaneY = (rodId) => {
    const laneIndex = lanes.findIndex(({ rod }) => rod.id === rodId);
    return `${((laneIndex + 0.5) / lanes.length) * 100}%`;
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
    <>
      <CastBars session={session} lanes={lanes} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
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
        {bites
          .filter((bite) => bite.hasTime)
          .map((bite) => (
            <Circle
              key={bite.id}
              cx={getTimelineX(bite.caughtAt, session)}
              cy={getLaneY(bite.rodId)}
              {...getMarkerProps(bite)}
            />
          ))}
      </Svg>
    </>
  );
};

export default TimelineChart;
