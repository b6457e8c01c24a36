import {
  getDeleteDisabledReason,
  getNextRodNumber,
  formatDistanceAndInterval,
  getNextRodSetup,
} from '../../domain/rods';
import { buildBite, buildRod } from '../helpers/factories';

describe('getNextRodNumber', () => {
  it.each([
    [1, []],
    [1, [2, 3]],
    [3, [1, 2, 4]],
    [undefined, [1, 2, 3, 4]],
  ])('returns %p when %j are in use', (expectedNumber, numbers) => {
    const rods = numbers.map((number) => buildRod({ number }));

    expect(getNextRodNumber(rods)).toBe(expectedNumber);
  });
});

describe('getNextRodSetup', () => {
  it('returns blank tackle when the session has no rods', () => {
    expect(getNextRodSetup([])).toEqual({
      bait: '',
      hook: '',
      distanceCm: null,
      spot: '',
      intervalMin: 60,
    });
  });

  it('copies rod 2 when the next rod is rod 3', () => {
    const setup = {
      bait: 'Maize',
      hook: 'Curve 4',
      distanceCm: 6000,
      spot: 'Gravel bar',
      intervalMin: 30,
    };
    const rods = [buildRod({ number: 1 }), buildRod({ number: 2, ...setup })];

    expect(getNextRodSetup(rods)).toEqual(setup);
  });

  it('copies the first remaining rod when rod 1 was deleted', () => {
    expect(getNextRodSetup([buildRod({ number: 2, bait: 'Maize' })]).bait).toBe('Maize');
  });
});

describe('getDeleteDisabledReason', () => {
  const rod = buildRod({ id: 'rod-1' });

  it('names the bite count when the rod has a bite', () => {
    expect(getDeleteDisabledReason(rod, [buildBite({ rodId: 'rod-1' })], [])).toBe(
      'This rod has 1 bite logged, so it can’t be deleted.',
    );
  });

  it('names the unfinished bite when the rod has a draft', () => {
    expect(getDeleteDisabledReason(rod, [], [buildBite({ rodId: 'rod-1' })])).toBe(
      'This rod has an unfinished bite, so it can’t be deleted.',
    );
  });

  it('returns null when only another rod has a bite', () => {
    expect(getDeleteDisabledReason(rod, [buildBite({ rodId: 'rod-2' })], [])).toBeNull();
  });
});

describe('formatDistanceAndInterval', () => {
  it.each([
    [null, '85 m'],
    [90, '85 m · every 90 min'],
    [120, '85 m · every 2 h'],
    [150, '85 m · every 2 h 30 min'],
  ])('formats an interval of %p minutes as "%s"', (intervalMin, expected) => {
    expect(formatDistanceAndInterval({ distanceCm: 8500, intervalMin }, 'm')).toBe(expected);
  });
});
