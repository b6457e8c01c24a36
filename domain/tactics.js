import { t } from '@lingui/core/macro';
import { formatDistanceBand } from './distance';

/** The property by which "What worked" groups casts and bites. A tactic is one such group. */
export const TacticDimension = Object.freeze({
  BAIT: 'bait',
  HOOK: 'hook',
  DISTANCE: 'distance',
  SWIM: 'swim',
  SPOT: 'spot',
  LOCATION: 'location',
});

export const getDimensionLabels = () => ({
  [TacticDimension.BAIT]: t`Bait`,
  [TacticDimension.HOOK]: t`Hook`,
  [TacticDimension.DISTANCE]: t`Distance`,
  [TacticDimension.SWIM]: t`Swim`,
  [TacticDimension.SPOT]: t`Spot`,
  [TacticDimension.LOCATION]: t`Location`,
});

/** Returns the name of a tactic. The key of a distance is a band index, or null when unknown. */
export const formatTacticName = ({ key, name, location }, dimension, distanceUnit) => {
  switch (dimension) {
    case TacticDimension.BAIT:
      return name || t`No bait noted`;
    case TacticDimension.HOOK:
      return name || t`No hook noted`;
    case TacticDimension.DISTANCE:
      return key === null ? t`No distance noted` : formatDistanceBand(key, distanceUnit);
    case TacticDimension.SWIM:
      return name || t`No swim noted`;
    case TacticDimension.SPOT:
      return name || t`No spot noted`;
    default:
      return location.name;
  }
};
