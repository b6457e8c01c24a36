import {
  countMatchingCatches,
  listCatchesByRowId,
  listMatchingRowIds,
  listSessionCatches,
  listSingleCatch,
  readSearchVocabulary,
} from '../database/catches';
import { CATCH_PAGE_SIZE, CatchFilter, CatchListType, hasUnknownWord } from '../domain/catches';

// With fewer matches, one index scan yields the first page and the count. With more, that scan ends
// early, and counting is cheaper than collecting the rest.
const MAX_COLLECTED_ROW_COUNT = 5000;

const buildOnlyPage = (items) => ({ items, matchCount: items.length });

/** Queries for Catches and the catch viewer. */
export const createCatchService = ({ database, store }) => {
  let vocabulary = null;

  const isVocabularyCurrent = () => vocabulary?.revision === store.getState().revision;

  const searchFirstPage = async ({ search, firstPageSize = CATCH_PAGE_SIZE }) => {
    if (isVocabularyCurrent() && hasUnknownWord(search.text, vocabulary.text)) {
      return buildOnlyPage([]);
    }
    const limit = Math.max(firstPageSize, MAX_COLLECTED_ROW_COUNT);
    const rowIds = await listMatchingRowIds(database, search, { limit, offset: 0 });
    const [items, matchCount] = await Promise.all([
      listCatchesByRowId(database, rowIds.slice(0, firstPageSize), search.order),
      rowIds.length < limit ? rowIds.length : countMatchingCatches(database, search),
    ]);
    return { items, matchCount };
  };

  const searchNextPage = async ({ search }, offset) => {
    const rowIds = await listMatchingRowIds(database, search, { limit: CATCH_PAGE_SIZE, offset });
    return { items: await listCatchesByRowId(database, rowIds, search.order) };
  };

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

    /**
     * Caches the searchable text until the log changes, so that a word that occurs nowhere needs no
     * index scan. Results are the same without it. Resolves to the `revision` of the cache.
     */
    async cacheVocabulary() {
      if (!isVocabularyCurrent()) {
        const { revision } = store.getState();
        vocabulary = { revision, text: await readSearchVocabulary(database) };
      }
      return vocabulary.revision;
    },
  };
};
