import { t } from '@lingui/core/macro';
import { describeBackupResult, describeLogProblem } from '../domain/backup/backupMessages';
import { useServices } from './useServices';

const getBackupTexts = () => ({
  icon: 'download-outline',
  progressTitle: t`Backing up…`,
  failureTitle: t`Could not back up`,
  cancellationTitle: t`Backup cancelled`,
  describeError: describeLogProblem,
});

/**
 * Returns the function that starts a backup: pick a directory, write the file, report.
 * @param {object} transfer - The result of `useTransferDialog`.
 */
export const useBackupFlow = (transfer) => {
  const { backupService } = useServices();

  return async () => {
    const result = await transfer.runTransfer(getBackupTexts(), backupService.createBackup);
    if (result) {
      transfer.showSuccess(t`Backup saved`, describeBackupResult(result));
    }
  };
};
