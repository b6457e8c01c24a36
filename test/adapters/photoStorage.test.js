import { File, Paths } from 'expo-file-system';
import { photoStorage } from '../../adapters/photoStorage';
import { StorageFullError } from '../../domain/errors';

const PHOTO_BYTES = Uint8Array.of(1, 2, 3);
const SOURCE_URI = 'file:///mock/cache/resized.jpg';

const simulateFullDisk = () => jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

// The failure is asynchronous, as on a phone, so it exposes a missing `await`.
const simulateInterruptedCopy = () =>
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    destination.write(Uint8Array.of(1));
    throw new Error('Unable to copy');
  });

beforeEach(() => new File(SOURCE_URI).write(PHOTO_BYTES));

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

describe('copyPhoto', () => {
  it('copies the source into the photo directory', async () => {
    await photoStorage.copyPhoto(SOURCE_URI, 'a.jpg');

    expect(await new File('file:///mock/document/photos/a.jpg').bytes()).toEqual(PHOTO_BYTES);
  });

  it('keeps the source', async () => {
    await photoStorage.copyPhoto(SOURCE_URI, 'a.jpg');

    expect(new File(SOURCE_URI).exists).toBe(true);
  });

  it('throws StorageFullError when the copy fails on a full disk', async () => {
    simulateInterruptedCopy();
    simulateFullDisk();

    await expect(photoStorage.copyPhoto(SOURCE_URI, 'a.jpg')).rejects.toThrow(StorageFullError);
  });

  it('throws the original error when the disk has space', async () => {
    simulateInterruptedCopy();

    await expect(photoStorage.copyPhoto(SOURCE_URI, 'a.jpg')).rejects.toThrow('Unable to copy');
  });

  it('leaves no partial file when the copy fails', async () => {
    simulateInterruptedCopy();

    await expect(photoStorage.copyPhoto(SOURCE_URI, 'a.jpg')).rejects.toThrow();

    expect(await photoStorage.listPhotos()).toEqual([]);
  });
});

describe('writePhoto', () => {
  it('stores the bytes', async () => {
    await photoStorage.writePhoto('a.jpg', PHOTO_BYTES);

    expect(await photoStorage.readPhoto('a.jpg')).toEqual(PHOTO_BYTES);
  });

  it('throws StorageFullError when a full disk truncates the file without an error', async () => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(1);
    simulateFullDisk();

    await expect(photoStorage.writePhoto('a.jpg', PHOTO_BYTES)).rejects.toThrow(StorageFullError);
  });
});

describe('with stored photos', () => {
  beforeEach(async () => {
    await photoStorage.writePhoto('a.jpg', PHOTO_BYTES);
    await photoStorage.writePhoto('b.jpg', PHOTO_BYTES);
  });

  it('lists their file names', async () => {
    expect(await photoStorage.listPhotos()).toEqual(['a.jpg', 'b.jpg']);
  });

  it('returns the size in bytes', async () => {
    expect(await photoStorage.getPhotoSize('a.jpg')).toBe(3);
  });

  it('returns a uri in the document directory', () => {
    expect(photoStorage.getPhotoUri('a.jpg')).toBe('file:///mock/document/photos/a.jpg');
  });

  it('deletes only the named photo', async () => {
    await photoStorage.deletePhoto('a.jpg');

    expect(await photoStorage.listPhotos()).toEqual(['b.jpg']);
  });
});

describe('without stored photos', () => {
  it('lists no file names', async () => {
    expect(await photoStorage.listPhotos()).toEqual([]);
  });

  it('returns null as the content', async () => {
    expect(await photoStorage.readPhoto('a.jpg')).toBeNull();
  });

  it('returns null as the size', async () => {
    expect(await photoStorage.getPhotoSize('a.jpg')).toBeNull();
  });

  it('ignores a deletion', async () => {
    await expect(photoStorage.deletePhoto('a.jpg')).resolves.toBeUndefined();
  });
});
