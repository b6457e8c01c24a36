import { MS_PER_MINUTE, MS_PER_SECOND } from './time';

// A rod's card can offer two things for a limited time after their `createdAt`.

const UNDO_TIMEOUT_MS = 20 * MS_PER_SECOND;
// Long enough to return a fish and cast again.
const RESTART_TIMEOUT_MS = 10 * MS_PER_MINUTE;

// The absolute value also ends an offer when the clock is set back.
const getAge = ({ createdAt }, now) => Math.abs(now - createdAt);

export const isUndoAvailable = (undo, now) =>
  undo !== undefined && getAge(undo, now) < UNDO_TIMEOUT_MS;

export const isRestartOffered = (offer, now) =>
  offer !== undefined && getAge(offer, now) < RESTART_TIMEOUT_MS;
