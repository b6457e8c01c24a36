import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { StorageFullError } from '../domain/errors';

// A write that did not fit can leave a little space. Android also counts the blocks reserved for the
// system as available.
const FULL_DISK_THRESHOLD_BYTES = Platform.select({ android: 200, ios: 25 }) * 1024 * 1024;

/**
 * Returns the result of `write`, and converts its failure to StorageFullError when the disk is
 * full. The native modules have no error code for that case.
 * @param {Function} write - Operation that writes to the disk.
 */
export const runDiskWrite = async (write) => {
  try {
    return await write();
  } catch (error) {
    const { availableDiskSpace } = Paths;
    if (availableDiskSpace < FULL_DISK_THRESHOLD_BYTES) {
      const message = `Write failed: availableDiskSpace is ${availableDiskSpace} bytes`;
      throw new StorageFullError(message, { cause: error });
    }
    throw error;
  }
};
