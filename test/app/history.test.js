import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { EMPTY_FILTERS } from '../../domain/history';
import { parseTime } from '../helpers/factories';
import { flushUpdates } from '../helpers/flushUpdates';
import {
  getControl,
  listTexts,
  pickTime,
  queryControl,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import {
  failOperation,
  getServices,
  quitApp,
  renderApp,
  renderWithSessions,
  seedPreferences,
} from '../helpers/renderApp';
import { suspendCalls } from '../helpers/suspendCalls';

const TRIPS = [
  {
    name: 'May trip',
    location: 'Lock Cut',
    startAt: parseTime('2026-05-01 08:00'),
    bites: [{ species: 'Tench', weightGrams: 3000 }],
  },
  { name: 'June trip', location: 'Lock Cut', startAt: parseTime('2026-06-01 08:00') },
  { name: 'July trip', location: 'Mill Pool', startAt: parseTime('2026-07-01 08:00') },
];

/** "Trip 1" at "Lake 1" to "Trip 40" at "Lake 40", newest first. */
const FORTY_TRIPS = Array.from({ length: 40 }, (_, index) => ({
  name: `Trip ${index + 1}`,
  location: `Lake ${index + 1}`,
  startAt: subDays(parseTime('2026-09-30 08:00'), index).getTime(),
}));

const openHistory = async (sessions, adapterOverrides) => {
  const adapters = await renderWithSessions(sessions, adapterOverrides);
  await tapControl('History');
  return adapters;
};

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

describe('the filter sheet', () => {
  it('updates the result count when a filter changes', async () => {
    await openHistory(TRIPS);
    await tapControl('Filters');

    await pickTime('First date', '2026-06-01 12:00');

    expect(getControl('Show 2 sessions')).toBeOnTheScreen();
  });

  it('matches every session again when the first date is cleared', async () => {
    await openHistory(TRIPS);
    await tapControl('Filters');
    await pickTime('First date', '2026-06-01 12:00');

    await tapControl('Clear first date');

    expect(getControl('Show 3 sessions')).toBeOnTheScreen();
  });

  it.each([
    ['Min total weight', 'Max total weight'],
    ['Min total bites', 'Max total bites'],
  ])('shows a field error when "%s" is above "%s"', async (minLabel, maxLabel) => {
    await openHistory(TRIPS);
    await tapControl('Filters');

    await typeText(minLabel, '5');
    await typeText(maxLabel, '2');
    await tapControl('Show sessions');

    expect(screen.getByRole('alert', { name: 'Min can’t be above max' })).toBeOnTheScreen();
  });
});

describe('the location filter with 40 locations', () => {
  beforeEach(async () => {
    await openHistory(FORTY_TRIPS);
    await tapControl('Filters');
  });

  it('lists every location when it is expanded', async () => {
    await tapControl('Show all 40');

    expect(screen.getAllByRole('checkbox')).toHaveLength(40);
  });

  it('keeps a selected location visible when its search is cleared', async () => {
    await typeText('Search locations', 'lake 37');
    await tapControl('Lake 37');

    await typeText('Search locations', '');

    expect(listTexts(/^Lake \d+$/).slice(-2)).toEqual(['Lake 8', 'Lake 37']);
  });
});

describe('the location filter with 60 locations', () => {
  it('lists 48 and points to the search when it is expanded', async () => {
    await openHistory(Array.from({ length: 60 }, (_, index) => ({ location: `Lake ${index}` })));

    await tapControls(['Filters', /^Show more$/]);

    expect(screen.getAllByRole('checkbox')).toHaveLength(48);
    expect(screen.getByText('Search to find 12 more locations.')).toBeOnTheScreen();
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
