import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  E2E_DATABASE_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const env = {
  DATABASE_URL: E2E_DATABASE_URL,
  API_PORT: String(API_PORT),
  PREVIEW_PORT: String(PREVIEW_PORT),
};

export default defineConfig({
  // The server has one adjustable clock, which tests set.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    locale: 'en-US',
    // Differs from every test company's zone, so a time shown in the phone's zone fails.
    timezoneId: 'America/Sao_Paulo',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
  webServer: [
    {
      command: 'uv run --project server python dev/server/main.py --reset',
      url: `${API_URL}/health`,
      env,
      timeout: 180_000,
    },
    {
      command: 'npx tsx dev/servePreview.ts --optimized',
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&minify=false&dev=false`,
      env,
      timeout: 600_000,
    },
  ],
});
