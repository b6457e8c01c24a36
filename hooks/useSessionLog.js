import { useLogQuery } from './useLogQuery';

/** Queries `{ session, rods, bites, totals }`. The data is null once the session is deleted. */
export const useSessionLog = (sessionId) =>
  useLogQuery(['sessionLog', sessionId], ({ sessionService }) =>
    sessionService.getSessionLog(sessionId),
  );
