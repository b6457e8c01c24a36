import { useCallback, useRef, useState } from 'react';
import { EMPTY_FILTERS, HISTORY_PAGE_SIZE } from '../domain/history';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

/**
 * Queries History in pages. Returns the result of `useDatabaseQuery` with `hasNextPage`,
 * `nextPageError` and `loadNextPage`. Its data is
 * `{ request, counts: { matchCount, totalCount }, sessions }`, for the latest completed request.
 * @param {{filters, weightUnit, sort, view}} request - A memoized object.
 */
export const useSessionPages = (request) => {
  const { historyService } = useServices();
  const loadedRangeRef = useRef(null);
  const [extension, setExtension] = useState(null);

  const queryFirstRows = useCallback(async () => {
    // After an edit, reloading as many rows as the list had keeps its scroll position.
    const loadedRange = loadedRangeRef.current;
    const limit = loadedRange?.request === request ? loadedRange.rowCount : HISTORY_PAGE_SIZE;
    const [sessions, matchCount, totalCount] = await Promise.all([
      historyService.listSessions(request, { limit, offset: 0 }),
      historyService.countSessions(request),
      historyService.countSessions({ ...request, filters: EMPTY_FILTERS }),
    ]);
    return { request, counts: { matchCount, totalCount }, sessions };
  }, [historyService, request]);
  const query = useDatabaseQuery(queryFirstRows);

  // Appended pages apply only to the query result that they extend.
  const isExtended = extension !== null && extension.baseData === query.data;
  const data = isExtended ? extension.data : query.data;

  const loadNextPage = async () => {
    const offset = data.sessions.length;
    try {
      const page = await historyService.listSessions(data.request, {
        limit: HISTORY_PAGE_SIZE,
        offset,
      });
      loadedRangeRef.current = { request: data.request, rowCount: offset + HISTORY_PAGE_SIZE };
      setExtension({
        baseData: query.data,
        data: { ...data, sessions: [...data.sessions, ...page] },
      });
    } catch (error) {
      setExtension({ baseData: query.data, data, error });
    }
  };

  const hasNextPage = data !== undefined && data.sessions.length < data.counts.matchCount;
  const nextPageError = isExtended ? extension.error : undefined;

  return { ...query, data, hasNextPage, nextPageError, loadNextPage };
};
