import { StyleSheet, View } from 'react-native';
import { formatBait, formatDistanceAndInterval } from '../../domain/rods';
import { joinDetails } from '../../domain/text';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppText from '../common/AppText';
import Row from '../common/Row';
import SplitRow from '../common/SplitRow';
import Countdown from './Countdown';
import ShortenedName from './ShortenedName';
import TimerRing from './TimerRing';

// Below these widths the countdown moves to its own line.
const MIN_SETUP_WIDTH = 136;
const MIN_LONG_BAIT_WIDTH = 260;
const LONG_BAIT_LENGTH = 30;
const DETAIL_PROPS = { variant: 'detail', color: 'textMuted' };

/**
 * Displays the number, setup and countdown of a rod. In a narrow window the names wrap in full.
 * @param {object} rod
 * @param {string} timerState
 * @param {ReactNode} badge - Goes below the countdown.
 */
const RodStatus = ({ rod, timerState, badge }) => {
  const { distanceUnit } = useDisplayFormats();
  const isNarrow = useIsNarrowWindow();
  const { hook, spot } = rod;
  const hookAndSpot = joinDetails([hook, spot]);
  const bait = formatBait(rod);
  const baitColor = rod.bait ? 'text' : 'textMuted';
  const distanceAndInterval = formatDistanceAndInterval(rod, distanceUnit);
  const ring = <TimerRing rod={rod} timerState={timerState} />;
  const countdown = <Countdown rod={rod} timerState={timerState} />;

  if (isNarrow) {
    return (
      <>
        <SplitRow
          minContentWidth={bait.length < LONG_BAIT_LENGTH ? MIN_SETUP_WIDTH : MIN_LONG_BAIT_WIDTH}
          trailing={
            <>
              {countdown}
              {badge}
            </>
          }
        >
          <Row>
            {ring}
            <AppText variant="subheading" color={baitColor} style={styles.flexible}>
              {bait}
            </AppText>
          </Row>
        </SplitRow>
        <Row variant="spread">
          {hookAndSpot !== '' && <AppText {...DETAIL_PROPS}>{hookAndSpot}</AppText>}
          <AppText {...DETAIL_PROPS}>{distanceAndInterval}</AppText>
        </Row>
      </>
    );
  }

  return (
    <Row>
      {ring}
      <View style={styles.flexible}>
        <Row gap="md">
          <View
            accessible
            aria-label={joinDetails([bait, hookAndSpot])}
            role="group"
            style={styles.flexible}
          >
            <ShortenedName name={bait} variant="subheading" color={baitColor} />
            <View style={styles.hookLine}>
              {hook !== '' && (
                <ShortenedName
                  name={hook}
                  style={spot === '' ? styles.flexible : styles.hookBeforeSpot}
                  {...DETAIL_PROPS}
                />
              )}
              {spot !== '' && (
                <AppText numberOfLines={1} style={styles.flexible} {...DETAIL_PROPS}>
                  {hook === '' ? spot : `· ${spot}`}
                </AppText>
              )}
            </View>
          </View>
          {countdown}
        </Row>
        <Row>
          <AppText style={styles.flexible} {...DETAIL_PROPS}>
            {distanceAndInterval}
          </AppText>
          {badge}
        </Row>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  hookLine: { flexDirection: 'row', gap: 3 },
  hookBeforeSpot: { maxWidth: '60%' },
});

export default RodStatus;
