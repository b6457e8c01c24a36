// A tap often opens, closes or moves something, so the second tap of a double tap reaches a control
// that the user has not seen yet. Every control asks this module whether to ignore a tap.

export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

let previousTap = null;
let intervalTimeoutId = null;
const intervalListeners = new Set();

/** Returns whether a tap now would be the second of a double tap, wherever it lands. */
export const isWithinDoubleTapInterval = () => intervalTimeoutId !== null;

/** Calls `listener` when that interval starts or ends. Returns a function that unsubscribes. */
export const subscribeToDoubleTapInterval = (listener) => {
  intervalListeners.add(listener);
  return () => intervalListeners.delete(listener);
};

const setIntervalTimeoutId = (timeoutId) => {
  clearTimeout(intervalTimeoutId);
  intervalTimeoutId = timeoutId;
  intervalListeners.forEach((listener) => listener());
};

const isStrayTap = ({ x, y, control, name, timestamp }) =>
  previousTap !== null &&
  Math.abs(timestamp - previousTap.timestamp) < DOUBLE_TAP_INTERVAL_MS &&
  Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_RADIUS &&
  (control !== previousTap.control || name !== previousTap.name);

/**
 * Records a press `event` on the control with the accessible `name`. Returns false when it is the
 * second tap of a double tap whose first tap was on another control, or on this one under another name.
 */
export const acceptTap = (event, name) => {
  // A screen reader activates a control without a touch.
  if (event?.nativeEvent.pageX === undefined) {
    return true;
  }
  // Unlike the clock, the timestamp of a touch excludes the time that it waited for a render.
  const { pageX, pageY, timestamp = Date.now() } = event.nativeEvent;
  const tap = {
    x: pageX,
    y: pageY,
    control: event.currentTarget,
    name,
    timestamp,
  };
  if (isStrayTap(tap)) {
    return false;
  }
  previousTap = tap;
  setIntervalTimeoutId(setTimeout(() => setIntervalTimeoutId(null), DOUBLE_TAP_INTERVAL_MS));
  return true;
};
