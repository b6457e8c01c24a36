// Registers mocks of the Android date and time dialog modules. Import it before the adapter.
import { NativeModules } from 'react-native';

const createDialogModule = () => ({
  // A dialog stays open until a test supplies its result.
  open: jest.fn(() => new Promise(() => {})),
  dismiss: jest.fn(),
});

Object.assign(NativeModules, {
  RNCDatePicker: createDialogModule(),
  RNCTimePicker: createDialogModule(),
  RNCMaterialDatePicker: createDialogModule(),
  RNCMaterialTimePicker: createDialogModule(),
});
