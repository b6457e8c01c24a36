import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from './test';

const SCENARIO_DIRECTORY = path.join(__dirname, '../scenarios');

/** Each scenario opens the app with `search`, and its `visitStates` walks through states of the app. */
const SCENARIOS = readdirSync(SCENARIO_DIRECTORY).flatMap(
  (fileName) => require(path.join(SCENARIO_DIRECTORY, fileName)).scenarios,
);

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
