import { DEFAULT_SORT, EMPTY_FILTERS } from '../../domain/history';
import { parseTime } from '../helpers/factories';
import { launchWithSessions } from '../helpers/launchServices';

const SIX_PM = parseTime('2026-10-09 18:00');
const SEVEN_PM = parseTime('2026-10-09 19:00');
const EIGHT_PM = parseTime('2026-10-09 20:00');

const listBaits = async (session) => {
  const { historyService } = await launchWithSessions([session]);
  const [{ baits }] = await historyService.listSessions(
    { filters: EMPTY_FILTERS, weightUnit: 'kg', sort: DEFAULT_SORT, view: 'detailed' },
    { limit: 1, offset: 0 },
  );
  return baits.map(({ number, bait }) => `${number}:${bait}`);
};

describe('the baits of a session in the detailed view', () => {
  it('lists each bait once, in order of first use, when a rod returned to one', async () => {
    const casts = [
      { bait: 'Worm', startAt: SIX_PM, endAt: SEVEN_PM },
      { bait: 'Maize', startAt: SEVEN_PM, endAt: EIGHT_PM },
      { bait: 'worm', startAt: EIGHT_PM },
    ];

    expect(await listBaits({ casts })).toEqual(['1:Worm', '1:Maize']);
  });

  it('adds the bait of a bite when no cast has it', async () => {
    const session = { casts: [{ bait: 'Worm' }], bites: [{ bait: 'Bread', caughtAt: SIX_PM }] };

    expect(await listBaits(session)).toEqual(['1:Worm', '1:Bread']);
  });

  it('ends with the bait of the rod when the rod has no casts', async () => {
    const session = { rods: [{ bait: 'Maize' }], bites: [{ bait: 'Bread' }] };

    expect(await listBaits(session)).toEqual(['1:Bread', '1:Maize']);
  });

  it('lists a bait once for each rod when two rods and a bite share it', async () => {
    const session = { rods: [{ bait: 'maize' }, { bait: 'Maize' }], bites: [{ bait: 'Maize' }] };

    expect(await listBaits(session)).toEqual(['1:Maize', '2:Maize']);
  });

  it('keeps an empty bait only when the rod has no other', async () => {
    const session = { rods: [{ bait: '' }, { bait: '' }], bites: [{ bait: 'Bread' }] };

    expect(await listBaits(session)).toEqual(['1:Bread', '2:']);
  });
});
