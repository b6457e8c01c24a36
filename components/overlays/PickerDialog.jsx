import { t } from '@lingui/core/macro';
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
      { title: t`Done`, onPress: onConfirm },
      { title: t`Cancel`, variant: 'neutral', onPress: onCancel },
    ]}
    onDismiss={onCancel}
  >
    {children}
  </AppDialog>
);

export default PickerDialog;
