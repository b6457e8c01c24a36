import AppDialog from './AppDialog';

/**
 * Asks before something is deleted or discarded.
 * @param {string} title
 * @param {string} message
 * @param {string} confirmTitle
 * @param {string} cancelTitle
 * @param {function} onConfirm
 * @param {function} onCancel
 */
const DeleteDialog = ({ title, message, confirmTitle, cancelTitle, onConfirm, onCancel }) => (
  <AppDialog
    icon="trash-outline"
    variant="danger"
    title={title}
    message={message}
    actions={[
      { title: confirmTitle, variant: 'danger', onPress: onConfirm },
      { title: cancelTitle, variant: 'neutral', onPress: onCancel },
    ]}
    onDismiss={onCancel}
  />
);

export default DeleteDialog;
