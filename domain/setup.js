import { formatDistance } from './distance';
import { getTextKey, joinDetails } from './text';

/** Returns the setup of a cast or a bite. Unknown text is '' and an unknown distance is null. */
export const getSetup = ({ bait, hook, distanceCm, spot, swim }) => ({
  bait,
  hook,
  distanceCm,
  spot,
  swim,
});

/** Returns the setup that `rod` fishes now. The swim belongs to its session. */
export const getCurrentSetup = (rod, session) => getSetup({ ...rod, swim: session.swim });

const getValueKey = (value) => getTextKey(String(value ?? ''));

/** Returns whether two values of a setup field differ at most in case, accents or spacing. */
export const isSameSetupValue = (first, second) => getValueKey(first) === getValueKey(second);

/** Returns a key that is equal for setups that differ only in spelling. */
export const getSetupKey = (setup) =>
  JSON.stringify(Object.values(getSetup(setup)).map(getValueKey));

/** Returns `{ field, previousValue, value }` for each field in which two setups differ. */
export const listSetupChanges = (previousSetup, setup) =>
  Object.entries(getSetup(setup))
    .map(([field, value]) => ({ field, previousValue: previousSetup[field], value }))
    .filter(({ previousValue, value }) => value !== previousValue);

/** Returns whether a change fills an empty field or respells it, and so describes the same setup. */
export const isAmendment = ({ previousValue, value }) =>
  getValueKey(previousValue) === '' || isSameSetupValue(previousValue, value);

/** Formats the known fields as "Maize · Curve 4 · 85 m · Gravel bar · The Point". */
export const formatSetup = ({ bait, hook, distanceCm, spot, swim }, distanceUnit) =>
  joinDetails([bait, hook, formatDistance(distanceCm, distanceUnit), spot, swim]);

/** Formats as `formatSetup`, with the spot and swim on a second line when it exceeds `maxLength`. */
export const formatSetupLines = (setup, distanceUnit, maxLength) => {
  const parts = [
    formatSetup({ ...setup, spot: '', swim: '' }, distanceUnit),
    joinDetails([setup.spot, setup.swim]),
  ].filter(Boolean);
  const singleLine = joinDetails(parts);
  return singleLine.length > maxLength ? parts.join('\n') : singleLine;
};
