import { t } from '@lingui/core/macro';
import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';
import { getEpochMinute, MS_PER_DAY, MS_PER_MINUTE } from './time';
import { formatClockTime } from './timeFormats';
import { getPhoneTime } from './zonedTime';

// A time of day is text such as "07:00", on the phone's clock.

export const getTimeOfDay = (time) => lightFormat(time, 'HH:mm');

/** Returns when the clock next reads `timeOfDay`, at most 24 hours after `now`. */
export const getLeaveOutDeadline = (timeOfDay, now) => {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  const today = new Date(now).setHours(hours, minutes, 0, 0);
  const tomorrow = addDays(now, 1).setHours(hours, minutes, 0, 0);
  // The day on which DST ends has 25 hours.
  return Math.min(today > now ? today : tomorrow, getEpochMinute(now) * MS_PER_MINUTE + MS_PER_DAY);
};

/** Formats as "Today 23:30" or "Tomorrow 07:00". */
export const formatLeaveOutDeadline = (deadline, now, clockFormat) => {
  const clockTime = formatClockTime(getPhoneTime(deadline), clockFormat);
  return isSameDay(deadline, now) ? t`Today ${clockTime}` : t`Tomorrow ${clockTime}`;
};
