import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PhotoPermissionError, StorageFullError } from '../../domain/errors';
import { parseTime } from '../helpers/factories';
import { flushUpdates } from '../helpers/flushUpdates';
import {
  doubleTapControl,
  getControl,
  queryControl,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import { failOperation, renderWithActiveSession, renderWithSessions } from '../helpers/renderApp';

const SESSION = {
  casts: [{ startAt: parseTime('2026-10-09 18:40') }],
  bites: [
    {
      species: 'Tench',
      weightGrams: 3000,
      caughtAt: parseTime('2026-10-09 17:00'),
      photoFileName: 'tench.jpg',
    },
    { species: 'Bream', weightGrams: 2000, caughtAt: parseTime('2026-10-09 18:00'), lost: true },
    {
      species: 'Mirror carp',
      weightGrams: 18_650,
      caughtAt: parseTime('2026-10-09 20:00'),
      photoFileName: 'mirror.jpg',
      comment: 'The Big Lin, at last',
      swim: 'The Point',
      spot: 'Gravel bar',
    },
  ],
};

const openFromCatches = async (session, catchName) => {
  const adapters = await renderWithSessions([session]);
  await tapControls(['History', 'Find a catch', catchName]);
  // The gallery mounts after the layout of its container, and then needs its own.
  await flushUpdates();
  return adapters;
};

const getDisplayedSpecies = () => screen.getByRole('heading').props.children;

const swipeToNextCatch = async () => {
  act(() =>
    fireGestureHandler(getByGestureTestId('pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: -300 },
      { state: State.END, translationX: -300 },
    ]),
  );
  await flushUpdates({ animationMs: 400 });
};

describe('the details of a catch', () => {
  it('has the comment, time, location and setup when all are known', async () => {
    await openFromCatches(SESSION, /^Mirror carp/);

    expect(screen.getByText('The Big Lin, at last')).toBeOnTheScreen();
    expect(screen.getByText('9 Oct 2026 · 20:00 · 1 h 20 min after the cast')).toBeOnTheScreen();
    expect(screen.getByText('Willow Mere · The Point · Gravel bar')).toBeOnTheScreen();
    expect(screen.getByText('Tiger nuts · Wide gape 6 · 85 m')).toBeOnTheScreen();
  });

  it('has only the date when the time of day is unknown', async () => {
    await openFromCatches({ casts: [{}], bites: [{ hasTime: false }] }, /^Common carp/);

    expect(screen.getByText('9 Oct 2026')).toBeOnTheScreen();
  });

  it('has a badge when the fish is a personal best', async () => {
    await openFromCatches(SESSION, /^Mirror carp/);

    expect(screen.getByText('Personal best')).toBeOnTheScreen();
  });
});

describe('moving through a list', () => {
  it('follows the order of Catches when the user swipes', async () => {
    await openFromCatches(SESSION, /^Mirror carp/);

    await swipeToNextCatch();

    expect(getDisplayedSpecies()).toBe('Tench');
  });

  it('disables "Next catch" when the last catch is displayed', async () => {
    await openFromCatches(SESSION, /^Tench/);

    expect(getControl('Next catch')).toBeDisabled();
  });

  it('includes a lost fish when the viewer was opened from the bite log', async () => {
    await renderWithActiveSession(SESSION);

    await tapControls(['View photo of Mirror carp', 'Previous catch']);

    expect(screen.getByText('Estimated at 2.00 kg')).toBeOnTheScreen();
  });

  it('skips a bite without a photo when the viewer was opened from a photo strip', async () => {
    await renderWithSessions([SESSION]);

    await tapControls(['History', 'Detailed', 'View photo of Tench', 'Next catch']);

    expect(getDisplayedSpecies()).toBe('Mirror carp');
  });
});

describe('a list of 2,000 photos', () => {
  const LARGE_SESSION = {
    bites: Array.from({ length: 2000 }, (_, index) => ({
      weightGrams: 30_000 - index * 10,
      photoFileName: `${index + 1}.jpg`,
    })),
  };

  const swipeForward = async (swipeCount) => {
    for (let index = 0; index < swipeCount; index += 1) {
      await swipeToNextCatch();
    }
  };

  const listMountedPhotos = () =>
    screen
      .getAllByLabelText('Catch photo', { includeHiddenElements: true })
      .filter((image) => image.props.contentFit === 'contain')
      .map((image) => image.props.source[0].uri.split('/').at(-1));

  it('keeps only the neighbors mounted when the user swipes into the second page', async () => {
    await openFromCatches(LARGE_SESSION, /30\.00 kg/);

    await swipeForward(25);

    expect(listMountedPhotos()).toEqual(['25.jpg', '26.jpg', '27.jpg']);
  });

  it('continues when "Try again" loads a page that failed', async () => {
    await openFromCatches({ bites: LARGE_SESSION.bites.slice(0, 25) }, /29\.93 kg/);
    const operationSpy = failOperation('catchService.listCatches');
    await swipeForward(17);
    operationSpy.mockRestore();

    await tapControl('Try again');

    expect(screen.getByText('29.76')).toBeOnTheScreen();
  });
});

describe('"Open session"', () => {
  it('selects the Session tab when the session is active', async () => {
    await renderWithActiveSession(SESSION);

    await tapControls(['History', 'Find a catch', /^Tench/, 'Open session']);

    expect(getControl('Log bite on rod 1')).toBeOnTheScreen();
  });

  it('adds no second detail screen when the viewer was opened from it', async () => {
    await renderWithSessions([SESSION]);
    await tapControls(['History', 'Autumn weekender', 'View photo of Tench']);

    await tapControls(['Open session', 'Back']);

    expect(getControl('Find a catch')).toBeOnTheScreen();
  });

  it('returns to the same fish when an edit has moved it in the list', async () => {
    await openFromCatches(SESSION, /^Tench/);
    await tapControls(['Open session', /^Tench, 3.00 kg/]);
    await typeText('Weight', '25');

    await tapControls(['Save', 'Back']);

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(getDisplayedSpecies()).toBe('Tench');
  });

  it('returns to an explanation when the session was deleted', async () => {
    await openFromCatches(SESSION, /^Tench/);

    await tapControls(['Open session', 'Delete session', 'Delete']);

    expect(screen.getByText('Nothing left to show')).toBeOnTheScreen();
  });
});

describe('"Save photo"', () => {
  it('adds the displayed photo to the library once when it is tapped twice', async () => {
    const { photoLibrary } = await openFromCatches(SESSION, /^Mirror carp/);
    await tapControl('Next catch');

    await doubleTapControl('Save photo');

    expect(photoLibrary.listAddedUris()).toEqual([expect.stringContaining('tench.jpg')]);
  });

  it.each([
    ['Allow Rodwatch to add photos in your phone’s settings.', new PhotoPermissionError('library')],
    ['Could not save – storage full', new StorageFullError()],
  ])('shows "%s" when the library rejects with %s', async (expectedText, error) => {
    const { photoLibrary } = await openFromCatches(SESSION, /^Tench/);
    jest.spyOn(photoLibrary, 'addPhoto').mockRejectedValue(error);

    await tapControl('Save photo');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is absent when the file of the photo is missing', async () => {
    const { photoStorage } = await openFromCatches(SESSION, /^Mirror carp/);
    await photoStorage.deletePhoto('tench.jpg');

    await tapControl('Next catch');

    expect(queryControl('Save photo')).toBeNull();
  });

  it('is absent when the fish has no photo', async () => {
    await openFromCatches({ bites: [{}] }, /^Common carp/);

    expect(getControl('Open session')).toBeOnTheScreen();
    expect(queryControl('Save photo')).toBeNull();
  });
});
