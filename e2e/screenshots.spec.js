import { declareScenarioTests } from './support/declareScenarioTests';
import { test } from './support/test';

const VARIANTS = [
  { name: '390x844-light', width: 390, height: 844, colorScheme: 'light' },
  { name: '390x844-dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: '320x568-light', width: 320, height: 568, colorScheme: 'light' },
  { name: '320x568-dark', width: 320, height: 568, colorScheme: 'dark' },
  { name: '390x844-large-text', width: 390, height: 844, colorScheme: 'light', textScale: 2 },
];

for (const { name, width, height, colorScheme, textScale = 1 } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, colorScheme, textScale });

    declareScenarioTests((page, stateName) =>
      page.screenshot({ path: `screenshots/${name}/${stateName}.png` }),
    );
  });
}
