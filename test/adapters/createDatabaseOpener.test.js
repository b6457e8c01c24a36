import './native/sqlite';
import { createDatabaseOpener } from '../../adapters/createDatabaseOpener';

const initAsync = jest.spyOn(
  globalThis.expo.modules.ExpoSQLite.NativeDatabase.prototype,
  'initAsync',
);

beforeEach(() => jest.clearAllMocks());

describe('openDatabase', () => {
  it('opens the named file in the default directory', async () => {
    const { openDatabase } = createDatabaseOpener('test.db');

    const database = await openDatabase();

    expect(database.databasePath).toBe('/documents/SQLite/test.db');
  });

  it('opens one native handle for overlapping and later calls', async () => {
    const { openDatabase } = createDatabaseOpener('test.db');

    await Promise.all([openDatabase(), openDatabase()]);
    await openDatabase();

    expect(initAsync).toHaveBeenCalledTimes(1);
  });

  it('tries again after a failed open', async () => {
    const { openDatabase } = createDatabaseOpener('test.db');
    initAsync.mockRejectedValueOnce(new Error('unable to open database file'));
    await expect(openDatabase()).rejects.toThrow('unable to open database file');

    const database = await openDatabase();

    expect(database.databasePath).toBe('/documents/SQLite/test.db');
  });
});
