import { defineConfig } from '@playwright/test';
import {
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  START_TIME,
  WORKER_COUNT,
  WORKER_SERVERS,
} from './e2e/support/environment';

export default defineConfig({
  workers: WORKER_COUNT,
  fullyParallel: true,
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
    ...WORKER_SERVERS.map(({ port, apiUrl, databaseUrl }) => ({
      command: `uv run --project server python dev/server/main.py --reset --now ${START_TIME}`,
      url: `${apiUrl}/health`,
      env: { DATABASE_URL: databaseUrl, API_PORT: String(port) },
      timeout: 180_000,
    })),
    {
      command: 'npx tsx dev/servePreview.ts --optimized',
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&minify=false&dev=false`,
      env: { PREVIEW_PORT: String(PREVIEW_PORT) },
      timeout: 600_000,
    },
  ],
});
