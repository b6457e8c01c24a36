// The mapping between a setup and the columns that casts, bites and drafts share.

export const SETUP_COLUMNS = 'bait, hook, distance_cm AS distanceCm, spot, swim';

export const buildSetupRow = ({ bait, hook, distanceCm, spot, swim }) => ({
  bait,
  hook,
  distance_cm: distanceCm,
  spot,
  swim,
});
