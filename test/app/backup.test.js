import { screen } from '@testing-library/react-native';
import { backUpSessions } from '../helpers/backups';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { flushUpdates } from '../helpers/flushUpdates';
import { doubleTapControl, tapControl, tapControls, tapReminder } from '../helpers/interactions';
import { advanceTime, renderWithSessions } from '../helpers/renderApp';
import { suspendCalls } from '../helpers/suspendCalls';

const SESSION_WITH_PHOTO = {
  id: 'spring',
  name: 'Spring trip',
  bites: [{ photoFileName: 'carp.jpg' }],
};

let backupBytes;

beforeAll(async () => {
  backupBytes = await backUpSessions([SESSION_WITH_PHOTO]);
});

const openSettings = async (sessions) => {
  const adapters = await renderWithSessions(sessions);
  await tapControl('Settings');
  return adapters;
};

const pickBackup = async (bytes) => {
  const adapters = await openSettings([]);
  adapters.backupFiles.setPickedFile(bytes);
  await tapControl('Restore a backup');
  return adapters;
};

describe('backing up', () => {
  it('shows 75% when three of four steps are complete', async () => {
    const { photoStorage } = await openSettings([SESSION_WITH_PHOTO]);
    // The steps copy the sessions, the rods, the bites and, last, the one photo.
    suspendCalls(photoStorage, 'readPhoto');

    await tapControl('Back up');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 75 });
  });

  it('names the file when it is saved', async () => {
    await openSettings([SESSION_WITH_PHOTO]);

    await tapControl('Back up');

    expect(screen.getByText(/^Keep a copy of rodwatch-backup-2026-10-10\.db/)).toBeOnTheScreen();
  });

  it('shows the date of the last backup when the dialog is closed', async () => {
    await openSettings([SESSION_WITH_PHOTO]);

    await tapControls(['Back up', 'Done']);

    expect(screen.getByText('Last backup 10 Oct 2026')).toBeOnTheScreen();
  });

  it('reports full storage when the phone has no free space', async () => {
    const { backupFiles } = await openSettings([SESSION_WITH_PHOTO]);
    backupFiles.setAvailableBytes(0);

    await tapControl('Back up');

    expect(screen.getByText('Could not save – storage full')).toBeOnTheScreen();
  });
});

describe('cancelling the system picker', () => {
  it.each([
    ['Backup cancelled', 'Back up'],
    ['Restore cancelled', 'Restore a backup'],
  ])('shows "%s" when the action is "%s"', async (message, controlName) => {
    const { backupFiles } = await openSettings([]);
    backupFiles.cancelNextPick();

    await tapControl(controlName);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('says what the backup adds when the file is valid', async () => {
    await pickBackup(backupBytes);

    expect(screen.getByText(/^It adds 1 session\./)).toBeOnTheScreen();
  });

  it('names the cause when the file is refused', async () => {
    await pickBackup(Buffer.from('Session,Location,Date'));

    expect(
      screen.getByText('That file isn’t a Rodwatch backup. Your log hasn’t changed.'),
    ).toBeOnTheScreen();
  });

  it('reports one added session when Restore is tapped twice', async () => {
    await pickBackup(backupBytes);

    await doubleTapControl('Restore');

    expect(screen.getByLabelText('Sessions added: 1')).toBeOnTheScreen();
  });

  it('reports "Nothing to add" when the backup is restored a second time', async () => {
    await pickBackup(backupBytes);
    await tapControls(['Restore', 'Done']);

    await tapControls(['Restore a backup', 'Restore']);

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  });

  it('names a skipped session when it has more bites in the backup', async () => {
    const { backupFiles } = await openSettings([{ ...SESSION_WITH_PHOTO, bites: [] }]);
    backupFiles.setPickedFile(backupBytes);

    await tapControls(['Restore a backup', 'Restore']);

    expect(
      screen.getByText(
        /“Spring trip” was skipped\. It has 1 bite in the backup and 0 on this phone\.$/,
      ),
    ).toBeOnTheScreen();
  });

  it('deletes the temporary copy when the question is cancelled', async () => {
    const { backupFiles } = await pickBackup(backupBytes);

    await tapControl('Cancel');

    expect(backupFiles.countWorkspaces()).toBe(0);
  });

  it('reports the failure when a photo cannot be written', async () => {
    captureReportedErrors();
    const { photoStorage } = await pickBackup(backupBytes);
    jest.spyOn(photoStorage, 'writePhoto').mockRejectedValue(new Error('I/O error'));

    await tapControl('Restore');

    expect(screen.getByText('Could not restore')).toBeOnTheScreen();
  });
});

describe('a tap on a reminder during a transfer', () => {
  let resumeBackup;

  beforeEach(async () => {
    const { photoStorage, reminders } = await renderWithSessions([
      SESSION_WITH_PHOTO,
      { status: 'active', endAt: null },
    ]);
    resumeBackup = suspendCalls(photoStorage, 'readPhoto');
    await tapControls(['Start rod 1', 'Settings', 'Back up']);
    await advanceTime({ minutes: 45 });
    await tapReminder(reminders, reminders.listDelivered()[0], 'open');
  });

  it('keeps the dialog when the transfer is still running', () => {
    expect(screen.getByText('Backing up…')).toBeOnTheScreen();
  });

  it('shows the outcome when the transfer completes', async () => {
    resumeBackup();
    await flushUpdates();

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  it('lets the user leave Settings when the outcome is dismissed', async () => {
    resumeBackup();
    await flushUpdates();

    await tapControls(['Done', 'Back']);

    expect(screen.getByText('Recast due')).toBeOnTheScreen();
  });
});
