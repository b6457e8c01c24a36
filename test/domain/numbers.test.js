import * as fc from 'fast-check';
import { parseDecimal, parseWholeNumber } from '../../domain/numbers';

const RUN_OPTIONS = { seed: 20261010, numRuns: 500 };

describe('parseDecimal', () => {
  it.each([
    [12.4, '12,4'],
    [12.4, '12.4'],
    [12.4, ' 12.40 '],
    [12, '12.'],
    [0.5, ',5'],
    [null, '  '],
  ])('returns %p when the text is %p', (expected, text) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['7,5,1', '1e1', '0x10', '12.345', '8 0', '-1', '.', 'Infinity'])(
    'returns NaN when the text is %p',
    (text) => {
      expect(parseDecimal(text)).toBeNaN();
    },
  );

  it('returns any number of hundredths when the separator is a point or a comma', () => {
    const values = fc.nat(1_000_000).map((hundredths) => hundredths / 100);
    const property = fc.property(values, fc.constantFrom('.', ','), (value, separator) => {
      expect(parseDecimal(value.toFixed(2).replace('.', separator))).toBe(value);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('returns NaN when any other character is between two digits', () => {
    const property = fc.property(fc.stringMatching(/^\d[^\d.,]\d$/), (text) => {
      expect(parseDecimal(text)).toBeNaN();
    });

    fc.assert(property, RUN_OPTIONS);
  });
});

describe('parseWholeNumber', () => {
  it.each([
    [45, ' 045 '],
    [null, ''],
    [NaN, '4.0'],
    [NaN, '4,5'],
    [NaN, '1e1'],
    [NaN, '0x10'],
    [NaN, '8 0'],
  ])('returns %p when the text is %p', (expected, text) => {
    expect(parseWholeNumber(text)).toBe(expected);
  });

  it('returns any natural number when the text is its digits', () => {
    const property = fc.property(fc.nat(), (value) => {
      expect(parseWholeNumber(String(value))).toBe(value);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
