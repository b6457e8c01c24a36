const openSession = (app, name) =>
  app.getLabel('Sessions').getByRole('button', { name }).first().click();

export const scenarios = [
  {
    name: 'history',
    search: 'fixture=seasons',
    async visitStates(app, inspectState) {
      await inspectState('last-session');
      await app.tapControl('History');
      await inspectState('list');
      await app.tapControl('Newest first');
      await inspectState('sort');
      await app.closeOverlay('Heaviest fish');
      await app.tapControl('Detailed');
      await inspectState('detailed');
      await app.tapControl('Filters');
      await app.tapControl('Willow Mere');
      await app.tapControl('Has photos');
      await app.tapControl('Last date');
      await app.tapControl('Done');
      await inspectState('filters');
      await app.typeText('Min total bites', '90');
      await app.typeText('Max total bites', '5');
      await app.tapControl('Show sessions');
      await inspectState('filters-error');
      await app.typeText('Max total bites', '');
      await app.closeOverlay('Show 0 sessions');
      await inspectState('no-matches');
    },
  },
  {
    name: 'detail',
    search: 'fixture=seasons',
    async visitStates(app, inspectState) {
      await app.tapControl(/ bites$/);
      await inspectState('top');
      await app.tapControl(/^View photo/);
      await inspectState('photo');
      await app.tapControl('Close');
      await app.tapControl(/ kg, .*, rod \d$/);
      await inspectState('edit-bite');
      await app.tapControl('Delete');
      await inspectState('delete-bite');
      await app.tapControl('Keep bite');
      await app.closeOverlay('Save');
      await inspectState('saved-toast');
      await app.tapControl('Edit session');
      await inspectState('edit-session');
      await app.tapControl('Back');
      await app.tapControl('Delete session');
      await inspectState('delete-session');
      await app.closeOverlay('Keep session');
      await inspectState('bottom');
      await app.tapControl('Fish here again');
      await inspectState('fish-here-again');
      await app.tapControl('Back');
      await app.tapControl('Delete session');
      await app.tapControl('Delete');
      await app.getText('Session deleted').waitFor();
      await inspectState('deleted-toast');
    },
  },
  ...['extremes', 'extremes-imperial'].map((fixtureName) => ({
    name: `${fixtureName}-review`,
    search: `fixture=${fixtureName}`,
    async visitStates(app, inspectState) {
      await app.tapControl('History');
      await inspectState('list');
      await openSession(app, 'The week it all came together');
      await inspectState('week');
      await app.tapControl('Back');
      await app.tapControl('Detailed');
      await inspectState('detailed');
      await app.tapControl('Filters');
      await inspectState('filters');
      await app.closeOverlay('Close');
    },
  })),
  {
    name: 'rare',
    search: 'fixture=extremes',
    async visitStates(app, inspectState) {
      await app.tapControl('History');
      await openSession(app, 'Not a bleep');
      await inspectState('session-without-bites');
      await app.tapControl('Back');
      await openSession(app, 'Walk round, no rods');
      await inspectState('session-without-rods');
      await app.tapControl('Back');
      await openSession(app, 'Étang du Vieux Moulin');
      await inspectState('long-texts');
      await app.tapControl('View photo of Mirror carp');
      await inspectState('portrait-photo');
      await app.tapControl('Close');
      await app.tapControl('View photo of Grass carp');
      await inspectState('missing-photo');
      await app.tapControl('Close');
      await app.tapControl('Back');
    },
  },
];
