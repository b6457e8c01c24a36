import { fireEvent, screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import {
  getControl,
  getRodCard,
  listTexts,
  queryControl,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import { renderWithSessions } from '../helpers/renderApp';
import { getSheetTitle } from '../helpers/sheets';

const MAY_TRIP = {
  name: 'May trip',
  location: 'Lock Cut',
  startAt: parseTime('2026-05-01 08:00'),
  endAt: parseTime('2026-05-02 10:30'),
  rods: [{ bait: 'Maize' }, { bait: 'Worm' }],
  bites: [{ rodNumber: 2, species: 'Tench', weightGrams: 3000 }],
};

describe('the detail of a completed session', () => {
  beforeEach(async () => {
    await renderWithSessions([MAY_TRIP]);
    await tapControl('May trip');
  });

  it('repeats the name in the toolbar when the heading has scrolled away', () => {
    const size = { width: 390, height: 844 };

    fireEvent.scroll(screen.getByText('Bite log'), {
      nativeEvent: { contentOffset: { x: 0, y: 200 }, contentSize: size, layoutMeasurement: size },
    });

    expect(screen.getAllByText('May trip')).toHaveLength(2);
  });

  it('shows the location, dates and duration when it opens', () => {
    expect(screen.getByText('Lock Cut · 1–2 May 2026 · 26 h 30 min')).toBeOnTheScreen();
  });

  it('summarizes the timeline by rod when the session has bites', () => {
    expect(screen.getByRole('img', { name: 'Rod 1: 0 bites, Rod 2: 1 bite' })).toBeOnTheScreen();
  });

  it('logs a bite at the end of the session when one is added', async () => {
    await tapControls(['Add bite', 'Fish lost', 'Save']);

    expect(getControl('Common carp, lost, 10:30, rod 1')).toBeOnTheScreen();
  });

  it('does not offer "Finish later" when a bite is added', async () => {
    await tapControl('Add bite');

    expect(getSheetTitle()).toBe('Log bite');
    expect(queryControl('Finish later')).toBeNull();
  });

  it('updates the totals when a bite is edited', async () => {
    await tapControl('Tench');
    await typeText('Weight', '4.25');
    await tapControl('Save');

    expect(screen.getByLabelText('Total weight: 4.25 kg')).toBeOnTheScreen();
  });

  it('shows the notes when they are saved', async () => {
    await tapControl('Add notes');
    await typeText('Notes', 'Warm wind\nFish by the reeds');
    await tapControl('Save');

    expect(getControl('Notes')).toHaveAccessibilityValue({ text: 'Warm wind\nFish by the reeds' });
  });

  it('lists a rod without a timer when one is added', async () => {
    await tapControls(['Add rod', 'Save']);

    expect(getControl('Edit rod 3')).toBeOnTheScreen();
    expect(queryControl('Start rod 3')).toBeNull();
  });
});

describe('the detail of a blank with a change of bait', () => {
  beforeEach(async () => {
    const changedAt = parseTime('2026-05-01 11:00');
    const casts = [
      { bait: 'Krill', endAt: changedAt },
      { bait: 'Maize', startAt: changedAt },
    ];
    await renderWithSessions([{ ...MAY_TRIP, casts, bites: [] }]);
    await tapControl('May trip');
  });

  it('has a timeline of the casts when it opens', () => {
    expect(
      screen.getByRole('img', { name: 'Rod 1: 2 casts · 0 bites, Rod 2: 0 bites' }),
    ).toBeOnTheScreen();
  });

  it('lists both setups with their hours when it opens', () => {
    expect(listTexts(/^(Krill|Maize|\d+ h( \d+ min)?)$/)).toEqual([
      'Krill',
      '3 h',
      'Maize',
      '23 h 30 min',
    ]);
  });
});

describe('Fish here again', () => {
  it('starts a session with the same location and rods when its form is saved', async () => {
    await renderWithSessions([MAY_TRIP]);

    await tapControls(['History', 'May trip', 'Fish here again', 'Save']);

    expect(screen.getByRole('heading', { name: 'Lock Cut 10 Oct 2026' })).toBeOnTheScreen();
    expect(getRodCard(1).getByText('Maize')).toBeOnTheScreen();
    expect(getRodCard(2).getByText('Worm')).toBeOnTheScreen();
  });

  it('is hidden when a session is active', async () => {
    await renderWithSessions([MAY_TRIP, { status: 'active', endAt: null }]);

    await tapControls(['History', 'May trip']);

    expect(getControl('Delete session')).toBeOnTheScreen();
    expect(queryControl('Fish here again')).toBeNull();
  });
});
