import { expect, test } from '../support/test';

const FULLY_VISIBLE = { ratio: 1 };

test.use({ textScale: 2 });

test('a first session shows each main action without scrolling', async ({ app }) => {
  await app.launchApp();
  await expect(app.getControl('New session')).toBeInViewport(FULLY_VISIBLE);

  await app.tapControl('New session');
  await app.typeText('Location', 'Willow Mere');
  await app.tapControl('Save');

  await expect(app.getControl('Add your first rod')).toBeInViewport(FULLY_VISIBLE);
});

test('the session buttons scroll away with the rods', async ({ app }) => {
  await app.launchApp('fixture=active');
  await expect(app.getControl('Pause all')).toBeInViewport(FULLY_VISIBLE);

  await app.getLabel('Rod 4 card').scrollIntoViewIfNeeded();

  await expect(app.getControl('Pause all')).not.toBeInViewport();
});

test('the search of Catches has a short placeholder', async ({ app }) => {
  await app.launchApp('fixture=active');

  await app.tapControl('History');
  await app.tapControl('Find a catch');

  await expect(app.getLabel('Search catches')).toHaveAttribute('placeholder', 'Search');
});
