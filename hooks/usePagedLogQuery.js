import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useScreenQueryOptions } from './useLogQuery';
import { useServices } from './useServices';

const mergePages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

const getNextOffset = ({ items, matchCount }) => (items.length < matchCount ? items.length : null);

/**
 * A `useLogQuery` that loads a list in pages, and adds `hasNextPage`, `nextPageError` and
 * `requestNextPage`. Its data is the first page, with the `items` of every loaded page.
 * @param {Array} key
 * @param {function} queryPage - Receives the services and an offset, and resolves to `{ items }`.
 *   The first page also has `matchCount`, the length of the whole list.
 */
export const usePagedLogQuery = (key, queryPage) => {
  const services = useServices();
  const screenOptions = useScreenQueryOptions(key);
  const { data, error, isFetching, isFetchNextPageError, refetch, fetchNextPage } =
    useInfiniteQuery(
      {
        ...screenOptions,
        queryFn: ({ pageParam }) => services.readCommitted(() => queryPage(services, pageParam)),
        initialPageParam: 0,
        getNextPageParam: (_lastPage, pages) => getNextOffset(mergePages({ pages })),
        select: mergePages,
      },
      services.queryClient,
    );
  const listError = isFetchNextPageError ? null : error;
  const nextOffset = data ? getNextOffset(data) : null;
  const hasNextPage = nextOffset !== null;

  // FlatList reports its end once for each content height. A request therefore stays in effect when
  // a reload cancels it, or when a new key returns the list to the same length.
  const [requestedOffset, setRequestedOffset] = useState(null);
  const isNextPageRequested = hasNextPage && nextOffset === requestedOffset;
  const canFetch = screenOptions.enabled && !isFetching && !error;

  useEffect(() => {
    if (isNextPageRequested && canFetch) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [isNextPageRequested, canFetch, nextOffset, fetchNextPage]);

  return {
    data: listError ? undefined : data,
    error: listError,
    retry: () => (isFetchNextPageError ? fetchNextPage() : refetch()),
    hasNextPage,
    nextPageError: isFetchNextPageError ? error : null,
    requestNextPage: () => setRequestedOffset(nextOffset),
  };
};
