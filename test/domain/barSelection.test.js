import { findTouchedBarIndex } from '../../domain/barSelection';

describe('findTouchedBarIndex', () => {
  // In a chart of width 100, the centers of these bars are at 10, 30, 50, 70 and 90.
  const BARS = [{ count: 5 }, { count: 1 }, { count: 0 }, { count: 0 }, { count: 0 }];

  it.each([
    [1, 'on a low bar beside a high one', 22],
    [1, 'on an empty bar beside one with a count', 50],
    [3, 'far from every bar with a count', 70],
    [0, 'left of the chart', -40],
    [4, 'right of the chart', 140],
  ])('returns %i when the touch is %s', (expectedIndex, _, x) => {
    expect(findTouchedBarIndex(BARS, x, 100)).toBe(expectedIndex);
  });
});
