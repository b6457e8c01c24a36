import './native/sqliteBackup';
import { createHash } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { backupFiles } from '../../adapters/backupFiles';
import { StorageFullError } from '../../domain/errors';

const { ExpoSQLite } = globalThis.expo.modules;

let directory;
let workspace;

const listFileNames = () => directory.list().map((entry) => entry.name);

const saveText = async (text) => {
  const exportWorkspace = await backupFiles.createWorkspace(`workspace-${text}`);
  await exportWorkspace.appendText('temporary.csv', text);
  return exportWorkspace.saveFile('temporary.csv', directory, 'bites.csv');
};

/** Runs `simulateMove(file)` in place of the next move of a file into `directory`. */
const replaceNextMove = (simulateMove) => {
  const { move } = File.prototype;
  const moveSpy = jest.spyOn(File.prototype, 'move').mockImplementation(function (destination) {
    if (destination !== directory) {
      return move.call(this, destination);
    }
    moveSpy.mockRestore();
    return simulateMove(this);
  });
};

const simulateInterruptedMove = () =>
  replaceNextMove(async (file) => {
    new File(directory, file.name).write('partial');
    throw new Error('Unable to move');
  });

const simulateChangedContent = (text) =>
  replaceNextMove(async (file) => {
    await file.move(directory);
    file.write(text);
  });

beforeEach(async () => {
  jest.clearAllMocks();
  // The shipped mock hashes the uri instead of the content.
  jest.spyOn(File.prototype, 'md5', 'get').mockImplementation(function () {
    return createHash('md5').update(this.bytesSync()).digest('hex');
  });
  directory = new Directory('file:///mock/picked/directory');
  directory.create({ intermediates: true });
  workspace = await backupFiles.createWorkspace('workspace-1');
});

afterEach(async () => {
  jest.restoreAllMocks();
  directory.delete();
  await backupFiles.deleteWorkspaces();
});

describe('pickDirectory', () => {
  it('returns the picked directory', async () => {
    expect((await backupFiles.pickDirectory()).uri).toBe(directory.uri);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null when the picker rejects with %s',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

      expect(await backupFiles.pickDirectory()).toBeNull();
    },
  );

  it('rethrows any other error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));

    await expect(backupFiles.pickDirectory()).rejects.toThrow('No activity');
  });
});

describe('pickFile', () => {
  it('returns the picked file', async () => {
    expect((await backupFiles.pickFile()).uri).toBe('file:///mock/picked/file.txt');
  });

  it('returns null when the picker is cancelled', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

    expect(await backupFiles.pickFile()).toBeNull();
  });
});

describe('importFile', () => {
  beforeEach(() => {
    new File(directory, 'backup.db').write('12345');
    // jest-expo's mock copies nothing. Android reads to the end of the stream.
    copyAsync.mockImplementation(async ({ from, to }) =>
      new File(to).write(await new File(from).bytes()),
    );
  });

  it('returns the size of the file', async () => {
    expect(await workspace.importFile(new File(directory, 'backup.db'), 'imported.db')).toBe(5);
  });

  it('imports the whole file when its provider streams it', async () => {
    const pickedFile = new File(directory, 'backup.db');
    // Android's `copy` succeeds without a byte when the source is a pipe.
    jest.spyOn(pickedFile, 'copy').mockImplementation(async (destination) => destination.write(''));

    expect(await workspace.importFile(pickedFile, 'imported.db')).toBe(5);
  });

  it("keeps Android's original and consumes the copy that iOS makes", async () => {
    await workspace.importFile(new File(directory, 'backup.db'), 'imported.db');

    expect(listFileNames()).toEqual(Platform.select({ android: ['backup.db'], ios: [] }));
  });
});

describe('saveFile', () => {
  it('saves all of the appended text', async () => {
    await workspace.appendText('temporary.csv', 'first,');
    await workspace.appendText('temporary.csv', 'second');

    await workspace.saveFile('temporary.csv', directory, 'bites.csv');

    expect(await new File(directory, 'bites.csv').text()).toBe('first,second');
  });

  it('numbers the name when it is in use', async () => {
    await saveText('first');
    await saveText('second');

    expect(await saveText('third')).toBe('bites-3.csv');
  });

  it('keeps the content of an earlier file', async () => {
    await saveText('first');

    await saveText('second');

    expect(await new File(directory, 'bites.csv').text()).toBe('first');
  });

  it('numbers the name when the directory lists opaque ids', async () => {
    await saveText('first');
    jest.spyOn(directory, 'list').mockReturnValue([{ name: 'msf:1042' }]);

    expect(await saveText('second')).toBe('bites-2.csv');
  });

  it('numbers a name that is not listed when the disk is nearly full', async () => {
    await saveText('first');
    jest.spyOn(directory, 'list').mockReturnValue([{ name: 'msf:1042' }]);
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1000);

    expect(await saveText('second')).toBe('bites-2.csv');
  });

  it('rejects when the saved file reads back changed', async () => {
    simulateChangedContent('fir5t');

    await expect(saveText('first')).rejects.toThrow('md5 is');
  });

  it('deletes a saved file that reads back changed', async () => {
    simulateChangedContent('fir5t');

    await Promise.allSettled([saveText('first')]);

    expect(listFileNames()).toEqual([]);
  });

  it('deletes only the partial file when the move fails', async () => {
    await saveText('first');
    simulateInterruptedMove();

    await expect(saveText('second')).rejects.toThrow('Unable to move');

    expect(listFileNames()).toEqual(['bites.csv']);
  });

  it('throws StorageFullError when the move fails on a full disk', async () => {
    simulateInterruptedMove();
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

    await expect(saveText('first')).rejects.toThrow(StorageFullError);
  });

  it('throws StorageFullError when deleting the partial file frees space', async () => {
    simulateInterruptedMove();
    jest
      .spyOn(Paths, 'availableDiskSpace', 'get')
      .mockImplementation(() => (new File(directory, 'bites.csv').exists ? 0 : 1e9));

    await expect(saveText('first')).rejects.toThrow(StorageFullError);
  });
});

describe('openDatabase', () => {
  it('opens the file in the workspace', async () => {
    const database = await workspace.openDatabase('backup.db');

    expect(database.databasePath).toBe('file:///mock/cache/workspaces/workspace-1/backup.db');
  });
});

describe('copyDatabase', () => {
  it('passes the destination first to the native backup', async () => {
    const source = await workspace.openDatabase('source.db');
    const destination = await workspace.openDatabase('destination.db');

    await backupFiles.copyDatabase(source, destination);

    expect(ExpoSQLite.backupDatabaseAsync.mock.calls[0][0]).toBe(destination.nativeDatabase);
  });
});

describe('deleteFiles', () => {
  it('closes the open databases', async () => {
    const database = await workspace.openDatabase('backup.db');

    await workspace.deleteFiles();

    expect(database.nativeDatabase.closeAsync).toHaveBeenCalledTimes(1);
  });

  it('deletes the directory of the workspace', async () => {
    await workspace.appendText('temporary.csv', 'text');

    await workspace.deleteFiles();

    expect(new Directory(Paths.cache, 'workspaces').list()).toEqual([]);
  });
});

describe('deleteWorkspaces', () => {
  it('deletes the files of every workspace', async () => {
    await workspace.appendText('temporary.csv', 'text');

    await backupFiles.deleteWorkspaces();

    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('getFileInfo', () => {
  it.each([
    ['catches.csv', 'catches.csv'],
    ['catches.csv', 'primary:catches.csv'],
    [null, 'msf:1042'],
  ])('returns the file name %j when the picked name is %j', (fileName, name) => {
    expect(backupFiles.getFileInfo({ name, size: 12 })).toEqual({ fileName, byteCount: 12 });
  });
});
