import { buildNewBite, groupBitesByDay } from '../../domain/bites';
import { buildBite, buildRod, buildSession, parseTime } from '../helpers/factories';

describe('buildNewBite', () => {
  it('is a landed Common carp on the tackle of the rod when nothing is entered', () => {
    const tackle = { bait: 'Maize', hook: 'Curve 4', distanceCm: 6000 };

    const bite = buildNewBite({
      id: 'new',
      session: buildSession(),
      rod: buildRod(tackle),
      now: 0,
    });

    expect(bite).toMatchObject({ species: 'Common carp', lost: false, ...tackle });
  });

  it.each([
    ['now', 'active', null, 9000],
    ['the end', 'completed', 5000, 5000],
  ])('is timed at %s when the session is %s', (_, status, endAt, expectedTime) => {
    const session = buildSession({ status, startAt: 0, endAt });

    const bite = buildNewBite({ id: 'new', session, rod: buildRod(), now: 9000 });

    expect(bite.caughtAt).toBe(expectedTime);
  });
});

describe('groupBitesByDay', () => {
  it('starts a group when a bite is at local midnight', () => {
    const evening = buildBite({ caughtAt: parseTime('2026-10-09 23:59') });
    const midnight = buildBite({ caughtAt: parseTime('2026-10-10 00:00') });
    const dawn = buildBite({ caughtAt: parseTime('2026-10-10 05:00') });

    expect(groupBitesByDay([evening, midnight, dawn])).toEqual([
      { calendarDate: '2026-10-09', bites: [evening] },
      { calendarDate: '2026-10-10', bites: [midnight, dawn] },
    ]);
  });
});
