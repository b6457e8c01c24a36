import { convertLocalMs, convertPhoneLocalMs, getCatchTime } from '../zonedTime';
import { removeDuplicates } from './duplicates';
import { groupIntoSessions } from './newSessions';
import { RowProblem } from './rowProblems';
import { createSessionFinder, getSessionOffset } from './storedSessions';

const PREVIEW_BITE_COUNT = 3;

/** The offset is that of the row, else that of the session that it joins, else the phone's. */
const assignSession = (bite, storedSession) => {
  const knownOffset =
    bite.utcOffsetMin ?? (storedSession ? getSessionOffset(storedSession, bite.localMs) : null);
  const { time, utcOffsetMin } =
    knownOffset === null
      ? convertPhoneLocalMs(bite.localMs)
      : convertLocalMs(bite.localMs, knownOffset);
  // A copy of each bite would double the memory of a large import.
  return Object.assign(bite, { storedSession, caughtAt: time, utcOffsetMin });
};

// A rod of the active session needs an interval and a distance, which an import cannot invent.
const lacksActiveRod = (bite, storedSession) =>
  storedSession?.isActive && storedSession.rodIds[bite.rodNumber] === undefined;

const summarizeBites = (bites) => {
  if (bites.length === 0) {
    return { biteCount: 0, biggestWeightGrams: null, dateRange: null, firstBites: [] };
  }
  const earliest = bites.reduce((first, bite) => (bite.localMs < first.localMs ? bite : first));
  const latest = bites.reduce((last, bite) => (bite.localMs > last.localMs ? bite : last));
  const landedBites = bites.filter((bite) => !bite.lost);
  return {
    biteCount: bites.length,
    biggestWeightGrams: landedBites.reduce((max, bite) => Math.max(max, bite.weightGrams), null),
    dateRange: { start: getCatchTime(earliest), end: getCatchTime(latest) },
    firstBites: bites.slice(0, PREVIEW_BITE_COUNT),
  };
};

/**
 * Decides what an import adds to the log. Returns `{ groups, rejections, summary }`. A group is
 * `{ storedSession, bites }`, and its `storedSession` is null when the bites form a new session.
 * @param {{bites: object[], rejections: object[]}} parsedRows - From `parseBites`. Its bites
 *   are modified and become part of the plan.
 * @param {{sessions: object[], bites: object[]}} storedLog - The log on the days of those bites.
 */
export const planImport = async (parsedRows, storedLog, scheduler) => {
  const newBites = await removeDuplicates(parsedRows.bites, storedLog.bites, scheduler);
  const findSession = await createSessionFinder(storedLog.sessions, scheduler);

  const rejections = [...parsedRows.rejections];
  const acceptedBites = [];
  await scheduler.forEachItem(newBites, (bite) => {
    const storedSession = findSession(bite) ?? null;
    if (lacksActiveRod(bite, storedSession)) {
      const { rowNumber, rodNumber } = bite;
      rejections.push({ rowNumber, problem: RowProblem.ROD_NOT_SET_UP, cell: String(rodNumber) });
    } else {
      acceptedBites.push(assignSession(bite, storedSession));
    }
  });

  const bitesBySession = await scheduler.groupItems(acceptedBites, (bite) => bite.storedSession);
  const newSessionBites = await groupIntoSessions(bitesBySession.get(null) ?? [], scheduler);
  bitesBySession.delete(null);
  const groups = [
    ...[...bitesBySession].map(([storedSession, bites]) => ({ storedSession, bites })),
    ...newSessionBites.map((bites) => ({ storedSession: null, bites })),
  ];

  return {
    groups,
    rejections: rejections.sort((first, second) => first.rowNumber - second.rowNumber),
    summary: {
      ...summarizeBites(acceptedBites),
      sessionCount: groups.length,
      duplicateCount: parsedRows.bites.length - newBites.length,
    },
  };
};
