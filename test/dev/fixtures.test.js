import { FIXTURES } from '../../dev/fixtures/fixtures';
import { writeFixtureOnce } from '../../dev/fixtures/writeFixtureOnce';
import { createBiteForm } from '../../domain/forms/biteForm';
import { createRodForm } from '../../domain/forms/rodForm';
import { createSessionForm } from '../../domain/forms/sessionForm';
import { EMPTY_FILTERS, SortDirection, SortField } from '../../domain/history';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { ClockFormat } from '../../domain/time';
import { getTimerState } from '../../domain/timer';
import { createServices } from '../../services/createServices';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { NOW, parseTime } from '../helpers/factories';

const FORM_SETTINGS = { ...DEFAULT_PREFERENCES, clockFormat: ClockFormat.HOURS_24 };

const createPhotoBytes = () => Uint8Array.of(0xff, 0xd8, 0xff);

const launchWithFixture = async (name, existingAdapters) => {
  const adapters = existingAdapters ?? (await createFakeAdapters());
  await writeFixtureOnce(adapters, FIXTURES[name], createPhotoBytes);
  return { adapters, ...(await createServices(adapters)) };
};

const createForms = ({ session, rods, bites }) => [
  createSessionForm(session, bites, FORM_SETTINGS),
  ...rods.map((rod) => createRodForm({ setup: rod, session }, FORM_SETTINGS)),
  ...bites.map((bite) => createBiteForm({ bite, session }, FORM_SETTINGS)),
];

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each(['active', 'seasons', 'extremes'])('the records of the %s fixture', (name) => {
  it.each(['2027-01-01 00:05', '2027-01-09 12:00', '2027-10-31 02:30'])(
    'pass the validation of their forms when now is %s',
    (time) => {
      Date.now.mockReturnValue(parseTime(time));

      const forms = FIXTURES[name].generateRecords(Date.now()).flatMap(createForms);

      const invalidForms = forms.filter((form) => !form.schema.isValidSync(form.defaultValues));
      expect(invalidForms.map((form) => form.defaultValues)).toEqual([]);
    },
  );
});

describe('the active fixture', () => {
  it('has a rod in each timer state', async () => {
    const { store } = await launchWithFixture('active');

    const timerStates = store.getState().rods.map((rod) => getTimerState(rod, NOW));

    expect(timerStates).toEqual(['due', 'running', 'paused', 'idle']);
  });

  it('has a personal best in the current year', async () => {
    const { biteService, statsService } = await launchWithFixture('active');

    const { biggestFish } = await statsService.getYearSummary({ year: 2026 }, 'kg');

    expect(await biteService.listPersonalBestIds('kg')).toContain(biggestFish.id);
  });
});

describe('the extremes fixture', () => {
  it('has a session with 200 bites that total 1,234.56 kg', async () => {
    const { historyService } = await launchWithFixture('extremes');
    const sort = { field: SortField.TOTAL_WEIGHT, direction: SortDirection.DESCENDING };

    const sessions = await historyService.listSessions(
      { filters: EMPTY_FILTERS, sort },
      { limit: 1, offset: 0 },
    );

    expect(sessions).toMatchObject([{ biteCount: 200, totalWeightGrams: 1_234_560 }]);
  });

  it('has 40 locations', async () => {
    const { historyService } = await launchWithFixture('extremes');

    expect(await historyService.listLocations()).toHaveLength(40);
  });

  it('has only lost fish three years ago', async () => {
    const { statsService } = await launchWithFixture('extremes');

    const { totals } = await statsService.getYearSummary({ year: 2023 }, 'kg');

    expect(totals).toMatchObject({ biteCount: 3, landedCount: 0 });
  });

  it('has a biggest fish without a photo two years ago', async () => {
    const { statsService } = await launchWithFixture('extremes');

    const { biggestFish } = await statsService.getYearSummary({ year: 2024 }, 'kg');

    expect(biggestFish.photoFileName).toBeNull();
  });
});

describe('writeFixtureOnce', () => {
  it('stores the preferences of the fixture', async () => {
    const { store } = await launchWithFixture('extremes-imperial');

    expect(store.getState().preferences).toMatchObject({ weightUnit: 'lb', distanceUnit: 'wraps' });
  });

  it('keeps an edit when it runs again', async () => {
    const firstLaunch = await launchWithFixture('active');
    await firstLaunch.timerService.pauseRod(firstLaunch.store.getState().rods[1].id);

    const { store } = await launchWithFixture('active', firstLaunch.adapters);

    expect(store.getState().rods[1].timerState).toBe('paused');
  });
});
