import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { findCaptureTimeOffer } from '../../domain/captureTime';
import { getEpochMinute, MS_PER_MINUTE } from '../../domain/time';
import { formatDayAndTime } from '../../domain/timeFormats';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppButton from '../common/AppButton';

/**
 * Offers the time at which the picked photo was taken as the time of the bite, when that applies.
 * @param {object} form - From `useValidatedForm`.
 * @param {object} captureTime - From `useBitePhoto`.
 * @param {object} session
 */
const CaptureTimeOffer = ({ form, captureTime, session }) => {
  const { clockFormat } = useDisplayFormats();
  const [catchTime, lost] = useWatch({ control: form.control, name: ['catchTime', 'lost'] });
  const now = useCurrentTime(getEpochMinute) * MS_PER_MINUTE;
  const offeredTime = findCaptureTimeOffer(captureTime, { catchTime, session, now });
  if (offeredTime === null || lost) {
    return null;
  }
  const photoTime = formatDayAndTime(offeredTime, clockFormat);

  return (
    <AppButton
      title={t`Use the photo’s time: ${photoTime}`}
      icon="time-outline"
      variant="tonal"
      size="regular"
      onPress={() => form.changeValues({ catchTime: { ...offeredTime, isDateOnly: false } })}
    />
  );
};

export default CaptureTimeOffer;
