import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import { getControl, pickTime, tapControl, tapControls } from '../helpers/interactions';
import { renderWithSessions } from '../helpers/renderApp';

const SESSIONS = [
  { startAt: parseTime('2025-06-01 10:00'), bites: [{}, {}] },
  { startAt: parseTime('2026-06-01 10:00'), bites: [{}] },
];

const openExportSheet = async () => {
  const adapters = await renderWithSessions(SESSIONS);
  await tapControls(['Settings', 'Export bites']);
  return adapters;
};

describe('exporting', () => {
  it('saves every bite by default', async () => {
    await openExportSheet();

    await tapControl('Export');

    expect(screen.getByText('Saved 3 bites to rodwatch-bites-2026-10-10.csv.')).toBeOnTheScreen();
  });

  it('saves the bites of a chosen year', async () => {
    await openExportSheet();

    await tapControls(['2025', 'Export']);

    expect(screen.getByText(/^Saved 2 bites/)).toBeOnTheScreen();
  });

  it('saves the bites of a date range', async () => {
    await openExportSheet();
    await tapControl('Date range');
    await pickTime('First date', '2026-06-01 12:00');

    await tapControl('Export');

    expect(screen.getByText(/^Saved 1 bite /)).toBeOnTheScreen();
  });

  it('preselects semicolons when the region uses a decimal comma', async () => {
    const { system } = await renderWithSessions([]);
    system.getDecimalSeparator = () => ',';

    await tapControls(['Settings', 'Export bites']);

    expect(getControl('Semicolon')).toBeChecked();
  });

  it('says so when the picker is cancelled', async () => {
    const { backupFiles } = await openExportSheet();
    backupFiles.cancelNextPick();

    await tapControl('Export');

    expect(screen.getByText('Export cancelled')).toBeOnTheScreen();
  });
});
