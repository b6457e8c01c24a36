import { createTranslator } from '../support/createTranslator';
import { listCutTexts } from '../support/listCutTexts';
import { expect, test } from '../support/test';

const FULLY_VISIBLE = { ratio: 1 };

// The locale also selects the clock format, and the 12-hour one is the widest.
const LOCALE_CASES = [
  { locale: 'en-US', language: 'en', clockPattern: /7:\d\d am/ },
  { locale: 'de-DE', language: 'de', clockPattern: /07:\d\d/ },
  { locale: 'fr-FR', language: 'fr', clockPattern: /07:\d\d/ },
  { locale: 'pl-PL', language: 'pl', clockPattern: /07:\d\d/ },
];

test.describe('on a Polish phone', () => {
  test.use({ locale: 'pl-PL' });

  test('a session runs from "Nowa zasiadka" to History', async ({ app }) => {
    await app.launchApp();
    await app.tapControl('Nowa zasiadka');
    await app.typeText('Łowisko', 'Jezioro Łąkie');
    await app.tapControl('Zapisz');

    await app.tapControl('Dodaj pierwszą wędkę');
    await app.typeText('Przynęta', 'Orzech tygrysi');
    await app.typeText('Odległość', '85');
    await app.tapControl('45 min');
    await app.closeOverlay('Zapisz');
    await app.tapControl('Start: wędka 1');
    await expect(app.getText('Odlicza')).toBeVisible();

    await app.tapControl('Branie na wędce 1');
    await app.typeText('Waga', '12,4');
    await app.closeOverlay('Zapisz');

    await app.tapControl('Zakończ');
    await app.closeOverlay('Zakończ zasiadkę');
    await expect(app.getText('Oś czasu')).toBeVisible();
    await expect(app.getLabel('1 ryba · 0 spinek: 1 branie')).toBeVisible();
    await expect(app.getLabel('Łączna waga: 12,40 kg')).toBeVisible();
    await expect(app.getText('Karp pełnołuski')).toBeVisible();

    await app.tapControl('Wstecz');
    await app.tapControl('Historia');
    await expect(app.getText('1 zasiadka')).toBeVisible();
    await expect(app.getControl(/Jezioro Łąkie/)).toContainText('10 paź 2026');
    await expect(app.getControl(/Jezioro Łąkie/)).toContainText('12,40 kg');
  });
});

test.describe('on a narrow German phone', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

  test('the bite log keeps "Schuppenkarpfen" on one line', async ({ app }) => {
    await app.launchApp('fixture=active');

    const longNameBox = await app.getText('Schuppenkarpfen').first().boundingBox();
    const shortNameBox = await app.getText('Spiegelkarpfen').boundingBox();

    expect(longNameBox.height).toBe(shortNameBox.height);
  });
});

for (const { locale, language, clockPattern } of LOCALE_CASES) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale, viewport: { width: 390, height: 844 } });

    test('four rods fit 390 x 844 with a long hook and an Undo', async ({ app }) => {
      const translate = createTranslator(language);
      const getCard = (rodNumber) => app.getLabel(translate('Rod {rodNumber} card', { rodNumber }));
      await app.launchApp('fixture=active');

      await app.tapControl(translate('Edit rod {rodNumber}', { rodNumber: 2 }));
      await app.typeText(translate('Hook'), 'Micro-barbed chod size 5');
      await app.typeText(translate('Spot', {}, 'place in the water that a rod is cast to'), '');
      await app.closeOverlay(translate('Save'));
      await app.tapControl(
        translate('Recast rod {rodNumber}', { rodNumber: 3 }, 'name of the rod button'),
      );

      await expect(app.getText(translate('Undo recast'))).toBeVisible();
      await expect(getCard(2)).toContainText(clockPattern);
      await expect(getCard(1)).toBeInViewport(FULLY_VISIBLE);
      await expect(getCard(4)).toBeInViewport(FULLY_VISIBLE);
      expect(await listCutTexts(getCard(2))).toEqual([]);
    });
  });
}
