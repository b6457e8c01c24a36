import { t } from '@lingui/core/macro';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { TimerState } from '../../domain/timer';
import { useHasRoomForIcons } from '../../hooks/useHasRoomForIcons';
import AppButton from '../common/AppButton';
import { getRodButtonProps } from './rodButtonProps';

// Wider than any label, so the buttons keep their positions when a label changes.
const MIN_BUTTON_WIDTH = 66;
const GAP = 6;
// The padding of the screen and of the card, the gaps and the Edit button.
const RESERVED_WIDTH = 4 * spacing.md + 3 * GAP + sizes.touchTarget;

const getLongestTitle = (buttons) =>
  buttons.reduce((longest, { title }) => (title.length > longest.length ? title : longest), '');

const LabelledButton = ({ icon, hasIcon, ...buttonProps }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <AppButton
      size="compact"
      icon={hasIcon ? icon : null}
      style={{ flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale }}
      {...buttonProps}
    />
  );
};

/**
 * Displays the buttons of a rod card.
 * @param {number} rodNumber
 * @param {string} timerState
 * @param {function} onStart - Start and Recast.
 * @param {function} onPause
 * @param {function} onResume
 * @param {function} onLater
 * @param {function} onLogBite
 * @param {function} onEdit
 */
const RodButtons = ({
  rodNumber,
  timerState,
  onStart,
  onPause,
  onResume,
  onLater,
  onLogBite,
  onEdit,
}) => {
  const buttons = getRodButtonProps(rodNumber);
  const longestTitle = getLongestTitle(Object.values(buttons));
  // The three labelled buttons are equally wide.
  const hasIcon = useHasRoomForIcons([longestTitle, longestTitle, longestTitle], RESERVED_WIDTH);
  const isIdle = timerState === TimerState.IDLE;
  const isDue = timerState === TimerState.DUE;
  const variant = isDue ? 'surface' : 'neutral';

  const firstButton = isIdle
    ? { ...buttons.start, variant: 'primary' }
    : { ...buttons.recast, variant: isDue ? 'warning' : 'tonal' };
  const secondButtons = {
    [TimerState.IDLE]: { ...buttons.pause, disabled: true },
    [TimerState.RUNNING]: { ...buttons.pause, onPress: onPause },
    [TimerState.PAUSED]: { ...buttons.resume, onPress: onResume },
    [TimerState.DUE]: { ...buttons.later, onPress: onLater },
  };

  return (
    <View style={styles.row}>
      <LabelledButton hasIcon={hasIcon} onPress={onStart} {...firstButton} />
      <LabelledButton hasIcon={hasIcon} variant={variant} {...secondButtons[timerState]} />
      <LabelledButton
        hasIcon={hasIcon}
        variant={variant}
        onPress={onLogBite}
        {...buttons.logBite}
      />
      <AppButton
        icon="create-outline"
        size="compact"
        variant={variant}
        aria-label={t`Edit rod ${rodNumber}`}
        onPress={onEdit}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});

export default RodButtons;
