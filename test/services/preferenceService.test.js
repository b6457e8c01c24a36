import { StorageFullError } from '../../domain/errors';
import { EMPTY_FILTERS } from '../../domain/history';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import {
  flushPromises,
  installFakeClock,
  launchServices,
  launchWithRunningRod,
  launchWithSessions,
} from '../helpers/launchServices';
import { suspendCalls } from '../helpers/suspendCalls';

const getPreferences = (store) => store.getState().preferences;

beforeEach(installFakeClock);

describe('setPreference', () => {
  it.each([
    ['weightUnit', 'lb'],
    ['appearance', 'dark'],
    ['historyView', 'detailed'],
    ['lastSort', { field: 'name', direction: 'ascending' }],
    ['lastFilters', { ...EMPTY_FILTERS, hasPhotos: true, minWeightGrams: 5000 }],
  ])('keeps %s when the app is relaunched', async (name, value) => {
    const { preferenceService, adapters } = await launchWithSessions([]);
    await preferenceService.setPreference(name, value);

    const { store } = await launchServices(adapters);

    expect(getPreferences(store)[name]).toEqual(value);
  });
});

describe('readPreferences', () => {
  it('uses the default when the storage cannot be read', async () => {
    const { adapters } = await launchWithSessions([]);
    jest.spyOn(adapters.preferenceStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
    captureReportedErrors();

    const { store } = await launchServices(adapters);

    expect(getPreferences(store).weightUnit).toBe('kg');
  });
});

describe('setPreference for distanceUnit', () => {
  const SESSION = { rods: [{ bait: 'Maize', distanceCm: 8500, intervalMin: 45 }] };

  it('rewrites the reminder body when a rod is running', async () => {
    const { preferenceService, adapters } = await launchWithRunningRod(SESSION);

    await preferenceService.setPreference('distanceUnit', 'yd');

    expect(adapters.reminders.listPending()[0].body).toBe('Maize · 93 yd · interval 45 min');
  });

  it('stores the unit at once when the reminders do not answer', async () => {
    const { preferenceService, adapters } = await launchWithRunningRod(SESSION);
    suspendCalls(adapters.reminders, 'schedule');

    preferenceService.setPreference('distanceUnit', 'yd');
    await flushPromises();

    expect(await adapters.preferenceStorage.getItem('distanceUnit')).toBe('"yd"');
  });

  it.each([new StorageFullError('No space left'), new Error('I/O error')])(
    'rejects and keeps the reminder in the displayed unit when the write fails with %p',
    async (error) => {
      const { preferenceService, store, adapters } = await launchWithRunningRod(SESSION);
      jest.spyOn(adapters.preferenceStorage, 'setItem').mockRejectedValue(error);

      await expect(preferenceService.setPreference('distanceUnit', 'yd')).rejects.toBe(error);
      await flushPromises();

      expect(getPreferences(store).distanceUnit).toBe('yd');
      expect(adapters.reminders.listPending()[0].body).toBe('Maize · 93 yd · interval 45 min');
    },
  );
});

describe('pruneLocationFilter', () => {
  const FILTERS = { ...EMPTY_FILTERS, locationKeys: ['birch pool', 'willow mere'] };

  it.each([
    [
      'drops',
      'is deleted',
      (sessionService) => sessionService.removeSession('birch'),
      ['willow mere'],
    ],
    [
      'follows',
      'changes location',
      (sessionService) => sessionService.editSession('birch', { location: 'Oak Pit' }),
      ['oak pit', 'willow mere'],
    ],
  ])('%s a location when its only session %s', async (_, __, runCommand, expectedKeys) => {
    const { preferenceService, sessionService, store } = await launchWithSessions([
      { id: 'birch', location: 'Birch Pool' },
      { location: 'Willow Mere' },
    ]);
    await preferenceService.setPreference('lastFilters', FILTERS);

    await runCommand(sessionService);

    expect(getPreferences(store).lastFilters.locationKeys).toEqual(expectedKeys);
  });

  it('drops a location at launch when no session has it', async () => {
    const { preferenceService, adapters } = await launchWithSessions([{ location: 'Willow Mere' }]);
    await preferenceService.setPreference('lastFilters', FILTERS);

    const { store } = await launchServices(adapters);

    expect(getPreferences(store).lastFilters.locationKeys).toEqual(['willow mere']);
  });

  // A new filters object makes History discard its loaded pages.
  it('keeps the same filters object when every location still exists', async () => {
    const { preferenceService, store } = await launchWithSessions([
      { location: 'Birch Pool' },
      { location: 'Willow Mere' },
    ]);
    await preferenceService.setPreference('lastFilters', FILTERS);

    await preferenceService.pruneLocationFilter();

    expect(getPreferences(store).lastFilters).toBe(FILTERS);
  });
});
