import { parseTime } from '../helpers/factories';
import { launchWithSessions } from '../helpers/launchServices';

const MAY = parseTime('2026-05-01 08:00');
const JUNE = parseTime('2026-06-01 08:00');
const JULY = parseTime('2026-07-01 08:00');

describe('listLocations', () => {
  it('lists the latest spelling first when a location has two', async () => {
    const { suggestionService } = await launchWithSessions([
      { location: 'Willow Mere', startAt: JULY },
      { location: 'Birch Pool', startAt: JUNE },
      { location: 'willow  mere', startAt: MAY },
    ]);

    expect(await suggestionService.listLocations()).toEqual(['Willow Mere', 'Birch Pool']);
  });
});

describe('listBaitsAndHooks', () => {
  it('lists each once in its latest spelling when rods repeat them', async () => {
    const { suggestionService } = await launchWithSessions([
      { startAt: JULY, rods: [{ bait: 'Maïs', hook: 'Curve 4' }] },
      { startAt: JUNE, rods: [{ bait: 'Bread', hook: '' }] },
      { startAt: MAY, rods: [{ bait: 'mais', hook: 'CURVE 4' }] },
    ]);

    expect(await suggestionService.listBaitsAndHooks()).toEqual({
      baits: ['Maïs', 'Bread'],
      hooks: ['Curve 4'],
    });
  });
});

describe('listSpotsAndSwims', () => {
  it('lists those of one location, also from casts, when another has its own', async () => {
    const { suggestionService } = await launchWithSessions([
      { location: 'Étang', startAt: JULY, swim: 'Dam', rods: [] },
      { location: 'Birch Pool', startAt: JUNE, swim: 'Peg 4', rods: [{ spot: 'Lilies' }] },
      { location: 'Étang', startAt: MAY, swim: 'dam', casts: [{ spot: 'Reeds', swim: 'Point' }] },
    ]);

    expect(await suggestionService.listSpotsAndSwims('etang')).toEqual({
      spots: ['Reeds'],
      swims: ['Dam', 'Point'],
    });
  });
});

describe('listSpecies', () => {
  it('lists recent species before the common ones when bites exist', async () => {
    const { suggestionService } = await launchWithSessions([
      { startAt: MAY, bites: [{ species: 'tench' }] },
      { startAt: JUNE, bites: [{ species: 'Koi' }] },
    ]);

    expect(await suggestionService.listSpecies()).toEqual([
      'Koi',
      'Tench',
      'Common carp',
      'Mirror carp',
      'Grass carp',
      'Bream',
    ]);
  });
});
