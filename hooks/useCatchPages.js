import { usePagedLogQuery } from './usePagedLogQuery';

/**
 * Queries a `list` of `catchService.listCatches` in pages. The data is `{ list, items, matchCount }`
 * for the latest completed list.
 */
export const useCatchPages = (list) =>
  usePagedLogQuery(['catches', list], async ({ catchService }, offset) => ({
    list,
    ...(await catchService.listCatches(list, offset)),
  }));
