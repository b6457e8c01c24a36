import { selectBitesOnRod } from './bites';
import { formatDistance } from './distance';
import { formatCount, joinDetails } from './text';
import { formatMinutes } from './timeFormats';

const MIN_MINUTES_SHOWN_AS_HOURS = 120;
const ROD_NUMBERS = [1, 2, 3, 4];
const FIRST_ROD_SETUP = { bait: '', hook: '', distanceCm: null, intervalMin: 60 };

export const MAX_ROD_COUNT = ROD_NUMBERS.length;

/** Returns the lowest number that `rods` do not use, or undefined when all are in use. */
export const getNextRodNumber = (rods) =>
  ROD_NUMBERS.find((number) => rods.every((rod) => rod.number !== number));

/** Returns the fields of `rod` that the user enters. */
const getRodSetup = ({ bait, hook, distanceCm, intervalMin }) => ({
  bait,
  hook,
  distanceCm,
  intervalMin,
});

/** Returns the initial setup of the next rod: that of the rod before it. `rods` are in order. */
export const getNextRodSetup = (rods) => {
  const nextNumber = getNextRodNumber(rods);
  const previousRod = rods.find((rod) => rod.number === nextNumber - 1) ?? rods[0];
  return getRodSetup(previousRod ?? FIRST_ROD_SETUP);
};

/** Returns the bait of `rod`, or a caption that stands in for it. */
export const formatBait = (rod) => rod.bait || 'No bait noted';

const formatInterval = (minutes) =>
  minutes < MIN_MINUTES_SHOWN_AS_HOURS ? `${minutes} min` : formatMinutes(minutes);

/** Formats as "85 m · every 45 min" or "85 m · every 4 h". */
export const formatDistanceAndInterval = (rod, distanceUnit) =>
  joinDetails([
    formatDistance(rod.distanceCm, distanceUnit),
    `every ${formatInterval(rod.intervalMin)}`,
  ]);

/** Returns the explanation of why `rod` cannot be deleted, or null when it can. */
export const getDeleteDisabledReason = (rod, bites, drafts) => {
  if (bites === undefined) {
    return 'This rod can’t be deleted until its bites have loaded.';
  }
  const biteCount = selectBitesOnRod(bites, rod).length;
  if (biteCount > 0) {
    return `This rod has ${formatCount(biteCount, 'bite')} logged, so it can’t be deleted.`;
  }
  if (selectBitesOnRod(drafts, rod).length > 0) {
    return 'This rod has an unfinished bite, so it can’t be deleted.';
  }
  return null;
};
