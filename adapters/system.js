import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Appearance as NativeAppearance } from 'react-native';
import { Appearance } from '../domain/appearance';
import { ClockFormat } from '../domain/time';

const COLOR_SCHEMES = {
  [Appearance.AUTOMATIC]: 'unspecified',
  [Appearance.LIGHT]: 'light',
  [Appearance.DARK]: 'dark',
};

export const system = {
  getClockFormat() {
    const [{ uses24hourClock }] = getCalendars();
    return uses24hourClock ? ClockFormat.HOURS_24 : ClockFormat.HOURS_12;
  },

  /** Returns "." or ",", as the phone's region writes decimals. */
  getDecimalSeparator: () => getLocales()[0].decimalSeparator,

  /** Returns the codes of the phone's languages, most preferred first. */
  listLanguages: () => getLocales().map((locale) => locale.languageCode),

  /** Applies `appearance` to the app, including its keyboard and system dialogs. */
  setAppearance(appearance) {
    NativeAppearance.setColorScheme(COLOR_SCHEMES[appearance]);
  },

  openSettings: () => Linking.openSettings(),
};
