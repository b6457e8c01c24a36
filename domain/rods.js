import { plural, t } from '@lingui/core/macro';
import { selectBitesOnRod } from './bites';
import { formatDistance } from './distance';
import { joinDetails } from './text';
import { formatMinutes } from './timeFormats';

const MIN_MINUTES_SHOWN_AS_HOURS = 120;
const ROD_NUMBERS = [1, 2, 3, 4];
const FIRST_INTERVAL_MINUTES = 60;

export const MAX_ROD_COUNT = ROD_NUMBERS.length;

/** Only a rod of a completed session may be stored without a distance or an interval. */
export const BLANK_ROD_SETUP = Object.freeze({
  bait: '',
  hook: '',
  distanceCm: null,
  spot: '',
  intervalMin: null,
});

/** Returns the lowest number that `rods` do not use, or undefined when all are in use. */
export const getNextRodNumber = (rods) =>
  ROD_NUMBERS.find((number) => rods.every((rod) => rod.number !== number));

/** Returns the fields of `rod` that the user enters. */
const getRodSetup = ({ bait, hook, distanceCm, spot, intervalMin }) => ({
  bait,
  hook,
  distanceCm,
  spot,
  intervalMin,
});

/** Returns the initial setup of the next rod: that of the rod before it. `rods` are in order. */
export const getNextRodSetup = (rods) => {
  const nextNumber = getNextRodNumber(rods);
  const previousRod = rods.find((rod) => rod.number === nextNumber - 1) ?? rods[0];
  return getRodSetup(previousRod ?? { ...BLANK_ROD_SETUP, intervalMin: FIRST_INTERVAL_MINUTES });
};

/** Returns the bait of `rod`, or a caption that stands in for it. */
export const formatBait = (rod) => rod.bait || t`No bait noted`;

/** Formats as "every 45 min" or "every 4 h", and an unknown interval, null, as "". */
export const formatInterval = (minutes) => {
  if (minutes === null) {
    return '';
  }
  const interval = minutes < MIN_MINUTES_SHOWN_AS_HOURS ? `${minutes} min` : formatMinutes(minutes);
  return t`every ${interval}`;
};

/** Formats as "85 m · every 45 min" or "85 m · every 4 h". */
export const formatDistanceAndInterval = (rod, distanceUnit) =>
  joinDetails([formatDistance(rod.distanceCm, distanceUnit), formatInterval(rod.intervalMin)]);

/** Returns the explanation of why `rod` cannot be deleted, or null when it can. */
export const getDeleteDisabledReason = (rod, bites, drafts) => {
  if (bites === undefined) {
    return t`This rod can’t be deleted until its bites have loaded.`;
  }
  const biteCount = selectBitesOnRod(bites, rod).length;
  if (biteCount > 0) {
    return plural(biteCount, {
      one: 'This rod has # bite logged, so it can’t be deleted.',
      other: 'This rod has # bites logged, so it can’t be deleted.',
    });
  }
  if (selectBitesOnRod(drafts, rod).length > 0) {
    return t`This rod has an unfinished bite, so it can’t be deleted.`;
  }
  return null;
};
