import { expect, test } from '../support/test';

test('editing a bite of a filtered and sorted session changes History and Stats', async ({
  app,
  page,
}) => {
  await app.launchApp('fixture=seasons');
  await app.tapControl('Stats');
  await app.tapControl('All time');
  await expect(app.getText('Biggest fish of all time')).toBeVisible();
  await expect(app.getControl(/^Biggest fish of all time · 41\.25 kg/)).toHaveCount(0);

  await app.tapControl('History');
  await app.tapControl('Detailed');
  await app.tapControl('Filters');
  await app.tapControl('Lock Cut');
  await app.closeOverlay(/^Show \d+ sessions/);
  await expect(app.getText(/^\d+ of 70$/)).toBeVisible();
  await app.tapControl('Newest first');
  await app.closeOverlay('Heaviest fish');

  await page.getByRole('button', { name: 'Lock Cut' }).nth(1).click();
  await app.tapControl(/ kg, .*, rod \d$/);
  await app.typeText('Weight', '41,25');
  await app.closeOverlay('Save');
  await app.tapControl('Back');

  await expect(app.getLabel(/^Biggest fish: /).first()).toContainText('41.25 kg');
  await app.tapControl('Stats');
  await expect(app.getControl(/^Biggest fish of all time · 41\.25 kg/)).toBeVisible();
});

test('scrolling History loads pages until the oldest session', async ({ app }) => {
  await app.launchApp('fixture=extremes');
  await app.tapControl('History');

  await app.scrollToText('Lost them all');

  await expect(app.getControl('Show more sessions')).toHaveCount(0);
});

test('History loads more pages after a filter that matched exactly one page', async ({ app }) => {
  await app.launchApp('fixture=seasons');
  await app.tapControl('History');
  await app.tapControl('Filters');
  await app.tapControl('Lock Cut');
  await app.closeOverlay('Show 10 sessions');
  await app.reloadApp();
  await app.tapControl('History');
  await app.tapControl(/^Filters/);

  await app.closeOverlay('Clear filters');

  await expect(async () => {
    await app.scrollDown(1500);
    expect(await app.getLabel('Sessions').textContent()).toContain('2024');
  }).toPass({ intervals: [100], timeout: 45_000 });
});
