import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { createSessionTimeRules } from '../../domain/forms/sessionTimeRules';
import { getSessionLogTimes } from '../../domain/logTime';
import { formatEndMessage } from '../../domain/sessionEnd';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppDialog from '../overlays/AppDialog';
import EndTimeOptions from './EndTimeOptions';

const findEndError = ({ session, bites }, end, clockFormat) => {
  const times = getSessionLogTimes(session);
  return createSessionTimeRules(times, bites, clockFormat).findEndError({ ...times, end });
};

/**
 * Asks before the session ends, names its unfinished bites, and asks when a forgotten one ended.
 * @param {object} summary - The result of `getEndSummary`.
 * @param {function} onConfirm - Receives the chosen zoned time, or undefined when none was asked for.
 * @param {function} onFinishDraft - Receives the earliest draft.
 * @param {function} onCancel
 */
const EndSessionDialog = ({ summary, onConfirm, onFinishDraft, onCancel }) => {
  const { session, drafts, lastActivity, isForgotten } = summary;
  const { clockFormat } = useDisplayFormats();
  const message = useCurrentTime((now) => formatEndMessage(summary, now, clockFormat));
  const [end, setEnd] = useState();
  const errorText = end ? findEndError(summary, end, clockFormat) : null;

  const endButton = {
    disabled: isForgotten && (end === undefined || errorText !== null),
    onPress: () => onConfirm(end),
  };
  const actions =
    drafts.length === 0
      ? [{ title: t`End session`, ...endButton }]
      : [
          { title: t`Finish bite`, onPress: () => onFinishDraft(drafts[0]) },
          { title: t`Discard and end`, variant: 'danger', ...endButton },
        ];

  return (
    <AppDialog
      icon="flag-outline"
      title={t`End this session?`}
      message={message}
      actions={[...actions, { title: t`Keep fishing`, variant: 'neutral', onPress: onCancel }]}
      onDismiss={onCancel}
    >
      {isForgotten && (
        <EndTimeOptions
          session={session}
          lastActivity={lastActivity}
          end={end}
          errorText={errorText}
          onChange={setEnd}
        />
      )}
    </AppDialog>
  );
};

export default EndSessionDialog;
