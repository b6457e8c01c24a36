import { countMatchingCatches } from '../../database/catches';
import { listBiggestFishOfSessions } from '../../database/historyDetails';
import { listPersonalBestIds } from '../../database/personalBests';
import { prepareDatabase } from '../../database/prepareDatabase';
import { listRecastBandTotals } from '../../database/recastBands';
import { listCastGroups } from '../../database/tactics';
import { DEFAULT_CATCH_SEARCH } from '../../domain/catches';
import { ALL_TIME } from '../../domain/periods';
import { TacticDimension } from '../../domain/tactics';
import { openSqlJsDatabase } from '../fakes/openSqlJsDatabase';

/** Returns SQLite's plan for the one statement that `runQuery(database)` runs. */
const explainQuery = async (runQuery) => {
  const selectRows = jest.fn(async () => []);
  await runQuery({ getAllAsync: selectRows, getFirstAsync: selectRows });
  const [sql, parameters] = selectRows.mock.lastCall;

  const database = await openSqlJsDatabase();
  await prepareDatabase(database);
  const steps = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return steps.map((step) => step.detail).join('\n');
};

describe('the plan of a query for landed fish', () => {
  it('reads bites_by_session when it finds the biggest fish of a session', async () => {
    const plan = await explainQuery((database) => listBiggestFishOfSessions(database, ['1', '2']));

    expect(plan).toContain('COVERING INDEX bites_by_session');
  });

  it('reads bites_by_species when it counts catches without a search word', async () => {
    const plan = await explainQuery((database) =>
      countMatchingCatches(database, DEFAULT_CATCH_SEARCH),
    );

    expect(plan).toContain('COVERING INDEX bites_by_species');
  });

  it('reads bites_by_species when it finds the personal bests', async () => {
    const plan = await explainQuery((database) => listPersonalBestIds(database, 'kg'));

    expect(plan).toContain('COVERING INDEX bites_by_species');
  });
});

describe('the plan of a query over all casts', () => {
  const scope = { year: ALL_TIME };

  it.each(Object.values(TacticDimension))(
    'reads casts_by_rod when it sums the rod-hours by %s',
    async (dimension) => {
      const plan = await explainQuery((database) =>
        listCastGroups(database, { scope, dimension, distanceUnit: 'm' }, 0),
      );

      expect(plan).toContain('COVERING INDEX casts_by_rod');
    },
  );

  it('reads a time range of bites_by_rod when it finds the first bite of a cast', async () => {
    const plan = await explainQuery((database) => listRecastBandTotals(database, scope, 0));

    expect(plan).toContain(
      'bites_by_rod (rod_id=? AND has_time=? AND caught_at>? AND caught_at<?)',
    );
  });
});
