import { formatSetupLines } from '../../domain/setup';

describe('formatSetupLines', () => {
  const SETUP = { bait: 'Maize', hook: 'Curve 4', distanceCm: null, spot: 'Reeds', swim: 'Dam' };

  it.each([
    ['Maize · Curve 4 · Reeds · Dam', 29],
    ['Maize · Curve 4\nReeds · Dam', 28],
  ])('returns %j when maxLength is %i', (expectedText, maxLength) => {
    expect(formatSetupLines(SETUP, 'm', maxLength)).toBe(expectedText);
  });

  it('returns one line when a long setup has no spot or swim', () => {
    expect(formatSetupLines({ ...SETUP, spot: '', swim: '' }, 'm', 10)).toBe('Maize · Curve 4');
  });
});
