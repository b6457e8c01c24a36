const PHOTO_PATH = require.resolve('../support/carp.jpg');

export const scenarios = [
  {
    name: 'first-launch',
    search: 'fixture=empty',
    async visitStates(app, inspectState) {
      await inspectState('no-session');
      await app.tapControl('History');
      await inspectState('history-empty');
      await app.tapControl('Stats');
      await inspectState('stats-empty');
      await app.tapControl('Session');
      await app.tapControl('New session');
      await app.tapControl('Save');
      await inspectState('session-form-error');
      await app.typeText('Location', 'Willow Mere');
      await app.tapControl('Start time');
      await inspectState('time-picker');
      await app.closeOverlay('Cancel');
      await app.tapControl('Back');
      await inspectState('discard-changes');
      await app.closeOverlay('Keep editing');
      await app.tapControl('Save');
      await inspectState('no-rods');
      await app.tapControl('Add your first rod');
      await app.typeText('Recast interval', '1e1');
      await app.tapControl('Save');
      await inspectState('rod-form-errors');
      await app.typeText('Distance', '85');
      await app.tapControl('15 min');
      await app.closeOverlay('Save');
      await inspectState('no-bites');
      await app.tapControl('Start rod 1');
      await app.getText('Running').waitFor();
      await inspectState('one-rod-running');
      await app.page.clock.fastForward('15:00');
      await app.getControl('Recast').waitFor();
      await inspectState('reminder-toast');
    },
  },
  {
    name: 'active',
    search: 'fixture=active',
    async visitStates(app, inspectState) {
      await inspectState('four-rods');
      await app.tapControl('Edit rod 2');
      await inspectState('rod-form');
      await app.closeOverlay('Close');
      await app.tapControl('Edit rod 4');
      await app.tapControl('Delete rod');
      await inspectState('delete-rod');
      await app.closeOverlay('Delete');
      await app.tapControl('Log bite on rod 2');
      await app.tapControl('Save');
      await inspectState('bite-form-error');
      await app.typeText('Weight', '23.65');
      await app.tapControl('Mirror carp');
      await app.pickFile('Library', PHOTO_PATH);
      await app.getControl('Remove photo').waitFor();
      await app.typeText('Comment', 'Back of the gravel bar');
      await inspectState('bite-form');
      await app.tapControl('Fish lost');
      await inspectState('bite-form-lost');
      await app.tapControl('Fish lost');
      await app.closeOverlay('Save');
      await inspectState('restart-offer');
      await app.tapControl('Not now for rod 2');
      await app.tapControl('Pause all');
      await app.scrollDown(3000);
      await inspectState('bite-log');
      await app.tapControl('End session');
      await inspectState('end-session');
    },
  },
  ...['extremes', 'extremes-imperial'].map((fixtureName) => ({
    name: `${fixtureName}-session`,
    search: `fixture=${fixtureName}`,
    async visitStates(app, inspectState) {
      await inspectState('rods');
      await app.tapControl('Edit rod 1');
      await inspectState('rod-form');
      await app.closeOverlay('Close');
      await app.tapControl(/^Finish bite from/);
      await inspectState('draft-form');
      await app.typeText(/^Weight(, pounds)?$/, '32');
      await inspectState('changed-draft-form');
      await app.tapControl('Discard');
      await inspectState('discard-draft');
      await app.tapControl('Keep bite');
      await app.closeOverlay('Finish later');
      await inspectState('drafts');
      await app.scrollDown(5000);
      await inspectState('bite-log');
      await app.tapControl('End session');
      await inspectState('end-session-drafts');
      await app.closeOverlay('Keep fishing');
      await app.tapControl('Edit session');
      await inspectState('session-form');
    },
  })),
];
