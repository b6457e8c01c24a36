import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { describeTransferError } from '../domain/backup/transferMessages';
import { playErrorHaptic, playSuccessHaptic } from '../feedback/playHaptics';
import { showToast } from '../feedback/showToast';

/**
 * Holds the props of the `TransferDialog` of a backup, restore or export, or null. Every step uses
 * the same dialog, because iOS cannot present a modal while another one is closing.
 */
export const useTransferDialog = () => {
  const [dialog, setDialog] = useState(null);
  const isRunningRef = useRef(false);

  // A tap on a reminder would otherwise close the screen, and hide the outcome with it.
  usePreventRemove(dialog !== null, () => {});

  const closeDialog = () => setDialog(null);

  const showProgress = ({ icon, progressTitle }, percent) =>
    setDialog({
      icon,
      title: progressTitle,
      message: 'Keep Rodwatch open until this finishes.',
      percent,
      actions: [],
      onDismiss: () => {
        // A running transfer cannot be interrupted, so Android's Back button does nothing.
      },
    });

  const showSuccess = (title, content) => {
    playSuccessHaptic();
    const actions = [{ title: 'Done', onPress: closeDialog }];
    setDialog({
      icon: 'checkmark',
      variant: 'success',
      title,
      ...content,
      actions,
      onDismiss: closeDialog,
    });
  };

  const showFailure = (title, error) => {
    playErrorHaptic();
    const actions = [{ title: 'Close', variant: 'neutral', onPress: closeDialog }];
    setDialog({
      icon: 'alert',
      variant: 'danger',
      title,
      ...describeTransferError(error),
      actions,
      onDismiss: closeDialog,
    });
  };

  const showConfirmation = ({ confirmTitle, onConfirm, onCancel, ...content }) => {
    const actions = [
      { title: confirmTitle, onPress: onConfirm },
      { title: 'Cancel', variant: 'neutral', onPress: onCancel },
    ];
    setDialog({ ...content, actions, onDismiss: onCancel });
  };

  /**
   * Runs `task(onProgress)` and returns its result. After displaying a failure or a cancelled
   * picker, and for a second tap while a transfer runs, it returns null.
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
      showFailure(texts.failureTitle, error);
    }
    isRunningRef.current = false;
    return result;
  };

  return { dialog, runTransfer, showSuccess, showConfirmation, closeDialog };
};
