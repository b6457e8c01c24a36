import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { parseTime } from '../helpers/factories';
import { flushUpdates } from '../helpers/flushUpdates';
import { getControl, listTexts, tapControl, tapControls, typeText } from '../helpers/interactions';
import {
  failOperation,
  getServices,
  renderWithActiveSession,
  renderWithSessions,
} from '../helpers/renderApp';
import { suspendCalls } from '../helpers/suspendCalls';

const SESSIONS = [
  {
    location: 'Lock Cut',
    startAt: parseTime('2024-05-01 08:00'),
    bites: [{ species: 'Mirror carp', weightGrams: 9000, photoFileName: 'mirror.jpg' }],
  },
  {
    bites: [
      { species: 'Tench', weightGrams: 3000, comment: 'By the lilies' },
      { species: 'Bream', weightGrams: null, lost: true },
    ],
  },
];

const openCatches = async (sessions) => {
  await renderWithSessions(sessions);
  await tapControls(['History', 'Find a catch']);
};

const listSpecies = () => listTexts(/^(Mirror carp|Tench|Bream)$/);

describe('Catches', () => {
  it.each([
    [['Mirror carp', 'Tench'], []],
    [['Tench', 'Mirror carp'], ['Heaviest first']],
    [['Mirror carp'], ['With photo']],
    [['Bream'], ['With photo', 'Lost']],
  ])('lists %j when the tapped chips are %j', async (expectedSpecies, chipNames) => {
    await openCatches(SESSIONS);

    await tapControls(chipNames);

    expect(listSpecies()).toEqual(expectedSpecies);
  });

  it('counts the matches when a word is typed', async () => {
    await openCatches(SESSIONS);

    await typeText('Search catches', 'lil');

    expect(screen.getByText('1 fish')).toBeOnTheScreen();
  });

  it.each(['Clear search', 'Show all catches'])(
    'lists every landed fish when "%s" follows a search without matches',
    async (controlName) => {
      await openCatches(SESSIONS);
      await typeText('Search catches', 'pike');

      await tapControl(controlName);

      expect(listSpecies()).toEqual(['Mirror carp', 'Tench']);
    },
  );

  it('marks only the heavier fish when a species has two', async () => {
    await openCatches([{ bites: [{ weightGrams: 3000 }, { weightGrams: 9000 }] }]);

    expect(getControl(/^Common carp, 9.00 kg/)).toContainElement(screen.getByText('PB'));
  });

  it('lists a fish of the active session when no session is completed', async () => {
    await renderWithActiveSession({ bites: [{ species: 'Tench' }] });

    await tapControls(['History', 'Find a catch']);

    expect(listSpecies()).toEqual(['Tench']);
  });

  it('shows "No catches yet" when no fish was landed', async () => {
    await openCatches([{}]);

    expect(screen.getByText('No catches yet')).toBeOnTheScreen();
  });

  it('keeps its results above the keyboard when that opens', async () => {
    await openCatches([{}]);
    const results = screen.getByTestId('catch-results');
    const layout = { x: 0, y: 200, width: 390, height: 644 };
    fireEvent(results, 'layout', { persist: jest.fn(), nativeEvent: { layout } });

    await act(async () =>
      DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 544 } }),
    );

    expect(results).toHaveStyle({ paddingBottom: 300 });
  });

  it('shows a spinner when the first page is loading', async () => {
    await renderWithSessions(SESSIONS);
    suspendCalls(getServices().catchService, 'listCatches');

    await tapControls(['History', 'Find a catch']);

    expect(screen.getByLabelText('Loading your catches')).toBeOnTheScreen();
  });

  it('repeats a failed search when "Try again" is tapped', async () => {
    await openCatches(SESSIONS);
    const operationSpy = failOperation('catchService.listCatches');
    await typeText('Search catches', 'tench');
    operationSpy.mockRestore();

    await tapControl('Try again');

    expect(listSpecies()).toEqual(['Tench']);
  });

  it('appends the next page when the end of the grid is reached', async () => {
    await openCatches([{ bites: Array(30).fill({}) }]);

    fireEvent(screen.getByLabelText('Catches'), 'endReached');
    await flushUpdates();

    expect(screen.getByLabelText('Catches').props.data).toHaveLength(30);
  });
});
