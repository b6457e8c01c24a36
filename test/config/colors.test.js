import { darkColors, lightColors } from '../../config/colors';

const SURFACES = ['background', 'surface', 'surfaceMuted'];
const HEADER_GRADIENT = ['headerStart', 'headerEnd'];

const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: [...SURFACES, 'primaryMuted', 'warningMuted', 'dangerMuted'],
  textMuted: [...SURFACES, 'primaryMuted', 'warningMuted'],
  primaryText: [...SURFACES, 'primaryMuted'],
  warningText: [...SURFACES, 'warningMuted'],
  successText: [...SURFACES, 'successMuted'],
  dangerText: [...SURFACES, 'dangerMuted'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onWarning: ['warning'],
  onHeader: HEADER_GRADIENT,
  onHeaderMuted: HEADER_GRADIENT,
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(
  ([textToken, backgroundTokens]) =>
    backgroundTokens.map((backgroundToken) => [textToken, backgroundToken]),
);

/** Returns the WCAG 2 relative luminance of a "#RRGGBB" color. */
const getLuminance = (color) => {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (firstColor, secondColor) => {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe('getContrastRatio', () => {
  it.each([
    [21, '#000000'],
    [1.67, '#44DBE9'],
  ])('returns %d when white is on %s', (expectedRatio, color) => {
    expect(getContrastRatio('#FFFFFF', color)).toBeCloseTo(expectedRatio);
  });
});

describe.each([
  ['lightColors', lightColors],
  ['darkColors', darkColors],
])('%s', (_, colors) => {
  it.each(TOKEN_PAIRS)('has 4.5:1 contrast when %s is on %s', (textToken, backgroundToken) => {
    expect(getContrastRatio(colors[textToken], colors[backgroundToken])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

describe('color tokens', () => {
  it('have the same names when the theme is dark', () => {
    expect(Object.keys(darkColors).sort()).toEqual(Object.keys(lightColors).sort());
  });
});
