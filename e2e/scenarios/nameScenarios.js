import { LONG_LOCATION } from '../../dev/fixtures/longTexts';

const openNames = async (app) => {
  await app.tapControl('Settings');
  await app.tapControl('Names');
};

export const scenarios = [
  {
    name: 'names',
    search: 'fixture=seasons',
    async visitStates(app, inspectState) {
      await openNames(app);
      await inspectState('locations');
      await app.tapControl('Swims');
      await inspectState('swims');
      await app.typeText('Search names', 'Zander');
      await inspectState('no-matches');
      await app.tapControl('Species');
      await app.tapControl(/^Bream, /);
      await inspectState('rename');
      await app.typeText('Name', '');
      await app.tapControl('Save');
      await inspectState('rename-error');
      await app.typeText('Name', 'Tench');
      await app.tapControl('Save');
      await inspectState('merge-question');
      await app.closeOverlay('Merge');
      await inspectState('merged');
    },
  },
  {
    name: 'names-edge-cases',
    search: 'fixture=extremes',
    allowsConsoleErrors: true,
    async visitStates(app, inspectState) {
      await openNames(app);
      await app.typeText('Search names', LONG_LOCATION);
      await inspectState('long');
      await app.launchApp('fixture=empty');
      await openNames(app);
      await inspectState('empty');
      await app.launchApp('fixture=empty&failure=stalled-query');
      await openNames(app);
      await inspectState('loading');
      await app.launchApp('fixture=empty&failure=query');
      await openNames(app);
      await inspectState('error');
    },
  },
];
