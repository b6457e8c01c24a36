import { formatDistanceBand } from './distance';

/** The property by which "What worked" groups bites. */
export const TacticDimension = Object.freeze({
  BAIT: 'bait',
  HOOK: 'hook',
  DISTANCE: 'distance',
  LOCATION: 'location',
});

/** Returns the heading of one "What worked" group. The key of a distance group is a band index. */
export const formatTacticName = (tactic, dimension, distanceUnit) => {
  if (dimension === TacticDimension.DISTANCE) {
    return formatDistanceBand(tactic.key, distanceUnit);
  }
  return tactic.name || `No ${dimension} noted`;
};

/** Returns the index of the first highest value of `counts`. */
export const findPeakIndex = (counts) => counts.indexOf(Math.max(...counts));
