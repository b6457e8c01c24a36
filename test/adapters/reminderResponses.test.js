import './native/notifications';
import { DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { Platform } from 'react-native';

const { ExpoNotificationPresenter: presenter, ExpoNotificationsEmitter: emitter } =
  globalThis.expo.modules;

const listener = jest.fn();
let subscribeToResponses;
let unsubscribe;

const buildResponse = ({
  actionIdentifier = 'recast',
  data = { rodId: 'a1', fireAt: 60_250 },
} = {}) => {
  const content = Platform.select({ android: { dataString: JSON.stringify(data) }, ios: { data } });
  return { actionIdentifier, notification: { request: { identifier: 'rod-a1', content } } };
};

const emitResponse = (response) => emitter.emit('onDidReceiveNotificationResponse', response);

beforeEach(() => {
  jest.clearAllMocks();
  // The module records handled responses, so each test loads its own instance.
  jest.isolateModules(() => {
    ({ subscribeToResponses } = require('../../adapters/reminderResponses'));
  });
});

afterEach(() => unsubscribe());

describe('subscribeToResponses while the app runs', () => {
  beforeEach(() => {
    unsubscribe = subscribeToResponses(listener);
  });

  it.each(['recast', 'later'])('reports the action of the %s button', (action) => {
    emitResponse(buildResponse({ actionIdentifier: action }));

    expect(listener).toHaveBeenCalledWith({ action, rodId: 'a1', fireAt: 60_250 });
  });

  it('reports a tap on the notification as open', () => {
    emitResponse(buildResponse({ actionIdentifier: DEFAULT_ACTION_IDENTIFIER }));

    expect(listener).toHaveBeenCalledWith({ action: 'open', rodId: 'a1', fireAt: 60_250 });
  });

  it('reports a null rodId for the test reminder', () => {
    emitResponse(
      buildResponse({ actionIdentifier: DEFAULT_ACTION_IDENTIFIER, data: { fireAt: 20_000 } }),
    );

    expect(listener).toHaveBeenCalledWith({ action: 'open', rodId: null, fireAt: 20_000 });
  });

  it('reports each of two consecutive reminders of one rod', () => {
    emitResponse(buildResponse({ data: { rodId: 'a1', fireAt: 60_000 } }));
    emitResponse(buildResponse({ data: { rodId: 'a1', fireAt: 120_000 } }));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('dismisses the notification', () => {
    emitResponse(buildResponse());

    expect(presenter.dismissNotificationAsync).toHaveBeenCalledWith('rod-a1');
  });

  it('reports nothing after unsubscribing', () => {
    unsubscribe();

    emitResponse(buildResponse());

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('subscribeToResponses after a cold start from a reminder', () => {
  beforeEach(() => {
    emitter.getLastNotificationResponse.mockReturnValueOnce(buildResponse());
    unsubscribe = subscribeToResponses(listener);
  });

  it('reports the stored response', () => {
    expect(listener).toHaveBeenCalledWith({ action: 'recast', rodId: 'a1', fireAt: 60_250 });
  });

  it('clears the stored response', () => {
    expect(emitter.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports the response once when it is also emitted as an event', () => {
    emitResponse(buildResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
