import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';
import { reportError } from '../domain/errors';
import { ReminderAction } from '../domain/reminders';

export const RECAST_CATEGORY_ID = 'recastReminder';

const BUTTON_ACTIONS = [ReminderAction.RECAST, ReminderAction.LATER];

// A killed app receives the response only when the action launches it.
const BUTTON_OPTIONS = { opensAppToForeground: true };

// A cold-start response is both stored and emitted as an event.
const handledResponseKeys = new Set();

/** Registers the notification category that adds the buttons to a reminder. */
export const registerRecastCategory = () =>
  Notifications.setNotificationCategoryAsync(RECAST_CATEGORY_ID, [
    { identifier: ReminderAction.RECAST, buttonTitle: t`Recast`, options: BUTTON_OPTIONS },
    { identifier: ReminderAction.LATER, buttonTitle: t`10 more minutes`, options: BUTTON_OPTIONS },
  ]);

/**
 * Calls `listener` once with `{ action, rodId, fireAt }` for each response to a reminder, including
 * the one that launched the app. Returns a function that unsubscribes.
 */
export const subscribeToResponses = (listener) => {
  const handleResponse = ({ actionIdentifier, notification }) => {
    const { identifier, content } = notification.request;
    const { rodId = null, fireAt } = content.data;
    const responseKey = `${identifier} ${fireAt} ${actionIdentifier}`;
    if (handledResponseKeys.has(responseKey)) {
      return;
    }
    handledResponseKeys.add(responseKey);
    Notifications.clearLastNotificationResponse();
    // Android keeps a notification in the tray after a tap on its action button.
    Notifications.dismissNotificationAsync(identifier).catch(reportError);

    const isButton = BUTTON_ACTIONS.includes(actionIdentifier);
    listener({ action: isButton ? actionIdentifier : ReminderAction.OPEN, rodId, fireAt });
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
};
