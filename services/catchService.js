import {
  countMatchingCatches,
  listMatchingCatches,
  listSessionCatches,
  listSingleCatch,
  scanSearchKeys,
} from '../database/catches';
import { CATCH_PAGE_SIZE, CatchFilter, CatchListType } from '../domain/catches';

const buildOnlyPage = (items) => ({ items, matchCount: items.length });

/** Queries for Catches and the catch viewer. */
export const createCatchService = ({ database }) => {
  const searchFirstPage = async ({ search, firstPageSize = CATCH_PAGE_SIZE }) => {
    const items = await listMatchingCatches(database, search, { limit: firstPageSize, offset: 0 });
    return items.length < firstPageSize
      ? buildOnlyPage(items)
      : { items, matchCount: await countMatchingCatches(database, search) };
  };

  const searchNextPage = async ({ search }, offset) => ({
    items: await listMatchingCatches(database, search, { limit: CATCH_PAGE_SIZE, offset }),
  });

  return {
    /**
     * Returns `{ items }`, the page that starts at `offset`. The first page also has `matchCount`.
     * @param {object} list - `{ type, search, firstPageSize }` for SEARCH, the only type with more
     *   than one page, and `{ type, biteId }` for any other CatchListType.
     */
    async listCatches(list, offset) {
      const { type, biteId } = list;
      switch (type) {
        case CatchListType.SEARCH:
          return offset === 0 ? searchFirstPage(list) : searchNextPage(list, offset);
        case CatchListType.BITE_LOG:
          return buildOnlyPage(await listSessionCatches(database, biteId, CatchFilter.ALL_BITES));
        case CatchListType.PHOTO_STRIP:
          return buildOnlyPage(await listSessionCatches(database, biteId, CatchFilter.WITH_PHOTO));
        default:
          return buildOnlyPage(await listSingleCatch(database, biteId));
      }
    },

    preloadSearch: (order) => scanSearchKeys(database, order),
  };
};
