// Half of a touch target.
const SNAP_DISTANCE = 24;

/**
 * Returns the index of the bar that a touch at `x` selects in a chart of `width`: the nearest bar
 * with a count within SNAP_DISTANCE, otherwise the nearest bar.
 */
export const findTouchedBarIndex = (bars, x, width) => {
  const columnWidth = width / bars.length;
  const barsByDistance = bars
    .map(({ count }, index) => ({
      index,
      count,
      distance: Math.abs((index + 0.5) * columnWidth - x),
    }))
    .sort((first, second) => first.distance - second.distance);
  const snappedBar = barsByDistance.find((bar) => bar.count > 0 && bar.distance <= SNAP_DISTANCE);

  return (snappedBar ?? barsByDistance[0]).index;
};
