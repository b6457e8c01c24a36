import { useState } from 'react';

/**
 * Holds the state of a `DiscardChangesDialog`, which takes `dialogKey` as its key. A tap on a reminder
 * can open it while a picker or another dialog is presented. iOS refuses that, and React Native does
 * not retry, so every `openDialog` changes the key.
 */
export const useDiscardDialog = () => {
  const [requestCount, setRequestCount] = useState(0);

  return {
    isDialogOpen: requestCount > 0,
    dialogKey: requestCount,
    openDialog: () => setRequestCount((count) => count + 1),
    closeDialog: () => setRequestCount(0),
  };
};
