import { deserializeDatabaseAsync } from 'expo-sqlite';
import { FIXTURES } from '../fixtures/fixtures';
import { renderPhoto } from '../fixtures/renderPhoto';
import { writeSessions } from '../fixtures/writeSessions';
import { createBrowserAdapters } from './createBrowserAdapters';

/** Zeroes the root page of the table or index called `name`. */
const zeroRootPage = async ({ openDatabase, backupFiles }, name) => {
  const database = await openDatabase();
  const { rootpage, page_size: pageSize } = await database.getFirstAsync(
    'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?',
    [name],
  );
  const bytes = await database.serializeAsync();
  bytes.fill(0, (rootpage - 1) * pageSize, rootpage * pageSize);
  await backupFiles.copyDatabase(await deserializeDatabaseAsync(bytes), database);
};

const DAMAGES = {
  missing: ({ logFiles }) => logFiles.setDatabaseAside('deleted.db'),
  sessions: (adapters) => zeroRootPage(adapters, 'sessions'),
  casts: (adapters) => zeroRootPage(adapters, 'casts'),
  index: (adapters) => zeroRootPage(adapters, 'bites_by_session'),
  'newer-version': async ({ openDatabase }) =>
    (await openDatabase()).execAsync('PRAGMA user_version = 999'),
};

/** Returns adapters whose sample log has the damage called `name`. Each page load starts anew. */
export const createDamagedAdapters = async (name) => {
  if (!Object.hasOwn(DAMAGES, name)) {
    throw new Error(`damage is "${name}", expected one of ${Object.keys(DAMAGES).join(', ')}`);
  }
  const adapters = await createBrowserAdapters('damage');
  const { logFiles } = adapters;
  await logFiles.setDatabaseAside('previous.db');
  await logFiles.setPhotosAside();
  await writeSessions(adapters, FIXTURES.seasons.generateRecords(Date.now()), renderPhoto);
  await DAMAGES[name](adapters);
  await logFiles.deleteSetAsideFiles();
  return adapters;
};
