import ListCard from '../../components/common/ListCard';
import ActionItem from '../../components/settings/ActionItem';
import TransferDialog from '../../components/settings/TransferDialog';
import {
  describeBackupContents,
  describeBackupResult,
  describeExportResult,
  describeRestoreResult,
} from '../../domain/backup/transferMessages';
import { formatCalendarDate } from '../../domain/timeFormats';
import { getPhoneTime } from '../../domain/zonedTime';
import { showToast } from '../../feedback/showToast';
import { useServices } from '../../hooks/useServices';
import { useTransferDialog } from '../../hooks/useTransferDialog';

const BACKUP = {
  icon: 'download-outline',
  progressTitle: 'Backing up…',
  failureTitle: 'Could not back up',
  cancellationTitle: 'Backup cancelled',
};
const RESTORE = {
  icon: 'folder-open-outline',
  progressTitle: 'Restoring…',
  failureTitle: 'Could not restore',
  cancellationTitle: 'Restore cancelled',
};
const VALIDATION = { ...RESTORE, progressTitle: 'Checking the backup…' };
const EXPORT = {
  icon: 'document-text-outline',
  progressTitle: 'Exporting bites…',
  failureTitle: 'Could not export',
  cancellationTitle: 'Export cancelled',
};

/**
 * The backup, restore and export rows of Settings, with their dialog.
 * @param {?number} lastBackupAt
 */
const BackupActions = ({ lastBackupAt }) => {
  const { backupService, restoreService, exportService } = useServices();
  const { dialog, runTransfer, showSuccess, showConfirmation, closeDialog } = useTransferDialog();

  const handleCreateBackup = async () => {
    const result = await runTransfer(BACKUP, backupService.createBackup);
    if (result) {
      showSuccess('Backup saved', describeBackupResult(result));
    }
  };

  const handleExportBites = async () => {
    const result = await runTransfer(EXPORT, exportService.exportBites);
    if (result) {
      showSuccess('Bites exported', describeExportResult(result));
    }
  };

  const confirmRestore = async (backup) => {
    const result = await runTransfer(RESTORE, (onProgress) =>
      restoreService.restoreBackup(backup, onProgress),
    );
    if (result) {
      showSuccess(
        result.addedCount > 0 ? 'Backup restored' : 'Nothing to add',
        describeRestoreResult(result),
      );
    }
  };

  const cancelRestore = (backup) => {
    closeDialog();
    restoreService.closeBackup(backup);
    showToast({ variant: 'info', title: RESTORE.cancellationTitle });
  };

  const handleOpenBackup = async () => {
    const backup = await runTransfer(VALIDATION, restoreService.openBackup);
    if (backup) {
      showConfirmation({
        icon: RESTORE.icon,
        title: 'Restore this backup?',
        ...describeBackupContents(backup.summary),
        confirmTitle: 'Restore',
        onConfirm: () => confirmRestore(backup),
        onCancel: () => cancelRestore(backup),
      });
    }
  };

  return (
    <>
      <ListCard>
        <ActionItem
          icon={BACKUP.icon}
          title="Back up"
          description={
            lastBackupAt === null
              ? 'No backup yet'
              : `Last backup ${formatCalendarDate(getPhoneTime(lastBackupAt))}`
          }
          onPress={handleCreateBackup}
        />
        <ActionItem
          icon={RESTORE.icon}
          title="Restore a backup"
          description="Adds sessions that aren’t on this phone"
          onPress={handleOpenBackup}
        />
        <ActionItem
          icon={EXPORT.icon}
          title="Export bites"
          description="A CSV file for your spreadsheet"
          onPress={handleExportBites}
        />
      </ListCard>
      {dialog && <TransferDialog {...dialog} />}
    </>
  );
};

export default BackupActions;
