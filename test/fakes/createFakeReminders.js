import { getDeliveryTime, getNotificationId, ReminderPermission } from '../../domain/reminders';

const isDelivered = ({ fireAt, repeatMin }) => getDeliveryTime(fireAt, repeatMin) <= Date.now();

/**
 * Returns an in-memory implementation of the Reminders interface. A reminder is delivered when the
 * clock, which tests advance with Jest's fake timers, reaches its delivery time.
 * @param {string} promptAnswer - The ReminderPermission that the user chooses in the system prompt.
 */
export const createFakeReminders = (promptAnswer = ReminderPermission.GRANTED) => {
  const remindersById = new Map();
  let permission = null;
  let promptCount = 0;
  let responseListener = null;
  let launchResponse = null;

  const listReminders = () => [...remindersById.values()];

  return {
    async configureNotifications() {},
    async schedule(rodId, fireAt, title, body, repeatMin) {
      const notificationId = getNotificationId(rodId, repeatMin);
      remindersById.set(notificationId, { rodId, fireAt, title, body, repeatMin });
      return notificationId;
    },
    async cancel(notificationId) {
      remindersById.delete(notificationId);
    },
    async cancelAll() {
      remindersById.clear();
    },
    async getPermission() {
      return permission ?? ReminderPermission.DENIED;
    },
    async requestPermission() {
      if (permission === null) {
        promptCount += 1;
        permission = promptAnswer;
      }
      return permission;
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) {
        listener(launchResponse);
        launchResponse = null;
      }
      return () => {
        responseListener = null;
      };
    },

    // The members below are test controls, not part of the interface.
    listPending: () => listReminders().filter((reminder) => !isDelivered(reminder)),
    listDelivered: () => listReminders().filter(isDelivered),
    getPromptCount: () => promptCount,
    /** Simulates a change in the system settings. */
    setPermission(newPermission) {
      permission = newPermission;
    },
    /** Simulates a tap on `reminder`. While the app is closed, the next launch receives it. */
    emitResponse({ rodId, fireAt }, action) {
      if (responseListener) {
        responseListener({ action, rodId, fireAt });
      } else {
        launchResponse = { action, rodId, fireAt };
      }
    },
  };
};
