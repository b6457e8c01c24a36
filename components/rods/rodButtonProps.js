import { t } from '@lingui/core/macro';

/** Returns the label, accessible name and icon of each labelled button that a rod card can have. */
export const getRodButtonProps = (rodNumber) => ({
  start: {
    title: t({ message: 'Start', context: 'rod button, 8 letters' }),
    'aria-label': t`Start rod ${rodNumber}`,
    icon: 'play',
  },
  recast: {
    title: t({ message: 'Recast', context: 'rod button, 8 letters' }),
    'aria-label': t({ message: `Recast rod ${rodNumber}`, context: 'name of the rod button' }),
    icon: 'refresh',
  },
  pause: {
    title: t({ message: 'Pause', context: 'rod button, 8 letters' }),
    'aria-label': t`Pause rod ${rodNumber}`,
    icon: 'pause-outline',
  },
  resume: {
    title: t({ message: 'Resume', context: 'rod button, 8 letters' }),
    'aria-label': t`Resume rod ${rodNumber}`,
    icon: 'play-outline',
  },
  later: {
    title: t({ message: 'Later', context: 'rod button, 8 letters' }),
    'aria-label': t`Later for rod ${rodNumber}`,
    icon: 'alarm-outline',
  },
  logBite: {
    title: t({ message: 'Log bite', context: 'rod button, 8 letters' }),
    'aria-label': t`Log bite on rod ${rodNumber}`,
    icon: 'fish-outline',
  },
});
