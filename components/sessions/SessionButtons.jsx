import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { MAX_ROD_COUNT } from '../../domain/rods';
import { countRodsInState, TimerState } from '../../domain/timer';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppButton from '../common/AppButton';

const HeaderButton = ({ icon, ...buttonProps }) => {
  const isNarrow = useIsNarrowWindow();

  return (
    <AppButton
      variant="header"
      size="compact"
      icon={isNarrow ? null : icon}
      style={styles.button}
      {...buttonProps}
    />
  );
};

/**
 * Displays the buttons in the header of the active session.
 * @param {object[]} rods
 * @param {function} onPauseAll
 * @param {function} onResumeAll
 * @param {function} onAddRod
 * @param {function} onEndSession
 */
const SessionButtons = ({ rods, onPauseAll, onResumeAll, onAddRod, onEndSession }) => {
  const hasRunningRod = useCurrentTime(
    (now) => countRodsInState(rods, TimerState.RUNNING, now) > 0,
  );
  const hasPausedRod = rods.some((rod) => rod.timerState === TimerState.PAUSED);

  return (
    <View style={styles.row}>
      {hasPausedRod && !hasRunningRod ? (
        <HeaderButton title="Resume all" icon="play" onPress={onResumeAll} />
      ) : (
        <HeaderButton
          title="Pause all"
          icon="pause"
          disabled={!hasRunningRod}
          onPress={onPauseAll}
        />
      )}
      <HeaderButton
        title="Add rod"
        icon="add"
        disabled={rods.length >= MAX_ROD_COUNT}
        onPress={onAddRod}
      />
      <HeaderButton title="End session" icon="flag-outline" onPress={onEndSession} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default SessionButtons;
