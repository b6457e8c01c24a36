import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getRemainingFraction, TimerState } from '../../domain/timer';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';

const DIAMETER = 48;
const STROKE_WIDTH = 5;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// A smaller step would move the arc by less than a pixel.
const STEP_COUNT = 200;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

const STATE_COLORS = {
  [TimerState.IDLE]: { track: 'border', arc: 'transparent' },
  [TimerState.RUNNING]: { track: 'border', arc: 'primary' },
  [TimerState.PAUSED]: { track: 'border', arc: 'inputBorder' },
  [TimerState.DUE]: { track: 'warning', arc: 'transparent' },
};

/**
 * Displays the rod number in a ring that drains as its timer runs.
 * @param {object} rod
 * @param {string} timerState
 */
const TimerRing = ({ rod, timerState }) => {
  const { colors } = useTheme();
  const fraction = useCurrentTime(
    (now) => Math.ceil(getRemainingFraction(rod, now) * STEP_COUNT) / STEP_COUNT,
  );
  const rodNumber = rod.number;
  const { track, arc } = STATE_COLORS[timerState];

  return (
    <View style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.drawing} aria-hidden>
        <Circle {...CIRCLE_PROPS} stroke={colors[track]} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors[arc]}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText variant="title" role="heading" aria-label={t`Rod ${rodNumber}`}>
        {rodNumber}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { minWidth: DIAMETER, minHeight: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});

export default TimerRing;
