import { t } from '@lingui/core/macro';
import { Keyboard } from 'react-native';
import {
  isStorageFullError,
  PhotoPermissionError,
  reportError,
  describeStorageFull,
} from '../domain/errors';
import { PhotoSource } from '../domain/photos';
import { playErrorHaptic } from './playHaptics';
import { showToast } from './showToast';

const describeError = (error, defaultTitle) => {
  if (error instanceof PhotoPermissionError) {
    return {
      title: error.source === PhotoSource.CAMERA ? t`Camera access is off` : t`Photo access is off`,
      message: t`Allow it in your phone’s settings, or save the bite without a photo.`,
    };
  }
  if (isStorageFullError(error)) {
    return describeStorageFull();
  }
  reportError(error);
  return { title: defaultTitle, message: t`Please try again.` };
};

/**
 * Runs `command`, which calls services, and displays its error as a toast. Resolves to whether it
 * succeeded. `defaultTitle` is the toast's title when the cause is unknown.
 */
export const runCommand = async (command, defaultTitle = t`Could not save`) => {
  try {
    await command();
    return true;
  } catch (error) {
    // On Android the keyboard would cover the toast.
    Keyboard.dismiss();
    playErrorHaptic();
    showToast({ variant: 'error', ...describeError(error, defaultTitle) });
    return false;
  }
};
