import { expect, test } from '../support/test';

const PHOTO_PATH = require.resolve('../support/carp.jpg');
// Longer than the animation with which a sheet would change its height.
const SHEET_ANIMATION_TIMEOUT_MS = 600;

const getSettledSwitchBox = async (app) => {
  await app.page.waitForTimeout(SHEET_ANIMATION_TIMEOUT_MS);
  return app.getControl('Fish lost').boundingBox();
};

test('"Fish lost" stays in position when it hides the photo and the weight error', async ({
  app,
}) => {
  await app.launchApp('fixture=active');
  await app.tapControl('Log bite on rod 1');
  await app.pickFile('Library', PHOTO_PATH);
  await app.getControl('Remove photo').waitFor();
  await app.tapControl('Save');
  await app.getText('Weight required').waitFor();
  const expectedBox = await getSettledSwitchBox(app);

  await app.tapControl('Fish lost');

  await app.getText('Saving as a lost fish removes the photo.').waitFor();
  expect(await getSettledSwitchBox(app)).toEqual(expectedBox);
});

test('"Fish lost" stays in position when a rod with a longer setup is chosen', async ({ app }) => {
  await app.launchApp('fixture=active');
  await app.tapControl('Edit rod 3');
  await app.typeText('Bait', 'Corn');
  await app.closeOverlay('Save');
  await app.tapControl('Log bite on rod 3');
  await expect(app.getLabel('Weight')).toBeFocused();
  const expectedBox = await getSettledSwitchBox(app);

  await app.tapControl('Rod 2');

  await expect(app.getControl('Change setup')).toContainText('Gravel bar · The Point');
  expect(await getSettledSwitchBox(app)).toEqual(expectedBox);
});
