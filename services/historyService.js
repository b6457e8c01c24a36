import {
  countCompletedSessions,
  listCompletedLocations,
  listCompletedSessions,
} from '../database/history';
import {
  listBaitsOfSessions,
  listBiggestFishOfSessions,
  listPhotosOfSessions,
} from '../database/historyDetails';
import {
  buildSessionCriteria,
  DEFAULT_SORT,
  EMPTY_FILTERS,
  HistoryView,
  selectDistinctBaits,
} from '../domain/history';
import { getSortKey } from '../domain/text';

/** Queries over completed sessions. */
export const createHistoryService = ({ database }) => {
  const addDetails = async (sessions) => {
    const sessionIds = sessions.map((session) => session.id);
    const [baits, photos, biggestFish] = await Promise.all([
      listBaitsOfSessions(database, sessionIds),
      listPhotosOfSessions(database, sessionIds),
      listBiggestFishOfSessions(database, sessionIds),
    ]);
    return sessions.map((session) => {
      const isInSession = (row) => row.sessionId === session.id;
      return {
        ...session,
        baits: selectDistinctBaits(baits.filter(isInSession)),
        photos: photos.filter(isInSession),
        biggestFish: biggestFish.find(isInSession) ?? null,
      };
    });
  };

  /** Returns a page of sessions. The detailed `view` adds `baits`, `photos` and `biggestFish`. */
  const listSessions = async ({ filters, weightUnit, sort, view }, { limit, offset }) => {
    const criteria = buildSessionCriteria(filters, weightUnit);
    const sessions = await listCompletedSessions(database, { criteria, sort, limit, offset });
    return view === HistoryView.DETAILED ? addDetails(sessions) : sessions;
  };

  return {
    listSessions,

    countSessions: ({ filters, weightUnit }) =>
      countCompletedSessions(database, buildSessionCriteria(filters, weightUnit)),

    async getLastSession() {
      const [session] = await listSessions(
        { filters: EMPTY_FILTERS, sort: DEFAULT_SORT, view: HistoryView.LIST },
        { limit: 1, offset: 0 },
      );
      return session ?? null;
    },

    /** Returns the options of the location filter, as `{ key, name }` in natural order. */
    async listLocations() {
      const locations = await listCompletedLocations(database);
      return locations.sort((first, second) =>
        getSortKey(first.name) < getSortKey(second.name) ? -1 : 1,
      );
    },
  };
};
