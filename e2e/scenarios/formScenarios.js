const PHOTO_PATH = require.resolve('../support/carp.jpg');

/** Opens the picker of the button `label`, and confirms `value` in the format of its HTML input. */
const pickValue = async (app, label, value) => {
  await app.tapControl(label);
  await app.page.locator('input[type=date], input[type=time]').fill(value);
  await app.tapControl('Done');
};

export const scenarios = [
  {
    name: 'past-session',
    search: 'fixture=active&captureTime=2019-04-03T05:40',
    async visitStates(app, inspectState) {
      await app.tapControl('History');
      await app.tapControl('Add past session');
      await app.tapControl('Willow Mere');
      await pickValue(app, 'Start date', '2019-04-03');
      await inspectState('form');
      await pickValue(app, 'End time', '22:30');
      await inspectState('form-with-end');
      await app.tapControl('Clear end time');
      await app.tapControl('Save');
      await app.getControl('Add bite').waitFor();
      await inspectState('detail-empty');
      await app.tapControl('Add bite');
      await app.typeText('Weight', '10.09');
      await inspectState('bite-form');
      await app.pickFile('Library', PHOTO_PATH);
      await app.getControl(/^Use the photo’s time/).waitFor();
      await inspectState('capture-time');
      await app.closeOverlay('Save');
      await inspectState('detail');
      await app.tapControl('Edit rod 1');
      await inspectState('blank-rod-form');
      await app.closeOverlay('Close');
      await app.tapControl('Edit session');
      await pickValue(app, 'Start date', '2019-04-10');
      await app.tapControl('Save');
      await inspectState('move-session');
    },
  },
  {
    name: 'setups',
    search: 'fixture=active',
    async visitStates(app, inspectState) {
      await app.tapControl('Log bite on rod 1');
      await inspectState('bite-setup');
      await app.tapControl('Change setup');
      await inspectState('bite-setup-fields');
      await app.closeOverlay('Close');
      await app.tapControl('End session');
      await app.closeOverlay('End session');
      await app.tapControl(/^(Add notes|Notes)$/);
      await app.typeText(
        'Notes',
        'Warm south-westerly all night. Fish showed behind the bar at dawn.',
      );
      await inspectState('notes-form');
      await app.closeOverlay('Save');
      await inspectState('timeline');
      await app.getControl('Delete session').scrollIntoViewIfNeeded();
      await inspectState('rod-list');
      await app.tapControl('Edit rod 1');
      await app.typeText('Bait', 'Worm');
      await app.typeText('Distance', '42');
      await app.tapControl('Save');
      await inspectState('setup-change');
    },
  },
];
