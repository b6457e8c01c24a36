import { expect, test } from '../support/test';

// The month chart is 326 pt wide.
const MAY_POSITION = { x: 122, y: 60 };
const AUGUST_POSITION = { x: 204, y: 60 };

const getMonthChart = (page) => page.getByRole('img', { name: /May: \d+ bites/ });

test.beforeEach(async ({ app, page }) => {
  await app.launchApp('fixture=seasons');
  await app.tapControl('Stats');
  await getMonthChart(page).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('a tap on a bar shows its count', async ({ app, page }) => {
  await getMonthChart(page).click({ position: MAY_POSITION });

  await expect(app.getText(/^May: \d+ bites$/)).toBeVisible();
});

test('a tap on the selected bar names the peaks again', async ({ app, page }) => {
  await getMonthChart(page).click({ position: MAY_POSITION });
  await expect(app.getText(/^Most bites: /)).toHaveCount(1);

  await getMonthChart(page).click({ position: MAY_POSITION });

  await expect(app.getText(/^Most bites: /)).toHaveCount(2);
});

test('a slide across a chart shows the count of the bar where it ends', async ({ app, page }) => {
  const chart = getMonthChart(page);

  await chart.dragTo(chart, {
    sourcePosition: MAY_POSITION,
    targetPosition: AUGUST_POSITION,
    steps: 5,
  });

  await expect(app.getText(/^August: \d+ bites$/)).toBeVisible();
});
