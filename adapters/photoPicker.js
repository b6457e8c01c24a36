import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { PhotoPermissionError } from '../domain/errors';
import { PhotoSource } from '../domain/photos';
import { deleteFile } from './deleteFile';
import { runDiskWrite } from './diskSpace';
import { resizePhoto } from './resizePhoto';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

const launchCamera = async () => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw new PhotoPermissionError(PhotoSource.CAMERA);
  }
  return runDiskWrite(() => ImagePicker.launchCameraAsync(PICKER_OPTIONS));
};

// The system photo picker runs outside the app and needs no permission.
const launchLibrary = () => runDiskWrite(() => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));

/** Returns the uri of a full-size cache copy of the image from `source`, or null on cancel. */
const pickOriginal = async (source) => {
  const launchPicker = source === PhotoSource.CAMERA ? launchCamera : launchLibrary;
  try {
    const { canceled, assets } = await launchPicker();
    return canceled ? null : assets[0].uri;
  } catch (error) {
    // On Android 7 to 9 the picker itself requests the storage permission. On a nearly full disk,
    // `runDiskWrite` has wrapped that denial.
    const { code } = error.cause ?? error;
    throw code === 'ERR_USER_REJECTED_PERMISSIONS' ? new PhotoPermissionError(source) : error;
  }
};

const hasJpegEndMarker = (bytes) => bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;

const createResizedCopy = async (originalUri) => {
  const file = new File(await resizePhoto(originalUri));
  // Android's manipulator ignores a failed write and returns the truncated file.
  if (Platform.OS === 'android' && !hasJpegEndMarker(await file.bytes())) {
    file.delete();
    throw new Error(`Cannot resize ${originalUri}: the output has no JPEG end marker`);
  }
  return file.uri;
};

export const photoPicker = {
  /**
   * Returns the uri of a resized JPEG in the cache, or null when the user cancels.
   * @param {string} source - A PhotoSource value.
   * @throws {PhotoPermissionError | StorageFullError}
   */
  async pickPhoto(source) {
    const originalUri = await pickOriginal(source);
    if (originalUri === null) {
      return null;
    }
    try {
      return await runDiskWrite(() => createResizedCopy(originalUri));
    } finally {
      deleteFile(new File(originalUri));
    }
  },

  /** Deletes the cache file that `pickPhoto` returned. */
  async discardPhoto(uri) {
    deleteFile(new File(uri));
  },
};
