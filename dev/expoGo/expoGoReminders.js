import { createReminders } from '../../adapters/reminders';
import { ReminderPermission } from '../../domain/reminders';

/**
 * Reminders on the default channel, with the default sound. In Expo Go, the Android channel calls
 * can reject, and the app's sound file is absent.
 */
export const expoGoReminders = createReminders({
  id: undefined,
  sound: true,
  register: async () => {},
  getPermission: async () => ReminderPermission.GRANTED,
});
