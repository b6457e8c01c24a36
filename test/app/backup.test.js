import { screen } from '@testing-library/react-native';
import { backUpSessions } from '../helpers/backups';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { flushUpdates } from '../helpers/flushUpdates';
import { doubleTapControl, tapControl, tapControls, tapReminder } from '../helpers/interactions';
import { readVersion1Backup } from '../helpers/releaseFiles';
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
  it('shows 10% when one of ten steps is complete', async () => {
    const bites = [{ photoFileName: 'first.jpg' }, { photoFileName: 'second.jpg' }];
    const { photoStorage } = await openSettings([{ bites }]);
    // Five steps write the two photos, the sessions, the rods and the bites, and five verify them.
    jest
      .spyOn(photoStorage, 'readPhoto')
      .mockResolvedValueOnce(Uint8Array.of(1))
      .mockReturnValue(new Promise(() => {}));

    await tapControl('Back up');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 10 });
  });

  it('says what to correct when a session is dated 2127', async () => {
    await openSettings([{ startAt: Date.UTC(2127, 0, 1) }]);

    await tapControl('Back up');

    expect(screen.getByText(/^A session is dated years from now\. Correct/)).toBeOnTheScreen();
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

    expect(screen.getByLabelText('Sessions to add: 1')).toBeOnTheScreen();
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

    await tapControl('Restore a backup');

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  });

  it('says that a running session arrives ended', async () => {
    await pickBackup(readVersion1Backup());

    expect(screen.getByText(/A session that was still running arrives ended/)).toBeOnTheScreen();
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
