const TEXT_FILE = {
  name: 'notes.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Not a backup'),
};

const restoreBackup = async (app, backupPath, expectedTitle) => {
  await app.tapControl('Settings');
  await app.pickFile('Restore a backup', backupPath);
  await app.tapControl('Restore');
  await app.getText(expectedTitle).waitFor();
};

export const scenarios = [
  {
    name: 'settings',
    search: 'fixture=active',
    async visitStates(app, inspectState) {
      await app.tapControl('Settings');
      await inspectState('top');
      const backupPath = await app.downloadFile('Back up');
      await inspectState('backup-saved');
      await app.closeOverlay('Done');
      await app.pickFile('Restore a backup', TEXT_FILE);
      await app.getControl('Close').waitFor();
      await inspectState('restore-refused');
      await app.closeOverlay('Close');
      await app.pickFile('Restore a backup', backupPath);
      await app.getControl('Restore').waitFor();
      await inspectState('restore-question');
      await app.closeOverlay('Cancel');
      await inspectState('restore-cancelled');
      await app.tapControl('Send a test reminder');
      await inspectState('test-reminder');
    },
  },
  {
    name: 'restore',
    search: 'fixture=active',
    async visitStates(app, inspectState) {
      await app.tapControl('Settings');
      const backupPath = await app.downloadFile('Back up');
      await app.reloadApp();
      await app.tapControl(/, lost, /);
      await app.tapControl('Delete');
      await app.closeOverlay('Delete bite');
      await restoreBackup(app, backupPath, 'Nothing to add');
      await inspectState('skipped-session');
      await app.launchApp('fixture=empty&failure=stalled-transfer');
      await restoreBackup(app, backupPath, 'Restoring…');
      await inspectState('progress');
      await app.launchApp('fixture=empty');
      await restoreBackup(app, backupPath, 'Backup restored');
      await inspectState('result');
    },
  },
];
