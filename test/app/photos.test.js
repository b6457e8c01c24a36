import { fireEvent, screen } from '@testing-library/react-native';
import { PhotoPermissionError } from '../../domain/errors';
import { parseTime } from '../helpers/factories';
import { flushUpdates } from '../helpers/flushUpdates';
import { getControl, tapControl, tapControls, typeText } from '../helpers/interactions';
import { renderWithActiveSession } from '../helpers/renderApp';
import { suspendCalls } from '../helpers/suspendCalls';

const SESSION_WITH_PHOTO = {
  location: 'Willow Mere',
  bites: [
    { species: 'Tench', caughtAt: parseTime('2026-10-09 21:48'), photoFileName: 'tench.jpg' },
  ],
};

const failPhotoLoad = async () => {
  fireEvent(screen.getByLabelText('Catch photo'), 'error', {
    nativeEvent: { error: 'No such file' },
  });
  await flushUpdates();
};

describe('picking a photo', () => {
  const openNewBite = async () => {
    const adapters = await renderWithActiveSession();
    await tapControl('Log bite on rod 1');
    return adapters;
  };

  it.each([
    ['Camera access is off', 'Camera', 'camera'],
    ['Photo access is off', 'Library', 'library'],
  ])('shows "%s" when the %s permission is denied', async (message, controlName, source) => {
    const { photoPicker } = await openNewBite();
    jest.spyOn(photoPicker, 'pickPhoto').mockRejectedValue(new PhotoPermissionError(source));

    await tapControl(controlName);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('saves the bite without a photo when the permission was denied', async () => {
    const { photoPicker } = await openNewBite();
    jest.spyOn(photoPicker, 'pickPhoto').mockRejectedValue(new PhotoPermissionError('camera'));
    await typeText('Weight', '9');

    await tapControls(['Camera', 'Save']);

    expect(getControl('Common carp, 9.00 kg, 06:00, rod 1')).toBeOnTheScreen();
  });

  it('moves the photo from the cache to storage when the bite is saved', async () => {
    const { photoPicker, photoStorage } = await openNewBite();
    await typeText('Weight', '9');

    await tapControls(['Library', 'Save']);

    expect(await photoStorage.listPhotos()).toHaveLength(1);
    expect(photoPicker.listCachedUris()).toEqual([]);
  });

  it('deletes every picked file when the form is discarded', async () => {
    const { photoPicker } = await openNewBite();

    await tapControls(['Library', 'Library', 'Close', 'Discard changes']);

    expect(photoPicker.listCachedUris()).toEqual([]);
  });

  it.each(['Save', 'Finish later'])('disables "%s" when a pick is pending', async (controlName) => {
    const { photoPicker } = await openNewBite();
    suspendCalls(photoPicker, 'pickPhoto');

    await tapControl('Library');

    expect(getControl(controlName)).toBeDisabled();
  });

  it('keeps a photo that is being resized when the user taps Close and keeps editing', async () => {
    const { photoPicker } = await openNewBite();
    const resumePicker = suspendCalls(photoPicker, 'pickPhoto');
    await tapControls(['Library', 'Close', 'Keep editing']);

    resumePicker();
    await flushUpdates();

    expect(screen.getByLabelText('Catch photo')).toBeOnTheScreen();
  });

  it('deletes the picked file when the form is discarded before it is resized', async () => {
    const { photoPicker } = await openNewBite();
    const resumePicker = suspendCalls(photoPicker, 'pickPhoto');
    await tapControls(['Library', 'Close', 'Discard changes']);

    resumePicker();
    await flushUpdates();

    expect(photoPicker.listCachedUris()).toEqual([]);
  });
});

describe('"Fish lost" on a bite with a photo', () => {
  beforeEach(async () => {
    await renderWithActiveSession(SESSION_WITH_PHOTO);
    await tapControl('Tench');
  });

  it('replaces the photo with a hint when it is switched on', async () => {
    await tapControl('Fish lost');

    expect(screen.queryByLabelText('Catch photo')).toBeNull();
    expect(screen.getByText('Saving as a lost fish removes the photo.')).toBeOnTheScreen();
  });

  it('shows the photo when it is switched off again', async () => {
    await tapControls(['Fish lost', 'Fish lost']);

    expect(screen.getByLabelText('Catch photo')).toBeOnTheScreen();
  });
});

describe('"Remove photo"', () => {
  it('removes the preview when the photo was just picked', async () => {
    await renderWithActiveSession();

    await tapControls(['Log bite on rod 1', 'Library', 'Remove photo']);

    expect(screen.queryByLabelText('Catch photo')).toBeNull();
  });

  it('deletes the stored file when the bite is saved', async () => {
    const { photoStorage } = await renderWithActiveSession(SESSION_WITH_PHOTO);

    await tapControls(['Tench', 'Remove photo', 'Save']);

    expect(await photoStorage.listPhotos()).toEqual([]);
  });
});

describe('viewing a photo', () => {
  beforeEach(() => renderWithActiveSession(SESSION_WITH_PHOTO));

  it('shows a placeholder in the bite log when the file is missing', async () => {
    await failPhotoLoad();

    expect(screen.getByLabelText('Photo missing')).toBeOnTheScreen();
  });

  it('shows the catch details when the thumbnail is tapped', async () => {
    await tapControl('View photo of Tench');

    expect(screen.getByText('9 Oct 2026 · 21:48')).toBeOnTheScreen();
  });

  it('explains the empty viewer when the file is missing', async () => {
    await tapControl('View photo of Tench');

    await failPhotoLoad();

    expect(screen.getByText('Its file is no longer on this phone.')).toBeOnTheScreen();
  });
});
