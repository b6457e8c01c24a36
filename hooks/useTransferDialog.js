import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { describeStorageFull, isStorageFullError, reportError } from '../domain/errors';
import { playErrorHaptic, playSuccessHaptic } from '../feedback/playHaptics';
import { showToast } from '../feedback/showToast';

const describeFailure = (texts, error) => {
  const expectedMessage = texts.describeError?.(error);
  if (expectedMessage) {
    return { title: texts.failureTitle, message: expectedMessage };
  }
  if (isStorageFullError(error)) {
    return describeStorageFull();
  }
  reportError(error);
  return { title: texts.failureTitle, message: t`Your log hasn’t changed. Please try again.` };
};

/**
 * Holds the props of the `TransferDialog` of a task that reads or writes files, or null. Every step
 * uses the same dialog, because iOS cannot present a modal while another one is closing.
 */
export const useTransferDialog = () => {
  const [dialog, setDialog] = useState(null);
  const isRunningRef = useRef(false);

  const closeDialog = () => setDialog(null);

  const showProgress = ({ icon, progressTitle }, percent) =>
    setDialog({
      icon,
      title: progressTitle,
      message: t`Keep Rodwatch open until this finishes.`,
      percent,
      actions: [],
      onDismiss: () => {
        // A running transfer cannot be interrupted, so Android's Back button does nothing.
      },
    });

  const showSuccess = (title, { onDone, ...content }) => {
    playSuccessHaptic();
    const handleDone = () => {
      closeDialog();
      onDone?.();
    };
    setDialog({
      icon: 'checkmark',
      variant: 'success',
      title,
      ...content,
      actions: [{ title: t`Done`, onPress: handleDone }],
      onDismiss: handleDone,
    });
  };

  const showFailure = (content) => {
    playErrorHaptic();
    const actions = [{ title: t`Close`, variant: 'neutral', onPress: closeDialog }];
    setDialog({ icon: 'alert', variant: 'danger', ...content, actions, onDismiss: closeDialog });
  };

  const showConfirmation = ({ confirmTitle, onConfirm, onCancel, ...content }) => {
    const actions = [
      { title: confirmTitle, onPress: onConfirm },
      { title: t`Cancel`, variant: 'neutral', onPress: onCancel },
    ];
    setDialog({ ...content, actions, onDismiss: onCancel });
  };

  /**
   * Runs `task(onProgress)` and returns its result. After displaying a failure or a cancelled
   * picker, and for a second tap while a transfer runs, it returns null.
   * @param {object} texts - `icon`, `progressTitle`, `failureTitle`, `cancellationTitle` and,
   *   optionally, `describeError(error)`, which returns the message of an expected error or null.
   */
  const runTransfer = async (texts, task) => {
    if (isRunningRef.current) {
      return null;
    }
    isRunningRef.current = true;
    let result = null;
    try {
      result = await task((percent) => showProgress(texts, percent));
      if (result === null) {
        showToast({ variant: 'info', title: texts.cancellationTitle });
      }
    } catch (error) {
      showFailure(describeFailure(texts, error));
    }
    isRunningRef.current = false;
    return result;
  };

  return { dialog, runTransfer, showSuccess, showConfirmation, closeDialog };
};
