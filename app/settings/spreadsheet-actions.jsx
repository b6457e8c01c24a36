import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ListCard from '../../components/common/ListCard';
import ActionItem from '../../components/settings/ActionItem';
import TransferDialog from '../../components/settings/TransferDialog';
import { describeExportResult } from '../../domain/csv/exportMessages';
import { describeImportStep } from '../../domain/csv/importMessages';
import { ImportStep } from '../../domain/csv/importSteps';
import { useImportFilePicker } from '../../hooks/useImportFilePicker';
import { useImportStore } from '../../hooks/useImportStore';
import { useScreenTransferDialog } from '../../hooks/useScreenTransferDialog';
import { useServices } from '../../hooks/useServices';
import ExportOptionsSheet from '../sheets/export-options';

const getExportTexts = () => ({
  icon: 'document-text-outline',
  progressTitle: t`Exporting bites…`,
  failureTitle: t`Could not export`,
  cancellationTitle: t`Export cancelled`,
});

/** The CSV rows of Settings, with the sheet and the dialog of the export. */
const SpreadsheetActions = () => {
  const navigation = useNavigation();
  const { exportService } = useServices();
  const { dialog, runTransfer, showSuccess } = useScreenTransferDialog();
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);
  const importStep = useImportStore((state) => state.step);
  const openImportScreen = () => navigation.navigate('Import');
  const pickImportFile = useImportFilePicker(openImportScreen);

  const handleExportBites = async (options) => {
    const result = await runTransfer(getExportTexts(), (onProgress) =>
      exportService.exportBites(options, onProgress),
    );
    if (result) {
      showSuccess(t`Bites exported`, describeExportResult(result));
    }
  };

  return (
    <>
      <ListCard>
        <ActionItem
          icon="enter-outline"
          title={t`Import bites`}
          description={describeImportStep(importStep)}
          onPress={importStep === ImportStep.IDLE ? pickImportFile : openImportScreen}
        />
        <ActionItem
          icon="document-text-outline"
          title={t`Export bites`}
          description={t`A CSV file for your spreadsheet`}
          onPress={() => setIsExportSheetOpen(true)}
        />
      </ListCard>
      {isExportSheetOpen && (
        <ExportOptionsSheet
          onExport={handleExportBites}
          onClose={() => setIsExportSheetOpen(false)}
        />
      )}
      {dialog && <TransferDialog {...dialog} />}
    </>
  );
};

export default SpreadsheetActions;
