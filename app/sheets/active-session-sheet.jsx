import { useAppStore } from '../../hooks/useAppStore';
import { SheetKind } from '../../hooks/useSessionSheet';
import RemindLaterSheet from './remind-later';
import SessionSheet from './session-sheet';

/**
 * Displays the open sheet of the active session. Other props go to `SessionSheet`.
 * @param {object} sheet - From `useSessionSheet`.
 * @param {function} onClose
 */
const ActiveSessionSheet = ({ sheet, onClose, ...sheetProps }) => {
  const rods = useAppStore((state) => state.rods);
  const drafts = useAppStore((state) => state.drafts);

  return sheet.kind === SheetKind.REMIND_LATER ? (
    <RemindLaterSheet rodId={sheet.rodId} rods={rods} onClose={onClose} />
  ) : (
    <SessionSheet sheet={sheet} rods={rods} drafts={drafts} onClose={onClose} {...sheetProps} />
  );
};

export default ActiveSessionSheet;
