import {
  countMatchingCatches,
  listMatchingCatches,
  listSessionCatches,
  listSingleCatch,
} from '../database/catches';
import { CATCH_PAGE_SIZE, CatchFilter, CatchListType } from '../domain/catches';

const buildCompletePage = (items) => ({ items, matchCount: items.length });

/** Queries for Catches and the catch viewer. */
export const createCatchService = ({ database }) => {
  const searchCatches = async ({ search, firstPageSize = CATCH_PAGE_SIZE }, offset) => {
    const limit = offset === 0 ? firstPageSize : CATCH_PAGE_SIZE;
    const items = await listMatchingCatches(database, search, { limit, offset });
    if (offset > 0) {
      return { items };
    }
    // A short page has already scanned the whole index, which counting would repeat.
    return items.length < limit
      ? buildCompletePage(items)
      : { items, matchCount: await countMatchingCatches(database, search) };
  };

  return {
    /**
     * Returns `{ items }` from `offset` on. The first page also has `matchCount`.
     * @param {object} list - `{ type, search, firstPageSize }` for SEARCH, the only type with more
     *   than one page, and `{ type, biteId }` for any other CatchListType.
     */
    async listCatches(list, offset) {
      const { type, biteId } = list;
      switch (type) {
        case CatchListType.SEARCH:
          return searchCatches(list, offset);
        case CatchListType.BITE_LOG:
          return buildCompletePage(
            await listSessionCatches(database, biteId, CatchFilter.ALL_BITES),
          );
        case CatchListType.PHOTO_STRIP:
          return buildCompletePage(
            await listSessionCatches(database, biteId, CatchFilter.WITH_PHOTO),
          );
        default:
          return buildCompletePage(await listSingleCatch(database, biteId));
      }
    },
  };
};
