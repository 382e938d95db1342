const { defineConfig } = require('@playwright/test');
const { getLaunchOptions, VIEWPORTS } = require('./e2e/support/browserSettings');

module.exports = defineConfig({
  testDir: 'e2e/browser',
  outputDir: 'output/playwright',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // The tests drive a machine in real time, which a second browser on two cores would disturb.
  workers: 1,
  use: {
    baseURL: process.env.DRAWBAR_PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    viewport: VIEWPORTS.phone,
  },
});
