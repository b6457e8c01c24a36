import { AxeBuilder } from '@axe-core/playwright';
import { declareScenarioTests } from './support/declareScenarioTests';
import { expect, test } from './support/test';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

const listSeriousViolations = async (page) => {
  // The app has no frames, so axe needs no separate page to merge their results.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
};

const listSmallControls = (page) =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        // A system switch has the system's size, and the rest of its row also toggles it.
        .map((control) =>
          control.role === 'switch' ? control.parentElement.parentElement : control,
        )
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 48)
        .map((control) => control.ariaLabel ?? control.textContent),
    );

for (const colorScheme of ['light', 'dark']) {
  test.describe(`every ${colorScheme} state passes axe and has 48 pt targets`, () => {
    test.use({ colorScheme });

    declareScenarioTests(async (page, stateName) => {
      expect.soft(await listSeriousViolations(page), stateName).toEqual([]);
      expect.soft(await listSmallControls(page), stateName).toEqual([]);
    });
  });
}
