import { useIsNarrowWindow } from './useIsNarrowWindow';

// A compact button's padding and icon, and the average character of its label.
const BUTTON_BASE_WIDTH = 30;
const CHARACTER_WIDTH = 7.7;

/**
 * Returns whether compact buttons with `labels` fit on one line with their icons.
 * @param {number} reservedWidth - The part of the window's width that these buttons cannot use.
 */
export const useHasRoomForIcons = (labels, reservedWidth) => {
  const width = labels.length * BUTTON_BASE_WIDTH + labels.join('').length * CHARACTER_WIDTH;
  return !useIsNarrowWindow(reservedWidth + width);
};
