import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ReminderPermission } from '../domain/reminders';

// Android fixes importance, sound and vibration at creation, so changing them needs a new id.
export const REMINDER_CHANNEL_ID = 'recast-reminders';

/** Creates the Android notification channel. An existing channel keeps the user's settings. */
export const createReminderChannel = async () => {
  if (Platform.OS !== 'android') {
    return;
  }
  // Omitting `sound` selects the default sound; any string is read as a file name.
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: t`Recast reminders`,
    description: t`Tells you when a rod is due to be recast.`,
    importance: Notifications.AndroidImportance.HIGH,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 400, 200, 400],
  });
};

/** Returns the ReminderPermission of the channel, which the app's permission status ignores. */
export const getChannelPermission = async () => {
  if (Platform.OS !== 'android') {
    return ReminderPermission.GRANTED;
  }
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  // The result is null before the channel is created, and on Android 7, which has no channels.
  if (channel === null) {
    return ReminderPermission.GRANTED;
  }
  if (channel.importance === Notifications.AndroidImportance.NONE) {
    return ReminderPermission.DENIED;
  }
  // The system's "Silent" choice lowers the importance and keeps the sound.
  const isSilent = channel.importance < Notifications.AndroidImportance.DEFAULT;
  return isSilent || !channel.sound ? ReminderPermission.MUTED : ReminderPermission.GRANTED;
};
