import { useFormQuery } from './useLogQuery';

/**
 * Returns `{ baits, hooks, spots, swims }`, or undefined until they have loaded. Spots and swims are
 * those of `location`.
 */
export const useSetupSuggestions = (location) =>
  useFormQuery(['setupSuggestions', location], async ({ suggestionService }) => ({
    ...(await suggestionService.listBaitsAndHooks()),
    ...(await suggestionService.listSpotsAndSwims(location)),
  })).data;
