import { useEffect, useEffectEvent } from 'react';
import { ReminderAction } from '../domain/reminders';
import { runCommand } from '../feedback/runCommand';
import { showToast } from '../feedback/showToast';
import { useServices } from './useServices';

/**
 * Handles taps on reminders, including the one that launched the app: calls `onOpen`, and
 * recasts the rod when the tap was on the Recast button.
 */
export const useReminderResponses = (onOpen) => {
  const { reminderService, timerService } = useServices();
  const notifyOpen = useEffectEvent(onOpen);

  useEffect(() => {
    const recastRod = async (rodId, fireAt) => {
      const rod = await timerService.recastFromReminder(rodId, fireAt);
      if (rod !== null) {
        showToast({ variant: 'success', title: `Rod ${rod.number} recast` });
      }
    };

    return reminderService.subscribeToResponses(({ action, rodId, fireAt }) => {
      notifyOpen();
      if (action === ReminderAction.RECAST) {
        runCommand(() => recastRod(rodId, fireAt));
      }
    });
  }, [reminderService, timerService]);
};
