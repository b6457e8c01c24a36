import './native/notifications';
import { AndroidAudioUsage, AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { reminders } from '../../adapters/reminders';
import { expoGoReminders } from '../../dev/expoGo/expoGoReminders';

const {
  ExpoNotificationChannelManager: channels,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationScheduler: scheduler,
} = globalThis.expo.modules;

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NOT_REQUESTED = { status: 'denied', granted: false, canAskAgain: true };

beforeEach(() => {
  jest.clearAllMocks();
  permissions.getPermissionsAsync.mockResolvedValue(GRANTED);
});

if (Platform.OS === 'android') {
  describe('the Android channel', () => {
    it('has high importance, vibration and the chime at alarm volume', async () => {
      await reminders.configureNotifications();

      expect(channels.setNotificationChannelAsync).toHaveBeenCalledWith('recast-chime', {
        name: 'Recast reminders',
        description: 'Tells you when a rod is due to be recast.',
        importance: AndroidImportance.HIGH,
        sound: 'recast_chime.wav',
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
        enableVibrate: true,
        vibrationPattern: [0, 400, 200, 400],
      });
    });

    it('replaces the channel of release 1.0.0', async () => {
      await reminders.configureNotifications();

      expect(channels.deleteNotificationChannelAsync).toHaveBeenCalledWith('recast-reminders');
    });

    it('is created before the permission prompt', async () => {
      permissions.getPermissionsAsync.mockResolvedValue(NOT_REQUESTED);

      await reminders.requestPermission();

      const [channelCallIndex] = channels.setNotificationChannelAsync.mock.invocationCallOrder;
      const [promptCallIndex] = permissions.requestPermissionsAsync.mock.invocationCallOrder;
      expect(channelCallIndex).toBeLessThan(promptCallIndex);
    });

    it.each([
      ['granted', 'unchanged', { importance: AndroidImportance.HIGH, sound: 'custom' }],
      ['granted', 'without pop-up', { importance: AndroidImportance.DEFAULT, sound: 'default' }],
      ['muted', 'without sound', { importance: AndroidImportance.HIGH, sound: null }],
      ['muted', 'silent', { importance: AndroidImportance.LOW, sound: 'custom' }],
      ['denied', 'blocked', { importance: AndroidImportance.NONE, sound: 'custom' }],
    ])('makes the permission %s when it is %s', async (expectedPermission, _, channel) => {
      channels.getNotificationChannelAsync.mockResolvedValue(channel);

      expect(await reminders.getPermission()).toBe(expectedPermission);
    });
  });
}

describe('reminders in Expo Go, where channel calls reject', () => {
  beforeEach(() => {
    const error = new Error('The channel provider is null');
    channels.getNotificationChannelAsync.mockRejectedValue(error);
    channels.setNotificationChannelAsync.mockRejectedValue(error);
  });

  it('show the permission prompt', async () => {
    permissions.getPermissionsAsync.mockResolvedValueOnce(NOT_REQUESTED);

    await expoGoReminders.requestPermission();

    expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('are scheduled with the default sound and without a channel', async () => {
    await expoGoReminders.configureNotifications();

    await expoGoReminders.schedule('a1', 60_000, 'Recast rod 1', '80 m');

    const [, content, trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
    expect(content.sound).toBe(true);
    expect(trigger).not.toHaveProperty('channelId');
  });
});
