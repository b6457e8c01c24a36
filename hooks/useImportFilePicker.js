import { t } from '@lingui/core/macro';
import { runCommand } from '../feedback/runCommand';
import { useServices } from './useServices';

/**
 * Returns a function that opens the system's file picker and starts to read the picked file.
 * @param {function} [onPicked] - Called unless the user cancels.
 */
export const useImportFilePicker = (onPicked) => {
  const { importService } = useServices();

  const pickFile = async () => {
    const pickedFile = await importService.pickFile();
    if (pickedFile !== null) {
      importService.openFile(pickedFile);
      onPicked?.();
    }
  };

  return () => runCommand(pickFile, t`Could not open that file`);
};
