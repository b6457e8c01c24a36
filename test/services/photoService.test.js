import { captureReportedErrors } from '../helpers/captureReportedErrors';
import {
  installFakeClock,
  launchServices,
  launchWithActiveSession,
} from '../helpers/launchServices';

/** Launches with `bite`, whose photo is old.jpg, and with `pickedPhotoUri` in the cache. */
const launchWithPhotoBite = async () => {
  const app = await launchWithActiveSession({ bites: [{ photoFileName: 'old.jpg' }] });
  return {
    ...app,
    bite: app.bites[0],
    pickedPhotoUri: (await app.photoService.pickPhoto('camera')).uri,
  };
};

const launchWithPhotoDraft = async () => {
  const app = await launchWithActiveSession();
  await app.biteService.saveDraft({
    ...app.biteService.buildUnsavedBite(app.session, app.rods[0]),
    pickedPhotoUri: (await app.photoService.pickPhoto('camera')).uri,
  });
  return { ...app, draft: app.store.getState().drafts[0] };
};

beforeEach(installFakeClock);

describe('storePickedPhotoInQueue', () => {
  it('keeps only a file with a new name when a photo is replaced', async () => {
    const { biteService, adapters, bite, pickedPhotoUri } = await launchWithPhotoBite();

    await biteService.saveBite({ ...bite, pickedPhotoUri });

    const { photoFileName } = await biteService.getBite(bite.id);
    expect(photoFileName).not.toBe('old.jpg');
    expect(await adapters.photoStorage.listPhotos()).toEqual([photoFileName]);
  });

  it('stores the picked bytes when a failed save is repeated', async () => {
    const { biteService, adapters, database, bite, pickedPhotoUri } = await launchWithPhotoBite();
    jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    await expect(biteService.saveBite({ ...bite, pickedPhotoUri })).rejects.toThrow('disk I/O');

    await biteService.saveBite({ ...bite, pickedPhotoUri });

    const { photoFileName } = await biteService.getBite(bite.id);
    expect(await adapters.photoStorage.readPhoto(photoFileName)).toEqual(
      Uint8Array.of(0xff, 0xd8, 0xff, 1),
    );
  });
});

describe('commitAndPrunePhotosInQueue', () => {
  it('keeps the file when another field is edited', async () => {
    const { biteService, adapters, bite } = await launchWithPhotoBite();

    await biteService.saveBite({ ...bite, comment: 'Long fight' });

    expect(await adapters.photoStorage.listPhotos()).toEqual(['old.jpg']);
  });

  it.each([
    ['the bite is deleted', ({ biteService, bite }) => biteService.removeBite(bite)],
    [
      'the photo is removed',
      ({ biteService, bite }) => biteService.saveBite({ ...bite, photoFileName: null }),
    ],
    [
      'the fish is saved as lost',
      ({ biteService, bite, pickedPhotoUri }) =>
        biteService.saveBite({ ...bite, pickedPhotoUri, lost: true }),
    ],
  ])('leaves no file when %s', async (_, runCommand) => {
    const app = await launchWithPhotoBite();

    await runCommand(app);

    expect(await app.adapters.photoStorage.listPhotos()).toEqual([]);
  });

  it.each([
    ['it is discarded', ({ biteService, draft }) => biteService.discardDraft(draft)],
    ['the session ends', ({ sessionEndService }) => sessionEndService.endSession()],
  ])('deletes the file of a draft when %s', async (_, runCommand) => {
    const app = await launchWithPhotoDraft();

    await runCommand(app);

    expect(await app.adapters.photoStorage.listPhotos()).toEqual([]);
  });

  it('keeps the file of a draft when it is saved as a bite', async () => {
    const { biteService, adapters, draft } = await launchWithPhotoDraft();

    await biteService.saveBite({ ...draft, weightGrams: 12_400 });

    expect(await adapters.photoStorage.listPhotos()).toEqual([draft.photoFileName]);
  });

  it('deletes the bite when its file cannot be deleted', async () => {
    const { biteService, adapters, bite } = await launchWithPhotoBite();
    jest.spyOn(adapters.photoStorage, 'deletePhoto').mockRejectedValue(new Error('File is busy'));
    captureReportedErrors();

    await biteService.removeBite(bite);

    expect(await biteService.getBite(bite.id)).toBeNull();
  });
});

describe('deleteOrphanedPhotos', () => {
  it('deletes a file at launch when no bite references it', async () => {
    const { adapters } = await launchWithPhotoBite();
    await adapters.photoStorage.writePhoto('orphan.jpg', Uint8Array.of(1));

    await launchServices(adapters);

    expect(await adapters.photoStorage.listPhotos()).toEqual(['old.jpg']);
  });

  it('keeps a file at launch when a draft references it', async () => {
    const { adapters, draft } = await launchWithPhotoDraft();

    await launchServices(adapters);

    expect(await adapters.photoStorage.listPhotos()).toEqual([draft.photoFileName]);
  });

  it('does not block the launch when the files cannot be listed', async () => {
    const { adapters, session } = await launchWithPhotoBite();
    jest.spyOn(adapters.photoStorage, 'listPhotos').mockRejectedValue(new Error('Access denied'));
    captureReportedErrors();

    const { store } = await launchServices(adapters);

    expect(store.getState().activeSession).toEqual(session);
  });
});

describe('discardPickedPhotos', () => {
  it('deletes the cached file when its form closes', async () => {
    const { photoService, adapters, pickedPhotoUri } = await launchWithPhotoBite();

    await photoService.discardPickedPhotos([pickedPhotoUri]);

    expect(adapters.photoPicker.listCachedUris()).toEqual([]);
  });
});
