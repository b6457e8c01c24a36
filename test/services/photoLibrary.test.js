import { PhotoPermissionError } from '../../domain/errors';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { launchWithActiveSession } from '../helpers/launchServices';

const ORIGINAL_URI = 'file:///cache/originals/camera-1.jpg';
const RESIZED_URI = 'file:///cache/camera-1.jpg';

let adapters;
let photoService;
let preferenceService;

beforeEach(async () => {
  ({ adapters, photoService, preferenceService } = await launchWithActiveSession());
});

describe('pickPhoto', () => {
  it('adds the original of a camera photo to the library', async () => {
    await photoService.pickPhoto('camera');

    expect(adapters.photoLibrary.listAddedUris()).toEqual([ORIGINAL_URI]);
  });

  it('adds nothing when the photo comes from the library', async () => {
    await photoService.pickPhoto('library');

    expect(adapters.photoLibrary.listAddedUris()).toEqual([]);
  });

  it('adds nothing when savesToLibrary is off', async () => {
    await preferenceService.setPreference('savesToLibrary', false);

    await photoService.pickPhoto('camera');

    expect(adapters.photoLibrary.listAddedUris()).toEqual([]);
  });

  it('leaves only the resized copy in the cache', async () => {
    await photoService.pickPhoto('camera');

    expect(adapters.photoPicker.listCachedUris()).toEqual([RESIZED_URI]);
  });

  it.each([
    ['denied', new PhotoPermissionError('library')],
    ['failed', new Error('MediaStore is unavailable')],
  ])('returns the resized copy when libraryStatus is %s', async (libraryStatus, error) => {
    captureReportedErrors();
    jest.spyOn(adapters.photoLibrary, 'addPhoto').mockRejectedValue(error);

    const photo = await photoService.pickPhoto('camera');

    expect(photo).toMatchObject({ uri: RESIZED_URI, libraryStatus });
  });

  it('adds the original to the library when it cannot be resized', async () => {
    jest.spyOn(adapters.photoPicker, 'resizePhoto').mockRejectedValue(new Error('Out of memory'));

    await expect(photoService.pickPhoto('camera')).rejects.toThrow('Out of memory');

    expect(adapters.photoLibrary.listAddedUris()).toEqual([ORIGINAL_URI]);
  });
});
