import { useLogQuery } from './useLogQuery';

/**
 * Fills SQLite's cache for a search in `order`, a CatchOrder, so that the first keystroke waits for
 * no storage. Call it once the first page is shown, which it would otherwise delay.
 */
export const useSearchPreload = (order) => {
  useLogQuery(['searchPreload', order], ({ catchService }) => catchService.preloadSearch(order));
};
