import { t } from '@lingui/core/macro';
import {
  describeBackupContents,
  describeBackupProblem,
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
      const title = result.addedCount > 0 ? t`Backup restored` : t`Nothing to add`;
      transfer.showSuccess(title, { ...describeRestoreResult(result), onDone });
    }
  };

  const cancelRestore = (backup) => {
    transfer.closeDialog();
    restoreService.closeBackup(backup);
    showToast({ variant: 'info', title: getRestoreTexts().cancellationTitle });
  };

  return async () => {
    const texts = { ...getRestoreTexts(), progressTitle: t`Checking the backup…` };
    const backup = await transfer.runTransfer(texts, restoreService.openBackup);
    if (backup) {
      transfer.showConfirmation({
        icon: texts.icon,
        title: t`Restore this backup?`,
        ...describeBackupContents(backup.summary),
        confirmTitle: t`Restore`,
        onConfirm: () => confirmRestore(backup),
        onCancel: () => cancelRestore(backup),
      });
    }
  };
};
