import { screen } from '@testing-library/react-native';
import { getControl, tapControl, typeText } from '../helpers/interactions';
import { renderWithActiveSession } from '../helpers/renderApp';
import { getSheetTitle } from '../helpers/sheets';

const throwRenderError = () => {
  throw new Error('Injected render error');
};

/** Taps a control that causes a render error, and suppresses React's log entry for that error. */
const tapFailingControl = async (name) => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  await tapControl(name);
  consoleSpy.mockRestore();
};

describe('a render error inside a form', () => {
  beforeEach(async () => {
    await renderWithActiveSession({}, { DateTimePicker: throwRenderError });
    await tapControl('Log bite on rod 1');
    await typeText('Weight', '12,4');
    await tapFailingControl('Time');
  });

  it('keeps the sheet open when a field throws', () => {
    expect(getSheetTitle()).toBe('Log bite');
  });

  it('says that the input is kept when a field throws', () => {
    expect(screen.getByText('What you entered is still here.')).toBeOnTheScreen();
  });

  it('shows the input when "Try again" succeeds', async () => {
    await tapControl('Try again');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('12,4');
  });

  it('stores the input when Save is tapped instead of "Try again"', async () => {
    await tapControl('Save');

    expect(getControl('Common carp, 12.40 kg, 06:00, rod 1')).toBeOnTheScreen();
  });
});

describe('a render error outside a form', () => {
  let photoUriSpy;

  beforeEach(async () => {
    const { photoStorage } = await renderWithActiveSession({
      bites: [{ species: 'Tench', photoFileName: 'tench.jpg' }],
    });
    photoUriSpy = jest.spyOn(photoStorage, 'getPhotoUri').mockImplementation(throwRenderError);
    await tapFailingControl('View photo of Tench');
  });

  it('shows the failure screen when a screen throws', () => {
    expect(
      screen.getByText('Your log is saved and your timers are still running.'),
    ).toBeOnTheScreen();
  });

  it('shows the session when "Try again" succeeds', async () => {
    photoUriSpy.mockRestore();

    await tapControl('Try again');

    expect(getControl('Start rod 1')).toBeOnTheScreen();
  });
});
