import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppButton from '../../components/common/AppButton';
import AppText from '../../components/common/AppText';
import Divider from '../../components/common/Divider';
import SegmentedControl from '../../components/common/SegmentedControl';
import AppSheet from '../../components/overlays/AppSheet';
import CastSummary from '../../components/rods/CastSummary';
import ExtensionButtons from '../../components/rods/ExtensionButtons';
import LeaveOutField from '../../components/rods/LeaveOutField';
import { spacing } from '../../config/theme';
import { hasDeadline, isRodOut } from '../../domain/timer';
import { useTimerActions } from '../../hooks/useTimerActions';

const selectRods = (rods, rodId) => rods.filter((rod) => rodId === null || rod.id === rodId);

const listRodOptions = (rods) => [
  ...rods.map(({ id, number: rodNumber }) => ({ value: id, label: t`Rod ${rodNumber}` })),
  { value: null, label: t`All rods` },
];

/**
 * The sheet that extends rods, leaves them out until a clock time, or reels them in.
 * @param {?string} rodId - The rod that is chosen at first; null for all rods.
 * @param {object[]} rods - The rods of the active session.
 * @param {function} onClose
 */
const RemindLaterSheet = ({ rodId, rods, onClose }) => {
  const timerActions = useTimerActions();
  const sheetRef = useRef(null);
  // The rods as of opening, so that a command does not change the sheet while it closes.
  const [outRods] = useState(() => rods.filter(isRodOut));
  const [chosenRodId, setChosenRodId] = useState(rodId);
  const chosenRods = selectRods(outRods, chosenRodId);
  const hasRods = chosenRods.length > 0;

  const applyToChosenRods = (timerAction, argument) => {
    sheetRef.current.close();
    timerAction(
      chosenRods.map((rod) => rod.id),
      argument,
    );
  };

  return (
    <AppSheet ref={sheetRef} title={t`Remind me later`} onClose={onClose}>
      <CastSummary rods={chosenRods} />
      {outRods.length > 1 && (
        <SegmentedControl
          label={t`Rods`}
          options={listRodOptions(selectRods(outRods, rodId))}
          value={chosenRodId}
          onChange={setChosenRodId}
        />
      )}
      <ExtensionButtons
        disabled={!chosenRods.some(hasDeadline)}
        onExtend={(minutes) => applyToChosenRods(timerActions.extendRods, minutes)}
      />
      <LeaveOutField
        disabled={!hasRods}
        onSet={(timeOfDay) => applyToChosenRods(timerActions.leaveRodsOut, timeOfDay)}
      />
      <Divider />
      <View style={styles.reelIn}>
        <AppButton
          title={t`Reel in`}
          icon="stop-circle-outline"
          variant="neutral"
          disabled={!hasRods}
          onPress={() => applyToChosenRods(timerActions.reelInRods)}
        />
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {t`Stops the timer. Time out of the water isn’t counted.`}
        </AppText>
      </View>
    </AppSheet>
  );
};

const styles = StyleSheet.create({
  reelIn: { gap: spacing.sm },
  caption: { textAlign: 'center' },
});

export default RemindLaterSheet;
