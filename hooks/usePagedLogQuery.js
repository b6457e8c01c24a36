import { useInfiniteQuery } from '@tanstack/react-query';
import { useScreenQueryOptions } from './useLogQuery';
import { useServices } from './useServices';

const mergePages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

const getNextOffset = ({ items, matchCount }) => (items.length < matchCount ? items.length : null);

/**
 * A `useLogQuery` that loads a list in pages, and adds `hasNextPage`, `nextPageError` and
 * `loadNextPage`. Its data is the first page, with the `items` of every loaded page.
 * @param {Array} key
 * @param {function} queryPage - Receives the services and an offset, and resolves to `{ items }`.
 *   The first page also has `matchCount`, the length of the whole list.
 */
export const usePagedLogQuery = (key, queryPage) => {
  const services = useServices();
  const { data, error, isFetchNextPageError, isRefetching, refetch, fetchNextPage } =
    useInfiniteQuery(
      {
        ...useScreenQueryOptions(key),
        queryFn: ({ pageParam }) => queryPage(services, pageParam),
        initialPageParam: 0,
        getNextPageParam: (_lastPage, pages) => getNextOffset(mergePages({ pages })),
        select: mergePages,
      },
      services.queryClient,
    );
  const listError = isFetchNextPageError ? null : error;

  const loadNextPage = async () => {
    // A list requests a page only once, so a request during a reload waits for that reload.
    if (isRefetching) {
      await refetch({ cancelRefetch: false });
    }
    await fetchNextPage({ cancelRefetch: false });
  };

  return {
    data: listError ? undefined : data,
    error: listError,
    retry: () => refetch(),
    hasNextPage: data !== undefined && getNextOffset(data) !== null,
    nextPageError: isFetchNextPageError ? error : null,
    loadNextPage,
  };
};
