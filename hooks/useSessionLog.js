import { replaceEqualDeep } from '@tanstack/react-query';
import { useLogQuery } from './useLogQuery';

// `replaceEqualDeep` pairs array items by index, so a back-dated bite would render every later row.
const reuseUnchangedData = (previousLog, log) => {
  const sharedLog = replaceEqualDeep(previousLog, log);
  if (!previousLog || !log || sharedLog.bites === previousLog.bites) {
    return sharedLog;
  }
  const previousBites = new Map(previousLog.bites.map((bite) => [bite.id, bite]));
  const bites = log.bites.map((bite) => replaceEqualDeep(previousBites.get(bite.id), bite));
  return { ...sharedLog, bites };
};

/** Queries the result of `getSessionLog`. The data is null once the session is deleted. */
export const useSessionLog = (sessionId) =>
  useLogQuery(
    ['sessionLog', sessionId],
    ({ sessionService }) => sessionService.getSessionLog(sessionId),
    { structuralSharing: reuseUnchangedData },
  );
