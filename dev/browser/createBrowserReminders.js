import { t } from '@lingui/core/macro';
import {
  getDeliveryTime,
  getNotificationId,
  ReminderAction,
  ReminderPermission,
} from '../../domain/reminders';
import { showToast } from '../../feedback/showToast';

/**
 * Returns a Reminders implementation that shows a due reminder as a toast. A reload drops its
 * timeouts, and the app schedules them again at launch.
 */
export const createBrowserReminders = () => {
  const timeoutsByNotificationId = new Map();
  const responseListeners = new Set();

  const buildRecastAction = (rodId, fireAt) => ({
    label: t`Recast`,
    onPress: () =>
      responseListeners.forEach((listener) =>
        listener({ action: ReminderAction.RECAST, rodId, fireAt }),
      ),
  });

  const cancelTimeout = (notificationId) => {
    clearTimeout(timeoutsByNotificationId.get(notificationId));
    timeoutsByNotificationId.delete(notificationId);
  };

  return {
    async configureNotifications() {},
    async schedule(rodId, fireAt, title, body, repeatMin) {
      const notificationId = getNotificationId(rodId, repeatMin);
      const delayMs = getDeliveryTime(fireAt, repeatMin) - Date.now();
      const showReminder = () =>
        showToast({
          variant: 'info',
          icon: 'notifications-outline',
          title,
          message: body,
          action: rodId === null ? undefined : buildRecastAction(rodId, fireAt),
        });
      cancelTimeout(notificationId);
      timeoutsByNotificationId.set(notificationId, setTimeout(showReminder, delayMs));
      return notificationId;
    },
    async cancel(notificationId) {
      cancelTimeout(notificationId);
    },
    async cancelAll() {
      [...timeoutsByNotificationId.keys()].forEach(cancelTimeout);
    },
    getPermission: async () => ReminderPermission.GRANTED,
    requestPermission: async () => ReminderPermission.GRANTED,
    subscribeToResponses(listener) {
      responseListeners.add(listener);
      return () => {
        responseListeners.delete(listener);
      };
    },
  };
};
