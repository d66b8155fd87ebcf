import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  CHROMIUM_OPTIONS,
  DATABASE_URL,
  MAIL_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const UNLIMITED = '1000000';
/** The options with which the preview's page requests its bundle. Others would start a second build. */
const BUNDLE_QUERY =
  'platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: CHROMIUM_OPTIONS,
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    {
      command: `poetry -C server run python ../dev/server/main.py --host 127.0.0.1 --port ${API_PORT} --reset --mail-directory "${MAIL_DIRECTORY}"`,
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      env: {
        DATABASE_URL,
        BCRYPT_ROUNDS: '4',
        LOGIN_LIMIT_PER_CLIENT: UNLIMITED,
        MAIL_LIMIT_PER_CLIENT: UNLIMITED,
      },
    },
    {
      command: `npx expo start --localhost --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      // The bundle's address, so that tests start after the first build.
      url: `${PREVIEW_URL}/preview.ts.bundle?${BUNDLE_QUERY}`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
      env: {
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        CI: '1',
      },
    },
  ],
});
