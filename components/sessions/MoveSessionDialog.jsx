import { t } from '@lingui/core/macro';
import { formatSessionDates } from '../../domain/sessions';
import { joinDetails } from '../../domain/text';
import { MS_PER_DAY } from '../../domain/time';
import { formatCalendarDate, formatClockTime } from '../../domain/timeFormats';
import { getStartTime } from '../../domain/zonedTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import ChangeItem from '../common/ChangeItem';
import AppDialog from '../overlays/AppDialog';

/**
 * Offers to move a session with its bites and casts.
 * @param {object} session - As it is stored.
 * @param {object} move - From `findSessionMove`.
 * @param {boolean} isOptional - The entered times are also valid without the move.
 * @param {function} onMove - Receives `move`.
 * @param {function} onSaveWithoutMove
 * @param {function} onCancel
 */
const MoveSessionDialog = ({ session, move, isOptional, onMove, onSaveWithoutMove, onCancel }) => {
  const { clockFormat } = useDisplayFormats();
  const isByWholeDays = move.shiftMs % MS_PER_DAY === 0;

  const formatPeriod = (details) =>
    joinDetails([
      details.endAt === null
        ? formatCalendarDate(getStartTime(details))
        : formatSessionDates(details),
      !isByWholeDays && formatClockTime(getStartTime(details), clockFormat),
    ]);

  const actions = [
    { title: t`Move session`, onPress: () => onMove(move) },
    isOptional && { title: t`Save without moving`, variant: 'tonal', onPress: onSaveWithoutMove },
    { title: t`Keep editing`, variant: 'neutral', onPress: onCancel },
  ];

  return (
    <AppDialog
      icon="calendar-outline"
      title={t`Move the whole session?`}
      message={
        isByWholeDays
          ? t`Its bites and casts move with it and keep their times of day.`
          : t`Its bites and casts move as far as its start does.`
      }
      actions={actions.filter(Boolean)}
      onDismiss={onCancel}
    >
      <ChangeItem previousText={formatPeriod(session)} newText={formatPeriod(move.details)} />
    </AppDialog>
  );
};

export default MoveSessionDialog;
