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
