import { screen } from '@testing-library/react-native';
import { PhotoPermissionError } from '../../domain/errors';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { tapControls } from '../helpers/interactions';
import { quitApp, renderApp, renderWithActiveSession } from '../helpers/renderApp';
import { suspendCalls } from '../helpers/suspendCalls';

let adapters;

beforeEach(async () => {
  adapters = await renderWithActiveSession();
});

describe('a camera photo', () => {
  it('stays out of the photo library when the switch in Settings is off', async () => {
    await tapControls(['Settings', 'Save to photo library', 'Back']);

    await tapControls(['Log bite on rod 1', 'Camera']);

    expect(adapters.photoLibrary.listAddedUris()).toEqual([]);
  });

  it('stays in the form, with a message, when the photo library is denied', async () => {
    jest
      .spyOn(adapters.photoLibrary, 'addPhoto')
      .mockRejectedValue(new PhotoPermissionError('library'));

    await tapControls(['Log bite on rod 1', 'Camera']);

    expect(screen.getByLabelText('Catch photo')).toBeOnTheScreen();
    expect(screen.getByText('Not saved to your photo library')).toBeOnTheScreen();
  });

  it('is announced at launch when Android closed the app behind the camera', async () => {
    const { photoPicker } = adapters;
    const original = await photoPicker.pickPhoto('camera');
    jest.spyOn(photoPicker, 'takePendingPhoto').mockResolvedValue(original);
    suspendCalls(photoPicker, 'pickPhoto');
    await tapControls(['Log bite on rod 1', 'Camera']);
    quitApp();

    await renderApp(adapters);

    expect(screen.getByText('Photo added to your bite')).toBeOnTheScreen();
  });
});

describe('an unexpected error while picking a photo', () => {
  it.each([
    ['a corrupt JPEG', new Error('Could not decode the image')],
    ['an object without a message', { code: 'ERR_UNKNOWN' }],
    ['a rejection without a value', undefined],
  ])('shows a message and reports the cause of %s', async (_, error) => {
    const reportSpy = captureReportedErrors();
    jest.spyOn(adapters.photoPicker, 'resizePhoto').mockRejectedValue(error);

    await tapControls(['Log bite on rod 1', 'Library']);

    expect(screen.getByText('Could not add the photo')).toBeOnTheScreen();
    expect(reportSpy).toHaveBeenCalledWith(error);
  });
});
