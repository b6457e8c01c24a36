import DeleteDialog from './DeleteDialog';

/**
 * Asks before a changed form closes.
 * @param {object} request - The `discardRequest` of `useDiscardGuard`.
 */
const DiscardChangesDialog = ({ request }) => (
  <DeleteDialog
    // iOS refuses a dialog while another modal is presented, and only a remount tries again.
    key={request.requestCount}
    title="Discard changes?"
    message="What you entered hasn’t been saved."
    confirmTitle="Discard changes"
    cancelTitle="Keep editing"
    onConfirm={request.discardChanges}
    onCancel={request.keepEditing}
  />
);

export default DiscardChangesDialog;
