import DeleteDialog from './DeleteDialog';

/**
 * Asks before a changed form closes.
 * @param {function} onConfirm
 * @param {function} onCancel
 */
const DiscardChangesDialog = ({ onConfirm, onCancel }) => (
  <DeleteDialog
    title="Discard changes?"
    message="What you entered hasn’t been saved."
    confirmTitle="Discard changes"
    cancelTitle="Keep editing"
    onConfirm={onConfirm}
    onCancel={onCancel}
  />
);

export default DiscardChangesDialog;
