import { useCallback } from 'react';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Queries `{ session, rods, bites, totals }`. The data is null once the session is deleted. */
export const useSessionLog = (sessionId) =>
  useDatabaseQuery(
    useCallback(({ sessionService }) => sessionService.getSessionLog(sessionId), [sessionId]),
  );
