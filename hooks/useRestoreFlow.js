import { t } from '@lingui/core/macro';
import {
  describeBackupContents,
  describeBackupProblem,
  describeNothingToAdd,
  describeRestoreResult,
} from '../domain/backup/backupMessages';
import { showToast } from '../feedback/showToast';

const getRestoreTexts = () => ({
  icon: 'folder-open-outline',
  progressTitle: t`Restoring…`,
  failureTitle: t`Could not restore`,
  cancellationTitle: t`Restore cancelled`,
  describeError: describeBackupProblem,
});

/**
 * Returns the function that starts a restore: pick a file, check it, confirm, restore, report.
 * @param {object} transfer - The result of `useTransferDialog`.
 * @param {object} restoreService - Supplies `openBackup`, `restoreBackup` and `closeBackup`.
 * @param {function} [onDone] - Called when the user closes the result of `restoreBackup`.
 */
export const useRestoreFlow = ({ transfer, restoreService, onDone }) => {
  const confirmRestore = async (backup) => {
    const result = await transfer.runTransfer(getRestoreTexts(), (onProgress) =>
      restoreService.restoreBackup(backup, onProgress),
    );
    if (result) {
      transfer.showSuccess(t`Backup restored`, { ...describeRestoreResult(result), onDone });
    }
  };

  const cancelRestore = (backup) => {
    transfer.closeDialog();
    restoreService.closeBackup(backup);
    showToast({ variant: 'info', title: getRestoreTexts().cancellationTitle });
  };

  const showQuestion = (backup) =>
    transfer.showConfirmation({
      icon: getRestoreTexts().icon,
      title: t`Restore this backup?`,
      ...describeBackupContents(backup.summary),
      confirmTitle: t`Restore`,
      onConfirm: () => confirmRestore(backup),
      onCancel: () => cancelRestore(backup),
    });

  const showNothingToAdd = (backup) => {
    restoreService.closeBackup(backup);
    transfer.showSuccess(t`Nothing to add`, describeNothingToAdd(backup.summary));
  };

  return async () => {
    const texts = { ...getRestoreTexts(), progressTitle: t`Checking the backup…` };
    const backup = await transfer.runTransfer(texts, restoreService.openBackup);
    if (backup === null) {
      return;
    }
    if (Object.values(backup.summary.additions).some((count) => count > 0)) {
      showQuestion(backup);
    } else {
      showNothingToAdd(backup);
    }
  };
};
