import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';
import ImportProgress from '../../components/csv/ImportProgress';
import BackHeader from '../../components/layout/BackHeader';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import { describeImportError, describeImportResult } from '../../domain/csv/importMessages';
import { ImportStep } from '../../domain/csv/importSteps';
import { playSuccessHaptic } from '../../feedback/playHaptics';
import { runCommand } from '../../feedback/runCommand';
import { showToast } from '../../feedback/showToast';
import { useImportFilePicker } from '../../hooks/useImportFilePicker';
import { useImportStore } from '../../hooks/useImportStore';
import { useServices } from '../../hooks/useServices';
import ColumnsStep from './columns-step';
import PreviewStep from './preview-step';
import ResultStep from './result-step';

/** Tells the user how `importBites` ended, wherever they are in the app by then. */
const announceOutcome = ({ step, plan, error }, navigation) => {
  const isScreenVisible = navigation.isFocused();
  if (step === ImportStep.RESULT) {
    const title = describeImportResult(plan.summary);
    playSuccessHaptic();
    if (isScreenVisible) {
      AccessibilityInfo.announceForAccessibility(title);
    } else {
      showToast({ variant: 'success', title, message: t`You can undo it in Settings.` });
    }
  } else if (error === null) {
    showToast({ variant: 'info', title: t`Import cancelled` });
  } else if (!isScreenVisible) {
    showToast({ variant: 'error', ...describeImportError(error) });
  }
};

/** Displays the current step of the import. Leaving the screen does not end the import. */
const ImportScreen = ({ navigation }) => {
  const { importService } = useServices();
  const step = useImportStore((state) => state.step);
  const error = useImportStore((state) => state.error);
  const pickFile = useImportFilePicker();
  const isFocused = useIsFocused();
  const isPreview = step === ImportStep.PREVIEW;
  const isClosed = step === ImportStep.IDLE && error === null;

  useEffect(() => {
    if (isClosed && isFocused) {
      navigation.goBack();
    }
  }, [isClosed, isFocused, navigation]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const returnsToColumns = isPreview && navigation.isFocused();
      if (returnsToColumns) {
        importService.returnToColumns();
      }
      return returnsToColumns;
    });
    return () => subscription.remove();
  }, [importService, isPreview, navigation]);

  // Copying the file cannot be interrupted, so the screen does not wait for the step to end.
  const cancelReading = () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    importService.cancelStep();
  };

  const handleImportBites = async () => {
    const outcome = await importService.importBites();
    if (outcome !== null) {
      announceOutcome(outcome, navigation);
    }
  };

  const undoImport = async () => {
    await importService.undoImport();
    showToast({ variant: 'success', title: t`Import undone` });
  };

  const showRejections = () => navigation.navigate('RejectedRows');

  const renderError = () => {
    const actions = {
      [ImportStep.IDLE]: { title: t`Choose another file`, onPress: pickFile },
      [ImportStep.COLUMNS]: { title: t`Try again`, onPress: importService.returnToColumns },
      [ImportStep.PREVIEW]: { title: t`Try again`, onPress: handleImportBites },
    };
    return <EmptyState isError {...describeImportError(error)} action={actions[step]} />;
  };

  const renderStep = () => {
    switch (step) {
      case ImportStep.READING:
        return <ImportProgress title={t`Reading the file…`} onCancel={cancelReading} />;
      case ImportStep.COLUMNS:
        return <ColumnsStep onCancel={importService.closeImport} />;
      case ImportStep.PLANNING:
        return <ImportProgress title={t`Checking the rows…`} onCancel={importService.cancelStep} />;
      case ImportStep.PREVIEW:
        return (
          <PreviewStep
            onImport={handleImportBites}
            onShowRejections={showRejections}
            onClose={importService.closeImport}
          />
        );
      case ImportStep.WRITING:
        return (
          <ImportProgress
            title={t`Importing bites…`}
            hasProgressBar
            onCancel={importService.cancelStep}
          />
        );
      case ImportStep.RESULT:
        return (
          <ResultStep
            onUndo={() => runCommand(undoImport, t`Could not undo the import`)}
            onShowRejections={showRejections}
            onClose={importService.closeImport}
          />
        );
      default:
        return null;
    }
  };

  return (
    <Screen>
      <BackHeader
        title={isPreview ? t`Check and import` : t`Import bites`}
        onBack={isPreview ? importService.returnToColumns : navigation.goBack}
      />
      {error === null ? renderStep() : renderError()}
    </Screen>
  );
};

export default ImportScreen;
