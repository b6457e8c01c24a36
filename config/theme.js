import { darkColors, lightColors } from './colors';

export const themes = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 12, card: 16, sheet: 24, round: 999 };

export const sizes = { touchTarget: 48, largeButton: 54, chip: 36, tabBar: 54 };

export const opacities = { pressed: 0.65, disabled: 0.4 };

export const shadows = {
  card: '0px 1px 4px rgba(6, 40, 61, 0.08)',
  raised: '0px 4px 16px rgba(6, 40, 61, 0.24)',
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const numberStyle = { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  chip: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { ...numberStyle, fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  numberLarge: { ...numberStyle, fontSize: 34, lineHeight: 36, letterSpacing: -1 },
  numberMedium: { ...numberStyle, fontSize: 28, lineHeight: 34, letterSpacing: -1 },
  number: { ...numberStyle, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  numberSmall: { ...numberStyle, fontSize: 18, lineHeight: 24, letterSpacing: -0.4 },
};
