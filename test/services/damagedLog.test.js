import { MIGRATIONS } from '../../database/migrations';
import { prepareDatabase } from '../../database/prepareDatabase';
import { DamagedLogError, NewerVersionError } from '../../domain/errors';
import { createBackupBytes, openBackupBytes } from '../helpers/backups';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import {
  emptyDatabase,
  readDatabaseBytes,
  replaceStoredText,
  zeroHeader,
  zeroRootPage,
} from '../helpers/damageDatabase';
import { flushPromises, launchServices, launchWithActiveSession } from '../helpers/launchServices';
import { recordStatements } from '../helpers/recordStatements';
import { exportText } from '../helpers/spreadsheets';

let app;
let adapters;

beforeEach(async () => {
  captureReportedErrors();
  app = await launchWithActiveSession({
    rods: [{ id: 'rod-1' }],
    bites: [{ photoFileName: 'carp.jpg' }],
  });
  ({ adapters } = app);
});

const readFileContent = async () => Buffer.from(await readDatabaseBytes(adapters)).toString('hex');

describe.each([
  ['the database is missing or empty', () => emptyDatabase(adapters)],
  ['the header is zeroed', () => zeroHeader(adapters)],
  ['the schema version is zeroed', () => app.database.execAsync('PRAGMA user_version = 0')],
  ['the rods table is damaged', () => zeroRootPage(adapters, 'rods')],
])('a launch when %s', (_, damageLog) => {
  beforeEach(damageLog);

  it('rejects with DamagedLogError, also the second time', async () => {
    await expect(launchServices(adapters)).rejects.toThrow(DamagedLogError);
    await expect(launchServices(adapters)).rejects.toThrow(DamagedLogError);
  });

  it('deletes no photo', async () => {
    await expect(launchServices(adapters)).rejects.toThrow();
    await expect(launchServices(adapters)).rejects.toThrow();
    await flushPromises();

    expect(await adapters.photoStorage.listPhotos()).toEqual(['carp.jpg']);
  });

  it('leaves the file unchanged', async () => {
    const expectedContent = await readFileContent();

    await expect(launchServices(adapters)).rejects.toThrow();

    expect(await readFileContent()).toBe(expectedContent);
  });
});

describe('a launch', () => {
  it('runs no integrity check when the log is healthy', async () => {
    const statements = await recordStatements(adapters);

    await launchServices(adapters);

    expect(statements.join()).not.toMatch(/quick_check|integrity_check/);
  });

  it('rebuilds a damaged index that it reads', async () => {
    await zeroRootPage(adapters, 'sessions_single_active');

    const { store } = await launchServices(adapters);

    expect(store.getState().activeSession).toEqual(app.session);
  });

  it('migrates a log of version 1 that has a damaged index', async () => {
    await emptyDatabase(adapters);
    await prepareDatabase(app.database, MIGRATIONS.slice(0, 1));
    await app.database.execAsync(
      "INSERT INTO sessions VALUES ('s1', 'Old trip', '', 1, 'Lake', 'lake', 0, NULL, 'active', 0)",
    );
    await zeroRootPage(adapters, 'sessions_by_start');

    const { store } = await launchServices(adapters);

    expect(store.getState().activeSession.name).toBe('Old trip');
  });

  it('leaves the database of a newer version unchanged', async () => {
    await app.database.execAsync('PRAGMA user_version = 999');
    const expectedContent = await readFileContent();

    await expect(launchServices(adapters)).rejects.toThrow(NewerVersionError);

    expect(await readFileContent()).toBe(expectedContent);
  });
});

describe('damage while the app runs', () => {
  let backupBytes;

  const OPERATIONS = [
    ['a query', () => app.biteService.getBite(app.bites[0].id)],
    ['a write', () => app.biteService.saveBite({ ...app.bites[0], comment: 'At dawn' })],
    ['a backup', () => createBackupBytes(app)],
    ['a restore', () => openBackupBytes(app, backupBytes)],
    ['an export', () => exportText(app)],
  ];

  beforeEach(async () => {
    backupBytes = await createBackupBytes(app);
  });

  it.each(OPERATIONS)(
    'marks the log as damaged when %s meets a damaged table',
    async (_, runOperation) => {
      await zeroRootPage(adapters, 'bites');

      await expect(runOperation()).rejects.toThrow();
      await flushPromises();

      expect(app.store.getState().isLogDamaged).toBe(true);
    },
  );

  it.each(OPERATIONS)('rebuilds a damaged index that %s meets', async (_, runOperation) => {
    await zeroRootPage(adapters, 'sqlite_autoindex_bites_1');

    await Promise.allSettled([runOperation()]);
    await flushPromises();

    expect(await app.database.getFirstAsync('PRAGMA integrity_check')).toEqual({
      integrity_check: 'ok',
    });
  });

  it('does not mark the log as damaged when a full disk prevents the rebuild', async () => {
    await zeroRootPage(adapters, 'bites_by_bait');
    jest
      .spyOn(adapters.backupFiles, 'copyDatabase')
      .mockRejectedValue(new Error('database or disk is full'));

    await expect(app.integrityService.verifyLog()).rejects.toThrow('disk is full');

    expect(app.store.getState().isLogDamaged).toBe(false);
  });
});

describe('the orphan sweep', () => {
  it('keeps a photo whose entry is missing from the photo index', async () => {
    await app.database.execAsync(
      `DROP INDEX bites_with_photo;
       CREATE INDEX bites_with_photo ON bites (session_id) WHERE photo_file_name IS 'absent'`,
    );
    await replaceStoredText(adapters, "IS 'absent'", 'IS NOT NULL');

    await launchServices(adapters);

    expect(await adapters.photoStorage.listPhotos()).toEqual(['carp.jpg']);
  });

  it('keeps a photo whose name has changed in its row', async () => {
    await replaceStoredText(adapters, 'carp.jpg', 'cbrp.jpg');

    await launchServices(adapters);

    expect(await adapters.photoStorage.listPhotos()).toEqual(['carp.jpg']);
  });

  it('keeps an unreferenced photo when any table is damaged', async () => {
    await adapters.photoStorage.writePhoto('unreferenced.jpg', Uint8Array.of(1));
    await zeroRootPage(adapters, 'casts');

    await launchServices(adapters);

    expect(await adapters.photoStorage.listPhotos()).toEqual(['carp.jpg', 'unreferenced.jpg']);
  });
});
