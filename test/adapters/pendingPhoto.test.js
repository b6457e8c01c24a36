import './native/images';
import { File, Paths } from 'expo-file-system';
import { photoLibrary } from '../../adapters/photoLibrary';
import { photoPicker } from '../../adapters/photoPicker';
import { photoStorage } from '../../adapters/photoStorage';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { NOW } from '../helpers/factories';
import { flushPromises, launchServices } from '../helpers/launchServices';
import { seedActiveSession } from '../helpers/seedSession';

const {
  ExpoImageManipulator: manipulator,
  ExpoMediaLibraryNext: mediaLibrary,
  ExponentImagePicker: picker,
} = globalThis.expo.modules;

const ORIGINAL_URI = 'file:///mock/cache/original.jpg';
const RESIZED_URI = 'file:///mock/cache/resized.jpg';
const RESIZED_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

let adapters;

const writeFile = (uri, bytes) => {
  new File(uri).write(bytes);
  return { uri };
};

beforeEach(async () => {
  jest.clearAllMocks();
  adapters = await createFakeAdapters({ photoLibrary, photoPicker, photoStorage });
  await seedActiveSession(adapters, {
    drafts: [
      { id: 'draft-1', caughtAt: NOW - 3000 },
      { id: 'draft-2', caughtAt: NOW - 2000 },
      { id: 'draft-3', caughtAt: NOW - 1000 },
    ],
    bites: [{ id: 'bite-1' }, { id: 'bite-with-photo', photoFileName: 'old.jpg' }],
  });
  mediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.getPendingResultAsync.mockResolvedValue({
    canceled: false,
    assets: [writeFile(ORIGINAL_URI, Uint8Array.of(1))],
  });
  const image = { saveAsync: async () => writeFile(RESIZED_URI, RESIZED_BYTES), release() {} };
  manipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
});

/** Opens the camera for `biteId` in a process that never gets the result, and launches again. */
const relaunchDuringCamera = async (biteId) => {
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  (await launchServices(adapters)).cameraService.takePhoto(biteId);
  await flushPromises();
  return launchServices(adapters);
};

const listDraftPhotos = ({ store }) => store.getState().drafts.map((draft) => draft.photoFileName);

describe('a launch after Android closed the app behind the camera', () => {
  it('attaches the photo only to the draft that opened the camera', async () => {
    const app = await relaunchDuringCamera('draft-2');

    expect(listDraftPhotos(app)).toEqual([null, expect.any(String), null]);
  });

  it('stores the resized photo', async () => {
    const [fileName] = listDraftPhotos(await relaunchDuringCamera('draft-1'));

    expect(await photoStorage.readPhoto(fileName)).toEqual(RESIZED_BYTES);
  });

  it('leaves no file in the cache', async () => {
    await relaunchDuringCamera('draft-1');

    expect(Paths.cache.list()).toEqual([]);
  });

  it.each(['draft-1', 'unstored-bite'])(
    'adds the original for %s to the library',
    async (biteId) => {
      await relaunchDuringCamera(biteId);

      expect(mediaLibrary.Asset.create).toHaveBeenCalledWith(ORIGINAL_URI);
    },
  );

  it('attaches the photo to a saved bite that has none', async () => {
    const { biteService } = await relaunchDuringCamera('bite-1');

    expect((await biteService.getBite('bite-1')).photoFileName).toMatch(/\.jpg$/);
  });

  it('does not replace the photo of a saved bite', async () => {
    const { biteService } = await relaunchDuringCamera('bite-with-photo');

    expect((await biteService.getBite('bite-with-photo')).photoFileName).toBe('old.jpg');
  });

  it('changes no draft when Android has no pending result', async () => {
    picker.getPendingResultAsync.mockResolvedValue(null);

    expect(listDraftPhotos(await relaunchDuringCamera('draft-1'))).toEqual([null, null, null]);
  });

  it('completes with the status "failed" when the pending result cannot be read', async () => {
    captureReportedErrors();
    picker.getPendingResultAsync.mockRejectedValue(new Error('Failed to read a file'));

    const { store } = await relaunchDuringCamera('draft-1');

    expect(store.getState().pendingPhotoStatus).toBe('failed');
  });
});

describe('a launch after the camera has returned', () => {
  it('does not attach the pending result of a later pick', async () => {
    picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    await (await launchServices(adapters)).cameraService.takePhoto('draft-1');

    const app = await launchServices(adapters);

    expect(listDraftPhotos(app)).toEqual([null, null, null]);
  });
});
