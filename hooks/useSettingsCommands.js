import { t } from '@lingui/core/macro';
import { runCommand } from '../feedback/runCommand';
import { useServices } from './useServices';

/** Returns `savePreference(name, value)` and `openSystemSettings()`, which display their errors. */
export const useSettingsCommands = () => {
  const { preferenceService, system } = useServices();

  return {
    savePreference: (name, value) => runCommand(() => preferenceService.setPreference(name, value)),
    openSystemSettings: () => runCommand(() => system.openSettings(), t`Could not open settings`),
  };
};
