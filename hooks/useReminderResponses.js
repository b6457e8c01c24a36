import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent } from 'react';
import { LATER_ACTION_MINUTES, ReminderAction } from '../domain/reminders';
import { formatMinutes } from '../domain/timeFormats';
import { runCommand } from '../feedback/runCommand';
import { showToast } from '../feedback/showToast';
import { useServices } from './useServices';

const recastRod = async (timerService, { rodId, fireAt }) => {
  const [rod] = await timerService.recastFromReminder(rodId, fireAt);
  if (rod) {
    const rodNumber = rod.number;
    showToast({ variant: 'success', title: t`Rod ${rodNumber} recast` });
  }
};

const extendRod = async (timerService, { rodId, fireAt }) => {
  const [rod] = await timerService.extendFromReminder(rodId, fireAt);
  if (rod) {
    const rodNumber = rod.number;
    const duration = formatMinutes(LATER_ACTION_MINUTES);
    showToast({ variant: 'success', title: t`Rod ${rodNumber} is due again in ${duration}` });
  }
};

/**
 * Handles taps on reminders, including the one that launched the app: calls `onOpen`, and runs the
 * command of the button that was tapped.
 */
export const useReminderResponses = (onOpen) => {
  const { reminderService, timerService } = useServices();
  const notifyOpen = useEffectEvent(onOpen);

  useEffect(
    () =>
      reminderService.subscribeToResponses((response) => {
        notifyOpen();
        if (response.action === ReminderAction.RECAST) {
          runCommand(() => recastRod(timerService, response));
        } else if (response.action === ReminderAction.LATER) {
          runCommand(() => extendRod(timerService, response));
        }
      }),
    [reminderService, timerService],
  );
};
