import { usePreventRemove } from '@react-navigation/native';
import { useTransferDialog } from './useTransferDialog';

/** Returns `useTransferDialog` for a stack screen, which stays open while the dialog shows. */
export const useScreenTransferDialog = () => {
  const transfer = useTransferDialog();

  // A tap on a reminder would otherwise close the screen, and hide the outcome with it.
  usePreventRemove(transfer.dialog !== null, () => {});

  return transfer;
};
