import { useState } from 'react';
import { useServices } from './useServices';

export const SheetKind = Object.freeze({
  NEW_ROD: 'newRod',
  SAVED_ROD: 'savedRod',
  NEW_BITE: 'newBite',
  DRAFT_BITE: 'draftBite',
  SAVED_BITE: 'savedBite',
  NOTES: 'notes',
  REMIND_LATER: 'remindLater',
});

/** Returns the open sheet of `session`, or null, and functions that change it. */
export const useSessionSheet = (session) => {
  const { biteService } = useServices();
  const [sheet, setSheet] = useState(null);

  // A second tap, before the backdrop covers the screen, must not replace the opening sheet.
  const openSheet = (newSheet) => setSheet((currentSheet) => currentSheet ?? newSheet);

  const sheetActions = {
    addRod: () => openSheet({ kind: SheetKind.NEW_ROD }),
    editRod: (rod) => openSheet({ kind: SheetKind.SAVED_ROD, rod }),
    logBite: (rod) =>
      openSheet({ kind: SheetKind.NEW_BITE, bite: biteService.buildUnsavedBite(session, rod) }),
    finishDraft: (draft) => openSheet({ kind: SheetKind.DRAFT_BITE, bite: draft }),
    editBite: (bite) => openSheet({ kind: SheetKind.SAVED_BITE, bite }),
    editNotes: () => openSheet({ kind: SheetKind.NOTES }),
    remindLater: (rodId) => openSheet({ kind: SheetKind.REMIND_LATER, rodId }),
    closeSheet: () => setSheet(null),
  };

  return [sheet, sheetActions];
};
