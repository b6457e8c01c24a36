import { fireEvent, screen } from '@testing-library/react-native';
import { EMPTY_FILTERS } from '../../domain/history';
import { flushUpdates } from '../helpers/flushUpdates';
import { FORTY_TRIPS, openHistory, TRIPS } from '../helpers/history';
import {
  getControl,
  listTexts,
  queryControl,
  tapControl,
  tapControls,
} from '../helpers/interactions';
import {
  failOperation,
  getServices,
  quitApp,
  renderApp,
  seedPreferences,
} from '../helpers/renderApp';
import { suspendCalls } from '../helpers/suspendCalls';

describe('the list', () => {
  it('adds the biggest fish when the view is "Detailed"', async () => {
    await openHistory(TRIPS);

    await tapControl('Detailed');

    expect(screen.getByLabelText('Biggest fish: Tench, 3.00 kg')).toBeOnTheScreen();
  });

  it('counts the matching and all sessions when a filter is set', async () => {
    await openHistory(TRIPS);

    await tapControls(['Filters', 'Lock Cut', 'Show 2 sessions']);

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('keeps the view, filters and sort when the app restarts', async () => {
    const adapters = await openHistory(TRIPS);
    await tapControls(['Filters', 'Lock Cut', 'Show 2 sessions']);
    await tapControls(['Newest first', 'Oldest first', 'Detailed']);

    quitApp();
    await renderApp(adapters);
    await tapControl('History');

    expect(getControl('Detailed')).toBeChecked();
    expect(listTexts(/ trip$/)).toEqual(['May trip', 'June trip']);
  });
});

describe('paging', () => {
  // The list renders only its first rows, so the loaded sessions are read from its data.
  const listLoadedNames = () =>
    screen.getByLabelText('Sessions').props.data.map((session) => session.name);

  const scrollToEnd = async () => {
    fireEvent(screen.getByLabelText('Sessions'), 'endReached');
    await flushUpdates();
  };

  it('loads 10 sessions when History opens', async () => {
    await openHistory(FORTY_TRIPS);

    expect(listLoadedNames()).toHaveLength(10);
  });

  it('appends the next page when the end of the list is reached', async () => {
    await openHistory(FORTY_TRIPS);

    await scrollToEnd();

    expect(listLoadedNames().slice(9, 11)).toEqual(['Trip 10', 'Trip 11']);
  });

  it('keeps two pages loaded when a session is deleted', async () => {
    await openHistory(FORTY_TRIPS);
    await scrollToEnd();

    await tapControls(['Trip 2', 'Delete session', 'Delete']);

    expect(listLoadedNames()).toHaveLength(20);
  });

  it('appends the next page when "Show more sessions" is tapped', async () => {
    await openHistory(FORTY_TRIPS);

    await tapControl('Show more sessions');

    expect(listLoadedNames()).toHaveLength(20);
  });

  it('appends the next page when the end is reached while a new order is loading', async () => {
    await openHistory(FORTY_TRIPS);
    const resumeQueries = suspendCalls(getServices().historyService, 'listSessions');
    await tapControls(['Newest first', 'Oldest first']);
    await scrollToEnd();

    resumeQueries();
    await flushUpdates();

    expect(listLoadedNames()).toHaveLength(20);
  });

  it('appends the next page when a new order is as long as the list whose end was reached', async () => {
    await openHistory(FORTY_TRIPS);
    await scrollToEnd();

    await tapControls(['Newest first', 'Oldest first']);

    expect(listLoadedNames().slice(9, 11)).toEqual(['Trip 31', 'Trip 30']);
  });

  it('appends the next page when a change of the log interrupts its query', async () => {
    await openHistory(FORTY_TRIPS);
    const resumeQueries = suspendCalls(getServices().historyService, 'listSessions');
    await scrollToEnd();
    await tapControls(['Trip 2', 'Delete session', 'Delete']);

    resumeQueries();
    await flushUpdates();

    expect(listLoadedNames().slice(9, 11)).toEqual(['Trip 11', 'Trip 12']);
  });

  it('reports the failure below the loaded sessions when the next page fails', async () => {
    await openHistory(FORTY_TRIPS);
    failOperation('historyService.listSessions');

    await scrollToEnd();

    expect(listLoadedNames()).toHaveLength(10);
    expect(screen.getByText('Could not load more sessions')).toBeOnTheScreen();
  });

  it('appends a failed page when "Try again" is tapped', async () => {
    await openHistory(FORTY_TRIPS);
    const operationSpy = failOperation('historyService.listSessions');
    await scrollToEnd();
    operationSpy.mockRestore();

    await tapControl('Try again');

    expect(listLoadedNames()).toHaveLength(20);
  });

  it('has no "Show more sessions" when every session is loaded', async () => {
    await openHistory(FORTY_TRIPS.slice(0, 10));

    expect(queryControl('Show more sessions')).toBeNull();
  });
});

describe('the empty states', () => {
  const seedPhotoFilter = () =>
    seedPreferences({ lastFilters: { ...EMPTY_FILTERS, hasPhotos: true } });

  it('shows "No matches" when the filters hide every session', async () => {
    await openHistory(TRIPS, await seedPhotoFilter());

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('lists every session when "Clear filters" is tapped', async () => {
    await openHistory(TRIPS, await seedPhotoFilter());

    await tapControl('Clear filters');

    expect(listTexts(/ trip$/)).toEqual(['July trip', 'June trip', 'May trip']);
  });

  it('shows "No completed sessions yet." when filters are set and no session exists', async () => {
    await openHistory([], await seedPhotoFilter());

    expect(screen.getByText('No completed sessions yet.')).toBeOnTheScreen();
  });
});
