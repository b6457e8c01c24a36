import { expect, test } from '../support/test';

const PHOTO_PATH = require.resolve('../support/carp.jpg');

const startSessionWithOneRod = async (app) => {
  await app.launchApp();
  await app.tapControl('New session');
  await app.typeText('Location', 'Willow Mere');
  await app.tapControl('Save');
  await app.tapControl('Add your first rod');
  await app.typeText('Bait', 'Tiger nuts');
  await app.typeText('Distance', '85');
  await app.tapControl('45 min');
  await app.closeOverlay('Save');
  await app.tapControl('Start rod 1');
  await expect(app.getText('Running')).toBeVisible();
};

test('a session runs from "New session" to its detail screen across a reload', async ({ app }) => {
  await startSessionWithOneRod(app);
  await app.tapControl('Log bite on rod 1');
  await app.typeText('Weight', '12,4');
  await app.pickFile('Library', PHOTO_PATH);
  await expect(app.getControl('Remove photo')).toBeVisible();
  await app.closeOverlay('Save');

  await app.reloadApp();
  await expect(app.getText('Running')).toBeVisible();
  await app.tapControl('Log bite on rod 1');
  await app.tapControl('Fish lost');
  await app.closeOverlay('Save');
  await app.tapControl('End session');
  await expect(app.getText('End this session?')).toBeVisible();
  await app.closeOverlay('End session');

  await expect(app.getText('Timeline')).toBeVisible();
  await expect(app.getLabel('1 landed · 1 lost: 2 bites')).toBeVisible();
  await expect(app.getLabel('Total weight: 12.40 kg')).toBeVisible();
  const photo = app.getControl('View photo of Common carp').getByRole('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 2048);
});

test('a due reminder appears as a toast that recasts the rod', async ({ app, page }) => {
  await startSessionWithOneRod(app);

  await page.clock.fastForward('45:00');
  await expect(app.getText('Tiger nuts · 85 m · interval 45 min')).toBeVisible();
  await expect(app.getText('Recast due')).toBeVisible();
  await app.tapControl('Recast');

  await expect(app.getText('Running')).toBeVisible();
});

test('a changed sheet keeps its input after a swipe and "Keep editing"', async ({ app, page }) => {
  await app.launchApp('fixture=active');
  await app.tapControl('Log bite on rod 2');
  // A sheet ignores a swipe until it has opened, which is when this one focuses its weight field.
  await expect(app.getLabel('Weight')).toBeFocused();
  await app.tapControl('Mirror carp');

  // Hovering waits until the sheet has stopped moving. Its handle is just above its content.
  await page.getByRole('dialog').hover();
  const contentBox = await page.getByRole('dialog').boundingBox();
  await page.mouse.move(195, contentBox.y - 8);
  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 10 });
  await page.mouse.up();
  await app.tapControl('Keep editing');

  await expect(app.getLabel('Species')).toBeInViewport();
  await expect(app.getLabel('Species')).toHaveValue('Mirror carp');
});

test('a fixture leaves the data that was entered by hand unchanged', async ({ app }) => {
  await startSessionWithOneRod(app);

  await app.launchApp('fixture=seasons');
  await app.launchApp();

  await expect(app.getText('Tiger nuts')).toBeVisible();
  await app.tapControl('History');
  await expect(app.getText('No completed sessions yet.')).toBeVisible();
});
