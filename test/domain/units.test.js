import { formatDistance } from '../../domain/distance';
import { formatWeight, getRoundingRange } from '../../domain/weight';

describe('formatWeight', () => {
  it.each([
    ['0.00 kg', 0, 'kg'],
    ['12.40 kg', 12_400, 'kg'],
    ['9.07 kg', 9072, 'kg'],
    ['1,234.56 kg', 1_234_560, 'kg'],
    ['0 lb 0 oz', 0, 'lb'],
    ['12 oz', 340, 'lb'],
    ['27 lb 5 oz', 12_400, 'lb'],
    ['20 lb 0 oz', 9071, 'lb'],
    ['160 lb 0 oz', 4 * 18_144, 'lb'],
  ])('returns %s when the weight is %i g', (expectedText, grams, unit) => {
    expect(formatWeight(grams, unit)).toBe(expectedText);
  });
});

describe('getRoundingRange', () => {
  it.each([
    [12_395, 12_404, 12_400, 'kg'],
    [9058, 9086, 9072, 'lb'],
  ])('returns %i to %i g when the weight is %i g in %s', (minGrams, maxGrams, grams, unit) => {
    expect(getRoundingRange(grams, unit)).toEqual({ minGrams, maxGrams });
  });
});

describe('formatDistance', () => {
  it.each([
    ['85 m', 8500, 'm'],
    ['93 yd', 8500, 'yd'],
    ['23.25 wraps', 8500, 'wraps'],
    ['16 wraps', 5852, 'wraps'],
    ['1 wrap', 366, 'wraps'],
  ])('returns %s when the distance is %i cm', (expectedText, distanceCm, unit) => {
    expect(formatDistance(distanceCm, unit)).toBe(expectedText);
  });
});
