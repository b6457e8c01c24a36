import { useRef } from 'react';
import { getTimerState, TimerState } from '../domain/timer';
import { playTimerHaptic } from './playHaptics';
import { runCommand } from './runCommand';
import { showToast } from './showToast';
import { useServices } from './useServices';

const DOUBLE_TAP_INTERVAL_MS = 500;

const runTimerCommand = (command) => {
  playTimerHaptic();
  return runCommand(command);
};

/** Returns the handlers of the timer buttons, with their haptics, error messages and Undo. */
export const useTimerActions = () => {
  const { timerService } = useServices();
  const lastStartRef = useRef(null);

  const offerUndo = (change) =>
    showToast({
      variant: 'info',
      icon: 'refresh',
      title: `Rod ${change.rod.number} recast`,
      action: {
        label: 'Undo',
        onPress: () => runTimerCommand(() => timerService.undoRecast(change)),
      },
    });

  const startRod = (rod) => {
    const now = Date.now();
    const lastStart = lastStartRef.current;
    // The second tap of a double tap would replace the timer that Undo restores.
    if (lastStart?.rodId === rod.id && Math.abs(now - lastStart.time) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastStartRef.current = { rodId: rod.id, time: now };

    const hasTimeLeft = [TimerState.RUNNING, TimerState.PAUSED].includes(getTimerState(rod, now));
    runTimerCommand(async () => {
      const change = await timerService.startRod(rod.id);
      if (change && hasTimeLeft) {
        offerUndo(change);
      }
    });
  };

  return {
    startRod,
    pauseRod: (rod) => runTimerCommand(() => timerService.pauseRod(rod.id)),
    resumeRod: (rod) => runTimerCommand(() => timerService.resumeRod(rod.id)),
    pauseAllRods: () => runTimerCommand(timerService.pauseAllRods),
    resumeAllRods: () => runTimerCommand(timerService.resumeAllRods),
  };
};
