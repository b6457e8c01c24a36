import './native/sqliteBackup';
import { Directory, File } from 'expo-file-system';
import { createDatabaseOpener } from '../../adapters/createDatabaseOpener';
import { createLogFiles } from '../../adapters/createLogFiles';
import { photoStorage } from '../../adapters/photoStorage';

const databaseOpener = createDatabaseOpener('rodwatch.db');
const logFiles = createLogFiles(databaseOpener);

const getDatabaseFile = () => new File('file:///documents/SQLite/rodwatch.db');

const listSetAsideNames = async () => (await logFiles.listSetAsideFiles()).map(({ name }) => name);

beforeEach(async () => {
  await logFiles.deleteSetAsideFiles();
  getDatabaseFile().create({ intermediates: true, overwrite: true });
  getDatabaseFile().write('damaged pages');
  await photoStorage.writePhoto('a.jpg', Uint8Array.of(1));
});

describe('setDatabaseAside', () => {
  it('moves the file', async () => {
    await logFiles.setDatabaseAside('damaged.db');

    const [{ uri }] = await logFiles.listSetAsideFiles();
    expect(await new File(uri).text()).toBe('damaged pages');
    expect(getDatabaseFile().exists).toBe(false);
  });

  it('replaces the open handle, which would follow the moved file', async () => {
    const database = await databaseOpener.openDatabase();

    await logFiles.setDatabaseAside('damaged.db');

    expect(database.nativeDatabase.closeAsync).toHaveBeenCalled();
    expect(await databaseOpener.openDatabase()).not.toBe(database);
  });

  it.each([
    ['missing', (file) => file.delete()],
    ['empty', (file) => file.write('')],
  ])('sets nothing aside when the file is %s', async (_, damageFile) => {
    damageFile(getDatabaseFile());

    await logFiles.setDatabaseAside('damaged.db');

    expect(await listSetAsideNames()).toEqual([]);
  });
});

describe('setPhotosAside', () => {
  it('empties the photo storage', async () => {
    await logFiles.setPhotosAside('photos-1');

    expect(await photoStorage.listPhotos()).toEqual([]);
  });

  it('keeps the photos that were set aside earlier', async () => {
    await logFiles.setPhotosAside('photos-1');
    await photoStorage.writePhoto('b.jpg', Uint8Array.of(2));

    await logFiles.setPhotosAside('photos-2');

    expect(await listSetAsideNames()).toEqual(['a.jpg', 'b.jpg']);
  });
});

describe('deleteSetAsideFiles', () => {
  it('deletes only the set-aside files', async () => {
    await logFiles.setDatabaseAside('damaged.db');

    await logFiles.deleteSetAsideFiles();

    expect(await listSetAsideNames()).toEqual([]);
    expect(await photoStorage.listPhotos()).toEqual(['a.jpg']);
  });
});

describe('copyFile', () => {
  it('copies into a new directory and keeps the source', async () => {
    const pickedDirectory = new Directory('file:///mock/picked');
    pickedDirectory.create({ intermediates: true, idempotent: true });
    const outputDirectory = await logFiles.createDirectory(pickedDirectory, 'rodwatch');

    await logFiles.copyFile({ uri: photoStorage.getPhotoUri('a.jpg') }, outputDirectory);

    expect(new File('file:///mock/picked/rodwatch/a.jpg').exists).toBe(true);
    expect(await photoStorage.listPhotos()).toEqual(['a.jpg']);
  });
});
