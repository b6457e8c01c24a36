import { screen } from '@testing-library/react-native';
import {
  getControl,
  getRodCard,
  pickTime,
  queryControl,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import { failOperation, renderWithActiveSession, renderWithSessions } from '../helpers/renderApp';

const fillPastSession = async () => {
  await tapControls(['History', 'Add past session']);
  await typeText('Location', 'Oak Pit');
  await pickTime('Start date', '2019-04-03 12:00');
};

describe('adding a past session', () => {
  it('opens its detail without a length when the end is not edited', async () => {
    await renderWithSessions([]);
    await fillPastSession();

    await tapControl('Save');

    expect(screen.getByText('Oak Pit · 3 Apr 2019')).toBeOnTheScreen();
  });

  it('shows its swim and length when a swim chip and an end time are chosen', async () => {
    await renderWithSessions([{ location: 'Oak Pit', swim: 'Peg 4' }]);
    await fillPastSession();

    await pickTime('End time', '2019-04-03 20:30');
    await tapControls(['Peg 4', 'Save']);

    expect(screen.getByText('Oak Pit · Peg 4 · 3 Apr 2019 · 8 h 30 min')).toBeOnTheScreen();
  });

  it('leaves the timer running when a session is active', async () => {
    await renderWithActiveSession();
    await tapControl('Start rod 1');
    await fillPastSession();

    await tapControls(['Save', 'Back', 'Session']);

    expect(getRodCard(1).getByText('Running')).toBeOnTheScreen();
  });
});

describe('the first bite of a past session', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderWithSessions([{ bites: [{ weightGrams: 8000 }] }]);
    await fillPastSession();
    await tapControls(['Save', 'Add bite']);
    await typeText('Weight', '10');
  });

  it('takes a time of day when one is set later', async () => {
    await tapControls(['Save', /^Common carp, 10.00 kg, rod 1/]);

    await pickTime('Time', '2019-04-03 05:40');
    await tapControl('Save');

    expect(screen.getByText('05:40 · Rod 1')).toBeOnTheScreen();
  });

  it('takes the capture time of a library photo when the offer is tapped', async () => {
    adapters.photoPicker.setCaptureTime({
      localMs: Date.parse('2019-04-03T21:48Z'),
      utcOffsetMin: null,
    });

    await tapControls(['Library', 'Use the photo’s time: 3 Apr 21:48', 'Save']);

    expect(screen.getByText('21:48 · Rod 1')).toBeOnTheScreen();
  });

  it('names the species in the toast when it is a personal best', async () => {
    await tapControl('Save');

    expect(screen.getByText('New personal best: 10.00 kg Common carp')).toBeOnTheScreen();
  });

  it('adds one rod when a failed save is repeated', async () => {
    const saveSpy = failOperation('biteService.saveBite');
    await tapControl('Save');
    saveSpy.mockRestore();

    await tapControl('Save');

    expect(getControl('Edit rod 1')).toHaveAccessibilityValue({ text: 'No bait noted · 1 bite' });
    expect(queryControl('Edit rod 2')).toBeNull();
  });

  it('gives "Fish here again" no rod when its rod is blank', async () => {
    await tapControls(['Save', 'Fish here again', 'Save']);

    expect(getControl('Add your first rod')).toBeOnTheScreen();
  });
});
