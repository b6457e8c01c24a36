const { defineConfig } = require('@playwright/test');
const { BROWSER_CONTEXT_OPTIONS, getLaunchOptions } = require('./e2e/support/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    ...BROWSER_CONTEXT_OPTIONS,
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: ['flows/*.spec.js', 'accessibility.spec.js'] },
    { name: 'screenshots', testMatch: 'screenshots.spec.js', use: { deviceScaleFactor: 2 } },
  ],
});
