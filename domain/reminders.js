import { t } from '@lingui/core/macro';
import { formatDistance } from './distance';
import { joinDetails } from './text';
import { MS_PER_MINUTE } from './time';

/** MUTED means that the system shows reminders without a sound. */
export const ReminderPermission = Object.freeze({
  GRANTED: 'granted',
  MUTED: 'muted',
  DENIED: 'denied',
});

/** The outcome of the latest reminder synchronization. */
export const ReminderStatus = Object.freeze({
  OK: 'ok',
  MUTED: 'muted',
  DENIED: 'denied',
  FAILED: 'failed',
});

/** The user's response to a delivered reminder: a tap on its body, or on one of its buttons. */
export const ReminderAction = Object.freeze({ OPEN: 'open', RECAST: 'recast', LATER: 'later' });

/** The minutes that ReminderAction.LATER gives a rod. */
export const LATER_ACTION_MINUTES = 10;

/** The minutes from a rod's deadline to each repeat of its reminder. */
export const REPEAT_MINUTES = Object.freeze([2, 5, 10, 20, 30]);

export const TEST_REMINDER_DELAY_SECONDS = 10;

/**
 * Returns the notification id for `rodId`, which is null for the test reminder. The id is constant,
 * so scheduling a reminder again replaces the pending one. Only a repeat has a `repeatMin`.
 */
export const getNotificationId = (rodId, repeatMin) => {
  if (rodId === null) {
    return 'test';
  }
  return repeatMin === undefined ? `rod-${rodId}` : `rod-${rodId}-repeat-${repeatMin}`;
};

/** Returns when the reminder for the deadline `fireAt` is delivered, or its repeat. */
export const getDeliveryTime = (fireAt, repeatMin = 0) => fireAt + repeatMin * MS_PER_MINUTE;

/** Returns the title and body of the reminder for `rod`. */
export const buildReminderContent = (rod, distanceUnit) => {
  const { number: rodNumber, intervalMin } = rod;
  return {
    title: t({ message: `Recast rod ${rodNumber}`, context: 'notification title' }),
    body: joinDetails([
      rod.bait,
      formatDistance(rod.distanceCm, distanceUnit),
      t`interval ${intervalMin} min`,
    ]),
  };
};
