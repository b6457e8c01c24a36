import AppDialog from './AppDialog';

/**
 * Frames a date or time picker on a platform whose picker has no dialog of its own.
 * @param {string} title
 * @param {function} onConfirm
 * @param {function} onCancel
 */
const PickerDialog = ({ title, onConfirm, onCancel, children }) => (
  <AppDialog
    title={title}
    actions={[
      { title: 'Done', onPress: onConfirm },
      { title: 'Cancel', variant: 'neutral', onPress: onCancel },
    ]}
    onDismiss={onCancel}
  >
    {children}
  </AppDialog>
);

export default PickerDialog;
