const SLICE_DURATION_MS = 30;
// Reading the clock for every item would cost more than many items do.
const ITEMS_PER_CHECK = 100;

/**
 * Returns the loops of one long task. They yield to the event loop between slices of work, so that
 * taps and countdowns go on, and they throw once `signal`, an AbortSignal, is aborted.
 */
export const createScheduler = (signal) => {
  let sliceStartAt = Date.now();

  const throwIfAborted = () => {
    if (signal.aborted) {
      throw new Error('Cannot continue the task: signal.aborted is true');
    }
  };

  const yieldIfDue = async () => {
    if (Date.now() - sliceStartAt >= SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartAt = Date.now();
    }
    throwIfAborted();
  };

  const forEachItem = async (items, handleItem) => {
    for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_CHECK) {
      items.slice(startIndex, startIndex + ITEMS_PER_CHECK).forEach((item) => handleItem(item));
      await yieldIfDue();
    }
  };

  /** Resolves to a Map from each result of `getKey(item)` to its items. */
  const groupItems = async (items, getKey) => {
    const itemsByKey = new Map();
    await forEachItem(items, (item) => {
      const key = getKey(item);
      if (!itemsByKey.has(key)) {
        itemsByKey.set(key, []);
      }
      itemsByKey.get(key).push(item);
    });
    return itemsByKey;
  };

  return { throwIfAborted, yieldIfDue, forEachItem, groupItems };
};
