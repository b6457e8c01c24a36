import './native/images';
import { Platform } from 'react-native';
import { photoLibrary } from '../../adapters/photoLibrary';
import { PhotoPermissionError } from '../../domain/errors';

const { Asset, requestPermissionsAsync } = globalThis.expo.modules.ExpoMediaLibraryNext;

const PHOTO_URI = 'file:///mock/cache/original.jpg';

const getSystemVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  jest.clearAllMocks();
  getSystemVersion.mockReturnValue(Platform.select({ android: 29, ios: '27.1' }));
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('addPhoto', () => {
  it('creates an asset from the file', async () => {
    await photoLibrary.addPhoto(PHOTO_URI);

    expect(Asset.create).toHaveBeenCalledWith(PHOTO_URI);
  });

  it('requests write-only access', async () => {
    await photoLibrary.addPhoto(PHOTO_URI);

    expect(requestPermissionsAsync.mock.calls).toEqual([
      Platform.select({ android: [true, []], ios: [true] }),
    ]);
  });

  it('throws PhotoPermissionError when access is denied', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(photoLibrary.addPhoto(PHOTO_URI)).rejects.toThrow(PhotoPermissionError);
  });

  if (Platform.OS === 'android') {
    it('requests no permission on Android 11', async () => {
      getSystemVersion.mockReturnValue(30);

      await photoLibrary.addPhoto(PHOTO_URI);

      expect(requestPermissionsAsync).not.toHaveBeenCalled();
    });
  }
});
