import { findCoveringCast } from './casts';
import { BLANK_ROD_SETUP } from './rods';
import { getCurrentSetup, getSetup, isAmendment, listSetupChanges } from './setup';

// In this module, `log` is `{ session, rods, casts }`. `rods` is empty while the first bite of a
// session without rods is being entered.

/** Returns the setup of the cast that covers `bite`, otherwise the current one of its rod. */
export const findBiteSetup = (bite, { session, rods, casts }) => {
  const cast = findCoveringCast(casts, bite);
  const rod = rods.find(({ id }) => id === bite.rodId) ?? BLANK_ROD_SETUP;
  return cast ? getSetup(cast) : getCurrentSetup(rod, session);
};

/** Returns the fields of a stored `bite` that can only have been typed. */
const getTypedFields = (bite, log) => {
  const differences = listSetupChanges(findBiteSetup(bite, log), bite);
  // Without a cast, a value unlike the rod's may be one that the rod had earlier.
  const corrections = findCoveringCast(log.casts, bite)
    ? differences
    : differences.filter(isAmendment);
  return Object.fromEntries(corrections.map(({ field, value }) => [field, value]));
};

/**
 * Returns the setup of a stored `bite` with the rod and time of `movedBite`. It keeps its own while
 * it stays on the same rod and cast, and otherwise only what was typed.
 */
export const findMovedBiteSetup = (bite, movedBite, log) => {
  const isOnSameCast =
    movedBite.rodId === bite.rodId &&
    findCoveringCast(log.casts, movedBite) === findCoveringCast(log.casts, bite);
  return isOnSameCast
    ? getSetup(bite)
    : { ...findBiteSetup(movedBite, log), ...getTypedFields(bite, log) };
};
