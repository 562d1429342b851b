const config = require('../playwright.config');

module.exports = {
  ...config,
  testDir: '.',
  testMatch: 'take-screenshots.ts',
  webServer: config.webServer && { ...config.webServer, cwd: '..' },
  use: { ...config.use, deviceScaleFactor: 2 }
};
