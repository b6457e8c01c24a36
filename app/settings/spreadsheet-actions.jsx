import { t } from '@lingui/core/macro';
import ListCard from '../../components/common/ListCard';
import ActionItem from '../../components/settings/ActionItem';
import TransferDialog from '../../components/settings/TransferDialog';
import { describeExportResult } from '../../domain/exportMessages';
import { useScreenTransferDialog } from '../../hooks/useScreenTransferDialog';
import { useServices } from '../../hooks/useServices';

const getExportTexts = () => ({
  icon: 'document-text-outline',
  progressTitle: t`Exporting bites…`,
  failureTitle: t`Could not export`,
  cancellationTitle: t`Export cancelled`,
});

/** The CSV rows of Settings, with their dialog. */
const SpreadsheetActions = () => {
  const { exportService } = useServices();
  const { dialog, runTransfer, showSuccess } = useScreenTransferDialog();

  const handleExportBites = async () => {
    const result = await runTransfer(getExportTexts(), exportService.exportBites);
    if (result) {
      showSuccess(t`Bites exported`, describeExportResult(result));
    }
  };

  return (
    <>
      <ListCard>
        <ActionItem
          icon="document-text-outline"
          title={t`Export bites`}
          description={t`A CSV file for your spreadsheet`}
          onPress={handleExportBites}
        />
      </ListCard>
      {dialog && <TransferDialog {...dialog} />}
    </>
  );
};

export default SpreadsheetActions;
