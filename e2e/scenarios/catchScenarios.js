const openCatches = async (app) => {
  await app.tapControl('History');
  await app.tapControl('Find a catch');
};

const openFirstCatch = (app, name) =>
  app.getLabel('Catches').getByRole('button', { name }).first().click();

export const scenarios = [
  {
    name: 'catches',
    search: 'fixture=seasons',
    async visitStates(app, inspectState) {
      await app.tapControl('History');
      await app.tapControl('Newest first');
      await app.closeOverlay('Heaviest fish');
      await inspectState('history-by-biggest-fish');
      await app.tapControl('Detailed');
      await inspectState('history-personal-bests');
      await app.tapControl('Find a catch');
      await inspectState('grid');
      await openFirstCatch(app, / kg, /);
      await inspectState('viewer');
      await app.downloadFile('Save photo');
      await inspectState('viewer-photo-saved');
      await app.tapControl('Close');
      await app.tapControl('Lost');
      await inspectState('lost');
      await openFirstCatch(app, /, lost, /);
      await inspectState('viewer-lost');
      await app.tapControl('Close');
      await app.typeText('Search catches', 'pike');
      await inspectState('no-matches');
    },
  },
  {
    name: 'catches-from-stats',
    search: 'fixture=seasons',
    async visitStates(app, inspectState) {
      await app.tapControl('Stats');
      await app.tapControl(/^Mirror carp · .* landed/);
      await inspectState('grid');
      await app.tapControl('Remove filter 2026');
      await openFirstCatch(app, /^Mirror carp/);
      await app.tapControl('Open session');
      await app.getText('PB').scrollIntoViewIfNeeded();
      await inspectState('bite-log');
    },
  },
  {
    name: 'catches-empty',
    search: 'fixture=empty',
    async visitStates(app, inspectState) {
      await app.tapControl('New session');
      await app.typeText('Location', 'Willow Mere');
      await app.tapControl('Save');
      await app.tapControl('History');
      await inspectState('history');
      await app.tapControl('Find a catch');
      await inspectState('grid');
    },
  },
  {
    name: 'catches-extremes',
    search: 'fixture=extremes-imperial&failure=library-permission',
    async visitStates(app, inspectState) {
      await openCatches(app);
      await app.typeText('Search catches', 'vieux moulin');
      await inspectState('grid');
      await openFirstCatch(app, /^Mirror carp/);
      await inspectState('viewer');
      await app.tapControl('Save photo');
      await inspectState('viewer-permission-denied');
    },
  },
  {
    name: 'catches-next-page',
    search: 'fixture=seasons&failure=next-page',
    allowsConsoleErrors: true,
    async visitStates(app, inspectState) {
      await openCatches(app);
      await app.scrollToText('Try again');
      await app.scrollDown(200);
      await inspectState('error');
    },
  },
  {
    name: 'catches-query',
    search: 'fixture=seasons&failure=section-query',
    allowsConsoleErrors: true,
    async visitStates(app, inspectState) {
      await openCatches(app);
      await app.getText('Could not load your catches').waitFor();
      await inspectState('error');
    },
  },
];
