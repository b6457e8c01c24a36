import { listCutTexts } from '../support/listCutTexts';
import { expect, test } from '../support/test';

const FULLY_VISIBLE = { ratio: 1 };

test.use({ viewport: { width: 390, height: 844 }, locale: 'en-US' });

test.beforeEach(({ app }) => app.launchApp('fixture=active'));

test('a hook that is too long for its line keeps its size', async ({ app }) => {
  await app.tapControl('Edit rod 2');
  await app.typeText('Hook', 'Micro-barbed extra strong wide gape size 5');
  await app.typeText('Spot', '');
  await app.closeOverlay('Save');

  expect(await listCutTexts(app.getLabel('Rod 2 card'))).toEqual([
    'Micro-barbed extra strong wide gape',
  ]);
});

test('the restart offer of the last rod scrolls into view', async ({ app }) => {
  await app.tapControl('Log bite on rod 4');
  await app.typeText('Weight', '9');
  await app.closeOverlay('Save');

  await expect(app.getControl('Restart timer for rod 4')).toBeInViewport(FULLY_VISIBLE);
});

test('a double tap on Start, Pause, Recast or Undo acts as one tap', async ({ app }) => {
  await app.getControl('Start rod 4').dblclick({ delay: 100 });
  await expect(app.getLabel('Rod 4 card')).toContainText('Running');

  await app.getControl('Pause rod 2').dblclick({ delay: 100 });
  await expect(app.getLabel('Rod 2 card')).toContainText('Paused');

  await app.getControl('Recast rod 3').dblclick({ delay: 100 });
  await app.getControl('Undo recast of rod 3').dblclick({ delay: 100 });
  await expect(app.getLabel('Rod 3 card')).toContainText('12:05');
});

test('the notes need no scrolling when four rods are out', async ({ app }) => {
  await expect(app.getControl('Session notes')).toBeInViewport(FULLY_VISIBLE);
});
