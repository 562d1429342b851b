const { defineConfig } = require('@playwright/test');
const { chromiumPath } = require('./scripts/chromium-path');

const port = Number(process.env.TEST_PORT ?? 8090);

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    // Set APP_URL to test a server that is already running.
    baseURL: process.env.APP_URL ?? `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() }
  },
  webServer: process.env.APP_URL
    ? undefined
    : {
        command: `npm run -s build:web && sirv dev/dist --port ${port} --quiet`,
        port,
        timeout: 900_000
      }
});
