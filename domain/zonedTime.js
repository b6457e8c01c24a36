import { UTCDateMini } from '@date-fns/utc';
import { lightFormat } from 'date-fns/lightFormat';
import { getEpochMinute, MS_PER_MINUTE } from './time';

// A zoned time is `{ time, utcOffsetMin }`: an instant, and the UTC offset of the clock at the lake.
// It reads the same wherever the phone is later. A calendar date is text such as "2026-10-09".

/** Returns the phone's UTC offset at `time`, in minutes east of Greenwich. */
export const getPhoneOffset = (time) => 0 - Math.round(new Date(time).getTimezoneOffset());

/** Returns `time` as a zoned time in the phone's zone. */
export const getPhoneTime = (time) => ({ time, utcOffsetMin: getPhoneOffset(time) });

export const getCatchTime = (bite) => ({ time: bite.caughtAt, utcOffsetMin: bite.utcOffsetMin });

export const getStartTime = (session) => ({
  time: session.startAt,
  utcOffsetMin: session.startOffsetMin,
});

/** Returns the zoned end of `session`, or null while it is active. */
export const getEndTime = (session) =>
  session.endAt === null ? null : { time: session.endAt, utcOffsetMin: session.endOffsetMin };

/** Returns the latest of `zonedTimes`. A tie goes to the first. */
export const getLatestTime = (zonedTimes) =>
  zonedTimes.reduce((latest, zonedTime) => (zonedTime.time > latest.time ? zonedTime : latest));

/** Returns the clock reading as epoch milliseconds in UTC, the value of a `local_*` column. */
export const getLocalMs = ({ time, utcOffsetMin }) => time + utcOffsetMin * MS_PER_MINUTE;

/** Returns a Date whose getters, and therefore date-fns, yield the clock reading at the lake. */
export const getLocalDate = (zonedTime) => new UTCDateMini(getLocalMs(zonedTime));

export const getCalendarDate = (zonedTime) => lightFormat(getLocalDate(zonedTime), 'yyyy-MM-dd');

/** Returns the zoned time at which a clock with `utcOffsetMin` reads `localMs`. */
export const convertLocalMs = (localMs, utcOffsetMin) => ({
  time: localMs - utcOffsetMin * MS_PER_MINUTE,
  utcOffsetMin,
});

/** Returns the zoned time at which the phone's clock reads `localMs`. */
export const convertPhoneLocalMs = (localMs) => {
  // The offset at `localMs` itself can be that of the other side of a DST change.
  const estimate = convertLocalMs(localMs, getPhoneOffset(localMs));
  return convertLocalMs(localMs, getPhoneOffset(estimate.time));
};

/** Returns the clock reading at noon on `calendarDate`, which stands for an unknown time of day. */
export const getNoonLocalMs = (calendarDate) => Date.parse(`${calendarDate}T12:00:00Z`);

export const isInPhoneZone = ({ time, utcOffsetMin }) => utcOffsetMin === getPhoneOffset(time);

/** Returns the instant that makes a system picker, which uses the phone's zone, show `zonedTime`. */
export const getPickerTime = (zonedTime) =>
  isInPhoneZone(zonedTime) ? zonedTime.time : convertPhoneLocalMs(getLocalMs(zonedTime)).time;

/**
 * Returns the zoned time after a picker that showed `zonedTime` reports `pickerTime`. An unchanged
 * selection keeps its seconds and its side of a repeated DST hour. A time from another zone keeps
 * its offset.
 */
export const applyPickedTime = (zonedTime, pickerTime) => {
  const pickedTime = getPhoneTime(getEpochMinute(pickerTime) * MS_PER_MINUTE);
  if (getEpochMinute(getLocalMs(pickedTime)) === getEpochMinute(getLocalMs(zonedTime))) {
    return zonedTime;
  }
  return isInPhoneZone(zonedTime)
    ? pickedTime
    : convertLocalMs(getLocalMs(pickedTime), zonedTime.utcOffsetMin);
};
