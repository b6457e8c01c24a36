const TIME_DIGIT_COUNT = 12;

/**
 * Returns a version 7 UUID: `time` in hexadecimal, then the rest of `randomUuid`, of version 4.
 * Such ids sort by time, so the rows of one season are adjacent in every index that starts with one.
 */
export const buildTimeOrderedId = (time, randomUuid) => {
  const timeDigits = time.toString(16).padStart(TIME_DIGIT_COUNT, '0');
  const prefix = `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7`;
  return prefix + randomUuid.slice(prefix.length);
};
