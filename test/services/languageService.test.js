import { getActiveLanguage } from '../../domain/language';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { parseTime } from '../helpers/factories';
import {
  installFakeClock,
  launchServices,
  launchWithActiveSession,
  launchWithCompletedSession,
  launchWithRunningRod,
} from '../helpers/launchServices';
import { buildCsv, exportText, importCsv, previewCsv, readBites } from '../helpers/spreadsheets';

beforeEach(installFakeClock);

const launchWithPhoneLanguages = async (phoneLanguages) => {
  const adapters = await createFakeAdapters();
  adapters.system.listLanguages = () => phoneLanguages;
  return launchServices(adapters);
};

describe('the language of the phone', () => {
  it.each([
    ['pl', ['pl', 'de']],
    ['de', ['cs', 'de', 'en']],
    ['en', ['cs', 'sk']],
    ['en', [null]],
  ])('selects %s when the phone lists %j', async (expected, phoneLanguages) => {
    const { store } = await launchWithPhoneLanguages(phoneLanguages);

    expect(store.getState().language).toBe(expected);
  });

  it('applies to a pending reminder when it changed in the background', async () => {
    const { adapters, lifecycleService } = await launchWithRunningRod();

    adapters.system.listLanguages = () => ['fr'];
    await lifecycleService.enterForeground();

    expect(adapters.reminders.listPending()).toMatchObject([{ title: 'Relancez la canne 1' }]);
  });
});

describe('chooseLanguage', () => {
  it('overrides the phone when the app returns to the foreground', async () => {
    const { languageService, lifecycleService, store } = await launchWithPhoneLanguages(['de']);

    await languageService.chooseLanguage('fr');
    await lifecycleService.enterForeground();

    expect(store.getState().language).toBe('fr');
  });

  it('follows the phone again when the preference is "automatic"', async () => {
    const { languageService, store } = await launchWithPhoneLanguages(['de']);
    await languageService.chooseLanguage('fr');

    await languageService.chooseLanguage('automatic');

    expect(store.getState().language).toBe('de');
  });

  it('translates a pending reminder and keeps its time', async () => {
    const { adapters, languageService } = await launchWithRunningRod();

    await languageService.chooseLanguage('fr');

    expect(adapters.reminders.listPending()).toMatchObject([
      {
        title: 'Relancez la canne 1',
        body: 'Tiger nuts · 85 m · intervalle 45 min',
        fireAt: parseTime('2026-10-10 06:45'),
      },
    ]);
  });

  it('registers the channel and the reminder buttons in the new language', async () => {
    const { adapters, languageService } = await launchWithRunningRod();
    const registeredLanguages = [];
    adapters.reminders.configureNotifications = async () => {
      registeredLanguages.push(getActiveLanguage());
    };

    await languageService.chooseLanguage('fr');

    expect(registeredLanguages).toEqual(['fr']);
  });

  it('leaves stored text unchanged', async () => {
    const app = await launchWithCompletedSession({
      name: 'Willow Mere – 9 Oct 2026',
      hasCustomName: false,
      bites: [{ species: 'Common carp' }],
    });

    await app.languageService.chooseLanguage('fr');

    expect(await readBites(app)).toMatchObject([
      { sessionName: 'Willow Mere – 9 Oct 2026', species: 'Common carp' },
    ]);
  });

  it.each(['de', 'fr', 'pl'])('leaves the CSV export unchanged in %s', async (language) => {
    const app = await launchWithCompletedSession({
      bites: [{ species: 'Common carp', weightGrams: 12_400 }],
    });
    const englishText = await exportText(app);

    await app.languageService.chooseLanguage(language);

    expect(await exportText(app)).toBe(englishText);
  });
});

describe('an import in Polish', () => {
  it('recognizes an English default session name', async () => {
    const app = await launchWithPhoneLanguages(['pl']);
    const lines = ['Date,Session,Location,Weight', '2026-10-09,Oak Pit 9 Oct 2026,Oak Pit,9 kg'];

    await importCsv(app, buildCsv(lines));

    expect(await app.database.getAllAsync('SELECT name, has_custom_name FROM sessions')).toEqual([
      { name: 'Oak Pit 9 Oct 2026', has_custom_name: 0 },
    ]);
  });

  it('recognizes a bite that was stored with the English name of its species', async () => {
    const app = await launchWithPhoneLanguages(['pl']);
    const buildFile = (species) =>
      buildCsv(['Date,Location,Weight,Species', `2026-10-09,Oak Pit,9 kg,${species}`]);
    await importCsv(app, buildFile('Common carp'));
    await app.importService.closeImport();

    const plan = await previewCsv(app, buildFile('Karp pełnołuski'));

    expect(plan.summary).toMatchObject({ biteCount: 0, duplicateCount: 1 });
  });
});

describe('a built-in species', () => {
  const launchInFrench = async (bites) => {
    const app = await launchWithActiveSession({ bites });
    await app.languageService.chooseLanguage('fr');
    return app;
  };

  const COMMON_CARP_BITES = [
    { id: 'english', species: 'Common carp', weightGrams: 9000 },
    { id: 'german', species: 'Schuppenkarpfen', weightGrams: 10_000 },
    { id: 'french', species: 'Carpe commune', weightGrams: 11_000 },
    { id: 'polish', species: 'Karp pełnołuski', weightGrams: 12_000 },
  ];

  it('has one personal best when it was logged in four languages', async () => {
    const { biteService } = await launchInFrench(COMMON_CARP_BITES);

    expect(await biteService.listPersonalBestIds('kg')).toEqual(['polish']);
  });

  it('has one row in Stats when it was logged in four languages', async () => {
    const { statsService } = await launchInFrench(COMMON_CARP_BITES);

    expect(await statsService.listSpecies({ year: 2026, location: null }, 'kg')).toMatchObject([
      { landedCount: 4, biggestWeightGrams: 12_000 },
    ]);
  });

  it('is suggested once, in the active language', async () => {
    const { suggestionService } = await launchInFrench(COMMON_CARP_BITES);

    expect(await suggestionService.listSpecies()).toEqual([
      'Carpe commune',
      'Carpe miroir',
      'Amour blanc',
      'Tanche',
      'Brème',
    ]);
  });

  it('is the default of a new bite, in the active language', async () => {
    const { biteService, session, rods } = await launchInFrench([]);

    expect(biteService.buildUnsavedBite(session, rods[0]).species).toBe('Carpe commune');
  });
});
