import { EMPTY_FILTERS, HISTORY_PAGE_SIZE, HistoryView } from '../domain/history';
import { usePagedLogQuery } from './usePagedLogQuery';

const querySessionPage = async ({ historyService, biteService }, request, offset) => {
  const items = await historyService.listSessions(request, { limit: HISTORY_PAGE_SIZE, offset });
  if (offset > 0) {
    return { items };
  }
  const isDetailed = request.view === HistoryView.DETAILED;
  const [matchCount, totalCount, personalBestIds] = await Promise.all([
    historyService.countSessions(request),
    historyService.countSessions({ ...request, filters: EMPTY_FILTERS }),
    isDetailed ? biteService.listPersonalBestIds(request.weightUnit) : [],
  ]);
  return { request, items, matchCount, totalCount, personalBestIds };
};

/**
 * Queries History in pages. The data is `{ request, items, matchCount, totalCount }`, for the
 * latest completed request, and `personalBestIds`, which only the detailed view needs.
 * @param {{filters, weightUnit, sort, view}} request
 */
export const useSessionPages = (request) =>
  usePagedLogQuery(['history', request], (services, offset) =>
    querySessionPage(services, request, offset),
  );
