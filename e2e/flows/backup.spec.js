import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/test';

const hashImageFile = async (image) => {
  const response = await fetch(image.src);
  const digest = await crypto.subtle.digest('SHA-256', await response.arrayBuffer());
  return new Uint8Array(digest).join();
};

/** Returns what Stats and History display, and a hash of the photo of the biggest fish. */
const readLog = async (app) => {
  await app.tapControl('Stats');
  await app.tapControl('All time');
  await expect(app.getLabel('Total bites: 240')).toBeVisible();
  await app.tapControl('Location');
  await expect(app.getControl('Show all 6')).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
  const stats = await app.page.locator('body').ariaSnapshot();
  const photoHash = await app
    .getControl(/^Biggest fish of all time/)
    .getByRole('img')
    .evaluate(hashImageFile);

  await app.tapControl('History');
  await expect(app.getText('70 sessions')).toBeVisible();
  const sessionTexts = await app.getLabel('Sessions').getByRole('button').allTextContents();
  return { stats, photoHash, firstSessions: sessionTexts.slice(0, 8) };
};

test('restoring a backup into an empty app gives equal History, Stats and photo bytes', async ({
  app,
}) => {
  await app.launchApp('fixture=seasons');
  const expectedLog = await readLog(app);
  await app.tapControl('Session');
  await app.tapControl('Settings');
  const backupPath = await app.downloadFile('Back up');
  await expect(app.getText('Backup saved')).toBeVisible();

  await app.launchApp('fixture=empty');
  await app.tapControl('Settings');
  await app.pickFile('Restore a backup', backupPath);
  await app.tapControl('Restore');
  await expect(app.getLabel('Sessions added: 70')).toBeVisible();
  await app.reloadApp();

  expect(await readLog(app)).toEqual(expectedLog);
});

test('exporting downloads a CSV file with a header and a line for each bite', async ({ app }) => {
  await app.launchApp('fixture=seasons');
  await app.tapControl('Settings');
  await app.tapControl('Export bites');

  const csvText = await readFile(await app.downloadFile('Export'), 'utf8');

  expect(csvText.trimEnd().split('\r\n')).toHaveLength(241);
});
