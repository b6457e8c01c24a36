import { listSessionCatches, listSingleCatch, searchCatches } from '../database/catches';
import { CATCH_PAGE_SIZE, CatchFilter, CatchListType } from '../domain/catches';

const buildOnlyPage = (items) => ({ items, matchCount: items.length });

/** Queries for Catches and the catch viewer. */
export const createCatchService = ({ database }) => ({
  /**
   * Returns `{ items, matchCount }`: the page that starts at `offset`, and the length of the list.
   * @param {object} list - `{ type, search, firstPageSize }` for SEARCH, the only type with more
   *   than one page, and `{ type, biteId }` for any other CatchListType.
   */
  async listCatches({ type, biteId, search, firstPageSize = CATCH_PAGE_SIZE }, offset) {
    switch (type) {
      case CatchListType.SEARCH:
        return searchCatches(database, search, {
          limit: offset === 0 ? firstPageSize : CATCH_PAGE_SIZE,
          offset,
        });
      case CatchListType.BITE_LOG:
        return buildOnlyPage(await listSessionCatches(database, biteId, CatchFilter.ALL_BITES));
      case CatchListType.PHOTO_STRIP:
        return buildOnlyPage(await listSessionCatches(database, biteId, CatchFilter.WITH_PHOTO));
      default:
        return buildOnlyPage(await listSingleCatch(database, biteId));
    }
  },
});
