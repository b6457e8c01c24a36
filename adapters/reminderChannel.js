import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Android fixes importance, sound and vibration at creation, so changing them needs a new id.
export const REMINDER_CHANNEL_ID = 'recast-reminders';

/** Creates the Android notification channel. An existing channel keeps the user's settings. */
export const createReminderChannel = async () => {
  if (Platform.OS !== 'android') {
    return;
  }
  // Omitting `sound` selects the default sound; any string is read as a file name.
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Recast reminders',
    description: 'Tells you when a rod is due to be recast.',
    importance: Notifications.AndroidImportance.HIGH,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 400, 200, 400],
  });
};

/** Returns whether the user turned off the channel, which the permission status ignores. */
export const isReminderChannelBlocked = async () => {
  if (Platform.OS !== 'android') {
    return false;
  }
  // The result is null before the channel is created, and on Android 7, which has no channels.
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
};
