export const PhotoSource = Object.freeze({ CAMERA: 'camera', LIBRARY: 'library' });

export const MAX_PHOTO_SIDE_PX = 2048;

/** The outcome of adding a camera's original to the photo library. */
export const LibraryStatus = Object.freeze({
  SAVED: 'saved',
  SKIPPED: 'skipped',
  DENIED: 'denied',
  FAILED: 'failed',
});

/** What became of a photo during which Android closed the app. */
export const PendingPhotoStatus = Object.freeze({
  NONE: 'none',
  ATTACHED: 'attached',
  FAILED: 'failed',
});

const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const EXIF_OFFSET_PATTERN = /^([+-])(0\d|1[0-4]):([0-5]\d)$/;

const parseExifOffset = (text) => {
  const match = EXIF_OFFSET_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, sign, hours, minutes] = match;
  const magnitudeMin = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - magnitudeMin : magnitudeMin;
};

/**
 * Returns when a photo was taken as `{ localMs, utcOffsetMin }`, or null when its EXIF tags do not
 * say. `utcOffsetMin` is null without an offset tag, which the Android picker never reports.
 */
export const parseCaptureTime = (exif) => {
  const match = EXIF_TIME_PATTERN.exec(exif?.DateTimeOriginal);
  if (match === null) {
    return null;
  }
  const [, year, month, day, clockTime] = match;
  const localMs = Date.parse(`${year}-${month}-${day}T${clockTime}Z`);
  // A camera whose clock was never set writes zeros.
  return Number.isNaN(localMs)
    ? null
    : { localMs, utcOffsetMin: parseExifOffset(exif.OffsetTimeOriginal) };
};
