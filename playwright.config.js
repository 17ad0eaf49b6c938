const { execSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const { apiPort, appPort, appUrl, databaseUrl, simulatorPort } = require('./e2e/support/addresses');

const STARTUP_TIMEOUT_MS = 900_000;

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  }
}

const outputDirectory = `dist-web/${appPort}`;

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${apiPort}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-quic'],
    },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      // One test captures up to a dozen states.
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: 'node scripts/dev.mjs --server-only --reset',
      url: `http://127.0.0.1:${apiPort}/health`,
      env: {
        DATABASE_URL: databaseUrl,
        DEV_HOST: 'localhost',
        PORT: apiPort,
        SIMULATOR_PORT: simulatorPort,
        // Every test registers an account from the same address.
        RATELIMIT_ENABLED: 'false',
      },
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command:
        `npx expo export --platform web --output-dir ${outputDirectory} dev && ` +
        `node e2e/support/serveApp.mjs dev/${outputDirectory} ${appPort}`,
      url: appUrl,
      env: { EXPO_PUBLIC_API_PORT: apiPort, EXPO_PUBLIC_SIMULATOR_PORT: simulatorPort },
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
