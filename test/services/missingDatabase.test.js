import { DamagedLogError, StorageFullError } from '../../domain/errors';
import { createRecoveryService } from '../../services/recovery/recoveryService';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createBackupBytes, readLog } from '../helpers/backups';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { emptyDatabase } from '../helpers/damageDatabase';
import { launchServices, launchWithSessions } from '../helpers/launchServices';

const launchAndListSessions = async (adapters) => {
  const { sessions } = await readLog(await launchServices(adapters));
  return sessions;
};

describe('a log without photos whose database is missing or empty', () => {
  let adapters;

  beforeEach(async () => {
    const app = await launchWithSessions([{ name: 'May trip' }]);
    ({ adapters } = app);
    adapters.backupFiles.setPickedFile(await createBackupBytes(app));
    await emptyDatabase(adapters);
  });

  it('is damaged, also at the second launch', async () => {
    await expect(launchServices(adapters)).rejects.toThrow(DamagedLogError);
    await expect(launchServices(adapters)).rejects.toThrow(DamagedLogError);
  });

  it('opens empty after it is set aside', async () => {
    await createRecoveryService(adapters).setLogAside();

    expect(await launchAndListSessions(adapters)).toEqual([]);
  });

  it('opens with its sessions after a restore', async () => {
    const recoveryService = createRecoveryService(adapters);

    await recoveryService.restoreBackup(await recoveryService.openBackup(jest.fn()), jest.fn());

    expect(await launchAndListSessions(adapters)).toMatchObject([{ name: 'May trip' }]);
  });
});

describe('a new install', () => {
  it('opens an empty log', async () => {
    expect(await launchAndListSessions(await createFakeAdapters())).toEqual([]);
  });

  it('opens an empty log after a first launch that failed on a full disk', async () => {
    const adapters = await createFakeAdapters();
    const database = await adapters.openDatabase();
    jest.spyOn(database, 'execAsync').mockRejectedValueOnce(new StorageFullError());
    await expect(launchServices(adapters)).rejects.toThrow(StorageFullError);

    expect(await launchAndListSessions(adapters)).toEqual([]);
  });

  it('opens an empty log when the marker cannot be written', async () => {
    captureReportedErrors();
    const adapters = await createFakeAdapters();
    jest.spyOn(adapters.preferenceStorage, 'setItem').mockRejectedValue(new StorageFullError());

    expect(await launchAndListSessions(adapters)).toEqual([]);
  });
});

describe('a phone that is set up from a system backup', () => {
  it('opens the log when the backup holds the database and the preferences', async () => {
    const { adapters } = await launchWithSessions([{ name: 'May trip' }]);
    const { openDatabase, preferenceStorage } = adapters;

    const newAdapters = await createFakeAdapters({ openDatabase, preferenceStorage });

    expect(await launchAndListSessions(newAdapters)).toMatchObject([{ name: 'May trip' }]);
  });

  it('opens the log when the backup holds only the database', async () => {
    const { adapters } = await launchWithSessions([{ name: 'May trip' }]);

    const newAdapters = await createFakeAdapters({ openDatabase: adapters.openDatabase });

    expect(await launchAndListSessions(newAdapters)).toMatchObject([{ name: 'May trip' }]);
  });
});
