import { formatBitesInRodHours, getRateFigure } from '../../domain/rateFormats';
import { buildRecastRows } from '../../domain/recastBands';
import { formatTacticDetail } from '../../domain/tacticRows';
import { MS_PER_HOUR } from '../../domain/time';

const buildGroup = (timedBiteCount, rodHours) => ({
  timedBiteCount,
  rodMs: rodHours * MS_PER_HOUR,
});

describe('getRateFigure', () => {
  it.each([
    ['1 bite in 8 h', 19, 152],
    ['1 bite in 2.4 h', 10, 24],
    ['1 bite in 33 h', 3, 100],
    ['1 bite in 36 min', 40, 24],
    ['1 bite in 1,200 h', 1, 1200],
    ['No bites', 0, 24],
  ])('returns "%s" when there are %i bites in %i rod-hours', (expected, biteCount, rodHours) => {
    expect(getRateFigure(buildGroup(biteCount, rodHours)).figure).toBe(expected);
  });

  it('returns "No timed bites" when no cast covers a bite of the group', () => {
    expect(getRateFigure({ ...buildGroup(0, 24), biteCount: 2 }).figure).toBe('No timed bites');
  });
});

describe('formatBitesInRodHours', () => {
  it.each([
    ['1 bite in 1 rod-hour', 1],
    ['1 bite in 0.5 rod-hours', 0.5],
    ['1 bite in 23.9 rod-hours', 23.99],
    ['1 bite in 1,235 rod-hours', 1234.6],
  ])('returns "%s" when the rod-hours are %d', (expected, rodHours) => {
    expect(formatBitesInRodHours(buildGroup(1, rodHours))).toBe(expected);
  });
});

describe('formatTacticDetail', () => {
  it.each([
    ['2 bites in 30 rod-hours · best 9.00 kg', { biteCount: 2, biggestWeightGrams: 9000 }],
    [
      '2 bites in 30 rod-hours · 5 bites in all · best 9.00 kg',
      { biteCount: 5, biggestWeightGrams: 9000 },
    ],
    ['2 bites in 30 rod-hours · none landed', { biteCount: 2, biggestWeightGrams: null }],
  ])('returns "%s" when a ranked tactic has %j', (expected, totals) => {
    expect(formatTacticDetail({ ...buildGroup(2, 30), ...totals }, 'rate', 'kg')).toBe(expected);
  });

  it('omits the rod-hours when the tactic has no cast', () => {
    expect(formatTacticDetail({ ...buildGroup(0, 0), biteCount: 3 }, 'tooEarly', 'kg')).toBe(
      '3 bites',
    );
  });
});

describe('buildRecastRows', () => {
  const BANDS = [
    buildGroup(1, 40),
    buildGroup(2, 40),
    buildGroup(0, 30),
    buildGroup(9, 10),
    buildGroup(0, 0),
  ];

  it('shows counts and no rate when a band has under 24 rod-hours', () => {
    expect(buildRecastRows(BANDS)[3]).toMatchObject({
      figure: 'Too early to tell',
      detail: '9 bites in 10 rod-hours',
    });
  });

  it('scales the bars to the best rate when other bands have none', () => {
    expect(buildRecastRows(BANDS).map((row) => row.fraction)).toEqual([0.5, 1, 0, 0, 0]);
  });
});
