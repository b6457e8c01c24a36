import { isInsideSession, setClockReading } from './logTime';
import { MS_PER_MINUTE } from './time';
import { convertLocalMs, getPhoneTime, isInPhoneZone } from './zonedTime';

// A catch photo normally follows the take by this long at most.
const PHOTO_DELAY_MS = 15 * MS_PER_MINUTE;

/** Returns `captureTime` on the clock of `catchTime`. A camera without an offset shows that clock. */
const convertCaptureTime = ({ localMs, utcOffsetMin }, catchTime) => {
  if (utcOffsetMin === null) {
    return setClockReading(catchTime, localMs);
  }
  const { time } = convertLocalMs(localMs, utcOffsetMin);
  return isInPhoneZone(catchTime)
    ? getPhoneTime(time)
    : { time, utcOffsetMin: catchTime.utcOffsetMin };
};

/**
 * Returns the zoned time to offer in place of the log time `catchTime`, or null.
 * @param {object} captureTime - From `parseCaptureTime`.
 */
export const findCaptureTimeOffer = (captureTime, { catchTime, session, now }) => {
  const photoTime = convertCaptureTime(captureTime, catchTime);
  const isDifferent =
    catchTime.isDateOnly || Math.abs(photoTime.time - catchTime.time) > PHOTO_DELAY_MS;
  return isDifferent && isInsideSession(photoTime, session, now) ? photoTime : null;
};
