// Registers mocks of the native modules of expo-notifications. Import it before the adapter.

const createEmitterModule = (name, functions) => {
  const emitter = new globalThis.expo.EventEmitter();
  return {
    __expo_module_name__: name,
    addListener: (eventName, listener) => emitter.addListener(eventName, listener),
    emit: (eventName, event) => emitter.emit(eventName, event),
    ...functions,
  };
};

Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: jest.fn(async (identifier) => identifier),
    cancelScheduledNotificationAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
  },
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: jest.fn(async () => null),
    setNotificationChannelAsync: jest.fn(),
    deleteNotificationChannelAsync: jest.fn(),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationCategoriesModule: { setNotificationCategoryAsync: jest.fn() },
  ExpoNotificationsEmitter: createEmitterModule('ExpoNotificationsEmitter', {
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  }),
  ExpoNotificationsHandlerModule: createEmitterModule('ExpoNotificationsHandlerModule', {
    handleNotificationAsync: jest.fn(),
  }),
});

// jest-expo simulates Expo Go, where importing expo-notifications logs a warning about push.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
