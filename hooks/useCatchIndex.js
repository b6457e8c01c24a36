import { useState } from 'react';

/** Returns the index of `biteId` in `catches`, or the valid index nearest to `fallbackIndex`. */
const findCatchIndex = (catches, biteId, fallbackIndex) => {
  const index = catches.findIndex((bite) => bite.id === biteId);
  return index === -1 ? Math.min(fallbackIndex, catches.length - 1) : index;
};

/**
 * Returns `[index, setIndex]` for the non-empty `catches`, starting at `initialBiteId`. The index
 * follows its catch when an edit reorders the list. It can exceed `catches` while a page loads.
 */
export const useCatchIndex = (catches, initialBiteId) => {
  const [index, setIndex] = useState(() => findCatchIndex(catches, initialBiteId, 0));
  const [previousCatches, setPreviousCatches] = useState(catches);

  if (catches === previousCatches) {
    return [index, setIndex];
  }
  const newIndex = findCatchIndex(catches, previousCatches[index]?.id, index);
  setPreviousCatches(catches);
  setIndex(newIndex);
  return [newIndex, setIndex];
};
