import { EMPTY_FILTERS, HISTORY_PAGE_SIZE } from '../domain/history';
import { usePagedLogQuery } from './usePagedLogQuery';

const querySessionPage = async (historyService, request, offset) => {
  const items = await historyService.listSessions(request, { limit: HISTORY_PAGE_SIZE, offset });
  if (offset > 0) {
    return { items };
  }
  const [matchCount, totalCount] = await Promise.all([
    historyService.countSessions(request),
    historyService.countSessions({ ...request, filters: EMPTY_FILTERS }),
  ]);
  return { request, items, matchCount, totalCount };
};

/**
 * Queries History in pages. The data is `{ request, items, matchCount, totalCount }`, for the
 * latest completed request.
 * @param {{filters, weightUnit, sort, view}} request
 */
export const useSessionPages = (request) =>
  usePagedLogQuery(['history', request], ({ historyService }, offset) =>
    querySessionPage(historyService, request, offset),
  );
