import { readFile } from 'node:fs/promises';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

const buildFile = (buffer) => ({ name: 'backup.db', mimeType: 'application/octet-stream', buffer });

const damageLastPhoto = async (backupPath) => {
  const buffer = await readFile(backupPath);
  buffer[buffer.lastIndexOf(JPEG_START)] = 0;
  return buildFile(buffer);
};

const pickBackup = async (app, file, expectedTitle) => {
  await app.pickFile('Restore a backup', file);
  await app.getText(expectedTitle).waitFor();
};

const openQuestion = async (app, file) => {
  await app.tapControl('Settings');
  await pickBackup(app, file, 'Restore this backup?');
};

export const scenarios = [
  {
    name: 'backup',
    search: 'fixture=seasons',
    async visitStates(app, inspectState) {
      await app.getControl('Dismiss backup hint').scrollIntoViewIfNeeded();
      await inspectState('hint');
      const backupPath = await app.downloadFile('Back up');
      await inspectState('saved');
      await app.closeOverlay('Done');
      await app.tapControl('Settings');
      await pickBackup(app, buildFile(Buffer.from('Not a backup')), 'Could not restore');
      await inspectState('refused');
      await app.closeOverlay('Close');
      await pickBackup(app, backupPath, 'Nothing to add');
      await inspectState('nothing-to-add');
    },
  },
  {
    name: 'backup-restore',
    search: 'fixture=active',
    async visitStates(app, inspectState) {
      await app.tapControl('Settings');
      const backupPath = await app.downloadFile('Back up');
      await app.reloadApp();
      await app.tapControl(/, lost, /);
      await app.tapControl('Delete');
      await app.closeOverlay('Delete bite');
      await openQuestion(app, backupPath);
      await inspectState('deleted-bite');
      await app.closeOverlay('Cancel');
      await inspectState('cancelled');

      await app.launchApp('fixture=empty&failure=stalled-transfer');
      await openQuestion(app, backupPath);
      await app.tapControl('Restore');
      await inspectState('progress');

      await app.launchApp('fixture=empty');
      await openQuestion(app, await damageLastPhoto(backupPath));
      await app.getText(/1 photo in the backup is damaged/).waitFor();
      await inspectState('question');
      await app.tapControl('Restore');
      await app.getText('Backup restored').waitFor();
      await inspectState('result');
    },
  },
];
