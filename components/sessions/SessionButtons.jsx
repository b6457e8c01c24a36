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

const HeaderButton = ({ icon, hasIcon, ...buttonProps }) => (
  <AppButton
    variant="header"
    size="compact"
    icon={hasIcon ? icon : null}
    style={styles.button}
    {...buttonProps}
  />
);

/**
 * Displays the buttons in the header of the active session.
 * @param {function} onPauseAll
 * @param {function} onResumeAll
 * @param {function} onAddRod
 * @param {function} onEndSession
 */
const SessionButtons = ({ onPauseAll, onResumeAll, onAddRod, onEndSession }) => {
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
      <HeaderButton
        title={firstTitle}
        icon={canResume ? 'play' : 'pause'}
        hasIcon={hasIcon}
        disabled={!canResume && !hasRunningRod}
        onPress={canResume ? onResumeAll : onPauseAll}
      />
      <HeaderButton
        title={addTitle}
        icon="add"
        hasIcon={hasIcon}
        disabled={rods.length >= MAX_ROD_COUNT}
        onPress={onAddRod}
      />
      <HeaderButton title={endTitle} icon="flag-outline" hasIcon={hasIcon} onPress={onEndSession} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default SessionButtons;
