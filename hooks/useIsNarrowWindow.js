import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns whether the window is narrower than `minWidth`, scaled by the text size. */
export const useIsNarrowWindow = (minWidth = MIN_REGULAR_WIDTH) => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
};
