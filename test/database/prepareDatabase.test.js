import { MIGRATIONS } from '../../database/migrations';
import { getSchemaVersion, prepareDatabase } from '../../database/prepareDatabase';
import { findSession, insertSession } from '../../database/sessions';
import { openSqlJsDatabase } from '../fakes/openSqlJsDatabase';
import { buildSession } from '../helpers/factories';

let database;

beforeEach(async () => {
  database = await openSqlJsDatabase();
});

describe('prepareDatabase', () => {
  it('applies every migration when the database is new', async () => {
    await prepareDatabase(database);

    expect(await getSchemaVersion(database)).toBe(MIGRATIONS.length);
  });

  it('sets the application id when the database is new', async () => {
    await prepareDatabase(database);

    expect(await database.getFirstAsync('PRAGMA application_id')).toEqual({
      application_id: 0x52445754,
    });
  });

  it('keeps the rows when the file is opened again', async () => {
    const session = buildSession();
    await prepareDatabase(database);
    await insertSession(database, session);
    const reopenedDatabase = await openSqlJsDatabase(await database.serializeAsync());

    await prepareDatabase(reopenedDatabase);

    expect(await findSession(reopenedDatabase, session.id)).toEqual(session);
  });

  it('rejects when a newer version of the app wrote the file', async () => {
    await database.execAsync('PRAGMA user_version = 999');

    await expect(prepareDatabase(database)).rejects.toThrow('user_version is 999');
  });

  it('leaves no table when storage fills during the first migration', async () => {
    await database.execAsync('PRAGMA max_page_count = 5');

    await expect(prepareDatabase(database)).rejects.toThrow('database or disk is full');

    expect(await database.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
  });
});
