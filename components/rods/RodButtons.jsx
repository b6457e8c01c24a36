import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TimerState } from '../../domain/timer';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppButton from '../common/AppButton';

// Wider than any label, so the buttons keep their positions when a label changes.
const MIN_BUTTON_WIDTH = 66;
const MIN_WINDOW_WIDTH_WITH_ICONS = 375;

const RECAST_BUTTON = { title: 'Recast', icon: 'refresh', variant: 'tonal' };

const START_BUTTONS = {
  [TimerState.IDLE]: { title: 'Start', icon: 'play', variant: 'primary' },
  [TimerState.RUNNING]: RECAST_BUTTON,
  [TimerState.PAUSED]: RECAST_BUTTON,
  [TimerState.DUE]: { ...RECAST_BUTTON, variant: 'warning' },
};

// Dropping the icons keeps all four buttons on one line in a narrow window.
const RodButton = ({ icon, ...buttonProps }) => {
  const isNarrow = useIsNarrowWindow(MIN_WINDOW_WIDTH_WITH_ICONS);
  const { fontScale } = useWindowDimensions();

  return (
    <AppButton
      size="compact"
      icon={isNarrow ? null : icon}
      style={{ flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale }}
      {...buttonProps}
    />
  );
};

/**
 * Displays the buttons of a rod card. Each handler receives the rod.
 * @param {object} rod
 * @param {string} timerState
 * @param {function} onStart - Start and Recast.
 * @param {function} onPause
 * @param {function} onResume
 * @param {function} onLogBite
 * @param {function} onEdit
 */
const RodButtons = ({ rod, timerState, onStart, onPause, onResume, onLogBite, onEdit }) => {
  const startButton = START_BUTTONS[timerState];
  const variant = timerState === TimerState.DUE ? 'surface' : 'neutral';

  return (
    <View style={styles.row}>
      <RodButton
        {...startButton}
        aria-label={`${startButton.title} rod ${rod.number}`}
        onPress={() => onStart(rod)}
      />
      {timerState === TimerState.PAUSED ? (
        <RodButton
          title="Resume"
          icon="play-outline"
          variant={variant}
          aria-label={`Resume rod ${rod.number}`}
          onPress={() => onResume(rod)}
        />
      ) : (
        <RodButton
          title="Pause"
          icon="pause-outline"
          variant={variant}
          aria-label={`Pause rod ${rod.number}`}
          disabled={timerState !== TimerState.RUNNING}
          onPress={() => onPause(rod)}
        />
      )}
      <RodButton
        title="Log bite"
        icon="fish-outline"
        variant={variant}
        aria-label={`Log bite on rod ${rod.number}`}
        onPress={() => onLogBite(rod)}
      />
      <AppButton
        icon="create-outline"
        size="compact"
        variant={variant}
        aria-label={`Edit rod ${rod.number}`}
        onPress={() => onEdit(rod)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

export default RodButtons;
