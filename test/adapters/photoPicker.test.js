import './native/images';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { photoPicker } from '../../adapters/photoPicker';
import { PhotoPermissionError, StorageFullError } from '../../domain/errors';

const { ExpoImageManipulator: manipulator, ExponentImagePicker: picker } = globalThis.expo.modules;

const ORIGINAL_URI = 'file:///mock/cache/original.heic';
const RESIZED_URI = 'file:///mock/cache/resized.jpg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

const getAvailableDiskSpace = jest.spyOn(Paths, 'availableDiskSpace', 'get');

const writeFile = (uri, bytes) => {
  new File(uri).write(bytes);
  return { uri };
};

const pickOriginal = async () => ({
  canceled: false,
  assets: [writeFile(ORIGINAL_URI, JPEG_BYTES)],
});

const buildImage = (size) => ({
  ...size,
  saveAsync: jest.fn(async () => writeFile(RESIZED_URI, JPEG_BYTES)),
  release: jest.fn(),
});

/** Makes the manipulator load an image of `size`, and returns its native objects. */
const mockManipulator = (size = { width: 800, height: 600 }) => {
  const image = buildImage(size);
  const resizedImage = buildImage();
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(image).mockResolvedValueOnce(resizedImage),
    resize: jest.fn(),
    release: jest.fn(),
  };
  manipulator.manipulate.mockReturnValue(context);
  return { context, image, resizedImage };
};

const listCachedUris = () => Paths.cache.list().map((file) => file.uri);

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((file) => file.delete());
  getAvailableDiskSpace.mockReturnValue(8_000_000_000);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockImplementation(pickOriginal);
  picker.launchImageLibraryAsync.mockImplementation(pickOriginal);
  mockManipulator();
});

describe('pickPhoto', () => {
  it.each([
    ['camera', 'launchCameraAsync', { mediaTypes: ['images'] }],
    ['library', 'launchImageLibraryAsync', { mediaTypes: ['images'], exif: true }],
  ])('opens the %s for images only', async (source, functionName, expectedOptions) => {
    await photoPicker.pickPhoto(source);

    expect(picker[functionName]).toHaveBeenCalledWith(expectedOptions);
  });

  it('returns the original with its capture time', async () => {
    const exif = { DateTimeOriginal: '2026:10:09 21:48:05', OffsetTimeOriginal: '+02:00' };
    picker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: ORIGINAL_URI, exif }],
    });

    expect(await photoPicker.pickPhoto('library')).toEqual({
      uri: ORIGINAL_URI,
      captureTime: { localMs: Date.parse('2026-10-09T21:48:05Z'), utcOffsetMin: 120 },
    });
  });

  it('returns null when the user cancels', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto('library')).toBeNull();
  });
});

describe('resizePhoto', () => {
  it.each([
    [{ width: 4000, height: 3000 }, { width: 2048 }],
    [{ width: 3000, height: 4000 }, { height: 2048 }],
    [{ width: 2049, height: 2049 }, { height: 2048 }],
  ])('resizes %j to %j', async (size, expectedSize) => {
    const { context } = mockManipulator(size);

    await photoPicker.resizePhoto(ORIGINAL_URI);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not resize an image of 2048 px', async () => {
    const { context } = mockManipulator({ width: 2048, height: 1536 });

    await photoPicker.resizePhoto(ORIGINAL_URI);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('saves the resized image as a JPEG', async () => {
    const { resizedImage } = mockManipulator({ width: 4000, height: 3000 });

    await photoPicker.resizePhoto(ORIGINAL_URI);

    expect(resizedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('re-encodes a small image as a JPEG', async () => {
    const { image } = mockManipulator({ width: 800, height: 600 });

    await photoPicker.resizePhoto(ORIGINAL_URI);

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('releases the native objects when saving fails', async () => {
    const { context, image, resizedImage } = mockManipulator({ width: 4000, height: 3000 });
    resizedImage.saveAsync.mockRejectedValue(new Error('Write failed'));

    await expect(photoPicker.resizePhoto(ORIGINAL_URI)).rejects.toThrow('Write failed');

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(1);
    expect(resizedImage.release).toHaveBeenCalledTimes(1);
  });
});

describe('failures', () => {
  it('throws PhotoPermissionError when the camera permission is denied', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow(PhotoPermissionError);
  });

  it('throws PhotoPermissionError when the picker reports a rejected permission', async () => {
    picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow(PhotoPermissionError);
  });

  it('throws PhotoPermissionError when the permission is rejected on a nearly full disk', async () => {
    picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    getAvailableDiskSpace.mockReturnValue(1_000_000);

    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow(PhotoPermissionError);
  });

  it('throws StorageFullError when the picker fails on a full disk', async () => {
    picker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to write a file'));
    getAvailableDiskSpace.mockReturnValue(0);

    await expect(photoPicker.pickPhoto('library')).rejects.toThrow(StorageFullError);
  });

  it('throws StorageFullError when saving fails on a full disk', async () => {
    const { image } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error('Write failed'));
    getAvailableDiskSpace.mockReturnValue(0);

    await expect(photoPicker.resizePhoto(ORIGINAL_URI)).rejects.toThrow(StorageFullError);
  });
});

if (Platform.OS === 'android') {
  describe('resizePhoto when a full disk truncates the JPEG without an error', () => {
    beforeEach(() => {
      const { image } = mockManipulator();
      image.saveAsync.mockImplementation(async () =>
        writeFile(RESIZED_URI, JPEG_BYTES.slice(0, 3)),
      );
      getAvailableDiskSpace.mockReturnValue(0);
    });

    it('throws StorageFullError', async () => {
      await expect(photoPicker.resizePhoto(ORIGINAL_URI)).rejects.toThrow(StorageFullError);
    });

    it('leaves no file in the cache', async () => {
      await expect(photoPicker.resizePhoto(ORIGINAL_URI)).rejects.toThrow();

      expect(listCachedUris()).toEqual([]);
    });
  });
}

describe('discardPhoto', () => {
  it('deletes the resized copy', async () => {
    const uri = await photoPicker.resizePhoto(ORIGINAL_URI);

    await photoPicker.discardPhoto(uri);

    expect(listCachedUris()).toEqual([]);
  });

  it('ignores a file that the system has removed from the cache', async () => {
    await expect(photoPicker.discardPhoto(RESIZED_URI)).resolves.toBeUndefined();
  });
});
