import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { describeImportError } from '../domain/csv/importMessages';
import { runCommand } from '../feedback/runCommand';
import { showToast } from '../feedback/showToast';
import { useServices } from './useServices';

/**
 * Returns a function that opens the system's file picker and starts to read the picked file.
 * @param {function} [onPicked] - Called unless the user cancels.
 */
export const useImportFilePicker = (onPicked) => {
  const { importService } = useServices();
  const navigation = useNavigation();

  const openFile = async (pickedFile) => {
    const outcome = await importService.openFile(pickedFile);
    const isImportVisible = navigation.getState().routes.at(-1).name === 'Import';
    if (outcome?.error && !isImportVisible) {
      showToast({ variant: 'error', ...describeImportError(outcome.error) });
    }
  };

  const pickFile = async () => {
    const pickedFile = await importService.pickFile();
    if (pickedFile !== null) {
      openFile(pickedFile);
      onPicked?.();
    }
  };

  return () => runCommand(pickFile, t`Could not open that file`);
};
