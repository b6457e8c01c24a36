import { expect, test } from '../support/test';

test.use({ allowsConsoleErrors: true });

const getSessionCount = (app) => app.getText(/^\d+ sessions$/);

test('a damaged index is rebuilt, and the log can be backed up', async ({ app }) => {
  await app.launchApp('damage=index');

  await app.tapControl('History');
  await expect(app.getControl(/ bites$/)).toBeAttached();
  await app.tapControl('Session');
  await app.tapControl('Settings');
  await app.downloadFile('Back up');

  await expect(app.getText('Backup saved')).toBeVisible();
});

test('a backup replaces a log whose damage appears while the app runs', async ({ app }) => {
  await app.launchApp('fixture=seasons');
  await app.tapControl('History');
  const expectedCount = await getSessionCount(app).textContent();
  await app.tapControl('Session');
  await app.tapControl('Settings');
  const backupPath = await app.downloadFile('Back up');

  await app.launchApp('damage=casts');
  await app.tapControl('Settings');
  await app.tapControl('Back up');
  await app.getText('Your log is damaged').waitFor();
  await app.pickFile('Restore a backup', backupPath);
  await app.tapControl('Restore');
  await app.closeOverlay('Done');
  await app.tapControl('History');

  await expect(getSessionCount(app)).toHaveText(expectedCount);
});

test('photos without a database lead to the damaged-log screen', async ({ app }) => {
  await app.launchApp('damage=missing');

  await expect(app.getText(/the damaged log and its \d+ photos stay/)).toBeVisible();
});
