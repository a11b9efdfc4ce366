const { defineConfig } = require('@playwright/test');
const which = require('which');

const { API_PORT, APP_PORT, APP_URL, DATABASE_URL } = require('./e2e/support/addresses');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/waitForServers.js',
  // The tests share one server, and some of them set its clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'acceptance', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.js', timeout: 300_000 },
  ],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: 'npm run -s manage -- prepare_database --reset && npm run dev',
    // CI turns off Metro's file watcher, which would reload the app during a test.
    env: { API_PORT, APP_PORT, DATABASE_URL, CI: 'true' },
    url: `${APP_URL}/status`,
    reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
    gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
    timeout: 300_000,
  },
});
