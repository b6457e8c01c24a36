import { t } from '@lingui/core/macro';
import DeleteDialog from './DeleteDialog';

/**
 * Asks before a changed form closes.
 * @param {object} request - The `discardRequest` of `useDiscardGuard`.
 */
const DiscardChangesDialog = ({ request }) => (
  <DeleteDialog
    // iOS refuses a dialog while another modal is presented, and only a remount tries again.
    key={request.requestCount}
    title={t`Discard changes?`}
    message={t`What you entered hasn’t been saved.`}
    confirmTitle={t`Discard changes`}
    cancelTitle={t`Keep editing`}
    onConfirm={request.discardChanges}
    onCancel={request.keepEditing}
  />
);

export default DiscardChangesDialog;
