import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { PhotoPermissionError } from '../domain/errors';
import { PhotoSource } from '../domain/photos';
import { runDiskWrite } from './diskSpace';

const ANDROID_11_API_LEVEL = 30;
const IS_WRITE_ONLY = true;

const requestAddPermission = async () => {
  // From Android 11 an app adds media without a permission, yet the library prompts on 11 and 12.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
    return true;
  }
  // Expo Go on Android rejects a request that lists the "photo" read permission.
  const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, []);
  return granted;
};

/** The phone's photo library. The app adds to it and cannot read it. */
export const photoLibrary = {
  /**
   * Adds a copy of the image file at `uri`.
   * @throws {PhotoPermissionError | StorageFullError}
   */
  async addPhoto(uri) {
    if (!(await requestAddPermission())) {
      throw new PhotoPermissionError(PhotoSource.LIBRARY);
    }
    await runDiskWrite(() => Asset.create(uri));
  },
};
