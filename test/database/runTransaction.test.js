import { runTransaction } from '../../database/runTransaction';
import { openSqlJsDatabase } from '../fakes/openSqlJsDatabase';

let database;

const insertBlob = (byteCount) =>
  database.runAsync('INSERT INTO blobs VALUES (zeroblob(?))', [byteCount]);
const listBlobs = () => database.getAllAsync('SELECT length(bytes) AS byteCount FROM blobs');

beforeEach(async () => {
  database = await openSqlJsDatabase();
  await database.execAsync('CREATE TABLE blobs (bytes BLOB)');
});

describe('runTransaction', () => {
  it('returns the result when the task succeeds', async () => {
    expect(await runTransaction(database, async () => 42)).toBe(42);
  });

  it('rolls back only its own writes when the task throws', async () => {
    await runTransaction(database, () => insertBlob(1));

    const transaction = runTransaction(database, async () => {
      await insertBlob(2);
      throw new Error('Task failed');
    });

    await expect(transaction).rejects.toThrow('Task failed');
    expect(await listBlobs()).toEqual([{ byteCount: 1 }]);
  });

  it('rethrows SQLITE_FULL when SQLite has already rolled back', async () => {
    await database.execAsync('PRAGMA max_page_count = 2');

    const transaction = runTransaction(database, () => insertBlob(100_000));

    await expect(transaction).rejects.toThrow('database or disk is full');
  });
});
