import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './createAppDriver';

// Fixtures are dated relative to the clock, so a fixed start gives the same data on every run.
const START_TIME = '2026-10-10T06:52:00+01:00';

/** Runs in the page. Playwright's Date cannot be subclassed, which @date-fns/utc does. */
const allowDateSubclasses = () => {
  window.Date = new Proxy(Date, {
    construct: (ClockDate, parameters, Subclass) =>
      Object.setPrototypeOf(new ClockDate(...parameters), Subclass.prototype),
  });
};

export { expect };

/** Adds `app`, an app driver. A console error or a request to another origin fails the test. */
export const test = baseTest.extend({
  allowsConsoleErrors: [false, { option: true }],
  textScale: [1, { option: true }],

  app: async ({ page, baseURL, allowsConsoleErrors, textScale }, provideFixture) => {
    const consoleErrors = [];
    const externalUrls = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        consoleErrors.push(message.text());
      }
    });
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) {
        externalUrls.push(request.url());
      }
    });
    await page.clock.install({ time: START_TIME });
    await page.addInitScript(allowDateSubclasses);

    await provideFixture(createAppDriver(page, textScale));

    expect(externalUrls).toEqual([]);
    if (!allowsConsoleErrors) {
      expect(consoleErrors).toEqual([]);
    }
  },
});
