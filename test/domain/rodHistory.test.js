import { findAffectedRecords, listFishedSetups } from '../../domain/rodHistory';
import { BLANK_ROD_SETUP } from '../../domain/rods';
import { buildBite, buildCast, buildRod, buildSession } from '../helpers/factories';

const SESSION = buildSession({ startAt: 1000, endAt: 5000 });
const ROD = buildRod({ id: 'rod-1', bait: 'Maize' });

describe('listFishedSetups', () => {
  it('sums the casts and bites of each setup when one is fished twice', () => {
    const casts = [
      buildCast({ startAt: 1000, endAt: 2000, bait: 'Maize' }),
      buildCast({ startAt: 2000, endAt: 2500, bait: 'Worm' }),
      buildCast({ startAt: 2500, endAt: 5000, bait: 'maize' }),
    ];
    const bites = [buildBite({ bait: 'Worm' }), buildBite({ bait: 'Worm', rodId: 'rod-2' })];

    expect(listFishedSetups(ROD, { session: SESSION, casts, bites })).toMatchObject([
      { setup: { bait: 'Maize' }, durationMs: 3500, biteCount: 0 },
      { setup: { bait: 'Worm' }, durationMs: 500, biteCount: 1 },
    ]);
  });

  it('counts only the part inside the session when casts lie outside it', () => {
    const casts = [
      buildCast({ startAt: 0, endAt: 500, bait: 'Worm' }),
      buildCast({ startAt: 500, endAt: 9000, bait: 'Maize' }),
    ];

    expect(listFishedSetups(ROD, { session: SESSION, casts, bites: [] })).toMatchObject([
      { setup: { bait: 'Maize' }, durationMs: 4000 },
    ]);
  });

  it.each([
    [['Worm', 'Maize'], 'has another bait', ROD],
    [['Worm'], 'is blank', { ...ROD, ...BLANK_ROD_SETUP }],
  ])('lists %j when the rod of a bite on Worm %s', (expectedBaits, _, rod) => {
    const log = { session: SESSION, casts: [], bites: [buildBite({ bait: 'Worm' })] };

    expect(listFishedSetups(rod, log).map(({ setup }) => setup.bait)).toEqual(expectedBaits);
  });
});

describe('findAffectedRecords', () => {
  const log = {
    casts: [buildCast({ bait: 'Maize' }), buildCast({ bait: 'Worm' })],
    bites: [buildBite({ bait: 'maize' }), buildBite({ bait: 'Maize', rodId: 'rod-2' })],
  };

  it('counts the records of the rod with the previous value when the bait changes', () => {
    expect(findAffectedRecords(ROD, { ...ROD, bait: 'Krill' }, log)).toMatchObject({
      castCount: 1,
      biteCount: 1,
    });
  });

  it.each([{ spot: 'Gravel bar' }, { bait: 'MAIZE' }, { intervalMin: 5 }])(
    'returns null when the edit is %j',
    (edits) => {
      expect(findAffectedRecords(ROD, { ...ROD, ...edits }, log)).toBeNull();
    },
  );
});
