import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ReminderPermission } from '../domain/reminders';

// Android fixes importance, sound and vibration at creation, so changing them needs a new id.
const CHANNEL_ID = 'recast-chime';
// The channel of release 1.0.0, which has the default sound.
const OBSOLETE_CHANNEL_ID = 'recast-reminders';

// The expo-notifications plugin in app.json copies this file into both native projects.
const SOUND_FILE_NAME = 'recast_chime.wav';

/** Creates the Android channel. An existing one gets the texts and keeps the user's settings. */
const register = async () => {
  if (Platform.OS !== 'android') {
    return;
  }
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t`Recast reminders`,
    description: t`Tells you when a rod is due to be recast.`,
    importance: Notifications.AndroidImportance.HIGH,
    sound: SOUND_FILE_NAME,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 400, 200, 400],
  });
  await Notifications.deleteNotificationChannelAsync(OBSOLETE_CHANNEL_ID);
};

/** Returns the ReminderPermission of the channel, which the app's permission status ignores. */
const getPermission = async () => {
  if (Platform.OS !== 'android') {
    return ReminderPermission.GRANTED;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  // The result is null before the channel is created, and on Android 7, which has no channels.
  if (!channel) {
    return ReminderPermission.GRANTED;
  }
  if (channel.importance === Notifications.AndroidImportance.NONE) {
    return ReminderPermission.DENIED;
  }
  // The system's "Silent" choice lowers the importance and keeps the sound.
  const isSilent = channel.importance < Notifications.AndroidImportance.DEFAULT;
  return isSilent || !channel.sound ? ReminderPermission.MUTED : ReminderPermission.GRANTED;
};

/** The sound of reminders, and the Android notification channel that plays it. */
export const reminderChannel = { id: CHANNEL_ID, sound: SOUND_FILE_NAME, register, getPermission };
