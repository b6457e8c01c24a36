import { playTimerHaptic } from '../feedback/playHaptics';
import { runCommand } from '../feedback/runCommand';
import { useServices } from './useServices';

const runTimerCommand = (command) => {
  playTimerHaptic();
  runCommand(command);
};

/** Returns the handlers of the timer buttons, with their haptics and error messages. */
export const useTimerActions = () => {
  const { timerService, preferenceService } = useServices();

  return {
    startRod: (rodId) => runTimerCommand(() => timerService.startRod(rodId)),
    undoRecast: (rodId) => runTimerCommand(() => timerService.undoRecast(rodId)),
    pauseRod: (rodId) => runTimerCommand(() => timerService.pauseRod(rodId)),
    resumeRod: (rodId) => runTimerCommand(() => timerService.resumeRod(rodId)),
    pauseAllRods: () => runTimerCommand(timerService.pauseAllRods),
    resumeAllRods: () => runTimerCommand(timerService.resumeAllRods),
    extendRods: (rodIds, minutes) =>
      runTimerCommand(() => timerService.extendRods(rodIds, minutes)),
    reelInRods: (rodIds) => runTimerCommand(() => timerService.reelInRods(rodIds)),
    leaveRodsOut: (rodIds, timeOfDay) =>
      runTimerCommand(async () => {
        await timerService.leaveRodsOut(rodIds, timeOfDay);
        await preferenceService.setPreference('leaveOutTime', timeOfDay);
      }),
  };
};
