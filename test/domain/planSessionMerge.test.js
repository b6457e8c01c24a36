import { planSessionMerge } from '../../domain/backup/planSessionMerge';
import { buildBite, buildCast, buildRod, buildSession, parseTime } from '../helpers/factories';

const buildPeriod = (start, end) => ({ startAt: parseTime(start), endAt: end && parseTime(end) });

const buildTimedBite = (id, time) => buildBite({ id, caughtAt: parseTime(time) });

const buildRecords = (overrides) => ({
  session: buildSession(buildPeriod('2026-10-02 16:00', '2026-10-04 10:00')),
  rods: [buildRod({ id: 'rod-1' })],
  casts: [],
  bites: [],
  ...overrides,
});

const DELETED_BITE = buildTimedBite('deleted', '2026-10-03 05:40');
const BACKUP = buildRecords({ bites: [DELETED_BITE] });

describe('the rod of a restored bite', () => {
  it('takes the lowest unused number when its own was reused', () => {
    const stored = buildRecords({ rods: [buildRod({ id: 'other', number: 1 })] });

    expect(planSessionMerge(BACKUP, stored).rods).toMatchObject([{ id: 'rod-1', number: 2 }]);
  });

  it('is the rod with the same number when the session has four others', () => {
    const rods = [1, 2, 3, 4].map((number) => buildRod({ id: `other-${number}`, number }));

    const merge = planSessionMerge(BACKUP, buildRecords({ rods }));

    expect(merge).toMatchObject({ rods: [], bites: [{ rodId: 'other-1' }] });
  });

  it('is the only rod that is added', () => {
    const backup = { ...BACKUP, rods: [...BACKUP.rods, buildRod({ id: 'unused', number: 2 })] };

    const merge = planSessionMerge(backup, buildRecords({ rods: [] }));

    expect(merge.rods).toMatchObject([{ id: 'rod-1', number: 1 }]);
  });
});

describe('the time of a restored bite', () => {
  it('moves as far as the other bites when the session was moved by a day', () => {
    const backup = { ...BACKUP, bites: [DELETED_BITE, buildTimedBite('kept', '2026-10-03 09:00')] };
    const stored = buildRecords({
      session: buildSession(buildPeriod('2026-10-01 16:00', '2026-10-03 10:00')),
      bites: [buildTimedBite('kept', '2026-10-02 09:00')],
    });

    expect(planSessionMerge(backup, stored).bites[0].caughtAt).toBe(parseTime('2026-10-02 05:40'));
  });

  it('keeps its time of day when a session without other records was moved to winter', () => {
    const session = buildSession(buildPeriod('2026-02-06 16:00', '2026-02-08 10:00'));

    const { bites } = planSessionMerge(BACKUP, buildRecords({ session }));

    expect(bites).toMatchObject([{ caughtAt: parseTime('2026-02-07 05:40'), utcOffsetMin: 60 }]);
  });

  it('stays when only the start of the session was corrected', () => {
    const session = buildSession(buildPeriod('2026-10-01 16:00', '2026-10-04 10:00'));

    expect(planSessionMerge(BACKUP, buildRecords({ session })).bites).toEqual([DELETED_BITE]);
  });

  it('stays when a one-day session of unknown length got an earlier first day', () => {
    const period = buildPeriod('2026-10-03 12:00', '2026-10-03 12:00');
    const session = buildSession({ ...period, hasKnownLength: false });
    const stored = buildRecords({
      session: { ...session, startAt: parseTime('2026-10-02 12:00') },
    });

    expect(planSessionMerge({ ...BACKUP, session }, stored).bites).toEqual([DELETED_BITE]);
  });

  it('stays when the start and the time of another bite were corrected separately', () => {
    const backup = { ...BACKUP, bites: [DELETED_BITE, buildTimedBite('kept', '2026-10-03 09:00')] };
    const stored = buildRecords({
      session: buildSession(buildPeriod('2026-10-02 15:00', '2026-10-04 10:00')),
      bites: [buildTimedBite('kept', '2026-10-03 09:20')],
    });

    expect(planSessionMerge(backup, stored).bites).toEqual([DELETED_BITE]);
  });
});

describe('the times of the stored session', () => {
  it('stay when they include the bite', () => {
    expect(planSessionMerge(BACKUP, buildRecords()).extendedSession).toBeNull();
  });

  it('stay when the bite lies outside them in the backup too', () => {
    const backup = buildRecords({ bites: [buildTimedBite('wrong-clock', '2025-10-03 05:40')] });

    expect(planSessionMerge(backup, buildRecords()).extendedSession).toBeNull();
  });

  it('stay when the length is unknown and the bite is on one of its dates', () => {
    const period = buildPeriod('2026-10-03 12:00', '2026-10-03 12:00');
    const session = buildSession({ ...period, hasKnownLength: false });

    const merge = planSessionMerge({ ...BACKUP, session }, buildRecords({ session }));

    expect(merge.extendedSession).toBeNull();
  });

  it.each([
    ['endAt', buildPeriod('2026-10-02 16:00', '2026-10-02 23:00')],
    ['startAt', buildPeriod('2026-10-03 08:00', '2026-10-04 10:00')],
    ['startAt', { ...buildPeriod('2026-10-05 08:00', null), status: 'active' }],
  ])('get the time of the bite as %s when it lies outside %j', (field, overrides) => {
    const merge = planSessionMerge(BACKUP, buildRecords({ session: buildSession(overrides) }));

    expect(merge.extendedSession[field]).toBe(parseTime('2026-10-03 05:40'));
  });
});

describe('a cast that the phone lacks', () => {
  const FIRST_CAST = buildCast(buildPeriod('2026-10-02 16:00', '2026-10-02 20:00'));
  const SECOND_CAST = buildCast(buildPeriod('2026-10-02 20:00', '2026-10-03 08:00'));
  const BACKUP_WITH_CASTS = { ...BACKUP, casts: [FIRST_CAST, SECOND_CAST] };

  it('is added when it follows the stored casts', () => {
    const stored = buildRecords({ casts: [FIRST_CAST] });

    expect(planSessionMerge(BACKUP_WITH_CASTS, stored).casts).toEqual([SECOND_CAST]);
  });

  it('is left out when a stored cast covers its time', () => {
    const stored = buildRecords({ casts: [{ ...FIRST_CAST, endAt: null }] });

    expect(planSessionMerge(BACKUP_WITH_CASTS, stored).casts).toEqual([]);
  });
});
