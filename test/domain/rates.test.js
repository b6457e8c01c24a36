import { createRandom } from '../../dev/fixtures/createRandom';
import { rankTactics } from '../../domain/rates';
import { MS_PER_HOUR } from '../../domain/time';

const buildTactic = (id, timedBiteCount, rodHours) => ({
  id,
  timedBiteCount,
  biteCount: timedBiteCount,
  rodMs: rodHours * MS_PER_HOUR,
  totalWeightGrams: 0,
});

const listIds = (tactics) => tactics.map((tactic) => tactic.id);

describe('rankTactics', () => {
  it('ranks by rate when the most used bait has more bites', () => {
    const { rankedTactics } = rankTactics([
      buildTactic('krill', 27, 540),
      buildTactic('tiger', 19, 152),
    ]);

    expect(listIds(rankedTactics)).toEqual(['tiger', 'krill']);
  });

  it('ranks a tactic last when it has no bite', () => {
    const { rankedTactics } = rankTactics([
      buildTactic('bread', 0, 30),
      buildTactic('worm', 1, 900),
    ]);

    expect(listIds(rankedTactics)).toEqual(['worm', 'bread']);
  });

  it('ranks a tactic only when it has at least 24 rod-hours', () => {
    const { rankedTactics } = rankTactics([
      buildTactic('bread', 9, 23.99),
      buildTactic('worm', 1, 24),
    ]);

    expect(listIds(rankedTactics)).toEqual(['worm']);
  });

  it('orders by all bites when tactics have no rate', () => {
    const { unrankedTactics } = rankTactics([
      buildTactic('bread', 2, 1),
      { ...buildTactic('worm', 1, 20), biteCount: 3 },
    ]);

    expect(listIds(unrankedTactics)).toEqual(['worm', 'bread']);
  });

  it.each([
    [true, 'the z-score is exactly 2', [buildTactic('a', 12, 100), buildTactic('b', 4, 100)]],
    [false, 'the z-score is below 2', [buildTactic('a', 12, 100), buildTactic('b', 5, 100)]],
    [true, 'the leader has 5 bites', [buildTactic('a', 5, 24), buildTactic('b', 0, 500)]],
    [false, 'the leader has 4 bites', [buildTactic('a', 4, 24), buildTactic('b', 0, 500)]],
    [false, 'only one tactic is ranked', [buildTactic('a', 50, 100), buildTactic('b', 0, 20)]],
  ])('sets hasClearLead to %s when %s', (expected, _, tactics) => {
    expect(rankTactics(tactics).hasClearLead).toBe(expected);
  });
});

describe('rankTactics on 1,000 seeded logs', () => {
  const HOURS_PER_BITE = { a: 15, b: 15, c: 15, d: 15, twiceAsGood: 7.5 };

  /** Simulates a Poisson process, whose waiting times are exponential. */
  const generateBiteCount = (random, rodHours, hoursPerBite) => {
    const generateWaitHours = () => -hoursPerBite * Math.log(1 - random.getFraction());
    let biteCount = 0;
    for (let hours = generateWaitHours(); hours < rodHours; hours += generateWaitHours()) {
      biteCount += 1;
    }
    return biteCount;
  };

  /** The rod-hours of each bait are log-uniform from 24 to 800. */
  const generateLog = (random) =>
    Object.entries(HOURS_PER_BITE).map(([id, hoursPerBite]) => {
      const rodHours = 24 * (800 / 24) ** random.getFraction();
      return buildTactic(id, generateBiteCount(random, rodHours, hoursPerBite), rodHours);
    });

  it('ranks a bait first in at least 78% when it is twice as good as four others', () => {
    const random = createRandom(1);
    const logs = Array.from({ length: 1000 }, () => generateLog(random));

    const leaderIds = logs.map((tactics) => rankTactics(tactics).rankedTactics[0].id);

    expect(leaderIds.filter((id) => id === 'twiceAsGood').length).toBeGreaterThanOrEqual(780);
  });
});
