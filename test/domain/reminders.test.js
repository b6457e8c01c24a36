import { buildReminderContent } from '../../domain/reminders';
import { buildRod } from '../helpers/factories';

describe('buildReminderContent', () => {
  it.each([
    ['Maize · 85 m · interval 45 min', 'Maize', 'm'],
    ['Maize · 23.25 wraps · interval 45 min', 'Maize', 'wraps'],
    ['85 m · interval 45 min', '', 'm'],
  ])('returns %p when the bait is %p and the unit is %s', (body, bait, distanceUnit) => {
    const rod = buildRod({ number: 2, bait, distanceCm: 8500, intervalMin: 45 });

    expect(buildReminderContent(rod, distanceUnit)).toEqual({ title: 'Recast rod 2', body });
  });
});
