import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { PendingPhotoStatus } from '../domain/photos';
import { showToast } from '../feedback/showToast';
import { useAppStore } from './useAppStore';

/** Tells the user what became of a photo during which Android closed the app. */
export const usePendingPhotoToast = () => {
  const pendingPhotoStatus = useAppStore((state) => state.pendingPhotoStatus);

  useEffect(() => {
    if (pendingPhotoStatus === PendingPhotoStatus.ATTACHED) {
      showToast({ variant: 'success', title: t`Photo added to your bite` });
    } else if (pendingPhotoStatus === PendingPhotoStatus.FAILED) {
      showToast({
        variant: 'error',
        title: t`Could not add the photo`,
        message: t`Look for it in your photo library, or take another.`,
      });
    }
  }, [pendingPhotoStatus]);
};
