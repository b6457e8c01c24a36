import { findBiteSetup, findMovedBiteSetup } from '../../domain/biteSetup';
import { buildBite, buildCast, buildRod, buildSession } from '../helpers/factories';

const LOG = {
  session: buildSession({ swim: 'The Point' }),
  rods: [
    buildRod({ id: 'rod-1', bait: 'Bread', hook: '' }),
    buildRod({ id: 'rod-2', bait: 'Maize', hook: 'Curve 4' }),
  ],
  casts: [
    buildCast({ startAt: 1000, endAt: 2000, bait: 'Tiger nuts' }),
    buildCast({ startAt: 2000, endAt: 3000, bait: 'Krill' }),
  ],
};

describe('findBiteSetup', () => {
  it.each([
    ['Tiger nuts', 'a cast covers the bite', { caughtAt: 1500 }],
    ['Bread', 'no cast covers the bite', { caughtAt: 500 }],
    ['Bread', 'the bite has no time', { caughtAt: 1500, hasTime: false }],
    ['Maize', 'the casts are on another rod', { caughtAt: 1500, rodId: 'rod-2' }],
  ])('returns %s when %s', (expectedBait, _, bite) => {
    expect(findBiteSetup(buildBite(bite), LOG).bait).toBe(expectedBait);
  });

  it('returns only the swim when the session has no rods', () => {
    expect(findBiteSetup(buildBite(), { ...LOG, rods: [], casts: [] })).toEqual({
      bait: '',
      hook: '',
      distanceCm: null,
      spot: '',
      swim: 'The Point',
    });
  });
});

describe('findMovedBiteSetup', () => {
  it.each([
    ['takes the bait of another cast', { caughtAt: 1500 }, { caughtAt: 2500 }, { bait: 'Krill' }],
    [
      'keeps a corrected bait',
      { caughtAt: 1500, bait: 'Worm' },
      { rodId: 'rod-2' },
      { bait: 'Worm', hook: 'Curve 4' },
    ],
    [
      'keeps the earlier bait of its rod',
      { caughtAt: 100, bait: 'Worm' },
      { caughtAt: 200 },
      { bait: 'Worm' },
    ],
    [
      'keeps a hook that its rod lacks',
      { caughtAt: 100, hook: 'Chod 6' },
      { rodId: 'rod-2' },
      { bait: 'Maize', hook: 'Chod 6' },
    ],
  ])('%s when a bite with %j changes to %j', (_, storedFields, edits, expectedSetup) => {
    const bite = buildBite(storedFields);

    expect(findMovedBiteSetup(bite, { ...bite, ...edits }, LOG)).toMatchObject(expectedSetup);
  });
});
