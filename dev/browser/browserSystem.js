import { system } from '../../adapters/system';
import { Appearance } from '../../domain/appearance';
import { showToast } from '../../hooks/showToast';

export const browserSystem = {
  getClockFormat: system.getClockFormat,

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
