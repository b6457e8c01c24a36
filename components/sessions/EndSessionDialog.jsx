import { formatClockTime } from '../../domain/timeFormats';
import { getCatchTime } from '../../domain/zonedTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppDialog from '../overlays/AppDialog';

const describeDrafts = (drafts, clockFormat) => {
  const subject = drafts.length === 1 ? '1 bite is' : `${drafts.length} bites are`;
  const names = drafts.map(
    (draft) => `rod ${draft.rodNumber} at ${formatClockTime(getCatchTime(draft), clockFormat)}`,
  );
  return `${subject} unfinished: ${names.join(', ')}. Unfinished bites are discarded when the session ends.`;
};

/**
 * Asks before the session ends, and names its unfinished bites.
 * @param {object[]} drafts
 * @param {function} onConfirm
 * @param {function} onFinishDraft - Receives the earliest draft.
 * @param {function} onCancel
 */
const EndSessionDialog = ({ drafts, onConfirm, onFinishDraft, onCancel }) => {
  const { clockFormat } = useDisplayFormats();

  const { message, actions } =
    drafts.length === 0
      ? {
          message:
            'All timers stop and their reminders are cancelled. You can still edit bites afterwards.',
          actions: [{ title: 'End session', onPress: onConfirm }],
        }
      : {
          message: describeDrafts(drafts, clockFormat),
          actions: [
            { title: 'Finish bite', onPress: () => onFinishDraft(drafts[0]) },
            { title: 'Discard and end', variant: 'danger', onPress: onConfirm },
          ],
        };

  return (
    <AppDialog
      icon="flag-outline"
      title="End this session?"
      message={message}
      actions={[...actions, { title: 'Keep fishing', variant: 'neutral', onPress: onCancel }]}
      onDismiss={onCancel}
    />
  );
};

export default EndSessionDialog;
