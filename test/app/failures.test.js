import { screen } from '@testing-library/react-native';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import {
  doubleTapControl,
  getControl,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import {
  createAppAdapters,
  failOperation,
  renderApp,
  renderWithActiveSession,
  renderWithSessions,
} from '../helpers/renderApp';
import { RUNNING_ROD } from '../helpers/timerStates';

const STORAGE_FULL_ERROR = new Error('database or disk is full');
const DISK_ERROR = new Error('disk I/O error');

const ACTIVE_SESSION = { status: 'active', endAt: null };

beforeEach(() => {
  captureReportedErrors();
});

/** Makes each later write to the database or the preferences fail. */
const failWrites = async (adapters, error) => {
  jest.spyOn(adapters.preferenceStorage, 'setItem').mockRejectedValue(error);
  jest.spyOn(await adapters.openDatabase(), 'runAsync').mockRejectedValue(error);
};

describe.each([
  ['Could not save – storage full', STORAGE_FULL_ERROR],
  ['Could not save', DISK_ERROR],
])('the message "%s"', (message, error) => {
  it.each([
    { record: 'a session', opener: 'Edit session', label: 'Location', text: 'Lock Cut' },
    { record: 'a rod', opener: 'Add rod', label: 'Bait', text: 'Maize' },
    { record: 'a bite', opener: 'Log bite on rod 1', label: 'Weight', text: '12,4' },
    {
      record: 'a draft',
      opener: 'Log bite on rod 1',
      label: 'Species',
      text: 'Tench',
      submitter: 'Finish later',
    },
  ])(
    'appears over the kept input when $record cannot be saved',
    async ({ opener, label, text, submitter = 'Save' }) => {
      await failWrites(await renderWithActiveSession(), error);
      await tapControl(opener);
      await typeText(label, text);

      await tapControl(submitter);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    },
  );

  it.each([
    ['starting a session', { location: 'Lock Cut' }, ['New session', 'Lock Cut', 'Save']],
    ['starting a timer', ACTIVE_SESSION, ['Start rod 1']],
    ['deleting a rod', ACTIVE_SESSION, ['Edit rod 1', 'Delete rod', 'Delete']],
    [
      'deleting a bite',
      { ...ACTIVE_SESSION, bites: [{}] },
      ['Common carp', 'Delete', 'Delete bite'],
    ],
    [
      'ending a session',
      { ...ACTIVE_SESSION, rods: [RUNNING_ROD] },
      ['End session', 'End session'],
    ],
    ['deleting a session', { name: 'May trip' }, ['May trip', 'Delete session', 'Delete']],
    ['storing a preference', ACTIVE_SESSION, ['Settings', 'Yards']],
  ])('appears when %s fails', async (_, session, controlNames) => {
    await failWrites(await renderWithSessions([session]), error);

    await tapControls(controlNames);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('saving again after a failed write', () => {
  beforeEach(async () => {
    const { photoStorage } = await renderWithActiveSession();
    jest.spyOn(photoStorage, 'copyPhoto').mockRejectedValueOnce(DISK_ERROR);
    await tapControls(['Log bite on rod 1', 'Library']);
    await typeText('Weight', '9');
    await tapControl('Save');
  });

  it('stores the picked photo when the second attempt succeeds', async () => {
    await tapControl('Save');

    expect(getControl('View photo of Common carp')).toBeOnTheScreen();
  });

  it('removes the error message when the second attempt succeeds', async () => {
    await tapControl('Save');

    expect(screen.queryByText('Could not save')).toBeNull();
  });
});

describe('a database that cannot be opened', () => {
  const failFirstLaunch = async (error) => {
    const adapters = await createAppAdapters();
    jest.spyOn(adapters, 'openDatabase').mockRejectedValueOnce(error);
    await renderApp(adapters);
    return adapters;
  };

  it('names the cause when the storage is full', async () => {
    await failFirstLaunch(STORAGE_FULL_ERROR);

    expect(screen.getByText(/^Your phone’s storage is full\./)).toBeOnTheScreen();
  });

  it('shows the app when "Try again" succeeds', async () => {
    await failFirstLaunch(DISK_ERROR);

    await tapControl('Try again');

    expect(screen.getByText('No session running')).toBeOnTheScreen();
  });

  it('is opened once more when "Try again" is tapped twice', async () => {
    const adapters = await failFirstLaunch(DISK_ERROR);

    await doubleTapControl('Try again');

    expect(adapters.openDatabase).toHaveBeenCalledTimes(2);
  });
});

describe('a failed query', () => {
  const MAY_TRIP = { name: 'May trip', location: 'Lock Cut', bites: [{ bait: 'Maize' }] };

  const renderWithFailingQueries = async () => {
    const adapters = await renderWithSessions([MAY_TRIP]);
    return jest.spyOn(await adapters.openDatabase(), 'getAllAsync').mockRejectedValue(DISK_ERROR);
  };

  it.each([
    ['Could not load your history', 'History'],
    ['Could not load your stats', 'Stats'],
    ['Could not load this session', 'May trip'],
  ])('shows "%s" when %s is opened', async (message, controlName) => {
    await renderWithFailingQueries();

    await tapControl(controlName);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each([
    ['History', 'May trip'],
    ['Stats', 'Maize'],
    ['May trip', 'Bite log'],
  ])('shows the content of %s when "Try again" succeeds', async (controlName, expectedText) => {
    const querySpy = await renderWithFailingQueries();
    await tapControl(controlName);
    querySpy.mockRestore();

    await tapControl('Try again');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the Stats error when only the years cannot be loaded', async () => {
    await renderWithSessions([MAY_TRIP]);
    failOperation('statsService.listYears');

    await tapControl('Stats');

    expect(screen.getByText('Could not load your stats')).toBeOnTheScreen();
  });

  it('shows an error in the session form when the previous rods cannot be loaded', async () => {
    await renderWithSessions([MAY_TRIP]);
    failOperation('sessionService.listPreviousRods');

    await tapControls(['New session', 'Lock Cut']);

    expect(screen.getByText('Could not load your last rods')).toBeOnTheScreen();
  });
});
