import './native/asyncStorage';
import { Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';
import { preferenceStorage } from '../../adapters/preferenceStorage';
import { StorageFullError } from '../../domain/errors';

const { multiGet, multiSet } = NativeModules.RNCAsyncStorage;

const simulateFailedWrite = (availableDiskSpace) => {
  multiSet.mockImplementation((_entries, callback) => callback([{ message: 'Failed to write' }]));
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableDiskSpace);
};

describe('getItem', () => {
  it('returns the stored value', async () => {
    multiGet.mockImplementation(([key], callback) => callback(null, [[key, '"list"']]));

    expect(await preferenceStorage.getItem('historyView')).toBe('"list"');
  });
});

describe('setItem', () => {
  it('sends the key and value', async () => {
    multiSet.mockImplementation((_entries, callback) => callback(null));

    await preferenceStorage.setItem('historyView', '"list"');

    expect(multiSet).toHaveBeenCalledWith([['historyView', '"list"']], expect.any(Function));
  });

  it('throws StorageFullError when it fails on a full disk', async () => {
    simulateFailedWrite(0);

    await expect(preferenceStorage.setItem('key', '1')).rejects.toThrow(StorageFullError);
  });

  it('throws the original error when the disk has space', async () => {
    simulateFailedWrite(1_000_000_000);

    await expect(preferenceStorage.setItem('key', '1')).rejects.toThrow('Failed to write');
  });
});
