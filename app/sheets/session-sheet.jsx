import { getDeleteDisabledReason } from '../../domain/rods';
import { SheetKind } from '../../hooks/useSessionSheet';
import BiteFormSheet from './bite-form';
import NotesFormSheet from './notes-form';
import RodFormSheet from './rod-form';

/**
 * Displays the sheet that `useSessionSheet` has opened.
 * @param {object} sheet
 * @param {object} session
 * @param {object[]} rods
 * @param {object[]} [bites] - Undefined while loading.
 * @param {object[]} [casts] - Required for a completed session.
 * @param {object[]} [drafts]
 * @param {function} onClose
 */
const SessionSheet = ({ sheet, session, rods, bites, casts, drafts = [], onClose }) => {
  const sharedProps = { session, rods, onClose };

  switch (sheet.kind) {
    case SheetKind.NOTES:
      return <NotesFormSheet session={session} onClose={onClose} />;
    case SheetKind.NEW_ROD:
      return <RodFormSheet {...sharedProps} />;
    case SheetKind.SAVED_ROD:
      return (
        <RodFormSheet
          rod={sheet.rod}
          bites={bites}
          casts={casts}
          deleteDisabledReason={getDeleteDisabledReason(sheet.rod, bites, drafts)}
          {...sharedProps}
        />
      );
    default:
      return <BiteFormSheet kind={sheet.kind} bite={sheet.bite} {...sharedProps} />;
  }
};

export default SessionSheet;
