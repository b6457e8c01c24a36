import { screen } from '@testing-library/react-native';
import { tapControl, tapControls, typeText } from '../helpers/interactions';
import { pressSystemBack, renderWithSessions } from '../helpers/renderApp';

describe('leaving a changed session form', () => {
  beforeEach(async () => {
    await renderWithSessions([]);
    await tapControl('New session');
    await typeText('Location', 'Lock Cut');
  });

  it.each([
    ['the Back arrow', () => tapControl('Back')],
    ['the system Back button', pressSystemBack],
  ])('keeps the input when "Keep editing" follows %s', async (_, goBack) => {
    await goBack();
    await tapControl('Keep editing');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Lock Cut');
  });

  it('starts no session when the changes are discarded', async () => {
    await tapControls(['Back', 'Discard changes']);

    expect(screen.getByText('No session running')).toBeOnTheScreen();
  });
});
