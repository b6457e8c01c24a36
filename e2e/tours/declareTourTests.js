import { test } from '../support/test';
import { failureTours } from './failureTours';
import { reviewTours } from './reviewTours';
import { sessionTours } from './sessionTours';
import { settingsTours } from './settingsTours';

/** Each tour opens the app with `search`, and its `visitStates` walks through states of the app. */
const TOURS = [...sessionTours, ...reviewTours, ...settingsTours, ...failureTours];

// Longer than the sheet, dialog and toast animations.
const ANIMATION_TIMEOUT_MS = 700;

/**
 * Declares one test for each tour.
 * @param {function} inspectState - Called with the page and the state's name in every state.
 */
export const declareTourTests = (inspectState) => {
  for (const { name, search, visitStates, allowsConsoleErrors = false } of TOURS) {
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
