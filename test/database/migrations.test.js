import { MIGRATIONS } from '../../database/migrations';
import { getSchemaVersion, prepareDatabase } from '../../database/prepareDatabase';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { flushPromises } from '../helpers/launchServices';
import { seedActiveSession } from '../helpers/seedSession';

const REBUILD_SESSIONS = `
  CREATE TABLE new_sessions (id TEXT PRIMARY KEY, name TEXT NOT NULL) STRICT;
  INSERT INTO new_sessions SELECT id, name FROM sessions;
  DROP TABLE sessions;
  ALTER TABLE new_sessions RENAME TO sessions;`;

let database;

beforeEach(async () => {
  const adapters = await createFakeAdapters();
  await seedActiveSession(adapters, {
    casts: [{}],
    bites: [{ photoFileName: 'carp.jpg' }],
    drafts: [{}],
  });
  database = await adapters.openDatabase();
});

const applyMigration = (migration) => prepareDatabase(database, [...MIGRATIONS, migration]);

const readTables = (tables) =>
  Promise.all(tables.map((table) => database.getAllAsync(`SELECT * FROM ${table}`)));

const readChildRows = () => readTables(['rods', 'casts', 'bites', 'bite_drafts']);

const readDatabase = async () => [
  await getSchemaVersion(database),
  await readTables(['sqlite_schema', 'sessions']),
  await readChildRows(),
];

describe('a migration that rebuilds sessions', () => {
  it('keeps every rod, cast, bite and draft', async () => {
    const expectedRows = await readChildRows();

    await applyMigration(REBUILD_SESSIONS);

    expect(await readChildRows()).toEqual(expectedRows);
  });

  it('leaves foreign keys enforced', async () => {
    await applyMigration(REBUILD_SESSIONS);

    await database.execAsync('DELETE FROM sessions');

    expect(await readChildRows()).toEqual([[], [], [], []]);
  });
});

describe('an unfinished migration', () => {
  it.each([
    ['violates a foreign key', 'DELETE FROM sessions', 'FOREIGN KEY constraint failed'],
    ['fails in its last statement', 'DROP TABLE absent', 'no such table'],
  ])('leaves the old log whole when it %s', async (_, lastStatement, expectedMessage) => {
    const expectedContent = await readDatabase();

    await expect(applyMigration(REBUILD_SESSIONS + lastStatement)).rejects.toThrow(expectedMessage);

    expect(await readDatabase()).toEqual(expectedContent);
  });

  it('leaves the old log whole when the process is killed', async () => {
    const expectedContent = await readDatabase();
    applyMigration(() => database.execAsync(REBUILD_SESSIONS).then(() => new Promise(() => {})));
    await flushPromises();

    // After a kill, SQLite rolls the open transaction back from its journal.
    await database.execAsync('ROLLBACK');

    expect(await readDatabase()).toEqual(expectedContent);
  });
});
