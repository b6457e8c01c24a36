import { t } from '@lingui/core/macro';
import ListCard from '../../components/common/ListCard';
import ActionItem from '../../components/settings/ActionItem';
import TransferDialog from '../../components/settings/TransferDialog';
import { formatCalendarDate } from '../../domain/timeFormats';
import { getPhoneTime } from '../../domain/zonedTime';
import { useBackupFlow } from '../../hooks/useBackupFlow';
import { useRestoreFlow } from '../../hooks/useRestoreFlow';
import { useScreenTransferDialog } from '../../hooks/useScreenTransferDialog';
import { useServices } from '../../hooks/useServices';

const describeLastBackup = (lastBackupAt) => {
  if (lastBackupAt === null) {
    return t`No backup yet`;
  }
  const date = formatCalendarDate(getPhoneTime(lastBackupAt));
  return t`Last backup ${date}`;
};

/**
 * The backup and restore rows of Settings, with their dialog.
 * @param {?number} lastBackupAt
 */
const BackupActions = ({ lastBackupAt }) => {
  const { restoreService } = useServices();
  const transfer = useScreenTransferDialog();
  const startBackup = useBackupFlow(transfer);
  const startRestore = useRestoreFlow({ transfer, restoreService });

  return (
    <>
      <ListCard>
        <ActionItem
          icon="download-outline"
          title={t`Back up`}
          description={describeLastBackup(lastBackupAt)}
          onPress={startBackup}
        />
        <ActionItem
          icon="folder-open-outline"
          title={t`Restore a backup`}
          description={t`Adds whatever isn’t on this phone`}
          onPress={startRestore}
        />
      </ListCard>
      {transfer.dialog && <TransferDialog {...transfer.dialog} />}
    </>
  );
};

export default BackupActions;
