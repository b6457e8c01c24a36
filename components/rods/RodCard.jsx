import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii, shadows, spacing } from '../../config/theme';
import { formatBait, formatDistanceAndInterval } from '../../domain/rods';
import { joinDetails } from '../../domain/text';
import { getTimerState, TimerState } from '../../domain/timer';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import SplitRow from '../common/SplitRow';
import Countdown from './Countdown';
import DraftItem from './DraftItem';
import RodButtons from './RodButtons';
import TimerBadge from './TimerBadge';
import TimerRing from './TimerRing';

const COLOR_TRANSITION_MS = 300;
// Below this width the countdown moves to its own line.
const MIN_SETUP_WIDTH = 136;
const BORDER_WIDTH = 2;

const DetailText = (textProps) => <AppText variant="detail" color="textMuted" {...textProps} />;

/**
 * Displays a rod of the active session. Other props are the handlers of `RodButtons`.
 * @param {object} rod
 * @param {object[]} drafts - The unfinished bites on this rod.
 * @param {function} onFinishDraft - Receives the draft.
 */
const RodCard = ({ rod, drafts, onFinishDraft, ...buttonHandlers }) => {
  const { colors } = useTheme();
  const { distanceUnit } = useDisplayFormats();
  const isNarrow = useIsNarrowWindow();
  const isMotionReduced = useReducedMotion();
  const timerState = useCurrentTime((now) => getTimerState(rod, now));
  const isDue = timerState === TimerState.DUE;
  const hasHookLine = !isNarrow && rod.hook !== '';
  const distanceAndInterval = formatDistanceAndInterval(rod, distanceUnit);

  useEffect(() => {
    if (isDue) {
      AccessibilityInfo.announceForAccessibility(`Rod ${rod.number}: recast due`);
    }
  }, [isDue, rod.number]);

  const stateStyle = {
    backgroundColor: isDue ? colors.warningMuted : colors.surface,
    borderColor: isDue ? colors.warning : colors.surface,
    transitionProperty: ['backgroundColor', 'borderColor'],
    transitionDuration: isMotionReduced ? 0 : COLOR_TRANSITION_MS,
  };

  return (
    <Animated.View
      role="group"
      aria-label={`Rod ${rod.number} card`}
      style={[styles.card, stateStyle]}
    >
      <SplitRow
        minContentWidth={MIN_SETUP_WIDTH}
        trailing={
          <>
            <Countdown rod={rod} timerState={timerState} />
            <TimerBadge rod={rod} timerState={timerState} />
          </>
        }
      >
        <Row>
          <TimerRing rod={rod} timerState={timerState} />
          <View accessible style={styles.setupTexts}>
            <AppText
              variant="subheading"
              color={rod.bait ? 'text' : 'textMuted'}
              numberOfLines={hasHookLine ? 1 : 2}
            >
              {formatBait(rod)}
            </AppText>
            {hasHookLine && <DetailText numberOfLines={1}>{rod.hook}</DetailText>}
            {!isNarrow && <DetailText>{distanceAndInterval}</DetailText>}
          </View>
        </Row>
      </SplitRow>
      {isNarrow && <DetailText>{joinDetails([rod.hook, distanceAndInterval])}</DetailText>}
      <RodButtons rod={rod} timerState={timerState} {...buttonHandlers} />
      {drafts.map((draft) => (
        <DraftItem key={draft.id} draft={draft} onPress={onFinishDraft} />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md - BORDER_WIDTH,
    paddingVertical: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  setupTexts: { flex: 1 },
});

export default RodCard;
