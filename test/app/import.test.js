import { screen } from '@testing-library/react-native';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { failTableWrites } from '../helpers/failTableWrites';
import { flushUpdates } from '../helpers/flushUpdates';
import { getControl, tapControl, tapControls, typeText } from '../helpers/interactions';
import { pressSystemBack, renderWithSessions } from '../helpers/renderApp';
import { buildCsv, readSample } from '../helpers/spreadsheets';
import { suspendAfterWrite } from '../helpers/suspendAfterWrite';
import { suspendCalls } from '../helpers/suspendCalls';

/** Launches an empty app, picks `bytes` for an import, and returns the database. */
const openFile = async (bytes) => {
  const adapters = await renderWithSessions([]);
  adapters.backupFiles.setPickedFile(bytes);
  await tapControls(['Settings', 'Import bites']);
  return adapters.openDatabase();
};

describe('the columns step', () => {
  it('does not continue while a question has no answer', async () => {
    await openFile(readSample('ambiguous.csv'));

    await tapControl('Continue');

    expect(screen.getAllByText('Choose an answer')).toHaveLength(2);
  });

  it('reads the rows by the answers', async () => {
    await openFile(readSample('ambiguous.csv'));

    await tapControls(['3 April', 'Kilograms', 'Continue']);

    expect(screen.getByText('3 Apr – 11 May 2019')).toBeOnTheScreen();
  });

  it('keeps the file and the answers when the user leaves and returns', async () => {
    await openFile(readSample('ambiguous.csv'));
    await tapControl('March 4');

    await tapControls(['Back', 'Back', 'Settings', 'Import bites']);

    expect(getControl('March 4')).toBeChecked();
  });

  it('uses the field that the user chooses for a column', async () => {
    await openFile(buildCsv(['Date,Lake,Size', '2019-04-03,Lock Cut,9 kg']));

    await tapControls(['Size: Leave out', 'Weight', 'Continue']);

    expect(screen.getByLabelText('Biggest fish: 9.00 kg')).toBeOnTheScreen();
  });

  it('uses the typed location when the file has none', async () => {
    await openFile(buildCsv(['Date,Weight', '2019-04-03,9 kg']));
    await typeText('Where were these fish caught?', 'Lock Cut');

    await tapControl('Continue');

    expect(screen.getByText('3 Apr 2019 · Lock Cut')).toBeOnTheScreen();
  });

  it('says how to save a file that is not UTF-8', async () => {
    await openFile(Buffer.from('Gewässer', 'latin1'));

    expect(screen.getByText(/pick “CSV UTF-8”/)).toBeOnTheScreen();
  });

  it('shows a refusal as a toast when the user has left the screen', async () => {
    const { backupFiles } = await renderWithSessions([]);
    backupFiles.setPickedFile(buildCsv(['Date,Weight']));
    const resumeReading = suspendCalls(backupFiles, 'createWorkspace');
    await tapControls(['Settings', 'Import bites', 'Back', 'Back']);

    resumeReading();
    await flushUpdates();

    expect(screen.getByText('That file has no rows to import.')).toBeOnTheScreen();
  });

  it('shows a refusal once when the size of the file causes it', async () => {
    await openFile(Buffer.alloc(21 * 1024 * 1024));

    expect(screen.getAllByText('Could not open that file')).toHaveLength(1);
  });
});

describe('the preview', () => {
  it('names a rejected row, its cell and the cause', async () => {
    await openFile(readSample('notebook.csv'));

    await tapControl('Continue');

    expect(screen.getByText('Row 8 Weight “9lb and 11lb 2oz” isn’t one weight')).toBeOnTheScreen();
  });

  it('returns to the columns on the system Back button', async () => {
    await openFile(readSample('notebook.csv'));
    await tapControl('Continue');

    await pressSystemBack();

    expect(getControl('Venue: Location')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('adds the sessions to History', async () => {
    await openFile(readSample('notebook.csv'));

    await tapControls(['Continue', 'Import 5 bites', 'Done', 'Back', 'History']);

    expect(screen.getByText('4 sessions')).toBeOnTheScreen();
  });

  it('leaves History empty after Undo import', async () => {
    await openFile(readSample('notebook.csv'));

    await tapControls(['Continue', 'Import 5 bites', 'Undo import', 'Back', 'History']);

    expect(screen.getByText('No completed sessions yet.')).toBeOnTheScreen();
  });

  it('closes the screen after Undo import when the user has left and returned', async () => {
    const database = await openFile(readSample('notebook.csv'));
    await tapControls(['Continue', 'Import 5 bites']);
    const resumeWrites = suspendCalls(database, 'runAsync');
    await tapControls(['Undo import', 'Back', 'Import bites']);

    resumeWrites();
    await flushUpdates();

    expect(getControl('Export bites')).toBeOnTheScreen();
  });

  it('shows the result as a toast when the user has left the screen', async () => {
    const database = await openFile(readSample('notebook.csv'));
    const resumeWrites = suspendCalls(database, 'runAsync');
    await tapControls(['Continue', 'Import 5 bites', 'Back', 'Back']);

    resumeWrites();
    await flushUpdates();

    expect(screen.getByText('5 bites imported')).toBeOnTheScreen();
  });

  it('suggests none of its locations in a form that opened before it failed', async () => {
    captureReportedErrors();
    const database = await openFile(readSample('notebook.csv'));
    await failTableWrites(database, 'INSERT', 'bites');
    const resumeWrite = suspendAfterWrite(database);
    await tapControls(['Continue', 'Import 5 bites', 'Back', 'Back', 'New session']);

    resumeWrite();
    await flushUpdates();

    expect(screen.queryByText('Lock Cut')).not.toBeOnTheScreen();
  });

  it('says that the log is unchanged when a write fails', async () => {
    captureReportedErrors();
    const database = await openFile(readSample('notebook.csv'));
    await failTableWrites(database, 'INSERT', 'bites');

    await tapControls(['Continue', 'Import 5 bites']);

    expect(screen.getByText('Your log hasn’t changed. Please try again.')).toBeOnTheScreen();
  });
});
