import path from 'node:path';

const PHOTO_PATH = path.join(__dirname, '../support/carp.jpg');

const waitForText = (app, text) => app.getText(text).waitFor();

export const scenarios = [
  {
    name: 'recovery-new-log',
    search: 'damage=sessions',
    allowsConsoleErrors: true,
    async visitStates(app, inspectState) {
      await waitForText(app, 'Your log is damaged');
      await inspectState('damaged');
      await app.tapControl('Save my photos');
      await waitForText(app, 'Photos saved');
      await inspectState('photos-saved');
      await app.closeOverlay('Done');
      await app.tapControl('Start a new log');
      await inspectState('confirmation');
      await app.closeOverlay('Start new log');
      await app.tapControl('Settings');
      await app.getControl('Delete set-aside files').scrollIntoViewIfNeeded();
      await inspectState('settings');
      await app.tapControl('Delete set-aside files');
      await inspectState('deletion');
    },
  },
  {
    name: 'recovery-newer-version',
    search: 'damage=newer-version',
    allowsConsoleErrors: true,
    async visitStates(app, inspectState) {
      await waitForText(app, 'Update Rodwatch');
      await inspectState('result');
    },
  },
  {
    name: 'recovery-library-denied',
    search: 'fixture=active&failure=library-permission',
    async visitStates(app, inspectState) {
      await app.tapControl('Log bite on rod 1');
      await app.pickFile('Camera', PHOTO_PATH);
      await waitForText(app, 'Not saved to your photo library');
      await inspectState('result');
    },
  },
];
