import { screen } from '@testing-library/react-native';
import { backUpSessions, editDatabaseBytes } from '../helpers/backups';
import { doubleTapControl, tapControl, tapControls } from '../helpers/interactions';
import { renderWithSessions } from '../helpers/renderApp';
import { suspendCalls } from '../helpers/suspendCalls';

const SESSION_WITH_PHOTO = { name: 'Spring trip', bites: [{ photoFileName: 'carp.jpg' }] };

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
  it('shows the progress when the photos are being copied', async () => {
    const { photoStorage } = await openSettings([SESSION_WITH_PHOTO]);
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

describe('exporting bites', () => {
  it('names the file and the bite count when it is saved', async () => {
    await openSettings([SESSION_WITH_PHOTO]);

    await tapControl('Export bites');

    expect(screen.getByText('Saved 1 bite to rodwatch-bites-2026-10-10.csv.')).toBeOnTheScreen();
  });
});

describe('cancelling the system picker', () => {
  it.each([
    ['Backup cancelled', 'Back up'],
    ['Restore cancelled', 'Restore a backup'],
    ['Export cancelled', 'Export bites'],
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

  it('deletes the temporary copy when the question is cancelled', async () => {
    const { backupFiles } = await pickBackup(backupBytes);

    await tapControl('Cancel');

    expect(backupFiles.countWorkspaces()).toBe(0);
  });

  it('reports the failure when a photo cannot be written', async () => {
    const { photoStorage } = await pickBackup(backupBytes);
    jest.spyOn(photoStorage, 'writePhoto').mockRejectedValue(new Error('I/O error'));

    await tapControl('Restore');

    expect(screen.getByText('Could not restore')).toBeOnTheScreen();
  });
});

describe('refusing a file', () => {
  const editBackup = (sql) => editDatabaseBytes(backupBytes, sql);

  const fillTable = (table, rowCount) =>
    editBackup(
      `DROP TABLE ${table};
       CREATE TABLE ${table} AS
       WITH RECURSIVE ids (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids LIMIT ${rowCount})
       SELECT id, NULL AS photo_file_name FROM ids`,
    );

  it.each([
    ['That file is empty.', () => new Uint8Array(0)],
    ['That file isn’t a Rodwatch backup.', () => Buffer.from('Session,Location,Date')],
    ['That backup is incomplete or damaged.', () => backupBytes.slice(0, 20_480)],
    [
      'That backup is from a newer version of Rodwatch.',
      () => editBackup('PRAGMA user_version = 999'),
    ],
    [
      'That backup holds a session, rod or bite that isn’t valid.',
      () => editBackup('DELETE FROM rods'),
    ],
    ['That backup holds more than 100,000 sessions.', () => fillTable('sessions', 100_001)],
    ['That backup holds more than 1,000,000 bites.', () => fillTable('bites', 1_000_001)],
    [
      'That backup holds a photo larger than 20 MB.',
      () => editBackup('UPDATE backup_photos SET content = zeroblob(20971521)'),
    ],
  ])('shows "%s" when that is the cause', async (message, createBytes) => {
    await pickBackup(await createBytes());

    expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
  });
});
