import './native/notifications';
import { Platform } from 'react-native';
import { reminders } from '../../adapters/reminders';

const {
  ExpoNotificationCategoriesModule: categories,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsHandlerModule: foregroundHandler,
} = globalThis.expo.modules;

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const NOT_REQUESTED = {
  status: Platform.select({ android: 'denied', ios: 'undetermined' }),
  granted: false,
  canAskAgain: true,
};

const scheduleRod = (fireAt = 60_000) => reminders.schedule('a1', fireAt, 'Recast rod 1', '80 m');

const getScheduledRequest = () => {
  const [identifier, content, trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
  return { identifier, content, trigger };
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 10_000 });
});

describe('configureNotifications', () => {
  it('registers the Recast and "10 more minutes" buttons, which open the app', async () => {
    const options = { opensAppToForeground: true };

    await reminders.configureNotifications();

    expect(categories.setNotificationCategoryAsync).toHaveBeenCalledWith(
      'recastReminder',
      [
        { identifier: 'recast', buttonTitle: 'Recast', options },
        { identifier: 'later', buttonTitle: '10 more minutes', options },
      ],
      undefined,
    );
  });
});

describe('schedule', () => {
  it('returns the notification id derived from the rod id', async () => {
    expect(await scheduleRod()).toBe('rod-a1');
  });

  it('sends audible, time-sensitive content with the exact fireAt', async () => {
    await scheduleRod(60_250);

    expect(getScheduledRequest().content).toEqual({
      title: 'Recast rod 1',
      body: '80 m',
      sound: 'recast_chime.wav',
      interruptionLevel: 'timeSensitive',
      priority: 'high',
      categoryIdentifier: 'recastReminder',
      data: { rodId: 'a1', fireAt: 60_250 },
    });
  });

  it('sends a date trigger on the reminder channel', async () => {
    await scheduleRod(60_000);

    expect(getScheduledRequest().trigger).toEqual({
      type: 'date',
      timestamp: 60_000,
      channelId: 'recast-chime',
    });
  });

  it('rounds the trigger up to a whole second', async () => {
    await scheduleRod(60_001);

    expect(getScheduledRequest().trigger.timestamp).toBe(61_000);
  });

  it.each([5000, 10_500])(
    'sets the trigger two seconds ahead when fireAt is %i',
    async (fireAt) => {
      await scheduleRod(fireAt);

      expect(getScheduledRequest().trigger.timestamp).toBe(12_000);
    },
  );

  it('sends a repeat with its own id, a later trigger and the original fireAt', async () => {
    await reminders.schedule('a1', 60_000, 'Recast rod 1', '80 m', 5);

    expect(getScheduledRequest()).toMatchObject({
      identifier: 'rod-a1-repeat-5',
      content: { data: { rodId: 'a1', fireAt: 60_000 } },
      trigger: { timestamp: 360_000 },
    });
  });

  it('omits the Recast action from the test reminder', async () => {
    await reminders.schedule(null, 20_000, 'Test reminder', 'Reminders work.');

    expect(getScheduledRequest().content).not.toHaveProperty('categoryIdentifier');
  });

  it('rejects when the native scheduler fails', async () => {
    scheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));

    await expect(scheduleRod()).rejects.toThrow('Failed to schedule');
  });
});

describe('foreground delivery', () => {
  it('shows the reminder with sound', async () => {
    const notification = { request: { content: {} } };

    foregroundHandler.emit('onHandleNotification', { id: 'rod-a1', notification });
    await jest.runAllTimersAsync();

    expect(foregroundHandler.handleNotificationAsync).toHaveBeenCalledWith('rod-a1', {
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('cancel', () => {
  it('cancels the pending reminder', async () => {
    await reminders.cancel('rod-a1');

    expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('rod-a1');
  });

  it('dismisses the delivered reminder', async () => {
    await reminders.cancel('rod-a1');

    expect(presenter.dismissNotificationAsync).toHaveBeenCalledWith('rod-a1');
  });
});

describe('cancelAll', () => {
  it('cancels every pending reminder', async () => {
    await reminders.cancelAll();

    expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('dismisses every delivered reminder', async () => {
    await reminders.cancelAll();

    expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('getPermission', () => {
  it.each([
    ['granted', GRANTED],
    ['denied', DENIED],
    ['denied', NOT_REQUESTED],
    ['muted', { ...GRANTED, ios: { allowsSound: false } }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('returns %s when the system reports %j', async (expectedPermission, response) => {
    permissions.getPermissionsAsync.mockResolvedValue(response);

    expect(await reminders.getPermission()).toBe(expectedPermission);
  });

  it('does not prompt on a fresh install', async () => {
    permissions.getPermissionsAsync.mockResolvedValue(NOT_REQUESTED);

    await reminders.getPermission();

    expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('requestPermission', () => {
  it.each([
    ['granted', GRANTED],
    ['denied', DENIED],
  ])('returns %s when that is the answer to the prompt', async (expectedPermission, answer) => {
    permissions.getPermissionsAsync.mockResolvedValue(NOT_REQUESTED);
    permissions.requestPermissionsAsync.mockImplementation(async () => {
      permissions.getPermissionsAsync.mockResolvedValue(answer);
    });

    expect(await reminders.requestPermission()).toBe(expectedPermission);
  });

  it.each([GRANTED, DENIED])('does not prompt when already $status', async (response) => {
    permissions.getPermissionsAsync.mockResolvedValue(response);

    await reminders.requestPermission();

    expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});
