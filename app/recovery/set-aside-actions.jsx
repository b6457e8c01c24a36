import { t } from '@lingui/core/macro';
import { useState } from 'react';
import ListCard from '../../components/common/ListCard';
import DeleteDialog from '../../components/overlays/DeleteDialog';
import ActionItem from '../../components/settings/ActionItem';
import TransferDialog from '../../components/settings/TransferDialog';
import { describeSavedFiles, formatSetAsideCounts } from '../../domain/recovery';
import { runCommand } from '../../feedback/runCommand';
import { showToast } from '../../feedback/showToast';
import { useFormQuery } from '../../hooks/useLogQuery';
import { useScreenTransferDialog } from '../../hooks/useScreenTransferDialog';
import { useServices } from '../../hooks/useServices';

const queryCounts = ({ setAsideService }) => setAsideService.countSetAsideFiles();

/** The rows of Settings that save or delete the files of a damaged log, while there are any. */
const SetAsideActions = () => {
  const { setAsideService } = useServices();
  const { data: counts, retry: reloadCounts } = useFormQuery(['setAsideCounts'], queryCounts);
  const transfer = useScreenTransferDialog();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const handleSaveFiles = async () => {
    const texts = {
      icon: 'archive-outline',
      progressTitle: t`Saving the files…`,
      failureTitle: t`Could not save the files`,
      cancellationTitle: t`Saving cancelled`,
    };
    const result = await transfer.runTransfer(texts, setAsideService.saveSetAsideFiles);
    if (result) {
      transfer.showSuccess(t`Files saved`, describeSavedFiles(result));
    }
  };

  const handleDeleteFiles = async () => {
    setIsConfirmingDeletion(false);
    if (await runCommand(setAsideService.deleteSetAsideFiles, t`Could not delete the files`)) {
      showToast({ variant: 'success', title: t`Set-aside files deleted` });
    }
    reloadCounts();
  };

  if (!counts) {
    return null;
  }
  return (
    <>
      <ListCard>
        <ActionItem
          icon="archive-outline"
          title={t`Save set-aside files`}
          description={formatSetAsideCounts(counts)}
          onPress={handleSaveFiles}
        />
        <ActionItem
          icon="trash-outline"
          title={t`Delete set-aside files`}
          description={t`Frees the space they take on this phone`}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListCard>
      {transfer.dialog && <TransferDialog {...transfer.dialog} />}
      {isConfirmingDeletion && (
        <DeleteDialog
          title={t`Delete the set-aside files?`}
          message={t`The damaged log and its photos are deleted. Your current log stays as it is. This can’t be undone.`}
          confirmTitle={t`Delete files`}
          cancelTitle={t`Keep files`}
          onConfirm={handleDeleteFiles}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
};

export default SetAsideActions;
