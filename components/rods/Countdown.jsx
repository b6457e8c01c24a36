import { formatCountdown, getRemainingSeconds, TimerState } from '../../domain/timer';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import AppText from '../common/AppText';

const STATE_COLORS = {
  [TimerState.IDLE]: 'textMuted',
  [TimerState.RUNNING]: 'text',
  [TimerState.PAUSED]: 'textMuted',
  [TimerState.DUE]: 'warningText',
};

/**
 * Displays the time left on a rod.
 * @param {object} rod
 * @param {string} timerState
 */
const Countdown = ({ rod, timerState }) => {
  const text = useCurrentTime((now) => formatCountdown(getRemainingSeconds(rod, now)));
  const hasHours = text.length > 'mm:ss'.length;

  return (
    <AppText
      role="timer"
      variant={hasHours ? 'numberMedium' : 'numberLarge'}
      color={STATE_COLORS[timerState]}
    >
      {text}
    </AppText>
  );
};

export default Countdown;
