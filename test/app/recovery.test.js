import { screen } from '@testing-library/react-native';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { emptyDatabase, zeroHeader, zeroRootPage } from '../helpers/damageDatabase';
import { getControl, tapControl, tapControls, typeText } from '../helpers/interactions';
import {
  createAppAdapters,
  quitApp,
  renderApp,
  renderWithActiveSession,
  renderWithSessions,
} from '../helpers/renderApp';
import { seedSession } from '../helpers/seedSession';

const MAY_TRIP = {
  name: 'May trip',
  bites: [{ photoFileName: 'a.jpg' }, { photoFileName: 'b.jpg' }],
};

beforeEach(() => {
  captureReportedErrors();
});

const renderWithDamage = async (damageLog, session = MAY_TRIP) => {
  const adapters = await createAppAdapters();
  await seedSession(adapters, session);
  await damageLog(adapters);
  await renderApp(adapters);
  return adapters;
};

describe('the damaged-log screen', () => {
  it('counts the photos when the database is missing', async () => {
    await renderWithDamage(emptyDatabase);

    expect(screen.getByText(/the damaged log and its 2 photos stay/)).toBeOnTheScreen();
  });

  it('has no "Save my photos" when there is no photo', async () => {
    await renderWithDamage(zeroHeader, {});

    expect(screen.getByText('Your log is damaged')).toBeOnTheScreen();
    expect(screen.queryByText('Save my photos')).toBeNull();
  });

  it('reports how many photos were saved', async () => {
    await renderWithDamage(zeroHeader);

    await tapControl('Save my photos');

    expect(screen.getByLabelText('Copied: 2 files')).toBeOnTheScreen();
  });

  it('opens the restored log after "Restore a backup"', async () => {
    const adapters = await renderWithSessions([MAY_TRIP]);
    await tapControls(['Settings', 'Back up']);
    quitApp();
    await zeroHeader(adapters);
    await renderApp(adapters);

    await tapControls(['Restore a backup', 'Restore', 'Done']);

    expect(screen.getByText('May trip')).toBeOnTheScreen();
  });

  it('says so when the log cannot be set aside', async () => {
    const { logFiles } = await renderWithDamage(zeroHeader);
    jest.spyOn(logFiles, 'setDatabaseAside').mockRejectedValue(new Error('I/O error'));

    await tapControls(['Start a new log', 'Start new log']);

    expect(screen.getByText('Could not start a new log')).toBeOnTheScreen();
  });

  it('replaces the running app when a backup meets a damaged table', async () => {
    await renderWithDamage((adapters) => zeroRootPage(adapters, 'casts'));

    await tapControls(['Settings', 'Back up']);

    expect(screen.getByText('Your log is damaged')).toBeOnTheScreen();
  });

  it('replaces "Something went wrong" when a screen fails to render a damaged log', async () => {
    await renderWithDamage(async (adapters) => {
      await zeroRootPage(adapters, 'casts');
      jest.spyOn(adapters.photoStorage, 'getPhotoUri').mockImplementation(() => {
        throw new TypeError('Cannot read properties of null');
      });
    });

    expect(screen.getByText('Your log is damaged')).toBeOnTheScreen();
  });
});

describe('a damaged index', () => {
  it('lets the second Save store the input of the open form', async () => {
    const adapters = await renderWithActiveSession();
    await tapControl('Log bite on rod 1');
    await typeText('Weight', '9');
    await zeroRootPage(adapters, 'bites_by_hook');

    await tapControls(['Save', 'Save']);

    expect(getControl(/^Common carp, 9.00 kg/)).toBeOnTheScreen();
  });
});

describe('a database from a newer version', () => {
  it('asks for an update and offers no recovery', async () => {
    await renderWithDamage(async (adapters) =>
      (await adapters.openDatabase()).execAsync('PRAGMA user_version = 999'),
    );

    expect(screen.getByText('Update Rodwatch')).toBeOnTheScreen();
    expect(screen.queryByText('Start a new log')).toBeNull();
  });
});

describe('Settings after "Start a new log"', () => {
  let logFiles;

  beforeEach(async () => {
    ({ logFiles } = await renderWithDamage(zeroHeader));
    await tapControls(['Start a new log', 'Start new log', 'Settings']);
  });

  it('counts the set-aside files', () => {
    expect(screen.getByText('1 damaged log · 2 photos')).toBeOnTheScreen();
  });

  it('saves the database and the photos', async () => {
    await tapControl('Save set-aside files');

    expect(logFiles.listCopiedPaths()).toHaveLength(3);
  });

  it('keeps the files when the deletion is declined', async () => {
    await tapControls(['Delete set-aside files', 'Keep files']);

    expect(logFiles.listSetAsideNames()).toHaveLength(3);
  });

  it('removes the rows when the files are deleted', async () => {
    await tapControls(['Delete set-aside files', 'Delete files']);

    expect(screen.queryByText('Save set-aside files')).toBeNull();
  });
});
