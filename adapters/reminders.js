import * as Notifications from 'expo-notifications';
import { getDeliveryTime, getNotificationId, ReminderPermission } from '../domain/reminders';
import { MS_PER_SECOND } from '../domain/time';
import { reminderChannel } from './reminderChannel';
import {
  RECAST_CATEGORY_ID,
  registerRecastCategory,
  subscribeToResponses,
} from './reminderResponses';

const MIN_TRIGGER_DELAY_MS = 2000;

// Without a handler, a reminder that fires while the app is in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// iOS truncates the trigger date to whole seconds and rejects a past date; Android drops one.
const getTriggerTime = (deliveryTime) => {
  const earliestTime = Math.max(deliveryTime, Date.now() + MIN_TRIGGER_DELAY_MS);
  return Math.ceil(earliestTime / MS_PER_SECOND) * MS_PER_SECOND;
};

const buildResponseFields = (rodId, fireAt) =>
  rodId === null
    ? { data: { fireAt } }
    : { data: { rodId, fireAt }, categoryIdentifier: RECAST_CATEGORY_ID };

/** Cancels the pending reminder with `notificationId`, and dismisses the delivered one. */
const cancel = async (notificationId) => {
  await Notifications.cancelScheduledNotificationAsync(notificationId);
  await Notifications.dismissNotificationAsync(notificationId);
};

/** Cancels and dismisses every reminder. Only one session is active, so it needs no session id. */
const cancelAll = async () => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
};

/** Implements the Reminders interface with local notifications on `channel`. */
export const createReminders = (channel) => {
  /** Registers the channel and the buttons, with their texts in the active language. */
  const configureNotifications = async () => {
    await Promise.all([channel.register(), registerRecastCategory()]);
  };

  /**
   * Schedules or replaces the reminder of `rodId`, and returns its notification id. A null `rodId`
   * schedules the test reminder, which has no buttons. With `repeatMin`, it schedules the repeat
   * that many minutes after `fireAt`.
   */
  const schedule = (rodId, fireAt, title, body, repeatMin) =>
    Notifications.scheduleNotificationAsync({
      identifier: getNotificationId(rodId, repeatMin),
      content: {
        title,
        body,
        sound: channel.sound,
        // iOS delivers this level during a Focus.
        interruptionLevel: 'timeSensitive',
        // Android 7 has no channels and reads the priority instead.
        priority: Notifications.AndroidNotificationPriority.HIGH,
        ...buildResponseFields(rodId, fireAt),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: getTriggerTime(getDeliveryTime(fireAt, repeatMin)),
        channelId: channel.id,
      },
    });

  /** Returns the ReminderPermission without prompting. */
  const getPermission = async () => {
    // On Android 13+, only `status` reflects the app's notification switch; `granted` does not.
    const { status, ios } = await Notifications.getPermissionsAsync();
    if (status !== 'granted') {
      return ReminderPermission.DENIED;
    }
    return ios?.allowsSound === false ? ReminderPermission.MUTED : channel.getPermission();
  };

  /** Prompts when the system still allows it, and returns the resulting ReminderPermission. */
  const requestPermission = async () => {
    await channel.register();
    // A fresh Android 13+ install reports the status "denied", so only `canAskAgain` is reliable.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }
    return getPermission();
  };

  return {
    configureNotifications,
    schedule,
    cancel,
    cancelAll,
    getPermission,
    requestPermission,
    subscribeToResponses,
  };
};

export const reminders = createReminders(reminderChannel);
