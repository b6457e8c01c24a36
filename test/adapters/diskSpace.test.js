import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { runDiskWrite } from '../../adapters/diskSpace';
import { StorageFullError } from '../../domain/errors';

const { fullMegabytes, thresholdMegabytes } = Platform.select({
  android: { fullMegabytes: 199, thresholdMegabytes: 200 },
  ios: { fullMegabytes: 24, thresholdMegabytes: 25 },
});

const WRITE_ERROR = new Error('Failed to write');

const runFailingWrite = (availableMegabytes) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableMegabytes * 1024 * 1024);
  return runDiskWrite(() => Promise.reject(WRITE_ERROR));
};

describe('runDiskWrite', () => {
  it(`throws StorageFullError when a write fails with ${fullMegabytes} MB free`, async () => {
    await expect(runFailingWrite(fullMegabytes)).rejects.toThrow(StorageFullError);
  });

  it(`throws the original error when a write fails with ${thresholdMegabytes} MB free`, async () => {
    await expect(runFailingWrite(thresholdMegabytes)).rejects.toBe(WRITE_ERROR);
  });
});
