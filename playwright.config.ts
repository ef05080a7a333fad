import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/node/chromium';

// Tests start a server of their own, so that they can never meet one that is on a real network.
const PORT = 8091;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // Tests mostly wait for the plant, so three fit on two cores.
  workers: 3,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    // Otherwise Metro compresses the 11 MB development bundle for every page load.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  globalSetup: require.resolve('./test/e2e/support/warmUp.ts'),
  webServer: { command: `npm run dev -- --port ${PORT}`, cwd: __dirname, port: PORT, timeout: 120_000 },
});
