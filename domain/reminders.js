import { formatDistance } from './distance';
import { joinDetails } from './text';

export const ReminderPermission = Object.freeze({ GRANTED: 'granted', DENIED: 'denied' });

/** The outcome of the latest reminder synchronization. */
export const ReminderStatus = Object.freeze({ OK: 'ok', DENIED: 'denied', FAILED: 'failed' });

/** The user's response to a delivered reminder: a tap on its body, or on its Recast button. */
export const ReminderAction = Object.freeze({ OPEN: 'open', RECAST: 'recast' });

export const TEST_REMINDER_DELAY_SECONDS = 10;

/**
 * Returns the notification id for `rodId`, which is null for the test reminder. The id is constant,
 * so scheduling a reminder again replaces the pending one.
 */
export const getNotificationId = (rodId) => (rodId === null ? 'test' : `rod-${rodId}`);

/** Returns the title and body of the reminder for `rod`. */
export const buildReminderContent = (rod, distanceUnit) => ({
  title: `Recast rod ${rod.number}`,
  body: joinDetails([
    rod.bait,
    formatDistance(rod.distanceCm, distanceUnit),
    `interval ${rod.intervalMin} min`,
  ]),
});
