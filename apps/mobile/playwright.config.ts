import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const SERVER_START_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  // The development server has one clock and one weather source, which tests change.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: 'server',
      command: 'go run ./dev -temporary',
      cwd: '../../servers/api',
      env: { PORT: API_PORT },
      url: `${API_URL}/healthz`,
      timeout: SERVER_START_TIMEOUT_MS,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      name: 'preview',
      command: 'npm run preview:built',
      env: { API_URL, PREVIEW_PORT },
      url: PREVIEW_URL,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
