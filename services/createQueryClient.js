import { keepPreviousData, QueryCache, QueryClient } from '@tanstack/query-core';
import { reportError } from '../domain/errors';

/** Returns the client of the screens' queries. A new `revision` invalidates those keyed "log". */
export const createQueryClient = (store) => {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        refetchOnWindowFocus: false,
        // A form reads its initial values once, so it must not receive a cached result first.
        gcTime: 0,
        placeholderData: keepPreviousData,
      },
    },
  });

  store.subscribe(async (state, previousState) => {
    if (state.revision !== previousState.revision) {
      // Invalidation alone accepts the result of a first load that began before the change.
      await queryClient.cancelQueries({ queryKey: ['log'] });
      await queryClient.invalidateQueries({ queryKey: ['log'] });
    }
  });

  return queryClient;
};
