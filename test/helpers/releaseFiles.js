import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { openSqlJsDatabase } from '../fakes/openSqlJsDatabase';

// Release 1.0.0 wrote these files through its own services, in Europe/Warsaw. They never change.
const VERSION_1_DIRECTORY = path.join(__dirname, '../releases/1.0.0');

const readVersion1File = (fileName) => readFileSync(path.join(VERSION_1_DIRECTORY, fileName));

export const readVersion1Backup = () =>
  new Uint8Array(readVersion1File('rodwatch-backup-2026-10-10.db'));

/** Returns the adapters of a phone with the database, photos and preferences of release 1.0.0. */
export const createVersion1Adapters = async () => {
  const database = await openSqlJsDatabase(new Uint8Array(readVersion1File('rodwatch.db')));
  const adapters = await createFakeAdapters({ openDatabase: async () => database });
  for (const fileName of readdirSync(path.join(VERSION_1_DIRECTORY, 'photos'))) {
    await adapters.photoStorage.writePhoto(fileName, readVersion1File(`photos/${fileName}`));
  }
  for (const [name, json] of Object.entries(JSON.parse(readVersion1File('preferences.json')))) {
    await adapters.preferenceStorage.setItem(name, json);
  }
  return adapters;
};
