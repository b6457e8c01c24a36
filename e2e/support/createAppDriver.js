import { expect } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '../../components/common/doubleTapGuard';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'];

/** Returns the actions of a user on the app in `page`, at a simulated system `textScale`. */
export const createAppDriver = (page, textScale = 1) => {
  /** Locates a control by its accessible name. The last match is in the top sheet or dialog. */
  const getControl = (name) =>
    CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((anyLocator, locator) => anyLocator.or(locator))
      .last();

  /** Taps a control, then waits until the app no longer takes a further tap for a double tap. */
  const tapControl = async (name) => {
    await getControl(name).click();
    // The page's simulated clock, which the app reads, can lag behind that of the test.
    await page.evaluate(
      (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
      DOUBLE_TAP_INTERVAL_MS,
    );
  };

  const waitForLaunch = () => page.getByRole('button').first().waitFor({ timeout: 150_000 });

  const waitForOverlaysToClose = () =>
    page.getByRole('dialog').first().waitFor({ state: 'detached' });

  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });

  /** Scrolls whatever is in the lower half of the screen. */
  const scrollDown = async (distance) => {
    const { width, height } = page.viewportSize();
    await page.mouse.move(width / 2, height * 0.62);
    await page.mouse.wheel(0, distance);
  };

  return {
    page,
    getControl,
    tapControl,
    waitForOverlaysToClose,
    getText,
    scrollDown,
    getLabel: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),

    /** Opens the app with a query string, such as "fixture=active". */
    async launchApp(search = '') {
      await page.goto(`/?${search}&textScale=${textScale}`);
      await waitForLaunch();
    },

    async reloadApp() {
      await page.reload();
      await waitForLaunch();
    },

    /** Taps the control that closes the open sheet or dialog, and waits until it has closed. */
    async closeOverlay(controlName) {
      await tapControl(controlName);
      await waitForOverlaysToClose();
    },

    typeText: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),

    /** Taps a control that opens the file chooser, and picks `file`. */
    async pickFile(controlName, file) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapControl(controlName),
      ]);
      await fileChooser.setFiles(file);
    },

    /** Taps a control that saves a file, and returns the path of the download. */
    async downloadFile(controlName) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        tapControl(controlName),
      ]);
      return download.path();
    },

    /** Scrolls a list that loads in pages until `text` is in the viewport. */
    scrollToText: (text) =>
      expect(async () => {
        await scrollDown(1500);
        await expect(getText(text)).toBeInViewport({ timeout: 300 });
      }).toPass({ intervals: [100] }),
  };
};
