import { InvalidBackupError } from '../../domain/backup/backupProblems';
import { DamagedLogError, StorageFullError } from '../../domain/errors';
import { createRecoveryService } from '../../services/recovery/recoveryService';
import { backUpSessions, readLog } from '../helpers/backups';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { readDatabaseBytes, zeroHeader } from '../helpers/damageDatabase';
import { installFakeClock, launchServices, launchWithSessions } from '../helpers/launchServices';
import { seedSession } from '../helpers/seedSession';

const DAMAGED_FILE_NAME = 'rodwatch-damaged-2026-10-10.db';
const DIRECTORY_NAME = 'rodwatch-2026-10-10-060000';

let backupBytes;
let adapters;
let recoveryService;

beforeAll(async () => {
  installFakeClock();
  backupBytes = await backUpSessions([{ name: 'May trip', bites: [{ photoFileName: 'may.jpg' }] }]);
});

beforeEach(async () => {
  captureReportedErrors();
  ({ adapters } = await launchWithSessions([
    { bites: [{ photoFileName: 'a.jpg' }, { photoFileName: 'b.jpg' }] },
  ]));
  await zeroHeader(adapters);
  adapters.backupFiles.setPickedFile(backupBytes);
  recoveryService = createRecoveryService(adapters);
});

const openBackup = () => recoveryService.openBackup(jest.fn());

const restoreBackup = async () => recoveryService.restoreBackup(await openBackup(), jest.fn());

describe('setLogAside', () => {
  it('lets the next launch start an empty log', async () => {
    await recoveryService.setLogAside();

    const log = await readLog(await launchServices(adapters));

    expect(log).toMatchObject({ sessions: [], photoFileNames: [] });
  });

  it('keeps the damaged database byte for byte', async () => {
    const damagedBytes = await readDatabaseBytes(adapters);

    await recoveryService.setLogAside();

    const setAsideBytes = adapters.logFiles.readSetAsideFile(DAMAGED_FILE_NAME);
    expect(Buffer.compare(setAsideBytes, damagedBytes)).toBe(0);
  });

  it('keeps both logs and their photos when a second log is damaged on the same day', async () => {
    await recoveryService.setLogAside();
    await seedSession(adapters, { bites: [{ photoFileName: 'c.jpg' }] });
    await zeroHeader(adapters);

    await recoveryService.setLogAside();

    expect(adapters.logFiles.listSetAsideNames()).toEqual([
      DAMAGED_FILE_NAME,
      'a.jpg',
      'b.jpg',
      'rodwatch-damaged-2026-10-10-2.db',
      'c.jpg',
    ]);
  });

  describe.each(['setDatabaseAside', 'setPhotosAside'])('interrupted at %s', (methodName) => {
    beforeEach(async () => {
      jest.spyOn(adapters.logFiles, methodName).mockRejectedValueOnce(new Error('Killed'));
      await Promise.allSettled([recoveryService.setLogAside()]);
    });

    it('leaves a log that the next launch reports as damaged', async () => {
      await expect(launchServices(adapters)).rejects.toThrow(DamagedLogError);
    });

    it('sets every file aside at the second attempt', async () => {
      await recoveryService.setLogAside();

      expect(adapters.logFiles.listSetAsideNames()).toEqual([DAMAGED_FILE_NAME, 'a.jpg', 'b.jpg']);
    });
  });
});

describe.each([
  [
    'the picker is cancelled',
    () => {
      adapters.backupFiles.cancelNextPick();
      return openBackup();
    },
  ],
  [
    'the file is refused',
    () => {
      adapters.backupFiles.setPickedFile(Buffer.from('Not a backup'));
      return expect(openBackup()).rejects.toThrow(InvalidBackupError);
    },
  ],
  ['the restore is not confirmed', async () => recoveryService.closeBackup(await openBackup())],
])('openBackup when %s', (_, abandonRestore) => {
  beforeEach(abandonRestore);

  it('sets nothing aside', () => {
    expect(adapters.logFiles.listSetAsideNames()).toEqual([]);
  });

  it('leaves no temporary file', () => {
    expect(adapters.backupFiles.countWorkspaces()).toBe(0);
  });
});

describe('restoreBackup', () => {
  it('makes the backup and its photos the log', async () => {
    await restoreBackup();

    const log = await readLog(await launchServices(adapters));

    expect(log).toMatchObject({
      sessions: [{ name: 'May trip' }],
      photoFileNames: [log.bites[0].photo_file_name],
    });
  });

  it('sets the damaged log and its photos aside', async () => {
    await restoreBackup();

    expect(adapters.logFiles.listSetAsideNames()).toEqual([DAMAGED_FILE_NAME, 'a.jpg', 'b.jpg']);
  });

  describe('after it has failed on a full disk', () => {
    beforeEach(async () => {
      jest.spyOn(adapters.photoStorage, 'writePhoto').mockRejectedValueOnce(new StorageFullError());
      await expect(restoreBackup()).rejects.toThrow(StorageFullError);
    });

    it('succeeds at the second attempt', async () => {
      await restoreBackup();

      const { sessions } = await readLog(await launchServices(adapters));

      expect(sessions).toMatchObject([{ name: 'May trip' }]);
    });

    it('still lets the user save the photos', async () => {
      expect(await recoveryService.saveAllPhotos(jest.fn())).toMatchObject({ savedCount: 2 });
    });
  });
});

describe('saveAllPhotos', () => {
  const saveAllPhotos = () => recoveryService.saveAllPhotos(jest.fn());

  it('copies each photo into a new directory', async () => {
    await saveAllPhotos();

    expect(adapters.logFiles.listCopiedPaths()).toEqual([
      `${DIRECTORY_NAME}/a.jpg`,
      `${DIRECTORY_NAME}/b.jpg`,
    ]);
  });

  it('returns null when the picker is cancelled', async () => {
    adapters.backupFiles.cancelNextPick();

    expect(await saveAllPhotos()).toBeNull();
  });

  it('copies the other photos when one is unreadable', async () => {
    jest.spyOn(adapters.logFiles, 'copyFile').mockRejectedValueOnce(new Error('I/O error'));

    expect(await saveAllPhotos()).toMatchObject({ savedCount: 1, failedCount: 1 });
  });

  it('rejects when no photo can be copied', async () => {
    jest.spyOn(adapters.logFiles, 'copyFile').mockRejectedValue(new Error('Read-only'));

    await expect(saveAllPhotos()).rejects.toThrow('savedCount is 0');
  });

  it('rejects when the disk fills up', async () => {
    jest.spyOn(adapters.logFiles, 'copyFile').mockRejectedValueOnce(new StorageFullError());

    await expect(saveAllPhotos()).rejects.toThrow(StorageFullError);
  });
});
