import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { MAX_ROD_COUNT } from '../../domain/rods';
import { canResumeWithOthers } from '../../domain/takes';
import { countRodsInState, TimerState } from '../../domain/timer';
import { useAppStore } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useHasRoomForIcons } from '../../hooks/useHasRoomForIcons';
import AppButton from '../common/AppButton';

// The padding of the header and the gaps.
const RESERVED_WIDTH = 2 * spacing.md + 2 * spacing.sm;

const SessionButton = ({ icon, hasIcon, ...buttonProps }) => (
  <AppButton size="compact" icon={hasIcon ? icon : null} style={styles.button} {...buttonProps} />
);

/**
 * Displays the buttons that act on the whole active session.
 * @param {string} variant - That of `AppButton`.
 * @param {function} onPauseAll
 * @param {function} onResumeAll
 * @param {function} onAddRod
 * @param {function} onEndSession
 */
const SessionButtons = ({ variant, onPauseAll, onResumeAll, onAddRod, onEndSession }) => {
  const rods = useAppStore((state) => state.rods);
  const drafts = useAppStore((state) => state.drafts);
  const hasRunningRod = useCurrentTime(
    (now) => countRodsInState(rods, TimerState.RUNNING, now) > 0,
  );
  const canResume = !hasRunningRod && rods.some((rod) => canResumeWithOthers(rod, drafts));
  const pauseTitle = t({ message: 'Pause all', context: 'header button, 10 letters' });
  const resumeTitle = t({ message: 'Resume all', context: 'header button, 10 letters' });
  const addTitle = t({ message: 'Add rod', context: 'header button, 10 letters' });
  const endTitle = t({ message: 'End session', context: 'header button, 10 letters' });
  const firstTitle = canResume ? resumeTitle : pauseTitle;
  const hasIcon = useHasRoomForIcons([firstTitle, addTitle, endTitle], RESERVED_WIDTH);

  return (
    <View style={styles.row}>
      <SessionButton
        variant={variant}
        title={firstTitle}
        icon={canResume ? 'play' : 'pause'}
        hasIcon={hasIcon}
        disabled={!canResume && !hasRunningRod}
        onPress={canResume ? onResumeAll : onPauseAll}
      />
      <SessionButton
        variant={variant}
        title={addTitle}
        icon="add"
        hasIcon={hasIcon}
        disabled={rods.length >= MAX_ROD_COUNT}
        onPress={onAddRod}
      />
      <SessionButton
        variant={variant}
        title={endTitle}
        icon="flag-outline"
        hasIcon={hasIcon}
        onPress={onEndSession}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default SessionButtons;
