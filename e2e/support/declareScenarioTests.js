import { failureScenarios } from '../scenarios/failureScenarios';
import { reviewScenarios } from '../scenarios/reviewScenarios';
import { sessionScenarios } from '../scenarios/sessionScenarios';
import { settingsScenarios } from '../scenarios/settingsScenarios';
import { test } from './test';

/** Each scenario opens the app with `search`, and its `visitStates` walks through states of the app. */
const SCENARIOS = [
  ...sessionScenarios,
  ...reviewScenarios,
  ...settingsScenarios,
  ...failureScenarios,
];

// Longer than the sheet, dialog and toast animations.
const ANIMATION_TIMEOUT_MS = 700;

/**
 * Declares one test for each scenario.
 * @param {function} inspectState - Called with the page and the state's name in every state.
 */
export const declareScenarioTests = (inspectState) => {
  for (const { name, search, visitStates, allowsConsoleErrors = false } of SCENARIOS) {
    test.describe(() => {
      test.use({ allowsConsoleErrors });

      test(name, async ({ app, page }) => {
        await app.launchApp(search);
        await visitStates(app, async (stateName) => {
          await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
          await inspectState(page, `${name}--${stateName}`);
        });
      });
    });
  }
};
