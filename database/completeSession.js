import { SessionStatus } from '../domain/sessions';
import { IDLE_TIMER } from '../domain/timer';
import { getLatestTime, getStartTime } from '../domain/zonedTime';
import { findBiteTimeRange } from './bites';
import { endOpenCast } from './casts';
import { deleteSessionDrafts } from './drafts';
import { listRods, updateRod } from './rods';
import { updateSession } from './sessions';

/**
 * Completes the active `session`: discards its drafts, ends its casts and makes its rods idle. It
 * ends at the zoned time `requestedEnd`, or at its start or last bite when that is later.
 */
export const completeSession = async (database, session, requestedEnd) => {
  await deleteSessionDrafts(database, session.id);
  const biteTimeRange = await findBiteTimeRange(database, session.id);
  const start = getStartTime(session);
  const end = getLatestTime([requestedEnd, start, biteTimeRange?.last ?? start]);
  for (const rod of await listRods(database, session.id)) {
    await endOpenCast(database, rod.id, end.time);
    await updateRod(database, { ...rod, ...IDLE_TIMER });
  }
  await updateSession(database, {
    ...session,
    status: SessionStatus.COMPLETED,
    endAt: end.time,
    endOffsetMin: end.utcOffsetMin,
  });
};
