import { useRef } from 'react';
import { getTimerState, TimerState } from '../domain/timer';
import { playTimerHaptic } from '../feedback/playHaptics';
import { runCommand } from '../feedback/runCommand';
import { showToast } from '../feedback/showToast';
import { useServices } from './useServices';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns the handlers of the timer buttons, with their haptics, error messages and Undo.
 * @param {number} toastMargin - Space that the Undo toast leaves free below it.
 */
export const useTimerActions = ({ toastMargin }) => {
  const { timerService } = useServices();
  const lastTapRef = useRef(null);

  // Start turns into Recast and Pause into Resume, so a double tap would run a second command.
  const runTimerCommand = (buttonId, command) => {
    const now = Date.now();
    const lastTap = lastTapRef.current;
    if (lastTap?.buttonId === buttonId && Math.abs(now - lastTap.time) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastTapRef.current = { buttonId, time: now };
    playTimerHaptic();
    runCommand(command);
  };

  const offerUndo = (change) =>
    showToast({
      variant: 'info',
      icon: 'refresh',
      marginBottom: toastMargin,
      title: `Rod ${change.rod.number} recast`,
      action: {
        label: 'Undo',
        onPress: () => runTimerCommand('undo', () => timerService.undoRecast(change)),
      },
    });

  const startWithUndo = async (rod) => {
    const timerState = getTimerState(rod, Date.now());
    const change = await timerService.startRod(rod.id);
    if (change && [TimerState.RUNNING, TimerState.PAUSED].includes(timerState)) {
      offerUndo(change);
    }
  };

  return {
    startRod: (rod) => runTimerCommand(`start-${rod.id}`, () => startWithUndo(rod)),
    pauseRod: (rod) => runTimerCommand(`pause-${rod.id}`, () => timerService.pauseRod(rod.id)),
    resumeRod: (rod) => runTimerCommand(`pause-${rod.id}`, () => timerService.resumeRod(rod.id)),
    pauseAllRods: () => runTimerCommand('pause-all', timerService.pauseAllRods),
    resumeAllRods: () => runTimerCommand('pause-all', timerService.resumeAllRods),
  };
};
