import { screen } from '@testing-library/react-native';
import { activateLanguage } from '../../domain/language';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { zeroHeader } from '../helpers/damageDatabase';
import { getControl, tapControl, tapControls, typeText } from '../helpers/interactions';
import {
  createAppAdapters,
  pressSystemBack,
  quitApp,
  renderApp,
  renderWithActiveSession,
  renderWithSessions,
  seedPreferences,
  setAppState,
} from '../helpers/renderApp';
import { seedSession } from '../helpers/seedSession';
import { buildCsv } from '../helpers/spreadsheets';

// The active language is module state, which a new process starts in English.
const resetActiveLanguage = () => activateLanguage('en');

beforeEach(resetActiveLanguage);

describe('choosing a language in Settings', () => {
  it('translates Settings and keeps it open', async () => {
    await renderWithSessions([]);

    await tapControls(['Settings', 'Français']);

    expect(screen.getByText('Réglages')).toBeOnTheScreen();
    expect(getControl('Français')).toBeChecked();
  });

  it('translates the tabs', async () => {
    await renderWithSessions([]);

    await tapControls(['Settings', 'Français', 'Retour']);

    expect(screen.getByRole('tab', { name: 'Historique' })).toBeOnTheScreen();
  });

  it('translates the session beneath Settings', async () => {
    await renderWithActiveSession({ bites: [{ species: 'Tench', weightGrams: 2400 }] });

    await tapControls(['Settings', 'Français', 'Retour']);

    expect(getControl('Lancer la canne 1')).toBeOnTheScreen();
    expect(getControl(/^Tanche, 2,40 kg/)).toBeOnTheScreen();
  });

  it('translates History when it was opened before', async () => {
    await renderWithSessions([{ name: 'Autumn weekender' }]);
    await tapControls(['History', 'Session']);

    await tapControls(['Settings', 'Français', 'Retour', 'Historique']);

    expect(getControl(/Autumn weekender/)).toHaveTextContent(/9–10 oct\. 2026.*Aucune touche/);
  });

  it('translates Stats when it was opened before', async () => {
    await renderWithSessions([{ bites: [{ species: 'Tench' }] }]);
    await tapControls(['Stats', 'Session']);

    await tapControls(['Settings', 'Français', 'Retour', 'Stats']);

    expect(getControl(/^Voir le record\s: Tanche/)).toBeOnTheScreen();
  });

  it('translates the species suggestions when they were loaded before', async () => {
    await renderWithActiveSession();
    await tapControls(['Log bite on rod 1', 'Close']);

    await tapControls(['Settings', 'Français', 'Retour', 'Touche sur la canne 1']);

    expect(getControl('Carpe miroir')).toBeOnTheScreen();
  });

  it('still applies after a restart', async () => {
    const adapters = await renderWithSessions([]);
    await tapControls(['Settings', 'Français']);

    quitApp();
    resetActiveLanguage();
    await renderApp(adapters);

    expect(screen.getByText('Aucune session en cours')).toBeOnTheScreen();
  });
});

describe('changing the language of the phone', () => {
  const changePhoneLanguage = async ({ system }, language) => {
    await setAppState('background');
    system.listLanguages = () => [language];
    await setAppState('active');
  };

  it('translates the open screen', async () => {
    const adapters = await renderWithSessions([]);

    await changePhoneLanguage(adapters, 'fr');

    expect(screen.getByText('Aucune session en cours')).toBeOnTheScreen();
  });

  it('keeps the text that was typed in an open sheet', async () => {
    const adapters = await renderWithActiveSession();
    await tapControl('Log bite on rod 1');
    await typeText('Comment', 'Margin');

    await changePhoneLanguage(adapters, 'fr');

    expect(screen.getByDisplayValue('Margin')).toBeOnTheScreen();
  });

  it.each([
    ['New session', ['New session'], 'Location'],
    ['Add past session', ['History', 'Add past session'], 'Location'],
    ['Edit session', [/Autumn weekender/, 'Edit session'], 'Location'],
    ['Catches', ['History', 'Find a catch'], 'Search catches'],
  ])('keeps the text that was typed in %s', async (_screenTitle, controlNames, fieldLabel) => {
    const adapters = await renderWithSessions([{ name: 'Autumn weekender' }]);
    await tapControls(controlNames);
    await typeText(fieldLabel, 'Oak Pit');

    await changePhoneLanguage(adapters, 'fr');

    expect(screen.getByDisplayValue('Oak Pit')).toBeOnTheScreen();
  });

  it('keeps the location that was typed for an import', async () => {
    const adapters = await renderWithSessions([]);
    adapters.backupFiles.setPickedFile(buildCsv(['Date,Weight', '2019-04-03,9 kg']));
    await tapControls(['Settings', 'Import bites']);
    await typeText('Where were these fish caught?', 'Oak Pit');

    await changePhoneLanguage(adapters, 'fr');

    expect(screen.getByDisplayValue('Oak Pit')).toBeOnTheScreen();
  });

  it('keeps the kind that was chosen in Names', async () => {
    const adapters = await renderWithSessions([]);
    await tapControls(['Settings', 'Names', 'Baits']);

    await changePhoneLanguage(adapters, 'fr');

    expect(getControl('Baits')).toBeChecked();
  });

  it('keeps the selected tab', async () => {
    const adapters = await renderWithSessions([]);
    await tapControl('History');

    await changePhoneLanguage(adapters, 'fr');

    expect(screen.getByRole('tab', { name: 'Historique' })).toBeSelected();
  });

  it('translates the screen beneath a sheet when the sheet closes', async () => {
    const adapters = await renderWithActiveSession();
    await tapControl('Log bite on rod 1');
    await changePhoneLanguage(adapters, 'fr');

    await pressSystemBack();

    expect(getControl('Lancer la canne 1')).toBeOnTheScreen();
  });
});

describe('the damaged-log screen', () => {
  const renderWithDamagedLog = async (adapters) => {
    captureReportedErrors();
    await seedSession(adapters);
    await zeroHeader(adapters);
    await renderApp(adapters);
  };

  it('is in the language of the phone when none was chosen', async () => {
    const adapters = await createAppAdapters();
    adapters.system.listLanguages = () => ['fr'];

    await renderWithDamagedLog(adapters);

    expect(screen.getByText('Votre carnet est endommagé')).toBeOnTheScreen();
  });

  it('is in the language that was chosen in Settings', async () => {
    const adapters = await createAppAdapters(await seedPreferences({ language: 'fr' }));

    await renderWithDamagedLog(adapters);

    expect(screen.getByText('Votre carnet est endommagé')).toBeOnTheScreen();
  });
});
