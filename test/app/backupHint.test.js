import { screen } from '@testing-library/react-native';
import { tapControl, tapControls } from '../helpers/interactions';
import { quitApp, renderApp, renderWithSessions } from '../helpers/renderApp';

const HINT = '5 sessions aren’t backed up';

describe('the backup hint', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderWithSessions(Array(5).fill({}));
  });

  it('shows on the Session tab when five sessions have ended', () => {
    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it('disappears when its backup is saved', async () => {
    await tapControls(['Back up', 'Done']);

    expect(screen.queryByText(HINT)).not.toBeOnTheScreen();
  });

  it('stays dismissed when the app is launched again', async () => {
    await tapControl('Dismiss backup hint');
    quitApp();

    await renderApp(adapters);

    expect(screen.queryByText(HINT)).not.toBeOnTheScreen();
  });
});
