import { useIsNarrowWindow } from './useIsNarrowWindow';

// No phone is this narrow at 100% text size. A 390 pt window is at 140%.
const MIN_SCALED_WIDTH = 280;

/** Returns whether the text is so large that a screen's main action can leave the viewport. */
export const useHasLargeText = () => useIsNarrowWindow(MIN_SCALED_WIDTH);
