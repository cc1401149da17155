import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './e2e/helpers/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8081);
const baseURL = `http://localhost:${port}`;

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const screenshotProjects = [STANDARD_VIEWPORT, SMALL_VIEWPORT].map((viewport) => ({
  name: `screenshots-${viewport.width}`,
  testDir: 'e2e/screenshots',
  use: { viewport, deviceScaleFactor: 2 },
}));

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { baseURL, actionTimeout: 20_000, launchOptions: getChromiumLaunchOptions() },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: '**/e2e/screenshots/**',
      use: { viewport: STANDARD_VIEWPORT },
    },
    ...screenshotProjects,
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    // Waiting for the bundle keeps its first build out of the tests' timeouts.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
