import { useIsFocused, useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

/**
 * Returns the options of a query that runs only while its screen is visible. Its key includes the
 * screen, so that no other screen starts with the outdated result of a hidden one.
 */
export const useScreenQueryOptions = (key) => ({
  queryKey: ['log', useRoute().key, ...key],
  enabled: useIsFocused(),
});

const useServiceQuery = (runQuery, options) => {
  const services = useServices();
  const { data, error, refetch } = useQuery(
    { queryFn: () => services.readCommitted(() => runQuery(services)), ...options },
    services.queryClient,
  );
  // After a failed reload, the earlier data would show outdated figures.
  return { data: error ? undefined : data, error, retry: () => refetch() };
};

/**
 * Runs `runQuery(services)`, and again when `key` or the log changes, but never while the screen is
 * hidden. Returns `{ data, error, retry }`. `data` is undefined until the first result, and keeps
 * the previous result while the next one loads.
 * @param {Array} key - A name, followed by every value that `runQuery` depends on.
 * @param {object} [options] - Further options of `useQuery`.
 */
export const useLogQuery = (key, runQuery, options) =>
  useServiceQuery(runQuery, { ...useScreenQueryOptions(key), ...options });

/** A `useLogQuery` that ignores changes to the log, so that saving a form reloads nothing in it. */
export const useFormQuery = (key, runQuery) =>
  useServiceQuery(runQuery, { queryKey: ['form', ...key] });
