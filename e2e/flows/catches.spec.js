import { expect, test } from '../support/test';

const PHOTO_CENTER = { x: 195, y: 330 };

test('History loads more pages after Oldest is chosen at once on a slow phone', async ({
  app,
  page,
  context,
}) => {
  await app.launchApp('fixture=seasons');
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });

  await app.getControl('History').click();
  await app.getControl('Newest first').click();
  await app.closeOverlay('Oldest first');

  await expect(async () => {
    await app.scrollDown(1500);
    expect(await app.getLabel('Sessions').textContent()).toContain('2025');
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test.describe('the catch viewer on a touch screen', () => {
  test.use({ hasTouch: true });

  const getPhoto = (page) => page.getByRole('img', { name: 'Catch photo' });
  const pollPhotoBox = (page, property) =>
    expect.poll(async () => Math.round((await getPhoto(page).boundingBox())[property]));

  /** Touches the screen at the first of `steps`, each a list of x offsets, and moves through the rest. */
  const performGesture = async (page, steps) => {
    const devTools = await page.context().newCDPSession(page);
    const sendTouch = (type, offsets) =>
      devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map((offset, id) => ({
          id,
          x: PHOTO_CENTER.x + offset,
          y: PHOTO_CENTER.y,
        })),
      });
    await sendTouch('touchStart', steps[0]);
    for (const offsets of steps.slice(1)) {
      await sendTouch('touchMove', offsets);
    }
    await sendTouch('touchEnd', []);
  };

  const dragLeft = (page) => performGesture(page, [[160], [130], [100], [0], [-100], [-170]]);

  const spreadFingers = (page) =>
    performGesture(
      page,
      [20, 30, 40, 60, 100, 160].map((offset) => [-offset, offset]),
    );

  test.beforeEach(async ({ app, page }) => {
    await app.launchApp('fixture=seasons');
    await app.tapControl('History');
    await app.tapControl('Find a catch');
    await app.tapControl('With photo');
    await app.getLabel('Catches').getByRole('button').first().click();
    await expect(app.getText(/^1 of \d+$/)).toBeVisible();
    await pollPhotoBox(page, 'width').toBe(390);
  });

  test('a swipe displays the next catch', async ({ app, page }) => {
    await dragLeft(page);

    await expect(app.getText(/^2 of \d+$/)).toBeVisible();
    await pollPhotoBox(page, 'x').toBe(0);
  });

  test('an arrow moves the next photo into view', async ({ app, page }) => {
    await app.tapControl('Next catch');

    await expect(app.getText(/^2 of \d+$/)).toBeVisible();
    await pollPhotoBox(page, 'x').toBe(0);
  });

  test('a double tap magnifies the photo', async ({ page }) => {
    await page.mouse.dblclick(PHOTO_CENTER.x, PHOTO_CENTER.y);

    await pollPhotoBox(page, 'width').toBe(1560);
  });

  test('a pinched photo stays magnified while a drag pans it', async ({ page }) => {
    await spreadFingers(page);
    await pollPhotoBox(page, 'width').toBeGreaterThan(900);
    const { x: initialX } = await getPhoto(page).boundingBox();

    // The gallery ignores a drag until the pinch has settled.
    await expect(async () => {
      await dragLeft(page);
      expect((await getPhoto(page).boundingBox()).x).toBeLessThan(initialX - 100);
    }).toPass({ intervals: [500], timeout: 10_000 });

    await pollPhotoBox(page, 'width').toBeGreaterThan(900);
  });
});
