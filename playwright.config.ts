import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from './dev/findChromium';

// The default differs from the port of `npm run dev`, so both can run at once.
const previewPort = process.env.PREVIEW_PORT ?? '4173';
const previewUrl = `http://127.0.0.1:${previewPort}`;
const viteOptions = '--config dev/preview/vite.config.mjs --logLevel warn';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes on a retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions}`,
    env: { PREVIEW_PORT: previewPort },
    url: previewUrl,
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
