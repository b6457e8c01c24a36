import { useDisplayFormats } from './useDisplayFormats';
import { useLogQuery } from './useLogQuery';

const NO_IDS = [];

/** Returns the bite id of each species' personal best. It is empty until the query has loaded. */
export const usePersonalBestIds = () => {
  const { weightUnit } = useDisplayFormats();
  const query = useLogQuery(['personalBestIds', weightUnit], ({ biteService }) =>
    biteService.listPersonalBestIds(weightUnit),
  );
  return query.data ?? NO_IDS;
};
