import { t } from '@lingui/core/macro';
import { getElapsedMinutes } from '../../domain/time';
import { formatClockTime, formatMinutes } from '../../domain/timeFormats';
import { TimerState } from '../../domain/timer';
import { getPhoneTime } from '../../domain/zonedTime';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import Badge from '../common/Badge';

const DueBadge = ({ endsAt }) => {
  const overdueMinutes = useCurrentTime((now) => getElapsedMinutes(endsAt, now));
  const detail = overdueMinutes > 0 ? `· ${formatMinutes(overdueMinutes)}` : null;

  return <Badge variant="warning" label={t`Recast due`} detail={detail} />;
};

/**
 * Displays the state of a timer, with the time that it is due or how long it is overdue.
 * @param {object} rod
 * @param {string} timerState
 */
const TimerBadge = ({ rod, timerState }) => {
  const { clockFormat } = useDisplayFormats();

  switch (timerState) {
    case TimerState.RUNNING:
      return (
        <Badge
          variant="success"
          label={t({ message: 'Running', context: 'timer state' })}
          detailIcon={rod.notificationId ? 'notifications-outline' : 'notifications-off-outline'}
          detail={formatClockTime(getPhoneTime(rod.endsAt), clockFormat)}
        />
      );
    case TimerState.PAUSED:
      return <Badge variant="primary" label={t({ message: 'Paused', context: 'timer state' })} />;
    case TimerState.DUE:
      return <DueBadge endsAt={rod.endsAt} />;
    default:
      return <Badge label={t({ message: 'Idle', context: 'timer state' })} />;
  }
};

export default TimerBadge;
