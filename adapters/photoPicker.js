import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { PhotoPermissionError } from '../domain/errors';
import { parseCaptureTime, PhotoSource } from '../domain/photos';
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
const launchLibrary = () =>
  runDiskWrite(() => ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, exif: true }));

const parsePickerResult = ({ canceled, assets }) =>
  canceled ? null : { uri: assets[0].uri, captureTime: parseCaptureTime(assets[0].exif) };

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

/** The camera and the system's photo picker. An original is a full-size file in the cache. */
export const photoPicker = {
  /**
   * Returns the original as `{ uri, captureTime }`, or null when the user cancels.
   * @param {string} source - A PhotoSource value.
   * @throws {PhotoPermissionError | StorageFullError}
   */
  async pickPhoto(source) {
    const launchPicker = source === PhotoSource.CAMERA ? launchCamera : launchLibrary;
    try {
      return parsePickerResult(await launchPicker());
    } catch (error) {
      // On Android 7 to 9 the picker itself requests the storage permission. On a nearly full disk,
      // `runDiskWrite` has wrapped that denial.
      const code = error?.cause?.code ?? error?.code;
      throw code === 'ERR_USER_REJECTED_PERMISSIONS' ? new PhotoPermissionError(source) : error;
    }
  },

  /** Returns, once, the original of a pick during which Android closed the app, or null. */
  async takePendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result?.assets ? parsePickerResult(result) : null;
  },

  /**
   * Returns the uri of a resized JPEG in the cache.
   * @throws {StorageFullError}
   */
  resizePhoto: (originalUri) => runDiskWrite(() => createResizedCopy(originalUri)),

  /** Deletes an original or a resized copy from the cache. */
  async discardPhoto(uri) {
    deleteFile(new File(uri));
  },
};
