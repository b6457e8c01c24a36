import { Appearance } from '../../domain/appearance';
import { ClockFormat } from '../../domain/time';
import { showToast } from '../../feedback/showToast';

export const browserSystem = {
  getClockFormat() {
    const hourFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
    return hourFormat.resolvedOptions().hour12 ? ClockFormat.HOURS_12 : ClockFormat.HOURS_24;
  },

  getDecimalSeparator: () =>
    new Intl.NumberFormat().formatToParts(0.5).find((part) => part.type === 'decimal').value,

  listLanguages: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),

  /** Applies `appearance` to the browser's own controls, such as scroll bars. */
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === Appearance.AUTOMATIC ? 'light dark' : appearance;
  },

  async openSettings() {
    showToast({
      variant: 'info',
      icon: 'settings-outline',
      title: 'System settings',
      message: 'On a phone, this opens the settings for Rodwatch.',
    });
  },
};
