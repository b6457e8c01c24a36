import { useEffect } from 'react';
import { isTimerAheadOfClock } from '../domain/timer';
import { runCommand } from '../feedback/runCommand';
import { useCurrentTime } from './useCurrentTime';
import { useServices } from './useServices';

/** Corrects the timers and their reminders on the first tick after the clock has been set back. */
export const useClockAlignment = () => {
  const { store, timerService } = useServices();
  // Each tick reads the rods, so a timer command does not render the caller.
  const needsAlignment = useCurrentTime((now) =>
    store.getState().rods.some((rod) => isTimerAheadOfClock(rod, now)),
  );

  useEffect(() => {
    if (needsAlignment) {
      runCommand(timerService.alignTimersWithClock);
    }
  }, [needsAlignment, timerService]);
};
