import { fireEvent } from '@testing-library/react-native';
import { getControl, tapControl, typeText } from '../helpers/interactions';
import { renderWithActiveSession } from '../helpers/renderApp';

describe.each([
  ['a sheet', 'Edit rod 1', 'Bait', 'Close'],
  ['a screen', 'Edit session', 'Name', 'Back'],
])('the discard dialog of %s, which iOS can refuse to present', (_, opener, label, closer) => {
  it('remounts when the user tries to leave again', async () => {
    await renderWithActiveSession();
    await tapControl(opener);
    await typeText(label, 'Changed');
    const closeControl = getControl(closer);
    fireEvent.press(closeControl);
    const firstDialogButton = getControl('Keep editing');

    fireEvent.press(closeControl);

    expect(firstDialogButton).not.toBeOnTheScreen();
    expect(getControl('Keep editing')).toBeOnTheScreen();
  });
});
