import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import { system } from '../../adapters/system';

describe('getClockFormat', () => {
  it.each([
    ['24h', true],
    ['12h', false],
  ])('returns %s when uses24hourClock is %s', (expectedFormat, uses24hourClock) => {
    // The package exports the native function itself, which jest-expo mocks.
    getCalendars.mockReturnValue([{ uses24hourClock }]);

    expect(system.getClockFormat()).toBe(expectedFormat);
  });
});

describe('getDecimalSeparator', () => {
  it('returns the separator of the first locale', () => {
    getLocales.mockReturnValue([{ decimalSeparator: ',' }, { decimalSeparator: '.' }]);

    expect(system.getDecimalSeparator()).toBe(',');
  });
});

describe('listLanguages', () => {
  it('returns the language of each locale in the order of preference', () => {
    getLocales.mockReturnValue([{ languageCode: 'cs' }, { languageCode: 'de' }]);

    expect(system.listLanguages()).toEqual(['cs', 'de']);
  });
});

describe('setAppearance', () => {
  it.each([
    ['automatic', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ])('sends %s as the color scheme %s', (appearance, expectedColorScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    system.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
  });
});

describe('openSettings', () => {
  it('opens the system settings of the app', async () => {
    await system.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
